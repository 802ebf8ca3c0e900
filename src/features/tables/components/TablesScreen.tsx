import { DIVISIONS } from '@/league/divisions';
import type { DivisionId } from '@/league/types';
import { DivisionTab } from '@/providers/DivisionTab';
import { SkeletonRows } from '@/shared/components/feedback/Skeleton';

import { LeagueTable } from './LeagueTable';

const skeleton = (divisionId: DivisionId) => (
  <SkeletonRows count={DIVISIONS[divisionId].clubCount} />
);

export function TablesScreen() {
  return <DivisionTab title="Tables" Content={LeagueTable} skeleton={skeleton} />;
}
