import type { ViewProps } from 'react-native';

import { View } from './View';

/** The hairline above every row of a card but its first. */
export const dividerAbove = (index: number) => (index > 0 ? 'border-t border-line' : '');

export function Card({ className = '', ...rest }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-lg border border-line bg-card ${className}`}
      {...rest}
    />
  );
}
