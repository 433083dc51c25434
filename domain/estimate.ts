import { AppError } from './errors';
import { Exact } from './exact';
import { LIMITS } from './limits';
import type { Company, Estimate, Instant, ProjectEstimate } from './types';
import type { ProjectDetails } from './validation';

export const blankProject = (
  id: string,
  details: ProjectDetails,
  company: Company,
  now: Instant,
): ProjectEstimate => ({
  type: 'project',
  header: {
    ...details,
    id,
    status: 'Draft',
    markupPct: company.defaultMarkupPct,
    taxPct: company.defaultTaxPct,
    notes: '',
    validUntil: null,
    createdAt: now,
    updatedAt: now,
  },
  items: [],
  signature: null,
});

export const withHeader = <E extends Estimate>(estimate: E, changes: Partial<E['header']>): E => ({
  ...estimate,
  header: { ...estimate.header, ...changes },
});

/** The limits that no single field can check. */
export function assertWithinLimits({ items }: Estimate): void {
  if (items.length > LIMITS.maxItems) throw new AppError('tooManyItems');
  if (items.some((item) => new Exact(item.quantity).gt(LIMITS.maxQuantity)))
    throw new AppError('quantityTooLarge');
}

const clientFacts = ({ header, items }: ProjectEstimate) =>
  JSON.stringify([
    [
      header.title,
      header.clientName,
      header.clientContact,
      header.siteAddress,
      header.notes,
      header.validUntil,
    ],
    [header.currency, header.markupPct, header.taxPct],
    items.map((item) => [item.name, item.description, item.quantity, item.unit, item.unitPrice]),
  ]);

export const changesWhatClientSees = (before: ProjectEstimate, after: ProjectEstimate) =>
  clientFacts(before) !== clientFacts(after);
