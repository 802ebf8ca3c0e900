import { clubOfRow } from '@/league/clubs';
import { isSeasonOver } from '@/league/season';
import type { DivisionData } from '@/league/types';
import { margin } from '@/league/wording';

import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Wash } from '../ui/Wash';
import { Badge } from './Badge';
import { ClubLink } from './ClubLink';

export function LeaderCard({ data }: { data: DivisionData }) {
  const [leader, runnerUp] = data.standings;
  if (!leader || !runnerUp) return null;
  const club = clubOfRow(leader);
  const title = isSeasonOver(data) ? 'Champions' : 'Leader';
  const lead = `Top ${margin(leader, runnerUp)}`;

  return (
    <ClubLink
      clubId={club.id}
      aria-label={`${title}: ${club.shortName}. ${lead}. ${leader.points} Pts`}
      className="flex-row items-center gap-3 overflow-hidden rounded-lg border border-zone-top bg-card p-4"
    >
      <Wash direction="across" />
      <Badge club={club} size={64} />
      <View className="flex-1 items-start gap-1">
        <Pill icon="trophy" label={title} />
        <Text size="lg" weight="extrabold" maxFontSizeMultiplier={1.3}>
          {club.shortName}
        </Text>
        <Text size="xs" tone="muted">
          {lead}
        </Text>
      </View>
      <View className="min-w-14 items-center rounded-md bg-lime px-2 py-1.5">
        <Text size="xl" weight="extrabold" tone="onlime">
          {leader.points}
        </Text>
        <Text size="xs" weight="bold" tone="onlime">
          Pts
        </Text>
      </View>
    </ClubLink>
  );
}
