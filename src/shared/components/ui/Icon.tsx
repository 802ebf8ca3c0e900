import { Text } from 'react-native-css/components/Text';

import { ICONS } from '@/shared/assets/icons';
import { TEXT_CLASS, type Tone } from '@/shared/styles/tones';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For grounds outside the palette, such as a club's kit. */
  colour?: string;
}

export function Icon({ name, size = 20, tone = 'ink', colour }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`text-center font-icon ${TEXT_CLASS[tone]}`}
      style={{ fontSize: size, minWidth: size, ...(colour && { color: colour }) }}
    >
      {ICONS[name]}
    </Text>
  );
}
