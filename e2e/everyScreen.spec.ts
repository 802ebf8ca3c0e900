import { source as axeSource } from 'axe-core';

import { SCENES } from '../scripts/shots/scenes';
import { stageScene } from '../scripts/shots/stageScene';
import { expect, test } from './support/test';

async function seriousFaults(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

const clippedText = (page) =>
  page
    .locator('[dir="auto"]')
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    );

// The narrow phone takes the light theme, so that two passes cover both widths and both themes.
for (const [colorScheme, width] of [
  ['dark', 390],
  ['light', 320],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ settings: null, phone: { colorScheme, viewport: { width, height: 844 } } });

    for (const [name, scene] of Object.entries(SCENES)) {
      test(`${name} is accessible, whole and unclipped`, async ({ page, feed }) => {
        await stageScene(scene, page, feed);
        await expect(page.locator('body')).not.toContainText(/NaN|undefined|Infinity|went wrong/);
        expect(await clippedText(page)).toEqual([]);
        expect(await seriousFaults(page)).toEqual([]);
      });
    }
  });
}
