import { chromium } from '@playwright/test';
import which from 'which';

import { FEED_HOST } from './expoExport';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const found = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const path = process.env.CHROMIUM_PATH ?? found;
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** A browser that reaches loopback and nothing else, and finds the app's feed at `feedUrl`. */
export function launchChromium(feedUrl: string) {
  const hosts = `MAP ${FEED_HOST} ${new URL(feedUrl).host}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
      '--no-proxy-server',
      `--host-resolver-rules=${hosts}`,
    ],
  });
}
