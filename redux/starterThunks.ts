import { readPricedItems } from '@/db/catalogue';
import { listTemplatesNamed } from '@/db/templates';
import type { Currency } from '@/domain/currencies';
import type { StarterTemplate } from '@/domain/jobs';
import { foldForSearch } from '@/domain/search';
import { starterLines, startersOf } from '@/domain/starters';
import { blankTemplate, defaultPricing, templateFromEstimate } from '@/domain/templates';
import type { TemplateEstimate, Trade } from '@/domain/types';
import { createQueue } from '@/utils/createQueue';
import { newId } from '@/utils/newId';

import { createEstimate } from './estimateThunks';
import type { AppThunk } from './store';

export interface ListedStarter {
  template: TemplateEstimate;
  added: boolean;
}

// "Add all" may overlap a tap on one starter.
const enqueue = createQueue();

/** A starter counts as added while the user has a template of its name. */
export async function whichAreAdded(starters: readonly { name: string }[]) {
  const namesakes = await listTemplatesNamed(starters.map(({ name }) => name));
  const taken = new Set(namesakes.map(({ name }) => foldForSearch(name)));
  return ({ name }: { name: string }) => taken.has(foldForSearch(name));
}

/**
 * Unstored templates under the starters' own ids, at the user's prices, markup and tax. Catalogue prices have no
 * currency, so they take the one given.
 */
export const priceStarters =
  (starters: readonly StarterTemplate[], currency: Currency): AppThunk<TemplateEstimate[]> =>
  async (_dispatch, getState) => {
    const catalogue = await readPricedItems(starters.flatMap(({ lines }) => lines.map(({ item }) => item)));
    const pricing = { ...defaultPricing(getState().company), currency };
    return starters.map((starter) => ({
      ...blankTemplate(starter.id, starter, pricing, new Date().toISOString()),
      items: starterLines(starter, catalogue, newId),
    }));
  };

export const listStarters =
  (trade: Trade): AppThunk<ListedStarter[]> =>
  async (dispatch, getState) => {
    const starters = startersOf(trade);
    const isAdded = await whichAreAdded(starters);
    const templates = await dispatch(priceStarters(starters, getState().company.defaultCurrency));
    return templates.map((template) => ({ template, added: isAdded(template.header) }));
  };

/** Copies starters into the user's list, passing over any that is there already. */
export const addStarters =
  (starters: readonly TemplateEstimate[]): AppThunk =>
  (dispatch) =>
    enqueue(async () => {
      const isAdded = await whichAreAdded(starters.map(({ header }) => header));
      for (const starter of starters.filter(({ header }) => !isAdded(header))) {
        const now = new Date().toISOString();
        await dispatch(createEstimate(templateFromEstimate(newId(), starter.header, starter, now, newId)));
      }
    });
