import type { WidgetSize } from '@/shared/api/widgetBridge';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import type { Preview } from '../hooks/usePreview';
import { WidgetFace } from './preview/WidgetFace';

const CAPTIONS: Record<WidgetSize, string> = {
  small: 'Small · three rows',
  medium: 'Medium · six rows',
  large: 'Large · the whole table',
};

export function SizeShowcase({
  onPin,
  ...preview
}: Preview & { onPin?: (size: WidgetSize) => void }) {
  const { size } = preview;
  return (
    <View className="items-center gap-2 pb-3">
      <WidgetFace {...preview} />
      <Text size="xs" weight="semibold" tone="muted">
        {CAPTIONS[size]}
      </Text>
      {onPin && (
        <Button look="plain" icon="add" label="Add to home screen" onPress={() => onPin(size)} />
      )}
    </View>
  );
}
