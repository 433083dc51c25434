import { statusAllowsSigning } from './status';
import type { ProjectEstimate } from './types';

/** Each has its sentence in `i18n/en/signature.ts`. */
type Obstacle = 'signed' | 'declined' | 'empty';

/** Why an estimate cannot be signed now, if it cannot. */
export function signingObstacle({ header, items, signature }: ProjectEstimate): Obstacle | null {
  if (!statusAllowsSigning(header.status)) return signature ? 'signed' : 'declined';
  return items.length === 0 ? 'empty' : null;
}
