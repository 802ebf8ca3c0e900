import { isOpen } from '@/league/fixtures';
import { countedPicks } from '@/league/projection';
import type { DivisionData } from '@/league/types';
import { counted } from '@/league/wording';
import { usePredictions } from '@/providers/runtime';
import { BelowTheFold } from '@/shared/components/layout/BelowTheFold';
import { Text } from '@/shared/components/ui/Text';

import { MaximumPoints } from './MaximumPoints';
import { PicksByRound } from './PicksByRound';
import { ProjectedPlaces } from './ProjectedPlaces';

export function Summary({ data }: { data: DivisionData }) {
  const picks = usePredictions((predictions) => predictions.picks[data.divisionId]);
  const made = countedPicks(data.fixtures, picks);
  return (
    <>
      <Text tone="muted">
        {`${made.length} of ${counted(data.fixtures.filter(isOpen).length, 'game')} picked`}
      </Text>
      <ProjectedPlaces divisionId={data.divisionId} />
      <BelowTheFold>
        <MaximumPoints data={data} picks={picks} />
        <PicksByRound picks={made} standings={data.standings} />
      </BelowTheFold>
    </>
  );
}
