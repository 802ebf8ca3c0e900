import { useRoute, type RouteProp } from '@react-navigation/native';

import { clubInTable } from '@/league/clubs';
import { DIVISIONS } from '@/league/divisions';
import { useDivisionOf } from '@/providers/clubs';
import { DivisionProvider } from '@/providers/DivisionProvider';
import { useDivisionData } from '@/providers/runtime';
import { Message } from '@/shared/components/feedback/Message';
import { SkeletonRows } from '@/shared/components/feedback/Skeleton';
import { Page } from '@/shared/components/layout/Page';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { DatedBackHeader } from '@/shared/components/refresh/DatedBackHeader';
import { NoDataYet } from '@/shared/components/refresh/NoDataYet';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';
import { View } from '@/shared/components/ui/View';
import type { RootRoutes } from '@/shared/config/routes';

import { ClubBanner } from './ClubBanner';
import { ClubSeason } from './ClubSeason';

export function TeamScreen() {
  const { clubId } = useRoute<RouteProp<RootRoutes, 'Team'>>().params;
  const divisionId = useDivisionOf(clubId);
  const data = useDivisionData(divisionId);
  const row = data?.standings.find((each) => each.clubId === clubId);
  const club = clubInTable(data?.standings ?? [], clubId);
  const { name } = DIVISIONS[divisionId];

  return (
    <DivisionProvider divisionId={divisionId}>
      <Page header={<DatedBackHeader title={name} />}>
        <PageScroll refreshControl={<PullToRefresh />}>
          <ClubBanner club={club} standing={data && row && { data, row }} />
          {data && row && <ClubSeason data={data} row={row} />}
          {data && !row && (
            <Message
              icon="shield-outline"
              tint="muted"
              title="Not in this table"
              detail={`The latest ${name} table does not list ${club.name}.`}
            />
          )}
          {!data && (
            <View className="grow pt-6">
              <NoDataYet>
                <SkeletonRows count={1} rowClass="h-20" />
                <SkeletonRows count={5} rowClass="h-15" />
              </NoDataYet>
            </View>
          )}
        </PageScroll>
      </Page>
    </DivisionProvider>
  );
}
