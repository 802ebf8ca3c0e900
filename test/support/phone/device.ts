import { act } from '@testing-library/react-native';
import { Appearance, AppState, DeviceEventEmitter, Dimensions, Linking } from 'react-native';

import { controlTheClock, wait } from '../runtimeHarness';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

let systemScheme;
let appScheme;

/** Lets time pass, then the renders and effects that follow from it. */
export async function settle(milliseconds = 0) {
  await act(() => wait(milliseconds));
  await act(() => wait(20));
}

async function emit(event, detail) {
  await act(async () => DeviceEventEmitter.emit(event, detail));
  await settle();
}

/** What the system does to the app. */
export const device = {
  openLink: (path) => emit('url', { url: `stramash://${path}` }),
  pressBack: () => emit('hardwareBackPress'),
  moveAppTo(state) {
    AppState.currentState = state;
    return emit('appState', state);
  },
  setScheme(scheme) {
    systemScheme = scheme;
    return emit('scheme');
  },
  setScreen(change) {
    const window = { ...SCREEN, ...change };
    act(() => Dimensions.set({ window, screen: window }));
  },
};

/** A new phone for each test in the file. Anything written to the console fails the test. */
export function onAPhone() {
  const listen = (event, listener) => DeviceEventEmitter.addListener(event, listener);
  let written;
  controlTheClock();

  beforeEach(() => {
    jest.clearAllMocks();
    [systemScheme, appScheme, written] = ['light', 'unspecified', []];
    device.setScreen({});
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_, listener) => listen('appState', listener));
    Linking.addEventListener.mockImplementation(listen);
    Linking.getInitialURL.mockResolvedValue(null);
    jest.spyOn(Appearance, 'addChangeListener').mockImplementation((to) => listen('scheme', to));
    jest
      .spyOn(Appearance, 'getColorScheme')
      .mockImplementation(() => (appScheme === 'unspecified' ? systemScheme : appScheme));
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation((scheme) => {
      appScheme = scheme;
      setTimeout(() => DeviceEventEmitter.emit('scheme'));
    });
    for (const level of ['log', 'warn', 'error']) {
      jest.spyOn(console, level).mockImplementation((...line) => written.push(line.join(' ')));
    }
  });

  afterEach(() => expect(written).toEqual([]));
}
