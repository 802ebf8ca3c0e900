import { clubInTable, type ClubIdentity } from '@/league/clubs';
import type { Fixture, StandingRow } from '@/league/types';
import { scoreline } from '@/league/wording';

import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Badge } from './Badge';
import { ClubLink } from './ClubLink';
import { LiveMark } from './LiveMark';

function Side({ club }: { club: ClubIdentity }) {
  return (
    <ClubLink clubId={club.id} aria-label={club.name} className="flex-1 items-center gap-1">
      <Badge club={club} size={36} />
      <Text size="xs" weight="semibold" maxFontSizeMultiplier={1.4} className="text-center">
        {club.shortName}
      </Text>
    </ClubLink>
  );
}

interface Props {
  fixture: Fixture;
  standings: readonly StandingRow[];
}

export function LiveGame({ fixture, standings }: Props) {
  return (
    <View
      testID="live-game"
      className="flex-row items-center rounded-lg border border-zone-top bg-card p-3"
    >
      <Side club={clubInTable(standings, fixture.homeId)} />
      <View className="items-center px-1">
        <LiveMark />
        <Text size="hero" weight="extrabold" tabular>
          {scoreline(fixture)}
        </Text>
      </View>
      <Side club={clubInTable(standings, fixture.awayId)} />
    </View>
  );
}
