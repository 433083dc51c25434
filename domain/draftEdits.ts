import type { Draft, DraftJob, DraftLine } from './draft';
import { goesInOnce, itemKey } from './draftLines';
import { withMeasured } from './measuring';
import { scaledQuantity } from './templates';
import type { DecimalText, LineItem } from './types';

export type DraftEdit = (draft: Draft) => Draft;

const mapJobs = (draft: Draft, change: (job: DraftJob) => DraftJob): Draft => ({
  ...draft,
  jobs: Object.fromEntries(Object.values(draft.jobs).map((job) => [job.id, change(job)])),
});

const mapLines = (draft: Draft, change: (line: DraftLine) => DraftLine): Draft => ({
  ...mapJobs(draft, (job) => ({ ...job, lines: job.lines.map(change) })),
  extras: draft.extras.map(change),
});

const withTick = (line: DraftLine, ticked: boolean) => (line.ticked === ticked ? line : { ...line, ticked });

export const withTicks = (job: DraftJob, ticked: boolean): DraftJob => ({
  ...job,
  lines: job.lines.map((line) => withTick(line, ticked)),
});

export const withCount = (job: DraftJob, count: DecimalText): DraftJob => ({
  ...job,
  count,
  lines: job.lines.map((line) =>
    line.perJob === null
      ? line
      : { ...line, quantity: scaledQuantity({ ...line, quantity: line.perJob }, count) },
  ),
});

/** Unticking a shared `lot` item unticks it everywhere, or the next job's copy would take its place. */
export const tickLine =
  (target: LineItem, ticked: boolean): DraftEdit =>
  (draft) => {
    const sharedKey = !ticked && target.unit === 'lot' ? itemKey(target) : null;
    return mapLines(draft, (line) =>
      line.id === target.id || itemKey(line) === sharedKey ? withTick(line, ticked) : line,
    );
  };

export const tickJobs =
  (jobIds: readonly string[], ticked: boolean): DraftEdit =>
  (draft) =>
    mapJobs(draft, (job) => (jobIds.includes(job.id) ? withTicks(job, ticked) : job));

/** Choosing a job shows that it is wanted, so it comes ticked. */
export const chooseJob =
  (label: string, jobId: string): DraftEdit =>
  (draft) => ({
    ...tickJobs([jobId], true)(draft),
    suggestions: draft.suggestions.map((suggestion) =>
      suggestion.label === label ? { ...suggestion, chosenId: jobId } : suggestion,
    ),
  });

/** Six downlights are six whichever built-in job is done on them. A template keeps a count of its own. */
export const setCount =
  (label: string, count: DecimalText): DraftEdit =>
  (draft) => {
    const suggestion = draft.suggestions.find((candidate) => candidate.label === label);
    if (!suggestion) return draft;
    const isBuiltIn = (id: string) => draft.jobs[id]?.templateCurrency === null;
    const counted = isBuiltIn(suggestion.chosenId)
      ? suggestion.jobIds.filter(isBuiltIn)
      : [suggestion.chosenId];
    return mapJobs(draft, (job) => (counted.includes(job.id) ? withCount(job, count) : job));
  };

/** Takes quantities by line id. */
export const setQuantities =
  (quantities: Record<string, DecimalText>): DraftEdit =>
  (draft) =>
    mapLines(draft, (line) => withMeasured(line, quantities));

/** An item costs the same in every job that lists it. */
export const setPrice =
  (target: LineItem, unitPrice: DecimalText): DraftEdit =>
  (draft) =>
    mapLines(draft, (line) => (itemKey(line) === itemKey(target) ? { ...line, unitPrice } : line));

/** Adding an item that is among the extras already ticks that line. */
export const addExtra =
  (line: LineItem): DraftEdit =>
  (draft) => {
    const listed = draft.extras.find((extra) => goesInOnce(extra) && itemKey(extra) === itemKey(line));
    if (listed) return tickLine(listed, true)(draft);
    return { ...draft, extras: [...draft.extras, { ...line, ticked: true, perJob: null }] };
  };
