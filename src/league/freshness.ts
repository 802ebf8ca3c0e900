import { isLive, isOnOrToCome } from './fixtures';
import type { DivisionData, Fixture } from './types';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const REFETCH_AFTER = 5 * MINUTE;
const STALE_WHILE_LIVE = 10 * MINUTE;
const STALE_OTHERWISE = 24 * HOUR;
/** A match still `scheduled` in a fetch this long after its kickoff is taken not to be on. */
const MATCH_WINDOW = 3 * HOUR;

const POLL_EVERY = MINUTE;
const LONGEST_BACK_OFF = 5 * MINUTE;
const POLL_AFTER_FULL_TIME = 5 * MINUTE;
/** A feed that forgets to finish a match must not drain the battery. */
const POLL_LIMIT = 4 * HOUR;

const kickoffOf = (fixture: Fixture) => Date.parse(fixture.kickoff);

/** The matches that count as live, now or later, unless a newer fetch says otherwise. */
function liveSpells({ fixtures }: DivisionData, fetchedAt: number) {
  return fixtures.flatMap((fixture) => {
    if (!isOnOrToCome(fixture)) return [];
    const kickoff = kickoffOf(fixture);
    const pollUntil = kickoff + POLL_LIMIT;
    if (isLive(fixture)) return { from: -Infinity, pollUntil };
    return fetchedAt < kickoff + MATCH_WINDOW ? { from: kickoff, pollUntil } : [];
  });
}

/** The moment that data fetched at `fetchedAt` turns stale. */
export function staleAt(data: DivisionData, fetchedAt: number): number {
  const firstLive = Math.min(...liveSpells(data, fetchedAt).map(({ from }) => from));
  return Math.min(fetchedAt + STALE_OTHERWISE, Math.max(fetchedAt + STALE_WHILE_LIVE, firstLive));
}

/** A fetch in the future means that the clock was set back, so its true age is unknown. */
export function isStale(data: DivisionData, fetchedAt: number, now: number): boolean {
  return fetchedAt > now || now >= staleAt(data, fetchedAt);
}

/** The five-minute rule, for launch, foreground, a change of division and reconnecting. */
export function isFetchDue(fetchedAt: number | undefined, now: number): boolean {
  return fetchedAt === undefined || fetchedAt > now || now - fetchedAt > REFETCH_AFTER;
}

/** When matches may be on, in order and merged, without those that are over by `from`. */
export function matchWindows(data: DivisionData, from: number): { start: number; end: number }[] {
  const windows: { start: number; end: number }[] = [];
  for (const start of data.fixtures.filter(isOnOrToCome).map(kickoffOf)) {
    const end = start + MATCH_WINDOW;
    if (end <= from) continue;
    const last = windows[windows.length - 1];
    if (last && start <= last.end) last.end = end;
    else windows.push({ start, end });
  }
  return windows;
}

/** When polling would stop if a fetch at `now` found every live match over. 0 with none live. */
export function windDownEnd(data: DivisionData, fetchedAt: number, now: number): number {
  const ends = liveSpells(data, fetchedAt)
    .filter(({ from }) => from <= now)
    .map(({ pollUntil }) => Math.min(pollUntil, now + POLL_AFTER_FULL_TIME));
  return Math.max(0, ...ends);
}

export interface PollHistory {
  /** When the last request ended, well or badly. */
  attemptedAt: number;
  failuresInARow: number;
  /** See `windDownEnd`. */
  windDownUntil: number;
}

/** When the viewed division is next fetched: `now` if overdue, null if no match calls for it. */
export function nextPollAt(
  data: DivisionData,
  fetchedAt: number,
  { attemptedAt = fetchedAt, failuresInARow = 0, windDownUntil = 0 }: Partial<PollHistory>,
  now: number,
): number | null {
  const pause = Math.min(POLL_EVERY * 2 ** failuresInARow, LONGEST_BACK_OFF);
  const earliest = attemptedAt > now ? now : Math.max(now, attemptedAt + pause);
  const windDown = { from: windDownUntil - POLL_AFTER_FULL_TIME, pollUntil: windDownUntil };
  const times = [windDown, ...liveSpells(data, fetchedAt)]
    .filter(({ pollUntil }) => earliest <= pollUntil)
    .map(({ from }) => Math.max(from, earliest));
  return times.length > 0 ? Math.min(...times) : null;
}
