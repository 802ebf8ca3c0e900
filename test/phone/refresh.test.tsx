import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { PALETTES } from '@/shared/styles/palette';

import { MINUTE } from '../support/feedSamples';
import {
  nativeViews,
  openApp,
  returningFan,
  sampleFeed,
  sampleFiles,
  tableRows,
  tap,
} from '../support/phone/app';
import { device, onAPhone, settle } from '../support/phone/device';

const { accent, card } = PALETTES.dark;
const THEMED = Platform.select({
  ios: { tintColor: accent },
  android: { colors: [accent], progressBackgroundColor: card },
});

const control = () => nativeViews(/^(RCTRefreshControl|AndroidSwipeRefreshLayout)$/).at(-1);
const isSpinning = () => control().props.refreshing;
const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const felt = () => notificationAsync.mock.calls.flat();

async function pull() {
  fireEvent(control(), 'refresh');
  await settle();
}

onAPhone();

test.each(['tables/prem', 'stats/prem', 'predictor/prem', 'team/celtic'])(
  '%s has a themed control that spins for as long as its request',
  async (link) => {
    const { feed } = await openApp({ link, storage: returningFan({ theme: 'dark' }) });
    expect(control().props).toMatchObject({ ...THEMED, refreshing: false });
    const answer = feed.hold();
    await pull();
    expect([isSpinning(), feed.fetchesOf('prem'), announced()]).toEqual([true, 2, []]);
    answer();
    await settle();
    expect([isSpinning(), announced(), felt()]).toEqual([false, ['Up to date'], ['success']]);
  },
);

test('the empty state can be pulled until a table comes', async () => {
  const feed = sampleFeed();
  feed.fail();
  await openApp({ feed, storage: returningFan({ theme: 'dark' }) });
  expect(screen.getByText(/^No table yet/)).toBeOnTheScreen();
  expect(control().props).toMatchObject(THEMED);
  const answer = feed.hold();
  await pull();
  expect(isSpinning()).toBe(true);
  answer();
  await settle();
  expect([isSpinning(), tableRows().length]).toEqual([false, 12]);
  expect(announced().at(-1)).toBe('Table refreshed');
});

test('a failed pull keeps the table, and is shown, said and felt', async () => {
  const { feed } = await openApp();
  feed.fail();
  await pull();
  expect(tableRows()).toHaveLength(12);
  expect(screen.getByText("Couldn't refresh")).toBeOnTheScreen();
  expect([isSpinning(), announced(), felt()]).toEqual([false, ["Couldn't refresh"], ['error']]);
});

test('the spinner belongs to the division that was pulled', async () => {
  const { feed } = await openApp();
  feed.hold();
  await pull();
  await tap('Championship');
  expect([feed.fetchesOf('champ'), isSpinning()]).toEqual([1, false]);
  await tap('Premiership');
  expect(isSpinning()).toBe(true);
});

test('a 304 re-renders no row, and a new result does', async () => {
  const { feed } = await openApp();
  // React gives a view a new props object each time that it renders.
  const propsInRows = () =>
    tableRows().flatMap((row) => nativeViews(/./, row).map(({ props }) => props));
  const before = new Set(propsInRows());
  const countRendered = () => propsInRows().filter((props) => !before.has(props)).length;

  await settle(MINUTE);
  await pull();
  expect(feed.requests.slice(-2).map(({ status }) => status)).toEqual([304, 304]);
  expect(countRendered()).toBe(0);

  feed.publish('prem', sampleFiles('prem', { matchDay: 'finished' }));
  await pull();
  expect(countRendered()).toBeGreaterThan(0);
});

test('polling is silent, stops in the background and resumes in the foreground', async () => {
  const { feed } = await openApp({ feed: sampleFeed({ matchDay: 'live' }) });
  await settle(MINUTE);
  expect(feed.fetchesOf('prem')).toBe(2);

  await device.moveAppTo('background');
  await settle(11 * MINUTE);
  expect(feed.fetchesOf('prem')).toBe(2);

  const answer = feed.hold();
  await device.moveAppTo('active');
  expect([feed.fetchesOf('prem'), isSpinning()]).toEqual([3, false]);
  expect(screen.getByText(/last updated 11 minutes ago/)).toBeOnTheScreen();
  answer();
  await settle();
  expect(screen.queryByText(/out of date/)).not.toBeOnTheScreen();
  expect([announced(), felt()]).toEqual([[], []]);
});
