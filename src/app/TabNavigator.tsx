import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TablesScreen } from '@/features/tables/components/TablesScreen';
import type { TabRoutes } from '@/shared/config/routes';

import { screenLayout } from './coveredScreens';
import { laterScreen } from './loadLater';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stats = laterScreen('Stats');
const Predictor = laterScreen('Predictor');
const Settings = laterScreen('Settings');

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Tables" component={TablesScreen} />
      <Tab.Screen name="Stats" component={Stats} />
      <Tab.Screen name="Predictor" component={Predictor} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
