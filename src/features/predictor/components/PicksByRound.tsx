import { clubInTable } from '@/league/clubs';
import type { CountedPick } from '@/league/projection';
import { groupByRound } from '@/league/rounds';
import type { StandingRow } from '@/league/types';
import { Section } from '@/shared/components/layout/Section';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';

interface Props {
  picks: readonly CountedPick[];
  standings: readonly StandingRow[];
}

function describePick({ fixture, outcome }: CountedPick, standings: readonly StandingRow[]) {
  const home = clubInTable(standings, fixture.homeId).shortName;
  const away = clubInTable(standings, fixture.awayId).shortName;
  if (outcome === 'D') return `${home} and ${away} to draw`;
  return outcome === 'H' ? `${home} to beat ${away}` : `${away} to win at ${home}`;
}

export function PicksByRound({ picks, standings }: Props) {
  return (
    <Section icon="list-outline" title="Your picks">
      {picks.length === 0 && (
        <Text tone="muted">None yet. Tap Home, Draw or Away on any game.</Text>
      )}
      {groupByRound(picks, (pick) => pick.fixture.round).map(([round, made]) => (
        <Card key={round} accessible className="gap-1 px-4 py-3">
          <Text size="xs" weight="semibold" tone="accent">
            {`Round ${round}`}
          </Text>
          {made.map((pick) => (
            <Text key={pick.fixture.id}>{describePick(pick, standings)}</Text>
          ))}
        </Card>
      ))}
    </Section>
  );
}
