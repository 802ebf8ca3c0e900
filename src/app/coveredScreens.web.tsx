import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

import { View } from '@/shared/components/ui/View';

// Under any other presentation a covered screen is `display: none`, and its lists lose their place.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** A covered screen keeps its layout, but is neither painted nor reached by the Tab key. */
function Coverable({ children }: PropsWithChildren) {
  const state = useIsFocused() ? 'bg-page' : '[content-visibility:hidden]';
  return <View className={`flex-1 contain-strict ${state}`}>{children}</View>;
}

export const screenLayout = ({ children }: PropsWithChildren) => <Coverable>{children}</Coverable>;
