import otherNames from '@/assets/catalogue/otherNames.json';

import { searchWords } from './search';

/** What a plural shares with its singular, so that it finds both. */
const stemOf = (word: string) =>
  word.replace(/(?<=[a-z]{3})ies$|(?<=ch|sh|ss|x)es$|(?<=[a-z]{2}[a-rt-z])s$/, '');

const stemsOf = (text: string) => searchWords(text).map(stemOf);

const CATALOGUE_NAMES = new Map(
  Object.entries(otherNames).flatMap(([name, others]) =>
    others.map((other) => [stemsOf(other).join(' '), name] as const),
  ),
);

const LONGEST_FIRST = [...CATALOGUE_NAMES.keys()].sort((a, b) => b.length - a.length);
const OTHER_NAME = new RegExp(`\\b(?:${LONGEST_FIRST.join('|')})\\b`, 'g');

/** A search for items or jobs, as typed and in the catalogue's words: "faucets" is "faucet" or "tap". */
export function tradeReadings(query: string): string[][] {
  const stems = stemsOf(query);
  const typed = stems.join(' ');
  const translated = typed.replace(OTHER_NAME, (other) => CATALOGUE_NAMES.get(other) ?? other);
  return translated === typed ? [stems] : [stems, searchWords(translated)];
}
