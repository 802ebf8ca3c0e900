import { useState } from 'react';

import type { StandingRow } from '@/league/types';

import type { RowChange } from './types';

const SHOWN_FIGURES = ['position', 'played', 'points', 'goalDiff'] as const;

function changesBetween(before: readonly StandingRow[], after: readonly StandingRow[]) {
  const changes = new Map<string, RowChange>();
  for (const row of after) {
    const old = before.find(
      (each) => each.clubId === row.clubId && each.divisionId === row.divisionId,
    );
    if (old && SHOWN_FIGURES.some((figure) => old[figure] !== row[figure])) {
      changes.set(row.clubId, { placesGained: old.position - row.position });
    }
  }
  return changes;
}

/** The rows that differ from the table shown before this one, by club. */
export function useRowChanges(rows: readonly StandingRow[]): ReadonlyMap<string, RowChange> {
  const [shown, setShown] = useState({ rows, changes: new Map<string, RowChange>() });
  if (shown.rows !== rows) setShown({ rows, changes: changesBetween(shown.rows, rows) });
  return shown.changes;
}
