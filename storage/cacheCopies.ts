import { listCopies, removeCopies } from './cacheFolder';

const inProgress = new Set<Promise<unknown>>();

/** Marks work that reads what the camera, picker, manipulator or printer wrote to the cache. */
export function usingCacheCopies<T>(work: Promise<T>): Promise<T> {
  inProgress.add(work);
  return work.finally(() => inProgress.delete(work));
}

/**
 * Removes the copies that are there now, once the work that may be reading them has ended. Each user deletes its
 * own, so these are what a kill or a failure left. It never fails: the next launch tries again.
 */
export const clearCacheCopies = (): Promise<void> =>
  listCopies()
    .then(async (copies) => {
      await Promise.allSettled(inProgress);
      await removeCopies(copies);
    })
    .catch(() => undefined);
