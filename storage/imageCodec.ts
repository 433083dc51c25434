import { File, FileMode } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { refuseAsUnreadable } from './imageErrors';
import type { EncodedImage, Encoding, Size } from './imageTypes';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export async function readStart(uri: string, maxBytes: number) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { start: handle.readBytes(Math.min(file.size, maxBytes)), fileBytes: file.size };
  } finally {
    handle.close();
  }
}

export function discard(uri: string): void {
  // For a file of unknown type, Android's picker gives the user's original instead of a copy.
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function encode(context: ImageManipulatorContext, { format, quality }: Encoding) {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SAVE_FORMATS[format], compress: quality })
    .finally(() => image.release());
  return { width, height, bytes: await new File(uri).bytes().finally(() => discard(uri)) };
}

/** Upright, within `maxSide`, and without metadata. */
export async function reduce(uri: string, maxSide: number, encoding: Encoding): Promise<EncodedImage> {
  // The manipulator alone would decode at full size, which is 200 MB for 50 megapixels.
  const image = await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide }).catch(
    refuseAsUnreadable,
  );
  try {
    // Android's manipulator throws on an animation.
    if (image.isAnimated) refuseAsUnreadable();
    return await encode(ImageManipulator.manipulate(image), encoding);
  } finally {
    image.release();
    // `loadAsync` keeps a copy there, which would outlive the photo.
    await Image.clearDiskCache();
  }
}

/** Stretches a stored image to each size in turn. */
export async function resize(uri: string, steps: readonly Size[], encoding: Encoding): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  for (const size of steps) context.resize(size);
  return encode(context, encoding);
}
