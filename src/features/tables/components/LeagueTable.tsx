import { FlashList } from '@shopify/flash-list';

import { clubInTable } from '@/league/clubs';
import { DIVISIONS } from '@/league/divisions';
import { involves, isLive, seenBy } from '@/league/fixtures';
import { hasSeasonStarted } from '@/league/season';
import type { DivisionData, StandingRow } from '@/league/types';
import { useFavouriteId } from '@/providers/runtime';
import { Section } from '@/shared/components/layout/Section';
import { useContentPadding } from '@/shared/components/layout/useContentPadding';
import { LiveGame } from '@/shared/components/league/LiveGame';
import { useRowChanges } from '@/shared/components/motion/useRowChanges';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';
import type { LiveLine } from '@/shared/components/table/cells';
import { ClubRow } from '@/shared/components/table/ClubRow';
import { countColumn, GOAL_DIFFERENCE, PLAYED, POINTS } from '@/shared/components/table/columns';
import { TableHead } from '@/shared/components/table/TableHead';
import { TableKey } from '@/shared/components/table/TableKey';
import { Text } from '@/shared/components/ui/Text';

const COLUMNS = [
  PLAYED,
  countColumn('W', 'won'),
  countColumn('D', 'drawn'),
  countColumn('L', 'lost'),
  GOAL_DIFFERENCE,
  POINTS,
];

const STAY_PUT = { disabled: true };
const IN_ONE_PASS = { initialDrawBatchSize: DIVISIONS.prem.clubCount };

// Cells belong to positions and are never recycled, so a screen reader meets them in table order.
const positionOf = (row: StandingRow) => String(row.position);

function liveLine({ fixtures, standings }: DivisionData, clubId: string): LiveLine | undefined {
  const fixture = fixtures.find((game) => isLive(game) && involves(game, clubId));
  if (!fixture) return undefined;
  const { scored, conceded, result, opponentId } = seenBy(fixture, clubId);
  const opponent = clubInTable(standings, opponentId);
  return {
    result,
    text: `• ${scored}–${conceded} v ${opponent.code}`,
    spoken: `playing now, ${scored}–${conceded} against ${opponent.name}`,
  };
}

function UnderTable({ data }: { data: DivisionData }) {
  const live = data.fixtures.filter(isLive);
  return (
    <>
      <TableKey data={data} />
      {!hasSeasonStarted(data) && (
        <Text tone="muted" className="pt-4 text-center">
          The season has yet to kick off.
        </Text>
      )}
      {live.length > 0 && (
        <Section icon="pulse-outline" title="Playing now">
          {live.map((fixture) => (
            <LiveGame key={fixture.id} fixture={fixture} standings={data.standings} />
          ))}
        </Section>
      )}
    </>
  );
}

export function LeagueTable({ data }: { data: DivisionData }) {
  const favouriteId = useFavouriteId();
  const changes = useRowChanges(data.standings);
  return (
    <FlashList
      data={data.standings}
      keyExtractor={positionOf}
      getItemType={positionOf}
      renderItem={({ item: row }) => (
        <ClubRow
          row={row}
          columns={COLUMNS}
          testID={`standing-${row.clubId}`}
          isFavourite={row.clubId === favouriteId}
          change={changes.get(row.clubId)}
          live={liveLine(data, row.clubId)}
        />
      )}
      ListHeaderComponent={<TableHead columns={COLUMNS} />}
      ListFooterComponent={<UnderTable data={data} />}
      overrideProps={IN_ONE_PASS}
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={useContentPadding()}
      refreshControl={<PullToRefresh />}
    />
  );
}
