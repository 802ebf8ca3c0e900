import { isFinished, isOnOrToCome, isPostponed } from './fixtures';
import type { DivisionData, Fixture } from './types';

/** A round runs from Friday to Monday at most, so a game further off than this was moved. */
const ROUND_REACH_MS = 3.5 * 24 * 60 * 60 * 1000;

export interface RoundGame {
  fixture: Fixture;
  isRearranged: boolean;
}

export interface Round {
  number: number;
  /** The games not yet finished, in kickoff order. */
  games: RoundGame[];
  /** The league has moved on, and these games are left over. */
  isLeftover: boolean;
  /** Null while every game awaits a new date. */
  dates: { first: string; last: string } | null;
}

/** Groups by round number, ascending, and keeps the order within each round. */
export function groupByRound<Item>(
  items: readonly Item[],
  roundOf: (item: Item) => number,
): [round: number, items: Item[]][] {
  const rounds = new Map<number, Item[]>();
  for (const item of items) {
    const group = rounds.get(roundOf(item));
    if (group) group.push(item);
    else rounds.set(roundOf(item), [item]);
  }
  return [...rounds].sort(([a], [b]) => a - b);
}

const kickoffTimes = (fixtures: Fixture[] = []) =>
  fixtures.map(({ kickoff }) => Date.parse(kickoff));
const middleOf = (times: number[]) => times[Math.floor((times.length - 1) / 2)];

/** When a round was meant for: going by its games that fall between the rounds on either side. */
function usualTimeOf(number: number, rounds: ReadonlyMap<number, Fixture[]>): number {
  const times = kickoffTimes(rounds.get(number));
  const after = middleOf(kickoffTimes(rounds.get(number - 1))) ?? -Infinity;
  const before = middleOf(kickoffTimes(rounds.get(number + 1))) ?? Infinity;
  return middleOf(times.filter((time) => time > after && time < before)) ?? middleOf(times) ?? 0;
}

function describeRound(
  number: number,
  fixtures: Fixture[],
  usualTime: number,
  latestPlayed: number,
): Round {
  const games = fixtures
    .filter((fixture) => !isFinished(fixture))
    .map((fixture) => ({
      fixture,
      isRearranged:
        !isPostponed(fixture) && Math.abs(Date.parse(fixture.kickoff) - usualTime) > ROUND_REACH_MS,
    }));
  const dated = games.filter(({ fixture }) => !isPostponed(fixture));
  const onTime = dated.filter((game) => !game.isRearranged);
  const kickoffs = (onTime.length > 0 ? onTime : dated).map(({ fixture }) => fixture.kickoff);
  const [first] = kickoffs;

  return {
    number,
    games,
    isLeftover: number < latestPlayed || (number === latestPlayed && onTime.length === 0),
    dates: first ? { first, last: kickoffs.at(-1) ?? first } : null,
  };
}

/** The rounds with games to play, and the one that the predictor opens on. */
export function remainingRounds({ fixtures }: DivisionData) {
  const all = groupByRound(fixtures, (fixture) => fixture.round);
  const mostlyPlayed = all.filter(
    ([, games]) => games.filter(isFinished).length * 2 > games.length,
  );
  const latestPlayed = mostlyPlayed.at(-1)?.[0] ?? 0;

  const byNumber = new Map(all);
  const rounds = all
    .filter(([, games]) => !games.every(isFinished))
    .map(([number, games]) =>
      describeRound(number, games, usualTimeOf(number, byNumber), latestPlayed),
    );
  const nextGame = fixtures.find((game) => game.round >= latestPlayed && isOnOrToCome(game));
  return { rounds, openingRound: nextGame?.round ?? rounds[0]?.number ?? null };
}
