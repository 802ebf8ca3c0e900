import { DIVISIONS } from './divisions';
import { isFinished } from './fixtures';
import type { DivisionData } from './types';

export function hasSeasonStarted({ standings }: DivisionData): boolean {
  return standings.some((row) => row.played > 0);
}

export function isSeasonOver({ divisionId, standings, fixtures }: DivisionData): boolean {
  const { rounds } = DIVISIONS[divisionId];
  return standings.every((row) => row.played >= rounds) && fixtures.every(isFinished);
}

/** The rounds after the split that the league has yet to draw up. */
export function unpublishedRounds(data: DivisionData): { first: number; last: number } | null {
  const { splitAfterRound, rounds } = DIVISIONS[data.divisionId];
  if (splitAfterRound === null || data.fixtures.length === 0 || isSeasonOver(data)) return null;
  const lastKnown = data.fixtures.reduce(
    (last, { round }) => Math.max(last, round),
    splitAfterRound,
  );
  return lastKnown < rounds ? { first: lastKnown + 1, last: rounds } : null;
}
