import { Platform, type ViewProps } from 'react-native';

import { clubOfRow } from '@/league/clubs';
import { splitLineAfter } from '@/league/divisions';
import type { StandingRow } from '@/league/types';
import { adjustmentNote, ordinal } from '@/league/wording';
import { zoneAt } from '@/league/zones';

import { ClubLink } from '../league/ClubLink';
import { RowMotion } from '../motion/RowMotion';
import type { RowChange } from '../motion/types';
import { View } from '../ui/View';
import { Wash } from '../ui/Wash';
import { ClubCell, FigureCell, type LiveLine } from './cells';
import type { Column } from './columns';
import { useTableFit } from './useTableFit';
import { ZoneEdge } from './ZoneEdge';

// On a phone the row is one button. A browser's button must be named by exactly the text that it
// shows, so there the sentence labels a group, and the club's name is the button.
const ROLES = Platform.select<{ row?: Pick<ViewProps, 'role' | 'tabIndex'>; name?: 'button' }>({
  web: { row: { role: 'group', tabIndex: -1 }, name: 'button' },
  default: {},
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
    <View className="border border-b-0 border-line bg-card">
      {isUnderSplitLine && <View className="-mt-px h-0.5 bg-muted" />}
      <RowMotion change={change}>
        {isFavourite && <Wash direction="across" />}
        <ClubLink
          clubId={row.clubId}
          testID={testID}
          {...ROLES.row}
          aria-label={sentence.filter(Boolean).join(', ')}
          className={`min-h-11 flex-row items-center px-1 py-1 ${fit.isStacked ? 'flex-wrap' : ''}`}
        >
          <ClubCell
            fit={fit}
            position={row.position}
            club={club}
            nameRole={ROLES.name}
            isFavourite={isFavourite}
            isAdjusted={adjustment !== null}
            live={live}
          />
          {columns.map((column) => (
            <FigureCell
              key={column.heading}
              fit={fit}
              width={column.width}
              text={column.text(row)}
              tone={column.tone?.(row)}
              isStrong={column.isStrong}
            />
          ))}
        </ClubLink>
      </RowMotion>
      {zone && <ZoneEdge kind={zone.kind} className="absolute top-2 bottom-2 left-0" />}
    </View>
  );
}
