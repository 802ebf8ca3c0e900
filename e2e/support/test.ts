import { test as base, expect } from '@playwright/test';

import { button } from '../../scripts/browser/fan';
import { startRig, store } from '../../scripts/browser/rig';
import { SATURDAY_AFTERNOON } from '../../scripts/shots/stageScene';

export const NOW = SATURDAY_AFTERNOON;

/** Each test gets the production entry on a fresh phone, and the sample season over real HTTP. */
export const test = base.extend({
  /** Null is a first launch. */
  settings: [{ onboarded: true }, { option: true }],
  phone: [{}, { option: true }],

  rig: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, provide) => {
      const rig = await startRig();
      await provide(rig);
      await rig.close();
    },
    { scope: 'worker' },
  ],

  async feed({ rig }, provide) {
    rig.feed.reset();
    rig.feed.publishSample({ now: NOW });
    await provide(rig.feed);
  },

  async page({ rig, feed: _published, settings, phone }, provide) {
    const page = await rig.newPhone(phone);
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.message));
    await page.clock.install({ time: NOW });
    if (settings) await store(page, 'settings', settings);
    await provide(page);
    await page.close();
    expect(uncaught).toEqual([]);
  },
});

export { expect };

/** Text that the fan can see: screens further down the stack stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** The clubs of a table, in the order that a screen reader meets them. */
export const clubOrder = (page, prefix = 'standing-') =>
  page
    .locator(`[data-testid^="${prefix}"]`)
    .evaluateAll(
      (rows, length) => rows.map((row) => row.dataset.testid.slice(length)),
      prefix.length,
    );

export const storedPicks = (page, divisionId = 'prem') =>
  page.evaluate(
    (key) =>
      JSON.parse(localStorage.getItem(key) ?? '{}').predictions?.map((pick) => pick.fixtureId) ??
      [],
    `predictions:${divisionId}`,
  );

/** Waits until storage holds `text` under `key`, then starts the app again. */
export async function relaunchOnceSaved(page, key, text, path = '/') {
  await expect
    .poll(() => page.evaluate((name) => localStorage.getItem(name) ?? '', key))
    .toContain(text);
  await page.goto(path);
}

/** The controlled clock runs timers late, and the pager settles on its opening round by one. */
export async function turnToNextRound(page) {
  await button(page, 'Next round').waitFor();
  await page.clock.runFor(300);
  await button(page, 'Next round').tap();
}
