import { divisionsOfClubs, hasNewClubs } from '@/league/membership';
import { assembleDivision } from '@/league/ranking';

import { aRow, clubIdsOf } from '../../support/builders';

const table = (divisionId, clubIds, season) =>
  assembleDivision(divisionId, { season, standings: clubIds.map((id) => aRow(id)), fixtures: [] });

test('with no tables, all 42 clubs are in their bundled divisions', () => {
  const divisions = divisionsOfClubs([]);
  expect(divisions.size).toBe(42);
  expect(divisions.get('celtic')).toBe('prem');
});

test('a table overrides the bundled division, and adds unknown clubs', () => {
  const divisions = divisionsOfClubs([{ data: table('l2', ['celtic', 'brora']), changedAt: 1 }]);
  expect(['celtic', 'brora', 'hearts'].map((id) => divisions.get(id))).toEqual([
    'l2',
    'l2',
    'prem',
  ]);
});

test.each([
  ['the later season', ['2026-27', 9], ['2027-28', 1]],
  ['the later change within a season', ['2026-27', 1], ['2026-27', 2]],
  ['the later change where one season is spelt two ways', ['2026/2027', 1], ['2026-27', 2]],
  ['the later change where a season is not named', ['2026-27', 1], [null, 2]],
])('of two tables that list a club, %s wins', (_name, loser, winner) => {
  const dated = (id, [season, changedAt]) => ({ data: table(id, ['dundee'], season), changedAt });
  const tables = [dated('l1', loser), dated('champ', winner)];
  expect(divisionsOfClubs(tables).get('dundee')).toBe('champ');
  expect(divisionsOfClubs(tables.reverse()).get('dundee')).toBe('champ');
});

test('a set of clubs is compared with the last table, or else with the bundled one', () => {
  const bundled = table('prem', clubIdsOf('prem').reverse());
  const changed = table('prem', ['brora', ...clubIdsOf('prem').slice(1)]);
  expect(hasNewClubs(undefined, bundled)).toBe(false);
  expect(hasNewClubs(undefined, changed)).toBe(true);
  expect(hasNewClubs(changed, changed)).toBe(false);
  expect(hasNewClubs(changed, bundled)).toBe(true);
});
