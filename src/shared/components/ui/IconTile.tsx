import { TINT_CLASS, type Tint } from '@/shared/styles/tones';

import { Icon, type IconName } from './Icon';
import { View } from './View';

export function IconTile({ icon, tint = 'accent' }: { icon: IconName; tint?: Tint }) {
  return (
    <View className={`size-9.5 items-center justify-center rounded-md ${TINT_CLASS[tint]}`}>
      <Icon name={icon} tone={tint} />
    </View>
  );
}
