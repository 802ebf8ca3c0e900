import { CLUBS } from './clubs';
import { compareText } from './ranking';
import type { DivisionData, DivisionId } from './types';

interface DatedTable {
  data: DivisionData;
  changedAt: number;
}

/** Compares start years, so "2026/27" is "2026-27". Zero where either season is not named. */
export function compareSeasons(a: string | null, b: string | null): number {
  return a === null || b === null ? 0 : compareText(a.slice(0, 4), b.slice(0, 4));
}

const isLater = (a: DatedTable, b: DatedTable) =>
  (compareSeasons(a.data.season, b.data.season) || a.changedAt - b.changedAt) > 0;

/** Each club's division: that of the latest table to list it, or else the bundled one. */
export function divisionsOfClubs(tables: readonly DatedTable[]): Map<string, DivisionId> {
  const divisions = new Map(CLUBS.map((club) => [club.id, club.divisionId]));
  const listedIn = new Map<string, DatedTable>();
  for (const table of tables) {
    for (const { clubId } of table.data.standings) {
      const rival = listedIn.get(clubId);
      if (rival && !isLater(table, rival)) continue;
      listedIn.set(clubId, table);
      divisions.set(clubId, table.data.divisionId);
    }
  }
  return divisions;
}

/** Whether `next` lists a club that the table before it, or else the bundled division, did not. */
export function hasNewClubs(previous: DivisionData | undefined, next: DivisionData): boolean {
  const known = previous
    ? previous.standings.map((row) => row.clubId)
    : CLUBS.filter((club) => club.divisionId === next.divisionId).map((club) => club.id);
  return next.standings.some((row) => !known.includes(row.clubId));
}
