import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import type { LoadedModel } from './types';

export async function loadModel(source: number | string): Promise<LoadedModel> {
  // In an Android release build a bundled asset has no URL until it has been copied out of the package.
  const asset = await Asset.fromModule(source).downloadAsync();
  const model = await loadTensorflowModel({ url: asset.localUri ?? asset.uri }, []);
  return {
    async run(input) {
      const [output] = await model.run([input.buffer]);
      if (!output) throw new Error('The model gave no output');
      return output;
    },
    close: () => model.dispose(),
  };
}
