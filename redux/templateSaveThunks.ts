import { deleteTemplate, listTemplatesNamed } from '@/db/templates';
import { transact } from '@/db/transact';
import { withHeader } from '@/domain/estimate';
import { blankTemplate, defaultPricing, numberedName, templateFromEstimate } from '@/domain/templates';
import type { TemplateEstimate } from '@/domain/types';
import type { TemplateDetails } from '@/domain/validation';
import { t } from '@/i18n';
import { newId } from '@/utils/newId';
import { choose } from '@/utils/prompts';

import { createEstimate, deleteEstimate, editEstimate, loadEstimate, type Alongside } from './estimateThunks';
import { estimateDeleted } from './events';
import type { AppThunk } from './store';
import { loadTemplate } from './templateThunks';

type Write = (template: TemplateEstimate, alongside?: Alongside) => AppThunk<unknown>;

const namesakeOf = async (name: string, ownId: string) =>
  (await listTemplatesNamed([name])).find(({ id }) => id !== ownId);

async function freeName(name: string, ownId: string): Promise<string> {
  for (let number = 2; ; number++) {
    const candidate = numberedName(name, number);
    if (!(await namesakeOf(candidate, ownId))) return candidate;
  }
}

/** Asks what to do if another template has the name. Resolves to the name used, or null if the user cancelled. */
const saveUnderName =
  (template: TemplateEstimate, write: Write): AppThunk<string | null> =>
  async (dispatch) => {
    const { id, name } = template.header;
    const namesake = await namesakeOf(name, id);
    if (!namesake) return dispatch(write(template)).then(() => name);

    const numbered = await freeName(name, id);
    const answer = await choose({
      title: t('templates.nameTakenTitle', { name: namesake.name }),
      message: t('templates.nameTakenMessage', {
        trade: t(`common.trades.${namesake.trade}`),
        items: t('common.items', { count: namesake.itemCount }),
        numbered,
      }),
      options: [
        { value: 'keepBoth', label: t('templates.keepBoth') },
        { value: 'replace', label: t('templates.replace'), danger: true },
      ],
    });
    if (answer === null) return null;
    if (answer === 'keepBoth')
      return dispatch(write(withHeader(template, { name: numbered }))).then(() => numbered);

    const successor = withHeader(template, { lastUsedAt: template.header.lastUsedAt ?? namesake.lastUsedAt });
    await dispatch(write(successor, (transaction) => deleteTemplate(transaction, namesake.id)));
    dispatch(estimateDeleted(namesake.id));
    return name;
  };

export const saveAsTemplate =
  (id: string, details: TemplateDetails, projectId: string): AppThunk<string | null> =>
  async (dispatch) => {
    const project = await dispatch(loadEstimate(projectId));
    const template = templateFromEstimate(id, details, project, new Date().toISOString(), newId);
    return dispatch(saveUnderName(template, createEstimate));
  };

export const createBlankTemplate =
  (id: string, details: TemplateDetails): AppThunk<string | null> =>
  (dispatch, getState) => {
    const template = blankTemplate(id, details, defaultPricing(getState().company), new Date().toISOString());
    return dispatch(saveUnderName(template, createEstimate));
  };

export const changeTemplateDetails =
  (id: string, details: TemplateDetails): AppThunk<string | null> =>
  async (dispatch) => {
    const write: Write = ({ header: { name, trade, lastUsedAt } }, alongside) =>
      editEstimate(id, (stored) => withHeader(stored, { name, trade, lastUsedAt }), alongside);
    return dispatch(saveUnderName(withHeader(await dispatch(loadTemplate(id)), details), write));
  };

/** The copy keeps the original's price snapshot, so a stale price stays marked as one. */
export const duplicateTemplate =
  (copyId: string, originalId: string): AppThunk =>
  async (dispatch) => {
    const original = await dispatch(loadTemplate(originalId));
    const { name, trade, cataloguePrices } = original.header;
    const details = { name: await freeName(name, copyId), trade };
    const copy = templateFromEstimate(copyId, details, original, new Date().toISOString(), newId);
    await dispatch(createEstimate(withHeader(copy, { cataloguePrices })));
  };

export const removeTemplate = (id: string) =>
  deleteEstimate(id, () => transact((transaction) => deleteTemplate(transaction, id)));
