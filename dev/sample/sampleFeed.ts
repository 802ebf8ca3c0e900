import { DIVISIONS } from '@/league/divisions';
import type { DivisionId, Fixture, Scorer } from '@/league/types';
import type { FixturesPayload, StandingsPayload } from '@/shared/api/leagueFeed';

import { calendarAround } from './calendar';
import {
  clubOfPlayer,
  fixtureId,
  goalsOf,
  itemAt,
  ROUNDS_PLAYED,
  scorelineOf,
  type SampleDivision,
} from './format';
import season from './season.json';
import { tableOf } from './table';

export type Stage = keyof typeof ROUNDS_PLAYED;
export type MatchDay = 'upcoming' | 'live' | 'finished';

interface Moment {
  now: number;
  stage?: Stage;
  /** The state of the next round, where the feed lists one. */
  matchDay?: MatchDay;
}

const LIVE_GAMES = 3;
/** Only the Premiership has a sixth game, and television moves it. */
const SUNDAY_SLOT = 5;

function seasonName(now: number): string {
  const date = new Date(now);
  const year = date.getUTCFullYear() - (date.getUTCMonth() < 6 ? 1 : 0);
  return `${year}-${String(year + 1).slice(2)}`;
}

function scorersOf(
  divisionId: DivisionId,
  { clubs, players }: SampleDivision,
  goals: number[],
): Scorer[] {
  return players
    .map((playerName, player) => ({
      divisionId,
      playerName,
      clubId: itemAt(clubs, clubOfPlayer(player)),
      goals: goals.filter((scorer) => scorer === player).length,
    }))
    .filter((scorer) => scorer.goals > 0)
    .sort((a, b) => b.goals - a.goals);
}

/** The bodies of a division's two feed files, with the sample season's dates laid around `now`. */
export function sampleFeedFiles(
  divisionId: DivisionId,
  { now, stage = 'midSeason', matchDay = 'upcoming' }: Moment,
): { standings: StandingsPayload; fixtures: FixturesPayload } {
  const division: SampleDivision = season[divisionId];
  const { rounds, splitAfterRound } = DIVISIONS[divisionId];
  const fullRounds = splitAfterRound ?? rounds;
  const roundsPlayed = Math.min(ROUNDS_PLAYED[stage], rounds);
  const isSplit = roundsPlayed > fullRounds;
  const calendar = calendarAround(now, roundsPlayed);

  function stateOf(id: string, round: number, slot: number): [Fixture['status'], kickoff: string] {
    if (round === roundsPlayed + 1 && matchDay !== 'upcoming') {
      if (matchDay === 'finished') return ['finished', calendar.justFinished];
      return slot < LIVE_GAMES ? ['live', calendar.underWay] : ['scheduled', calendar.tomorrow];
    }
    const kickoff = slot === SUNDAY_SLOT ? calendar.sunday(round) : calendar.saturday(round);
    if (stage === 'midSeason') {
      if (id === division.postponed) return ['postponed', kickoff];
      if (id === division.rearranged) return ['scheduled', calendar.comingMidweek];
    }
    return [round <= roundsPlayed ? 'finished' : 'scheduled', kickoff];
  }

  const games = division.rounds.slice(0, isSplit ? rounds : fullRounds).flatMap((listed, index) =>
    listed.map((game, slot) => {
      const round = index + 1;
      const id = fixtureId(divisionId, round, slot);
      const [status, kickoff] = stateOf(id, round, slot);
      const goals = goalsOf(game).filter(
        (_, nth, all) => status !== 'live' || nth < all.length / 2,
      );
      const result = {
        id,
        divisionId,
        round,
        kickoff,
        status,
        ...scorelineOf(division.clubs, game, goals),
      };
      return { result, goals, hasBegun: status === 'live' || status === 'finished' };
    }),
  );

  const begun = games.filter(({ hasBegun }) => hasBegun);
  const results = begun.map(({ result }) => result);
  const beforeSplit = results.filter(({ round }) => round <= fullRounds);
  const clubs = tableOf(divisionId, division, beforeSplit).map(({ clubId }) => clubId);

  return {
    standings: {
      season: seasonName(now),
      standings: tableOf(divisionId, { ...division, clubs }, results, isSplit),
    },
    fixtures: {
      fixtures: games.map(({ result, hasBegun }) =>
        hasBegun ? result : { ...result, homeGoals: null, awayGoals: null },
      ),
      scorers: scorersOf(
        divisionId,
        division,
        begun.flatMap(({ goals }) => goals),
      ),
    },
  };
}
