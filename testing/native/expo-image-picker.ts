import { photoSources, temporaryCopy } from '../photoSources';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

export async function launchImageLibraryAsync() {
  const { library } = photoSources;
  if (!library) return { canceled: true, assets: null };
  const assets = Object.entries(library).map(([fileName, content]) => ({
    fileName,
    uri: temporaryCopy('ImagePicker', content),
  }));
  return { canceled: false, assets };
}
