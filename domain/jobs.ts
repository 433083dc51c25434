import type { CatalogueItem, DecimalText, Trade } from './types';

/** What a measured job asks for: a run in m, a flat area in m², a wall area in m², or a room's three sizes. */
export type MeasureKind = 'length' | 'area' | 'walls' | 'room';

export type RoomPart = 'ceiling' | 'perimeter';

export interface JobLine {
  /** The id of a built-in item of the job's trade. */
  item: string;
  /**
   * Present on lines that follow the job's measurement: quantity = measurement × factor ÷ coverage.
   * Two coats at 9 m²/L is factor 2, coverage 9. A `room` job's lines follow the walls unless they have `of`.
   */
  measured?: { factor: DecimalText; coverage: DecimalText; of?: RoomPart };
}

/** The materials and labour of one usual piece of work on a thing that the model can see. */
export interface Job {
  id: string;
  trade: Trade;
  modelLabel: string;
  name: string;
  measure: MeasureKind | null;
  lines: JobLine[];
}

export interface StarterTemplate {
  id: string;
  trade: Trade;
  name: string;
  lines: { item: string; quantity: DecimalText }[];
}

/** How a model label reads to the user, and the words that mean it in a template's name. */
export interface LabelInfo {
  name: string;
  /** The trade that usually quotes it, whose first job a general project starts on. */
  trade: Trade;
  keywords: string[];
}

export interface BuiltInCatalogue {
  items: CatalogueItem[];
  /** Within a label and trade, the most usual job comes first. */
  jobs: Job[];
  starters: StarterTemplate[];
  labels: Record<string, LabelInfo>;
  /** The id of each trade's call-out item. */
  callOuts: Record<Trade, string>;
  /** The rate that each trade's typical labour prices assume. */
  typicalHourlyRates: Record<Trade, DecimalText>;
}
