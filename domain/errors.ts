/** Each cause has its sentence in `i18n/en/errors.ts`. */
export type ErrorCause =
  | 'storageFull'
  | 'databaseDamaged'
  | 'databaseNewer'
  | 'openElsewhere'
  | 'notFound'
  | 'tooManyItems'
  | 'quantityTooLarge'
  | 'statusNotAllowed'
  | 'nothingToSign'
  | 'runFull'
  | 'projectFull'
  | 'photoEmpty'
  | 'photoUnreadable'
  | 'photoTooManyBytes'
  | 'photoTooManyPixels';

/** A refusal or failure that the user can act on. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorCause,
    cause?: unknown,
  ) {
    super(reason, { cause });
    this.name = 'AppError';
  }
}
