import { RefreshControl, type ViewProps } from 'react-native';

import { usePalette } from '@/shared/styles/theme';

import { useRefreshStatus } from './refreshStatus';

/** A scroll view's `refreshControl`. On Android the scroll view hands it `style` and `children`. */
export function PullToRefresh(fromScrollView: Pick<ViewProps, 'style' | 'children'>) {
  const { isPulling, pull } = useRefreshStatus();
  const { accent, card } = usePalette();
  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={isPulling}
      onRefresh={pull}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}
