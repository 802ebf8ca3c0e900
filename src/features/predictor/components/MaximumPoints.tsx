import { clubOfRow } from '@/league/clubs';
import { maximumPoints } from '@/league/projection';
import { unpublishedRounds } from '@/league/season';
import type { DivisionData, Picks } from '@/league/types';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { whole } from '@/shared/utils/figures';

import { useProjection } from '../hooks/projection';

export function MaximumPoints({ data, picks }: { data: DivisionData; picks: Picks }) {
  const rows = useProjection();
  const splitNote = unpublishedRounds(data) ? ', those after the split included' : '';
  return (
    <Section icon="flag-outline" title="Maximum points">
      <Text size="xs" tone="muted">
        {`If the club wins every game that you have not picked${splitNote}.`}
      </Text>
      <Card>
        {rows.map((row, index) => (
          <View
            key={row.clubId}
            accessible
            testID={`maximum-${row.clubId}`}
            className={`flex-row items-center gap-2 px-3 py-2 ${dividerAbove(index)}`}
          >
            <Badge club={clubOfRow(row)} size={20} />
            <Text weight="semibold" className="flex-1">
              {clubOfRow(row).shortName}
            </Text>
            <Text size="xs" tone="muted" tabular>
              {`on ${whole(row.points)}`}
            </Text>
            <Text weight="extrabold" tabular className="min-w-8 text-right">
              {whole(maximumPoints(data, picks, row))}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
