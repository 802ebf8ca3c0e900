import { isStale } from '@/league/freshness';

import { feedFiles, HOUR, KICKOFF, live, MINUTE } from '../../support/feedSamples';
import { controlTheClock, launch, launchedWithTable, wait } from '../../support/runtimeHarness';

controlTheClock();

let app;
beforeEach(async () => (app = await launchedWithTable()));

const reconnect = () => [false, true].forEach((isOnline) => app.setOnline(isOnline));
const comeBack = () => [false, true].forEach((isOpen) => app.sync.setForeground(isOpen));
const startMatch = () => {
  jest.setSystemTime(KICKOFF);
  app.feed.publish('prem', feedFiles('prem', { games: { r2g0: live(0, 0) } }));
};

test.each([
  ['launch', () => launch(app).sync.watch('prem')],
  ['coming to the foreground', comeBack],
  ['reconnecting', reconnect],
  ['returning from another division', () => app.sync.watch('l1')()],
])('%s follows the five-minute rule', async (_name, trigger) => {
  app.sync.watch('prem');
  await wait(5 * MINUTE);
  trigger();
  await wait(MINUTE);
  expect(app.feed.fetchesOf('prem')).toBe(0);
  trigger();
  await wait();
  expect(app.feed.fetchesOf('prem')).toBe(1);
});

test('the latest of overlapping watchers wins, in whatever order they leave', async () => {
  const divisions = ['prem', 'champ', 'l1'];
  async function fetchedOnReturn() {
    app.sync.setForeground(false);
    await wait(6 * 60_000);
    app.feed.requests.length = 0;
    app.sync.setForeground(true);
    await wait();
    return divisions.filter((id) => app.feed.fetchesOf(id) > 0);
  }
  const [leavePrem, leaveChamp, leaveL1] = divisions.map(app.sync.watch);
  leaveChamp();
  leaveChamp();
  expect(await fetchedOnReturn()).toEqual(['l1']);
  leaveL1();
  expect(await fetchedOnReturn()).toEqual(['prem']);
  leavePrem();
  expect(await fetchedOnReturn()).toEqual([]);
});

test.each([
  ['with no watcher', (leave) => leave()],
  ['in the background', () => app.sync.setForeground(false)],
  ['offline', () => app.setOnline(false)],
])('no timer runs %s', async (_name, stop) => {
  startMatch();
  const leave = app.sync.watch('prem');
  await wait();
  expect(jest.getTimerCount()).toBe(1);
  stop(leave);
  expect(jest.getTimerCount()).toBe(0);
});

test('offline, only a pull tries', async () => {
  app.setOnline(false);
  app.sync.watch('l2');
  expect(await app.sync.fetchQuietly('l2')).toBe('failed');
  expect([app.feed.requests, app.notices]).toEqual([[], []]);
  expect(await app.sync.pull('l2')).toBe('updated');
});

test('a request left hanging from before a reconnection is followed by a fresh one', async () => {
  app.feed.hold();
  app.sync.watch('l2');
  await wait(1000);
  app.feed.recover();
  reconnect();
  await wait(10_000);
  expect(app.feed.fetchesOf('l2')).toBe(2);
  expect(app.cached('l2').data.standings).toHaveLength(10);
});

test('Clear cache fetches the division on screen again', async () => {
  app.sync.watch('prem');
  await app.sync.clearCache();
  await wait();
  expect(app.feed.requests.map(({ status }) => status)).toEqual([200, 200]);
});

test('a match that the feed never finishes is polled for four hours, and no longer', async () => {
  startMatch();
  app.sync.watch('prem');
  await wait(6 * HOUR);
  expect(app.feed.fetchesOf('prem')).toBe(241);
});

describe('a clock set back', () => {
  test('makes the table stale and due, and one fetch mends it', async () => {
    const looksStale = () => isStale(app.cached().data, app.cached().fetchedAt, Date.now());
    app.pick('r2g0', 'H');
    jest.setSystemTime(Date.now() - 3 * HOUR);
    expect(looksStale()).toBe(true);
    app.sync.watch('prem');
    await wait(HOUR);
    expect([looksStale(), app.feed.fetchesOf('prem')]).toEqual([false, 1]);
    expect(app.picks()).toEqual({ r2g0: 'H' });
  });

  test('neither stalls nor hurries polling', async () => {
    startMatch();
    app.sync.watch('prem');
    await wait();
    jest.setSystemTime(KICKOFF - HOUR);
    await wait(3 * MINUTE);
    expect(app.feed.fetchesOf('prem')).toBe(4);
  });
});

describe('failure notices', () => {
  const kinds = () => app.notices.map(({ kind }) => kind);
  beforeEach(async () => {
    await wait(6 * MINUTE);
    app.feed.fail();
  });

  test('one for each run of automatic failures, and one for every failed pull', async () => {
    app.sync.watch('prem');
    await wait();
    comeBack();
    await wait();
    expect(app.notices).toEqual([{ kind: 'autoRefreshFailed', divisionId: 'prem' }]);
    await app.sync.pull('prem');
    await app.sync.pull('prem');

    app.feed.recover();
    comeBack();
    await wait(6 * MINUTE);
    app.feed.fail();
    comeBack();
    await wait();
    expect(kinds()).toEqual(['autoRefreshFailed', 'pulled', 'pulled', 'autoRefreshFailed']);
  });

  test('one for an automatic fetch that a pull joined', async () => {
    app.sync.watch('prem');
    await app.sync.pull('prem');
    expect(kinds()).toEqual(['pulled']);
  });

  test('none for a quiet fetch, or for a division that the fan has left', async () => {
    app.sync.watch('prem')();
    await app.sync.fetchQuietly('l1');
    await wait();
    expect(app.activity().lastFetchFailed).toBe(true);
    expect(kinds()).toEqual([]);
  });
});
