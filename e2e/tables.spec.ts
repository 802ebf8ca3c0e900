import { button, choose, openTab, tableRows } from '../scripts/browser/fan';
import { expect, NOW, shown, test } from './support/test';
import { tightLeague } from './support/tightLeague';

test('all 12 rows fit at 390×844, with room for a notch and a home bar', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await page.goto('/');
  await expect(tableRows(page)).toHaveCount(12);
  for (const row of await tableRows(page).all()) await expect(row).toBeInViewport({ ratio: 1 });
});

test('a skeleton shows until the first table arrives', async ({ page, feed }) => {
  const release = feed.hold();
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByTestId('pull-indicator')).toBeHidden();
  release();
  await expect(tableRows(page)).toHaveCount(12);
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('a deduction is marked and explained, and an unknown club gets its name as text', async ({
  page,
  feed,
}) => {
  const files = tightLeague();
  Object.assign(files.standings.standings[0], {
    clubId: 'brora',
    clubName: 'Brora <b>Rangers',
    points: -10,
  });
  feed.publish('prem', files);
  await page.goto('/');
  await expect(page.getByTestId('standing-brora')).toHaveText('12B<Brora <b>Rangers*10127−15−10');
  await expect(shown(page, 'Brora <b>Rangers: 15 points deducted')).toBeVisible();

  await page.getByTestId('standing-brora').tap();
  await expect(shown(page, '15 points deducted this season')).toBeVisible();
});

test('each division has its own legend', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'The league splits after round 33')).toBeVisible();
  await choose(page, 'League Two');
  await expect(tableRows(page)).toHaveCount(10);
  await expect(shown(page, 'Pyramid play-off')).toBeVisible();
  await expect(shown(page, 'Relegated')).toBeHidden();
});

test('during matches the header, the rows and the cards show it', async ({ page, feed }) => {
  feed.publishSample({ now: NOW, matchDay: 'live' });
  await page.goto('/');
  await expect(page.getByTestId('live-game')).toHaveCount(3);
  await expect(shown(page, 'Live')).toHaveCount(4);
  await expect(tableRows(page).filter({ hasText: /\d–\d v [A-Z]{3}/ })).toHaveCount(6);
});

test('the division follows the fan from tab to tab', async ({ page }) => {
  await page.goto('/');
  await choose(page, 'League One');
  await openTab(page, 'Settings');
  await button(page, /^Widgets/).tap();
  await button(page, 'Back').tap();
  await openTab(page, 'Predictor');
  await expect(page).toHaveURL('/predictor/l1');
  await expect(page.getByTestId('projected-montrose')).toBeAttached();
});
