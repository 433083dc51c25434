import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { changeProject } from '@/redux/projectThunks';
import type { AppStore } from '@/redux/store';
import { device } from '@/testing/device';
import { fillDevice, PRICED_ITEM_ID } from '@/testing/fillDevice';
import { launchedStore } from '@/testing/launchedStore';
import { savedData } from '@/testing/savedData';

import { readPricedItems } from './catalogue';
import { withDatabase } from './connection';
import { readEstimate } from './estimates';
import { MIGRATIONS } from './migrations';
import { listPhotos } from './photos';
import { listProjects } from './projects';

const fixture = (version: number, name: string) => join(__dirname, 'fixtures', `v${version}`, name);

/** What the app makes of the device, apart from the built-in catalogue, which may change. */
async function opened(store: AppStore, itemIds: string[]) {
  const { app, company, preferences, catalogue } = store.getState();
  const ids = await withDatabase((db) =>
    db.getAllAsync<{ id: string }>('SELECT id FROM projects UNION SELECT id FROM templates ORDER BY id'),
  );
  const items = await readPricedItems(itemIds);
  return {
    app,
    company,
    preferences,
    hourlyRates: catalogue.hourlyRates,
    prices: Object.fromEntries(itemIds.map((id) => [id, items[id]?.price])),
    list: await listProjects({ search: 'client', status: null }, 10),
    estimates: await Promise.all(ids.map(({ id }) => withDatabase((db) => readEstimate(db, id)))),
    photos: await Promise.all(ids.map(({ id }) => listPhotos(id))),
    files: device.files('documents/files'),
  };
}

// Run with ADD_FIXTURE=1 after adding a migration. It never replaces a fixture.
beforeAll(async () => {
  const version = MIGRATIONS.length;
  if (!process.env.ADD_FIXTURE || existsSync(fixture(version, 'device'))) return;
  const store = await launchedStore();
  await fillDevice(store);
  cpSync(device.root, fixture(version, 'device'), { recursive: true });
  const expected = await opened(store, [PRICED_ITEM_ID, 'own-item']);
  writeFileSync(fixture(version, 'expected.json'), JSON.stringify(expected));
});

it.each(MIGRATIONS.map((_, index) => index + 1))(
  'opens all that format %d holds, and can change it',
  async (version) => {
    const expected = JSON.parse(readFileSync(fixture(version, 'expected.json'), 'utf8')) as Awaited<
      ReturnType<typeof opened>
    >;
    cpSync(fixture(version, 'device'), device.root, { recursive: true });

    const store = await launchedStore();
    expect(await opened(store, Object.keys(expected.prices))).toMatchObject(expected);

    const draft = expected.list.find(({ status }) => status === 'Draft');
    await store.dispatch(changeProject(draft?.id ?? '', { notes: 'Written by this version' }));
    expect((await savedData()).join()).toContain('Written by this version');
  },
);
