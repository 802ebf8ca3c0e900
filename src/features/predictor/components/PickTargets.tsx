import type { PropsWithChildren } from 'react';

import type { ClubIdentity } from '@/league/clubs';
import { isLive } from '@/league/fixtures';
import type { Fixture, Outcome } from '@/league/types';
import { ordinal, scoreline } from '@/league/wording';
import { useRuntime } from '@/providers/runtime';
import { Badge } from '@/shared/components/league/Badge';
import { Tap } from '@/shared/components/ui/Tap';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { haptics } from '@/shared/utils/haptics';

import { useProjection } from '../hooks/projection';
import { describeMovement } from '../services/movement';

interface Choice {
  fixture: Fixture;
  outcome: Outcome;
  isPicked: boolean;
}

type TargetProps = PropsWithChildren<Choice & { label: string; className: string }>;

function Target({ fixture, outcome, isPicked, label, className, children }: TargetProps) {
  const { predictions } = useRuntime();
  return (
    <Tap
      testID={`pick-${fixture.id}-${outcome}`}
      role="checkbox"
      aria-checked={isPicked}
      aria-label={label}
      disabled={isLive(fixture)}
      className={`min-h-11 items-center py-1 ${isPicked ? 'bg-lime' : ''} ${className}`}
      onPress={() => {
        predictions.getState().toggle(fixture.divisionId, fixture.id, outcome);
        haptics.select();
      }}
    >
      {children}
    </Tap>
  );
}

export function DrawTarget({
  isStacked,
  ...target
}: Choice & { label: string; isStacked: boolean }) {
  const edges = isStacked ? 'border-t border-b' : 'border-r border-l';
  return (
    <Target {...target} className={`min-w-13 justify-center border-line px-1 ${edges}`}>
      {isLive(target.fixture) ? (
        <Text size="md" weight="extrabold" tone={target.isPicked ? 'onlime' : 'accent'}>
          {scoreline(target.fixture)}
        </Text>
      ) : (
        <Text size="xs" weight="semibold" tone={target.isPicked ? 'onlime' : 'muted'}>
          Draw
        </Text>
      )}
    </Target>
  );
}

type ClubTargetProps = Choice & { club: ClubIdentity; isNarrow: boolean; isStacked: boolean };

export function ClubTarget({ club, isNarrow, isStacked, ...choice }: ClubTargetProps) {
  const { position = 0, movement = 0 } =
    useProjection().find((row) => row.clubId === club.id) ?? {};
  const moved = describeMovement(movement);
  const arrow = movement === 0 ? '' : ` ${moved.text}`;
  const side = choice.outcome === 'H' ? 'Home' : 'Away';
  const isMirrored = side === 'Away' && !isStacked;
  const onFill = choice.isPicked ? 'onlime' : undefined;

  return (
    <Target
      {...choice}
      label={`Win for ${club.shortName}, ${side}. ${ordinal(position)}${arrow} as projected`}
      className={`gap-1.5 ${isNarrow ? 'px-1.5' : 'px-2'} ${isStacked ? '' : 'flex-1'} ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}
    >
      <Badge club={club} size={isNarrow ? 18 : 24} />
      <View className={`flex-1 ${isMirrored ? 'items-end' : ''}`}>
        <Text
          size={isNarrow ? 'xs' : 'sm'}
          weight="semibold"
          tone={onFill ?? 'ink'}
          numberOfLines={1}
        >
          {club.shortName}
        </Text>
        <Text size="xs" tone={onFill ?? 'muted'} numberOfLines={1}>
          {`${side}${isNarrow ? '' : ' ·'} ${ordinal(position)}`}
          {movement !== 0 && (
            <Text size="xs" weight="bold" tone={onFill ?? moved.tone}>
              {arrow}
            </Text>
          )}
        </Text>
      </View>
    </Target>
  );
}
