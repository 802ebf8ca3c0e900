import { launch } from '@/app/launch';

import { nativeWidgetBridge } from '../modules/stramash-widgets';
import { DevPanel } from './panel/DevPanel';
import { services } from './services';

launch({
  // A development build has a real home screen to show the sample season on.
  services: { ...services, widgets: nativeWidgetBridge ?? services.widgets },
  feedUrl: null,
  Overlay: DevPanel,
});
