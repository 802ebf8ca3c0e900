import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { ClubIdentity } from '@/league/clubs';
import { DIVISIONS } from '@/league/divisions';
import type { DivisionId } from '@/league/types';
import { useRoom } from '@/shared/hooks/useRoom';
import { haptics } from '@/shared/utils/haptics';

import { Section } from '../layout/Section';
import { useContentPadding } from '../layout/useContentPadding';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Badge } from './Badge';

export interface ClubGroup {
  divisionId: DivisionId;
  clubs: readonly ClubIdentity[];
}

interface Props {
  groups: readonly ClubGroup[];
  chosenId: string | null;
  onChoose: (clubId: string) => void;
  header: ReactElement;
}

const GAP = 8;
/** Fits "Stenhousemuir". */
const NARROWEST_TILE = 96;

/** Includes the name on the tile, which is what a fan using voice control will say. */
const spokenName = ({ name, shortName }: ClubIdentity) =>
  ` ${name} `.includes(` ${shortName} `) ? name : `${shortName}, ${name}`;

export function ClubGrid({ groups, chosenId, onChoose, header }: Props) {
  const { appWidth, gutter, fontScale } = useRoom();
  const span = appWidth - gutter * 2 + GAP;
  const columns = Math.max(1, Math.floor(span / (NARROWEST_TILE * fontScale + GAP)));
  const tile = { width: Math.floor(span / columns) - GAP };

  const renderGroup = ({ item }: { item: ClubGroup }) => (
    <Section icon="shield-outline" title={DIVISIONS[item.divisionId].name}>
      <View className="flex-row flex-wrap gap-2">
        {item.clubs.map((club) => {
          const isChosen = club.id === chosenId;
          return (
            <Tap
              key={club.id}
              aria-label={isChosen ? `${spokenName(club)}, chosen` : spokenName(club)}
              className={`items-center gap-1.5 rounded-lg border py-3 ${isChosen ? 'border-accent bg-accent-tint' : 'border-line bg-card'}`}
              style={tile}
              onPress={() => {
                haptics.select();
                onChoose(club.id);
              }}
            >
              <Badge club={club} size={48} />
              <Text
                size="xs"
                weight="semibold"
                tone={isChosen ? 'accent' : 'ink'}
                numberOfLines={1}
              >
                {club.shortName}
              </Text>
            </Tap>
          );
        })}
      </View>
    </Section>
  );

  return (
    <FlashList
      data={groups}
      renderItem={renderGroup}
      // A type each stops recycling, which would shuffle the order that a screen reader follows.
      getItemType={(group) => group.divisionId}
      ListHeaderComponent={header}
      contentContainerStyle={useContentPadding()}
    />
  );
}
