import { rm } from 'node:fs/promises';

import {
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
  type ModPlatform,
} from 'expo/config-plugins';

import { APP_GROUP } from '../identity';
import { fromExpoRoot, inRepository } from '../paths';
import { writeFiles, type Files } from '../writeFiles';
import { androidFiles } from './androidFiles';
import { iosFiles } from './iosFiles';

const IOS_FOLDER = inRepository('targets/widget');
const ANDROID_FOLDER = inRepository('modules/stramash-widgets/android/generated');

interface Generated {
  platform: ModPlatform;
  folder: string;
  /** Emptied first, so that a dropped badge or colour does not linger. */
  ownFolder: string;
  files: () => Files;
}

const withGenerated: ConfigPlugin<Generated> = (config, { platform, folder, ownFolder, files }) =>
  withDangerousMod(config, [
    platform,
    async (mod) => {
      await rm(ownFolder, { recursive: true, force: true });
      await writeFiles(folder, files());
      return mod;
    },
  ]);

/** expo-task-manager also asks for `fetch`, and App Review objects to a mode that goes unused. */
const withOnlyProcessingMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

/**
 * Adds the iOS extension, and gives both platforms' widgets the app's colours, sizes, badges and
 * clubs. Android's receivers are in the module's own manifest, which Gradle merges.
 */
export const withWidgets: ConfigPlugin<{ feedUrl: string | null }> = (config, { feedUrl }) => {
  const { ios, plugins = [] } = config;
  config.ios = {
    ...ios,
    entitlements: { ...ios?.entitlements, 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: { ...ios?.infoPlist, StramashAppGroup: APP_GROUP },
  };
  config.plugins = [...plugins, ['@bacons/apple-targets', { root: fromExpoRoot('targets') }]];
  config = withOnlyProcessingMode(config);
  config = withGenerated(config, {
    platform: 'ios',
    folder: IOS_FOLDER,
    ownFolder: `${IOS_FOLDER}/Generated`,
    files: () => iosFiles(feedUrl),
  });
  return withGenerated(config, {
    platform: 'android',
    folder: ANDROID_FOLDER,
    ownFolder: ANDROID_FOLDER,
    files: () => androidFiles(feedUrl),
  });
};
