import { Text, type TextProps } from 'react-native';

import { ICONS } from '@/shared/assets/icons';
import { TEXT_CLASS, type Tone } from '@/shared/styles/tones';
import { withClasses } from '@/shared/styles/withClasses';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For grounds outside the palette, such as a club's kit. */
  colour?: string;
}

export function Icon({ name, size = 20, tone = 'ink', colour }: Props) {
  return withClasses<TextProps>(Text, `text-center font-icon ${TEXT_CLASS[tone]}`, {
    'aria-hidden': true,
    allowFontScaling: false,
    style: { fontSize: size, minWidth: size, ...(colour && { color: colour }) },
    children: ICONS[name],
  });
}
