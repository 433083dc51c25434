import type { Company } from '@/domain/types';
import type { NewFile } from '@/storage/files';

import { withDatabase } from './connection';
import { upsertRows, type Row } from './sql';
import { transact } from './transact';

export async function readCompany(): Promise<Company | null> {
  const row = await withDatabase((db) =>
    db.getFirstAsync<Row<Company>>(
      `SELECT name, contactText, licenceNo, logoPath, defaultCurrency, defaultMarkupPct, defaultTaxPct, taxLabel,
         termsText, showMarkup
       FROM company`,
    ),
  );
  return row && { ...row, showMarkup: row.showMarkup === 1 };
}

export const storeCompany = (company: Company, newLogo?: NewFile) =>
  transact(async ({ db, addFile, releaseFiles }) => {
    const old = await db.getFirstAsync<Pick<Company, 'logoPath'>>('SELECT logoPath FROM company');
    if (old?.logoPath) releaseFiles([old.logoPath]);
    await upsertRows(db, 'company', [{ ...company, id: 1 }]);
    if (newLogo) await addFile(newLogo);
  });
