import type { Problem } from '@/domain/validation';

import { t } from './index';

/** The rules give a problem's key as the message. */
export const describeProblem = (message: string | undefined) =>
  message === undefined ? undefined : t(`invalid.${message as Problem}`);
