import { involves, POINTS_FOR, seenBy, type ClubMatch, type Result } from './fixtures';
import type { DivisionData, Fixture, StandingRow } from './types';

const FORM_LENGTH = 5;
const UPCOMING_LENGTH = 3;

export interface VenueRecord {
  played: number;
  won: number;
  drawn: number;
  lost: number;
  scored: number;
  conceded: number;
  points: number;
}

function tally(matches: ClubMatch[]): VenueRecord {
  const count = (result: Result) => matches.filter((match) => match.result === result).length;
  const sum = (value: (match: ClubMatch) => number) =>
    matches.reduce((total, match) => total + value(match), 0);
  return {
    played: matches.length,
    won: count('W'),
    drawn: count('D'),
    lost: count('L'),
    scored: sum((match) => match.scored),
    conceded: sum((match) => match.conceded),
    points: sum((match) => POINTS_FOR[match.result]),
  };
}

export function clubRecord({ fixtures }: DivisionData, clubId: string) {
  const withStatus = (status: Fixture['status']) =>
    fixtures
      .filter((fixture) => fixture.status === status && involves(fixture, clubId))
      .map((fixture) => seenBy(fixture, clubId));
  const finished = withStatus('finished');
  return {
    /** Oldest first. */
    form: finished.slice(-FORM_LENGTH),
    live: withStatus('live'),
    upcoming: withStatus('scheduled').slice(0, UPCOMING_LENGTH),
    postponed: withStatus('postponed'),
    home: tally(finished.filter((match) => match.isHome)),
    away: tally(finished.filter((match) => !match.isHome)),
  };
}

export const winRate = ({ won, played }: StandingRow) => (played ? (won * 100) / played : null);

export const pointsPerGame = ({ points, played }: StandingRow) => (played ? points / played : null);
