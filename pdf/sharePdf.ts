import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { usingCacheCopies } from '@/storage/cacheCopies';
import { open } from '@/storage/disk';

import type { KeepPdf, PdfDocument } from './document';

async function print({ html, paper: { width, height, margin } }: PdfDocument) {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android prints at the phone's text size.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const cached = new File(uri);
  return cached.bytes().finally(() => cached.delete());
}

/** Resolves when the share sheet closes, whether or not anything was sent. */
export async function sharePdf(pdf: PdfDocument, keep: KeepPdf): Promise<void> {
  const path = await keep(await usingCacheCopies(print(pdf)));
  const { uri, release } = await open(path);
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: pdf.name }).finally(
    release,
  );
}
