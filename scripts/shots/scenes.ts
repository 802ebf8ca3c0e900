import type { Page } from '@playwright/test';

import type { MatchDay, Stage } from '../../dev/sample/sampleFeed';
import {
  button,
  drag,
  openTab,
  pullDown,
  setSignal,
  tableRows,
  targetsInView,
} from '../browser/fan';
import type { StagedFeed } from '../browser/stagedFeed';

type Step = (page: Page, feed: StagedFeed) => unknown;

export interface Scene {
  path: string;
  stage?: Stage;
  matchDay?: MatchDay;
  favourite?: string;
  isFirstLaunch?: boolean;
  /** The screen's height, where the picture should show all that scrolls. */
  height?: number;
  before?: Step;
  after?: Step;
}

const tap = (name: string | RegExp) => (page: Page) => button(page, name).tap();
const loading: Step = (_, feed) => feed.hold();
const offline: Step = (page) => setSignal(page, false);

async function pickSome(page: Page) {
  for (const target of [2, 3, 7, 11]) await targetsInView(page).nth(target).tap();
}

const pickThenTap = (name: string) => (page: Page) => pickSome(page).then(() => tap(name)(page));

async function ageOffline(page: Page) {
  await button(page, /^Updated/).waitFor();
  await setSignal(page, false);
  await page.clock.fastForward('25:00:00');
}

export const SCENES: Record<string, Scene> = {
  onboarding: { path: '/', isFirstLaunch: true },
  tables: { path: '/tables/prem' },
  'tables-championship': { path: '/tables/champ', favourite: 'stenhousemuir' },
  'tables-league-one': { path: '/tables/l1' },
  'tables-live': { path: '/tables/prem', matchDay: 'live', height: 1250 },
  'tables-split': { path: '/tables/prem', stage: 'afterSplit' },
  'tables-before-season': { path: '/tables/l2', stage: 'beforeSeason' },
  'tables-loading': { path: '/tables/prem', before: loading },
  'tables-empty': { path: '/tables/prem', before: offline },
  'tables-stale': { path: '/tables/prem', after: ageOffline },
  'tables-pulling': {
    path: '/tables/prem',
    async after(page) {
      await tableRows(page).first().waitFor();
      await drag(page, [160, 300], [0, 130]);
    },
  },
  'tables-failed': {
    path: '/tables/prem',
    async after(page, feed) {
      await tableRows(page).first().waitFor();
      feed.failWith(500);
      await pullDown(page);
    },
  },
  stats: { path: '/stats/prem', height: 1750 },
  'stats-before-season': { path: '/stats/prem', stage: 'beforeSeason' },
  'stats-loading': { path: '/stats/prem', before: loading },
  predictor: { path: '/predictor/prem', after: pickSome },
  'predictor-whole': { path: '/predictor/champ', after: pickSome, height: 1400 },
  'predictor-live': { path: '/predictor/prem', matchDay: 'live' },
  'predictor-rounds': { path: '/predictor/prem', after: tap(/Choose a round$/) },
  'predictor-summary': { path: '/predictor/champ', after: pickThenTap('Summary'), height: 1450 },
  'predictor-reset': { path: '/predictor/prem', after: pickThenTap('Reset all') },
  'predictor-awaiting-split': { path: '/predictor/prem', stage: 'awaitingSplit' },
  'predictor-finished': { path: '/predictor/prem', stage: 'finished' },
  team: { path: '/team/hearts', height: 1950 },
  'team-live': { path: '/team/inverness-ct', matchDay: 'live' },
  'team-before-season': { path: '/team/motherwell', stage: 'beforeSeason', height: 1100 },
  'team-empty': { path: '/team/airdrieonians', before: offline },
  settings: { path: '/settings', height: 1050 },
  'settings-clear-cache': {
    path: '/',
    async after(page) {
      await tableRows(page).first().waitFor();
      await openTab(page, 'Settings');
      await button(page, 'Clear cache').tap();
    },
  },
  'settings-favourite': { path: '/settings/favourite' },
  widgets: { path: '/settings/widgets', height: 1600 },
  'widgets-long-names': {
    path: '/settings/widgets',
    favourite: 'stenhousemuir',
    matchDay: 'live',
    height: 1300,
  },
  'widgets-stale': {
    path: '/settings/widgets',
    favourite: 'stenhousemuir',
    after: ageOffline,
    height: 1350,
  },
  'widgets-empty': { path: '/settings/widgets', before: offline, height: 1300 },
};
