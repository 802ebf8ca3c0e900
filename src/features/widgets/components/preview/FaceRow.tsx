import type { WidgetSize } from '@/shared/api/widgetBridge';
import { Badge } from '@/shared/components/league/Badge';
import { View } from '@/shared/components/ui/View';
import { usePalette } from '@/shared/styles/theme';

import type { ResolvedRow } from '../../services/lookup';
import { COLUMNS, COMMON_METRICS, FIGURES_SHOWN, SIZE_METRICS } from '../../services/metrics';
import { Lettering } from './Lettering';

const { inset, gap, rowRadius, barWidth, barHeight, positionWidth, captionSize } = COMMON_METRICS;

interface Props {
  row: ResolvedRow;
  size: WidgetSize;
  showBadge: boolean;
}

export function FaceRow({ row, size, showBadge }: Props) {
  const palette = usePalette();
  const weight = row.marked ? 'bold' : 'regular';
  const tone = row.marked ? 'accent' : 'muted';
  return (
    <View
      accessible
      role="img"
      aria-label={row.marked ? `${row.spoken}, your team` : row.spoken}
      className={`flex-1 flex-row items-center ${row.marked ? 'bg-accent-tint' : ''}`}
      style={{ paddingHorizontal: inset, borderRadius: rowRadius }}
    >
      <View className="flex-1 flex-row items-center" style={{ gap }}>
        {size !== 'small' && (
          <Lettering width={positionWidth} weight={weight} tone={tone}>
            {row.position}
          </Lettering>
        )}
        {showBadge && (
          <Badge
            club={{ badgeAsset: row.badge, code: row.initials }}
            size={SIZE_METRICS[size].badgeSize}
          />
        )}
        <View className="flex-1">
          <Lettering weight={weight}>{row.name}</Lettering>
          {size === 'small' && (
            <Lettering points={captionSize} weight="semibold" tone={tone}>
              {row.summary}
            </Lettering>
          )}
        </View>
      </View>
      {FIGURES_SHOWN[size].map((figure) => (
        <Lettering
          key={figure}
          tabular
          width={COLUMNS[figure].width}
          weight={figure === 'points' ? 'bold' : 'regular'}
          tone={figure === 'points' ? 'ink' : 'muted'}
        >
          {row.figures[figure]}
        </Lettering>
      ))}
      {row.zone && (
        <View
          className="absolute left-0 rounded-pill"
          style={{ width: barWidth, height: barHeight, backgroundColor: palette[row.zone.colour] }}
        />
      )}
      {row.splitLineBelow && (
        <View
          className="absolute bottom-0 h-px bg-muted opacity-50"
          style={{ left: inset, right: inset }}
        />
      )}
    </View>
  );
}
