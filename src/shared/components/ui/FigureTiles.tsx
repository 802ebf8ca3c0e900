import { useRoom } from '@/shared/hooks/useRoom';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { View } from './View';

interface Figure {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
}

const EDGE_CLASS = { accent: 'bg-zone-top', cyan: 'bg-zone-up' };

function Tile({ figure, tint }: { figure: Figure; tint: keyof typeof EDGE_CLASS }) {
  return (
    <Card accessible className={`p-3.5 ${useRoom().isStacked ? '' : 'flex-1'}`}>
      <View className={`absolute top-0 right-0 left-0 h-0.5 ${EDGE_CLASS[tint]}`} />
      <View className="mb-2 flex-row items-center gap-2">
        <IconTile icon={figure.icon} tint={tint} />
        <Text size="xs" weight="semibold" tone="muted" className="flex-1">
          {figure.label}
        </Text>
      </View>
      <Text size="hero" weight="extrabold">
        {figure.value}
      </Text>
      <Text size="xs" tone="muted">
        {figure.detail}
      </Text>
    </Card>
  );
}

/** Two headline figures, side by side. */
export function FigureTiles({ first, second }: { first: Figure; second: Figure }) {
  return (
    <View className={`gap-3 ${useRoom().isStacked ? '' : 'flex-row'}`}>
      <Tile figure={first} tint="accent" />
      <Tile figure={second} tint="cyan" />
    </View>
  );
}
