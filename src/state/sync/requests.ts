import type { StoreApi } from 'zustand/vanilla';

import { isFinished } from '@/league/fixtures';
import { windDownEnd, type PollHistory } from '@/league/freshness';
import { hasNewClubs } from '@/league/membership';
import { DIVISION_IDS, type DivisionData, type DivisionId } from '@/league/types';
import { fetchPair, type FeedPair } from '@/shared/api/feedPair';
import type { LeagueFeed } from '@/shared/api/leagueFeed';

import { IDLE, type LeagueStore } from '../leagueStore';
import { perDivision } from '../perDivision';
import type { PredictionsState, SyncOutcome } from '../types';

/** Why a division is fetched. A request that others join has several reasons. */
export type Reason = 'pull' | 'watch' | 'quiet' | 'clubsMoved';

export interface Settled {
  divisionId: DivisionId;
  outcome: Exclude<SyncOutcome, 'discarded'>;
  reasons: ReadonlySet<Reason>;
}

export interface SyncParts {
  feed: LeagueFeed;
  league: LeagueStore;
  predictions: StoreApi<PredictionsState>;
  hydrated: Promise<void>;
}

interface Request {
  reasons: Set<Reason>;
  outcome: Promise<SyncOutcome>;
}

function prunePicks({ picks, clear }: PredictionsState, { divisionId, fixtures }: DivisionData) {
  if (fixtures.length === 0) return;
  const open = new Set(fixtures.filter((game) => !isFinished(game)).map(({ id }) => id));
  const spent = [...picks[divisionId].keys()].filter((fixtureId) => !open.has(fixtureId));
  if (spent.length > 0) clear(divisionId, spent);
}

/** Runs at most one request a division at a time, and applies what it brings. */
export function createRequests(
  { feed, league, predictions, hydrated }: SyncParts,
  onSettled: (settled: Settled) => void,
) {
  const joinable = new Map<DivisionId, Request>();
  // A discarded request is still on the wire, so the next one waits its turn.
  const turns = perDivision((): Promise<unknown> => hydrated);
  const history = perDivision((): Partial<PollHistory> => ({}));

  function succeed(divisionId: DivisionId, pair: FeedPair, reasons: ReadonlySet<Reason>) {
    const now = Date.now();
    const old = league.store.getState().cached[divisionId];
    const windDownUntil =
      (old && windDownEnd(old.data, old.fetchedAt, now)) || history[divisionId].windDownUntil;
    history[divisionId] = { attemptedAt: now, windDownUntil };

    const { data } = league.accept(divisionId, pair, now);
    prunePicks(predictions.getState(), data);
    if (!reasons.has('clubsMoved') && hasNewClubs(old?.data, data)) {
      for (const other of DIVISION_IDS) if (other !== divisionId) void start(other, 'clubsMoved');
    }
    return data === old?.data ? 'unchanged' : 'updated';
  }

  function fail(divisionId: DivisionId) {
    const { failuresInARow = 0, ...rest } = history[divisionId];
    history[divisionId] = { ...rest, attemptedAt: Date.now(), failuresInARow: failuresInARow + 1 };
    return 'failed' as const;
  }

  async function run(divisionId: DivisionId, request: Request): Promise<SyncOutcome> {
    const isDiscarded = () => joinable.get(divisionId) !== request;
    if (isDiscarded()) return 'discarded';
    const pair = await fetchPair(feed, divisionId, league.heldPair(divisionId)).catch(() => null);
    if (isDiscarded()) return 'discarded';

    const { reasons } = request;
    let outcome: Settled['outcome'];
    try {
      outcome = pair ? succeed(divisionId, pair, reasons) : fail(divisionId);
    } finally {
      // A store subscriber that throws must not leave the spinner on and the division blocked.
      joinable.delete(divisionId);
      league.setActivity(divisionId, { ...IDLE, lastFetchFailed: !pair });
    }
    onSettled({ divisionId, outcome, reasons });
    return outcome;
  }

  function start(divisionId: DivisionId, reason: Reason): Promise<SyncOutcome> {
    const request: Request = joinable.get(divisionId) ?? {
      reasons: new Set(),
      outcome: turns[divisionId].then(() => run(divisionId, request)),
    };
    request.reasons.add(reason);
    joinable.set(divisionId, request);
    turns[divisionId] = Promise.allSettled([request.outcome]);
    league.setActivity(divisionId, { isFetching: true, isPulling: request.reasons.has('pull') });
    return request.outcome;
  }

  function discardAll() {
    joinable.clear();
    league.store.setState({ activity: perDivision(() => IDLE) });
  }

  return { start, discardAll, historyOf: (divisionId: DivisionId) => history[divisionId] };
}

export type Requests = ReturnType<typeof createRequests>;
