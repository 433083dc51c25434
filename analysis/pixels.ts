import type { Photo } from '@/domain/types';
import { usingCacheCopies } from '@/storage/cacheCopies';
import { open } from '@/storage/disk';
import { resize } from '@/storage/imageCodec';
import { resizeSteps } from '@/storage/imageSizes';
import type { Size } from '@/storage/imageTypes';

import { decodeRgb, INPUT_QUALITY } from './decodeRgb';
import { brighten } from './exposure';

export type StoredPhoto = Pick<Photo, 'filePath' | 'width' | 'height'>;

/** The whole photo squashed to `size`. It goes by way of a JPEG, since a phone's image library gives no pixels. */
export async function readPixels(photo: StoredPhoto, size: Size) {
  const { uri, release } = await open(photo.filePath);
  // Bilinear steps of √2 add up to the smooth resize that the model was fitted on.
  const steps = resizeSteps(photo, size, Math.SQRT2);
  const resizing = resize(uri, steps, { format: 'jpeg', quality: INPUT_QUALITY });
  const { bytes } = await usingCacheCopies(resizing).finally(release);
  const pixels = decodeRgb(bytes);
  // The phone's runtime would ignore an input of the wrong length, and answer for the photo before.
  if (pixels.length !== size.width * size.height * 3) throw new Error('The photo was resized wrongly');
  return brighten(pixels);
}
