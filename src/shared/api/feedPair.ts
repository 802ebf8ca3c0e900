import type { DivisionId } from '@/league/types';

import { FeedError, feedPath } from './feedFiles';
import type { FeedReply, FixturesPayload, LeagueFeed, StandingsPayload } from './leagueFeed';
import { checkPair, findMismatch } from './payloads';

interface Tagged<Payload> {
  payload: Payload;
  etag: string | null;
}

/** A division's two files, which only ever take effect together. */
export interface FeedPair {
  standings: Tagged<StandingsPayload>;
  fixtures: Tagged<FixturesPayload>;
}

/** The file as it now stands: what the reply brought, or after a 304 what was held. */
export function contentOf<Payload>(
  path: string,
  reply: FeedReply<Payload>,
  held?: Tagged<Payload>,
): Tagged<Payload> {
  if (reply.modified) return { payload: reply.payload, etag: reply.etag };
  if (!held) throw new FeedError(path, 'the server answered 304, but nothing is cached');
  return held;
}

async function fetchOnce(feed: LeagueFeed, divisionId: DivisionId, held?: FeedPair) {
  const standings = feed.getStandings(divisionId, held?.standings.etag);
  const fixtures = feed.getFixtures(divisionId, held?.fixtures.etag);
  // Failing on the first would let the next attempt overlap the request still in flight.
  await Promise.allSettled([standings, fixtures]);
  const pair: FeedPair = {
    standings: contentOf(feedPath('standings', divisionId), await standings, held?.standings),
    fixtures: contentOf(feedPath('fixtures', divisionId), await fixtures, held?.fixtures),
  };
  checkPair(divisionId, pair.standings.payload, pair.fixtures.payload);
  return pair;
}

/** Fetches both files side by side, and once more if the feed seems caught between two writes. */
export async function fetchPair(
  feed: LeagueFeed,
  divisionId: DivisionId,
  held?: FeedPair,
): Promise<FeedPair> {
  const pair = await fetchOnce(feed, divisionId, held);
  const isNew = pair.standings !== held?.standings || pair.fixtures !== held.fixtures;
  const isSuspect = isNew && findMismatch(pair.standings.payload, pair.fixtures.payload) !== null;
  return isSuspect ? fetchOnce(feed, divisionId, pair) : pair;
}
