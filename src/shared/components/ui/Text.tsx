import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/shared/hooks/useRoom';
import { TEXT_CLASS, type Tone } from '@/shared/styles/tones';
import { withClasses } from '@/shared/styles/withClasses';

const SIZE_CLASS = {
  xs: 'type-xs',
  sm: 'type-sm',
  md: 'type-md',
  lg: 'type-lg',
  xl: 'type-xl',
  title: 'type-title',
  hero: 'type-hero',
};

const WEIGHT_CLASS = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

type Size = keyof typeof SIZE_CLASS;

// As on both platforms, display sizes grow less than body text does.
const MAX_SCALE: Partial<Record<Size, number>> = { xl: 1.5, title: 1.3, hero: 1.3 };

interface Props extends TextProps {
  size?: Size;
  weight?: keyof typeof WEIGHT_CLASS;
  tone?: Tone;
  /** Digits of equal width, for figures that line up in a column. */
  tabular?: boolean;
}

export function Text({
  size = 'sm',
  weight = 'regular',
  tone = 'ink',
  tabular = false,
  className = '',
  style,
  ...rest
}: Props) {
  const classes = `${SIZE_CLASS[size]} ${WEIGHT_CLASS[weight]} ${TEXT_CLASS[tone]} ${className}`;
  return withClasses(PlainText, classes, {
    maxFontSizeMultiplier: MAX_SCALE[size] ?? MAX_FONT_SCALE,
    style: tabular ? [styles.tabular, style] : style,
    ...rest,
  });
}

// NativeWind drops the equivalent class on phones.
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
