import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

/** Decodes a file upright, as both phones do. */
export const openImage = (uri: string) => sharp(readFileSync(fileURLToPath(uri))).autoOrient();

/** A decoded image in the native heap, which stays there until it is released. */
export class Bitmap {
  static readonly held = new Set<Bitmap>();

  private constructor(
    readonly data: Buffer,
    readonly width: number,
    readonly height: number,
  ) {
    Bitmap.held.add(this);
  }

  static async from(image: Sharp): Promise<Bitmap> {
    const { data, info } = await image
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return new Bitmap(data, info.width, info.height);
  }

  open(): Sharp {
    return sharp(this.data, { raw: { width: this.width, height: this.height, channels: 4 } });
  }

  release() {
    Bitmap.held.delete(this);
  }
}
