import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { CLUBS } from '@/league/clubs';
import { DIVISIONS } from '@/league/divisions';
import { DIVISION_IDS, type DivisionId } from '@/league/types';

import {
  fixtureId,
  itemAt,
  ROUNDS_PLAYED,
  scorelineOf,
  SCORERS_PER_CLUB,
  type SampleDivision,
  type SampleGame,
} from './format';
import { roundRobin, type Pairing } from './roundRobin';
import { tableOf } from './table';

/** Gives a close title race, and a seventh place with more points than sixth after the split. */
const SEED = 239;

const GOALS_A_GAME = { home: 1.45, away: 1.15 };

/** A club's goals are multiplied by its strength over its opponent's. Unlisted clubs are near 1. */
const STRENGTHS: Record<string, number> = {
  celtic: 1.55,
  rangers: 1.45,
  hearts: 1.25,
  hibernian: 1.12,
  aberdeen: 1.1,
};

const DEDUCTIONS = [{ clubId: 'hamilton', points: 5 }];

const FORENAMES = `Aidan Alasdair Blair Callum Cammy Connor Craig Dario Euan Finlay Fraser Gregor
  Idris Innes Jamie Kofi Kyle Lewis Logan Mateusz Murray Niall Owen Rory Ruaridh Seán Struan Tomás`;
const SURNAMES = `Abernethy Adeyemi Baird Balfour Buchan Cargill Colquhoun Dalgarno Drummond Duthie
  Fairbairn Galbraith Geddes Haldane Imrie Kinnaird Kowal Laidlaw Lennox Lumsden MacAskill McIlroy
  Meldrum Moffat Napier O'Rourke Ogilvie Pirie Rennie Sandison Strang Tulloch Urquhart Veitch Wishart`;

type Random = () => number;

function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}

/** A Poisson number of goals, most of them from the first few names in the squad. */
function goalsBy(club: number, expected: number, random: Random): number[] {
  const scorers = [];
  for (let odds = random(); odds > Math.exp(-expected); odds *= random()) {
    scorers.push(club * SCORERS_PER_CLUB + Math.floor(random() ** 1.7 * SCORERS_PER_CLUB));
  }
  return scorers;
}

function pairingsAfterSplit(order: number[], roundCount: number): Pairing[][] {
  const top = roundRobin(order.slice(0, order.length / 2), roundCount);
  const bottom = roundRobin(order.slice(order.length / 2), roundCount);
  return top.map((pairings, round) => [...pairings, ...itemAt(bottom, round)]);
}

function simulateDivision(
  divisionId: DivisionId,
  unusedNames: string[],
  random: Random,
): SampleDivision {
  const { rounds: roundCount, splitAfterRound } = DIVISIONS[divisionId];
  const clubs = CLUBS.filter((club) => club.divisionId === divisionId).map(({ id }) => id);
  const deductions = DEDUCTIONS.filter(({ clubId }) => clubs.includes(clubId));
  const strengths = clubs.map((id) => STRENGTHS[id] ?? 0.84 + random() * 0.28);

  const playGame = ([home, away]: Pairing): SampleGame => {
    const edge = itemAt(strengths, home) / itemAt(strengths, away);
    const goals = [
      ...goalsBy(home, GOALS_A_GAME.home * edge, random),
      ...goalsBy(away, GOALS_A_GAME.away / edge, random),
    ];
    return [home, away, ...shuffled(goals, random)];
  };
  const playRound = (pairings: Pairing[]) => shuffled(pairings, random).map(playGame);

  const draw = shuffled([...clubs.keys()], random);
  const rounds = roundRobin(draw, splitAfterRound ?? roundCount).map(playRound);
  if (splitAfterRound !== null) {
    const results = rounds.flat().map((game) => scorelineOf(clubs, game));
    const table = tableOf(divisionId, { clubs, deductions }, results);
    const order = table.map(({ clubId }) => clubs.indexOf(clubId));
    rounds.push(...pairingsAfterSplit(order, roundCount - splitAfterRound).map(playRound));
  }

  return {
    clubs,
    players: unusedNames.splice(0, clubs.length * SCORERS_PER_CLUB),
    deductions,
    postponed: fixtureId(divisionId, ROUNDS_PLAYED.midSeason - 1, 1),
    rearranged: fixtureId(divisionId, ROUNDS_PLAYED.midSeason - 4, 2),
    rounds,
  };
}

export function simulateSeason(): Record<string, SampleDivision> {
  const generator = mersenne(SEED);
  const random = () => uniformFloat64(generator);
  const everyName = FORENAMES.split(/\s+/).flatMap((forename) =>
    SURNAMES.split(/\s+/).map((surname) => `${forename} ${surname}`),
  );
  const names = shuffled(everyName, random);
  return Object.fromEntries(DIVISION_IDS.map((id) => [id, simulateDivision(id, names, random)]));
}
