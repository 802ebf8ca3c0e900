import type { PropsWithChildren } from 'react';

import { MAX_APP_WIDTH } from '@/shared/hooks/useRoom';

import { View } from '../ui/View';
import { GestureRoot } from './GestureRoot';

/** Keeps a phone's width in a wide window. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <GestureRoot>
      <View className="flex-1 items-center bg-bar">
        <View
          role="main"
          className="w-full flex-1 overflow-hidden bg-page"
          style={{ maxWidth: MAX_APP_WIDTH }}
        >
          {children}
        </View>
      </View>
    </GestureRoot>
  );
}
