import { aFixture, aRow, clubIdsOf } from './builders';

/** Kickoff of every round 2 game in `threeRounds`. */
export const KICKOFF = Date.UTC(2026, 7, 8, 14);
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** Round 1 played, every home side winning 1-0; rounds 2 and 3 to come. Ids run r1g0, r1g1, … */
function threeRounds(divisionId = 'prem', clubIds = clubIdsOf(divisionId)) {
  const half = clubIds.length / 2;
  return [1, 2, 3].flatMap((round) =>
    clubIds.slice(0, half).map((homeId, game) =>
      aFixture(homeId, clubIds[half + ((game + round) % half)], {
        id: `r${round}g${game}`,
        divisionId,
        round,
        score: round === 1 ? [1, 0] : undefined,
      }),
    ),
  );
}

export const live = (homeGoals, awayGoals) => ({ status: 'live', homeGoals, awayGoals });
export const finished = (homeGoals, awayGoals) => ({ status: 'finished', homeGoals, awayGoals });

function rowFrom(fixtures, clubId, divisionId) {
  const record = { divisionId, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const { homeId, awayId, homeGoals, awayGoals } of fixtures) {
    if (homeGoals === null || (clubId !== homeId && clubId !== awayId)) continue;
    const [scored, conceded] = clubId === homeId ? [homeGoals, awayGoals] : [awayGoals, homeGoals];
    record[scored > conceded ? 'won' : scored < conceded ? 'lost' : 'drawn'] += 1;
    record.goalsFor += scored;
    record.goalsAgainst += conceded;
  }
  return aRow(clubId, record);
}

/** A division's two files, in agreement. `games` changes fixtures by id; null removes one. */
export function feedFiles(divisionId = 'prem', { games = {}, clubIds, season = '2026-27' } = {}) {
  const clubs = clubIds ?? clubIdsOf(divisionId);
  const fixtures = threeRounds(divisionId, clubs)
    .filter(({ id }) => games[id] !== null)
    .map((fixture) => ({ ...fixture, ...games[fixture.id] }));
  return {
    standings: { season, standings: clubs.map((id) => rowFrom(fixtures, id, divisionId)) },
    fixtures: {
      fixtures,
      scorers: [{ divisionId, playerName: 'Seán Ó Dálaigh', clubId: clubs[0], goals: 1 }],
    },
  };
}
