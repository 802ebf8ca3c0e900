import type { Runtime } from '@/state/types';

import { fillOptions } from './options';

/** Mirrors the placed widgets into the store. If the system won't say, the last list stands. */
export async function syncPlacedWidgets({ services, widgets, hydrated }: Runtime): Promise<void> {
  const placed = await services.widgets?.listPlaced().catch(() => undefined);
  if (!placed) return;
  await hydrated;
  const { defaults, setPlaced } = widgets.getState();
  setPlaced(
    placed.map(({ widgetId, size, ...own }) => ({ widgetId, size, ...fillOptions(defaults, own) })),
  );
}
