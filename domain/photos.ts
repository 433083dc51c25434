import { AppError } from './errors';
import { LIMITS } from './limits';
import type { Photo } from './types';

type Held = Pick<Photo, 'analysed'>;

/** The photos that the next analysis takes, in the order that numbers them. */
export const runOf = <P extends Held>(photos: readonly P[]) => photos.filter((photo) => !photo.analysed);

/** How many more photos a project takes now. Throws the limit that leaves room for none. */
export function requireRoom(photos: readonly Held[]): number {
  const inProject = LIMITS.maxPhotosPerProject - photos.length;
  const inRun = LIMITS.maxPhotosPerRun - runOf(photos).length;
  if (inProject <= 0) throw new AppError('projectFull');
  if (inRun <= 0) throw new AppError('runFull');
  return Math.min(inProject, inRun);
}
