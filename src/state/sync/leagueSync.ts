import type { DivisionId } from '@/league/types';

import type { LeagueSync, Notice } from '../types';
import { createRequests, type Reason, type Settled, type SyncParts } from './requests';
import { createScheduler } from './scheduler';

interface Outlets {
  announce(notice: Notice): void;
  /** Writes whatever is unsaved. */
  flush(): Promise<void>;
}

export function createLeagueSync(parts: SyncParts, { announce, flush }: Outlets): LeagueSync {
  const { league, hydrated } = parts;
  const requests = createRequests(parts, report);
  const scheduler = createScheduler(league.store, requests, hydrated);
  // Divisions whose present run of automatic failures the fan has been told about.
  const knownToFail = new Set<DivisionId>();

  function report({ divisionId, outcome, reasons }: Settled) {
    const isInView = reasons.has('watch') && scheduler.onScreen() === divisionId;
    const startsRun = outcome === 'failed' && isInView && !knownToFail.has(divisionId);
    if (startsRun) knownToFail.add(divisionId);
    if (outcome !== 'failed') knownToFail.delete(divisionId);

    if (reasons.has('pull')) announce({ kind: 'pulled', divisionId, outcome });
    else if (startsRun) announce({ kind: 'autoRefreshFailed', divisionId });
  }

  /** The system may end a background task as soon as this resolves, so it waits for the writes. */
  async function fetchAndSave(divisionId: DivisionId, reason: Reason) {
    const outcome = await requests.start(divisionId, reason);
    await flush();
    return outcome;
  }

  return {
    pull: (divisionId) => fetchAndSave(divisionId, 'pull'),

    async fetchQuietly(divisionId) {
      await hydrated;
      return league.store.getState().isOnline ? fetchAndSave(divisionId, 'quiet') : 'failed';
    },

    watch: scheduler.watch,

    setForeground(isForeground) {
      scheduler.setForeground(isForeground);
      // Timers stop in the background, and the app may never come back.
      void flush();
    },

    async clearCache() {
      requests.discardAll();
      await hydrated;
      const isCleared = league.clear();
      scheduler.fetchIfDue('now');
      return isCleared;
    },
  };
}
