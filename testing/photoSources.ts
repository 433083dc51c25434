import { randomUUID } from 'node:crypto';

import { device } from './device';

type Permission = 'undetermined' | 'granted' | 'denied';

const atRest = () => ({
  /** What the user will pick next, by file name. Null cancels. */
  library: null as Record<string, Uint8Array | string> | null,
  permission: 'undetermined' as Permission,
  /** The user's answer when asked for the camera. */
  answer: 'granted' as Permission,
});

/** The user's side of the picker and the camera. */
export const photoSources = atRest();

export const resetPhotoSources = () => void Object.assign(photoSources, atRest());

/** Leaves a copy in the cache, as the picker and the camera do. */
export const temporaryCopy = (folder: 'ImagePicker' | 'Camera', content: Uint8Array | string) =>
  device.put(`cache/${folder}/${randomUUID()}`, content);
