import { DEV_PORT } from '../playwright.config';
import { button, choose, openTab, pullDown, tableRows } from '../scripts/browser/fan';
import { expect, test } from './support/test';

const FIRST_BUNDLE_MS = 300_000;

test('`npm run dev` shows the sample season, and its panel drives the stand-ins', async ({
  page,
  feed,
}) => {
  test.setTimeout(FIRST_BUNDLE_MS);
  await page.goto(`http://127.0.0.1:${DEV_PORT}`);
  await button(page, 'Skip').tap();
  await expect(tableRows(page)).toHaveCount(12);
  await expect(page.getByRole('heading', { name: 'Tables' })).toHaveCSS('font-size', '28px');

  await button(page, 'Sample data').tap();
  await choose(page, 'Live');
  await expect(page.getByTestId('live-game')).toHaveCount(3);
  await choose(page, '500');
  await button(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pullDown(page);
  await expect(page.getByRole('status')).toContainText("Couldn't refresh");

  await openTab(page, 'Settings');
  await button(page, /^Widgets/).tap();
  await button(page, 'Add to home screen').first().tap();
  await expect(page.getByText('Small widget')).toBeVisible();
  expect(feed.fetchesOf('prem')).toBe(0);
});
