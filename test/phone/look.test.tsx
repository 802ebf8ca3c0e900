import { render, screen, userEvent } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, StatusBar, StyleSheet } from 'react-native';
import { StyleCollection } from 'react-native-css/native';
import {
  getAnimatedStyle,
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { Pulse } from '@/shared/components/motion/Pulse';
import { RowMotion } from '@/shared/components/motion/RowMotion';
import { Tap } from '@/shared/components/ui/Tap';
import { View } from '@/shared/components/ui/View';
import { PALETTES } from '@/shared/styles/palette';
import { ThemeScope } from '@/shared/styles/theme';

import {
  heading,
  INSETS,
  nativeViews,
  nativeViewsAround,
  openApp,
  tap,
} from '../support/phone/app';
import { classesInSource, meaningOf } from '../support/phone/classes';
import { device, onAPhone, settle } from '../support/phone/device';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const stylesAround = (view) => nativeViewsAround(view).map(styleOf);

onAPhone();

describe('classes', () => {
  const classes = classesInSource(PALETTES.dark);
  const themed = (scheme, children) => <ThemeScope scheme={scheme}>{children}</ThemeScope>;
  const viewsOf = (names) =>
    names.map((name, key) => <View key={key} testID={name} className={name} />);
  const drawn = () => nativeViews(/View/).map((view) => [view.props.testID, styleOf(view)]);

  test('each one in the source gives its style, in one theme and then the other', () => {
    expect(classes).toEqual(expect.arrayContaining(['type-sm', '-mr-3', 'border-t', 'bg-lime']));
    const names = classes.filter((name) => !name.startsWith('web:'));
    const views = viewsOf(names);
    render(themed('dark', views));
    for (const scheme of ['dark', 'light']) {
      screen.rerender(themed(scheme, views));
      expect(drawn()).toEqual(names.map((name) => [name, meaningOf(name, PALETTES[scheme])]));
    }
  });

  test('the stylesheet holds no more for 50 views that have gone than for one', () => {
    const { observers } = StyleCollection.styles('flex-row');
    render(themed('dark', viewsOf(['flex-row']))).unmount();
    const before = observers.size;
    render(themed('dark', viewsOf(Array(50).fill('flex-row')))).unmount();
    expect(observers.size).toBe(before);
  });

  test("nor for a second visit to a club's page than for the first", async () => {
    const held = () => classes.map((name) => [name, StyleCollection.styles(name).observers.size]);
    const visit = () => tap(/^1st, Celtic/).then(() => tap('Back'));
    await openApp();
    await visit();
    const afterOne = held();
    await visit();
    expect(held()).toEqual(afterOne);
  });

  test('a tap dims while it is held, and keeps the colours of a theme chosen since', async () => {
    const button = <Tap className="bg-card" />;
    render(themed('dark', button));
    screen.rerender(themed('light', button));
    const style = () => styleOf(screen.getByRole('button'));
    const seen = [];
    const advanceTimers = (delay) => {
      seen.push(style());
      return settle(delay);
    };
    await userEvent.setup({ advanceTimers }).longPress(screen.getByRole('button'));
    const backgroundColor = PALETTES.light.card;
    expect(seen).toContainEqual({ backgroundColor, opacity: 0.6 });
    expect(style()).toEqual({ backgroundColor });
  });
});

test("the theme follows the system or the fan, and reaches the system's bars", async () => {
  const expectTheme = (scheme) => {
    const icons = scheme === 'dark' ? 'light' : 'dark';
    expect(heading('Settings')).toHaveStyle({ color: PALETTES[scheme].ink });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(`${icons}-content`);
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(PALETTES[scheme].page);
    // Android's navigation bar and the native controls follow this.
    expect(Appearance.getColorScheme()).toBe(scheme);
  };
  await openApp({ link: 'settings' });
  await device.setScheme('dark');
  expectTheme('dark');
  await tap('Light');
  expectTheme('light');
  await tap('System');
  expectTheme('dark');
});

test('headers clear the status bar; tabs, sheets and pushed screens clear the home bar', async () => {
  const padded = (padding) => expect.objectContaining(padding);
  const aboveHomeBar = padded({ paddingBottom: INSETS.bottom + 24 });
  await openApp({ link: 'predictor' });
  expect(stylesAround(heading('Predictor'))).toContainEqual(padded({ paddingTop: INSETS.top }));
  const tab = screen.getByLabelText('Stats');
  expect(stylesAround(tab)).toContainEqual(padded({ paddingBottom: INSETS.bottom }));
  await tap('Summary');
  expect(stylesAround(heading('Your predictions'))).toContainEqual(aboveHomeBar);
  await device.openLink('team/celtic');
  expect(stylesAround(heading('Premiership'))).toContainEqual(padded({ paddingTop: INSETS.top }));
  expect(stylesAround(heading('Last results'))).toContainEqual(aboveHomeBar);
});

describe.each([false, true])('with reduced motion %s', (isReduced) => {
  test(`a row that climbs ${isReduced ? 'is in place at once' : 'glides into place'}`, async () => {
    const row = (change) => (
      <>
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
        <RowMotion change={change} />
      </>
    );
    const offset = () =>
      parseFloat(getAnimatedStyle(nativeViews(/View/)[0]).transform[0].translateY);
    // Reanimated warns that the system's setting is being overridden.
    console.warn.mockImplementationOnce(() => {});
    render(row(undefined));
    screen.rerender(row({ placesGained: 2 }));
    await settle(50);
    if (isReduced) expect(offset()).toBe(0);
    else expect(offset()).toBeGreaterThan(100);
    await settle(500);
    expect(offset()).toBe(0);
  });

  test(`the live dot ${isReduced ? 'holds still' : 'pulses'}`, () => {
    useReducedMotion.mockReturnValueOnce(isReduced);
    render(<Pulse />);
    const animated = screen.UNSAFE_root.findAll((node) => 'animationName' in styleOf(node));
    expect(animated.length > 0).toBe(!isReduced);
  });
});
