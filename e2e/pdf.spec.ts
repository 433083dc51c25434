import { addItem, answer, button, createProject, field, openApp, question, tab } from './steps/app';
import { layOut, preview, printJobOf, printPdf, readPdf, sharedPdf, sign } from './steps/client';
import { numberedLines, openSeededProject } from './support/seed';
import { expect, test } from './support/test';

test(
  '7: offline, the preview shares a PDF, and Mark as Sent sets Sent',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await openApp(page);
    await context.setOffline(true);
    await createProject(page, { title: 'Tap swap', client: 'Sample Client' });
    await addItem(page, 'Tap', '2', '50');
    await button(page, 'Preview PDF').click();
    await expect(preview(page).getByRole('heading', { name: 'Tap swap' })).toBeVisible();

    const pdf = await sharedPdf(page);
    expect(pdf.name).toBe('Estimate - Tap swap - Sample Client');
    expect(pdf.text).toContain('Sample Trades');
    expect(pdf.text).toContain('Tap 2 each $50.00 $100.00');
    expect(pdf.info()).toContain('(letter)');
    expect(
      pdf
        .fonts()
        .match(/Roboto-\w+/g)
        ?.sort(),
    ).toEqual(['Roboto-Bold', 'Roboto-Regular']);
    expect(pdf.html === (await page.getByTitle('PDF preview').getAttribute('srcdoc'))).toBe(true);

    await answer(page, 'Mark as Sent');
    await button(page, 'Back').click();
    await expect(button(page, 'Status: Sent')).toBeVisible();
  },
);

test('a missing company name is asked for once, and saved', async ({ page }) => {
  await openApp(page, null);
  await createProject(page);
  await button(page, 'Preview PDF').click();
  await button(page, 'Cancel').click();
  const pdf = await sharedPdf(page, async () => {
    await button(page, 'Share').click();
    await field(page, 'Company name').fill('Late Trades');
    await button(page, 'Save').click();
  });
  expect(pdf.text).toContain('Late Trades');
  await page.reload();
  await button(page, 'Preview PDF').click();
  await expect(preview(page).getByText('Late Trades')).toBeVisible();
});

test.describe('with a company', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('a tax rate that is still being typed is used', async ({ page }) => {
    await openSeededProject(page, {}, [{ name: 'Tap', unitPrice: '100' }]);
    const pdf = await sharedPdf(page, async () => {
      await field(page, 'Tax %').fill('15');
      // Without the change of focus that a click brings, as on a phone.
      await button(page, 'Share').dispatchEvent('click');
    });
    expect(pdf.text).toMatch(/Tax \(15%\) \$15\.00\s+Total \$115\.00/);
  });

  test('an unmeasured line is pointed out before sharing', async ({ page }) => {
    await openSeededProject(page, {}, [{ name: 'Paint walls', unit: 'm²', needsMeasure: true }]);
    const pdf = await sharedPdf(page, async () => {
      await button(page, 'Share').click();
      await expect(question(page)).toContainText('Paint walls');
      await answer(page, 'Share anyway');
    });
    expect(pdf.text).toContain('Paint walls 1 m²');
  });

  test('figures that do not add up come with the rounding line', async ({ page }) => {
    const line = { name: 'Pipe', quantity: '1.5', unitPrice: '10.01' };
    await openSeededProject(page, {}, [line, line]);
    const { text } = await sharedPdf(page);
    expect(text.match(/Pipe 1\.5 each \$10\.01 \$15\.02/g)).toHaveLength(2);
    expect(text).toMatch(/Total \$30\.03\s+Totals are calculated before rounding\./);
  });

  test('special characters, other scripts and line breaks print as typed', async ({ page }) => {
    const terms = 'Half up front\n<b>Half</b> on completion\nPrices hold for 30 days';
    await tab(page, 'Settings').click();
    await field(page, 'Terms').fill(terms);
    await tab(page, 'Projects').click();
    await createProject(page, { client: '山田 Åsa Müller कुमार', currency: 'INR' });
    await addItem(page, '1/2" pipe <hot> & cold', '2', '50');
    await button(page, 'Edit 1/2" pipe <hot> & cold').click();
    await page.getByRole('radio', { name: 'm²' }).click();
    await button(page, 'Save').click();
    const pdf = await sharedPdf(page);
    expect(pdf.text).toContain('1/2" pipe <hot> & cold 2 m² ₹50.00 ₹100.00');
    expect(pdf.text).toContain(terms);
    // Poppler sets spaces by eye, and puts some inside a word with joined letters.
    expect(pdf.text.replace(/ /g, '')).toContain('山田ÅsaMüllerकुमार');
    expect(pdf.info()).toContain('(A4)');
  });

  test('the largest total keeps every digit on one line', async ({ page }) => {
    const line = { name: 'Most', quantity: '1000000', unitPrice: '999999999.99' };
    await openSeededProject(page, { markupPct: '200', taxPct: '50' }, Array(200).fill(line));
    const { text } = await sharedPdf(page);
    expect(text).toContain('Most 1,000,000 each $999,999,999.99 $999,999,999,990,000.00');
    expect(text).toContain('Total $899,999,999,991,000,000.00');
  });

  test('no row, totals block or signature is split, and no page is blank or holds the signature alone', async ({
    page,
  }) => {
    test.slow();
    const lines = numberedLines(200).map((line) => ({ ...line, description: `Start\nEnd of ${line.name}` }));
    await openSeededProject(page, { markupPct: '10' }, lines);
    await sign(page);
    const sheet = await layOut(page, await printJobOf(page, () => button(page, 'Share').click()));
    const rows = sheet.getByRole('rowgroup').last().getByRole('row');

    // Thirty counts in a row put the end of the list at every place on a first and on a later page.
    for (const count of [200, 100, ...Array.from({ length: 30 }, (_, index) => 30 - index)]) {
      await rows.evaluateAll((all, kept) => all.slice(kept).forEach((row) => row.remove()), count);
      const pdf = readPdf(await printPdf(sheet));
      const onOnePage = (block: RegExp) => pdf.pages.flatMap((text) => text.match(block) ?? []).length;
      expect(onOnePage(/^(Item \d+) .*\s+Start\s+End of \1$/gm), `rows of ${count}`).toBe(count);
      expect(onOnePage(/Subtotal[^]*Total \$/g), `totals of ${count}`).toBe(1);
      expect(pdf.pages.at(-1), `last page of ${count}`).toMatch(
        /Subtotal[^]*is accepted at a total[^]*Accepted by.*\nSample Client/,
      );
      expect(pdf.imagePages(), `signature of ${count}`).toEqual([pdf.pages.length]);
    }
  });
});
