import { decode } from 'jpeg-js';

/** Of the JPEG that carries the model's input. Even 0.95 moves confidences by several points. */
export const INPUT_QUALITY = 1;

/** Three bytes a pixel, row by row, filling a buffer of their own. */
export const decodeRgb = (jpeg: Uint8Array) =>
  decode(jpeg, { useTArray: true, formatAsRGBA: false }).data as Uint8Array<ArrayBuffer>;
