import { isFinished } from './fixtures';
import { compareText } from './ranking';
import type { DivisionData, Scorer, StandingRow } from './types';

const TOP_SCORERS = 10;
const TOP_CLUBS = 6;

export function goalTotals({ fixtures }: DivisionData) {
  const finished = fixtures.filter(isFinished);
  const goals = finished.reduce(
    (sum, game) => sum + (game.homeGoals ?? 0) + (game.awayGoals ?? 0),
    0,
  );
  const matches = finished.length;
  return { goals, matches, average: matches ? goals / matches : null };
}

/** Every club that shares the fewest conceded. One that has not played has no defence to judge. */
export function bestDefences({ standings }: DivisionData): StandingRow[] {
  const tested = standings.filter((row) => row.played > 0);
  const fewest = Math.min(...tested.map((row) => row.goalsAgainst));
  return tested.filter((row) => row.goalsAgainst === fewest);
}

export interface RankedScorer extends Scorer {
  rank: number;
  isShared: boolean;
}

/** The top ten, and how many more are level with the last of them. */
export function topScorers({ scorers }: DivisionData) {
  const ordered = scorers
    .filter((scorer) => scorer.goals > 0)
    .sort((a, b) => b.goals - a.goals || compareText(a.playerName, b.playerName));
  const listed = ordered.slice(0, TOP_SCORERS).map((scorer): RankedScorer => {
    const firstLevel = ordered.findIndex(({ goals }) => goals === scorer.goals);
    const isShared = ordered[firstLevel + 1]?.goals === scorer.goals;
    return { ...scorer, rank: firstLevel + 1, isShared };
  });
  const cutOff = listed.at(-1)?.goals;
  const alsoLevel = ordered.slice(TOP_SCORERS).filter(({ goals }) => goals === cutOff).length;
  return { listed, alsoLevel };
}

/** The top six, each with its points over the next of them. The sixth has no gap. */
export function topSixGaps({ standings }: DivisionData) {
  const top = standings.slice(0, TOP_CLUBS);
  return top.map((row, index) => {
    const next = top[index + 1];
    return { row, gap: next ? row.points - next.points : null };
  });
}
