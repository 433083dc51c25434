import { Asset } from 'expo-asset';

export async function readFont(font: number): Promise<string> {
  // The app loaded this font at launch, so the browser's cache answers without a connection.
  // eslint-disable-next-line no-restricted-globals
  const response = await fetch(Asset.fromModule(font).uri, { cache: 'force-cache' });
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
