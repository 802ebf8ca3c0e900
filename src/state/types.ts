import type { StoreApi } from 'zustand/vanilla';

import type { DivisionData, DivisionId, Outcome, Picks } from '@/league/types';
import type { Services } from '@/shared/api/services';
import type { WidgetConfig, WidgetOptions } from '@/shared/api/widgetBridge';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings {
  favouriteClubId: string | null;
  onboarded: boolean;
  theme: ThemeChoice;
}

export interface SettingsState extends Settings {
  update(change: Partial<Settings>): void;
}

export interface PredictionsState {
  picks: Record<DivisionId, Picks>;
  /** Picking the outcome that is already picked clears it. */
  toggle(divisionId: DivisionId, fixtureId: string, outcome: Outcome): void;
  clear(divisionId: DivisionId, fixtureIds: readonly string[]): void;
  reset(divisionId: DivisionId): void;
}

export interface WidgetsState {
  defaults: WidgetOptions;
  placed: readonly WidgetConfig[];
  updateDefaults(change: Partial<WidgetOptions>): void;
  setPlaced(placed: readonly WidgetConfig[]): void;
}

export interface CachedDivision {
  /** Keeps its identity, and so does each row and fixture, until its content changes. */
  data: DivisionData;
  fetchedAt: number;
  /** When the table's content last changed. */
  changedAt: number;
  standingsEtag: string | null;
}

export interface DivisionActivity {
  isFetching: boolean;
  /** The fan asked for the fetch in flight, so its spinner shows. */
  isPulling: boolean;
  lastFetchFailed: boolean;
}

export interface LeagueState {
  cached: Partial<Record<DivisionId, CachedDivision>>;
  activity: Record<DivisionId, DivisionActivity>;
  /** Every bundled or cached club's division. Keeps its identity until a club moves. */
  clubDivisions: ReadonlyMap<string, DivisionId>;
  /** The division that the fan last had open in a tab. The other tabs open on it. */
  viewedDivisionId: DivisionId | null;
  isOnline: boolean;
}

/** `discarded`: the cache was cleared while the request was in flight. */
export type SyncOutcome = 'updated' | 'unchanged' | 'failed' | 'discarded';

export interface LeagueSync {
  /** The fan's own refresh: always reaches the server, or joins the request in flight. */
  pull(divisionId: DivisionId): Promise<SyncOutcome>;
  /** The same fetch with no spinner and no notice, for work that nobody is watching. */
  fetchQuietly(divisionId: DivisionId): Promise<SyncOutcome>;
  /** Keeps the division on screen current, until the returned function is called. */
  watch(divisionId: DivisionId): () => void;
  setForeground(isForeground: boolean): void;
  /** False if storage would not let go of everything. */
  clearCache(): Promise<boolean>;
}

/** Something that the fan should be told. */
export type Notice =
  | { kind: 'pulled'; divisionId: DivisionId; outcome: Exclude<SyncOutcome, 'discarded'> }
  | { kind: 'autoRefreshFailed'; divisionId: DivisionId }
  | { kind: 'saveFailed' };

/** Everything that works with no UI mounted. Screens and the background task share one. */
export interface Runtime {
  services: Services;
  settings: StoreApi<SettingsState>;
  predictions: StoreApi<PredictionsState>;
  widgets: StoreApi<WidgetsState>;
  league: StoreApi<LeagueState>;
  sync: LeagueSync;
  /** Resolves once storage has been read. Never rejects. */
  hydrated: Promise<void>;
  onNotice(listener: (notice: Notice) => void): () => void;
}
