// Lets this file import other TypeScript.
import 'tsx/cjs';

import { createAppConfig } from './plugins/appConfig';
import { parseFeedUrl } from './src/shared/config/feedUrl';

function requireFeedUrl(): string {
  try {
    return parseFeedUrl(process.env.FEED_URL);
  } catch (error) {
    // Expo would bury a thrown error in a stack trace.
    console.error((error as Error).message);
    process.exit(1);
  }
}

export default createAppConfig(requireFeedUrl());
