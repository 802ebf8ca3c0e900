import { createStore } from 'zustand/vanilla';

import { divisionsOfClubs } from '@/league/membership';
import { assembleDivision } from '@/league/ranking';
import { DIVISION_IDS, type DivisionId } from '@/league/types';
import type { FeedPair } from '@/shared/api/feedPair';
import type { KeyValueStorage } from '@/shared/api/services';

import { keepIfSame, keepSameData } from './identity';
import { perDivision } from './perDivision';
import { createLeagueCache } from './storage/leagueCache';
import type { CachedDivision, DivisionActivity, LeagueState } from './types';

export const IDLE: DivisionActivity = {
  isFetching: false,
  isPulling: false,
  lastFetchFailed: false,
};

const assemble = (divisionId: DivisionId, { standings, fixtures }: FeedPair) =>
  assembleDivision(divisionId, { ...standings.payload, ...fixtures.payload });

export type LeagueStore = ReturnType<typeof createLeagueStore>;

/** The tables in memory, kept in step with their copies in storage. */
export function createLeagueStore(storage: KeyValueStorage) {
  const cache = createLeagueCache(storage);
  // As the feed sent them, for the next request's etags and for what a 304 leaves in place.
  const pairs = new Map<DivisionId, FeedPair>();

  const store = createStore<LeagueState>(() => ({
    cached: {},
    activity: perDivision(() => IDLE),
    clubDivisions: divisionsOfClubs([]),
    viewedDivisionId: null,
    isOnline: true,
  }));

  function setCached(cached: LeagueState['cached']) {
    const next = divisionsOfClubs(Object.values(cached));
    store.setState((old) => ({ cached, clubDivisions: keepIfSame(old.clubDivisions, next) }));
  }

  return {
    store,
    flush: cache.flush,
    heldPair: (divisionId: DivisionId) => pairs.get(divisionId),

    async load() {
      const cached: LeagueState['cached'] = {};
      const loadOne = async (divisionId: DivisionId) => {
        const stored = await cache.read(divisionId);
        if (!stored) return;
        const { pair, ...times } = stored;
        const data = assemble(divisionId, pair);
        pairs.set(divisionId, pair);
        cached[divisionId] = { data, ...times, standingsEtag: pair.standings.etag };
      };
      await Promise.all(DIVISION_IDS.map(loadOne));
      setCached(cached);
    },

    accept(divisionId: DivisionId, pair: FeedPair, fetchedAt: number): CachedDivision {
      const { cached } = store.getState();
      const old = cached[divisionId];
      const data = keepSameData(old?.data, assemble(divisionId, pair));
      const isSameTable = old?.data.standings === data.standings && old.data.season === data.season;
      const times = { fetchedAt, changedAt: isSameTable ? old.changedAt : fetchedAt };
      const division = { data, ...times, standingsEtag: pair.standings.etag };
      pairs.set(divisionId, pair);
      cache.write(divisionId, { pair, ...times });
      setCached({ ...cached, [divisionId]: division });
      return division;
    },

    setActivity(divisionId: DivisionId, change: Partial<DivisionActivity>) {
      const { activity } = store.getState();
      const old = activity[divisionId];
      const next = keepIfSame(old, { ...old, ...change });
      if (next !== old) store.setState({ activity: { ...activity, [divisionId]: next } });
    },

    clear() {
      pairs.clear();
      const isCleared = cache.clear();
      setCached({});
      return isCleared;
    },
  };
}
