import { clubRecord, pointsPerGame, winRate } from '@/league/clubRecord';
import { identifyClub } from '@/league/clubs';
import { bestDefences, goalTotals, topScorers, topSixGaps } from '@/league/divisionStats';
import { assembleDivision } from '@/league/ranking';
import { ordinal } from '@/league/wording';
import { percent, twoDecimals } from '@/shared/utils/figures';

import { aFixture, aRow } from '../../support/builders';

const division = (content) => assembleDivision('prem', { standings: [], fixtures: [], ...content });

test('with nothing played, rates are a dash', () => {
  expect(percent(winRate(aRow('celtic')))).toBe('–');
  expect(twoDecimals(pointsPerGame(aRow('celtic')))).toBe('–');
  expect(twoDecimals(goalTotals(division({})).average)).toBe('–');
});

test('two decimals round as they would on paper', () => {
  const wrong = [];
  for (let matches = 1; matches <= 228; matches++) {
    for (let goals = 0; goals <= 700; goals++) {
      const hundredths = Math.floor((goals * 200 + matches) / (matches * 2));
      if (twoDecimals(goals / matches) !== (hundredths / 100).toFixed(2))
        wrong.push([goals, matches]);
    }
  }
  expect(wrong).toEqual([]);
});

test('goals count finished games only', () => {
  const fixtures = ['finished', 'live', 'postponed'].map((status, round) =>
    aFixture('celtic', 'hearts', { round, score: [2, 1], status }),
  );
  expect(goalTotals(division({ fixtures }))).toEqual({ goals: 3, matches: 1, average: 3 });
});

test('form is the last five by kickoff, so a rearranged game counts when it was played', () => {
  const fixtures = [
    aFixture('hearts', 'celtic', { round: 1, score: [3, 0], kickoff: '2026-12-01T19:45:00.000Z' }),
    ...[2, 3, 4, 5].map((round) => aFixture('celtic', 'dundee', { round, score: [2, 0] })),
    aFixture('celtic', 'falkirk', { round: 6, score: [1, 1] }),
  ];
  const { form, home, away } = clubRecord(division({ fixtures }), 'celtic');
  expect(form.map((match) => match.result).join('')).toBe('WWWDL');
  expect(home).toEqual({
    played: 5,
    won: 4,
    drawn: 1,
    lost: 0,
    scored: 9,
    conceded: 1,
    points: 13,
  });
  expect(away).toEqual({ played: 1, won: 0, drawn: 0, lost: 1, scored: 0, conceded: 3, points: 0 });
});

test('a shared best defence names every club that has played', () => {
  const standings = [
    aRow('celtic', { won: 1, goalsAgainst: 1 }),
    aRow('hearts', { drawn: 1, goalsAgainst: 1 }),
    aRow('dundee', { lost: 1, goalsAgainst: 2 }),
    aRow('falkirk'),
  ];
  expect(bestDefences(division({ standings })).map((row) => row.clubId)).toEqual([
    'celtic',
    'hearts',
  ]);
});

test('level scorers share a rank, and those past the tenth are counted', () => {
  const scorers = [2, 9, 7, 7, 6, 5, 5, 5, 4, 3, 2, 2, 1].map((goals, index) => ({
    playerName: `Player ${index}`,
    goals,
  }));
  const { listed, alsoLevel } = topScorers(division({ scorers }));
  expect(listed.map(({ rank, isShared }) => `${isShared ? '=' : ''}${rank}`).join(' ')).toBe(
    '1 =2 =2 4 =5 =5 =5 8 9 =10',
  );
  expect(alsoLevel).toBe(2);
});

test('the top six have five gaps', () => {
  const standings = [30, 22, 22, 19, 18, 10, 9].map((points, index) =>
    aRow(`club-${index}`, { points }),
  );
  expect(topSixGaps(division({ standings })).map(({ gap }) => gap)).toEqual([8, 0, 3, 1, 8, null]);
});

test('ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 21].map(ordinal).join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 21st');
});

test.each([
  ['brora-rangers', undefined, 'Brora Rangers', 'BR'],
  ['constructor', undefined, 'Constructor', 'CO'],
  ['x1', 'Динамо Київ', 'Динамо Київ', 'ДК'],
])('the unknown club %s gets a name and initials', (id, feedName, name, code) => {
  expect(identifyClub(id, feedName)).toMatchObject({ name, code, badgeAsset: null });
});
