import { readFileSync, rmSync } from 'node:fs';

import { errors } from '@/i18n/en/errors';
import { DATABASE_FILE, device, type Fault } from '@/testing/device';
import { fillDevice } from '@/testing/fillDevice';
import { launchedStore } from '@/testing/launchedStore';
import { quitApp } from '@/testing/quitApp';
import { savedData } from '@/testing/savedData';
import { showError } from '@/utils/toast';

import { withDatabase } from './connection';
import { readHourlyRates, storeHourlyRate } from './hourlyRates';
import { MIGRATIONS } from './migrations';
import { transact } from './transact';

jest.mock('@/utils/toast');

const PAGE_BYTES = 4096;
const READY = { phase: 'ready' };

const phaseAfterLaunch = async () => (await launchedStore()).getState().app;
const databaseBytes = () => readFileSync(device.path(DATABASE_FILE));
const readNumber = (sql: string) =>
  withDatabase(async (db) => Number(Object.values((await db.getFirstAsync<object>(sql)) ?? {})[0]));

it('keeps one transaction when another that overlaps it fails', async () => {
  const failing = transact(async ({ db }) => {
    await db.runAsync("INSERT INTO hourlyRates VALUES ('general', '1')");
    throw new Error('Refused');
  });
  await Promise.all([expect(failing).rejects.toThrow('Refused'), storeHourlyRate('painting', '70')]);
  expect(await readHourlyRates()).toEqual({ painting: '70' });
});

describe('a database that cannot be used', () => {
  let files: string[];

  beforeEach(async () => {
    await fillDevice(await launchedStore());
    files = device.files('documents/files');
  });

  async function damage(change: (bytes: Buffer) => Buffer) {
    await quitApp();
    const damaged = change(databaseBytes());
    device.put(DATABASE_FILE, damaged);
    return damaged;
  }

  function expectLeftAlone(bytes: Buffer) {
    expect(databaseBytes().equals(bytes)).toBe(true);
    expect(device.files('documents/files')).toEqual(files);
  }

  it.each<[string, (bytes: Buffer) => Buffer]>([
    ['overwritten', (bytes) => bytes.fill('not a database')],
    ['cut short', (bytes) => bytes.subarray(0, 3 * PAGE_BYTES)],
    ['emptied', () => Buffer.alloc(0)],
    ['blank after its first page', (bytes) => bytes.fill(0, PAGE_BYTES)],
    ['without its version', (bytes) => bytes.fill(0, 60, 64)],
  ])('is reported and left alone when %s', async (_how, change) => {
    const damaged = await damage(change);
    expect(await phaseAfterLaunch()).toEqual({ phase: 'failed', message: errors.databaseDamaged });
    expectLeftAlone(damaged);
  });

  it('keeps the photos at every launch when it has been lost', async () => {
    await quitApp();
    rmSync(device.path(DATABASE_FILE));
    await launchedStore();
    expect(await phaseAfterLaunch()).toEqual({ phase: 'failed', message: errors.databaseDamaged });
    expect(device.files('documents/files')).toEqual(files);
  });

  it('keeps the photos when a damaged index has lost them without any error', async () => {
    const page = await readNumber(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_photos_2'",
    );
    const cellCount = (page - 1) * PAGE_BYTES + 3;
    const damaged = await damage((bytes) => bytes.fill(0, cellCount, cellCount + 2));
    expect(await phaseAfterLaunch()).toEqual(READY);
    expect(showError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'databaseDamaged' }));
    expectLeftAlone(damaged);
  });

  it('is reported and left alone when a newer version wrote it', async () => {
    await withDatabase((db) =>
      db.execAsync(`DELETE FROM photos; PRAGMA user_version = ${MIGRATIONS.length + 1}`),
    );
    const newer = databaseBytes();
    expect(await phaseAfterLaunch()).toEqual({ phase: 'failed', message: errors.databaseNewer });
    expectLeftAlone(newer);
  });
});

describe('migrating', () => {
  const released = MIGRATIONS.length;
  afterEach(() => MIGRATIONS.splice(released));

  /** Opens the database with a fault at each write in turn, and calls `check` after each with the disk well again. */
  async function interruptOpening(fault: Fault, check: () => Promise<void>, later: string[] = []) {
    await quitApp();
    const restore = device.snapshot();
    for (let allowed = 0, struck = true; struck; allowed++) {
      restore();
      MIGRATIONS.push(...later);
      device.fail(fault, allowed);
      await readHourlyRates().catch(() => undefined);
      struck = device.struck();
      await quitApp();
      device.recover();
      MIGRATIONS.splice(released);
      if (struck) await check();
      await quitApp();
    }
  }

  it.each<Fault>(['full', 'kill'])('makes a first database with fault “%s” at any write', async (fault) => {
    await interruptOpening(fault, async () => expect(await readHourlyRates()).toEqual({}));
  });

  it.each<Fault>(['full', 'kill'])(
    'undoes every step of an upgrade with fault “%s” at any write',
    async (fault) => {
      await fillDevice(await launchedStore());
      const before = await savedData();
      const upgrade = [
        'ALTER TABLE projects ADD reference TEXT;',
        "CREATE TABLE later AS SELECT 'row' AS value;",
      ];
      await interruptOpening(fault, async () => expect(await savedData()).toEqual(before), upgrade);

      MIGRATIONS.push(...upgrade);
      expect(await savedData()).toContain('later {"value":"row"}');
    },
  );

  it('undoes the earlier steps when a later one is wrong', async () => {
    await fillDevice(await launchedStore());
    const before = databaseBytes();
    MIGRATIONS.push('DELETE FROM projects;', 'ALTER TABLE missing ADD anything;');
    expect(await phaseAfterLaunch()).toMatchObject({ phase: 'failed' });
    expect(databaseBytes().equals(before)).toBe(true);
  });
});
