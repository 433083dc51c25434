import { statusAllowsSigning } from './status';
import type { ProjectEstimate } from './types';

/** Why an estimate cannot be signed now. Each reason has its sentence in `i18n/en/signature.ts`. */
export function signingObstacle({ header, items, signature }: ProjectEstimate) {
  if (!statusAllowsSigning(header.status)) return signature ? 'signed' : 'declined';
  return items.length === 0 ? 'empty' : null;
}
