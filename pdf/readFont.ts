import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled font in base64. "Downloading" copies it out of the app's own package. */
export async function readFont(font: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return new File(localUri ?? uri).base64();
}
