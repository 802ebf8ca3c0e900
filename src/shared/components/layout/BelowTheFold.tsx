import { useDeferredValue, type PropsWithChildren } from 'react';

import { View } from '../ui/View';

/** Draws its children just after the first frame, so a tap is answered by what is in view. */
export function BelowTheFold({ children }: PropsWithChildren) {
  return useDeferredValue(children, <View className="h-200" />);
}
