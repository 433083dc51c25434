import type { Size } from './imageTypes';

/** Keeps the proportions, and never enlarges. */
export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Sizes that end at `to` and never shrink a side by more than half, beyond which a bilinear resize skips pixels. */
export function resizeSteps(from: Size, to: Size): Size[] {
  if (from.width <= 2 * to.width && from.height <= 2 * to.height) return [to];
  const before = { width: Math.min(from.width, 2 * to.width), height: Math.min(from.height, 2 * to.height) };
  return [...resizeSteps(from, before), to];
}
