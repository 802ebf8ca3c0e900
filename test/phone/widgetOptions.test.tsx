import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

import { WidgetsScreen } from '@/features/widgets/components/WidgetsScreen';
import { RuntimeContext } from '@/providers/runtime';
import { toastStore } from '@/shared/components/feedback/toast';

import { nativeWidgetBridge } from '../../modules/stramash-widgets';
import { controlTheClock, wait } from '../support/runtimeHarness';
import { launchWithWidgets } from '../unit/widgets/homeScreen';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const ours = { canPin: async () => false, listPlaced: jest.fn(), openOptions: jest.fn() };
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'StramashWidgets' ? ours : expo.requireNativeModule(name),
  };
});

const SMALL = { widgetId: '7', size: 'small' };
const LARGE = { widgetId: '31', size: 'large' };
const native = requireNativeModule('StramashWidgets');
const Stack = createNativeStackNavigator();
const largeRow = () => screen.queryByRole('button', { name: /^Large widget/ });
const settle = () => act(() => wait());

controlTheClock();

beforeEach(async () => {
  jest.clearAllMocks();
  toastStore.setState({ toast: null });
  native.listPlaced.mockResolvedValue([SMALL, LARGE]);
  render(
    <RuntimeContext value={launchWithWidgets({ bridge: nativeWidgetBridge })}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Widgets" component={WidgetsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeContext>,
  );
  await settle();
});

if (Platform.OS === 'android') {
  test("a row opens that widget's options, and shows the change on return", async () => {
    expect(screen.getByText(/its own options, tap it in the list above/)).toBeOnTheScreen();
    native.openOptions.mockResolvedValue(true);
    fireEvent.press(largeRow());
    await settle();
    expect(native.openOptions.mock.calls).toEqual([['31']]);
    expect(toastStore.getState().toast).toBeNull();

    native.listPlaced.mockResolvedValue([SMALL, { ...LARGE, clubId: 'clyde' }]);
    for (const [, onChange] of AppState.addEventListener.mock.calls) act(() => onChange('active'));
    await settle();
    expect(largeRow()).toHaveAccessibleName('Large widget, Centred on Clyde');
  });

  test('a widget that has been removed says so, and leaves the list', async () => {
    native.openOptions.mockResolvedValue(false);
    native.listPlaced.mockResolvedValue([SMALL]);
    fireEvent.press(largeRow());
    await settle();
    expect(toastStore.getState().toast.message).toBe("Couldn't open the widget's options");
    expect(largeRow()).toBeNull();
  });

  test('a screen that fails to open says so, and its row stays', async () => {
    native.openOptions.mockRejectedValue(new Error('No activity'));
    fireEvent.press(largeRow());
    await settle();
    expect(toastStore.getState().toast.isFailure).toBe(true);
    expect(largeRow()).toBeOnTheScreen();
  });
} else {
  test('the rows are not buttons, and the steps point to Edit Widget', () => {
    expect(screen.getByText('Large widget')).toBeOnTheScreen();
    expect(largeRow()).toBeNull();
    expect(screen.getByText(/tap Edit Widget/)).toBeOnTheScreen();
  });
}
