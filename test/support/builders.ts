import { CLUBS } from '../../src/league/clubs';

export const clubIdsOf = (divisionId) =>
  CLUBS.filter((club) => club.divisionId === divisionId).map((club) => club.id);

/** A table row whose totals follow from its results, unless they are given. */
export function aRow(clubId, fields = {}) {
  const { won = 0, drawn = 0, lost = 0, goalsFor = 0, goalsAgainst = 0 } = fields;
  return {
    divisionId: 'prem',
    clubId,
    position: 1,
    played: won + drawn + lost,
    won,
    drawn,
    lost,
    goalsFor,
    goalsAgainst,
    goalDiff: goalsFor - goalsAgainst,
    points: won * 3 + drawn,
    ...fields,
  };
}

/** A scheduled fixture, or with `score: [home, away]` a finished one. */
export function aFixture(homeId, awayId, { score, round = 1, ...fields } = {}) {
  return {
    id: `${round}-${homeId}-${awayId}`,
    divisionId: 'prem',
    round,
    kickoff: new Date(Date.UTC(2026, 7, 1 + (round - 1) * 7, 14)).toISOString(),
    homeId,
    awayId,
    status: score ? 'finished' : 'scheduled',
    homeGoals: score?.[0] ?? null,
    awayGoals: score?.[1] ?? null,
    ...fields,
  };
}
