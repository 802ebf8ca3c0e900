import { button, tableRows } from '../scripts/browser/fan';
import { expect, test } from './support/test';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

for (const [path, title] of [
  ['tables', 'Tables'],
  ['stats', 'Stats'],
  ['predictor', 'Predictor'],
]) {
  test(`${path}/l1 opens ${title} on League One`, async ({ page }) => {
    await page.goto(`/${path}/l1`);
    await expect(heading(page, title)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'League One' })).toBeChecked();
  });
}

for (const [path, title] of [
  ['/team/clyde', 'Clyde'],
  ['/settings/widgets', 'Widgets'],
]) {
  test(`${path} opens with the tabs behind it`, async ({ page }) => {
    await page.goto(path);
    await expect(heading(page, title)).toBeVisible();
    await button(page, 'Back').tap();
    await expect(page.getByRole('tablist')).toBeVisible();
  });
}

for (const path of [
  '/nonsense',
  '/stats/l3',
  '/tables/constructor',
  '/team/nobody',
  '/team',
  '/tables/prem?screen=Stats&divisionId=x',
]) {
  test(`the bad link ${path} opens Tables`, async ({ page }) => {
    await page.goto(path);
    await expect(heading(page, 'Tables')).toBeVisible();
    await expect(tableRows(page)).toHaveCount(12);
  });
}

test.describe('on a first launch', () => {
  test.use({ settings: null });

  test('a link waits for onboarding', async ({ page }) => {
    await page.goto('/stats/l2');
    await button(page, 'Celtic').tap();
    await expect(heading(page, 'Stats')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'League Two' })).toBeChecked();
  });
});

test('a screen that fails offers a way back to Tables', async ({ page }) => {
  await page.route('**/laterScreens-*.js', (route) => route.abort());
  await page.goto('/stats/prem');
  await button(page, 'Back to Tables').tap();
  await expect(tableRows(page)).toHaveCount(12);
});
