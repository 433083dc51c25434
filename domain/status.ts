import { AppError } from './errors';
import type { ProjectEstimate, Signature, Status } from './types';

/** What the status menu offers. Accepted is reached by signing alone. */
export const NEXT_STATUSES: Record<Status, readonly Status[]> = {
  Draft: ['Sent'],
  Sent: ['Declined'],
  Accepted: ['Draft'],
  Declined: ['Draft'],
};

export const statusAllowsSigning = (status: Status) => status === 'Draft' || status === 'Sent';

/** Leaving Accepted drops the signature. */
export function withStatus(estimate: ProjectEstimate, status: Status): ProjectEstimate {
  if (!NEXT_STATUSES[estimate.header.status].includes(status)) throw new AppError('statusNotAllowed');
  return { ...estimate, header: { ...estimate.header, status }, signature: null };
}

/** A project with no client yet takes the signer as its client. */
export function withSignature(estimate: ProjectEstimate, signature: Signature): ProjectEstimate {
  if (!statusAllowsSigning(estimate.header.status)) throw new AppError('statusNotAllowed');
  if (estimate.items.length === 0) throw new AppError('nothingToSign');
  const clientName = estimate.header.clientName || signature.signerName;
  return { ...estimate, header: { ...estimate.header, clientName, status: 'Accepted' }, signature };
}
