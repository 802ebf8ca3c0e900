import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DivisionId } from '@/league/types';
import type { TabRoutes } from '@/shared/config/routes';

import { useDivisionOf } from './clubs';
import { useFavouriteId, useRuntime } from './runtime';

type Tab = BottomTabScreenProps<TabRoutes, 'Tables'>;

export function useRouteDivision() {
  const navigation = useNavigation<Tab['navigation']>();
  const { params } = useRoute<Tab['route']>();
  // Settled once, so that starring a club never swaps the table underneath its page.
  const [opening] = useState(useDivisionOf(useFavouriteId()));
  const divisionId = params?.divisionId ?? opening;

  const { league } = useRuntime();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) league.setState({ viewedDivisionId: divisionId });
  }, [divisionId, isFocused, league]);

  return [divisionId, (next: DivisionId) => navigation.setParams({ divisionId: next })] as const;
}
