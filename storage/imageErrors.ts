import { AppError } from '@/domain/errors';

/** For the steps that read a user's file. A failure to write, such as a full disk, is not the file's fault. */
export function refuseAsUnreadable(cause?: unknown): never {
  throw new AppError('photoUnreadable', cause);
}
