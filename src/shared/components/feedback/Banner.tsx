import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

interface Props {
  icon: IconName;
  text: string;
  className?: string;
}

export function Banner({ icon, text, className = '' }: Props) {
  return (
    <View
      className={`flex-row items-center gap-2 rounded-md border border-warn-line bg-warn-tint px-2.5 py-2 ${className}`}
    >
      <Icon name={icon} size={16} tone="warn" />
      <Text size="xs" tone="warn" maxFontSizeMultiplier={1.5} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
