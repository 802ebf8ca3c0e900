import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, choose, openTab, tableRows } from '../scripts/browser/fan';
import { aFixture, aRow } from '../test/support/builders';
import { clubOrder, expect, shown, test } from './support/test';

const REAL_SEASONS = process.env.REAL_SEASONS;
test.skip(!REAL_SEASONS, 'REAL_SEASONS names no folder of feeds/ and tables/.');

const inFolder = (...parts) => join(REAL_SEASONS, ...parts);
const list = (folder) => (REAL_SEASONS ? readdirSync(inFolder(folder)) : []);
const readJson = (...parts) => JSON.parse(readFileSync(inFolder(...parts), 'utf8'));
const stepper = (page) => button(page, /Choose a round$/);

async function replay({ page, feed }, date, path) {
  feed.publishFolder(inFolder('feeds', date));
  await page.clock.setSystemTime(`${date}T22:00:00Z`);
  await page.goto(path);
}

for (const date of list('feeds')) {
  test(`${date} shows its table, undisturbed by the divisions that answer 404`, async ({
    page,
    feed,
  }) => {
    const { standings } = readJson('feeds', date, 'standings/prem.json');
    await replay({ page, feed }, date, '/');
    await choose(page, 'Championship');
    await expect(button(page, 'Retry')).toBeVisible();
    await choose(page, 'Premiership');
    await expect.poll(() => clubOrder(page)).toEqual(standings.map((row) => row.clubId));
    for (const { clubId, played, won, drawn, lost, goalDiff, points } of standings) {
      await expect(page.getByTestId(`standing-${clubId}`)).toHaveAccessibleName(
        new RegExp(
          `played ${played}, won ${won}, drawn ${drawn}, lost ${lost}, goal difference .?${Math.abs(goalDiff)}, ${points} point`,
        ),
      );
    }
  });
}

for (const file of list('tables')) {
  test(`${file} keeps its published order`, async ({ page, feed }) => {
    const { divisionId, rows, deductions } = readJson('tables', file);
    // Some sources give only games, goal difference and points; any record that fits will do.
    const filled = rows.map((row) => {
      const [won, drawn] = [Math.floor(row.points / 3), row.points % 3];
      const fitting = {
        won,
        drawn,
        lost: row.played - won - drawn,
        goalsFor: 60 + row.goalDiff,
        goalsAgainst: 60,
      };
      return aRow(row.clubId, { divisionId, ...fitting, ...row });
    });
    feed.publish(divisionId, {
      standings: { standings: filled.reverse() },
      fixtures: { fixtures: [aFixture(rows[0].clubId, rows[1].clubId, { divisionId })] },
    });
    await page.goto(`/tables/${divisionId}`);
    await expect.poll(() => clubOrder(page)).toEqual(rows.map((row) => row.clubId));
    await expect(page.getByText(/points deducted$/)).toHaveText(
      Object.values(deductions).map((points) => new RegExp(`: ${points} points`)),
    );
  });
}

for (const [date, round] of [
  ['2024-01-03', 23],
  ['2024-04-15', 30],
  ['2024-05-05', 36],
  ['2026-09-20', 8],
]) {
  test(`${date} opens the predictor on round ${round}`, async ({ page, feed }) => {
    await replay({ page, feed }, date, '/predictor/prem');
    await expect(stepper(page)).toContainText(`Round ${round}`);
    await expect(page.getByTestId(new RegExp(`^pick-\\d+-prem-${round}-`)).first()).toBeInViewport({
      ratio: 1,
    });
  });
}

test('2024-05-05: Aberdeen pass Hibernian, but not Dundee across the split', async ({
  page,
  feed,
}) => {
  await replay({ page, feed }, '2024-05-05', '/predictor/prem');
  await page.getByTestId(/^pick-.*-hibernian-aberdeen-A$/).tap();
  await expect(page.getByTestId('projected-aberdeen')).toHaveText(/^7Aberdeen↑1.*44$/);
  await expect(page.getByTestId('projected-hibernian')).toHaveText(/^8Hibernian↓1.*42$/);
  await expect(page.getByTestId('projected-dundee')).toHaveText(/^6Dundee–.*41$/);
});

test('2024-05-19: the final figures', async ({ page, feed }) => {
  await replay({ page, feed }, '2024-05-19', '/stats/prem');
  await expect(page.getByText('Total goals629')).toBeVisible();
  await expect(page.getByText('Average goals2.76')).toBeVisible();
  await expect(button(page, 'Champions: Celtic. Top by 8 points. 93 Pts')).toBeVisible();
  await expect(page.getByTestId('best-defence')).toHaveText('CelticConceded in 38 games30');
  await openTab(page, 'Predictor');
  await expect(shown(page, 'The season is over')).toBeVisible();
  await openTab(page, 'Tables');
  await tableRows(page).filter({ hasText: 'Aberdeen' }).tap();
  await expect(
    page.getByRole('img', { name: 'Form, oldest first: Won, Won, Won, Won, Drew' }),
  ).toBeVisible();
});

test('2026-09-20: 156 games to pick, and ten scorers of 71', async ({ page, feed }) => {
  await replay({ page, feed }, '2026-09-20', '/stats/prem');
  await expect(page.getByTestId('scorer')).toHaveCount(10);
  await openTab(page, 'Predictor');
  await button(page, 'Summary').tap();
  await expect(shown(page, '0 of 156 games picked')).toBeVisible();
});
