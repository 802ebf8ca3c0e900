import {
  button,
  choose,
  drag,
  pullDown,
  refreshButton,
  setSignal,
  tableRows,
  targetsInView,
} from '../scripts/browser/fan';
import {
  clubOrder,
  expect,
  NOW,
  relaunchOnceSaved,
  shown,
  test,
  turnToNextRound,
} from './support/test';
import { afterHibernianWinTheDerby, tightLeague } from './support/tightLeague';

const indicator = (page) => page.getByTestId('pull-indicator');
const banner = (page) => shown(page, /^Data may be out of date/);

async function open(page, path = '/') {
  await page.goto(path);
  await expect(refreshButton(page)).toContainText('Updated 16:20');
}

for (const path of [
  '/tables/prem',
  '/stats/prem',
  '/predictor/prem',
  '/team/celtic',
  '/settings/widgets',
]) {
  test(`a pull on ${path} reaches the server and says that nothing changed`, async ({
    page,
    feed,
  }) => {
    await open(page, path);
    await page.clock.setSystemTime(NOW + 2 * 60_000);
    await pullDown(page);
    await expect(page.getByRole('status')).toContainText('Up to date');
    await expect(refreshButton(page)).toContainText('Updated 16:22');
    expect(feed.fetchesOf('prem')).toBe(2);
  });

  test(`the banner on ${path} appears and ages with no touch`, async ({ page }) => {
    await open(page, path);
    await expect(banner(page)).toBeHidden();
    await page.clock.fastForward('24:01:00');
    await expect(banner(page)).toContainText('1 day ago');
    await page.clock.fastForward('24:00:00');
    await expect(banner(page)).toContainText('2 days ago');
  });
}

test('a pull on the empty state loads the table', async ({ page, feed }) => {
  feed.failWith(503);
  await page.goto('/');
  await expect(button(page, 'Retry')).toBeVisible();
  feed.failWith(null);
  await pullDown(page);
  await expect(tableRows(page)).toHaveCount(12);
});

test('the indicator follows the finger, and a short pull does nothing', async ({ page, feed }) => {
  await open(page);
  for (const travel of [40, 80]) {
    const lift = await drag(page, [160, 300], [0, travel]);
    await expect(indicator(page)).toHaveAttribute(
      'style',
      new RegExp(`translateY\\(${travel * 0.6}px`),
    );
    await lift();
    await expect(indicator(page)).toBeHidden();
  }
  await expect(page).toHaveURL('/tables');
  expect(feed.fetchesOf('prem')).toBe(1);
});

test('a pull while scrolled only scrolls', async ({ page, feed }) => {
  await open(page, '/stats/prem');
  await shown(page, 'Top-six gaps').scrollIntoViewIfNeeded();
  const lift = await drag(page, [160, 300], [0, 200]);
  await expect(indicator(page)).toBeHidden();
  await lift();
  expect(feed.fetchesOf('prem')).toBe(1);
});

test('the spinner lasts as long as the request, and belongs to its division', async ({
  page,
  feed,
}) => {
  await open(page);
  const release = feed.hold();
  await pullDown(page);
  await pullDown(page);
  await expect(indicator(page)).toBeVisible();
  await choose(page, 'Championship');
  await expect(indicator(page)).toBeHidden();
  await choose(page, 'Premiership');
  await expect(indicator(page)).toBeVisible();
  release();
  await expect(indicator(page)).toBeHidden();
  expect(feed.fetchesOf('prem')).toBe(2);
});

test('the Updated label refreshes from the keyboard, and only the changed rows glide', async ({
  page,
  feed,
}) => {
  feed.publish('prem', tightLeague());
  await open(page);
  await page.evaluate(() => {
    const { animate } = Element.prototype;
    window.glides = [];
    Element.prototype.animate = function (frames, options) {
      if (frames.transform)
        window.glides.push(
          `${this.querySelector('[data-testid]').dataset.testid} ${frames.transform[0]}`,
        );
      return animate.call(this, frames, options);
    };
  });
  feed.publish('prem', afterHibernianWinTheDerby());
  await refreshButton(page).press('Enter');
  await expect(page.getByRole('status')).toContainText('Table refreshed');
  expect((await clubOrder(page)).slice(2, 4)).toEqual(['hibernian', 'hearts']);
  expect(await page.evaluate(() => window.glides)).toEqual([
    'standing-hibernian translateY(100%)',
    'standing-hearts translateY(-100%)',
  ]);
});

test('a refresh that finishes an earlier round keeps the round, picks and scroll', async ({
  page,
  feed,
}) => {
  await open(page, '/predictor/prem');
  await turnToNextRound(page);
  await targetsInView(page).first().tap();
  const heading = shown(page, 'Projected table');
  await page.getByTestId('projected-kilmarnock').scrollIntoViewIfNeeded();
  const before = await heading.boundingBox();

  feed.publishSample({ now: NOW, matchDay: 'finished' });
  await refreshButton(page).tap();
  await expect(page.getByRole('status')).toContainText('Table refreshed');
  await expect(button(page, /Choose a round$/)).toContainText('Round 23');
  await expect(targetsInView(page).first()).toBeChecked();
  expect((await targetsInView(page).first().boundingBox()).x).toBe(17);
  expect(await heading.boundingBox()).toEqual(before);
});

test('the cache shows before the request that an old one sets off', async ({ page, feed }) => {
  await open(page);
  await relaunchOnceSaved(page, 'fixtures:prem', 'fetchedAt');
  await expect(tableRows(page)).toHaveCount(12);
  expect(feed.fetchesOf('prem')).toBe(1);

  feed.hold();
  await page.clock.fastForward('06:00');
  await page.reload();
  await expect.poll(() => feed.fetchesOf('prem')).toBe(2);
  await expect(tableRows(page)).toHaveCount(12);
  await expect(indicator(page)).toBeHidden();
});

test('a live table updates itself, through lost signal, to full time', async ({ page, feed }) => {
  feed.publishSample({ now: NOW, matchDay: 'live' });
  await open(page);
  await page.clock.fastForward('01:00');
  await expect(refreshButton(page)).toContainText('Updated 16:21');

  await setSignal(page, false);
  await expect(banner(page)).toBeVisible();
  await page.clock.fastForward('20:00');
  await expect(banner(page)).toContainText('20 minutes ago');
  expect(feed.fetchesOf('prem')).toBe(2);

  feed.publishSample({ now: NOW, matchDay: 'finished' });
  await setSignal(page, true);
  await expect(page.getByTestId('live-game')).toHaveCount(0);
  await expect(banner(page)).toBeHidden();
  expect(feed.fetchesOf('prem')).toBe(3);
});

test("the browser's own offline mode raises the banner, and reconnecting lowers it", async ({
  page,
}) => {
  await open(page);
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
});
