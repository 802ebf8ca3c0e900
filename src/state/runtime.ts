import type { Services } from '@/shared/api/services';

import { createLeagueStore } from './leagueStore';
import { createPredictionsStore } from './predictionsStore';
import { createSettingsStore } from './settingsStore';
import { createLeagueSync } from './sync/leagueSync';
import type { Notice, Runtime } from './types';
import { createWidgetsStore } from './widgetsStore';

/** Builds the stores and the sync, and starts reading storage. Make one a process. */
export function createRuntime(services: Services): Runtime {
  const { feed, storage, network } = services;
  const listeners = new Set<(notice: Notice) => void>();
  const announce = (notice: Notice) => listeners.forEach((listener) => listener(notice));

  const saving = { storage, onSaveFailed: () => announce({ kind: 'saveFailed' }) };
  const settings = createSettingsStore(saving);
  const predictions = createPredictionsStore(saving);
  const widgets = createWidgetsStore(saving);
  const league = createLeagueStore(storage);

  async function flush() {
    await Promise.all([settings, predictions, widgets, league].map((part) => part.flush()));
  }

  // A saved value's first flush is its first read.
  const hydrated = Promise.allSettled([flush(), league.load()]).then(() => undefined);

  const sync = createLeagueSync(
    { feed, league, predictions: predictions.store, hydrated },
    { announce, flush },
  );

  network.subscribe((isOnline) => {
    if (isOnline !== league.store.getState().isOnline) league.store.setState({ isOnline });
  });

  return {
    services,
    settings: settings.store,
    predictions: predictions.store,
    widgets: widgets.store,
    league: league.store,
    sync,
    hydrated,
    onNotice(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
