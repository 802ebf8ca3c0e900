import { useClub } from '@/providers/clubs';
import { useFavouriteId, useWidgets } from '@/providers/runtime';
import type { WidgetMode } from '@/shared/api/widgetBridge';
import { Badge } from '@/shared/components/league/Badge';
import { DivisionPicker } from '@/shared/components/league/DivisionPicker';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Segmented, type Segment } from '@/shared/components/ui/Segmented';
import { Text } from '@/shared/components/ui/Text';
import { Toggle } from '@/shared/components/ui/Toggle';
import { View } from '@/shared/components/ui/View';
import { useAppNavigation } from '@/shared/hooks/useAppNavigation';

const MODES: Segment<WidgetMode>[] = [
  { value: 'top', label: 'Top of the table' },
  { value: 'team', label: 'Centred on team' },
];

export function WidgetDefaults() {
  const navigation = useAppNavigation();
  const { divisionId, mode, clubId, showBadges } = useWidgets((widgets) => widgets.defaults);
  const update = useWidgets((widgets) => widgets.updateDefaults);
  const favouriteId = useFavouriteId();
  const club = useClub(clubId ?? favouriteId);

  return (
    <View className="gap-3">
      <Text tone="muted">Widgets use these unless given their own.</Text>
      <Segmented
        label="Rows to show"
        segments={MODES}
        value={mode}
        onChange={(next) => update({ mode: next })}
      />
      <DivisionPicker value={divisionId} onChange={(next) => update({ divisionId: next })} />
      {mode === 'team' && (
        <Text size="xs" tone="muted">
          {club
            ? `A centred widget follows ${club.shortName}, whichever division is chosen.`
            : 'With no team to centre on, a widget shows the top of this division.'}
        </Text>
      )}
      <Card>
        <ListRow
          title="Team"
          detail={clubId === null ? `My favourite: ${club?.name ?? 'none chosen'}` : club?.name}
          leading={club ? <Badge club={club} size={38} /> : <IconTile icon="star-outline" />}
          onPress={() => navigation.navigate('WidgetTeam')}
        />
        <ListRow
          title="Show badges"
          leading={<IconTile icon="shield-outline" tint="cyan" />}
          trailing={
            <Toggle
              label="Show badges"
              value={showBadges}
              onChange={(next) => update({ showBadges: next })}
            />
          }
          className="border-t border-line"
        />
      </Card>
    </View>
  );
}
