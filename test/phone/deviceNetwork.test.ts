import { DeviceEventEmitter, NativeModules } from 'react-native';

// netinfo's real JavaScript, over a native module that leaves reachability to it, as iOS's does.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);

Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});

const report = (isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected });

test('reports each change of connection, and never probes the internet', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
  const { deviceNetwork } = jest.requireActual('@/shared/api/deviceNetwork');
  const listener = jest.fn();
  const unsubscribe = deviceNetwork.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(true);

  report(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  report(null);
  expect(listener).toHaveBeenLastCalledWith(true);
  report(true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(global.fetch).not.toHaveBeenCalled();

  unsubscribe();
  report(false);
  expect(listener).toHaveBeenLastCalledWith(true);
});
