import type { Currency } from './currencies';

export const TRADES = ['electrical', 'plumbing', 'carpentry', 'painting', 'general'] as const;
export const STATUSES = ['Draft', 'Sent', 'Accepted', 'Declined'] as const;
export const KINDS = ['material', 'labour'] as const;
export const UNITS = ['each', 'm', 'm²', 'm³', 'hr', 'L', 'kg', 'lot'] as const;

export type Trade = (typeof TRADES)[number];
export type Status = (typeof STATUSES)[number];
export type Kind = (typeof KINDS)[number];
export type Unit = (typeof UNITS)[number];

/** An exact number written with a point, such as "12.5". Money never passes through a float. */
export type DecimalText = string;
/** A day with no time zone, as "2027-03-01". */
export type CalendarDate = string;
/** An ISO 8601 time in UTC. */
export type Instant = string;

export interface Company {
  name: string;
  contactText: string;
  licenceNo: string;
  logoPath: string | null;
  defaultCurrency: Currency;
  defaultMarkupPct: DecimalText;
  defaultTaxPct: DecimalText;
  taxLabel: string;
  termsText: string;
  showMarkup: boolean;
}

export interface Pricing {
  currency: Currency;
  markupPct: DecimalText;
  taxPct: DecimalText;
}

export interface Project extends Pricing {
  id: string;
  title: string;
  clientName: string;
  clientContact: string;
  siteAddress: string;
  trade: Trade;
  status: Status;
  notes: string;
  validUntil: CalendarDate | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Template extends Pricing {
  id: string;
  name: string;
  trade: Trade;
  /** The user's price of each linked catalogue item when it was saved, to tell a moved price from a chosen one. */
  cataloguePrices: Record<string, DecimalText>;
  createdAt: Instant;
  lastUsedAt: Instant | null;
}

/** A line's owner and position are those of the estimate that lists it. */
export interface LineItem {
  id: string;
  name: string;
  description: string;
  kind: Kind;
  quantity: DecimalText;
  unit: Unit;
  unitPrice: DecimalText;
  source: 'ai' | 'catalogue' | 'manual' | 'template';
  confidence: number | null;
  catalogueItemId: string | null;
  /** The built-in job that the line belongs to, so that one measurement can fill in all of its lines. */
  jobId: string | null;
  needsMeasure: boolean;
}

export interface Signature {
  signerName: string;
  imagePath: string;
  signedAt: Instant;
  /** The date where it was signed, which a later change of time zone must not move. */
  signedOn: CalendarDate;
  /** The company as the client saw it. */
  company: Company;
}

export interface ProjectEstimate {
  type: 'project';
  header: Project;
  items: LineItem[];
  signature: Signature | null;
}

export interface TemplateEstimate {
  type: 'template';
  header: Template;
  items: LineItem[];
}

/** What the editor edits. */
export type Estimate = ProjectEstimate | TemplateEstimate;

/** One thing that the model saw. */
export interface Finding {
  label: string;
  confidence: number;
  count?: number;
}

export interface Photo {
  id: string;
  projectId: string;
  filePath: string;
  width: number;
  height: number;
  takenAt: Instant;
  /** Its suggestions have been reviewed, so it is no part of the next run. */
  analysed: boolean;
  analysis: { modelVersion: string; findings: Finding[] } | null;
}

export interface CatalogueItem {
  id: string;
  trade: Trade;
  name: string;
  kind: Kind;
  unit: Unit;
  typicalPrice: DecimalText;
  builtIn: boolean;
  userPrice: DecimalText | null;
  modelLabel: string | null;
  /** Hours in one unit of built-in labour, which the trade's hourly rate reprices. */
  labourHours: DecimalText | null;
}

export interface PricedItem extends CatalogueItem {
  /** What this user charges for it today. */
  price: DecimalText;
}
