import { goalTotals } from '@/league/divisionStats';
import { hasSeasonStarted } from '@/league/season';
import type { DivisionData } from '@/league/types';
import { counted } from '@/league/wording';
import { DivisionTab } from '@/providers/DivisionTab';
import { Message } from '@/shared/components/feedback/Message';
import { SkeletonRows } from '@/shared/components/feedback/Skeleton';
import { BelowTheFold } from '@/shared/components/layout/BelowTheFold';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { Section } from '@/shared/components/layout/Section';
import { LeaderCard } from '@/shared/components/league/LeaderCard';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';
import { FigureTiles } from '@/shared/components/ui/FigureTiles';
import { twoDecimals } from '@/shared/utils/figures';

import { BestDefence } from './BestDefence';
import { TopScorers } from './TopScorers';
import { TopSixGaps } from './TopSixGaps';

const skeleton = () => (
  <>
    <SkeletonRows count={1} rowClass="h-25" />
    <SkeletonRows count={1} rowClass="h-33" />
    <SkeletonRows count={6} rowClass="h-15" />
  </>
);

function DivisionStats({ data }: { data: DivisionData }) {
  const { goals, matches, average } = goalTotals(data);
  const hasStarted = hasSeasonStarted(data);
  return (
    <PageScroll refreshControl={<PullToRefresh />}>
      {hasStarted && <LeaderCard data={data} />}
      <Section icon="football-outline" title="Goals">
        <FigureTiles
          first={{
            icon: 'football-outline',
            label: 'Total goals',
            value: String(goals),
            detail: `in ${counted(matches, 'match', 'matches')}`,
          }}
          second={{
            icon: 'speedometer-outline',
            label: 'Average goals',
            value: twoDecimals(average),
            detail: 'a match',
          }}
        />
      </Section>
      {hasStarted ? (
        <BelowTheFold>
          <TopScorers data={data} />
          <BestDefence data={data} />
          <TopSixGaps data={data} />
        </BelowTheFold>
      ) : (
        <Message
          icon="hourglass-outline"
          title="The season has yet to kick off"
          detail="The leader, scorers and best defence appear after the first game."
        />
      )}
    </PageScroll>
  );
}

export function StatsScreen() {
  return <DivisionTab title="Stats" Content={DivisionStats} skeleton={skeleton} />;
}
