import { AppError, type ErrorCause } from '@/domain/errors';

import { t } from './index';

// The native modules report these only as text, from SQLite, Android, iOS and the browser.
const KNOWN_FAILURES: [RegExp, ErrorCause | 'storageFailed'][] = [
  [/disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i, 'storageFull'],
  // How SQLite and Android's folders report a full disk when they cannot tell the cause.
  [/unable to open database file|disk I\/O error|could not be created/i, 'storageFailed'],
  [/file is not a database|disk image is malformed|malformed database schema/i, 'databaseDamaged'],
  // A photo or PDF that arrives after its project was deleted.
  [/FOREIGN KEY constraint failed/, 'notFound'],
];

export function describeError(error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.reason}`);
  const known = KNOWN_FAILURES.find(([pattern]) => pattern.test(String(error)));
  if (known) return t(`errors.${known[1]}`);
  return t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}
