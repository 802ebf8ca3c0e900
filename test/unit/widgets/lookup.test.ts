import { resolveWidget } from '@/features/widgets/services/lookup';
import { statusLabel } from '@/features/widgets/services/statusLabel';

import { aFixture } from '../../support/builders';
import { MINUTE, live } from '../../support/feedSamples';
import { DAY, NOW, aCatalogue, aSnapshot, aTable, replacing } from './support';

const tableOf = (prem, { size = 'large', now = NOW } = {}) =>
  resolveWidget(aCatalogue(), { prem }, size, {}, now).table;

test('with no table, a widget still names its division and opens it', () => {
  expect(resolveWidget(aCatalogue(), {}, 'small', { divisionId: 'l2' }, NOW)).toMatchObject({
    title: 'League Two',
    link: 'stramash://tables/l2',
    table: null,
  });
});

test('a row has its badge, its figures and one spoken sentence', () => {
  const { rows } = tableOf(aSnapshot('prem'));
  expect(rows[1]).toMatchObject({
    name: 'Celtic',
    badge: 'badge_celtic',
    figures: { played: '12', won: '10', drawn: '1', lost: '1', goalDiff: '+8', points: '31' },
    summary: '2nd · 31 pts',
  });
  expect(rows[5].spoken).toBe('6th, Heart of Midlothian, 19 points, played 12, goal difference 0');
  expect(rows[11].spoken).toBe(
    '12th, St Mirren, 1 point, played 12, goal difference -12, zone: Relegated',
  );
});

test('an unknown club has initials and a name made from its id', () => {
  const clubIds = replacing('prem', 'aberdeen', 'third-lanark');
  expect(tableOf(aSnapshot('prem', { clubIds })).rows[0]).toMatchObject({
    name: 'Third Lanark',
    badge: null,
    initials: 'TL',
  });
});

test('only large shows zones and the split line', () => {
  const marks = (size) =>
    tableOf(aSnapshot('prem'), { size })
      .rows.filter((row) => row.zone || row.splitLineBelow)
      .map((row) => `${row.position} ${row.zone?.colour ?? 'line'}`);
  expect(marks('large')).toEqual(['1 zone-top', '6 line', '11 zone-risk', '12 zone-down']);
  expect(marks('medium')).toEqual([]);
});

test('after the split, seventh stays below sixth on more points', () => {
  const standings = aTable('prem').map((row) => ({ ...row, played: 36 }));
  standings[6].points = 30;
  const { rows } = tableOf(aSnapshot('prem', { standings }));
  expect(rows.slice(5, 7).map((row) => row.summary)).toEqual(['6th · 19 pts', '7th · 30 pts']);
});

test.each([
  ['live', 10 * MINUTE - 1, { live: true, stale: false }],
  ['live', 10 * MINUTE, { live: false, stale: true }],
  ['live', -1, { live: false, stale: true }],
  ['quiet', DAY - 1, { live: false, stale: false }],
  ['quiet', DAY, { live: false, stale: true }],
])('a %s table at an age of %i ms is %o', (day, age, expected) => {
  const fixtures = day === 'live' ? [aFixture('celtic', 'hearts', live(0, 0))] : [];
  expect(tableOf(aSnapshot('prem', { fixtures }), { now: NOW + age })).toMatchObject(expected);
});

test('a snapshot carries the etag and the match windows still to come', () => {
  const fixtures = [1, 23].map((round) => aFixture('celtic', 'hearts', { round }));
  expect(aSnapshot('prem', { fixtures })).toMatchObject({
    etag: '"1"',
    matchWindows: [{ start: '2027-01-02T14:00:00.000Z', end: '2027-01-02T17:00:00.000Z' }],
  });
});

test("the status gives the phone's time, and the day when it is not today", () => {
  const updatedAt = new Date(2026, 11, 26, 16, 50).getTime();
  expect(statusLabel({ updatedAt, live: true }, updatedAt)).toBe('Live 16:50');
  expect(statusLabel({ updatedAt, live: false }, updatedAt)).toBe('Updated 16:50');
  expect(statusLabel({ updatedAt, live: false }, updatedAt + DAY / 2)).toBe('26 Dec 16:50');
});
