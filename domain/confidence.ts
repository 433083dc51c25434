type ConfidenceBand = 'high' | 'medium' | 'low';

/** Floored, so that the figure never overstates. The nudge keeps 0.58 × 100 from flooring to 57. */
export const confidencePercent = (confidence: number) => Math.floor(confidence * 100 + 1e-9);

export function confidenceBand(confidence: number): ConfidenceBand {
  const percent = confidencePercent(confidence);
  if (percent >= 80) return 'high';
  return percent >= 50 ? 'medium' : 'low';
}

export const isWorthSuggesting = (confidence: number) => confidencePercent(confidence) >= 25;
