import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Stramash',
  slug: 'stramash',
  scheme: 'stramash',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: { feedUrl: process.env.FEED_URL },
};

export default config;
