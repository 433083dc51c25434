import type { ErrorCause } from '@/domain/errors';

export const errors = {
  storageFull: 'Storage is full, so that was not saved. Free some space and try again.',
  storageFailed: 'Storage could not be written to, and may be full. Free some space and try again.',
  databaseDamaged:
    'The saved data is damaged and cannot be read. It has been left as it is. Clearing the app’s storage or reinstalling starts afresh, and deletes it for good.',
  databaseNewer:
    'This data was saved by a newer version of the app, and has been left as it is. Update the app to open it.',
  openElsewhere: 'Trade Estimate is open in another tab. Close that tab to use it here.',
  notFound: 'This has been deleted.',
  tooManyItems: 'An estimate holds up to {{maxItems}} items. Nothing was added.',
  quantityTooLarge: 'A quantity cannot be over {{maxQuantity, decimal}}. Nothing was changed.',
  statusNotAllowed: 'The project cannot move to that status from its current one.',
  nothingToSign: 'Add at least one item before the client signs.',
  runFull: 'One analysis takes up to {{maxPhotosPerRun}} photos. Analyse these, then add more.',
  projectFull: 'A project holds up to {{maxPhotosPerProject}} photos. Remove one to add another.',
  photoEmpty: 'The file is empty.',
  photoUnreadable: 'The file is not an image that can be read.',
  photoTooManyBytes: 'The file is over {{maxPhotoMegabytes}} MB.',
  photoTooManyPixels: 'The image is over {{maxPhotoMegapixels}} megapixels.',
  unexpected: 'Something went wrong: {{detail}}',
} as const satisfies Record<ErrorCause | 'storageFailed' | 'unexpected', string>;
