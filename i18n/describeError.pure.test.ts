import { describeError } from './describeError';
import { errors } from './en/errors';

it.each([
  [
    "Calling the 'execAsync' function has failed\n→ Caused by: Error code 13: database or disk is full",
    'storageFull',
  ],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'storageFull'],
  ['You can’t save the file “a” because the volume “User” is out of space.', 'storageFull'],
  ['The file “a” couldn’t be saved because there isn’t enough space.', 'storageFull'],
  ['QuotaExceededError: No space available for this operation', 'storageFull'],
  ['Error code 14: unable to open database file', 'storageFailed'],
  ['Error code 10: disk I/O error', 'storageFailed'],
  ['Unable to create file or directory: directory already exists or could not be created', 'storageFailed'],
  ['Error code 26: file is not a database', 'databaseDamaged'],
  ['Error code 11: database disk image is malformed', 'databaseDamaged'],
  ['Error code 19: FOREIGN KEY constraint failed', 'notFound'],
] as const)('explains "%s"', (message, cause) => {
  expect(describeError(new Error(message))).toBe(errors[cause]);
});

it('passes on what it does not know, and blames no database for it', () => {
  expect(describeError(new URIError('URI malformed'))).toBe('Something went wrong: URI malformed');
});
