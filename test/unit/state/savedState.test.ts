import fc from 'fast-check';

import { MINUTE } from '../../support/feedSamples';
import {
  controlTheClock,
  faultyStorage,
  launch,
  launched,
  wait,
} from '../../support/runtimeHarness';

controlTheClock();

let app;

beforeEach(async () => {
  app = await launched();
  app.pick('r2g0', 'H');
  app.pick('r2g1', 'D');
  app.pick('r2g0', 'A', 'l2');
  app.settings.getState().update({ favouriteClubId: 'hearts', onboarded: true });
  await wait();
});

test('a fresh install has the defaults, and writes nothing', async () => {
  const { settings, widgets, storage } = await launched();
  await wait(MINUTE);
  expect(settings.getState()).toMatchObject({
    favouriteClubId: null,
    onboarded: false,
    theme: 'system',
  });
  expect(widgets.getState()).toMatchObject({
    defaults: { divisionId: 'prem', mode: 'team', clubId: null, showBadges: true },
    placed: [],
  });
  expect(storage.items.size).toBe(0);
});

describe('picks', () => {
  test('another outcome replaces a pick, and the same one clears it', async () => {
    app.pick('r2g0', 'A');
    app.pick('r2g1', 'D');
    expect(app.picks()).toEqual({ r2g0: 'A' });
    await wait();
    expect((await app.restart()).picks()).toEqual({ r2g0: 'A' });
  });

  test('clear and reset leave other divisions alone', async () => {
    const { picks, clear, reset } = app.predictions.getState();
    clear('prem', ['r2g0', 'r9g9']);
    expect(app.picks()).toEqual({ r2g1: 'D' });
    reset('prem');
    expect(app.predictions.getState().picks.l2).toBe(picks.l2);
    await wait();
    const reopened = await app.restart();
    expect([reopened.picks(), reopened.picks('l2')]).toEqual([{}, { r2g0: 'A' }]);
  });

  test('a burst is written once, after the task that made it', async () => {
    app.storage.before = jest.fn();
    for (let game = 0; game < 50; game++) await app.pick(`r3g${game}`, 'H');
    expect(app.storage.before).not.toHaveBeenCalled();
    await wait();
    expect(app.storage.before.mock.calls).toEqual([['set', 'predictions:prem']]);
  });

  test('leaving the app writes without waiting for a timer', async () => {
    app.pick('r3g0', 'H');
    app.sync.setForeground(false);
    jest.clearAllTimers();
    await wait();
    expect((await app.restart()).picks().r3g0).toBe('H');
  });

  test('any fixture id is only text', async () => {
    app.pick('__proto__', 'H', 'l1');
    await wait();
    const { picks } = (await app.restart()).predictions.getState();
    expect([...picks.l1.keys()]).toEqual(['__proto__']);
  });
});

test('widget options persist, and repeating them wakes no subscriber', async () => {
  const { updateDefaults, setPlaced, defaults } = app.widgets.getState();
  const placed = () => [{ widgetId: '7', size: 'large', ...defaults }];
  const subscriber = jest.fn();
  app.widgets.subscribe(subscriber);
  for (let repeat = 0; repeat < 3; repeat++) {
    updateDefaults({ showBadges: false });
    setPlaced(placed());
  }
  expect(subscriber).toHaveBeenCalledTimes(2);
  await wait();
  expect((await app.restart()).widgets.getState()).toMatchObject({
    defaults: { ...defaults, showBadges: false },
    placed: placed(),
  });
});

function makeChanges(next) {
  next.pick('r2g0', 'H');
  next.pick('r3g0', 'A');
  next.settings.getState().update({ theme: 'light' });
}

function expectChangesOnTop(next) {
  expect(next.picks()).toEqual({ r2g0: 'H', r2g1: 'D', r3g0: 'A' });
  expect(next.settings.getState()).toMatchObject({ favouriteClubId: 'hearts', theme: 'light' });
}

test('changes made before hydration are kept on top of what was stored', async () => {
  app.storage.before = () => new Promise((resolve) => setTimeout(resolve, 500));
  const next = launch(app);
  makeChanges(next);
  expect(next.picks()).toEqual({ r2g0: 'H', r3g0: 'A' });
  await wait(MINUTE);
  expectChangesOnTop(next);
  expectChangesOnTop(await next.restart());
});

test('after a failed read nothing is overwritten, and changes merge once it works', async () => {
  const stored = new Map(app.storage.items);
  app.storage.refuse('get');
  const next = await launched(app);
  expect(next.notices).toEqual([]);
  makeChanges(next);
  await wait(2000);
  expect(app.storage.items).toEqual(stored);
  expect(next.notices).toContainEqual({ kind: 'saveFailed' });

  app.storage.recover();
  await wait(MINUTE);
  expectChangesOnTop(await next.restart());
});

test('a read that fails just once does not show', async () => {
  const failed = new Set();
  app.storage.before = (_name, key) => !failed.has(key) && failed.add(key) && Promise.reject();
  const next = await launched(app);
  expect(failed).toContain('settings');
  expect(next.settings.getState().onboarded).toBe(true);
});

test.each([
  ['by itself', 2000, () => {}],
  [
    'on leaving the app, once the timed retries are spent',
    MINUTE,
    () => app.sync.setForeground(false),
  ],
])('a failed save is announced once, and retried %s', async (_name, outage, nudge) => {
  app.storage.refuse('set');
  app.pick('r3g0', 'A');
  await wait(outage);
  expect(app.notices).toEqual([{ kind: 'saveFailed' }]);
  app.storage.recover();
  nudge();
  await wait(MINUTE);
  expect((await app.restart()).picks()).toEqual({ r2g0: 'H', r2g1: 'D', r3g0: 'A' });
  expect(jest.getTimerCount()).toBe(0);
});

test('picks and settings in a newer format are left as they are, and the fan is told', async () => {
  const newer = { settings: '{"version":2,"look":"x"}', 'predictions:prem': '{"version":2}' };
  const next = await launched({ storage: faultyStorage(newer) });
  makeChanges(next);
  await wait(MINUTE);
  expect(next.picks()).toEqual({ r2g0: 'H', r3g0: 'A' });
  expect(Object.fromEntries(next.storage.items)).toEqual(newer);
  expect(next.notices).toContainEqual({ kind: 'saveFailed' });
});

test('a corrupt pick, setting or document costs only itself', async () => {
  const { items } = app.storage;
  items.set('predictions:prem', items.get('predictions:prem').replace('"H"', '"X"'));
  items.set('settings', items.get('settings').replace('"system"', '7'));
  items.set('widgets', '{"version":1,"defa');
  const reopened = await app.restart();
  expect([reopened.picks(), reopened.picks('l2')]).toEqual([{ r2g1: 'D' }, { r2g0: 'A' }]);
  expect(reopened.settings.getState()).toMatchObject({
    favouriteClubId: 'hearts',
    theme: 'system',
  });
  expect(reopened.widgets.getState().defaults.mode).toBe('team');
});

test('whatever storage refuses and when, every pick is there once it recovers', async () => {
  const step = fc.record({ refused: fc.constantFrom('get', 'set', null), pause: fc.nat(7000) });
  const property = fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
    const storage = faultyStorage(Object.fromEntries(app.storage.items));
    const next = launch({ feed: app.feed, storage });
    const expected = app.picks();
    for (const [game, { refused, pause }] of steps.entries()) {
      storage.refuse(refused);
      next.pick(`r3g${game}`, 'H');
      expected[`r3g${game}`] = 'H';
      await wait(pause);
    }
    storage.recover();
    await wait(MINUTE);
    expect((await next.restart()).picks()).toEqual(expected);
  });
  await fc.assert(property, { seed: 3, numRuns: 30 });
});
