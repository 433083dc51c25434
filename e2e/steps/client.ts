import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { button, field } from './app';

/** What the app hands to the browser's print dialog. */
interface PrintJob {
  html: string;
  /** The name that the dialog suggests for the file. */
  name: string;
}

export const pad = (page: Page) => page.getByRole('group', { name: 'Signature pad' });
export const preview = (page: Page) => page.getByTitle('PDF preview').contentFrame();

export async function drawSignature(page: Page) {
  await pad(page).hover({ position: { x: 40, y: 110 } });
  const { x = 0, y = 0 } = (await pad(page).boundingBox()) ?? {};
  await page.mouse.down();
  for (let across = 45; across < 240; across += 5)
    await page.mouse.move(x + across + 20 * Math.cos(across / 8), y + 85 + 35 * Math.sin(across / 8));
  await page.mouse.up();
}

/** From the editor, and back to it. */
export async function sign(page: Page, name = 'Sample Client') {
  await button(page, 'Sign').click();
  await field(page, 'Client name').fill(name);
  await drawSignature(page);
  await button(page, 'Accept and sign').click();
  await expect(button(page, 'Status: Accepted')).toBeVisible();
}

/** Stands in for the print dialog, which a headless browser lacks, while `act` opens it. */
export async function printJobOf(page: Page, act: () => Promise<unknown>): Promise<PrintJob> {
  const dialog = await page.evaluateHandle(() => ({
    job: new Promise<PrintJob>((resolve) =>
      document.addEventListener(
        'load',
        ({ target }) => {
          if (target instanceof HTMLIFrameElement && target.contentDocument && target.contentWindow)
            target.contentWindow.print = () => resolve({ html: target.srcdoc, name: document.title });
        },
        { capture: true },
      ),
    ),
  }));
  await act();
  return dialog.evaluate(({ job }) => job);
}

/** A page that holds a print job, ready for `printPdf`. */
export async function layOut(page: Page, { html }: PrintJob): Promise<Page> {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  return sheet;
}

export const printPdf = (sheet: Page) => sheet.pdf({ preferCSSPageSize: true });

/** Reads a real PDF with Poppler. */
export function readPdf(file: Buffer) {
  const run = (tool: string, ...options: string[]) => execFileSync(tool, options, { input: file }).toString();
  const text = run('pdftotext', '-layout', '-', '-').replace(/ +/g, ' ').replace(/^ /gm, '');
  return {
    file,
    text,
    pages: text.split('\f').slice(0, -1),
    info: () => run('pdfinfo', '-'),
    fonts: () => run('pdffonts', '-'),
    imagePages: () =>
      [...run('pdfimages', '-list', '-').matchAll(/(\d+) +\d+ image /g)].map(([, page]) => Number(page)),
  };
}

/** Taps Share, or does `act`, and saves the PDF as the print dialog would. A Draft is left asking "Mark as Sent?". */
export async function sharedPdf(page: Page, act = () => button(page, 'Share').click()) {
  const job = await printJobOf(page, act);
  const sheet = await layOut(page, job);
  const file = await printPdf(sheet);
  await sheet.close();
  return { ...job, ...readPdf(file) };
}
