import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import fc from 'fast-check';
import sharp from 'sharp';

import { AppError } from '@/domain/errors';
import { Bitmap } from '@/testing/bitmaps';
import { device } from '@/testing/device';
import { temporaryCopy } from '@/testing/photoSources';
import {
  CAMERA_MAKE,
  claimingSize,
  COLOUR_SAMPLES,
  describeImage,
  fourColours,
  geotagged,
  ORIENTATIONS,
  pixelAt,
  transparent,
  uprightAndClean,
  withOrientation,
} from '@/testing/sampleImages';

import { prepareLogo, preparePhoto } from './images';

const picked = (content: Uint8Array | string) => ({
  uri: temporaryCopy('ImagePicker', content),
  name: 'picked',
});
const stored = async (content: Uint8Array) => describeImage((await preparePhoto(picked(content))).bytes);

/** Nothing that was read or written on the way outlives an import, whether or not it succeeds. */
function expectNothingLeft() {
  expect(device.files('cache')).toEqual([]);
  expect(Bitmap.held.size).toBe(0);
}

test.each(ORIENTATIONS)('EXIF orientation %i is stored upright', async (orientation) => {
  expect(await stored(await withOrientation(fourColours(), orientation))).toEqual(uprightAndClean());
});

test.each(COLOUR_SAMPLES)('$name is stored in its colours', async ({ make, size }) => {
  expect(await stored(await make())).toEqual(uprightAndClean(size));
  expectNothingLeft();
});

test('HEIC passes the header check, and is stored as JPEG', async () => {
  // sharp cannot encode HEVC, so this is the same container around AV1.
  const heic = await fourColours().avif({ effort: 0 }).toBuffer();
  const brands = heic.toString('latin1', 0, heic.readUInt32BE(0));
  heic.write(brands.replaceAll('avif', 'heic'), 'latin1');

  const photo = await preparePhoto(picked(heic));
  expect(photo.format).toBe('jpeg');
  expect(await describeImage(photo.bytes)).toEqual(uprightAndClean());
});

test('a geotagged photo or logo keeps no EXIF or GPS', async () => {
  const original = await geotagged();
  expect(original.includes(CAMERA_MAKE)).toBe(true);
  for (const bytes of [(await preparePhoto(picked(original))).bytes, await prepareLogo(picked(original))]) {
    expect(await describeImage(bytes)).toEqual(uprightAndClean());
    expect(Buffer.from(bytes).includes(CAMERA_MAKE)).toBe(false);
  }
  expectNothingLeft();
});

test('transparent areas do not turn black', async () => {
  const { bytes } = await preparePhoto(picked(await transparent()));
  expect((await pixelAt(bytes, 0, 0))[3]).toBe(0);
});

test('a logo becomes a reduced PNG', async () => {
  const logo = await prepareLogo(picked(await fourColours(3000, 1000).jpeg().toBuffer()));
  expect(await sharp(logo).metadata()).toMatchObject({ format: 'png', width: 600, height: 200 });
});

test.each([
  ['an empty file', 'photoEmpty', async () => ''],
  ['text', 'photoUnreadable', async () => 'Not a picture'],
  ['a header alone', 'photoUnreadable', async () => (await transparent()).subarray(0, 40)],
  ['over 250 megapixels', 'photoTooManyPixels', () => claimingSize(20_000, 12_501)],
])('%s is refused as %s', async (_name, reason, make) => {
  await expect(preparePhoto(picked(await make()))).rejects.toMatchObject({ reason });
  expectNothingLeft();
});

test('a file that cannot be opened is refused', async () => {
  const gone = { uri: device.uri('cache/ImagePicker/gone'), name: 'gone' };
  await expect(preparePhoto(gone)).rejects.toMatchObject({ reason: 'photoUnreadable' });
});

test('any bytes after a known signature are refused with a cause', async () => {
  const signatures = [
    '\xff\xd8\xff',
    '\x89PNG\r\n\x1a\n',
    'GIF89a',
    'RIFF\0\0\0\0WEBPVP8X',
    '\0\0\0\x10ftypheic',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...signatures),
      fc.uint8Array({ maxLength: 40 }),
      async (start, rest) => {
        const source = picked(Buffer.concat([Buffer.from(start, 'latin1'), rest]));
        await expect(preparePhoto(source)).rejects.toBeInstanceOf(AppError);
      },
    ),
  );
});

test('100 MB is taken, and a byte more is refused', async () => {
  const padded = async (bytes: number) => {
    const source = picked(await geotagged());
    truncateSync(fileURLToPath(source.uri), bytes);
    return preparePhoto(source);
  };
  await expect(padded(100_000_000)).resolves.toMatchObject({ width: 400 });
  await expect(padded(100_000_001)).rejects.toMatchObject({ reason: 'photoTooManyBytes' });
  expectNothingLeft();
});

test('a full disk is not blamed on the file', async () => {
  const source = picked(await geotagged());
  device.fail('full');
  await expect(preparePhoto(source)).rejects.toThrow('ENOSPC');
  expectNothingLeft();
});
