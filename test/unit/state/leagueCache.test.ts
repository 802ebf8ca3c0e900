import { feedFiles, finished, MINUTE } from '../../support/feedSamples';
import { controlTheClock, launched, launchedWithTable, wait } from '../../support/runtimeHarness';

controlTheClock();

let app, before;

beforeEach(async () => {
  app = await launchedWithTable();
  app.pick('r3g0', 'D');
  app.settings.getState().update({ theme: 'dark' });
  await app.sync.fetchQuietly('l2');
  before = app.league.getState().cached;
  await wait(MINUTE);
  app.feed.publish('prem', feedFiles('prem', { games: { r2g0: finished(4, 0) } }));
});

/** Lets that many writes or removals through, and then none, as if the app had been killed. */
function dieAfter(writes) {
  app.storage.before = () => writes-- <= 0 && new Promise(() => {});
}

test('each file is a CacheEntry under its own key, with the format version', () => {
  for (const file of ['standings', 'fixtures']) {
    expect(JSON.parse(app.storage.items.get(`${file}:prem`))).toMatchObject({
      version: 1,
      key: `${file}:prem`,
      fetchedAt: '2026-08-06T14:00:00.000Z',
      payload: feedFiles()[file],
      etag: expect.stringMatching(/^".+"$/),
    });
  }
});

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'new'],
  [3, 'new'],
])('killed after %i writes, the app opens on the whole %s table', async (writes, which) => {
  dieAfter(writes);
  void app.sync.pull('prem');
  await wait();
  expect(app.activity().isPulling).toBe(false);

  const reopened = await app.restart();
  expect(reopened.cached()).toEqual(which === 'old' ? before.prem : app.cached());
  expect(reopened.picks()).toEqual({ r3g0: 'D' });
  await reopened.sync.pull('prem');
  expect((await reopened.restart()).cached().data).toEqual(app.cached().data);
});

describe.each([
  ['cut short', (text) => text.slice(0, 50)],
  ['null', () => 'null'],
  ['of the wrong shape', (text) => text.replaceAll('"divisionId"', '"division"')],
  ['wrongly dated', (text) => text.replace('2026-08-06T', 'soon')],
])('a stored entry that is %s', (_name, corrupt) => {
  const spoil = (key) => app.storage.items.set(key, corrupt(app.storage.items.get(key)));
  const keys = ['standings:prem', 'fixtures:prem', 'spare:prem'];

  test.each(keys)('at %s loses nothing', async (key) => {
    spoil(key);
    const reopened = await app.restart();
    expect(reopened.league.getState().cached).toEqual(before);
    expect(reopened.picks()).toEqual({ r3g0: 'D' });
  });

  test('in every copy loses that table alone, until the next fetch', async () => {
    keys.forEach(spoil);
    const reopened = await app.restart();
    expect(reopened.league.getState().cached).toEqual({ l2: before.l2 });
    expect(await reopened.sync.pull('prem')).toBe('updated');
    expect(reopened.picks()).toEqual({ r3g0: 'D' });
  });
});

test('a failed write still shows the new table, and even a 304 then stores it', async () => {
  app.storage.refuse('set');
  expect(await app.sync.pull('prem')).toBe('updated');
  expect((await app.restart()).cached()).toEqual(before.prem);
  app.storage.recover();
  expect(await app.sync.pull('prem')).toBe('unchanged');
  expect((await app.restart()).cached()).toEqual(app.cached());
});

test('with storage unreadable, the app still starts and fetches', async () => {
  app.storage.refuse('get');
  const next = await launched(app);
  expect(next.league.getState().cached).toEqual({});
  expect(await next.sync.pull('prem')).toBe('updated');
  expect((await next.restart()).picks()).toEqual({ r3g0: 'D' });
});

test('a cache in a newer format is neither read nor written over', async () => {
  app.storage.items.set('standings:prem', '{"version":2}');
  const stored = new Map(app.storage.items);
  const reopened = await app.restart();
  expect(reopened.cached()).toBeUndefined();
  expect(await reopened.sync.pull('prem')).toBe('updated');
  expect(reopened.storage.items).toEqual(stored);
});

test('Clear cache removes every table, even one being written, and nothing else', async () => {
  app.storage.before = () => new Promise((resolve) => setTimeout(resolve, 100));
  void app.sync.pull('prem');
  await wait(150);
  void app.sync.clearCache();
  await wait(MINUTE);
  expect(app.league.getState().cached).toEqual({});
  expect([...app.storage.items.keys()].sort()).toEqual(['predictions:prem', 'settings']);
});

test('Clear cache says whether storage let go', async () => {
  const app = await launchedWithTable();
  app.storage.refuse('remove');
  expect(await app.sync.clearCache()).toBe(false);
  app.storage.recover();
  expect(await app.sync.clearCache()).toBe(true);
});
