import { BUILT_IN } from '@/domain/builtInCatalogue';
import { lineFromCatalogue } from '@/domain/lineItems';
import type { CatalogueItem } from '@/domain/types';
import { saveOwnItem, setUserPrice } from '@/redux/catalogueSlice';
import { createEstimate } from '@/redux/estimateThunks';
import { device } from '@/testing/device';
import { OWN_ITEM } from '@/testing/fillDevice';
import { launchedStore } from '@/testing/launchedStore';
import { sampleProject } from '@/testing/samples';

import { syncBuiltInItems } from './builtInItems';
import { readPricedItems } from './catalogue';
import { withDatabase } from './connection';
import { readEstimate } from './estimates';

type Four = [CatalogueItem, CatalogueItem, CatalogueItem, CatalogueItem];
const [priced, plain, droppedPriced, dropped] = BUILT_IN.items as unknown as Four;

const NEXT_CATALOGUE = [
  { ...priced, name: 'Renamed', typicalPrice: '900' },
  { ...plain, typicalPrice: '901' },
  { ...plain, id: 'added', typicalPrice: '902' },
];

it('keeps the user’s prices, own items and existing lines when the catalogue changes', async () => {
  const { dispatch } = await launchedStore();
  await dispatch(setUserPrice(priced.id, '11'));
  await dispatch(setUserPrice(droppedPriced.id, '22'));
  await dispatch(saveOwnItem('own', OWN_ITEM));
  const ids = [priced.id, plain.id, droppedPriced.id, dropped.id, 'own', 'added'];
  const lines = Object.values(await readPricedItems(ids)).map((item) => lineFromCatalogue(item.id, item));
  const project = sampleProject({}, lines);
  await dispatch(createEstimate(project));

  await syncBuiltInItems(NEXT_CATALOGUE);

  const items = await readPricedItems(ids);
  expect(ids.map((id) => items[id]?.price)).toEqual(['11', '901', '22', undefined, '4.25', '902']);
  expect(items[priced.id]).toMatchObject({ name: 'Renamed', typicalPrice: '900', builtIn: true });
  expect(items[droppedPriced.id]).toMatchObject({ name: droppedPriced.name, builtIn: false });
  expect(await withDatabase((db) => readEstimate(db, project.header.id))).toEqual(project);
});

it('tries a new catalogue again after a full disk, and writes nothing for an unchanged one', async () => {
  await launchedStore();
  device.fail('full');
  await syncBuiltInItems(BUILT_IN.items);
  await expect(syncBuiltInItems(NEXT_CATALOGUE)).rejects.toThrow('disk is full');
  expect(Object.keys(await readPricedItems([dropped.id, 'added']))).toEqual([dropped.id]);

  device.recover();
  await syncBuiltInItems(NEXT_CATALOGUE);
  expect(Object.keys(await readPricedItems([dropped.id, 'added']))).toEqual(['added']);
});
