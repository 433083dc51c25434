import { usingCacheCopies } from '@/storage/cacheCopies';
import { pickImages } from '@/storage/imagePicker';
import { prepareLogo } from '@/storage/images';

import type { AppThunk } from './store';

/** A reduced PNG from the photo library, or null if the user cancels. */
export const pickLogo = (): AppThunk<Uint8Array | null> => async () => {
  const [source] = await pickImages(1);
  return source ? usingCacheCopies(prepareLogo(source)) : null;
};
