import { clubOfRow } from '@/league/clubs';
import { topSixGaps } from '@/league/divisionStats';
import type { DivisionData } from '@/league/types';
import { counted } from '@/league/wording';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { ClubLink } from '@/shared/components/league/ClubLink';
import { Bar } from '@/shared/components/ui/Bar';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { whole } from '@/shared/utils/figures';

export function TopSixGaps({ data }: { data: DivisionData }) {
  const steps = topSixGaps(data);
  const widest = Math.max(...steps.map(({ gap }) => gap ?? 0));
  return (
    <Section icon="podium-outline" title="Top-six gaps">
      <Card className="py-1">
        {steps.map(({ row, gap }) => {
          const club = clubOfRow(row);
          return (
            <View key={row.position} className="pr-4 pl-2">
              <ClubLink
                clubId={club.id}
                aria-label={`Position ${row.position}, ${club.shortName}, ${counted(row.points, 'point')}`}
                className="min-h-11 flex-row items-center gap-2.5"
              >
                <Text weight="bold" tone="muted" className="min-w-8 text-center">
                  {row.position}
                </Text>
                <Badge club={club} size={24} />
                <Text weight="semibold" className="flex-1">
                  {club.shortName}
                </Text>
                <Text size="md" weight="extrabold" tabular>
                  {whole(row.points)}
                </Text>
              </ClubLink>
              {gap !== null && (
                <View className="flex-row items-center gap-3 pl-13">
                  <View className="mr-2.5 ml-px h-4 w-0.5 rounded-pill bg-line" />
                  <Bar value={gap} max={widest} fillClass="bg-zone-up" className="flex-1" />
                  <Text
                    testID="top-six-gap"
                    size="xs"
                    weight="semibold"
                    tone="cyan"
                    className="min-w-16 text-right"
                  >
                    {gap === 0 ? 'Level' : `${gap} pt gap`}
                  </Text>
                </View>
              )}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
