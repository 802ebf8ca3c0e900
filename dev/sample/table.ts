import { POINTS_FOR } from '@/league/fixtures';
import { rankTable } from '@/league/ranking';
import type { DivisionId, StandingRow } from '@/league/types';

import type { SampleDivision, Scoreline } from './format';

/** When `isSplit`, the order of `clubs` says which half each is in. */
export function tableOf(
  divisionId: DivisionId,
  { clubs, deductions }: Pick<SampleDivision, 'clubs' | 'deductions'>,
  results: readonly Scoreline[],
  isSplit = false,
): StandingRow[] {
  const rows = clubs.map((clubId, index) => {
    const record = { played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
    const count = (scored: number, conceded: number) => {
      record.played += 1;
      record[scored > conceded ? 'won' : scored < conceded ? 'lost' : 'drawn'] += 1;
      record.goalsFor += scored;
      record.goalsAgainst += conceded;
    };
    for (const { homeId, awayId, homeGoals, awayGoals } of results) {
      if (homeId === clubId) count(homeGoals, awayGoals);
      if (awayId === clubId) count(awayGoals, homeGoals);
    }
    const deducted = deductions.find((deduction) => deduction.clubId === clubId)?.points ?? 0;
    return {
      divisionId,
      clubId,
      position: index + 1,
      ...record,
      goalDiff: record.goalsFor - record.goalsAgainst,
      points: record.won * POINTS_FOR.W + record.drawn * POINTS_FOR.D - deducted,
    };
  });
  return rankTable(rows, isSplit);
}
