// Every screen that start-up does not need, with the heavy libraries that only they use.
export { PredictorScreen as Predictor } from '@/features/predictor/components/PredictorScreen';
export { FavouriteScreen as Favourite } from '@/features/settings/components/FavouriteScreen';
export { SettingsScreen as Settings } from '@/features/settings/components/SettingsScreen';
export { StatsScreen as Stats } from '@/features/stats/components/StatsScreen';
export { TeamScreen as Team } from '@/features/team/components/TeamScreen';
export { WidgetsScreen as Widgets } from '@/features/widgets/components/WidgetsScreen';
export { WidgetTeamScreen as WidgetTeam } from '@/features/widgets/components/WidgetTeamScreen';
