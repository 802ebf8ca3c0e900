import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { launch } from '@/app/launch';
import { deviceNetwork } from '@/shared/api/deviceNetwork';
import { createHttpFeed } from '@/shared/api/httpFeed';
import { parseFeedUrl } from '@/shared/config/feedUrl';

import { nativeWidgetBridge } from './modules/stramash-widgets';

const feedUrl = parseFeedUrl(Constants.expoConfig?.extra?.feedUrl);

launch({
  feedUrl,
  services: {
    feed: createHttpFeed(feedUrl),
    storage: AsyncStorage,
    network: deviceNetwork,
    widgets: nativeWidgetBridge,
  },
});
