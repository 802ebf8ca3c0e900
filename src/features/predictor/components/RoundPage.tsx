import type { Round } from '@/league/rounds';
import type { StandingRow } from '@/league/types';
import { Message } from '@/shared/components/feedback/Message';
import { View } from '@/shared/components/ui/View';
import { outOfReach } from '@/shared/utils/outOfReach';

import { FixturePicker } from './FixturePicker';

interface Props {
  round: Round | null;
  standings: readonly StandingRow[];
  isInView: boolean;
}

export function RoundPage({ round, standings, isInView }: Props) {
  return (
    <View className="grow" {...outOfReach(!isInView)}>
      {round ? (
        // Keyed by slot, so that a recycled page refills its cards instead of rebuilding them.
        round.games.map((game, slot) => (
          <FixturePicker key={slot} game={game} standings={standings} />
        ))
      ) : (
        <Message
          icon="hourglass-outline"
          title="Fixtures after the split are not yet published."
          detail="They are drawn up once the top six and bottom six are known."
        />
      )}
    </View>
  );
}
