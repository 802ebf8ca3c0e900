import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { View } from '../ui/View';
import { Wash } from '../ui/Wash';

/** A screen: a header that stays put under the status bar, then its content. */
export function Page({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View className="flex-1 bg-page">
      <View style={{ paddingTop }}>
        <Wash direction="down" />
        {header}
      </View>
      {children}
    </View>
  );
}
