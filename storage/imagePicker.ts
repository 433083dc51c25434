import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { SourceImage } from './imageTypes';

/** Empty if the user cancels. A browser cannot hold the user to a `limit` above one. */
export async function pickImages(limit: number): Promise<SourceImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // With these the picker copies the files, and decodes none of them.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? uri.replace(/.*\//, '') }));
}
