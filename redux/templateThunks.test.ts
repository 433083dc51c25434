import { BUILT_IN } from '@/domain/builtInCatalogue';
import { startersOf } from '@/domain/starters';
import { TRADES, type Estimate, type LineItem, type Template } from '@/domain/types';
import { device } from '@/testing/device';
import { answering, launchedStore } from '@/testing/launchedStore';
import { sampleLine, sampleProject, sampleTemplate } from '@/testing/samples';

import { removeOwnItem, saveOwnItem, setHourlyRate, setUserPrice } from './catalogueSlice';
import { saveCompany } from './companySlice';
import { createEstimate, editItems, loadEstimate } from './estimateThunks';
import { addStarters, priceStarters } from './starterThunks';
import type { AppDispatch } from './store';
import { offerTemplates, searchTemplates } from './templateListThunks';
import { findPriceChanges, settlePriceChanges } from './templatePriceThunks';
import {
  changeTemplateDetails,
  duplicateTemplate,
  removeTemplate,
  saveAsTemplate,
} from './templateSaveThunks';
import { findCoveringTemplates, loadTemplate } from './templateThunks';
import { createProjectFromTemplate, insertTemplate, undoInsert } from './templateUseThunks';

const TAP = 'plumbing.mixer-tap';
const KEEP_BOTH = 0;
const REPLACE = 1;
const DETAILS = {
  title: 'Next job',
  clientName: '',
  clientContact: '',
  siteAddress: '',
  trade: 'plumbing',
  currency: 'EUR',
} as const;

let dispatch: AppDispatch;
const restart = async () => void ({ dispatch } = await launchedStore());
beforeEach(restart);

const stored = (estimate: Estimate) => dispatch(createEstimate(estimate)).then(() => estimate.header.id);
const storedTemplate = (header: Partial<Template> = {}, lines?: LineItem[]) =>
  stored(sampleTemplate(header, lines));
const linesOf = async (id: string) => (await dispatch(loadEstimate(id))).items;
const listed = async (search = '') => (await dispatch(searchTemplates(search, 50))).map(({ name }) => name);
const tapLine = (unitPrice = '130') => sampleLine({ name: 'Mixer tap', catalogueItemId: TAP, unitPrice });
const changesIn = (id: string) => dispatch(findPriceChanges([id]));

describe('saving and using', () => {
  test('every field is copied under a new id, and later edits to either side stay there', async () => {
    const line = sampleLine({
      quantity: '2.5',
      unit: 'm²',
      unitPrice: '18.4',
      description: 'Matt',
      catalogueItemId: TAP,
    });
    const first = await stored(sampleProject({ markupPct: '12.5', taxPct: '8.425' }, [line]));
    await dispatch(saveAsTemplate('kit', { name: 'Kit', trade: 'plumbing' }, first));
    await dispatch(editItems(first, () => []));
    await dispatch(createProjectFromTemplate('second', DETAILS, 'kit'));
    await dispatch(editItems('kit', () => [sampleLine({ name: 'Other' })]));
    await restart();

    const second = await dispatch(loadEstimate('second'));
    expect(second.header).toMatchObject({
      markupPct: '12.5',
      taxPct: '8.425',
      currency: 'EUR',
      status: 'Draft',
    });
    expect(second.items).toEqual([{ ...line, id: expect.not.stringContaining(line.id), source: 'template' }]);
    await dispatch(removeTemplate('kit'));
    await restart();
    expect(await linesOf('second')).toHaveLength(1);
    expect(await listed()).toEqual([]);
  });

  test.each([
    [REPLACE, ['CAFÉ tap'], 'CAFÉ tap'],
    [KEEP_BOTH, ['Cafe tap', 'CAFÉ tap (2)'], 'CAFÉ tap (2)'],
    [null, ['Cafe tap'], null],
  ])('a taken name, answered with %s, leaves %j', async (answer, names, result) => {
    await storedTemplate({ name: 'Cafe tap' });
    const project = await stored(sampleProject());
    const save = () => dispatch(saveAsTemplate('new', { name: 'CAFÉ tap', trade: 'plumbing' }, project));
    expect(await answering(answer, save)).toBe(result);
    expect(await listed()).toEqual(names);
  });

  test('a replacement that cannot be stored leaves the old template', async () => {
    const old = await storedTemplate({ name: 'Kit' });
    const project = await stored(sampleProject());
    device.fail('full');
    const save = () => dispatch(saveAsTemplate('new', { name: 'Kit', trade: 'plumbing' }, project));
    await expect(answering(REPLACE, save)).rejects.toThrow();
    await restart();
    expect(await dispatch(searchTemplates('', 50))).toMatchObject([{ id: old, itemCount: 1 }]);
  });

  test('renaming asks only about another template, and copies are numbered', async () => {
    const id = await storedTemplate({ name: 'Kit' });
    await dispatch(duplicateTemplate('copy', id));
    await dispatch(duplicateTemplate('third', 'copy'));
    await dispatch(changeTemplateDetails('third', { name: 'kit (3)', trade: 'electrical' }));
    expect(await listed()).toEqual(['kit (3)', 'Kit', 'Kit (2)']);

    await answering(REPLACE, () =>
      dispatch(changeTemplateDetails('copy', { name: 'Kit', trade: 'plumbing' })),
    );
    expect(await listed()).toEqual(['kit (3)', 'Kit']);
    await expect(dispatch(loadTemplate(id))).rejects.toThrow('notFound');
  });
});

describe('inserting', () => {
  const callOut = () => sampleLine({ name: 'Call-out', unit: 'lot' });

  test('scales all but lots, keeps the rates, adds one call-out, and can be undone', async () => {
    const kit = await storedTemplate({ markupPct: '50' }, [callOut(), sampleLine({ quantity: '1.5' })]);
    const project = await stored(sampleProject({ markupPct: '5' }, []));
    const first = await dispatch(insertTemplate(project, kit, '6'));
    await dispatch(insertTemplate(project, kit, '2'));
    expect(await dispatch(loadEstimate(project))).toMatchObject({
      header: { markupPct: '5' },
      items: [{ name: 'Call-out', quantity: '1' }, { quantity: '9' }, { quantity: '3' }],
    });

    await dispatch(undoInsert(project, first ?? []));
    expect(await linesOf(project)).toMatchObject([{ quantity: '3' }]);
  });

  test.each([
    ['tooManyItems', 199, '1'],
    ['quantityTooLarge', 1, '500001'],
  ])('adds nothing at a limit: %s', async (reason, held, times) => {
    const kit = await storedTemplate({}, [callOut(), sampleLine({ quantity: '2' })]);
    const project = await stored(
      sampleProject(
        {},
        Array.from({ length: held }, () => sampleLine()),
      ),
    );
    await expect(dispatch(insertTemplate(project, kit, times))).rejects.toThrow(reason);
    await restart();
    expect(await linesOf(project)).toHaveLength(held);
  });
});

describe('stale prices', () => {
  test('a moved price is reported, and changes only on request', async () => {
    const id = await storedTemplate({}, [tapLine(), tapLine('99')]);
    expect(await changesIn(id)).toEqual([]);
    await dispatch(setUserPrice(TAP, '150'));
    await dispatch(editItems(id, (lines) => [...lines, sampleLine()]));
    await dispatch(duplicateTemplate('copy', id));

    const changes = await changesIn(id);
    expect(changes).toMatchObject([
      { unitPrice: '130', newPrice: '150', chosen: false },
      { unitPrice: '99', newPrice: '150', chosen: true },
    ]);
    await dispatch(createProjectFromTemplate('project', DETAILS, id));
    expect(await linesOf('project')).toMatchObject([{ unitPrice: '130' }, { unitPrice: '99' }, {}]);

    await dispatch(
      settlePriceChanges(
        id,
        changes,
        changes.slice(0, 1).map((change) => change.id),
      ),
    );
    expect(await linesOf(id)).toMatchObject([{ unitPrice: '150' }, { unitPrice: '99' }, {}]);
    expect(await dispatch(searchTemplates('', 50))).toMatchObject([
      { id, pricesChanged: false, total: '299' },
      { id: 'copy', pricesChanged: true },
    ]);
  });

  test('a line added in the editor is watched, and so is the hourly rate', async () => {
    const id = await storedTemplate();
    const labour = BUILT_IN.items.find((item) => item.id === 'plumbing.replace-tap');
    const line = sampleLine({ catalogueItemId: labour?.id, unitPrice: labour?.typicalPrice });
    await dispatch(editItems(id, () => [line]));
    await dispatch(setHourlyRate('plumbing', '77'));
    expect(await changesIn(id)).toMatchObject([{ id: line.id, newPrice: '77', chosen: false }]);
  });

  test('an item that is deleted, or now sold in another unit, leaves the template working', async () => {
    const item = {
      name: 'Own pipe',
      kind: 'material',
      unit: 'each',
      trade: 'plumbing',
      typicalPrice: '50',
    } as const;
    await dispatch(saveOwnItem('own', item));
    const id = await storedTemplate({}, [sampleLine({ catalogueItemId: 'own' })]);
    await dispatch(saveOwnItem('own', { ...item, unit: 'm', typicalPrice: '8' }));
    expect(await changesIn(id)).toEqual([]);

    await dispatch(removeOwnItem('own'));
    expect(await changesIn(id)).toEqual([]);
    await dispatch(createProjectFromTemplate('project', DETAILS, id));
    expect(await linesOf('project')).toMatchObject([{ name: 'Basin mixer', unitPrice: '50' }]);
  });
});

describe('starters', () => {
  test.each(TRADES)('%s has six or more, with every line priced', async (trade) => {
    const priced = await dispatch(priceStarters(startersOf(trade), 'USD'));
    expect(priced.length).toBeGreaterThanOrEqual(6);
    expect(priced.map(({ items }) => items.length)).toEqual(
      startersOf(trade).map(({ lines }) => lines.length),
    );
  });

  test('one is used at the user’s prices without joining the list, and is added only once', async () => {
    await dispatch(saveCompany({ defaultMarkupPct: '15' }));
    await dispatch(setUserPrice(TAP, '99'));
    const templates = await dispatch(priceStarters(startersOf('plumbing').slice(0, 1), 'USD'));
    await dispatch(createProjectFromTemplate('project', DETAILS, templates[0]?.header.id ?? ''));
    const project = await dispatch(loadEstimate('project'));
    expect(project.header.markupPct).toBe('15');
    expect(project.items).toContainEqual(expect.objectContaining({ catalogueItemId: TAP, unitPrice: '99' }));
    expect(await listed()).toEqual([]);

    await Promise.all([dispatch(addStarters(templates)), dispatch(addStarters(templates))]);
    const offered = await dispatch(offerTemplates({ search: 'kitchen mixer', trade: 'plumbing' }, 'USD', 16));
    expect(offered).toMatchObject([{ name: 'Kitchen mixer replacement', group: 'ownTrade' }]);
  });
});

describe('finding', () => {
  test('search reads names and items, without case or accents, and % is text', async () => {
    await storedTemplate({ name: 'Café 50% deposit' });
    await storedTemplate({ name: 'Heater' }, [sampleLine({ name: 'Ånode rod' })]);
    expect(await listed(' CAFE ')).toEqual(['Café 50% deposit']);
    expect(await listed('%')).toEqual(['Café 50% deposit']);
    expect(await listed('anode heater')).toEqual(['Heater']);
    expect(await listed('_')).toEqual([]);
  });

  test('the picker lists the trade, then the rest, each by recent use, then starters', async () => {
    await storedTemplate({ name: 'A fan', trade: 'electrical', lastUsedAt: '2020-01-01T00:00:00.000Z' });
    await storedTemplate({ name: 'B basin' });
    await storedTemplate({ name: 'Empty' }, []);
    await dispatch(createProjectFromTemplate('project', DETAILS, await storedTemplate({ name: 'C tap' })));
    const offered = await dispatch(offerTemplates({ search: '', trade: 'plumbing' }, 'USD', 4));
    expect(offered.map(({ name }) => name)).toEqual([
      'C tap',
      'B basin',
      'A fan',
      'Kitchen mixer replacement',
    ]);
  });

  test('templates cover a label by name or by item, within the trade unless it is general', async () => {
    await storedTemplate({ name: 'Bathroom tap swap' });
    await storedTemplate({ name: 'Usual', trade: 'carpentry' }, [tapLine(), sampleLine()]);
    await storedTemplate({ name: 'Tap, not filled in yet' }, []);
    const names = async (trade: 'plumbing' | 'general') => {
      const { tap, toilet } = await dispatch(findCoveringTemplates(trade, ['tap', 'toilet']));
      expect(toilet).toEqual([]);
      return tap?.map(({ header }) => header.name);
    };
    expect(await names('plumbing')).toEqual(['Bathroom tap swap']);
    expect(await names('general')).toEqual(['Bathroom tap swap', 'Usual']);
  });
});
