import Decimal from 'decimal.js';

import carpentry from '@/assets/catalogue/carpentry.json';
import electrical from '@/assets/catalogue/electrical.json';
import general from '@/assets/catalogue/general.json';
import labels from '@/assets/catalogue/labels.json';
import painting from '@/assets/catalogue/painting.json';
import plumbing from '@/assets/catalogue/plumbing.json';

import type { BuiltInCatalogue, Job, JobLine, LabelInfo, MeasureKind, StarterTemplate } from './jobs';
import { TRADES, type CatalogueItem, type DecimalText, type Trade, type Unit } from './types';

/** A material has a price; labour has hours, which the trade's rate turns into a price. */
type StoredItem = { id: string; name: string; unit: Unit } & (
  { price: DecimalText; hours?: undefined } | { hours: DecimalText; price?: undefined }
);

/** One trade's JSON file. Its ids lack the trade's prefix. */
interface TradeFile {
  typicalHourlyRate: DecimalText;
  callOut: string;
  items: StoredItem[];
  jobs: { id: string; label: string; name: string; measure?: MeasureKind; lines: JobLine[] }[];
  starters: Omit<StarterTemplate, 'trade'>[];
}

// JSON imports widen units, measures and trades to `string`. The test checks them, so start-up need not.
const FILES = { electrical, plumbing, carpentry, painting, general } as Record<Trade, TradeFile>;
const LABELS = labels as Record<string, LabelInfo>;

const fullId = (trade: Trade, slug: string) => `${trade}.${slug}`;

function withFullItemIds<Line extends { item: string }>(trade: Trade, lines: Line[]): Line[] {
  return lines.map((line) => ({ ...line, item: fullId(trade, line.item) }));
}

function byTrade<Value>(valueOf: (trade: Trade) => Value): Record<Trade, Value> {
  return Object.fromEntries(TRADES.map((trade) => [trade, valueOf(trade)])) as Record<Trade, Value>;
}

/** The label of each item that jobs use, or null where jobs of several labels share it. */
function labelsBySlug(file: TradeFile): Map<string, string | null> {
  const found = new Map<string, string | null>();
  for (const { label, lines } of file.jobs) {
    for (const { item } of lines) {
      found.set(item, !found.has(item) || found.get(item) === label ? label : null);
    }
  }
  return found;
}

function itemsOf(trade: Trade): CatalogueItem[] {
  const file = FILES[trade];
  const itemLabels = labelsBySlug(file);
  const rate = new Decimal(file.typicalHourlyRate);
  return file.items.map((item) => ({
    id: fullId(trade, item.id),
    trade,
    name: item.name,
    kind: item.hours === undefined ? 'material' : 'labour',
    unit: item.unit,
    typicalPrice:
      item.hours === undefined ? item.price : rate.times(item.hours).toFixed(2, Decimal.ROUND_HALF_UP),
    builtIn: true,
    userPrice: null,
    modelLabel: itemLabels.get(item.id) ?? null,
    labourHours: item.hours ?? null,
  }));
}

function jobsOf(trade: Trade): Job[] {
  return FILES[trade].jobs.map((job) => ({
    id: fullId(trade, job.id),
    trade,
    modelLabel: job.label,
    name: job.name,
    measure: job.measure ?? null,
    lines: withFullItemIds(trade, job.lines),
  }));
}

function startersOf(trade: Trade): StarterTemplate[] {
  return FILES[trade].starters.map((starter) => ({
    id: fullId(trade, starter.id),
    trade,
    name: starter.name,
    lines: withFullItemIds(trade, starter.lines),
  }));
}

export const BUILT_IN: BuiltInCatalogue = {
  items: TRADES.flatMap(itemsOf),
  jobs: TRADES.flatMap(jobsOf),
  starters: TRADES.flatMap(startersOf),
  labels: LABELS,
  callOuts: byTrade((trade) => fullId(trade, FILES[trade].callOut)),
  typicalHourlyRates: byTrade((trade) => FILES[trade].typicalHourlyRate),
};

const JOBS_BY_ID = new Map(BUILT_IN.jobs.map((job) => [job.id, job]));

export function findJob(id: string): Job | undefined {
  return JOBS_BY_ID.get(id);
}
