import type { Runtime } from '@/state/types';

import { defineWidgetRefresh } from './backgroundTask';
import { startWidgetPublisher } from './publisher';

/** Call it once, at the top level of the entry file. */
export function startWidgets(runtime: Runtime, feedUrl: string | null): void {
  const publisher = startWidgetPublisher(runtime, feedUrl);
  if (publisher) defineWidgetRefresh(runtime, publisher);
}
