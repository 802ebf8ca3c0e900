import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRoom } from '@/shared/hooks/useRoom';

/** The gutters of scrolling content, and room for the home bar where no tab bar covers it. */
export function useContentPadding() {
  const { gutter } = useRoom();
  const homeBar = useSafeAreaInsets().bottom;
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return { paddingHorizontal: gutter, paddingBottom: 24 + (isAboveTabBar ? 0 : homeBar) };
}
