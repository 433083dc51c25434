/** The words of one of the app's documents, with a line for each of its elements. */
export const htmlText = (html: string) =>
  html
    .slice(html.indexOf('<body>'))
    .split(/<[^>]*>/)
    .filter((text) => text.trim() !== '')
    .join('\n')
    .replace(/&#(\d+);/g, (_entity, code: string) => String.fromCharCode(Number(code)));
