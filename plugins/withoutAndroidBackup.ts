import { join } from 'node:path';

import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';

const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((domain) => [domain, `device_${domain}`]);
const everything = { exclude: [...DOMAINS, 'external'].map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup="false"` no longer stops the copy to a new phone. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    if (!mod.modRequest.introspect) {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
        xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
      });
    }
    return mod;
  });

export default withoutAndroidBackup;
