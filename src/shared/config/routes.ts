import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DivisionId } from '@/league/types';

type DivisionParams = { divisionId: DivisionId } | undefined;

export type TabRoutes = {
  Tables: DivisionParams;
  Stats: DivisionParams;
  Predictor: DivisionParams;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Team: { clubId: string };
  Favourite: undefined;
  Widgets: undefined;
  WidgetTeam: undefined;
};
