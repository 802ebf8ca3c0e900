import { useState, type PropsWithChildren } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { projectTable } from '@/league/projection';
import type { DivisionData } from '@/league/types';
import { usePredictions } from '@/providers/runtime';

import { ProjectionContext } from '../hooks/projection';

/** Projects in the same render as the pick. Rows that it leaves alone keep their identity. */
export function ProjectionProvider({ data, children }: PropsWithChildren<{ data: DivisionData }>) {
  const picks = usePredictions((predictions) => predictions.picks[data.divisionId]);
  const [shown, setShown] = useState(() => ({ data, picks, rows: projectTable(data, picks) }));

  if (shown.data !== data || shown.picks !== picks) {
    const rows = projectTable(data, picks).map((row, index) => {
      const old = shown.rows[index];
      return old && shallow(old, row) ? old : row;
    });
    setShown({ data, picks, rows });
  }
  return <ProjectionContext value={shown.rows}>{children}</ProjectionContext>;
}
