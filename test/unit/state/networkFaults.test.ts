import { setTimeout as sleep } from 'node:timers/promises';

import { feedFiles, finished } from '../../support/feedSamples';
import { controlTheClock, launchedWithTable, wait } from '../../support/runtimeHarness';
import { loopbackFeed } from '../../support/scriptedFeed';

controlTheClock();

let app, before;

// Each test starts with a table, two picks, and a newer table waiting on a real server.
beforeEach(async () => {
  app = await launchedWithTable({ feed: await loopbackFeed() });
  app.pick('r2g0', 'H');
  app.pick('r3g0', 'D');
  before = app.cached();
  app.feed.publish('prem', feedFiles('prem', { games: { r2g0: finished(0, 2) } }));
});
afterEach(() => app.feed.close());

async function requestsArrive(count) {
  while (app.feed.requests.length < count) await sleep(5);
}

async function expectNothingLost(pull) {
  expect(await pull).toBe('failed');
  expect(app.cached()).toBe(before);
  expect(app.activity()).toEqual({ isFetching: false, isPulling: false, lastFetchFailed: true });
  expect(app.notices).toEqual([{ kind: 'pulled', divisionId: 'prem', outcome: 'failed' }]);
  const reopened = await app.restart();
  expect(reopened.cached()).toEqual(before);
  expect(reopened.picks()).toEqual({ r2g0: 'H', r3g0: 'D' });
}

async function expectRecovery() {
  app.feed.misbehave = null;
  expect(await app.sync.pull('prem')).toBe('updated');
  expect(app.activity().lastFetchFailed).toBe(false);
  expect(app.picks()).toEqual({ r3g0: 'D' });
}

const refuse =
  (status, file = '') =>
  (response, _reply, path) =>
    path.includes(file) && response.writeHead(status).end();

test.each([
  ['a 500', refuse(500)],
  ['a 404', refuse(404)],
  ['a 429', refuse(429)],
  ['the standings alone failing', refuse(500, 'standings')],
  ['the fixtures alone failing', refuse(500, 'fixtures')],
  ['a 200 with HTML', (response) => response.end('<!doctype html><h1>Stadium Wi-Fi</h1>')],
  ['a dropped connection', (response) => response.destroy()],
  [
    'a cut-off body',
    (response, { body }) => void response.write(body.slice(0, 99), () => response.destroy()),
  ],
])('survives %s', async (_name, misbehave) => {
  app.feed.misbehave = misbehave;
  await expectNothingLost(app.sync.pull('prem'));
  await expectRecovery();
});

test.each([
  ['no answer', () => {}],
  ['a body that stalls', (response, { body }) => void response.write(body.slice(0, 99))],
])('gives up on %s after 10 s, and hangs up', async (_name, stall) => {
  const hangUps = [];
  app.feed.misbehave = (response, reply) => {
    hangUps.push(new Promise((resolve) => response.on('close', resolve)));
    stall(response, reply);
  };
  const pull = app.sync.pull('prem');
  await requestsArrive(2);
  await wait(9_999);
  expect(app.activity().isPulling).toBe(true);
  await wait(1);
  await expectNothingLost(pull);
  await Promise.all(hangUps);
  await expectRecovery();
});

test('survives a refused connection', async () => {
  await app.feed.close();
  await expectNothingLost(app.sync.pull('prem'));
  await app.feed.reopen();
  await expectRecovery();
});

test('a 304 with nothing cached fails that division alone', async () => {
  app.feed.misbehave = refuse(304, 'l2');
  const outcomes = await Promise.all([app.sync.pull('l2'), app.sync.pull('prem')]);
  expect(outcomes).toEqual(['failed', 'updated']);
  expect(app.cached('l2')).toBeUndefined();
  app.feed.misbehave = null;
  expect(await app.sync.pull('l2')).toBe('updated');
});

test('50 rapid pulls make one request a file, and one notice', async () => {
  const outcomes = await Promise.all(Array.from({ length: 50 }, () => app.sync.pull('prem')));
  expect(new Set(outcomes)).toEqual(new Set(['updated']));
  expect(app.feed.requests).toHaveLength(2);
  expect(app.notices).toEqual([{ kind: 'pulled', divisionId: 'prem', outcome: 'updated' }]);
  expect(app.activity().isPulling).toBe(false);
});

/** Starts a Premiership pull whose replies wait at the server until `release`. */
async function heldPull() {
  const held = [];
  app.feed.misbehave = (response, { status, headers, body }) =>
    held.push(() => response.writeHead(status, headers).end(body));
  const pull = app.sync.pull('prem');
  await requestsArrive(2);
  app.feed.misbehave = null;
  return { pull, release: () => held.forEach((send) => send()) };
}

test('after a switch mid-request, the spinner and the reply stay with their division', async () => {
  const leave = app.sync.watch('prem');
  const { pull, release } = await heldPull();
  leave();
  app.sync.watch('l1');
  expect(app.activity('l1')).toMatchObject({ isFetching: true, isPulling: false });
  await app.sync.fetchQuietly('l1');
  expect(app.activity('prem').isPulling).toBe(true);

  release();
  expect(await pull).toBe('updated');
  expect(app.cached('l1').data.standings).toHaveLength(10);
  expect(app.cached('prem').data.standings).toHaveLength(12);
});

test('Clear cache mid-request ends the spinner, discards the reply and keeps picks', async () => {
  const { pull, release } = await heldPull();
  await app.sync.clearCache();
  expect(app.activity().isPulling).toBe(false);
  release();
  expect(await pull).toBe('discarded');
  expect(app.cached()).toBeUndefined();
  expect([...app.storage.items.keys()]).toEqual(['predictions:prem']);
  expect(app.picks()).toEqual({ r2g0: 'H', r3g0: 'D' });
  expect(app.notices).toEqual([]);
  await expectRecovery();
});
