import { pointsPerGame, winRate } from '@/league/clubRecord';
import type { StandingRow } from '@/league/types';
import { counted } from '@/league/wording';
import { Section } from '@/shared/components/layout/Section';
import { Card } from '@/shared/components/ui/Card';
import { FigureTiles } from '@/shared/components/ui/FigureTiles';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { percent, signed, twoDecimals } from '@/shared/utils/figures';

export function SeasonFigures({ row }: { row: StandingRow }) {
  const goals = [
    { label: 'Goals for', value: row.goalsFor },
    { label: 'Against', value: row.goalsAgainst },
    { label: 'Difference', value: signed(row.goalDiff) },
  ];
  return (
    <Section icon="stats-chart-outline" title="Season">
      <FigureTiles
        first={{
          icon: 'trophy-outline',
          label: 'Win rate',
          value: percent(winRate(row)),
          detail: `W ${row.won} · D ${row.drawn} · L ${row.lost}`,
        }}
        second={{
          icon: 'speedometer-outline',
          label: 'Points per game',
          value: twoDecimals(pointsPerGame(row)),
          detail: `from ${counted(row.played, 'game')}`,
        }}
      />
      <View className="flex-row gap-3">
        {goals.map(({ label, value }) => (
          <Card key={label} accessible className="flex-1 items-center py-3">
            <Text size="xl" weight="extrabold">
              {value}
            </Text>
            <Text size="xs" tone="muted" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}
