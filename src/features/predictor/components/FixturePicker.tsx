import { clubInTable } from '@/league/clubs';
import { isLive, isPostponed } from '@/league/fixtures';
import type { RoundGame } from '@/league/rounds';
import type { Outcome, StandingRow } from '@/league/types';
import { scoreline } from '@/league/wording';
import { usePredictions } from '@/providers/runtime';
import { LiveMark } from '@/shared/components/league/LiveMark';
import { Icon } from '@/shared/components/ui/Icon';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { useRoom } from '@/shared/hooks/useRoom';
import { ukKickoff } from '@/shared/utils/ukTime';

import { ClubTarget, DrawTarget } from './PickTargets';

function Caption({ game: { fixture, isRearranged } }: { game: RoundGame }) {
  if (isLive(fixture)) {
    return (
      <>
        <LiveMark />

        <Icon name="lock-closed-outline" size={12} tone="muted" />
        <Text size="xs" tone="muted">
          Picks are locked
        </Text>
      </>
    );
  }
  return (
    <>
      <Text size="xs" tone="muted">
        {isPostponed(fixture) ? 'Date to be set' : ukKickoff(fixture.kickoff)}
      </Text>
      {(isPostponed(fixture) || isRearranged) && (
        <Text size="xs" weight="semibold" tone="warn">
          {isPostponed(fixture) ? 'Postponed' : 'Rearranged'}
        </Text>
      )}
    </>
  );
}

interface Props {
  game: RoundGame;
  standings: readonly StandingRow[];
}

export function FixturePicker({ game, standings }: Props) {
  const { fixture } = game;
  const { isStacked, isNarrow } = useRoom();
  const picked = usePredictions(({ picks }) => picks[fixture.divisionId].get(fixture.id)?.outcome);
  const home = clubInTable(standings, fixture.homeId);
  const away = clubInTable(standings, fixture.awayId);
  const target = (outcome: Outcome) => ({ fixture, outcome, isPicked: picked === outcome });

  return (
    <View className="gap-1 pt-2">
      <View className="flex-row flex-wrap items-center gap-x-2 px-1">
        <Caption game={game} />
      </View>
      <Card className={isStacked ? '' : 'flex-row'}>
        <ClubTarget {...target('H')} club={home} isNarrow={isNarrow} isStacked={isStacked} />
        <DrawTarget
          {...target('D')}
          label={`${isLive(fixture) ? `Live, ${scoreline(fixture)}` : 'Draw'}, ${home.name} v ${away.name}`}
          isStacked={isStacked}
        />
        <ClubTarget {...target('A')} club={away} isNarrow={isNarrow} isStacked={isStacked} />
      </Card>
    </View>
  );
}
