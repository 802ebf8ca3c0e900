import { Platform, type ViewProps } from 'react-native';

import { clubOfRow } from '@/league/clubs';
import { splitLineAfter } from '@/league/divisions';
import type { ClubMatch } from '@/league/fixtures';
import type { StandingRow } from '@/league/types';
import { adjustmentNote, ordinal } from '@/league/wording';
import { zoneAt } from '@/league/zones';
import { RESULT_TINT } from '@/shared/styles/tones';

import { Badge } from '../league/Badge';
import { ClubLink } from '../league/ClubLink';
import { RowMotion } from '../motion/RowMotion';
import type { RowChange } from '../motion/types';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Wash } from '../ui/Wash';
import type { Column } from './columns';
import { useTableFit } from './useTableFit';
import { ZoneEdge } from './ZoneEdge';

export interface LiveLine {
  text: string;
  spoken: string;
  result: ClubMatch['result'];
}

// On a phone the row is one button. A browser's button must be named by exactly the text that it
// shows, so there the sentence labels a group, and the club's name is the button.
const ROLES: Record<'row' | 'name', Pick<ViewProps, 'role' | 'tabIndex'>> = Platform.select({
  web: { row: { role: 'group', tabIndex: -1 }, name: { role: 'button' } },
  default: { row: {}, name: {} },
});

interface Props<Row> {
  row: Row;
  columns: readonly Column<Row>[];
  testID: string;
  isFavourite: boolean;
  change: RowChange | undefined;
  live?: LiveLine;
}

export function ClubRow<Row extends StandingRow>({
  row,
  columns,
  testID,
  isFavourite,
  change,
  live,
}: Props<Row>) {
  const fit = useTableFit();
  const club = clubOfRow(row);
  const zone = zoneAt(row.divisionId, row.position);
  const adjustment = adjustmentNote(row);
  const isUnderSplitLine = row.position - 1 === splitLineAfter(row.divisionId);
  const sentence = [
    ordinal(row.position),
    club.name,
    isFavourite && 'your favourite',
    ...columns.map((column) => column.spoken(row)),
    adjustment,
    zone && `zone: ${zone.label}`,
    live?.spoken,
  ];

  return (
    <View className="border-r border-l border-line bg-card">
      <View className={isUnderSplitLine ? 'h-0.5 bg-muted' : 'h-px bg-line'} />
      <RowMotion change={change}>
        {isFavourite && <Wash direction="across" />}
        <ClubLink
          clubId={row.clubId}
          testID={testID}
          {...ROLES.row}
          aria-label={sentence.filter(Boolean).join(', ')}
          className={`min-h-11 flex-row items-center px-1 py-1 ${fit.isStacked ? 'flex-wrap' : ''}`}
        >
          <View className={`flex-row items-center ${fit.isStacked ? 'w-full' : 'flex-1'}`}>
            <Text
              size={fit.textSize}
              weight="bold"
              tone={isFavourite ? 'accent' : 'muted'}
              tabular
              className="text-center"
              style={fit.positionStyle}
            >
              {row.position}
            </Text>
            <Badge club={club} size={fit.badgeSize} />
            <View className="flex-1 pl-2">
              <View className="flex-row" {...ROLES.name}>
                <Text
                  size={fit.textSize}
                  weight={isFavourite ? 'bold' : 'semibold'}
                  tone={isFavourite ? 'accent' : 'ink'}
                  numberOfLines={1}
                  className="shrink"
                >
                  {club.shortName}
                </Text>
                {adjustment !== null && (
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
          {columns.map((column) => (
            <Text
              key={column.heading}
              size={column.isStrong ? fit.strongSize : fit.textSize}
              weight={column.isStrong ? 'extrabold' : column.tone ? 'semibold' : 'regular'}
              tone={column.tone?.(row) ?? 'muted'}
              tabular
              className="min-w-4 text-center"
              style={fit.cellStyle(column.width)}
            >
              {column.text(row)}
            </Text>
          ))}
        </ClubLink>
      </RowMotion>
      {zone && <ZoneEdge kind={zone.kind} className="absolute top-2 bottom-2 left-0" />}
    </View>
  );
}
