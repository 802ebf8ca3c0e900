import type { DivisionId, Fixture } from '@/league/types';

export const SCORERS_PER_CLUB = 9;

/**
 * `[home club, away club, ...goals]`. Clubs are indexes into `clubs`. Each goal, in the order
 * scored, is an index into `players`, so the scorers fit the results at any point of the season.
 */
export type SampleGame = number[];

/** One division of season.json, played to its end. */
export interface SampleDivision {
  clubs: string[];
  /** `SCORERS_PER_CLUB` names for each club in turn. */
  players: string[];
  rounds: SampleGame[][];
  deductions: { clubId: string; points: number }[];
  /** Fixture ids of two games that are still to be played at mid-season. */
  postponed: string;
  rearranged: string;
}

export const ROUNDS_PLAYED = {
  beforeSeason: 0,
  midSeason: 21,
  awaitingSplit: 33,
  afterSplit: 35,
  finished: 38,
};

export function itemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error(`The sample season has nothing at index ${index}.`);
  return item;
}

export const goalsOf = (game: SampleGame) => game.slice(2);
export const clubOfPlayer = (player: number) => Math.floor(player / SCORERS_PER_CLUB);

export const fixtureId = (divisionId: DivisionId, round: number, slot: number) =>
  `${divisionId}-${round}-${slot + 1}`;

export type Scoreline = Pick<Fixture, 'homeId' | 'awayId'> & {
  homeGoals: number;
  awayGoals: number;
};

export function scorelineOf(clubs: string[], game: SampleGame, goals = goalsOf(game)): Scoreline {
  const homeGoals = goals.filter((player) => clubOfPlayer(player) === game[0]).length;
  return {
    homeId: itemAt(clubs, itemAt(game, 0)),
    awayId: itemAt(clubs, itemAt(game, 1)),
    homeGoals,
    awayGoals: goals.length - homeGoals,
  };
}
