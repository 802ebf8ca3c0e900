import type { ViewProps } from 'react-native';

import type { ClubIdentity } from '@/league/clubs';
import type { Result } from '@/league/fixtures';
import { RESULT_TINT, type Tone } from '@/shared/styles/tones';

import { Badge } from '../league/Badge';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import type { TableFit } from './useTableFit';

// Cells take plain values, so that a changed row redraws only the cells that changed.

export interface LiveLine {
  text: string;
  spoken: string;
  result: Result;
}

interface ClubCellProps {
  fit: TableFit;
  position: number;
  club: ClubIdentity;
  nameRole: ViewProps['role'];
  isFavourite: boolean;
  isAdjusted: boolean;
  live: LiveLine | undefined;
}

export function ClubCell({
  fit,
  position,
  club,
  nameRole,
  isFavourite,
  isAdjusted,
  live,
}: ClubCellProps) {
  return (
    <View className={`flex-row items-center ${fit.isStacked ? 'w-full' : 'flex-1'}`}>
      <Text
        size={fit.textSize}
        weight="bold"
        tone={isFavourite ? 'accent' : 'muted'}
        tabular
        className="text-center"
        style={fit.positionStyle}
      >
        {position}
      </Text>
      <Badge club={club} size={fit.badgeSize} />
      <View className="flex-1 pl-2">
        <View role={nameRole} className="flex-row">
          <Text
            size={fit.textSize}
            weight={isFavourite ? 'bold' : 'semibold'}
            tone={isFavourite ? 'accent' : 'ink'}
            numberOfLines={1}
            className="shrink"
          >
            {club.shortName}
          </Text>
          {isAdjusted && (
            <Text size={fit.textSize} weight="bold" tone="warn">
              *
            </Text>
          )}
        </View>
        {live && (
          <Text size="xs" weight="semibold" tone={RESULT_TINT[live.result]} numberOfLines={1}>
            {live.text}
          </Text>
        )}
      </View>
    </View>
  );
}

interface FigureCellProps {
  fit: TableFit;
  width: number;
  text: string;
  tone: Tone | undefined;
  isStrong: boolean | undefined;
}

export function FigureCell({ fit, width, text, tone, isStrong }: FigureCellProps) {
  return (
    <Text
      size={isStrong ? fit.strongSize : fit.textSize}
      weight={isStrong ? 'extrabold' : tone ? 'semibold' : 'regular'}
      tone={tone ?? 'muted'}
      tabular
      className="min-w-4 text-center"
      style={fit.cellStyle(width)}
    >
      {text}
    </Text>
  );
}
