import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useRuntime } from '@/providers/runtime';
import type { RootRoutes } from '@/shared/config/routes';
import { usePalette, useScheme } from '@/shared/styles/theme';

import { screenLayout, STACK_OPTIONS } from './coveredScreens';
import { createLinking, TABLES_STATE } from './links';
import { laterScreen } from './loadLater';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();
const Team = laterScreen('Team');
const Favourite = laterScreen('Favourite');
const Widgets = laterScreen('Widgets');
const WidgetTeam = laterScreen('WidgetTeam');

const DOCUMENT_TITLE = { enabled: false };

/** After a render fault the opening link is skipped, since it may lead straight back to it. */
export function RootNavigator({ skipOpeningLink }: { skipOpeningLink: boolean }) {
  const { league } = useRuntime();
  const linking = createLinking((clubId) => league.getState().clubDivisions.has(clubId));
  const colors = { ...DefaultTheme.colors, background: usePalette().page };
  const theme = { ...DefaultTheme, dark: useScheme() === 'dark', colors };

  return (
    <NavigationContainer
      linking={linking}
      initialState={skipOpeningLink ? TABLES_STATE : undefined}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Team" component={Team} getId={({ params }) => params.clubId} />
        <Stack.Screen name="Favourite" component={Favourite} />
        <Stack.Screen name="Widgets" component={Widgets} />
        <Stack.Screen name="WidgetTeam" component={WidgetTeam} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
