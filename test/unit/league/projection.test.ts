import fc from 'fast-check';

import { biggestMovers, maximumPoints, projectTable } from '@/league/projection';
import { assembleDivision } from '@/league/ranking';

import { aFixture, aRow, clubIdsOf } from '../../support/builders';

const CLUBS = clubIdsOf('prem');
const toPicks = (pairs) =>
  new Map(pairs.map(([fixtureId, outcome]) => [fixtureId, { fixtureId, outcome }]));
const project = (content, pairs) => projectTable(assembleDivision('prem', content), toPicks(pairs));
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

// Small ranges, so that ties of every kind are common.
const aSeason = fc
  .record({
    records: fc.array(
      fc.record({
        won: fc.nat(2),
        drawn: fc.nat(2),
        goalsFor: fc.nat(1),
        goalsAgainst: fc.nat(1),
        position: fc.integer({ min: 1, max: 12 }),
      }),
      { minLength: 12, maxLength: 12 },
    ),
    games: fc.array(
      fc.record({
        sides: fc.shuffledSubarray(CLUBS, { minLength: 2, maxLength: 2 }),
        status: fc.constantFrom('scheduled', 'scheduled', 'postponed', 'live', 'finished'),
        outcome: fc.constantFrom('H', 'D', 'A'),
      }),
      { minLength: 1, maxLength: 40, size: 'max' },
    ),
    round: fc.constantFrom(20, 34),
  })
  .map(({ records, games, round }) => ({
    isSplit: round === 34,
    standings: records.map((record, index) => aRow(CLUBS[index], record)),
    fixtures: games.map(({ sides, status }, id) =>
      aFixture(...sides, { id: `${id}`, status, round }),
    ),
    picks: games.map(({ outcome }, id) => [`${id}`, outcome]),
  }));

const holds = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 1873, numRuns: 200 });
const withShuffled = (field) =>
  aSeason.chain((season) => fc.tuple(fc.constant(season), shuffled(season[field])));

test('no picks means no movement', () => {
  holds(aSeason, (season) => {
    const current = assembleDivision('prem', season).standings;
    expect(project(season, [])).toEqual(current.map((row) => ({ ...row, movement: 0 })));
  });
});

test('movements sum to zero', () => {
  holds(aSeason, (season) => {
    expect(project(season, season.picks).reduce((sum, row) => sum + row.movement, 0)).toBe(0);
  });
});

test('the order of picking does not matter', () => {
  holds(withShuffled('picks'), ([season, picks]) => {
    expect(project(season, picks)).toEqual(project(season, season.picks));
  });
});

test("the order of the feed's rows does not matter", () => {
  holds(withShuffled('standings'), ([season, standings]) => {
    expect(project({ ...season, standings }, season.picks)).toEqual(project(season, season.picks));
  });
});

test('no club crosses the split', () => {
  holds(
    aSeason.filter((season) => season.isSplit),
    (season) => {
      for (const { position, movement } of project(season, season.picks)) {
        expect(position <= 6).toBe(position + movement <= 6);
      }
    },
  );
});

describe('Celtic v Hearts, with Hearts a point ahead', () => {
  const standings = [aRow('celtic', { goalsFor: 2 }), aRow('hearts', { drawn: 1 })];
  const season = (status) => ({
    standings,
    fixtures: [aFixture('celtic', 'hearts', { id: 'g', status })],
  });

  test.each([
    [
      'H',
      { clubId: 'celtic', won: 1, points: 3, movement: 1, goalDiff: 2 },
      { lost: 1, played: 2, movement: -1 },
    ],
    [
      'D',
      { clubId: 'hearts', drawn: 2, points: 2, movement: 0 },
      { drawn: 1, played: 1, points: 1 },
    ],
    ['A', { clubId: 'hearts', won: 1, points: 4, goalDiff: 0 }, { lost: 1, played: 1, points: 0 }],
  ])('%s', (outcome, first, second) => {
    expect(project(season('scheduled'), [['g', outcome]])).toMatchObject([first, second]);
  });

  test.each([
    ['postponed', 'celtic'],
    ['live', 'hearts'],
    ['finished', 'hearts'],
  ])('a home pick on a %s game leaves %s top', (status, top) =>
    expect(project(season(status), [['g', 'H']])[0].clubId).toBe(top),
  );

  test('there is a biggest riser only once somebody rises', () => {
    expect(biggestMovers(project(season('scheduled'), []), 'up')).toEqual([]);
    const rows = project(season('scheduled'), [['g', 'H']]);
    expect(biggestMovers(rows, 'up')).toMatchObject([{ clubId: 'celtic' }]);
    expect(biggestMovers(rows, 'down')).toMatchObject([{ clubId: 'hearts' }]);
  });
});

test.each([
  ['counts all 38 games, published or not', {}, 'scheduled', [], 114],
  ['gives up a game picked as lost', {}, 'scheduled', [['g', 'A']], 111],
  ['keeps a deduction', { points: -15 }, 'scheduled', [], 99],
  ['can still win a live game that the table counts as lost', { lost: 1 }, 'live', [], 114],
  ['counts once a live game that the table leaves out', {}, 'live', [['g', 'A']], 114],
])('the maximum %s', (_, record, status, pairs, expected) => {
  const data = assembleDivision('prem', {
    standings: [aRow('celtic', record)],
    fixtures: [aFixture('celtic', 'hearts', { id: 'g', score: [0, 1], status })],
  });
  const picks = toPicks(pairs);
  expect(maximumPoints(data, picks, projectTable(data, picks)[0])).toBe(expected);
});
