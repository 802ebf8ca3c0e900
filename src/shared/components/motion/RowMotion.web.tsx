import { useLayoutEffect, useRef } from 'react';

import { View } from '../ui/View';
import { animateInBrowser } from './animateInBrowser';
import { GLIDE_MS, TINT_MS, type RowMotionProps } from './types';

export function RowMotion({ change, children }: RowMotionProps) {
  const row = useRef(null);
  const tint = useRef(null);

  useLayoutEffect(() => {
    if (!change) return;
    animateInBrowser(tint.current, { opacity: [1, 0] }, { duration: TINT_MS });
    if (change.placesGained === 0) return;
    const transform = [`translateY(${change.placesGained * 100}%)`, 'none'];
    animateInBrowser(row.current, { transform }, { duration: GLIDE_MS, easing: 'ease-in-out' });
  }, [change]);

  return (
    <View ref={row}>
      {change && <View ref={tint} className="absolute inset-0 bg-cyan-tint opacity-0" />}
      {children}
    </View>
  );
}
