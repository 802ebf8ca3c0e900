import { TINT_CLASS, type Tint } from '@/shared/styles/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

interface Props {
  label: string;
  tint?: Tint;
  icon?: IconName;
}

export function Pill({ label, tint = 'accent', icon }: Props) {
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-pill px-2 py-0.5 ${TINT_CLASS[tint]}`}
    >
      {icon && <Icon name={icon} size={12} tone={tint} />}
      <Text
        size="xs"
        weight="semibold"
        tone={tint}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
