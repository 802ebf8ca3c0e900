import { useState } from 'react';

import { DIVISIONS } from '@/league/divisions';
import type { DivisionId } from '@/league/types';
import { usePredictions } from '@/providers/runtime';
import { ConfirmSheet } from '@/shared/components/sheet/ConfirmSheet';
import { Button } from '@/shared/components/ui/Button';
import { View } from '@/shared/components/ui/View';

import { openFixturesOn, type PagerPage } from '../services/pages';

export function PickActions({ divisionId, page }: { divisionId: DivisionId; page: PagerPage }) {
  const [isConfirming, setConfirming] = useState(false);
  const openIds = openFixturesOn(page).map(({ id }) => id);
  const hasRoundPicks = usePredictions(({ picks }) =>
    openIds.some((id) => picks[divisionId].has(id)),
  );
  const hasPicks = usePredictions(({ picks }) => picks[divisionId].size > 0);
  const clear = usePredictions((predictions) => predictions.clear);
  const reset = usePredictions((predictions) => predictions.reset);

  return (
    <View className="flex-row gap-2 pt-3">
      <Button
        look="plain"
        icon="remove-circle-outline"
        label="Clear round"
        className="flex-1"
        disabled={!hasRoundPicks}
        onPress={() => clear(divisionId, openIds)}
      />
      <Button
        look="plain"
        icon="trash-outline"
        label="Reset all"
        className="flex-1"
        disabled={!hasPicks}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Reset all picks?"
        detail={`This removes every pick that you have made in the ${DIVISIONS[divisionId].name} fixtures. Other divisions keep theirs.`}
        confirmLabel="Reset picks"
        onConfirm={() => reset(divisionId)}
        onClose={() => setConfirming(false)}
      />
    </View>
  );
}
