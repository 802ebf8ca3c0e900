import { useDeferredValue } from 'react';

import type { Round } from '@/league/rounds';
import type { StandingRow } from '@/league/types';
import { Message } from '@/shared/components/feedback/Message';
import { View } from '@/shared/components/ui/View';
import { outOfReach } from '@/shared/utils/outOfReach';

import { ProjectionContext, useProjection } from '../hooks/projection';
import { FixturePicker } from './FixturePicker';

interface Props {
  round: Round | null;
  standings: readonly StandingRow[];
}

function Games({ round, standings }: Props) {
  if (!round) {
    return (
      <Message
        icon="hourglass-outline"
        title="Fixtures after the split are not yet published."
        detail="They are drawn up once the top six and bottom six are known."
      />
    );
  }
  // Keyed by slot, so that a recycled page refills its cards instead of rebuilding them.
  return round.games.map((game, slot) => (
    <FixturePicker key={slot} game={game} standings={standings} />
  ));
}

/** The pages on either side are drawn, and follow each pick, just after the one in view. */
export function RoundPage({ round, standings, isInView }: Props & { isInView: boolean }) {
  const latest = useProjection();
  const lagging = useDeferredValue(latest, null);
  const projection = isInView ? latest : lagging;
  const games = <Games round={round} standings={standings} />;
  return (
    <View className="grow" {...outOfReach(!isInView)}>
      {projection && <ProjectionContext value={projection}>{games}</ProjectionContext>}
    </View>
  );
}
