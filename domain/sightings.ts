import { BUILT_IN } from './builtInCatalogue';
import { isWorthSuggesting } from './confidence';
import type { Photo } from './types';

/** One kind of thing, over every photo of a run. */
export interface Sighting {
  label: string;
  confidence: number;
  count: number;
  /** The photo that shows it best. */
  photoId: string;
}

/** Photos may show the same tap twice, so the highest confidence and count are kept, never the sum. Surest first. */
export function sightingsIn(photos: readonly Pick<Photo, 'id' | 'analysis'>[]): Sighting[] {
  const byLabel = new Map<string, Sighting>();
  for (const { id: photoId, analysis } of photos) {
    for (const { label, confidence, count = 1 } of analysis?.findings ?? []) {
      if (!isWorthSuggesting(confidence) || !(label in BUILT_IN.labels)) continue;
      const known = byLabel.get(label);
      const best = known && known.confidence >= confidence ? known : { label, confidence, photoId };
      byLabel.set(label, { ...best, count: Math.max(count, known?.count ?? 1) });
    }
  }
  return [...byLabel.values()].sort((a, b) => b.confidence - a.confidence);
}

export const thingName = (label: string) => BUILT_IN.labels[label]?.name ?? label;
