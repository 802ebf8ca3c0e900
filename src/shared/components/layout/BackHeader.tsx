import type { PropsWithChildren } from 'react';

import { useAppNavigation } from '@/shared/hooks/useAppNavigation';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function BackHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pr-4 pl-1">
      <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        size="lg"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
