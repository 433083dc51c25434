import { AppError, type ErrorCause } from '@/domain/errors';

import { t } from './index';

// The native modules report these only as text, from SQLite, Android, iOS and the browser.
const KNOWN_FAILURES: [RegExp, ErrorCause][] = [
  [/disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i, 'storageFull'],
  [/not a database|malformed/i, 'databaseDamaged'],
];

export function describeError(error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.reason}`);
  const known = KNOWN_FAILURES.find(([pattern]) => pattern.test(String(error)));
  if (known) return t(`errors.${known[1]}`);
  return t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}
