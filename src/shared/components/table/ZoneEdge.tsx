import type { ZoneKind } from '@/league/zones';
import { ZONE_COLOURS } from '@/shared/styles/palette';
import { usePalette } from '@/shared/styles/theme';

import { View } from '../ui/View';

/** Solid for a place that settles it, broken for a play-off, so colour is never the only sign. */
export function ZoneEdge({ kind, className }: { kind: ZoneKind; className: string }) {
  const colour = { backgroundColor: usePalette()[ZONE_COLOURS[kind]] };
  const isPlayoff = kind === 'promotionPlayoff' || kind === 'relegationPlayoff';
  return (
    <View className={`w-0.75 gap-0.75 ${className}`}>
      <View className="flex-1 rounded-pill" style={colour} />
      {isPlayoff && <View className="flex-1 rounded-pill" style={colour} />}
    </View>
  );
}
