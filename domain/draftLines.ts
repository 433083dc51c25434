import type { Draft, DraftJob, DraftLine, Suggestion } from './draft';
import { foldForSearch } from './search';
import type { LineItem } from './types';

/** Equal for two lines that charge for the same thing. */
export const itemKey = (line: LineItem) =>
  line.catalogueItemId ?? [foldForSearch(line.name), line.unit, line.unitPrice].join('|');

/** Hours worked on one job are never those worked on another. */
export const goesInOnce = (line: LineItem) => line.unit !== 'hr';

/** A suggestion with its chosen job. */
export interface DraftEntry {
  suggestion: Suggestion;
  job: DraftJob;
  /** Its template is drafted under a surer thing, so it adds no lines of its own. */
  covered: boolean;
}

export function draftEntries({ suggestions, jobs }: Draft): DraftEntry[] {
  return suggestions.flatMap((suggestion) => {
    const job = jobs[suggestion.chosenId];
    const surest = suggestions
      .filter((other) => other.chosenId === suggestion.chosenId)
      .reduce((best, other) => (other.confidence > best.confidence ? other : best));
    return job ? [{ suggestion, job, covered: surest !== suggestion }] : [];
  });
}

/** Why a line is left out: the estimate has its item, or an earlier job of the draft does. */
export type Repeat = 'estimate' | 'draft';

export interface DraftOutcome {
  /** What "Add to estimate" stores. */
  lines: LineItem[];
  /** The user's templates that those lines draw on. */
  templateIds: string[];
  /** By line id. */
  repeats: Record<string, Repeat>;
}

const toLineItem = ({ ticked, perJob, ...line }: DraftLine, confidence: number | null): LineItem => ({
  ...line,
  confidence,
});

/** The ticked lines, with each item once. */
export function draftOutcome(draft: Draft): DraftOutcome {
  const entries = draftEntries(draft).filter(({ job, covered }) => !covered && !job.inEstimate);
  const templateIds = entries
    .filter(({ job }) => job.templateCurrency !== null && job.lines.some((line) => line.ticked))
    .map(({ job }) => job.id);
  const groups = [
    ...entries.map(({ job, suggestion }) => ({ lines: job.lines, confidence: suggestion.confidence })),
    { lines: draft.extras, confidence: null },
  ];
  const outcome: DraftOutcome = { lines: [], templateIds, repeats: {} };
  const drafted = new Set<string>();
  for (const { lines, confidence } of groups) {
    for (const line of lines) {
      const key = itemKey(line);
      if (goesInOnce(line) && draft.estimateKeys.has(key)) outcome.repeats[line.id] = 'estimate';
      else if (goesInOnce(line) && drafted.has(key)) outcome.repeats[line.id] = 'draft';
      else if (line.ticked) outcome.lines.push(toLineItem(line, confidence));
    }
    // Only now, since a template may list one item twice on purpose.
    for (const line of lines) if (line.ticked) drafted.add(itemKey(line));
  }
  return outcome;
}

/** A job's own tick, which follows those of its lines that can still be ticked. */
export function tickOf(job: DraftJob, repeats: DraftOutcome['repeats']): boolean | 'mixed' {
  const own = job.lines.filter((line) => !repeats[line.id]);
  if (!own.some((line) => line.ticked)) return false;
  return own.every((line) => line.ticked) || 'mixed';
}

/** The lines of the job that holds `line`, or else the extras. */
export const linesBeside = ({ jobs, extras }: Draft, { id }: LineItem): DraftLine[] =>
  Object.values(jobs).find((job) => job.lines.some((line) => line.id === id))?.lines ?? extras;
