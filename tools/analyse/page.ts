// Runs in the browser: the app's own import and analysis, with no screens around them.
import { analysePhoto } from '@/analysis/analysePhoto';
import type { StoredPhoto } from '@/analysis/pixels';
import { describeError } from '@/i18n/describeError';
import { newFilePath, removeFiles, saveFile } from '@/storage/files';
import { preparePhoto } from '@/storage/images';

/** The file that the page's input holds. */
export function chosenFile(): File {
  const file = document.querySelector('input')?.files?.[0];
  if (!file) throw new Error('No file is chosen');
  return file;
}

export async function importChosen(): Promise<StoredPhoto> {
  const file = chosenFile();
  const { bytes, format, width, height } = await preparePhoto({
    uri: URL.createObjectURL(file),
    name: file.name,
  });
  const filePath = newFilePath('photos', format);
  await saveFile({ path: filePath, bytes });
  return { filePath, width, height };
}

export async function analyseChosen() {
  try {
    const photo = await importChosen();
    return { findings: await analysePhoto(photo).finally(() => removeFiles([photo.filePath])) };
  } catch (error) {
    return { findings: [], problem: describeError(error) };
  }
}
