import { CLUB_FACTS, type KitPattern } from './clubFacts';
import { DIVISION_IDS, type DivisionId, type StandingRow } from './types';

export interface Kit {
  primary: string;
  secondary: string;
  pattern: KitPattern;
}

/** Enough to show any club that a feed names, bundled or not. */
export interface ClubIdentity {
  id: string;
  name: string;
  shortName: string;
  /** The letters on the badge, or an unknown club's initials. */
  code: string;
  /** Also a valid Android resource name. Null for an unknown club. */
  badgeAsset: string | null;
  kit: Kit | null;
}

export interface Club extends ClubIdentity {
  /** Only the default: a cached table that lists the club overrides it. */
  divisionId: DivisionId;
  badgeAsset: string;
  kit: Kit;
}

export const CLUBS: readonly Club[] = DIVISION_IDS.flatMap((divisionId) =>
  CLUB_FACTS[divisionId].map(([id, name, shortName, code, primary, secondary, pattern]) => ({
    id,
    name,
    shortName,
    code,
    divisionId,
    badgeAsset: `badge_${id.replaceAll('-', '_')}`,
    kit: { primary, secondary, pattern },
  })),
);

const clubsById = new Map(CLUBS.map((club) => [club.id, club]));

const wordsOf = (text: string) => text.split(/[\s_-]+/).filter(Boolean);

function nameFromId(clubId: string): string {
  const words = wordsOf(clubId).map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return words.join(' ') || clubId;
}

function initialsOf(name: string): string {
  const words = wordsOf(name);
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...name];
  return letters.slice(0, 2).join('').toUpperCase();
}

export function identifyClub(clubId: string, feedName?: string): ClubIdentity {
  const bundled = clubsById.get(clubId);
  if (bundled) return bundled;
  const name = feedName?.trim() || nameFromId(clubId);
  return { id: clubId, name, shortName: name, code: initialsOf(name), badgeAsset: null, kit: null };
}

export function clubOfRow(row: Pick<StandingRow, 'clubId' | 'clubName'>): ClubIdentity {
  return identifyClub(row.clubId, row.clubName);
}

/** Fixtures and scorers carry ids alone; an unknown club's name is on its table row. */
export function clubInTable(standings: readonly StandingRow[], clubId: string): ClubIdentity {
  return clubOfRow(standings.find((row) => row.clubId === clubId) ?? { clubId });
}
