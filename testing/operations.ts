import { randomUUID } from 'node:crypto';

import { storeAnalysis } from '@/db/photos';
import { moveLine } from '@/domain/lineItems';
import type { LineItem } from '@/domain/types';
import { completeRun } from '@/redux/analysisThunks';
import { deleteAllData, enterBackground } from '@/redux/appSlice';
import { removeOwnItem, saveOwnItem, setHourlyRate, setUserPrice } from '@/redux/catalogueSlice';
import { shareProject, signProject } from '@/redux/clientThunks';
import { saveCompany } from '@/redux/companySlice';
import { editItems } from '@/redux/estimateThunks';
import { loadPhotos } from '@/redux/photosSlice';
import { addFromLibrary, removePhoto } from '@/redux/photoThunks';
import { setPreferences } from '@/redux/preferencesSlice';
import { changeProject, changeStatus, createProject, removeProject } from '@/redux/projectThunks';
import { finishReview, loadReview } from '@/redux/reviewThunks';
import { addStarters } from '@/redux/starterThunks';
import type { AppThunk } from '@/redux/store';
import { duplicateTemplate, removeTemplate, saveAsTemplate } from '@/redux/templateSaveThunks';
import { markTemplateUsed } from '@/redux/templateThunks';
import { createProjectFromTemplate, insertTemplate } from '@/redux/templateUseThunks';

import { drawing, OWN_ITEM, PRICED_ITEM_ID, type Filled } from './fillDevice';
import { photoSources } from './photoSources';
import { fourColours } from './sampleImages';
import { sampleProject, sampleTemplate } from './samples';
import { standInModel } from './standInModel';

type Step = (filled: Filled & { lines: LineItem[] }) => AppThunk<unknown>;

export interface Operation {
  run: Step;
  /** Where the operation is two saves that each stand alone, the first of them. */
  first?: Step;
}

const DETAILS = sampleProject({ title: 'New job' }).header;

const importPhoto =
  (projectId: string): AppThunk =>
  async (dispatch) => {
    photoSources.library = { 'site.jpg': await fourColours(8, 6).jpeg().toBuffer() };
    standInModel.see.mockRejectedValue(new Error('Storing an analysis is an operation of its own'));
    await dispatch(loadPhotos(projectId));
    await dispatch(addFromLibrary(projectId, () => undefined));
    await dispatch(completeRun(projectId, new AbortController().signal, () => undefined));
  };

const markUsed: Step = ({ template }) => markTemplateUsed(template.header.id);

/** Everything that stores or deletes, as done on a device from `fillDevice`. Questions get their first option. */
export const OPERATIONS: Record<string, Operation> = {
  'save the company': { run: () => saveCompany({ name: 'Renamed' }) },
  'replace the logo': { run: () => saveCompany({}, Buffer.from('Third logo')) },
  'remove the logo': { run: () => saveCompany({}, null) },
  'create a project': { run: () => createProject(randomUUID(), DETAILS) },
  'change a project': { run: ({ draft }) => changeProject(draft.id, { notes: 'Side gate' }) },
  'change a status': { run: ({ draft }) => changeStatus(draft.id, 'Sent') },
  'add lines': { run: ({ draft, lines }) => editItems(draft.id, (held) => [...held, ...lines]) },
  'move a line': { run: ({ draft }) => editItems(draft.id, (held) => moveLine(held, held[1]!.id, 0)) },
  'delete a line': { run: ({ draft }) => editItems(draft.id, (held) => held.slice(1)) },
  'import a photo': { run: ({ draft }) => importPhoto(draft.id) },
  'store an analysis': {
    run:
      ({ draft }) =>
      () =>
        storeAnalysis(draft.photos[1].id, { modelVersion: '1', findings: [] }),
  },
  'finish a review': {
    run:
      ({ draft }) =>
      async (dispatch) =>
        dispatch(finishReview(draft.id, await dispatch(loadReview(draft.id)))),
  },
  'remove a photo': { run: ({ draft }) => removePhoto(draft.photos[0]) },
  sign: { run: ({ draft }) => signProject(draft.id, 'Signer', drawing('A signature')) },
  'edit a signed project': { run: ({ signed }) => changeProject(signed.id, { title: 'Changed' }) },
  'share a PDF': { run: ({ signed }) => shareProject(signed.id) },
  'delete a project': { run: ({ signed }) => removeProject(signed.id) },
  'compact after a deletion': {
    first: ({ draft }) => removeProject(draft.id),
    run:
      ({ draft }) =>
      (dispatch) =>
        dispatch(removeProject(draft.id)).then(() => dispatch(enterBackground())),
  },
  'replace a template': {
    run: ({ draft, template }) =>
      saveAsTemplate(randomUUID(), { ...template.header, trade: 'general' }, draft.id),
  },
  'duplicate a template': { run: ({ template }) => duplicateTemplate(randomUUID(), template.header.id) },
  'add a starter': { run: ({ lines }) => addStarters([sampleTemplate({ name: 'Starter' }, lines)]) },
  'start from a template': {
    first: markUsed,
    run: ({ template }) => createProjectFromTemplate(randomUUID(), DETAILS, template.header.id),
  },
  'insert a template': {
    first: markUsed,
    run: ({ draft, template }) => insertTemplate(draft.id, template.header.id, '2'),
  },
  'delete a template': { run: ({ template }) => removeTemplate(template.header.id) },
  'save an own item': { run: () => saveOwnItem('another', OWN_ITEM) },
  'delete an own item': { run: () => removeOwnItem('own-item') },
  'set a price': { run: () => setUserPrice(PRICED_ITEM_ID, '56.78') },
  'set an hourly rate': { run: () => setHourlyRate('painting', '70') },
  'set a preference': { run: () => setPreferences({ lengthUnit: 'metres' }) },
  'delete all data': { run: () => deleteAllData() },
};
