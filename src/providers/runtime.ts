import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DivisionId } from '@/league/types';
import type {
  LeagueState,
  PredictionsState,
  Runtime,
  SettingsState,
  WidgetsState,
} from '@/state/types';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app was rendered without its runtime.');
  return runtime;
}

export function useSettings<Slice>(select: (state: SettingsState) => Slice) {
  return useStore(useRuntime().settings, select);
}

export function useLeague<Slice>(select: (state: LeagueState) => Slice) {
  return useStore(useRuntime().league, select);
}

export function usePredictions<Slice>(select: (state: PredictionsState) => Slice) {
  return useStore(useRuntime().predictions, select);
}

export function useWidgets<Slice>(select: (state: WidgetsState) => Slice) {
  return useStore(useRuntime().widgets, select);
}

export function useDivisionData(divisionId: DivisionId) {
  return useLeague((league) => league.cached[divisionId]?.data);
}

export function useFavouriteId() {
  return useSettings((settings) => settings.favouriteClubId);
}
