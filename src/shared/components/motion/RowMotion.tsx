import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { usePalette } from '@/shared/styles/theme';

import { GLIDE_MS, TINT_MS, type RowMotionProps } from './types';

const settleFrom = (start: number, duration: number) =>
  withSequence(withTiming(start, { duration: 0 }), withTiming(0, { duration }));

/** Glides a changed row in from its old place and tints it. Reanimated obeys reduced motion. */
export function RowMotion({ change, children }: RowMotionProps) {
  const backgroundColor = usePalette()['cyan-tint'];
  const rowsAway = useSharedValue(0);
  const tintOpacity = useSharedValue(0);

  useLayoutEffect(() => {
    if (!change) return;
    rowsAway.set(settleFrom(change.placesGained, GLIDE_MS));
    tintOpacity.set(settleFrom(1, TINT_MS));
  }, [change, rowsAway, tintOpacity]);

  const glide = useAnimatedStyle(() => ({
    transform: [{ translateY: `${rowsAway.get() * 100}%` as const }],
  }));
  const tint = useAnimatedStyle(() => ({ opacity: tintOpacity.get() }));

  return (
    <Animated.View style={glide}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, tint]} />
      {children}
    </Animated.View>
  );
}
