import { clubOfRow } from '@/league/clubs';
import { biggestMovers, type ProjectedRow } from '@/league/projection';
import type { DivisionId } from '@/league/types';
import { counted } from '@/league/wording';
import { ZONES } from '@/league/zones';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { ZoneEdge } from '@/shared/components/table/ZoneEdge';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import { useProjection } from '../hooks/projection';
import { describeMovement } from '../services/movement';

function Movers({ title, rows }: { title: string; rows: ProjectedRow[] }) {
  const moved = describeMovement(rows[0]?.movement ?? 0);
  return (
    <Card accessible className="flex-1 p-3">
      <Text size="xs" tone="muted">
        {title}
      </Text>
      <Text size="xl" weight="extrabold" tone={moved.tone}>
        {moved.text}
      </Text>
      <Text weight="semibold">
        {rows.map((row) => clubOfRow(row).shortName).join(', ') || 'Nobody yet'}
      </Text>
    </Card>
  );
}

export function ProjectedPlaces({ divisionId }: { divisionId: DivisionId }) {
  const rows = useProjection();
  return (
    <Section icon="trophy-outline" title="As it would stand">
      <Card>
        {ZONES[divisionId].map(({ kind, label, first, last }, index) => (
          <View key={kind} accessible className={`gap-1.5 px-4 py-3 ${dividerAbove(index)}`}>
            <ZoneEdge kind={kind} className="absolute top-3 bottom-3 left-0" />
            <Text size="xs" tone="muted">
              {kind === 'top' ? 'Champions' : label}
            </Text>
            {rows.slice(first - 1, last).map((row) => (
              <View key={row.clubId} className="flex-row items-center gap-2">
                <Badge club={clubOfRow(row)} size={24} />
                <Text weight="semibold" className="flex-1">
                  {clubOfRow(row).name}
                </Text>
                <Text weight="bold" tabular>
                  {counted(row.points, 'pt')}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </Card>
      <View className="flex-row gap-3">
        <Movers title="Biggest riser" rows={biggestMovers(rows, 'up')} />
        <Movers title="Biggest faller" rows={biggestMovers(rows, 'down')} />
      </View>
    </Section>
  );
}
