import { DIVISIONS } from '@/league/divisions';
import { zoneAt } from '@/league/zones';

const SIGNS = { top: 'T', promotionPlayoff: 'p', relegationPlayoff: 'r', relegated: 'R' };

test.each([
  ['prem', 'T.........rR'],
  ['champ', 'Tppp....rR'],
  ['l1', 'Tppp....rR'],
  ['l2', 'Tppp.....r'],
])('%s has the zones %s', (divisionId, expected) => {
  const signs = Array.from(
    { length: DIVISIONS[divisionId].clubCount },
    (_, index) => SIGNS[zoneAt(divisionId, index + 1)?.kind] ?? '.',
  );
  expect(signs.join('')).toBe(expected);
});
