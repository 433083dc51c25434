import { readOutlines } from '@/db/templates';
import { AppError } from '@/domain/errors';
import { withHeader } from '@/domain/estimate';
import { rankCoverage } from '@/domain/templateCoverage';
import type { TemplateEstimate, Trade } from '@/domain/types';

import { editEstimate, loadEstimate } from './estimateThunks';
import type { AppThunk } from './store';

export const loadTemplate =
  (id: string): AppThunk<TemplateEstimate> =>
  async (dispatch) => {
    const estimate = await dispatch(loadEstimate(id));
    if (estimate.type !== 'template') throw new AppError('notFound');
    return estimate;
  };

export const editTemplate = (id: string, change: (template: TemplateEstimate) => TemplateEstimate) =>
  editEstimate(id, (estimate) => (estimate.type === 'template' ? change(estimate) : estimate));

/** Moves a template to the top of the picker. */
export const markTemplateUsed = (id: string) =>
  editTemplate(id, (template) => withHeader(template, { lastUsedAt: new Date().toISOString() }));

/** For each label, the user's few templates that cover it, best first. A general project draws on every trade. */
export const findCoveringTemplates =
  (trade: Trade, labels: readonly string[]): AppThunk<Record<string, TemplateEstimate[]>> =>
  async (dispatch) => {
    const bestFor = rankCoverage(await readOutlines(trade));
    const covering: Record<string, TemplateEstimate[]> = {};
    for (const label of labels) {
      covering[label] = await Promise.all(bestFor(label).map((id) => dispatch(loadTemplate(id))));
    }
    return covering;
  };
