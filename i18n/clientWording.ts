import { addsUpAsShown, type ClientView } from '@/domain/clientView';
import type { DecimalText } from '@/domain/types';

import { decimal, longDate, money } from './format';
import { t } from './index';

export interface Labelled {
  label: string;
  text: string;
}

const filledIn = (entries: Labelled[]) => entries.filter(({ text }) => text !== '');

/** The words around the line items, which the PDF and the signature screen share. */
export function clientWording(view: ClientView) {
  const { company, markup, tax } = view;
  const sum = (label: string, amount: DecimalText): Labelled => ({
    label,
    text: money(amount, view.currency),
  });
  const rated = (label: string, { rate, amount }: ClientView['tax']) =>
    sum(`${label} (${decimal(rate)}%)`, amount);
  return {
    facts: filledIn([
      { label: t('pdf.client'), text: [view.clientName, view.clientContact].filter(Boolean).join('\n') },
      { label: t('pdf.site'), text: view.siteAddress },
      { label: t('pdf.date'), text: longDate(view.date) },
      { label: t('editor.validUntil'), text: view.validUntil ? longDate(view.validUntil) : '' },
    ]),
    sums: [
      sum(t('editor.totals.subtotal'), view.subtotal),
      ...(markup
        ? [rated(t('editor.totals.markup'), markup), sum(t('editor.totals.taxable'), view.taxable)]
        : []),
      rated(company.taxLabel, tax),
    ],
    total: sum(t('common.total'), view.total),
    roundingNote: addsUpAsShown(view) ? null : t('pdf.rounding'),
    passages: filledIn([
      { label: t('pdf.notes'), text: view.notes },
      { label: t('settings.termsText'), text: company.termsText },
    ]),
  };
}
