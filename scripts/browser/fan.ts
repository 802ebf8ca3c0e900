import type { Page } from '@playwright/test';

import { FEED_HOST } from './expoExport';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

export const choose = (page: Page, name: string) => page.getByRole('radio', { name }).tap();

export const tableRows = (page: Page) => page.getByTestId(/^standing-/);

export const refreshButton = (page: Page) => button(page, /^Updated .* Refresh$/);

/** The Home, Draw and Away targets of the round in view, in order. */
export const targetsInView = (page: Page) => page.locator('[data-testid^="pick-"]:not([inert] *)');

const DRAG_STEPS = 12;

/** Drags a real touch across the screen, and returns the function that lifts it. */
export async function drag(page: Page, [x, y]: [number, number], [byX, byY]: [number, number]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEPS; step++) {
    const share = step / DRAG_STEPS;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + byX * share, y: y + byY * share }],
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

export const pullDown = async (page: Page, by = 200) => (await drag(page, [160, 300], [0, by]))();

export const swipeToNextRound = async (page: Page) => (await drag(page, [340, 330], [-280, 10]))();

/**
 * Takes the phone's signal away or gives it back, across relaunches too. The browser's own offline
 * mode would also cut off the app's code, which on a phone is installed.
 */
export async function setSignal(page: Page, hasSignal: boolean): Promise<void> {
  const feed = `http://${FEED_HOST}/**`;
  if (hasSignal) await page.unroute(feed);
  else await page.route(feed, (route) => route.abort('internetdisconnected'));
  const script = `Object.defineProperty(navigator, 'onLine', { value: ${hasSignal}, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));`;
  await page.addInitScript(script);
  await page.evaluate(script);
}
