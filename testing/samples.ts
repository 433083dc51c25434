import { randomUUID } from 'node:crypto';

import { blankProject } from '@/domain/estimate';
import { blankLine } from '@/domain/lineItems';
import type {
  Company,
  LineItem,
  Photo,
  Project,
  ProjectEstimate,
  Template,
  TemplateEstimate,
} from '@/domain/types';

const NOW = '2027-01-04T09:00:00.000Z';

export const sampleCompany = (changes: Partial<Company> = {}): Company => ({
  name: 'Sample Plumbing',
  contactText: '555 0100',
  licenceNo: 'L-1234',
  logoPath: null,
  defaultCurrency: 'USD',
  defaultMarkupPct: '0',
  defaultTaxPct: '0',
  taxLabel: 'Tax',
  termsText: '',
  showMarkup: true,
  ...changes,
});

export const sampleLine = (changes: Partial<LineItem> = {}): LineItem => ({
  ...blankLine(randomUUID()),
  name: 'Basin mixer',
  unitPrice: '50',
  ...changes,
});

export function sampleProject(header: Partial<Project> = {}, items = [sampleLine()]): ProjectEstimate {
  const details = {
    title: 'Tap swap',
    clientName: 'Sample Client',
    clientContact: '',
    siteAddress: '',
    trade: 'plumbing',
    currency: 'USD',
  } as const;
  const blank = blankProject(randomUUID(), details, sampleCompany(), NOW);
  return { ...blank, header: { ...blank.header, ...header }, items };
}

export const sampleTemplate = (header: Partial<Template> = {}, items = [sampleLine()]): TemplateEstimate => ({
  type: 'template',
  header: {
    id: randomUUID(),
    name: 'Bathroom tap swap',
    trade: 'plumbing',
    currency: 'USD',
    markupPct: '0',
    taxPct: '0',
    cataloguePrices: {},
    createdAt: NOW,
    lastUsedAt: null,
    ...header,
  },
  items,
});

export const samplePhoto = (projectId: string, changes: Partial<Photo> = {}): Photo => ({
  id: randomUUID(),
  projectId,
  filePath: `photos/${randomUUID()}.jpg`,
  width: 1280,
  height: 960,
  takenAt: NOW,
  analysed: false,
  analysis: null,
  ...changes,
});
