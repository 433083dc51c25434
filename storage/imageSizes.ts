import type { Size } from './imageTypes';

/** Keeps the proportions, and never enlarges. */
export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/**
 * Sizes that end at `to`, each at most √2 times smaller than the last. One bilinear step would skip pixels, where
 * these add up to the smooth resize that the model was fitted on.
 */
export function resizeSteps(from: Size, to: Size): Size[] {
  const before = {
    width: Math.min(from.width, Math.ceil(Math.SQRT2 * to.width)),
    height: Math.min(from.height, Math.ceil(Math.SQRT2 * to.height)),
  };
  const isFirst = before.width === from.width && before.height === from.height;
  return isFirst ? [to] : [...resizeSteps(from, before), to];
}
