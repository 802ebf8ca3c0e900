import { clubOfRow } from '@/league/clubs';
import { compareSeasons } from '@/league/membership';
import { compareText } from '@/league/ranking';
import { DIVISION_IDS, type DivisionId, type StandingRow } from '@/league/types';
import { counted } from '@/league/wording';
import type { WidgetOptions, WidgetSize } from '@/shared/api/widgetBridge';

import { catalogueClub } from './buildDocuments';
import type {
  CatalogueDivision,
  CatalogueZone,
  WidgetCatalogue,
  WidgetSnapshot,
  WidgetSnapshots,
} from './documents';
import type { Figure } from './metrics';
import { fillOptions, followedClubId } from './options';

// Lookup.swift and Lookup.kt make these same look-ups. Change the three together.

export interface ResolvedRow {
  clubId: string;
  position: number;
  name: string;
  badge: string | null;
  initials: string;
  figures: Record<Figure, string>;
  /** Small's second line: "2nd · 39 pts". */
  summary: string;
  /** Only large shows zones and the split line. */
  zone: CatalogueZone | null;
  splitLineBelow: boolean;
  marked: boolean;
  spoken: string;
}

export interface ResolvedTable {
  rows: ResolvedRow[];
  updatedAt: number;
  stale: boolean;
  /** Never while stale. Android does not draw it. */
  live: boolean;
}

export interface ResolvedWidget {
  divisionId: DivisionId;
  title: string;
  link: string;
  showBadges: boolean;
  /** Null is the no-data state. */
  table: ResolvedTable | null;
}

function isLater(a: WidgetSnapshot, b: WidgetSnapshot): boolean {
  return (compareSeasons(a.season, b.season) || compareText(a.changedAt, b.changedAt)) > 0;
}

/** Around promotion two tables can list a club: the later season wins, then the later change. */
function snapshotListing(snapshots: WidgetSnapshots, clubId: string | null) {
  let latest: WidgetSnapshot | undefined;
  for (const snapshot of DIVISION_IDS.map((id) => snapshots[id])) {
    if (!snapshot?.rows.some((row) => row.clubId === clubId)) continue;
    if (!latest || isLater(snapshot, latest)) latest = snapshot;
  }
  return latest;
}

function describeRow(
  catalogue: WidgetCatalogue,
  row: StandingRow,
  { ordinal }: CatalogueDivision['places'][number],
  zone: CatalogueZone | null,
) {
  const club = catalogue.clubs.find(({ id }) => id === row.clubId) ?? catalogueClub(clubOfRow(row));
  const goalDiff = row.goalDiff > 0 ? `+${row.goalDiff}` : `${row.goalDiff}`;
  const record = `${counted(row.points, 'point')}, played ${row.played}, goal difference ${goalDiff}`;
  return {
    clubId: club.id,
    name: club.shortName,
    badge: club.badge,
    initials: club.initials,
    figures: {
      played: `${row.played}`,
      won: `${row.won}`,
      drawn: `${row.drawn}`,
      lost: `${row.lost}`,
      goalDiff,
      points: `${row.points}`,
    },
    summary: `${ordinal} · ${counted(row.points, 'pt')}`,
    zone,
    spoken: `${ordinal}, ${club.name}, ${record}${zone ? `, zone: ${zone.label}` : ''}`,
  };
}

function freshnessOf(snapshot: WidgetSnapshot, now: number) {
  const updatedAt = Date.parse(snapshot.fetchedAt);
  const stale = now >= Date.parse(snapshot.staleAt) || now < updatedAt;
  return { updatedAt, stale, live: snapshot.live && !stale };
}

/** Everything that a widget draws. An option that `options` leaves out is at "App default". */
export function resolveWidget(
  catalogue: WidgetCatalogue,
  snapshots: WidgetSnapshots,
  size: WidgetSize,
  options: Partial<WidgetOptions>,
  now: number,
): ResolvedWidget {
  const filled = fillOptions(catalogue.defaults, options);
  const clubId = filled.clubId ?? catalogue.favouriteClubId;
  const followed = snapshotListing(snapshots, followedClubId(filled, catalogue.favouriteClubId));
  const divisionId = followed?.divisionId ?? filled.divisionId;
  const division = catalogue.divisions.find(({ id }) => id === divisionId);
  if (!division) throw new Error(`The widget catalogue has no division "${divisionId}".`);

  const { name: title, link } = division;
  const heading = { divisionId, title, link, showBadges: filled.showBadges };
  const snapshot = snapshots[divisionId];
  if (!snapshot) return { ...heading, table: null };

  const { rowCount, firstRows } = division.windows[size];
  const clubIndex = followed ? snapshot.rows.findIndex((row) => row.clubId === clubId) : 0;
  const first = firstRows[clubIndex] ?? 0;
  const isLarge = size === 'large';
  const rows = division.places.flatMap((place, index): ResolvedRow[] => {
    const row = snapshot.rows[index];
    if (!row || index < first || index >= first + rowCount) return [];
    return [
      {
        ...describeRow(catalogue, row, place, isLarge ? place.zone : null),
        position: index + 1,
        splitLineBelow: isLarge && place.splitLineBelow,
        marked: row.clubId === clubId,
      },
    ];
  });
  return { ...heading, table: { rows, ...freshnessOf(snapshot, now) } };
}
