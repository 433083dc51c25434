import fc from 'fast-check';

import { clientView } from '@/domain/clientView';
import { CURRENCIES } from '@/domain/currencies';
import { withSignature } from '@/domain/status';
import type { ProjectEstimate } from '@/domain/types';
import { htmlText } from '@/testing/htmlText';
import { sampleCompany, sampleLine, sampleProject } from '@/testing/samples';

import { estimateHtml } from './estimateHtml';

const EMBEDDED = { fonts: { regular: 'REGULAR', bold: 'BOLD' }, logo: 'LOGO', signature: 'SIGNATURE' };

const htmlOf = (project: ProjectEstimate) =>
  estimateHtml(clientView(project, sampleCompany(), '2027-02-10'), EMBEDDED);

// The title prints twice.
const PRINTED_FIELDS = 14;

/** A signed estimate in which the user typed `text` into every field. */
const typedEverywhere = (text: string) =>
  withSignature(
    sampleProject({ title: text, clientName: text, clientContact: text, siteAddress: text, notes: text }, [
      sampleLine({ name: text, description: text }),
    ]),
    {
      signerName: text,
      imagePath: 'signatures/a.png',
      signedAt: '2027-02-01T09:00:00.000Z',
      signedOn: '2027-02-01',
      company: sampleCompany({
        name: text,
        contactText: text,
        licenceNo: text,
        taxLabel: text,
        termsText: text,
      }),
    },
  );

it('lists an estimate in order, and leaves out what is blank', () => {
  const project = sampleProject({ markupPct: '10', taxPct: '10', validUntil: '2027-03-01' }, [
    sampleLine({ name: 'Tap', quantity: '2', unitPrice: '50', confidence: 0.83 }),
    sampleLine({ name: 'Hose', description: 'Braided', quantity: '3', unit: 'm', unitPrice: '10' }),
  ]);
  expect(htmlText(htmlOf(project)).split('\n')).toEqual([
    ...['Sample Plumbing', '555 0100', 'Licence no. L-1234', 'Estimate', 'Tap swap'],
    ...['Prepared for', 'Sample Client', 'Date', '10 February 2027', 'Valid until', '1 March 2027'],
    ...['Item', 'Qty', 'Unit', 'Unit price', 'Amount'],
    ...['Tap', '2', 'each', '$50.00', '$100.00'],
    ...['Hose', 'Braided', '3', 'm', '$10.00', '$30.00'],
    ...['Subtotal', '$130.00', 'Markup (10%)', '$13.00', 'Taxable amount', '$143.00'],
    ...['Tax (10%)', '$14.30', 'Total', '$157.30'],
  ]);
});

it.each([
  [1, '1', '1.005', {}, 'Total\n$1.01'],
  [2, '1.5', '10.01', {}, 'Total\n$30.03\nTotals are calculated before rounding.'],
  [1, '1', '7650', { taxPct: '8.425' }, 'Tax (8.425%)\n$644.51\nTotal\n$8,294.51'],
  [1, '1', '1127', { taxPct: '10', currency: 'JPY' }, 'Total\n¥1,240'],
  [200, '1000000', '999999999.99', { markupPct: '200', taxPct: '50' }, 'Total\n$899,999,999,991,000,000.00'],
  [0, '1', '1', {}, 'No items'],
] as const)('prints %i lines of %s × %s with %j', (length, quantity, unitPrice, header, expected) => {
  const items = Array.from({ length }, () => sampleLine({ quantity, unitPrice }));
  expect(htmlText(htmlOf(sampleProject(header, items)))).toContain(expected);
});

it('prints whatever was typed as text, and never as HTML', () => {
  const tags = (html: string) => html.match(/<[^>]*>/g);
  const plain = tags(htmlOf(typedEverywhere('plain')));
  const awkward = fc.constantFrom(
    ...'<>&"\'\n',
    '<script>',
    '</title>',
    '&#60;',
    '$&',
    '{{count}}',
    '$t(pdf.notes)',
  );
  fc.assert(
    fc.property(fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme' })) }), (typed) => {
      const text = `«${typed}»`;
      const html = htmlOf(typedEverywhere(text));
      expect(tags(html)).toEqual(plain);
      expect(htmlText(html).split(text)).toHaveLength(PRINTED_FIELDS + 1);
    }),
  );
});

it('embeds all that it shows, under a policy that allows nothing else', () => {
  const html = htmlOf(typedEverywhere('plain'));
  expect(html).toContain('http-equiv="Content-Security-Policy" content="default-src &#39;none&#39;;');
  expect([...html.matchAll(/(?:src="|href="|url\()([^")]*)/g)].map(([, address]) => address)).toEqual([
    'data:font/ttf;base64,REGULAR',
    'data:font/ttf;base64,BOLD',
    'data:image/png;base64,LOGO',
    'data:image/png;base64,SIGNATURE',
  ]);
});

it('is Letter for USD and CAD, and A4 for the rest', () => {
  const onPaper = (size: string) =>
    CURRENCIES.filter((currency) => htmlOf(sampleProject({ currency })).includes(`size: ${size};`));
  expect(onPaper('612pt 792pt')).toEqual(['USD', 'CAD']);
  expect(onPaper('595pt 842pt')).toHaveLength(CURRENCIES.length - 2);
});
