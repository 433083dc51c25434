import { decode } from 'jpeg-js';

/** Three bytes a pixel, row by row, filling a buffer of their own. */
export const decodeRgb = (jpeg: Uint8Array) =>
  decode(jpeg, { useTArray: true, formatAsRGBA: false }).data as Uint8Array<ArrayBuffer>;
