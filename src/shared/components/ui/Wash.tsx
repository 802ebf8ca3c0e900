import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/shared/styles/theme';

const ORIGIN = { x: 0, y: 0 };
const ENDS = { down: { x: 0, y: 1 }, across: { x: 1, y: 0 } };

/** The accent tint, fading out behind its siblings. */
export function Wash({ direction }: { direction: keyof typeof ENDS }) {
  const tint = usePalette()['accent-tint'];
  return (
    <LinearGradient
      // Fading to the same hue avoids the grey band that `transparent` gives on iOS.
      colors={[tint, `${tint.slice(0, 7)}00`]}
      start={ORIGIN}
      end={ENDS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
