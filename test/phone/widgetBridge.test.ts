import { nativeWidgetBridge } from '../../modules/stramash-widgets';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    listPlaced: async () => [
      { widgetId: '1', size: 'small' },
      { widgetId: '2', size: 'medium', clubId: '@favourite', showBadges: 'false' },
      { widgetId: '3', size: 'large', mode: 'team', clubId: 'clyde', showBadges: 'true' },
    ],
  }),
}));

test('the bridge tells "App default" from "My favourite" and from badges off', async () => {
  expect(await nativeWidgetBridge.listPlaced()).toStrictEqual([
    { widgetId: '1', size: 'small' },
    { widgetId: '2', size: 'medium', clubId: null, showBadges: false },
    { widgetId: '3', size: 'large', mode: 'team', clubId: 'clyde', showBadges: true },
  ]);
});
