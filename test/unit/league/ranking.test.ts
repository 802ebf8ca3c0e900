import { assembleDivision, rankTable } from '@/league/ranking';
import { adjustmentNote } from '@/league/wording';

import { aFixture, aRow, clubIdsOf } from '../../support/builders';

const order = (rows) => rows.map((row) => row.clubId);

test.each([
  ['points', { won: 2 }, { won: 1, goalsFor: 9 }],
  ['goal difference', { goalsFor: 1 }, { goalsFor: 5, goalsAgainst: 5 }],
  ['goals scored', { goalsFor: 3, goalsAgainst: 3, position: 2 }, { position: 1 }],
  ["the feed's position", { position: 1 }, { position: 2 }],
])('%s puts Rangers above Aberdeen', (_, rangers, aberdeen) => {
  const rows = [aRow('aberdeen', aberdeen), aRow('rangers', rangers)];
  expect(order(rankTable(rows, false))).toEqual(['rangers', 'aberdeen']);
});

test("the last fallback is the club's name, not its id", () => {
  const ranked = rankTable([aRow('livingston'), aRow('morton')], false);
  expect(ranked).toMatchObject([
    { clubId: 'morton', position: 1 },
    { clubId: 'livingston', position: 2 },
  ]);
});

describe('with seventh on more points than sixth', () => {
  const clubs = clubIdsOf('prem');
  const points = [80, 70, 60, 50, 45, 41, 42, 40, 30, 25, 20, 15];
  const seventhClub = ({ played, round }) =>
    assembleDivision('prem', {
      standings: clubs.map((id, index) =>
        aRow(id, { position: index + 1, points: points[index], played }),
      ),
      fixtures: [aFixture(clubs[0], clubs[1], { round })],
    }).standings[6].clubId;

  test('they swap before the split', () => {
    expect(seventhClub({ played: 33, round: 33 })).toBe(clubs[5]);
  });

  test.each([
    ['a fixture past round 33', { played: 33, round: 34 }],
    ['a 34th game played', { played: 34, round: 33 }],
  ])('%s holds them apart', (_, season) => {
    expect(seventhClub(season)).toBe(clubs[6]);
  });
});

test.each([
  [{ won: 1, drawn: 1 }, null],
  [{ lost: 1, points: -15 }, '15 points deducted'],
  [{ won: 1, points: 4 }, '1 point awarded'],
])('the adjustment of %j reads %j', (fields, note) => {
  expect(adjustmentNote(aRow('hearts', fields))).toBe(note);
});
