import { BUILT_IN } from './builtInCatalogue';
import type { StarterTemplate } from './jobs';
import { lineFromCatalogue, withQuantity } from './lineItems';
import { foldForSearch } from './search';
import { tradeReadings } from './tradeSearch';
import type { LineItem, PricedItem, Trade } from './types';

const ITEM_NAMES = new Map(BUILT_IN.items.map((item) => [item.id, item.name]));

export const findStarter = (id: string) => BUILT_IN.starters.find((starter) => starter.id === id);

export const startersOf = (trade: Trade) => BUILT_IN.starters.filter((starter) => starter.trade === trade);

/** By name or by item, with one trade's first. */
export function searchStarters(search: string, first: Trade): StarterTemplate[] {
  const readings = tradeReadings(search);
  const found = BUILT_IN.starters.filter(({ name, lines }) => {
    if (search === '') return true;
    const text = foldForSearch([name, ...lines.map(({ item }) => ITEM_NAMES.get(item))].join(' '));
    return readings.some((words) => words.every((word) => text.includes(word)));
  });
  return [...found.filter(({ trade }) => trade === first), ...found.filter(({ trade }) => trade !== first)];
}

export const starterLines = (
  starter: StarterTemplate,
  catalogue: Record<string, PricedItem>,
  newId: () => string,
): LineItem[] =>
  starter.lines.flatMap(({ item, quantity }) => {
    const priced = catalogue[item];
    return priced ? [withQuantity(lineFromCatalogue(newId(), priced), quantity)] : [];
  });
