import { join } from 'node:path';

import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const removed = (name: string) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

// Only in release builds, since a development build loads its JavaScript from Metro.
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': removed('android.permission.INTERNET'),
    // expo-camera's manifest asks Play services to download ML Kit's scanner.
    application: { 'meta-data': removed('com.google.mlkit.vision.DEPENDENCIES') },
  },
};

const withoutAndroidNetwork: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    // The WebView does both of these through Play services, so the app's own permissions do not stop them.
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    if (!mod.modRequest.introspect) {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
    }
    return mod;
  });

export default withoutAndroidNetwork;
