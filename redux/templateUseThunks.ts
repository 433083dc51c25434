import type { Currency } from '@/domain/currencies';
import { blankProject } from '@/domain/estimate';
import { findStarter } from '@/domain/starters';
import { linesFromTemplate, startedFromTemplate, withoutRepeatedLots } from '@/domain/templates';
import type { DecimalText, LineItem, TemplateEstimate } from '@/domain/types';
import type { ProjectDetails } from '@/domain/validation';
import { newId } from '@/utils/newId';

import { createEstimate, editItems, loadEstimate } from './estimateThunks';
import { priceStarters } from './starterThunks';
import type { AppThunk } from './store';
import { loadTemplate, markTemplateUsed } from './templateThunks';

/** One of the user's templates, or a starter priced in `currency`. */
export const loadOffer =
  (id: string, currency: Currency): AppThunk<TemplateEstimate> =>
  async (dispatch) => {
    const starter = findStarter(id);
    const [priced] = starter ? await dispatch(priceStarters([starter], currency)) : [];
    return priced ?? dispatch(loadTemplate(id));
  };

// Marked first, so that no failure can follow the change that the user asked for.
const takeOffer =
  (id: string, currency: Currency): AppThunk<TemplateEstimate> =>
  async (dispatch) => {
    if (!findStarter(id)) await dispatch(markTemplateUsed(id));
    return dispatch(loadOffer(id, currency));
  };

export const createProjectFromTemplate =
  (id: string, details: ProjectDetails, templateId: string): AppThunk =>
  async (dispatch, getState) => {
    const template = await dispatch(takeOffer(templateId, details.currency));
    const project = blankProject(id, details, getState().company, new Date().toISOString());
    await dispatch(createEstimate(startedFromTemplate(project, template, newId)));
  };

/** All or nothing. Resolves to the added lines' ids, or null if the user would rather keep the signature. */
export const insertTemplate =
  (estimateId: string, templateId: string, times: DecimalText): AppThunk<string[] | null> =>
  async (dispatch) => {
    const { header } = await dispatch(loadEstimate(estimateId));
    const template = await dispatch(takeOffer(templateId, header.currency));
    let added: LineItem[] = [];
    const stored = await dispatch(
      editItems(estimateId, (held) => {
        added = withoutRepeatedLots(linesFromTemplate(template, times, newId), held);
        return [...held, ...added];
      }),
    );
    return stored ? added.map(({ id }) => id) : null;
  };

/** Takes out only what was inserted, so edits to other lines stand. */
export const undoInsert = (estimateId: string, lineIds: readonly string[]) =>
  editItems(estimateId, (lines) => lines.filter(({ id }) => !lineIds.includes(id)));
