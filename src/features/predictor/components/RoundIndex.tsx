import { clubInTable } from '@/league/clubs';
import { countedPicks } from '@/league/projection';
import type { DivisionId } from '@/league/types';
import { useDivisionData, usePredictions } from '@/providers/runtime';
import { Section } from '@/shared/components/layout/Section';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Tap } from '@/shared/components/ui/Tap';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { ukDate } from '@/shared/utils/ukTime';

import { openFixturesOn, movedGamesOn, type PagerPage } from '../services/pages';

interface Props {
  divisionId: DivisionId;
  pages: readonly PagerPage[];
  current: PagerPage;
  onChoose: (roundNumber: number) => void;
}

/** Every remaining round, and every postponed or rearranged game, one tap away. */
export function RoundIndex({ divisionId, pages, current, onChoose }: Props) {
  const picks = usePredictions((predictions) => predictions.picks[divisionId]);
  const standings = useDivisionData(divisionId)?.standings ?? [];
  const nameOf = (clubId: string) => clubInTable(standings, clubId).shortName;
  const moved = pages.flatMap(movedGamesOn);

  return (
    <>
      <View className="-mx-1 flex-row flex-wrap pt-2">
        {pages
          .filter((page) => page.round)
          .map((page) => {
            const open = openFixturesOn(page);
            const picked = countedPicks(open, picks).length;
            const isCurrent = page === current;
            return (
              <Tap
                key={page.number}
                aria-label={`${page.title}, ${picked}/${open.length} picked`}
                className="w-[20%] p-1"
                onPress={() => onChoose(page.number)}
              >
                <View
                  className={`items-center rounded-md py-1.5 ${isCurrent ? 'bg-lime' : 'bg-raised'}`}
                >
                  <Text size="md" weight="bold" tone={isCurrent ? 'onlime' : 'ink'}>
                    {page.number}
                  </Text>
                  <Text size="xs" tone={isCurrent ? 'onlime' : picked > 0 ? 'accent' : 'muted'}>
                    {`${picked}/${open.length}`}
                  </Text>
                </View>
              </Tap>
            );
          })}
      </View>
      {moved.length > 0 && (
        <Section icon="calendar-outline" title="Moved games">
          <Card>
            {moved.map(({ fixture, isRearranged }, index) => (
              <ListRow
                key={fixture.id}
                title={`${nameOf(fixture.homeId)} v ${nameOf(fixture.awayId)}`}
                detail={`Round ${fixture.round} · ${isRearranged ? `now ${ukDate(fixture.kickoff)}` : 'postponed'}`}
                className={dividerAbove(index)}
                onPress={() => onChoose(fixture.round)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
