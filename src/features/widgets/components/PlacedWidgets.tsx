import { DIVISIONS } from '@/league/divisions';
import { useClub } from '@/providers/clubs';
import { useFavouriteId } from '@/providers/runtime';
import type { WidgetConfig } from '@/shared/api/widgetBridge';
import { Section } from '@/shared/components/layout/Section';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { ListRow } from '@/shared/components/ui/ListRow';

import { followedClubId } from '../services/options';

const SIZE_NAMES = { small: 'Small widget', medium: 'Medium widget', large: 'Large widget' };

interface Props {
  placed: readonly WidgetConfig[];
  /** Makes each row a link to that widget's options. */
  onOpen?: (widgetId: string) => void;
}

interface RowProps extends Pick<Props, 'onOpen'> {
  widget: WidgetConfig;
  index: number;
}

function PlacedRow({ widget, index, onOpen }: RowProps) {
  const club = useClub(followedClubId(widget, useFavouriteId()));
  const shows = club
    ? `Centred on ${club.shortName}`
    : `${DIVISIONS[widget.divisionId].name}, from the top`;
  return (
    <ListRow
      title={SIZE_NAMES[widget.size]}
      detail={widget.showBadges ? shows : `${shows} · no badges`}
      leading={<IconTile icon="grid-outline" />}
      onPress={onOpen && (() => onOpen(widget.widgetId))}
      className={dividerAbove(index)}
    />
  );
}

export function PlacedWidgets({ placed, onOpen }: Props) {
  return (
    <Section icon="home-outline" title="On your home screen">
      <Card>
        {placed.length === 0 && (
          <ListRow title="No widgets yet" detail="Any that you add are listed here." />
        )}
        {placed.map((widget, index) => (
          <PlacedRow key={widget.widgetId} widget={widget} index={index} onOpen={onOpen} />
        ))}
      </Card>
    </Section>
  );
}
