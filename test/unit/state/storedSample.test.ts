import sample from '../../stored/v1.json';
import { faultyStorage, launched } from '../../support/runtimeHarness';

// The sample is what format 1 left on phones, key by key. Never edit it: a new format adds its own.

const open = (items) => launched({ storage: faultyStorage(items) });
const omitting = (prefix) =>
  Object.fromEntries(Object.entries(sample).filter(([key]) => !key.startsWith(prefix)));

test('format 1 settings, picks and widgets open whole, and opening changes nothing', async () => {
  const app = await open(sample);
  expect(app.settings.getState()).toMatchObject({
    favouriteClubId: 'hearts',
    onboarded: true,
    theme: 'dark',
  });
  expect(['prem', 'champ', 'l1', 'l2'].map((id) => app.picks(id))).toEqual([
    { r2g1: 'A', r2g2: 'D', r3g0: 'H' },
    { r3g1: 'D' },
    { r3g2: 'A' },
    { r3g3: 'H' },
  ]);
  expect(app.predictions.getState().picks.l2.get('r3g3').updatedAt).toBe(
    '2026-08-08T14:20:00.000Z',
  );
  const look = { mode: 'top', showBadges: false };
  expect(app.widgets.getState()).toMatchObject({
    defaults: { divisionId: 'champ', clubId: 'dundee', ...look },
    placed: [{ widgetId: '17', size: 'large', divisionId: 'l2', clubId: 'auchenshoogle', ...look }],
  });
  expect(Object.fromEntries(app.storage.items)).toEqual(sample);
});

test.each([
  ['entries', omitting('spare:')],
  ['spares', omitting('standings:')],
])('format 1 tables open whole from their %s', async (_name, items) => {
  const { cached, clubDivisions } = (await open(items)).league.getState();
  const { prem, champ, l1, l2 } = cached;
  const sizes = [prem, champ, l1, l2].map(({ data }) =>
    [data.standings, data.fixtures, data.scorers].map(({ length }) => length).join(),
  );
  expect(sizes).toEqual(['12,18,1', '10,15,1', '10,15,0', '10,15,1']);
  expect(prem).toMatchObject({
    fetchedAt: Date.parse('2026-08-08T14:30Z'),
    changedAt: Date.parse('2026-08-08T14:20Z'),
    standingsEtag: JSON.parse(sample['standings:prem']).etag,
  });
  expect(prem.data.standings[0]).toMatchObject({ clubId: 'celtic', played: 2, points: 6 });
  expect(prem.data.fixtures.slice(7, 9)).toMatchObject([
    { status: 'live', homeGoals: 2, awayGoals: 0 },
    { status: 'postponed' },
  ]);
  expect(champ.data).toMatchObject({
    season: '2026-27',
    scorers: [{ playerName: 'Seán Ó Dálaigh' }],
  });
  expect([l1.data.season, l1.data.standings[9].points]).toEqual([null, -12]);
  expect(l2.data.standings.map(({ clubName }) => clubName)).toContain('Auchenshoogle Rovers');
  expect(clubDivisions.get('auchenshoogle')).toBe('l2');
});
