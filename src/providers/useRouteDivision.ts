import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import type { DivisionId } from '@/league/types';
import type { TabRoutes } from '@/shared/config/routes';

import { useDivisionOf } from './clubs';
import { useFavouriteId } from './runtime';

type Tab = BottomTabScreenProps<TabRoutes, 'Tables'>;

export function useRouteDivision() {
  const navigation = useNavigation<Tab['navigation']>();
  const { params } = useRoute<Tab['route']>();
  // Settled once, so that starring a club never swaps the table underneath its page.
  const [opening] = useState(useDivisionOf(useFavouriteId()));
  const change = (divisionId: DivisionId) => navigation.setParams({ divisionId });
  return [params?.divisionId ?? opening, change] as const;
}
