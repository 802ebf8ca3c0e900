import type { VenueRecord } from '@/league/clubRecord';
import { Section } from '@/shared/components/layout/Section';
import { Bar } from '@/shared/components/ui/Bar';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

const FIGURES: [figure: keyof VenueRecord, label: string][] = [
  ['played', 'Played'],
  ['won', 'Won'],
  ['drawn', 'Drawn'],
  ['lost', 'Lost'],
  ['scored', 'Scored'],
  ['conceded', 'Conceded'],
  ['points', 'Points won'],
];

export function HomeAndAway({ home, away }: { home: VenueRecord; away: VenueRecord }) {
  return (
    <Section icon="home-outline" title="Home and away">
      <Card className="gap-3 p-4">
        <View aria-hidden className="flex-row justify-between">
          <Text weight="bold" tone="accent">
            Home
          </Text>
          <Text weight="bold" tone="cyan">
            Away
          </Text>
        </View>
        {FIGURES.map(([figure, label]) => {
          const total = home[figure] + away[figure];
          return (
            <View
              key={figure}
              accessible
              role="img"
              aria-label={`${label}: ${home[figure]} at home, ${away[figure]} away`}
              className="gap-1"
            >
              <View className="flex-row items-center">
                <Text weight="bold" className="flex-1">
                  {home[figure]}
                </Text>
                <Text size="xs" tone="muted">
                  {label}
                </Text>
                <Text weight="bold" className="flex-1 text-right">
                  {away[figure]}
                </Text>
              </View>
              <View className="flex-row gap-1">
                <Bar value={home[figure]} max={total} isMirrored className="flex-1" />
                <Bar value={away[figure]} max={total} fillClass="bg-zone-up" className="flex-1" />
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
