import { clubInTable } from '@/league/clubs';
import { topScorers } from '@/league/divisionStats';
import type { DivisionData } from '@/league/types';
import { counted } from '@/league/wording';
import { Message } from '@/shared/components/feedback/Message';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { ClubLink } from '@/shared/components/league/ClubLink';
import { Bar } from '@/shared/components/ui/Bar';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

export function TopScorers({ data }: { data: DivisionData }) {
  const { listed, alsoLevel } = topScorers(data);
  const most = listed[0]?.goals ?? 0;
  return (
    <Section icon="star-outline" title="Top scorers">
      <Card>
        {listed.length === 0 && (
          <Message
            icon="football-outline"
            tint="muted"
            title="No scorers listed"
            detail="Goalscorers have not been published for this division."
          />
        )}
        {listed.map(({ playerName, clubId, goals, rank, isShared }, index) => {
          const club = clubInTable(data.standings, clubId);
          return (
            <ClubLink
              key={index}
              clubId={clubId}
              testID="scorer"
              aria-label={`${isShared ? 'Joint number' : 'Number'} ${rank}, ${playerName}, ${club.shortName}, ${counted(goals, 'goal')}`}
              className={`flex-row items-center gap-2.5 py-2.5 pr-4 pl-2 ${dividerAbove(index)}`}
            >
              <Text
                weight="bold"
                tone={rank === 1 ? 'accent' : 'muted'}
                className="min-w-8 text-center"
              >
                {isShared ? `=${rank}` : rank}
              </Text>
              <Badge club={club} size={24} />
              <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                  <Text weight="semibold" className="shrink">
                    {playerName}
                  </Text>
                  <Text size="xs" tone="muted" maxFontSizeMultiplier={1.5}>
                    {club.shortName}
                  </Text>
                </View>
                <Bar value={goals} max={most} />
              </View>
              <Text size="lg" weight="extrabold" tabular className="min-w-7 text-right">
                {goals}
              </Text>
            </ClubLink>
          );
        })}
        {alsoLevel > 0 && (
          <View className="border-t border-line p-3">
            <Text size="xs" tone="muted" className="text-center">
              {`${counted(alsoLevel, 'more player')} on ${counted(listed.at(-1)?.goals ?? 0, 'goal')}`}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}
