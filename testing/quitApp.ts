import { closeDatabase } from '@/db/connection';
import { currentPrompt } from '@/utils/prompts';

import { device } from './device';

/** Lets work in progress end, and drops what the app's modules hold, as the end of its process would. */
export async function quitApp(): Promise<void> {
  do {
    currentPrompt()?.answer(null);
    await device.idle();
  } while (currentPrompt());
  await closeDatabase();
}
