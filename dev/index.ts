import { launch } from '@/app/launch';

import { DevPanel } from './panel/DevPanel';
import { services } from './services';

launch({ services, feedUrl: null, Overlay: DevPanel });
