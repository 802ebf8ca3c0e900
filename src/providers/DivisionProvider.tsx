import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';

import { isStale } from '@/league/freshness';
import type { DivisionId } from '@/league/types';
import { RefreshStatusContext } from '@/shared/components/refresh/refreshStatus';
import { useNow } from '@/shared/hooks/useNow';

import { useLeague, useRuntime } from './runtime';

/** Keeps a division current while its screen is in view, and tells the screen how current it is. */
export function DivisionProvider({
  divisionId,
  children,
}: PropsWithChildren<{ divisionId: DivisionId }>) {
  const { sync } = useRuntime();
  const isFocused = useIsFocused();
  const cached = useLeague((league) => league.cached[divisionId]);
  const activity = useLeague((league) => league.activity[divisionId]);
  const isOnline = useLeague((league) => league.isOnline);
  const now = useNow();

  useEffect(() => (isFocused ? sync.watch(divisionId) : undefined), [divisionId, isFocused, sync]);

  const status = {
    fetchedAt: cached?.fetchedAt ?? null,
    now,
    isOnline,
    mayBeOutOfDate: !isOnline || !cached || isStale(cached.data, cached.fetchedAt, now),
    // iOS leaves a spinner frozen if it starts on a screen that is out of view.
    isPulling: activity.isPulling && isFocused,
    isExpectingData: activity.isFetching || (isOnline && !activity.lastFetchFailed),
    pull: () => void sync.pull(divisionId),
  };
  return <RefreshStatusContext value={status}>{children}</RefreshStatusContext>;
}
