import { BUILT_IN } from './builtInCatalogue';
import { confidenceBand } from './confidence';
import type { Draft, DraftJob, DraftLine, Suggestion } from './draft';
import { withCount, withTicks } from './draftEdits';
import { itemKey } from './draftLines';
import type { Job } from './jobs';
import { lineFromCatalogue } from './lineItems';
import type { Sighting } from './sightings';
import { isMainlyAbout } from './templateCoverage';
import { linesFromTemplate } from './templates';
import type { LineItem, PricedItem, TemplateEstimate, Trade } from './types';

/** The jobs that a trade quotes for a thing, most usual first. General quotes all, starting with the thing's own trade. */
export function jobsFor(trade: Trade, label: string): Job[] {
  const jobs = BUILT_IN.jobs.filter((job) => job.modelLabel === label);
  if (trade !== 'general') return jobs.filter((job) => job.trade === trade);
  const isOwn = (job: Job) => job.trade === BUILT_IN.labels[label]?.trade;
  return [...jobs.filter(isOwn), ...jobs.filter((job) => !isOwn(job))];
}

/** The catalogue items whose prices `createDraft` needs. */
export const itemsToPrice = (trade: Trade, labels: readonly string[]) => [
  BUILT_IN.callOuts[trade],
  ...labels.flatMap((label) => jobsFor(trade, label)).flatMap((job) => job.lines.map(({ item }) => item)),
];

export interface DraftSources {
  trade: Trade;
  /** Surest first. */
  sightings: readonly Sighting[];
  /** The run's photos, in order. */
  photoIds: readonly string[];
  estimateLines: readonly LineItem[];
  prices: Record<string, PricedItem>;
  /** The user's templates that cover each label, best first. */
  templates: Record<string, TemplateEstimate[]>;
  /** The user's last choices, by `choiceKey`. */
  choices: Record<string, string>;
  newId: () => string;
}

const toDraftLine = (line: LineItem): DraftLine => ({
  ...line,
  ticked: false,
  perJob: line.unit === 'lot' || line.needsMeasure ? null : line.quantity,
});

/** Whether a line is particular to a thing. Hours and unlabelled `lot` items are common to many jobs. */
function isAbout(line: LineItem, label: string): boolean {
  const itemLabel = BUILT_IN.items.find(({ id }) => id === line.catalogueItemId)?.modelLabel;
  return itemLabel ? itemLabel === label : line.unit !== 'hr' && line.unit !== 'lot';
}

function fromBuiltIn(job: Job, count: number, { prices, newId, estimateLines }: DraftSources): DraftJob {
  const lines = job.lines.flatMap(({ item, measured }) => {
    const priced = prices[item];
    if (!priced) return [];
    const line = lineFromCatalogue(newId(), priced);
    return toDraftLine({ ...line, source: 'ai', jobId: job.id, needsMeasure: measured !== undefined });
  });
  const inEstimate = estimateLines.some((line) => line.jobId === job.id && isAbout(line, job.modelLabel));
  return withCount(
    { id: job.id, name: job.name, templateCurrency: null, count: '1', inEstimate, lines },
    `${count}`,
  );
}

// A template may be written for one tap or for six, so the count in the photo does not multiply it.
const fromTemplate = (template: TemplateEstimate, { newId }: DraftSources): DraftJob => ({
  id: template.header.id,
  name: template.header.name,
  templateCurrency: template.header.currency,
  count: '1',
  inEstimate: false,
  lines: linesFromTemplate(template, '1', newId).map(toDraftLine),
});

/** Turns what was seen into priced jobs, each on its likeliest choice and ticked from 50%. */
export function createDraft(sources: DraftSources): Draft {
  const { trade, sightings, photoIds, estimateLines, choices } = sources;
  const estimateKeys = new Set(estimateLines.map(itemKey));
  const isQuoted = (line: LineItem) => estimateKeys.has(itemKey(line));
  const jobs: Draft['jobs'] = {};
  const suggestions: Suggestion[] = [];
  const outsideTrade: string[] = [];

  const offer = (job: DraftJob) =>
    (jobs[job.id] ??= { ...job, inEstimate: job.inEstimate || job.lines.every(isQuoted) });
  const offerTemplate = (template: TemplateEstimate) => offer(fromTemplate(template, sources));

  for (const sighting of sightings) {
    const { label, count, confidence } = sighting;
    const probable = confidenceBand(confidence) !== 'low';
    const templates = sources.templates[label] ?? [];
    const own = templates.filter((template) => isMainlyAbout(template, label)).map(offerTemplate);
    const usual = [...own, ...jobsFor(trade, label).map((job) => offer(fromBuiltIn(job, count, sources)))];
    if (!usual[0]) {
      if (probable) outsideTrade.push(label);
      continue;
    }
    // A whole bathroom is on offer for a tap, but is not the place to start.
    const offered = [
      ...usual,
      ...templates.filter((template) => !isMainlyAbout(template, label)).map(offerTemplate),
    ];
    // A choice made before a template existed was not a choice against it.
    const choiceKey = [trade, label, ...own.map(({ id }) => id).sort()].join(':');
    const quoted =
      offered.find((job) => job.inEstimate) ??
      usual.find((job) => job.lines.some((line) => isQuoted(line) && isAbout(line, label)));
    const draftedForSurerThing = offered.find((job) => job.lines.some((line) => line.ticked));
    const chosen =
      quoted ?? draftedForSurerThing ?? offered.find((job) => job.id === choices[choiceKey]) ?? usual[0];
    if (probable && !quoted) jobs[chosen.id] = withTicks(chosen, true);
    suggestions.push({ ...sighting, jobIds: offered.map(({ id }) => id), chosenId: chosen.id, choiceKey });
  }

  suggestions.sort((a, b) => photoIds.indexOf(a.photoId) - photoIds.indexOf(b.photoId));
  const callOut = sources.prices[BUILT_IN.callOuts[trade]];
  const extras = callOut ? [toDraftLine(lineFromCatalogue(sources.newId(), callOut))] : [];
  return { suggestions, jobs, extras, outsideTrade, estimateKeys };
}
