import { clubOfRow } from './clubs';
import { DIVISIONS } from './divisions';
import { POINTS_FOR } from './fixtures';
import type { DivisionData, DivisionId, Fixture, Scorer, StandingRow } from './types';

/** Code-point order: the same on every phone, and far cheaper than `localeCompare` on Hermes. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

const byRecord = (a: StandingRow, b: StandingRow) =>
  b.points - a.points ||
  b.goalDiff - a.goalDiff ||
  b.goalsFor - a.goalsFor ||
  a.position - b.position ||
  compareText(clubOfRow(a).name, clubOfRow(b).name) ||
  compareText(a.clubId, b.clubId);

function halvesOf<Row extends StandingRow>(rows: readonly Row[]): Row[][] {
  const official = [...rows].sort((a, b) => a.position - b.position || byRecord(a, b));
  return [official.slice(0, rows.length / 2), official.slice(rows.length / 2)];
}

/** The one ranking: tables, stats, projections and widget snapshots all pass through it. */
export function rankTable<Row extends StandingRow>(rows: readonly Row[], isSplit: boolean): Row[] {
  return (isSplit ? halvesOf(rows) : [[...rows]])
    .flatMap((group) => group.sort(byRecord))
    .map((row, index) => (row.position === index + 1 ? row : { ...row, position: index + 1 }));
}

interface FeedContent {
  season?: string | null;
  standings: readonly StandingRow[];
  fixtures: readonly Fixture[];
  scorers?: readonly Scorer[];
}

function isSplitInForce(divisionId: DivisionId, { standings, fixtures }: FeedContent): boolean {
  const { splitAfterRound } = DIVISIONS[divisionId];
  return (
    splitAfterRound !== null &&
    (fixtures.some(({ round }) => round > splitAfterRound) ||
      standings.some(({ played }) => played > splitAfterRound))
  );
}

export function assembleDivision(divisionId: DivisionId, content: FeedContent): DivisionData {
  const isSplit = isSplitInForce(divisionId, content);
  return {
    divisionId,
    season: content.season ?? null,
    standings: rankTable(content.standings, isSplit),
    fixtures: [...content.fixtures].sort(
      (a, b) => compareText(a.kickoff, b.kickoff) || compareText(a.id, b.id),
    ),
    scorers: content.scorers ?? [],
    isSplit,
  };
}

/** Points that results don't account for: negative for a deduction, positive for an award. */
export function pointsAdjustment(row: StandingRow): number {
  return row.points - (row.won * POINTS_FOR.W + row.drawn * POINTS_FOR.D);
}
