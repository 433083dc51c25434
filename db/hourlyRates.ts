import type { DecimalText, Trade } from '@/domain/types';

import { withDatabase } from './connection';
import { upsertRows } from './sql';
import { transact } from './transact';

export type HourlyRates = Partial<Record<Trade, DecimalText>>;

export async function readHourlyRates(): Promise<HourlyRates> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<{ trade: Trade; rate: DecimalText }>('SELECT trade, rate FROM hourlyRates'),
  );
  return Object.fromEntries(rows.map(({ trade, rate }) => [trade, rate]));
}

export const storeHourlyRate = (trade: Trade, rate: DecimalText | null) =>
  transact(async ({ db }) => {
    if (rate === null) await db.runAsync('DELETE FROM hourlyRates WHERE trade = ?', trade);
    else await upsertRows(db, 'hourlyRates', [{ trade, rate }]);
  });
