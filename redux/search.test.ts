import { install, launchedStore } from '@/testing/launchedStore';
import { sampleProject, sampleTemplate } from '@/testing/samples';

import { saveOwnItem, searchCatalogue } from './catalogueSlice';
import { searchProjects } from './projectThunks';
import { offerTemplates } from './templateListThunks';

const names = (rows: { name: string }[]) => rows.map(({ name }) => name);

test('a regional name finds built-in items, and own items that use it', async () => {
  const { dispatch } = await launchedStore();
  const trade = 'plumbing';
  await dispatch(
    saveOwnItem('own', {
      name: 'Faucet cartridge',
      trade,
      kind: 'material',
      unit: 'each',
      typicalPrice: '9',
    }),
  );
  expect(names(await dispatch(searchCatalogue({ search: 'faucet cartridges', trade }, 20)))).toEqual([
    'Faucet cartridge',
    'Tap cartridge or washer kit',
  ]);
});

test('a regional name finds templates and starters, but still none without items', async () => {
  await install(sampleTemplate({ name: 'Switchboard check' }), sampleTemplate({ name: 'Switchboard' }, []));
  const { dispatch } = await launchedStore();
  const query = { search: 'fuse box', trade: 'electrical' } as const;
  expect(names(await dispatch(offerTemplates(query, 'USD', 20)))).toEqual([
    'Switchboard check',
    'Switchboard upgrade',
  ]);
});

test('projects are found by the words as typed, whatever their case and accents', async () => {
  const clients = ['Sample Homes', 'Sample Home', 'Café 50%', 'Cafe_500'];
  await install(...clients.map((clientName) => sampleProject({ clientName })));
  const { dispatch } = await launchedStore();
  const found = async (search: string) =>
    (await dispatch(searchProjects({ search, status: null }, 20))).map((row) => row.clientName).sort();
  expect(await found('homes')).toEqual(['Sample Homes']);
  expect(await found(' CAFE ')).toEqual(['Cafe_500', 'Café 50%']);
  expect(await found('50%')).toEqual(['Café 50%']);
  expect(await found('e_5')).toEqual(['Cafe_500']);
});
