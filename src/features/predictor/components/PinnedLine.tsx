import { useState } from 'react';

import { clubOfRow } from '@/league/clubs';
import type { DivisionData } from '@/league/types';
import { counted, ordinal } from '@/league/wording';
import { useFavouriteId } from '@/providers/runtime';
import { Badge } from '@/shared/components/league/Badge';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { Wash } from '@/shared/components/ui/Wash';
import { useRoom } from '@/shared/hooks/useRoom';

import { useProjection } from '../hooks/projection';
import { describeMovement } from '../services/movement';
import { Summary } from './Summary';

/** Keeps the favourite's projected place, or else the leader's, in view while the fan picks. */
export function PinnedLine({ data }: { data: DivisionData }) {
  const [isSummaryOpen, setSummaryOpen] = useState(false);
  const { gutter } = useRoom();
  const rows = useProjection();
  const favouriteId = useFavouriteId();
  const row = rows.find(({ clubId }) => clubId === favouriteId) ?? rows[0];
  if (!row) return null;
  const club = clubOfRow(row);
  const moved = describeMovement(row.movement);

  return (
    <View
      className="flex-row items-center gap-2 border-t border-line bg-card py-1.5"
      style={{ paddingHorizontal: gutter }}
    >
      <Wash direction="across" />
      <Badge club={club} size={32} />
      <View accessible aria-live="polite" testID="pinned-line" className="flex-1">
        <Text weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {club.shortName}
          {row.movement !== 0 && (
            <Text weight="bold" tone={moved.tone} maxFontSizeMultiplier={1.3}>
              {` ${moved.text}`}
            </Text>
          )}
        </Text>
        <Text size="xs" tone="muted" maxFontSizeMultiplier={1.3}>
          {`Projected ${ordinal(row.position)} · ${counted(row.points, 'pt')}`}
        </Text>
      </View>
      <Button label="Summary" onPress={() => setSummaryOpen(true)} />
      <Sheet title="Your predictions" isOpen={isSummaryOpen} onClose={() => setSummaryOpen(false)}>
        <Summary data={data} />
      </Sheet>
    </View>
  );
}
