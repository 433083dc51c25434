import { withHeader } from './estimate';
import { Exact } from './exact';
import type { DecimalText, LineItem, PricedItem, TemplateEstimate } from './types';

type Catalogue = Record<string, PricedItem>;

export interface LinkedLine extends Pick<LineItem, 'id' | 'name' | 'unit' | 'unitPrice'> {
  templateId: string;
  catalogueItemId: string;
  /** What the catalogue charged when the line was saved. */
  savedPrice: DecimalText;
}

export interface PriceChange extends LinkedLine {
  newPrice: DecimalText;
  /** The user had priced the line by hand, so it should not follow the catalogue unasked. */
  chosen: boolean;
}

const same = (a: DecimalText, b: DecimalText) => new Exact(a).eq(b);

export const linkedItemIds = (lines: readonly Pick<LineItem, 'catalogueItemId'>[]) => [
  ...new Set(lines.flatMap((line) => line.catalogueItemId ?? [])),
];

/** Null unless the catalogue has moved away from the line. A deleted item, or one in another unit, has no say. */
export function priceChangeOf(line: LinkedLine, catalogue: Catalogue): PriceChange | null {
  const item = catalogue[line.catalogueItemId];
  if (item?.unit !== line.unit || same(item.price, line.savedPrice) || same(item.price, line.unitPrice))
    return null;
  return { ...line, newPrice: item.price, chosen: !same(line.unitPrice, line.savedPrice) };
}

/** Notes today's price of each item that is new to the template, or that all of its lines have caught up with. */
export function withPriceSnapshot(template: TemplateEstimate, catalogue: Catalogue): TemplateEstimate {
  const cataloguePrices = { ...template.header.cataloguePrices };
  for (const { id, price } of Object.values(catalogue)) {
    const caughtUp = template.items.every(
      (line) => line.catalogueItemId !== id || same(line.unitPrice, price),
    );
    if (caughtUp || !(id in cataloguePrices)) cataloguePrices[id] = price;
  }
  return withHeader(template, { cataloguePrices });
}

/** Reprices the accepted lines. The others keep their price, as a chosen one, until the catalogue moves again. */
export function withPriceChanges(
  template: TemplateEstimate,
  changes: readonly PriceChange[],
  acceptedLineIds: readonly string[],
): TemplateEstimate {
  const seen = Object.fromEntries(changes.map((change) => [change.catalogueItemId, change.newPrice]));
  const accepted = new Map(
    changes.filter(({ id }) => acceptedLineIds.includes(id)).map(({ id, newPrice }) => [id, newPrice]),
  );
  return {
    ...withHeader(template, { cataloguePrices: { ...template.header.cataloguePrices, ...seen } }),
    items: template.items.map((line) => ({ ...line, unitPrice: accepted.get(line.id) ?? line.unitPrice })),
  };
}
