// Pictures for the import tests, made on demand: the ways in which cameras, editors and downloads deliver them.
import { crc32 } from 'node:zlib';

import sharp, { type Sharp } from 'sharp';

/** Top left, top right, bottom left and bottom right, so that any turn or mirroring shows. */
const CORNERS = ['red', 'green', 'blue', 'yellow'] as const;
const PALETTE = { red: [220, 30, 30], green: [30, 180, 30], blue: [40, 70, 150], yellow: [230, 220, 30] };

export const CAMERA_MAKE = 'SecretCameraMaker';

export function fourColours(width = 400, height = 300): Sharp {
  const pixels = Buffer.from(CORNERS.flatMap((name) => PALETTE[name]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

// What a camera does to the upright picture before it records each orientation: mirror, then turn clockwise.
const SENSOR = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
] as const;

export const ORIENTATIONS = SENSOR.map((_, index) => index + 1);

/** A JPEG that looks like `upright` only to a reader that obeys its EXIF orientation. */
export async function withOrientation(upright: Sharp, orientation: number): Promise<Buffer> {
  const [mirrored, turn] = SENSOR[orientation - 1] ?? SENSOR[0];
  const flopped = await sharp(await upright.png().toBuffer())
    .flop(mirrored)
    .toBuffer();
  return sharp(flopped).rotate(turn).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();
}

export const geotagged = () =>
  fourColours()
    .withExif({
      IFD0: { Make: CAMERA_MAKE },
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '33/1 51/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '151/1 12/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();

/** The four colours inside a transparent border. */
export const transparent = () =>
  fourColours(300, 200)
    .extend({ top: 50, bottom: 50, left: 50, right: 50, background: '#00000000' })
    .png()
    .toBuffer();

/** A small PNG whose header claims this size. */
export async function claimingSize(width: number, height: number): Promise<Buffer> {
  const png = await fourColours().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

interface Sample {
  name: string;
  make: () => Promise<Buffer>;
  /** The stored size, where it is not 400 × 300. */
  size?: [number, number];
}

/** Each is stored showing `CORNERS`. */
export const COLOUR_SAMPLES: Sample[] = [
  { name: 'progressive.jpg', make: () => fourColours().jpeg({ progressive: true }).toBuffer() },
  {
    name: 'cmyk.jpg',
    make: () => fourColours().toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer(),
  },
  { name: 'download.webp', make: () => fourColours().webp().toBuffer() },
  { name: 'UPPER.JPG', make: () => fourColours().jpeg().toBuffer() },
  { name: 'really-png.jpg', make: () => fourColours().png().toBuffer() },
  { name: 'really-jpeg.txt', make: () => fourColours().jpeg().toBuffer() },
  { name: 'panorama.jpg', make: () => fourColours(12800, 1000).jpeg().toBuffer(), size: [1280, 100] },
  { name: '50-megapixels.jpg', make: () => fourColours(8200, 6150).jpeg().toBuffer(), size: [1280, 960] },
];

export const greyscale = () => fourColours().toColourspace('b-w').jpeg().toBuffer();

/** The pixel at a fraction of the way across and down, as red, green, blue and alpha. */
export async function pixelAt(image: Uint8Array, across: number, down: number): Promise<number[]> {
  const { data, info } = await sharp(image)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const start = 4 * (Math.floor(down * info.height) * info.width + Math.floor(across * info.width));
  return [...data.subarray(start, start + 4)];
}

function nearestColour(pixel: number[]) {
  const distance = (name: (typeof CORNERS)[number]) =>
    Math.hypot(...PALETTE[name].map((value, channel) => value - (pixel[channel] ?? 0)));
  return CORNERS.find((name) => distance(name) < 90) ?? `rgb(${pixel.join()})`;
}

/** What a stored image holds, read without regard to any orientation tag. */
export async function describeImage(image: Uint8Array) {
  const { width, height, exif, xmp } = await sharp(image).metadata();
  const corners = await Promise.all(
    CORNERS.map(async (_, index) =>
      nearestColour(await pixelAt(image, index % 2 ? 0.7 : 0.3, index > 1 ? 0.7 : 0.3)),
    ),
  );
  return { size: [width, height], corners, hasMetadata: Boolean(exif ?? xmp) };
}

/** What `describeImage` gives for `fourColours`, stored correctly. */
export const uprightAndClean = (size = [400, 300]) => ({ size, corners: CORNERS, hasMetadata: false });
