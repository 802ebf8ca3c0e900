import { rm } from 'node:fs/promises';

import {
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
  type ModPlatform,
} from 'expo/config-plugins';

import { APP_GROUP, APPLE_TEAM_ID } from '../identity';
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

const NO_TEAM =
  'APPLE_TEAM_ID is not set, and the iOS widgets need it. Set it and run `npx expo prebuild` ' +
  'again, or leave iOS out with `--platform android`.';

/**
 * With no team, apple-targets warns whenever the config is read, even for a browser. A mod runs
 * only when its platform is prebuilt, so this one objects only when the team matters.
 */
const withExtension: ConfigPlugin = (config) => {
  if (!APPLE_TEAM_ID) {
    return withDangerousMod(config, ['ios', () => Promise.reject(new Error(NO_TEAM))]);
  }
  const { plugins = [] } = config;
  config.plugins = [...plugins, ['@bacons/apple-targets', { root: fromExpoRoot('targets') }]];
  return config;
};

/**
 * Adds the iOS extension, and gives both platforms' widgets the app's colours, sizes, badges and
 * clubs. Android's receivers are in the module's own manifest, which Gradle merges.
 */
export const withWidgets: ConfigPlugin<{ feedUrl: string | null }> = (config, { feedUrl }) => {
  const { ios } = config;
  config.ios = {
    ...ios,
    entitlements: { ...ios?.entitlements, 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: { ...ios?.infoPlist, StramashAppGroup: APP_GROUP },
  };
  config = withOnlyProcessingMode(withExtension(config));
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
