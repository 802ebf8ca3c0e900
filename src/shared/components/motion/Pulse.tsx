import type { PropsWithChildren } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { PULSE } from './types';

const styles = css.create({
  pulsing: {
    animationName: { from: { opacity: 1 }, to: { opacity: PULSE.dimOpacity } },
    animationDuration: PULSE.halfPeriodMs,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

export function Pulse({ children }: PropsWithChildren) {
  return <Animated.View style={!useReducedMotion() && styles.pulsing}>{children}</Animated.View>;
}
