import type { PropsWithChildren } from 'react';

import { View } from '../ui/View';
import { animateInBrowser } from './animateInBrowser';
import { PULSE } from './types';

const startPulsing = (view: unknown) =>
  animateInBrowser(
    view,
    { opacity: [1, PULSE.dimOpacity] },
    { duration: PULSE.halfPeriodMs, direction: 'alternate', iterations: Infinity },
  );

export function Pulse({ children }: PropsWithChildren) {
  return <View ref={startPulsing}>{children}</View>;
}
