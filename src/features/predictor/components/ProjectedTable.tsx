import type { ProjectedRow } from '@/league/projection';
import type { DivisionData } from '@/league/types';
import { useFavouriteId } from '@/providers/runtime';
import { Section } from '@/shared/components/layout/Section';
import { useRowChanges } from '@/shared/components/motion/useRowChanges';
import { ClubRow } from '@/shared/components/table/ClubRow';
import { GOAL_DIFFERENCE, PLAYED, POINTS, type Column } from '@/shared/components/table/columns';
import { TableHead } from '@/shared/components/table/TableHead';
import { TableKey } from '@/shared/components/table/TableKey';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import { useProjection } from '../hooks/projection';
import { describeMovement } from '../services/movement';

const MOVEMENT: Column<ProjectedRow> = {
  heading: 'Move',
  width: 44,
  text: (row) => describeMovement(row.movement).text,
  spoken: (row) => describeMovement(row.movement).spoken,
  tone: (row) => describeMovement(row.movement).tone,
};

const COLUMNS = [MOVEMENT, PLAYED, GOAL_DIFFERENCE, POINTS];

export function ProjectedTable({ data }: { data: DivisionData }) {
  const rows = useProjection();
  const changes = useRowChanges(rows);
  const favouriteId = useFavouriteId();
  return (
    <Section icon="podium-outline" title="Projected table">
      <Text size="xs" tone="muted">
        Picks add points. Goal difference stays as it is.
      </Text>
      <View>
        <TableHead columns={COLUMNS} />
        {rows.map((row) => (
          <ClubRow
            key={row.clubId}
            row={row}
            columns={COLUMNS}
            testID={`projected-${row.clubId}`}
            isFavourite={row.clubId === favouriteId}
            change={changes.get(row.clubId)}
          />
        ))}
        <TableKey data={data} />
      </View>
    </Section>
  );
}
