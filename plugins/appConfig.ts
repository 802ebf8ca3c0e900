import { readdirSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { PALETTES } from '../src/shared/styles/palette';
import { APPLE_TEAM_ID, BUILD_NUMBER, BUNDLE_ID } from './identity';
import { fromExpoRoot, inRepository } from './paths';
import { withWidgets } from './widgets/withWidgets';
import { withNoBackup } from './withNoBackup';

const brandImage = (name: string) => fromExpoRoot(`assets/brand/${name}.png`);

/** What React Native and the Expo modules call, each with Apple's code for use within the app. */
const REQUIRED_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** The template and the libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
];

function iosConfig(feedUrl: string | null): ExpoConfig['ios'] {
  const isForDevelopment = !feedUrl?.startsWith('https:');
  return {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: `${BUILD_NUMBER}`,
    appleTeamId: APPLE_TEAM_ID,
    // The widget's intent needs iOS 17, and is linked to the app too.
    deploymentTarget: '17.0',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        ...(isForDevelopment && { NSAllowsLocalNetworking: true }),
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  };
}

function androidConfig(): ExpoConfig['android'] {
  return {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: brandImage('adaptive-foreground'),
      monochromeImage: brandImage('adaptive-monochrome'),
      backgroundColor: PALETTES.dark.page,
    },
  };
}

function libraryPlugins(): ExpoConfig['plugins'] {
  const fonts = readdirSync(inRepository('assets/fonts'))
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => fromExpoRoot(`assets/fonts/${file}`));
  const splash = (scheme: keyof typeof PALETTES) => ({
    image: brandImage(`splash-${scheme}`),
    backgroundColor: PALETTES[scheme].page,
  });
  return [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts }],
    ['expo-splash-screen', { ...splash('light'), dark: splash('dark'), imageWidth: 128 }],
    ['expo-navigation-bar', { enforceContrast: false }],
    'expo-background-task',
  ];
}

/** `feedUrl` is null for dev/, whose entry brings its own feed. */
export function createAppConfig(feedUrl: string | null): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Stramash',
    slug: 'stramash',
    scheme: 'stramash',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: brandImage('icon'),
    ios: iosConfig(feedUrl),
    android: androidConfig(),
    web: { output: 'single', favicon: brandImage('favicon') },
    plugins: libraryPlugins(),
    experiments: { reactCompiler: true },
    extra: feedUrl === null ? {} : { feedUrl },
  };
  return withWidgets(withNoBackup(config), { feedUrl });
}
