import { storePdf } from '@/db/pdfs';
import { insertPhoto } from '@/db/photos';
import { BUILT_IN } from '@/domain/builtInCatalogue';
import type { ProjectEstimate } from '@/domain/types';
import { saveOwnItem, setHourlyRate, setUserPrice } from '@/redux/catalogueSlice';
import { signProject } from '@/redux/clientThunks';
import { saveCompany } from '@/redux/companySlice';
import { createEstimate } from '@/redux/estimateThunks';
import { setPreferences } from '@/redux/preferencesSlice';
import type { AppStore } from '@/redux/store';
import { newNamedFilePath } from '@/storage/files';

import { fourColours } from './sampleImages';
import { sampleLine, samplePhoto, sampleProject, sampleTemplate } from './samples';

export const drawing = (content: string) => `data:image/png;base64,${btoa(content)}`;

export const OWN_ITEM = {
  name: 'Own bracket',
  trade: 'plumbing',
  kind: 'material',
  unit: 'each',
  typicalPrice: '4.25',
} as const;

export const PRICED_ITEM_ID = BUILT_IN.items[0]!.id;

/** Stores a project with an analysed photo, a photo that is not, and a PDF. The client's name is in all of them. */
export async function addFullProject(
  { dispatch }: AppStore,
  project: ProjectEstimate,
  { signed = false } = {},
) {
  const { id, clientName } = project.header;
  await dispatch(createEstimate(project));
  const analysis = {
    modelVersion: clientName,
    findings: [{ label: 'toilet', confidence: 0.875, count: 2 }],
  };
  const photos = [samplePhoto(id, { analysis }), samplePhoto(id)] as const;
  const jpeg = Buffer.concat([await fourColours(8, 6).jpeg().toBuffer(), Buffer.from(clientName)]);
  for (const photo of photos) await insertPhoto(photo, jpeg);
  if (signed) await dispatch(signProject(id, clientName, drawing(`Signed, ${clientName}`)));
  const path = newNamedFilePath('pdfs', `${clientName}.pdf`);
  await storePdf(id, { path, bytes: Buffer.from(`PDF for ${clientName}`) });
  return { id, photos };
}

/** Saves one of everything. The signed project keeps a logo that the company has since replaced. */
export async function fillDevice(store: AppStore) {
  const { dispatch } = store;
  const lines = () => [
    sampleLine(),
    sampleLine({ name: 'Fit', kind: 'labour', unit: 'hr', quantity: '1.5' }),
  ];
  await dispatch(saveCompany({ name: 'Sample Plumbing', termsText: 'Net 14' }, Buffer.from('First logo')));
  const signed = await addFullProject(store, sampleProject({ clientName: 'Signed Client' }, lines()), {
    signed: true,
  });
  await dispatch(saveCompany({}, Buffer.from('Second logo')));
  const draft = await addFullProject(store, sampleProject({ clientName: 'Draft Client' }, lines()));
  const template = sampleTemplate({}, lines());
  await dispatch(createEstimate(template));
  await dispatch(saveOwnItem('own-item', OWN_ITEM));
  await dispatch(setUserPrice(PRICED_ITEM_ID, '12.34'));
  await dispatch(setHourlyRate('plumbing', '95'));
  await dispatch(setPreferences({ setupDone: true, lastTrade: 'plumbing' }));
  return { signed, draft, template };
}

export type Filled = Awaited<ReturnType<typeof fillDevice>>;
