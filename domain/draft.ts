import type { Currency } from './currencies';
import type { Sighting } from './sightings';
import type { DecimalText, LineItem } from './types';

export interface DraftLine extends LineItem {
  ticked: boolean;
  /** The quantity for one of the job, or null for a line that the job's count leaves alone. */
  perJob: DecimalText | null;
}

/** A built-in job or one of the user's templates, as it stands in the draft. */
export interface DraftJob {
  id: string;
  name: string;
  /** The currency that a template was saved in. Null for a built-in job. */
  templateCurrency: Currency | null;
  count: DecimalText;
  inEstimate: boolean;
  lines: DraftLine[];
}

/** A thing seen, and the jobs that could be quoted for it. Only the chosen one is in the draft. */
export interface Suggestion extends Sighting {
  jobIds: string[];
  chosenId: string;
  /** Where the user's choice is remembered for the next draft. */
  choiceKey: string;
}

export interface Draft {
  /** By photo, then surest first. */
  suggestions: Suggestion[];
  /** Every job on offer, so that edits outlast a change of choice. Two things may offer the same template. */
  jobs: Record<string, DraftJob>;
  /** The trade's call-out first, then the missed items that the user added. */
  extras: DraftLine[];
  /** The labels of things that were probably seen, but that the project's trade has no job for. */
  outsideTrade: string[];
  /** What the estimate holds already, by `itemKey`. */
  estimateKeys: ReadonlySet<string>;
}
