import { rmSync } from 'node:fs';

import type * as ExpoImage from 'expo-image';

import { Bitmap, openImage } from '../bitmaps';
import { device } from '../device';

const actual = jest.requireActual<typeof ExpoImage>('expo-image');
const DISK_CACHE = 'cache/image_manager_disk_cache';

Object.assign(actual.Image, {
  /** Like Glide and SDWebImage: upright, never enlarged, and with a copy left in the disk cache. */
  async loadAsync(uri: string, { maxWidth, maxHeight }: ExpoImage.ImageLoadOptions) {
    const bitmap = await Bitmap.from(
      openImage(uri).resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true }),
    );
    device.put(`${DISK_CACHE}/copy`, bitmap.data);
    return bitmap;
  },
  clearDiskCache: async () => rmSync(device.path(DISK_CACHE), { recursive: true, force: true }),
  clearMemoryCache: async () => true,
});

module.exports = actual;
