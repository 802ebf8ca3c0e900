import { ageCache, switchSeason } from '../../../dev/panel/actions';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { createRecordingWidgetBridge } from '../../../dev/standIns/recordingWidgetBridge';
import { controlTheClock, faultyStorage, launched, wait } from '../../support/runtimeHarness';
import { createRuntime } from '@/state/runtime';

controlTheClock();

async function after(milliseconds, work) {
  await wait(milliseconds);
  return Promise.race([work, 'pending']);
}

async function launchDev(device = faultyStorage()) {
  const { services, scenario } = createStandIns(device);
  const runtime = createRuntime(services);
  await wait();
  return {
    device,
    scenario,
    runtime,
    league: runtime.league.getState,
    pull: () => after(1000, runtime.sync.pull('prem')),
    reload: () => wait().then(() => launchDev(device)),
  };
}

let app;
beforeEach(async () => {
  app = await launchDev();
  await app.pull();
});

test('the feed answers 304 to its own ETag until the season changes', async () => {
  const { standingsEtag } = app.league().cached.prem;
  const ask = () => after(1000, app.runtime.services.feed.getStandings('prem', standingsEtag));
  expect(await ask()).toEqual({ modified: false });
  app.scenario.update({ matchDay: 'live' });
  expect(await ask()).toMatchObject({ modified: true });
});

test.each([
  ['serverError', 'the server answered 500'],
  ['malformed', 'not valid JSON'],
  ['offline', 'Network request failed'],
  ['timeout', 'no full answer within 10 s'],
])('%s fails in the production client, and leaves nothing running', async (fault, cause) => {
  app.scenario.update({ fault });
  const failure = app.runtime.services.feed.getFixtures('l2').catch((error) => error.message);
  expect(await after(11_000, failure)).toContain(cause);
  expect(jest.getTimerCount()).toBe(0);
});

test('a forced 304 hides a change', async () => {
  app.scenario.update({ fault: 'notModified', stage: 'finished' });
  expect(await app.pull()).toBe('unchanged');
});

test.each(['offline', 'timeout'])(
  'a season switch applies at once, even from %s',
  async (fault) => {
    app.scenario.update({ fault });
    await app.pull();
    await after(1000, switchSeason(app.runtime, app.scenario, { stage: 'finished' }));
    const { prem, l2 } = app.league().cached;
    expect([prem, l2].map(({ data }) => data.standings[0].played)).toEqual([38, 36]);
  },
);

test('the scenario survives a reload', async () => {
  const chosen = { fault: 'offline', stage: 'afterSplit', matchDay: 'live' };
  app.scenario.update(chosen);
  const again = await app.reload();
  expect(again.scenario.getState()).toEqual(chosen);
  expect(again.league().isOnline).toBe(false);
});

test('an aged cache is 25 hours old, also after a reload', async () => {
  await ageCache(app.runtime);
  for (const { league } of [app, await app.reload()]) {
    expect(Date.now() - league().cached.prem.fetchedAt).toBe(25 * 3_600_000);
  }
});

test('the production entry finds no sample table on the same device', async () => {
  expect((await app.reload()).league().cached.prem).toBeDefined();
  expect((await launched({ storage: app.device })).cached()).toBeUndefined();
});

test('the widget bridge records calls, and lists pinned widgets as placed', async () => {
  const bridge = createRecordingWidgetBridge();
  await bridge.writeDocument('prem.json', '{}');
  await bridge.reload();
  await bridge.requestPin('large');
  expect(bridge.calls).toEqual([
    ['writeDocument', 'prem.json'],
    ['reload'],
    ['requestPin', 'large'],
  ]);
  expect(bridge.documents.get('prem.json')).toBe('{}');
  expect(await bridge.listPlaced()).toEqual([{ widgetId: '1', size: 'large' }]);
});
