import type * as ExpoAsset from 'expo-asset';

import { device } from '../device';

/** As in an Android release build: a resource name, and a file only once it has been copied out. */
function fromModule() {
  const asset = {
    uri: 'assets_bundled_resource',
    localUri: null as string | null,
    downloaded: false,
    async downloadAsync() {
      asset.downloaded = true;
      asset.localUri = device.put('bundle/asset', 'A bundled asset');
      return asset;
    },
  };
  return asset;
}

const actual = jest.requireActual<typeof ExpoAsset>('expo-asset');
Object.assign(actual.Asset, { fromModule });

module.exports = actual;
