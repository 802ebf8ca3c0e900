import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { startWidgets } from '@/features/widgets/services/startWidgets';
import { DIVISION_IDS } from '@/league/types';

import { HOUR, feedFiles, finished } from '../support/feedSamples';
import { controlTheClock, wait } from '../support/runtimeHarness';
import { launchWithWidgets } from '../unit/widgets/homeScreen';
import { replacing } from '../unit/widgets/support';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

controlTheClock();

/** A fan used the app and closed it. Hours later the system starts it again, with no UI. */
async function coldStart({ hoursLater = 1 } = {}) {
  const { feed, storage, bridge, ...earlier } = launchWithWidgets();
  startWidgets(earlier, null);
  earlier.settings.getState().update({ favouriteClubId: 'morton', theme: 'dark' });
  earlier.pick('r3g0', 'A');
  await wait(hoursLater * HOUR);
  feed.requests.length = 0;
  bridge.calls.length = 0;

  const app = launchWithWidgets({ feed, storage, bridge });
  startWidgets(app, null);
  return { ...app, runTask: defineTask.mock.lastCall[1] };
}

test('the task is defined at once, and registered for every 30 minutes', () => {
  defineTask.mockClear();
  startWidgets(launchWithWidgets(), null);
  const [name] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 30 });
});

test('it fetches every division, and ends only when slow writes are done', async () => {
  const app = await coldStart();
  app.feed.publish('prem', feedFiles('prem', { games: { r2g1: finished(4, 0) } }));
  const { writeDocument } = app.bridge;
  app.bridge.writeDocument = (...document) =>
    new Promise((resolve) => setTimeout(() => resolve(writeDocument(...document)), 1000));

  const atTheEnd = app.runTask().then((result) => ({
    result,
    leader: app.widget({ divisionId: 'prem' }).table.rows[0].spoken,
    lastCall: app.bridge.calls.at(-1),
  }));
  await wait(10_000);
  expect(await atTheEnd).toEqual({
    result: BackgroundTaskResult.Success,
    leader: expect.stringContaining('Celtic, 6 points'),
    lastCall: ['reload'],
  });
  expect(DIVISION_IDS.map(app.feed.fetchesOf)).toEqual([1, 1, 1, 1]);
});

test('a 304 renews the time', async () => {
  const app = await coldStart({ hoursLater: 25 });
  expect(await app.runTask()).toBe(BackgroundTaskResult.Success);
  expect(app.feed.requests.map(({ status }) => status)).toEqual(Array(8).fill(304));
  expect(app.widget().table).toMatchObject({ updatedAt: Date.now(), stale: false });
});

test('it fetches although the app was offline when it was suspended', async () => {
  const app = await coldStart({ hoursLater: 25 });
  app.setOnline(false);
  expect(await app.runTask()).toBe(BackgroundTaskResult.Success);
  expect(app.widget().table).toMatchObject({ updatedAt: Date.now(), stale: false });
});

function goOffline(app) {
  app.setOnline(false);
  app.feed.intercept = () => Promise.reject(new TypeError('Network request failed'));
}

test.each([
  ['a failure', (app) => app.feed.fail()],
  ['being offline', goOffline],
])('%s leaves the last table up, redrawn as stale', async (_, breakFeed) => {
  const app = await coldStart({ hoursLater: 25 });
  await wait();
  app.bridge.calls.length = 0;
  breakFeed(app);
  expect(await app.runTask()).toBe(BackgroundTaskResult.Failed);
  expect(app.bridge.calls).toEqual([['reload']]);
  expect(app.widget().table).toMatchObject({ updatedAt: Date.now() - 25 * HOUR, stale: true });
  expect(app.notices).toEqual([]);
});

test('one division failing does not hold back the others', async () => {
  const app = await coldStart({ hoursLater: 25 });
  app.feed.intercept = (path) =>
    path.includes('prem') ? new Response(null, { status: 404 }) : undefined;
  expect(await app.runTask()).toBe(BackgroundTaskResult.Success);
  const stale = DIVISION_IDS.filter((divisionId) => app.widget({ divisionId }).table.stale);
  expect(stale).toEqual(['prem']);
});

test('a widget follows a club that has moved division', async () => {
  const app = await coldStart();
  expect(app.widget().divisionId).toBe('champ');
  const nextSeason = (id, leaver, joiner) =>
    app.feed.publish(
      id,
      feedFiles(id, { clubIds: replacing(id, leaver, joiner), season: '2027-28' }),
    );
  nextSeason('prem', 'dundee', 'morton');
  nextSeason('champ', 'morton', 'dundee');
  await app.runTask();
  const { link, table } = app.widget();
  expect(link).toBe('stramash://tables/prem');
  expect(table.rows.filter((row) => row.marked)).toMatchObject([{ name: 'Morton' }]);
});

test('started before storage is read, it leaves picks and settings as they were', async () => {
  const app = await coldStart();
  expect(app.settings.getState().favouriteClubId).toBeNull();
  await app.runTask();
  const reopened = await app.restart();
  expect(reopened.picks()).toEqual({ r3g0: 'A' });
  expect(reopened.settings.getState()).toMatchObject({ favouriteClubId: 'morton', theme: 'dark' });
  expect(app.catalogue().favouriteClubId).toBe('morton');
});
