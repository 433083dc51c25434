import { clearPreferences } from '@/storage/preferences';

import { doChore, noteChore } from './chores';
import { transact } from './transact';

/** Deletes the user's rows, which leaves their files to the sweep and their preferences to `finishErasing`. */
export const eraseAll = () =>
  transact(async ({ db }) => {
    await db.execAsync(`
      DELETE FROM lineItems;
      DELETE FROM projects;
      DELETE FROM templates;
      DELETE FROM company;
      DELETE FROM hourlyRates;
      DELETE FROM catalogueItems WHERE NOT builtIn;
      UPDATE catalogueItems SET userPrice = NULL WHERE userPrice IS NOT NULL;
    `);
    await noteChore(db, 'clearPreferences');
    await noteChore(db, 'compact');
  });

export const finishErasing = () => doChore('clearPreferences', clearPreferences);
