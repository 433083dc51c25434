import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';

import type { ClientView } from '@/domain/clientView';
import { readBase64 } from '@/storage/disk';

import { documentName } from './documentName';
import { estimateHtml } from './estimateHtml';
import { paperFor, type Paper } from './paper';
import { readFont } from './readFont';

export interface PdfDocument {
  name: string;
  paper: Paper;
  html: string;
}

/** Stores a printed PDF, and gives its path. */
export type KeepPdf = (bytes: Uint8Array) => Promise<string>;

export async function composeDocument(view: ClientView): Promise<PdfDocument> {
  const { company } = view;
  const [regular, bold, logo, signature] = await Promise.all([
    readFont(Roboto_400Regular),
    readFont(Roboto_700Bold),
    company.logoPath && readBase64(company.logoPath),
    view.signature && readBase64(view.signature.imagePath),
  ]);
  return {
    name: documentName(view),
    paper: paperFor(view.currency),
    html: estimateHtml(view, { fonts: { regular, bold }, logo, signature }),
  };
}
