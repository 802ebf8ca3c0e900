import type { PropsWithChildren } from 'react';

import { clubOfRow } from '@/league/clubs';
import { DIVISIONS } from '@/league/divisions';
import type { DivisionData } from '@/league/types';
import { adjustmentNote } from '@/league/wording';
import { ZONES } from '@/league/zones';

import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { ZoneEdge } from './ZoneEdge';

function Entry({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text size="xs" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Closes a table: what its edges, split line and asterisks mean. */
export function TableKey({ data }: { data: DivisionData }) {
  const { splitAfterRound } = DIVISIONS[data.divisionId];
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1.5 rounded-b-lg border border-line bg-card px-3 py-2.5">
      {ZONES[data.divisionId].map(({ kind, label }) => (
        <Entry key={kind} label={label}>
          <ZoneEdge kind={kind} className="h-3.5" />
        </Entry>
      ))}
      {splitAfterRound !== null && (
        <Entry
          label={
            data.isSplit
              ? 'The split: no club crosses this line'
              : `The league splits after round ${splitAfterRound}`
          }
        >
          <View className="h-0.5 w-3.5 bg-muted" />
        </Entry>
      )}
      {data.standings.filter(adjustmentNote).map((row) => (
        <Entry key={row.clubId} label={`${clubOfRow(row).name}: ${adjustmentNote(row)}`}>
          <Text size="xs" weight="bold" tone="warn">
            *
          </Text>
        </Entry>
      ))}
    </View>
  );
}
