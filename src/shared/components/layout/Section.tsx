import type { PropsWithChildren } from 'react';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

type Props = PropsWithChildren<{ icon: IconName; title: string; aside?: string }>;

export function Section({ icon, title, aside, children }: Props) {
  return (
    <View className="gap-3 pt-6">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="h-4 w-0.75 rounded-pill bg-zone-top" />
        <Icon name={icon} size={16} tone="accent" />
        <Text role="heading" aria-level={2} size="md" weight="bold" className="shrink grow">
          {title}
        </Text>
        {aside !== undefined && (
          <Text size="xs" tone="muted" className="shrink text-right">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
