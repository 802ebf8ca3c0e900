import { View } from './View';

interface Props {
  value: number;
  max: number;
  fillClass?: string;
  /** Grows from the right, as the left half of a pair. */
  isMirrored?: boolean;
  className?: string;
}

export function Bar({ value, max, fillClass = 'bg-zone-top', isMirrored, className = '' }: Props) {
  const share = max > 0 ? Math.max(0, value) / max : 0;
  return (
    <View className={`h-1.5 rounded-pill bg-raised ${isMirrored ? 'items-end' : ''} ${className}`}>
      <View className={`h-1.5 rounded-pill ${fillClass}`} style={{ width: `${share * 100}%` }} />
    </View>
  );
}
