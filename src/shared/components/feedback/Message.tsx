import type { PropsWithChildren } from 'react';

import { TINT_CLASS, type Tint } from '@/shared/styles/tones';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

type Props = PropsWithChildren<{ icon: IconName; title: string; detail: string; tint?: Tint }>;

/** Stands where content would be, and says what happens next. Its child is the action. */
export function Message({ icon, title, detail, tint = 'accent', children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className={`mb-2 size-18 items-center justify-center rounded-pill ${TINT_CLASS[tint]}`}>
        <Icon name={icon} size={32} tone={tint} />
      </View>
      <Text size="lg" weight="bold" className="max-w-72 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 max-w-72 text-center">
        {detail}
      </Text>
      {children}
    </View>
  );
}
