import type { KeyValueStorage, Services } from '@/shared/api/services';

import { createScenarioStore } from '../scenario';
import { createLocalFeed } from './localFeed';
import { loggingNotifier } from './loggingNotifier';
import { createRecordingWidgetBridge } from './recordingWidgetBridge';
import { createSampleStorage } from './sampleStorage';
import { createSwitchableNetwork } from './switchableNetwork';

export function createStandIns(deviceStorage: KeyValueStorage) {
  const storage = createSampleStorage(deviceStorage);
  const scenario = createScenarioStore(storage);
  const services: Services = {
    storage,
    feed: createLocalFeed(scenario),
    network: createSwitchableNetwork(scenario),
    widgets: createRecordingWidgetBridge(),
    notifier: loggingNotifier,
  };
  return { services, scenario };
}
