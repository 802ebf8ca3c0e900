import { DIVISIONS } from './divisions';
import { involves, isFinished, isLive, isOpen, POINTS_FOR, seenBy, type Result } from './fixtures';
import { rankTable } from './ranking';
import type { DivisionData, Fixture, Outcome, Picks, StandingRow } from './types';

export interface ProjectedRow extends StandingRow {
  /** Places gained against the current table. */
  movement: number;
}

export interface CountedPick {
  fixture: Fixture;
  outcome: Outcome;
}

const RESULTS: Record<Outcome, readonly [home: Result, away: Result]> = {
  H: ['W', 'L'],
  D: ['D', 'D'],
  A: ['L', 'W'],
};

const COLUMN_FOR = { W: 'won', D: 'drawn', L: 'lost' } as const;

/** The picks that a projection uses. A pick on a live game is kept, but is not among them. */
export function countedPicks(fixtures: readonly Fixture[], picks: Picks): CountedPick[] {
  return fixtures.flatMap((fixture) => {
    const outcome = picks.get(fixture.id)?.outcome;
    return outcome && isOpen(fixture) ? { fixture, outcome } : [];
  });
}

export function projectTable(data: DivisionData, picks: Picks): readonly ProjectedRow[] {
  const rows = new Map(data.standings.map((current) => [current.clubId, { ...current, current }]));

  const award = (clubId: string, result: Result) => {
    const row = rows.get(clubId);
    if (!row) return;
    row.played += 1;
    row[COLUMN_FOR[result]] += 1;
    row.points += POINTS_FOR[result];
  };

  for (const { fixture, outcome } of countedPicks(data.fixtures, picks)) {
    const [home, away] = RESULTS[outcome];
    award(fixture.homeId, home);
    award(fixture.awayId, away);
  }

  return rankTable([...rows.values()], data.isSplit).map(({ current, ...row }) => ({
    ...row,
    movement: current.position - row.position,
  }));
}

/** The club's total if it wins every game not yet decided or picked, published or not. */
export function maximumPoints(
  data: DivisionData,
  picks: Picks,
  row: StandingRow,
  lastRound = DIVISIONS[data.divisionId].rounds,
): number {
  const games = data.fixtures.filter((fixture) => involves(fixture, row.clubId));
  const decided = games.filter(isFinished).length + countedPicks(games, picks).length;
  // A table that counts a live game holds its points so far, and the game can still be won.
  const stillToWinLive = games
    .filter(isLive)
    .slice(0, Math.max(0, row.played - decided))
    .reduce((sum, game) => sum + POINTS_FOR.W - POINTS_FOR[seenBy(game, row.clubId).result], 0);
  const unplayed = Math.max(0, lastRound - row.played);
  return row.points + stillToWinLive + unplayed * POINTS_FOR.W;
}

/** Every club that shares the largest move in that direction. */
export function biggestMovers(rows: readonly ProjectedRow[], direction: 'up' | 'down') {
  const places = (row: ProjectedRow) => (direction === 'up' ? row.movement : -row.movement);
  const most = Math.max(1, ...rows.map(places));
  return rows.filter((row) => places(row) === most);
}
