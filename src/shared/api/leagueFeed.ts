import type { DivisionId, Fixture, Scorer, StandingRow } from '@/league/types';

export interface StandingsPayload {
  season?: string;
  standings: StandingRow[];
}

export interface FixturesPayload {
  fixtures: Fixture[];
  scorers: Scorer[];
}

export type FeedReply<Payload> =
  { modified: true; payload: Payload; etag: string | null } | { modified: false };

/** Both methods reject on a refusal, a timeout or a payload that is not valid as a whole. */
export interface LeagueFeed {
  getStandings(divisionId: DivisionId, etag?: string | null): Promise<FeedReply<StandingsPayload>>;
  getFixtures(divisionId: DivisionId, etag?: string | null): Promise<FeedReply<FixturesPayload>>;
}
