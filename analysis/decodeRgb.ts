import { decode } from 'jpeg-js';

/** Of the JPEG that carries the model's input. A higher quality takes longer to decode. */
export const INPUT_QUALITY = 0.95;

/** Three bytes a pixel, row by row, filling a buffer of their own. */
export const decodeRgb = (jpeg: Uint8Array) =>
  decode(jpeg, { useTArray: true, formatAsRGBA: false }).data as Uint8Array<ArrayBuffer>;
