import type { SourceImage } from './imageTypes';

// expo-image-picker's web build rejects the whole batch for one file that is not named as an image.
export function pickImages(limit: number): Promise<SourceImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
      input.remove();
    };
    input.click();
  });
}
