import { syncPlacedWidgets } from '@/features/widgets/services/placed';
import { startWidgetPublisher } from '@/features/widgets/services/publisher';
import { DIVISION_IDS } from '@/league/types';

import { defaultCatalogue } from '../../../plugins/widgets/bundled';
import { MINUTE, feedFiles } from '../../support/feedSamples';
import { controlTheClock, launch, wait } from '../../support/runtimeHarness';
import { launchWithWidgets } from './homeScreen';
import { replacing } from './support';

const FEED_URL = 'https://feed.example.org';

controlTheClock();

async function started(parts) {
  const app = launchWithWidgets(parts);
  startWidgetPublisher(app, FEED_URL);
  await wait(MINUTE);
  app.bridge.calls.length = 0;
  return app;
}

test('without a bridge it does nothing', async () => {
  const app = launch();
  expect(startWidgetPublisher(app, FEED_URL)).toBeUndefined();
  await wait(MINUTE);
  expect(app.feed.requests).toEqual([]);
});

test('the first launch fetches every division, and the next publishes them from the cache', async () => {
  const { feed, storage } = await started();
  const next = await started({ feed, storage });
  expect(DIVISION_IDS.map(feed.fetchesOf)).toEqual([1, 1, 1, 1]);
  expect(DIVISION_IDS.map((id) => next.snapshot(id).rows.length)).toEqual([12, 10, 10, 10]);
});

test('the first catalogue is the one that the widgets were built with', async () => {
  expect((await started()).catalogue()).toEqual(defaultCatalogue(FEED_URL));
});

test('a 304 rewrites its own snapshot with the new time, and reloads', async () => {
  const app = await started();
  expect(await app.sync.pull('l1')).toBe('unchanged');
  await wait();
  expect(app.bridge.calls).toEqual([['writeDocument', 'snapshot-l1.json'], ['reload']]);
  expect(app.snapshot('l1').fetchedAt).toBe(new Date().toISOString());
});

test('a new favourite and new defaults reach the widgets', async () => {
  const app = await started();
  app.settings.getState().update({ favouriteClubId: 'clyde' });
  await wait();
  expect(app.bridge.calls).toEqual([['writeDocument', 'catalogue.json'], ['reload']]);
  app.widgets.getState().updateDefaults({ showBadges: false });
  await wait();
  expect(app.widget()).toMatchObject({ divisionId: 'l2', showBadges: false });
});

test("a club that is new to the league joins the widgets' options", async () => {
  const app = await started();
  app.feed.publish('l2', feedFiles('l2', { clubIds: replacing('l2', 'clyde', 'brora-rangers') }));
  await app.sync.pull('l2');
  await wait();
  expect(app.catalogue().clubs.map((club) => club.name)).toContain('Brora Rangers');
});

test('a failed sync, a new theme and Clear cache leave the widgets alone', async () => {
  const app = await started();
  app.feed.fail();
  await app.sync.pull('prem');
  app.settings.getState().update({ theme: 'light' });
  await app.sync.clearCache();
  await wait();
  expect(app.bridge.calls).toEqual([]);
});

test.each(['writeDocument', 'reload'])('a refused %s is made good next time', async (method) => {
  const app = await started();
  jest.spyOn(app.bridge, method).mockRejectedValueOnce(new Error('disk full'));
  await app.sync.pull('prem');
  await wait();
  await app.sync.pull('champ');
  await wait();
  expect(app.snapshot('prem').fetchedAt).toBe(new Date().toISOString());
  expect(app.bridge.calls.at(-1)).toEqual(['reload']);
});

test('placed widgets are mirrored with their defaults, and kept if the system will not say', async () => {
  const app = await started();
  const placed = { widgetId: '7', size: 'small', clubId: 'hearts' };
  jest
    .spyOn(app.bridge, 'listPlaced')
    .mockResolvedValueOnce([placed])
    .mockRejectedValueOnce(new Error('unavailable'));
  await syncPlacedWidgets(app);
  await syncPlacedWidgets(app);
  expect(app.widgets.getState().placed).toEqual([
    { ...placed, divisionId: 'prem', mode: 'team', showBadges: true },
  ]);
});
