import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { foldForSearch } from '@/domain/search';
import type { CatalogueItem } from '@/domain/types';

import { withDatabase } from './connection';
import { upsertRows } from './sql';
import { transact } from './transact';

const DIGEST_KEY = 'builtInItemsDigest';

/** Brings the table in line with the bundled items, keeping the user's prices and own items. */
export async function syncBuiltInItems(items: readonly CatalogueItem[]): Promise<void> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(items));
  const current = await withDatabase((db) =>
    db.getFirstAsync('SELECT 1 FROM meta WHERE key = ? AND value = ?', DIGEST_KEY, digest),
  );
  if (current) return;

  await transact(async ({ db }) => {
    const dropped = 'builtIn AND id NOT IN (SELECT value FROM json_each(?))';
    const ids = JSON.stringify(items.map((item) => item.id));
    // A dropped item that the user has priced becomes their own.
    await db.runAsync(
      `UPDATE catalogueItems SET builtIn = 0, typicalPrice = userPrice, userPrice = NULL, labourHours = NULL
       WHERE userPrice IS NOT NULL AND ${dropped}`,
      ids,
    );
    await db.runAsync(`DELETE FROM catalogueItems WHERE ${dropped}`, ids);
    const rows = items.map(({ userPrice: _kept, ...item }) => ({
      ...item,
      searchText: foldForSearch(item.name),
    }));
    await upsertRows(db, 'catalogueItems', rows);
    await upsertRows(db, 'meta', [{ key: DIGEST_KEY, value: digest }]);
  });
}
