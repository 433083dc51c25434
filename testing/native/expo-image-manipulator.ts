import { randomUUID } from 'node:crypto';

import { Bitmap, openImage } from '../bitmaps';
import { device } from '../device';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

async function save(bitmap: Bitmap, { format, compress }: { format: 'jpeg' | 'png'; compress: number }) {
  const image = bitmap.open();
  const bytes = await (format === 'png' ? image.png() : image.jpeg({ quality: compress * 100 })).toBuffer();
  device.beforeWrite({ needsRoom: true });
  const uri = device.put(`cache/ImageManipulator/${randomUUID()}.${format}`, bytes);
  return { uri, width: bitmap.width, height: bitmap.height };
}

export const ImageManipulator = {
  manipulate(source: string | Bitmap) {
    let size: { width: number; height: number } | undefined;
    return {
      resize(next: typeof size) {
        size = next;
      },
      async renderAsync() {
        const image = typeof source === 'string' ? openImage(source) : source.open();
        const bitmap = await Bitmap.from(image.resize({ ...size, fit: 'fill' }));
        return Object.assign(bitmap, { saveAsync: save.bind(null, bitmap) });
      },
      release: () => undefined,
    };
  },
};
