import { Platform } from 'react-native';

import type { WidgetSize } from '@/shared/api/widgetBridge';
import { Icon } from '@/shared/components/ui/Icon';
import { View } from '@/shared/components/ui/View';
import { useRoom } from '@/shared/hooks/useRoom';

import type { Preview } from '../../hooks/usePreview';
import {
  ANDROID_FRAMES,
  COLUMNS,
  COMMON_METRICS,
  FIGURES_SHOWN,
  IOS_FRAMES,
  SIZE_METRICS,
} from '../../services/metrics';
import { WIDGET_WORDING } from '../../services/wording';
import { FaceRow } from './FaceRow';
import { FaceStatus } from './FaceStatus';
import { Lettering } from './Lettering';

const { cornerRadius, paddingX, inset, gap, barWidth, barHeight, captionSize, captionHeight } =
  COMMON_METRICS;

function framesFor(screenWidth: number) {
  if (Platform.OS === 'android') return ANDROID_FRAMES;
  return IOS_FRAMES.findLast((frames) => frames.screenWidth <= screenWidth) ?? IOS_FRAMES[0];
}

function ColumnTitles({ size }: { size: WidgetSize }) {
  return (
    <View aria-hidden className="ml-auto flex-row items-center" style={{ height: captionHeight }}>
      {FIGURES_SHOWN[size].map((figure) => (
        <Lettering
          key={figure}
          points={captionSize}
          width={COLUMNS[figure].width}
          weight="semibold"
          tone="muted"
        >
          {COLUMNS[figure].title}
        </Lettering>
      ))}
    </View>
  );
}

function NoTable() {
  return (
    <View className="flex-1 items-center justify-center gap-0.5" style={{ padding: inset }}>
      <View className="mb-1 size-8.5 items-center justify-center rounded-pill bg-accent-tint">
        <Icon name="list-outline" size={16} tone="accent" />
      </View>
      <Lettering weight="bold">{WIDGET_WORDING.noDataTitle}</Lettering>
      <Lettering points={captionSize} tone="muted" numberOfLines={2} className="text-center">
        {WIDGET_WORDING.noDataHint}
      </Lettering>
    </View>
  );
}

/** A widget as the native code draws it, at the size that this phone gives it. */
export function WidgetFace({ size, widget: { title, table, showBadges }, now }: Preview) {
  const { paddingY, headerHeight, titleSize } = SIZE_METRICS[size];
  const frame = framesFor(useRoom().appWidth)[size];
  const status = table && <FaceStatus table={table} now={now} />;
  const inside = { paddingHorizontal: inset };

  return (
    <View
      testID={`widget-${size}`}
      className="border border-line bg-card"
      // The preview's border is taken out of the padding, so the content keeps its true room.
      style={{
        ...frame,
        borderRadius: cornerRadius,
        paddingHorizontal: paddingX - 1,
        paddingVertical: paddingY - 1,
      }}
    >
      <View className="flex-row items-center" style={{ ...inside, height: headerHeight, gap }}>
        <View className="rounded-pill bg-accent" style={{ width: barWidth, height: barHeight }} />
        <Lettering
          points={titleSize}
          weight="bold"
          className={size === 'large' ? 'grow' : 'shrink-0'}
        >
          {title}
        </Lettering>
        {size !== 'small' && status}
        {size === 'medium' && table && <ColumnTitles size={size} />}
      </View>
      {size === 'large' && table && (
        <View style={inside}>
          <ColumnTitles size={size} />
        </View>
      )}
      {table?.rows.map((row) => (
        <FaceRow key={row.position} row={row} size={size} showBadge={showBadges} />
      )) ?? <NoTable />}
      {size === 'small' && <View style={inside}>{status}</View>}
    </View>
  );
}
