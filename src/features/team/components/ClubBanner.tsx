import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import type { ClubIdentity } from '@/league/clubs';
import { positionMeaning } from '@/league/positionMeaning';
import type { DivisionData, StandingRow } from '@/league/types';
import { counted, ordinal } from '@/league/wording';
import { useFavouriteId, useSettings } from '@/providers/runtime';
import { Badge } from '@/shared/components/league/Badge';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { useRoom } from '@/shared/hooks/useRoom';
import { haptics } from '@/shared/utils/haptics';

import { kitColours } from '../services/kitColours';

interface Props {
  club: ClubIdentity;
  standing: { data: DivisionData; row: StandingRow } | undefined;
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function ClubBanner({ club, standing }: Props) {
  const { isNarrow, isStacked } = useRoom();
  const isFavourite = useFavouriteId() === club.id;
  const update = useSettings((settings) => settings.update);
  const { gradient, text } = kitColours(club.kit);
  const ink = { color: text };

  return (
    <View className="overflow-hidden rounded-xl border border-line">
      <LinearGradient colors={gradient} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      <View className={`gap-3 px-4 pt-6 pb-4 ${isStacked ? '' : 'flex-row items-center'}`}>
        <Badge club={club} size={isNarrow ? 72 : 96} />
        <View className="shrink gap-1 pt-2 pr-2">
          <Text role="heading" size="xl" weight="extrabold" style={ink}>
            {club.name}
          </Text>
          {standing && (
            <Text size="md" weight="semibold" style={ink}>
              {`${ordinal(standing.row.position)} · ${counted(standing.row.points, 'point')}`}
            </Text>
          )}
        </View>
      </View>
      {standing && (
        <Text weight="semibold" className="px-4 pb-4" style={ink}>
          {positionMeaning(standing.data, standing.row)}
        </Text>
      )}

      <View className="absolute top-1 right-1">
        <IconButton
          icon={isFavourite ? 'star' : 'star-outline'}
          label={
            isFavourite ? `Remove ${club.name} as favourite` : `Make ${club.name} your favourite`
          }
          colour={text}
          onPress={() => {
            haptics.select();
            update({ favouriteClubId: isFavourite ? null : club.id });
          }}
        />
      </View>
    </View>
  );
}
