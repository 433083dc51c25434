import { doChore } from './chores';
import { databaseBytes } from './usage';

// About 400 projects of 20 lines.
const QUICK_BYTES = 2e6;

/**
 * Rewrites the database after a project has been deleted. secure_delete overwrites the row, but SQLite 3.50 can
 * leave an older copy in a page that the row once moved out of. The rewrite takes time in proportion to the
 * whole database, so the deletion does not wait for it. It never fails: without room, it stays due.
 */
export const compactIfDue = () => doChore('compact', (db) => db.execAsync('VACUUM')).catch(() => undefined);

/** For while the user is there. The rewrite holds up every screen, so a large one waits until they leave. */
export async function compactIfQuick() {
  if ((await databaseBytes()) <= QUICK_BYTES) await compactIfDue();
}
