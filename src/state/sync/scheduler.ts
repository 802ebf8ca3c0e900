import type { StoreApi } from 'zustand/vanilla';

import { isFetchDue, nextPollAt } from '@/league/freshness';
import type { DivisionId } from '@/league/types';

import type { LeagueState } from '../types';
import type { Requests } from './requests';

/** Timers don't follow a change of clock, and overflow at 25 days, so long waits go in steps. */
const LONGEST_WAIT = 60_000;

/** Decides when the division on screen is fetched without the fan asking. */
export function createScheduler(
  league: StoreApi<LeagueState>,
  requests: Requests,
  hydrated: Promise<void>,
) {
  let watchers: { divisionId: DivisionId }[] = [];
  let isHydrated = false;
  let isForeground = true;
  // The five-minute rule is waiting to be applied. A request from before the signal or the app
  // came back is probably doomed, so then the rule waits for it to end and doesn't join it.
  let review: 'now' | 'whenIdle' | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const watched = () => watchers[watchers.length - 1]?.divisionId;
  const onScreen = () => (isForeground ? watched() : undefined);

  function plan() {
    clearTimeout(timer);
    const divisionId = onScreen();
    const { cached, activity, isOnline } = league.getState();
    if (!divisionId || !isHydrated || !isOnline) return;
    const held = cached[divisionId];
    const { isFetching } = activity[divisionId];
    const now = Date.now();

    if (review === 'now' || (review === 'whenIdle' && !isFetching)) {
      review = null;
      if (isFetchDue(held?.fetchedAt, now)) return void requests.start(divisionId, 'watch');
    }
    if (isFetching || !held) return;
    const pollAt = nextPollAt(held.data, held.fetchedAt, requests.historyOf(divisionId), now);
    if (pollAt === null) return;
    if (pollAt <= now) void requests.start(divisionId, 'watch');
    else timer = setTimeout(plan, Math.min(pollAt - now, LONGEST_WAIT));
  }

  function fetchIfDue(when: NonNullable<typeof review>) {
    review = when;
    plan();
  }

  league.subscribe((state, previous) =>
    state.isOnline && !previous.isOnline ? fetchIfDue('whenIdle') : plan(),
  );

  void hydrated.then(() => {
    isHydrated = true;
    fetchIfDue('now');
  });

  return {
    onScreen,
    fetchIfDue,

    watch(divisionId: DivisionId) {
      const watcher = { divisionId };
      watchers.push(watcher);
      fetchIfDue('now');
      return () => {
        const before = watched();
        watchers = watchers.filter((other) => other !== watcher);
        if (watched() !== before) fetchIfDue('now');
      };
    },

    setForeground(next: boolean) {
      if (next === isForeground) return;
      isForeground = next;
      fetchIfDue('whenIdle');
    },
  };
}
