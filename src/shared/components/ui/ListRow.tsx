import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a link to another screen. */
  onPress?: () => void;
  className?: string;
}

export function ListRow({ title, detail, leading, trailing, onPress, className = '' }: Props) {
  const rowClass = `min-h-12 flex-row items-center gap-3 px-4 py-3 ${className}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight="semibold" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text size="xs" tone="muted" maxFontSizeMultiplier={1.7}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={rowClass}>{content}</View>;
  return (
    <Tap aria-label={detail ? `${title}, ${detail}` : title} className={rowClass} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tap>
  );
}
