import { DIVISION_IDS } from '@/league/types';

import { clubIdsOf } from '../../support/builders';
import { feedFiles, finished, live, MINUTE } from '../../support/feedSamples';
import { controlTheClock, launch, launchedWithTable, wait } from '../../support/runtimeHarness';

controlTheClock();

let app;
beforeEach(async () => (app = await launchedWithTable()));

const withGames = (games) => feedFiles('prem', { games });
const oneResult = () => withGames({ r2g0: finished(3, 0) });
const fixture = (id) => app.cached().data.fixtures.find((each) => each.id === id);

describe('identity', () => {
  test('a 304 moves fetchedAt alone, in storage too', async () => {
    const before = app.league.getState();
    await wait(MINUTE);
    expect(await app.sync.pull('prem')).toBe('unchanged');
    expect(app.feed.requests.map(({ status }) => status)).toEqual([304, 304]);
    expect(app.cached()).toEqual({ ...before.cached.prem, fetchedAt: Date.now() });
    expect(app.cached().data).toBe(before.cached.prem.data);
    expect(app.league.getState().clubDivisions).toBe(before.clubDivisions);
    expect((await app.restart()).cached()).toEqual(app.cached());
  });

  test('a goal replaces only its fixture and the rows that it changes', async () => {
    app.feed.publish('prem', withGames({ r2g0: live(1, 0) }));
    await app.sync.pull('prem');
    const old = app.cached().data;
    await wait(MINUTE);
    app.feed.publish('prem', withGames({ r2g0: live(2, 0) }));
    await app.sync.pull('prem');

    const { data, changedAt } = app.cached();
    const replaced = (list) => data[list].filter((item) => !old[list].includes(item));
    const { homeId, awayId } = fixture('r2g0');
    expect(replaced('standings').map(({ clubId }) => clubId)).toEqual([homeId, awayId]);
    expect(replaced('fixtures')).toEqual([fixture('r2g0')]);
    expect(data.scorers).toBe(old.scorers);
    expect(changedAt).toBe(Date.now());
  });

  test('a new kickoff is an update, but not a change to the table', async () => {
    const { changedAt } = app.cached();
    await wait(MINUTE);
    app.feed.publish('prem', withGames({ r3g0: { kickoff: '2026-09-01T18:45:00Z' } }));
    expect(await app.sync.pull('prem')).toBe('updated');
    expect(app.cached().changedAt).toBe(changedAt);
  });
});

test('a sync deletes picks on its own finished or removed fixtures, and no others', async () => {
  for (const id of ['r2g0', 'r2g1', 'r2g2', 'r2g3', 'r2g4']) app.pick(id, 'A');
  app.pick('r1g0', 'H', 'l1');
  app.feed.publish(
    'prem',
    withGames({
      r2g0: finished(1, 1),
      r2g1: null,
      r2g2: live(0, 0),
      r2g3: { status: 'postponed' },
      r2g4: { kickoff: '2026-12-01T19:45:00Z' },
    }),
  );
  await app.sync.fetchQuietly('prem');
  const reopened = await app.restart();
  expect(reopened.picks()).toEqual({ r2g2: 'A', r2g3: 'A', r2g4: 'A' });
  expect(reopened.picks('l1')).toEqual({ r1g0: 'H' });
});

describe('a feed caught between two writes', () => {
  test.each(['standings', 'fixtures'])('with %s ahead is fetched once more', async (ahead) => {
    app.feed.publish('prem', { [ahead]: oneResult()[ahead] });
    const release = app.feed.hold();
    const shown = new Set();
    app.league.subscribe(({ cached }) => shown.add(cached.prem.data));
    const pull = app.sync.pull('prem');
    await wait();
    app.feed.publish('prem', oneResult());
    release();

    expect(await pull).toBe('updated');
    expect(app.feed.fetchesOf('prem')).toBe(2);
    expect([fixture('r2g0').status, app.cached().data.standings[0].played]).toEqual([
      'finished',
      2,
    ]);
    expect(shown.size).toBe(2);
  });

  test('that stays so is taken as it comes, and not asked twice again', async () => {
    app.feed.publish('prem', { fixtures: oneResult().fixtures });
    expect(await app.sync.pull('prem')).toBe('updated');
    expect(app.feed.fetchesOf('prem')).toBe(2);
    expect(await app.sync.pull('prem')).toBe('unchanged');
    expect(app.feed.fetchesOf('prem')).toBe(3);
  });
});

describe('one request in flight per key', () => {
  test('a pull joins a quiet fetch, and only then does the spinner show', async () => {
    const release = app.feed.hold();
    const quiet = app.sync.fetchQuietly('prem');
    await wait();
    expect(app.activity()).toMatchObject({ isFetching: true, isPulling: false });
    const pull = app.sync.pull('prem');
    expect(app.activity().isPulling).toBe(true);
    release();
    expect([await quiet, await pull]).toEqual(['unchanged', 'unchanged']);
    expect(app.feed.fetchesOf('prem')).toBe(1);
    expect(app.notices).toEqual([{ kind: 'pulled', divisionId: 'prem', outcome: 'unchanged' }]);
  });

  test('one file failing early does not free the other', async () => {
    app.feed.intercept = (path) =>
      path.includes('standings') ? new Response(null, { status: 500 }) : new Promise(() => {});
    void app.sync.pull('prem');
    await wait(1000);
    void app.sync.pull('prem');
    await wait(1000);
    expect(app.feed.requests).toHaveLength(2);
  });

  test('a pull after Clear cache waits out the discarded request, then asks afresh', async () => {
    const release = app.feed.hold();
    const first = app.sync.pull('prem');
    await wait();
    await app.sync.clearCache();
    const second = app.sync.pull('prem');
    await wait();
    expect(app.feed.fetchesOf('prem')).toBe(1);
    release();
    expect([await first, await second]).toEqual(['discarded', 'updated']);
  });

  test('a pull in the same tick as Clear cache is not discarded', async () => {
    void app.sync.clearCache();
    expect(await app.sync.pull('prem')).toBe('updated');
    expect((await app.restart()).cached()).toEqual(app.cached());
  });
});

test('a change in the set of clubs fetches the other three divisions, once', async () => {
  const [[down, ...prem], [up, ...champ]] = [clubIdsOf('prem'), clubIdsOf('champ')];
  const season = '2027-28';
  app.feed.publish('prem', feedFiles('prem', { season, clubIds: [up, ...prem] }));
  app.feed.publish('champ', feedFiles('champ', { season, clubIds: [down, ...champ] }));
  await app.sync.fetchQuietly('prem');
  await wait(MINUTE);
  expect(DIVISION_IDS.map(app.feed.fetchesOf)).toEqual([1, 1, 1, 1]);
  expect(app.notices).toEqual([]);
  const { clubDivisions } = (await app.restart()).league.getState();
  expect([clubDivisions.get(up), clubDivisions.get(down)]).toEqual(['prem', 'champ']);
});

describe('before hydration', () => {
  test('a pull shows its spinner at once, and sends the stored etags', async () => {
    const next = launch(app);
    const pull = next.sync.pull('prem');
    expect(next.activity().isPulling).toBe(true);
    expect(await pull).toBe('unchanged');
    expect(app.feed.requests.map(({ status }) => status)).toEqual([304, 304]);
  });

  test('Clear cache is not undone by what is then read', async () => {
    const next = launch(app);
    await next.sync.clearCache();
    expect(next.cached()).toBeUndefined();
    expect(app.storage.items.size).toBe(0);
  });
});

test('a subscriber that throws does not block the division', async () => {
  const unsubscribe = app.league.subscribe((state, previous) => {
    if (state.cached !== previous.cached) throw new Error('render fault');
  });
  app.feed.publish('prem', oneResult());
  await expect(app.sync.pull('prem')).rejects.toThrow('render fault');
  expect(app.activity().isPulling).toBe(false);
  unsubscribe();
  expect(await app.sync.pull('prem')).toBe('unchanged');
});
