import type { DivisionId, StandingRow } from '@/league/types';
import type { WidgetOptions, WidgetSize } from '@/shared/api/widgetBridge';
import type { ColourToken } from '@/shared/styles/palette';

/** Raise this when a field is removed or changes meaning: widgets ignore any other format. */
export const DOCUMENT_FORMAT = 1;

export const CATALOGUE_FILE = 'catalogue.json';
export const snapshotFile = (divisionId: DivisionId) => `snapshot-${divisionId}.json`;

export interface CatalogueClub {
  id: string;
  name: string;
  shortName: string;
  initials: string;
  /** The bundled image's key. Null for an unknown club, which shows its initials. */
  badge: string | null;
}

export interface CatalogueZone {
  label: string;
  colour: ColourToken;
}

export interface RowWindow {
  rowCount: number;
  /** The index of the first row to show, by the index of the row that the club is on. */
  firstRows: number[];
}

export interface CatalogueDivision {
  id: DivisionId;
  name: string;
  link: string;
  snapshotFile: string;
  /** One for each row of the table, from the top. */
  places: { ordinal: string; zone: CatalogueZone | null; splitLineBelow: boolean }[];
  windows: Record<WidgetSize, RowWindow>;
}

/** Everything that a widget needs besides the tables. */
export interface WidgetCatalogue {
  format: number;
  /** Null where the widgets have no address to fetch from. */
  feedUrl: string | null;
  defaults: WidgetOptions;
  favouriteClubId: string | null;
  /** In name order, as the options list them. */
  clubs: CatalogueClub[];
  divisions: CatalogueDivision[];
}

/** One division's table. Times are in `Date.toISOString()` form. */
export interface WidgetSnapshot {
  format: number;
  divisionId: DivisionId;
  season: string | null;
  /** Every row, in table order. */
  rows: readonly StandingRow[];
  live: boolean;
  fetchedAt: string;
  changedAt: string;
  staleAt: string;
  /** The season's remaining spells of play, in order. */
  matchWindows: { start: string; end: string }[];
  etag: string | null;
}

export type WidgetSnapshots = Partial<Record<DivisionId, WidgetSnapshot>>;
