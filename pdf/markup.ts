/** HTML that is safe to place as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | Markup | readonly Markup[] | null | false;

const escape = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function render(content: Content | undefined): string {
  if (content instanceof Markup) return content.source;
  if (typeof content === 'string' || typeof content === 'number') return escape(String(content));
  return content ? content.map(render).join('') : '';
}

/** A template tag that escapes every value but other markup, so that no field can be left unescaped. */
export const markup = (parts: TemplateStringsArray, ...values: Content[]) =>
  new Markup(parts.map((part, index) => part + render(values[index])).join(''));
