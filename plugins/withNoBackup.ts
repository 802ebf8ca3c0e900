import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { writeFiles } from './writeFiles';

const RULES = 'stramash_no_backup';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone. These rules do.
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await writeFiles(mod.modRequest.platformProjectRoot, {
        [`app/src/main/res/xml/${RULES}.xml`]: XML.format({
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        }),
      });
      return mod;
    },
  ]);

const withNoAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withExtractionRules(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': `@xml/${RULES}`,
    });
    return mod;
  });

/** Keeps the fan's data on their phone. On iOS the widget module excludes its own folder. */
export const withNoBackup: ConfigPlugin = (config) =>
  withInfoPlist(withNoAndroidBackup(config), (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });
