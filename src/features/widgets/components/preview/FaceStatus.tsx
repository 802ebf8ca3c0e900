import { Platform } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { View } from '@/shared/components/ui/View';

import type { ResolvedTable } from '../../services/lookup';
import { COMMON_METRICS } from '../../services/metrics';
import { statusLabel } from '../../services/statusLabel';
import { Lettering } from './Lettering';

export function FaceStatus({ table, now }: { table: ResolvedTable; now: number }) {
  // Android can't redraw when the data turns stale, so its widgets never claim to be live.
  const isLive = table.live && Platform.OS !== 'android';
  return (
    <View
      className="shrink flex-row items-center gap-0.75"
      style={{ height: COMMON_METRICS.captionHeight }}
    >
      {table.stale && <Icon name="warning-outline" size={10} tone="warn" />}
      {isLive && <View className="size-1.5 rounded-pill bg-accent" />}
      <Lettering
        points={COMMON_METRICS.captionSize}
        tone={table.stale ? 'warn' : isLive ? 'accent' : 'muted'}
        className="shrink"
      >
        {statusLabel({ ...table, live: isLive }, now)}
      </Lettering>
    </View>
  );
}
