// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** The form in which text is compared: without case, accents or spare spaces. */
export const foldForSearch = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\0]/g, '')
    .replace(/[øæœßđłıς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** A row matches a search when it holds every word, in any order. */
export const searchWords = (query: string) => [...new Set(foldForSearch(query).split(' '))].filter(Boolean);
