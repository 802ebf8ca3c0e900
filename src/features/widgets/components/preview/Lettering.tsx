import type { ComponentProps } from 'react';

import { Text } from '@/shared/components/ui/Text';

import { COMMON_METRICS } from '../../services/metrics';

type Props = ComponentProps<typeof Text> & { points?: number; width?: number };

/** Text at a widget's own size, which does not follow the phone's. With a width, it is a cell. */
export function Lettering({ points = COMMON_METRICS.textSize, width, ...text }: Props) {
  const cell = width === undefined ? null : ({ width, textAlign: 'right' } as const);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      // Inter runs wider than the system fonts that the widgets use.
      style={{
        fontSize: points,
        lineHeight: Math.ceil(points * 1.2),
        letterSpacing: -0.25,
        ...cell,
      }}
      {...text}
    />
  );
}
