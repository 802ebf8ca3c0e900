import type { BrowserContextOptions, Page } from '@playwright/test';
import sirv from 'sirv';

import { listenOnLoopback } from '../loopback';
import { launchChromium } from './chromium';
import { WEB_BUILD } from './expoExport';
import { startStagedFeed } from './stagedFeed';

export const serveBuild = (folder: string) =>
  listenOnLoopback(sirv(folder, { single: true, maxAge: 3600 }));

/** The production web build, a feed for it, and a browser to play the phone. */
export async function startRig() {
  const [site, feed] = await Promise.all([serveBuild(WEB_BUILD), startStagedFeed()]);
  const browser = await launchChromium(feed.url);
  return {
    feed,
    /** A fresh install. Closing the page discards it. */
    newPhone: (options: BrowserContextOptions = {}) =>
      browser.newPage({
        baseURL: site.url,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        ...options,
      }),
    close: () => Promise.all([browser.close(), site.close(), feed.close()]),
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;

/** Puts a value in storage before the first launch, as an earlier run of the app would have. */
export async function store(page: Page, key: string, value: object): Promise<void> {
  const [name, json] = [key, JSON.stringify({ version: 1, ...value })].map((text) =>
    JSON.stringify(text),
  );
  await page.addInitScript(
    `localStorage.getItem(${name}) ?? localStorage.setItem(${name}, ${json})`,
  );
}
