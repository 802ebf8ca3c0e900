import { useState, type PropsWithChildren } from 'react';

import { projectTable } from '@/league/projection';
import type { DivisionData } from '@/league/types';
import { usePredictions } from '@/providers/runtime';
import { keepSameItems } from '@/state/identity';

import { ProjectionContext } from '../hooks/projection';

/** Projects in the same render as the pick. Rows that it leaves alone keep their identity. */
export function ProjectionProvider({ data, children }: PropsWithChildren<{ data: DivisionData }>) {
  const picks = usePredictions((predictions) => predictions.picks[data.divisionId]);
  const [shown, setShown] = useState(() => ({ data, picks, rows: projectTable(data, picks) }));

  if (shown.data !== data || shown.picks !== picks) {
    const rows = keepSameItems(shown.rows, projectTable(data, picks), (row) => row.clubId);
    setShown({ data, picks, rows });
  }
  return <ProjectionContext value={shown.rows}>{children}</ProjectionContext>;
}
