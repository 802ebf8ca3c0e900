import { resolveWidget } from '@/features/widgets/services/lookup';

import { clubIdsOf } from '../../support/builders';
import { DAY, NOW, aCatalogue, aSnapshot, replacing } from './support';

const tables = { prem: aSnapshot('prem'), champ: aSnapshot('champ'), l1: aSnapshot('l1') };

function show(size, options, { catalogue = aCatalogue(), snapshots = tables } = {}) {
  const widget = resolveWidget(catalogue, snapshots, size, options, NOW);
  const { rows } = widget.table;
  const marked = rows.filter((row) => row.marked).map((row) => row.position);
  return { ...widget, positions: rows.map((row) => row.position), marked };
}

const run = (first, count) => Array.from({ length: count }, (_, index) => first + index);

test('acceptance check 10: a large widget centred on 10th shows rows 1–12 with no badges', () => {
  const widget = show('large', { mode: 'team', clubId: clubIdsOf('prem')[9], showBadges: false });
  expect(widget).toMatchObject({ positions: run(1, 12), marked: [10], showBadges: false });
});

describe.each([
  ['prem', 'small', 3, [1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 10]],
  ['prem', 'medium', 6, [1, 1, 1, 2, 3, 4, 5, 6, 7, 7, 7, 7]],
  ['prem', 'large', 12, [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
  ['champ', 'small', 3, [1, 1, 2, 3, 4, 5, 6, 7, 8, 8]],
  ['champ', 'medium', 6, [1, 1, 1, 2, 3, 4, 5, 5, 5, 5]],
  ['champ', 'large', 10, [1, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
])('%s, %s', (divisionId, size, rowCount, firstPositions) => {
  test('centres on a club in every position, clamped to the ends', () => {
    expect(
      clubIdsOf(divisionId).map((clubId) => show(size, { mode: 'team', clubId })),
    ).toMatchObject(
      firstPositions.map((first, index) => ({
        divisionId,
        positions: run(first, rowCount),
        marked: [index + 1],
      })),
    );
  });

  test('shows the top wherever the club is', () => {
    const clubId = clubIdsOf(divisionId)[8];
    expect(show(size, { divisionId, mode: 'top', clubId }).positions).toEqual(run(1, rowCount));
  });
});

describe('the club', () => {
  const catalogue = aCatalogue({ mode: 'team', favouriteClubId: 'morton' });

  test('is the favourite when none is chosen', () => {
    expect(show('small', {}, { catalogue })).toMatchObject({ divisionId: 'champ', marked: [6] });
  });

  test('is the favourite when the widget says so, over a default team', () => {
    const withTeam = { catalogue: aCatalogue({ clubId: 'celtic', favouriteClubId: 'morton' }) };
    expect(show('small', { mode: 'team' }, withTeam).divisionId).toBe('prem');
    expect(show('small', { mode: 'team', clubId: null }, withTeam).divisionId).toBe('champ');
  });

  test.each([null, 'third-lanark'])(
    'gives way to the top of the division when it is %s',
    (clubId) => {
      const widget = show('small', { divisionId: 'l1', mode: 'team', clubId });
      expect(widget).toMatchObject({ divisionId: 'l1', positions: [1, 2, 3], marked: [] });
    },
  );

  test("is centred when it is the widget's only option, though the default is the top", () => {
    expect(show('small', { clubId: 'hearts' }).positions).toEqual([5, 6, 7]);
  });

  test("does not override a division that is the widget's only option", () => {
    expect(show('small', { divisionId: 'l1' }, { catalogue }).divisionId).toBe('l1');
  });
});

describe('a promoted club that two tables list', () => {
  const clubIds = replacing('prem', 'dundee', 'morton');
  const linkWith = (prem, champ) =>
    show(
      'small',
      { divisionId: 'champ', mode: 'team', clubId: 'morton' },
      {
        snapshots: {
          prem: aSnapshot('prem', { clubIds, ...prem }),
          champ: aSnapshot('champ', champ),
        },
      },
    ).link;

  test('is followed to the later season', () => {
    const link = linkWith({ season: '2027-28', fetchedAt: NOW - DAY }, { season: '2026-27' });
    expect(link).toBe('stramash://tables/prem');
  });

  test('is followed to the table that changed last, which a 304 does not alter', () => {
    expect(linkWith({ fetchedAt: NOW - 1 }, { changedAt: NOW - DAY })).toBe(
      'stramash://tables/prem',
    );
    expect(linkWith({ changedAt: NOW - DAY }, {})).toBe('stramash://tables/champ');
  });
});
