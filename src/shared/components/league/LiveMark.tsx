import { Pulse } from '../motion/Pulse';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function LiveMark() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Pulse>
        <View className="size-2 rounded-pill bg-zone-top" />
      </Pulse>
      <Text size="xs" weight="bold" tone="accent">
        Live
      </Text>
    </View>
  );
}
