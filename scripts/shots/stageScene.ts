import type { Page } from '@playwright/test';

import { store } from '../browser/rig';
import type { StagedFeed } from '../browser/stagedFeed';
import type { Scene } from './scenes';

export const SATURDAY_AFTERNOON = Date.parse('2027-01-09T16:20:00Z');

/** Outlasts the longest animation. */
const SETTLE_MS = 1300;

export async function stageScene(scene: Scene, page: Page, feed: StagedFeed): Promise<void> {
  const { stage, matchDay, favourite = 'hearts' } = scene;
  feed.reset();
  feed.publishSample({ now: SATURDAY_AFTERNOON, stage, matchDay });
  await page.clock.install({ time: SATURDAY_AFTERNOON });
  if (!scene.isFirstLaunch)
    await store(page, 'settings', { onboarded: true, favouriteClubId: favourite });
  await scene.before?.(page, feed);
  await page.goto(scene.path);
  await page.getByRole('heading').first().waitFor();
  await scene.after?.(page, feed);
  await page.waitForTimeout(SETTLE_MS);
}
