import { t } from '@/i18n';

import { showDone } from './toast';

/** A page cannot open the browser's settings, so it says where they are. */
export const openSystemSettings = async (): Promise<void> => showDone(t('capture.browserSettings'));
