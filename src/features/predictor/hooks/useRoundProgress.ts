import { countedPicks } from '@/league/projection';
import type { DivisionId } from '@/league/types';
import { usePredictions } from '@/providers/runtime';

import { openFixturesOn, pageDates, type PagerPage } from '../services/pages';

/** "Sat 27 Jan · 2 of 6 picked" */
export function useRoundProgress(divisionId: DivisionId, page: PagerPage): string {
  const open = openFixturesOn(page);
  const picked = usePredictions(({ picks }) => countedPicks(open, picks[divisionId]).length);
  return open.length > 0
    ? `${pageDates(page)} · ${picked} of ${open.length} picked`
    : pageDates(page);
}
