import { refuseAsUnreadable } from './imageErrors';
import { fitWithin, resizeSteps } from './imageSizes';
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

/** Bilinear, as on Android. The browser would keep megabytes of mipmaps for each image at a higher quality. */
async function stretch(original: ImageBitmap, steps: readonly Size[]) {
  let image = original;
  for (const { width, height } of steps) {
    const before = image;
    const options = { resizeWidth: width, resizeHeight: height, resizeQuality: 'low' } as const;
    image = await createImageBitmap(before, options).finally(() => before.close());
  }
  return image;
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
  const image = await createImageBitmap(await read(uri)).catch(refuseAsUnreadable);
  return encode(await stretch(image, resizeSteps(image, fitWithin(image, maxSide), 2)), encoding);
}

export async function resize(uri: string, steps: readonly Size[], encoding: Encoding): Promise<EncodedImage> {
  return encode(await stretch(await createImageBitmap(await read(uri)), steps), encoding);
}
