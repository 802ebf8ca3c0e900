import { CLUBS, type ClubIdentity } from '@/league/clubs';
import { DIVISIONS, splitLineAfter } from '@/league/divisions';
import { isLive } from '@/league/fixtures';
import { matchWindows, staleAt } from '@/league/freshness';
import { compareText } from '@/league/ranking';
import { DIVISION_IDS, type DivisionId } from '@/league/types';
import { ordinal } from '@/league/wording';
import { zoneAt } from '@/league/zones';
import type { WidgetOptions, WidgetSize } from '@/shared/api/widgetBridge';
import { ZONE_COLOURS } from '@/shared/styles/palette';
import type { CachedDivision, LeagueState } from '@/state/types';

import {
  DOCUMENT_FORMAT,
  snapshotFile,
  type CatalogueClub,
  type CatalogueDivision,
  type RowWindow,
  type WidgetCatalogue,
  type WidgetSnapshot,
  type WidgetSnapshots,
} from './documents';
import { ROW_COUNTS } from './metrics';

/** The club takes the middle row (the upper of two middle rows), clamped to the table's ends. */
function rowWindow(size: WidgetSize, clubCount: number): RowWindow {
  const rowCount = Math.min(ROW_COUNTS[size], clubCount);
  const rowsAbove = Math.floor((rowCount - 1) / 2);
  const firstRows = Array.from({ length: clubCount }, (_, index) =>
    Math.max(0, Math.min(index - rowsAbove, clubCount - rowCount)),
  );
  return { rowCount, firstRows };
}

function catalogueDivision(id: DivisionId): CatalogueDivision {
  const { name, clubCount } = DIVISIONS[id];
  return {
    id,
    name,
    link: `stramash://tables/${id}`,
    snapshotFile: snapshotFile(id),
    places: Array.from({ length: clubCount }, (_, index) => {
      const position = index + 1;
      const zone = zoneAt(id, position);
      return {
        ordinal: ordinal(position),
        zone: zone ? { label: zone.label, colour: ZONE_COLOURS[zone.kind] } : null,
        splitLineBelow: position === splitLineAfter(id),
      };
    }),
    windows: {
      small: rowWindow('small', clubCount),
      medium: rowWindow('medium', clubCount),
      large: rowWindow('large', clubCount),
    },
  };
}

export function catalogueClub(club: ClubIdentity): CatalogueClub {
  const { id, name, shortName, code, badgeAsset } = club;
  return { id, name, shortName, initials: code, badge: badgeAsset };
}

interface CatalogueInput {
  feedUrl: string | null;
  defaults: WidgetOptions;
  favouriteClubId: string | null;
  /** Clubs that the feed lists and the app does not bundle, so that the options offer them. */
  unknownClubs?: readonly ClubIdentity[];
}

export function buildCatalogue({ unknownClubs = [], ...choices }: CatalogueInput): WidgetCatalogue {
  const clubsById = new Map([...CLUBS, ...unknownClubs].map((club) => [club.id, club]));
  return {
    format: DOCUMENT_FORMAT,
    ...choices,
    clubs: [...clubsById.values()].map(catalogueClub).sort((a, b) => compareText(a.name, b.name)),
    divisions: DIVISION_IDS.map(catalogueDivision),
  };
}

const iso = (time: number) => new Date(time).toISOString();

export function buildSnapshot(cached: CachedDivision): WidgetSnapshot {
  const { data, fetchedAt } = cached;
  return {
    format: DOCUMENT_FORMAT,
    divisionId: data.divisionId,
    season: data.season,
    rows: data.standings,
    live: data.fixtures.some(isLive),
    fetchedAt: iso(fetchedAt),
    changedAt: iso(cached.changedAt),
    staleAt: iso(staleAt(data, fetchedAt)),
    matchWindows: matchWindows(data, fetchedAt).map(({ start, end }) => ({
      start: iso(start),
      end: iso(end),
    })),
    etag: cached.standingsEtag,
  };
}

export function buildSnapshots(cached: LeagueState['cached']): WidgetSnapshots {
  return Object.fromEntries(
    Object.values(cached).map((division) => [division.data.divisionId, buildSnapshot(division)]),
  );
}
