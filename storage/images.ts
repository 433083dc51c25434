import { imageDimensionsFromData } from 'image-dimensions';

import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { createQueue } from '@/utils/createQueue';

import { discard, readStart, reduce } from './imageCodec';
import { refuseAsUnreadable } from './imageErrors';
import type { ImageFormat, SourceImage } from './imageTypes';

const PHOTO_SIDE = 1280;
const LOGO_SIDE = 600;
const QUALITY = 0.9;
// A portrait-mode JPEG can hold megabytes of depth map ahead of its dimensions.
const HEADER_BYTES = 16e6;

// One decoded image in memory at a time.
const enqueue = createQueue();

/** Refuses what is too large or no image, without decoding it. The content gives the type, never the name. */
async function inspect(uri: string) {
  const { start, fileBytes } = await readStart(uri, HEADER_BYTES).catch(refuseAsUnreadable);
  if (fileBytes === 0) throw new AppError('photoEmpty');
  if (fileBytes > LIMITS.maxPhotoMegabytes * 1e6) throw new AppError('photoTooManyBytes');
  const header = imageDimensionsFromData(start) ?? refuseAsUnreadable();
  if (header.width * header.height > LIMITS.maxPhotoMegapixels * 1e6)
    throw new AppError('photoTooManyPixels');
  return header;
}

/** Deletes the source afterwards, whether or not it could be used. */
const prepare = ({ uri }: SourceImage, maxSide: number, formatFor: (type: string) => ImageFormat) =>
  enqueue(async () => {
    try {
      const format = formatFor((await inspect(uri)).type);
      return { ...(await reduce(uri, maxSide, { format, quality: QUALITY })), format };
    } finally {
      discard(uri);
    }
  });

/** Upright, reduced and without metadata. What may be transparent becomes a PNG, as Android's JPEGs turn it black. */
export const preparePhoto = (source: SourceImage) =>
  prepare(source, PHOTO_SIDE, (type) => (type === 'jpeg' || type === 'heic' ? 'jpeg' : 'png'));

export const prepareLogo = async (source: SourceImage) =>
  (await prepare(source, LOGO_SIDE, () => 'png')).bytes;
