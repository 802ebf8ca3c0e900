import type { DivisionData } from '@/league/types';
import { DivisionTab } from '@/providers/DivisionTab';
import { SkeletonRows } from '@/shared/components/feedback/Skeleton';

import { pagesOf } from '../services/pages';
import { NothingToPredict } from './NothingToPredict';
import { PredictionBoard } from './PredictionBoard';
import { ProjectionProvider } from './ProjectionProvider';

const skeleton = () => (
  <>
    <SkeletonRows count={1} rowClass="h-13" />
    <SkeletonRows count={6} rowClass="h-17" />
  </>
);

function Predictor({ data }: { data: DivisionData }) {
  const { pages, openingRound } = pagesOf(data);
  if (pages.length === 0) return <NothingToPredict data={data} />;
  return (
    <ProjectionProvider data={data}>
      <PredictionBoard data={data} pages={pages} openingRound={openingRound} />
    </ProjectionProvider>
  );
}

export function PredictorScreen() {
  return <DivisionTab title="Predictor" Content={Predictor} skeleton={skeleton} />;
}
