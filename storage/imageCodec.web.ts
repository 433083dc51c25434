import { AppError } from '@/domain/errors';

import { fitWithin } from './imageSizes';
import type { EncodedImage, Encoding, Size } from './imageTypes';

// The manipulator's web build resamples in JavaScript, which would hold the screen for seconds on a large photo.

const read = async (uri: string) => (await fetch(uri)).blob();

export async function readStart(uri: string, maxBytes: number) {
  const file = await read(uri);
  return { start: new Uint8Array(await file.slice(0, maxBytes).arrayBuffer()), fileBytes: file.size };
}

export function discard(uri: string): void {
  URL.revokeObjectURL(uri);
}

async function stretch(image: ImageBitmap, size: Size, resizeQuality: ResizeQuality) {
  const options = { resizeWidth: size.width, resizeHeight: size.height, resizeQuality };
  return createImageBitmap(image, options).finally(() => image.close());
}

async function encode(image: ImageBitmap, { format, quality }: Encoding) {
  const { width, height } = image;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on');
  if (format === 'jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.drawImage(image, 0, 0);
  image.close();
  const file = await canvas.convertToBlob({ type: `image/${format}`, quality });
  return { width, height, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function reduce(uri: string, maxSide: number, encoding: Encoding): Promise<EncodedImage> {
  const image = await createImageBitmap(await read(uri)).catch((error: unknown) => {
    throw new AppError('photoUnreadable', error);
  });
  return encode(await stretch(image, fitWithin(image, maxSide), 'high'), encoding);
}

export async function resize(uri: string, steps: readonly Size[], encoding: Encoding): Promise<EncodedImage> {
  let image = await createImageBitmap(await read(uri));
  // 'low' is bilinear, as on Android.
  for (const size of steps) image = await stretch(image, size, 'low');
  return encode(image, encoding);
}
