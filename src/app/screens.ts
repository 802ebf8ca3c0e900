import { onFirstUse } from '@/shared/utils/onFirstUse';

export const Team = onFirstUse(
  async () => (await import('@/features/team/components/TeamScreen')).TeamScreen,
);
export const Stats = onFirstUse(
  async () => (await import('@/features/stats/components/StatsScreen')).StatsScreen,
);
export const Settings = onFirstUse(
  async () => (await import('@/features/settings/components/SettingsScreen')).SettingsScreen,
);
export const Predictor = onFirstUse(
  async () => (await import('@/features/predictor/components/PredictorScreen')).PredictorScreen,
);
export const Favourite = onFirstUse(
  async () => (await import('@/features/settings/components/FavouriteScreen')).FavouriteScreen,
);
export const Widgets = onFirstUse(
  async () => (await import('@/features/widgets/components/WidgetsScreen')).WidgetsScreen,
);
export const WidgetTeam = onFirstUse(
  async () => (await import('@/features/widgets/components/WidgetTeamScreen')).WidgetTeamScreen,
);
