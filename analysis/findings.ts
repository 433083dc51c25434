import { isWorthSuggesting } from '@/domain/confidence';
import type { Finding } from '@/domain/types';

import type { ModelLabel } from './types';

/** Reads the model's output: a row of probabilities, then a row of counts. The surest finding comes first. */
export function readFindings(output: Float32Array, labels: readonly ModelLabel[]): Finding[] {
  if (output.length !== 2 * labels.length || !output.every(Number.isFinite))
    throw new Error('The model’s output does not match its labels');
  return labels
    .map(({ name, counted }, index) => ({
      label: name,
      confidence: Math.floor((output[index] ?? 0) * 1e4) / 1e4,
      ...(counted && { count: Math.max(1, Math.round(output[labels.length + index] ?? 1)) }),
    }))
    .filter((finding) => isWorthSuggesting(finding.confidence))
    .sort((a, b) => b.confidence - a.confidence);
}
