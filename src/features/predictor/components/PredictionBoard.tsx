import { useState } from 'react';

import type { DivisionData } from '@/league/types';
import { BelowTheFold } from '@/shared/components/layout/BelowTheFold';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';

import { pageIndexOf, type PagerPage } from '../services/pages';
import { PickActions } from './PickActions';
import { PinnedLine } from './PinnedLine';
import { ProjectedTable } from './ProjectedTable';
import { RoundPager } from './RoundPager';
import { RoundStepper } from './RoundStepper';

interface Props {
  data: DivisionData;
  pages: readonly PagerPage[];
  openingRound: number;
}

export function PredictionBoard({ data, pages, openingRound }: Props) {
  const { divisionId } = data;
  // Held by number, not by page, so a refresh that finishes an earlier round moves nothing.
  const [place, setPlace] = useState({ divisionId, roundNumber: openingRound });
  if (place.divisionId !== divisionId) setPlace({ divisionId, roundNumber: openingRound });

  const index = pageIndexOf(pages, place.roundNumber);
  const turnTo = (roundNumber: number) => setPlace({ divisionId, roundNumber });
  const page = pages[index];
  if (!page) return null;

  return (
    <>
      <PageScroll refreshControl={<PullToRefresh />}>
        <RoundStepper divisionId={divisionId} pages={pages} page={page} onTurn={turnTo} />
        <RoundPager data={data} pages={pages} index={index} onTurn={turnTo} />
        <PickActions divisionId={divisionId} page={page} />
        <BelowTheFold key={divisionId}>
          <ProjectedTable data={data} />
        </BelowTheFold>
      </PageScroll>
      <PinnedLine data={data} />
    </>
  );
}
