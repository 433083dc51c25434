import type { Size } from './imageTypes';

/** Keeps the proportions, and never enlarges. */
export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Sizes that end at `to`, each at most `ratio` times smaller than the last. Above 2, a bilinear resize skips pixels. */
export function resizeSteps(from: Size, to: Size, ratio: number): Size[] {
  const before = {
    width: Math.min(from.width, Math.ceil(ratio * to.width)),
    height: Math.min(from.height, Math.ceil(ratio * to.height)),
  };
  const isFirst = before.width === from.width && before.height === from.height;
  return isFirst ? [to] : [...resizeSteps(from, before, ratio), to];
}
