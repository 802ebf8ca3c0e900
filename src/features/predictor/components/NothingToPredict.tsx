import { isSeasonOver } from '@/league/season';
import type { DivisionData } from '@/league/types';
import { Message } from '@/shared/components/feedback/Message';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { LeaderCard } from '@/shared/components/league/LeaderCard';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';
import { Button } from '@/shared/components/ui/Button';
import { useAppNavigation } from '@/shared/hooks/useAppNavigation';

export function NothingToPredict({ data }: { data: DivisionData }) {
  const navigation = useAppNavigation();
  const openTable = () =>
    navigation.navigate('Tabs', { screen: 'Tables', params: { divisionId: data.divisionId } });

  return (
    <PageScroll refreshControl={<PullToRefresh />}>
      {isSeasonOver(data) ? (
        <>
          <LeaderCard data={data} />
          <Message
            icon="flag-outline"
            title="The season is over"
            detail="Every game has been played. The predictor is back with next season's fixtures."
          >
            <Button label="See the final table" onPress={openTable} />
          </Message>
        </>
      ) : (
        <Message
          icon="calendar-outline"
          title="No fixtures to predict yet"
          detail="They appear here once the league publishes them. Pull down to check."
        />
      )}
    </PageScroll>
  );
}
