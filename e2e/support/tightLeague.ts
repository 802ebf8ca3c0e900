import { aFixture, aRow } from '../../test/support/builders';

/** Hearts and Hibernian are level on points; Dundee and Falkirk on goal difference too. */
const RECORDS = {
  celtic: [9, 0, 1, 25, 5],
  rangers: [8, 0, 2, 20, 8],
  hearts: [6, 2, 2, 18, 10],
  hibernian: [6, 2, 2, 19, 14],
  aberdeen: [5, 0, 5, 12, 12],
  falkirk: [4, 1, 5, 14, 15],
  dundee: [4, 1, 5, 11, 12],
  motherwell: [3, 2, 5, 10, 14],
  kilmarnock: [3, 1, 6, 9, 15],
  'st-mirren': [2, 2, 6, 8, 15],
  'dundee-united': [2, 1, 7, 7, 18],
  'st-johnstone': [1, 2, 7, 5, 20],
};

export const TABLE_ORDER = Object.keys(RECORDS);

export const DERBY = aFixture('hibernian', 'hearts', {
  round: 11,
  kickoff: '2027-01-16T15:00:00Z',
});
export const OTHER_GAME = aFixture('celtic', 'dundee', {
  round: 11,
  kickoff: '2027-01-17T12:00:00Z',
});

/** Ten games in, with the rows in reverse and no useful positions, so the app has to rank them. */
export function tightLeague({ records = {}, fixtures = [DERBY, OTHER_GAME] } = {}) {
  const standings = Object.entries({ ...RECORDS, ...records })
    .map(([clubId, [won, drawn, lost, goalsFor, goalsAgainst]]) =>
      aRow(clubId, { won, drawn, lost, goalsFor, goalsAgainst }),
    )
    .reverse();
  return { standings: { standings }, fixtures: { fixtures } };
}

export const afterHibernianWinTheDerby = () =>
  tightLeague({
    records: { hibernian: [7, 2, 2, 21, 14], hearts: [6, 2, 3, 18, 12] },
    fixtures: [{ ...DERBY, status: 'finished', homeGoals: 2, awayGoals: 0 }, OTHER_GAME],
  });
