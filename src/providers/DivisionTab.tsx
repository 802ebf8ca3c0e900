import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ComponentType, type ReactNode } from 'react';

import type { DivisionData, DivisionId } from '@/league/types';
import { Page } from '@/shared/components/layout/Page';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { DivisionHeader } from '@/shared/components/league/DivisionHeader';
import { NoDataYet } from '@/shared/components/refresh/NoDataYet';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';

import { DivisionProvider } from './DivisionProvider';
import { useDivisionData } from './runtime';
import { useRouteDivision } from './useRouteDivision';

interface Props {
  title: string;
  Content: ComponentType<{ data: DivisionData }>;
  skeleton: (divisionId: DivisionId) => ReactNode;
}

/** Gives a tab its division's data, under the header that picks the division. */
export function DivisionTab({ title, Content, skeleton }: Props) {
  const [divisionId, changeDivision] = useRouteDivision();
  const latest = useDivisionData(divisionId);
  // A covered tab catches up after the one in view has been drawn.
  const lagging = useDeferredValue(latest);
  const data = useIsFocused() ? latest : lagging;
  return (
    <DivisionProvider divisionId={divisionId}>
      <Page
        header={
          <DivisionHeader
            title={title}
            divisionId={divisionId}
            data={data}
            onChangeDivision={changeDivision}
          />
        }
      >
        {data ? (
          <Content data={data} />
        ) : (
          <PageScroll refreshControl={<PullToRefresh />}>
            <NoDataYet>{skeleton(divisionId)}</NoDataYet>
          </PageScroll>
        )}
      </Page>
    </DivisionProvider>
  );
}
