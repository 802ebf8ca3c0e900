import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import ScrollCommands from 'react-native/Libraries/Components/ScrollView/ScrollViewCommands';

import {
  chosenDivision,
  heading,
  nativeViews,
  nativeViewsAround,
  openApp,
  returningFan,
  slow,
  tap,
} from '../support/phone/app';
import { device, onAPhone, settle } from '../support/phone/device';
import { faultyStorage } from '../support/runtimeHarness';

const place = () => [screen.getAllByRole('heading')[0].children.join(''), chosenDivision()];

const answerSlowly = (url) =>
  Linking.getInitialURL.mockImplementation(() => new Promise((done) => setTimeout(done, 900, url)));

onAPhone();

describe('a link', () => {
  test('is followed from a cold start, however slowly the system hands it over', async () => {
    answerSlowly('stramash://tables/l1');
    await openApp();
    await settle(1000);
    expect(place()).toEqual(['Tables', 'League One']);
  });

  test('is held while the system is still being asked for the opening one', async () => {
    answerSlowly(null);
    await openApp();
    await device.openLink('tables/l2');
    await settle(1000);
    expect(place()).toEqual(['Tables', 'League Two']);
  });

  test('is held until storage has been read', async () => {
    await openApp({ storage: slow(returningFan()) });
    await device.openLink('tables/champ');
    await settle(1000);
    expect(place()).toEqual(['Tables', 'Championship']);
  });

  test('is held through onboarding, and the latest one wins', async () => {
    await openApp({ storage: faultyStorage(), link: 'tables/l2' });
    await device.openLink('stats/l1');
    await tap('Skip');
    expect(place()).toEqual(['Stats', 'League One']);
  });

  test('to a club leaves Tables underneath it', async () => {
    await openApp({ link: 'team/celtic' });
    expect(heading('Celtic')).toBeOnTheScreen();
    await (Platform.OS === 'android' ? device.pressBack() : tap('Back'));
    expect(place()).toEqual(['Tables', 'Premiership']);
  });

  test('closes the screens above the tabs, and works a second time', async () => {
    await openApp({ link: 'settings/favourite' });
    await device.openLink('tables/l1');
    expect(place()).toEqual(['Tables', 'League One']);
    expect(screen.queryByText('No favourite', { hidden: true })).not.toBeOnTheScreen();
    await tap('Championship');
    await device.openLink('tables/l1');
    expect(place()).toEqual(['Tables', 'League One']);
  });

  test('that makes no sense opens Tables', async () => {
    await openApp({ link: 'team/nobody' });
    expect(place()).toEqual(['Tables', 'Premiership']);
    for (const path of [
      'nowhere',
      'stats/l9',
      'team/%E0%A4%A',
      'team/constructor',
      'tables?screen=Stats',
    ]) {
      await tap('Settings');
      await device.openLink(path);
      expect([path, ...place()]).toEqual([path, 'Tables', 'Premiership']);
    }
  });
});

describe('an open sheet', () => {
  const title = () => heading('Clear the cache?');
  let app;

  beforeEach(async () => {
    app = await openApp();
    await tap('Settings');
    await tap('Clear cache');
  });

  test("is closed by Android's back button or VoiceOver's escape, and does nothing", async () => {
    if (Platform.OS === 'android') fireEvent(nativeViews(/Modal/)[0], 'requestClose');
    else {
      const view = nativeViewsAround(title()).find(({ props }) => props.onAccessibilityEscape);
      // React Native would otherwise flatten the view away, and its handler with it.
      expect(view).toHaveProp('collapsable', false);
      fireEvent(view, 'accessibilityEscape');
    }
    await settle(500);
    expect(title()).not.toBeOnTheScreen();
    expect(heading('Settings')).toBeOnTheScreen();
    expect(app.cached()).toBeDefined();
  });

  test('makes way for a link', async () => {
    expect(title()).toBeOnTheScreen();
    await device.openLink('tables/l2');
    expect(nativeViews(/Modal/)).toHaveLength(0);
    expect(place()).toEqual(['Tables', 'League Two']);
  });
});

test('the pager opens on the next round, and follows arrows and swipes', async () => {
  const scrollTo = jest.spyOn(ScrollCommands, 'scrollTo').mockImplementation(() => {});
  const offsetAskedFor = () => scrollTo.mock.lastCall[1];
  await openApp({ link: 'predictor/prem' });
  // Two rounds with a game left over come before it.
  expect(screen.getByText('Round 22')).toBeOnTheScreen();
  expect(offsetAskedFor()).toBe(2 * 390);

  await settle(500);
  await tap('Next round');
  expect(screen.getByText('Round 23')).toBeOnTheScreen();
  expect(offsetAskedFor()).toBe(3 * 390);

  const nativeEvent = { contentOffset: { x: 2.4 * 390, y: 0 } };
  act(() => screen.getByTestId('round-pager').props.onScroll({ nativeEvent }));
  await settle();
  expect(screen.getByText('Round 22')).toBeOnTheScreen();
  expect(offsetAskedFor()).toBe(3 * 390);
});

test('a pick shows on its card, in the projected table and in the summary', async () => {
  await openApp({ link: 'predictor/prem' });
  await tap(/^Win for Celtic/);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Win for Celtic/);
  expect(screen.getByTestId('projected-celtic')).toHaveAccessibleName(/played 22.*46 points/);
  await tap('Summary');
  expect(screen.getByText('Celtic to beat Aberdeen')).toBeOnTheScreen();
});
