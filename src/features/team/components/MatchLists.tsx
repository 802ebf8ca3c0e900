import type { PropsWithChildren } from 'react';

import type { clubRecord } from '@/league/clubRecord';
import { clubInTable } from '@/league/clubs';
import { isFinished, isPostponed, type ClubMatch } from '@/league/fixtures';
import { isSeasonOver } from '@/league/season';
import type { DivisionData } from '@/league/types';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { ClubLink } from '@/shared/components/league/ClubLink';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Text } from '@/shared/components/ui/Text';
import { ukDate, ukTime } from '@/shared/utils/ukTime';

import { RESULT_WORD, ResultChip } from './ResultChip';

type RowProps = PropsWithChildren<{
  data: DivisionData;
  match: ClubMatch;
  index: number;
  spoken: string;
}>;

function MatchRow({ data, match, index, spoken, children }: RowProps) {
  const { fixture, isHome, opponentId } = match;
  const opponent = clubInTable(data.standings, opponentId);
  const date = isPostponed(fixture) ? 'Date to be set' : ukDate(fixture.kickoff);
  const lead = isFinished(fixture) ? `${RESULT_WORD[match.result]} against` : 'Against';
  const detail = `${isHome ? 'Home' : 'Away'} · ${date}`;
  return (
    <ClubLink
      clubId={opponentId}
      aria-label={`${lead} ${opponent.shortName}, ${detail}, ${spoken}`}
      className={dividerAbove(index)}
    >
      <ListRow
        title={opponent.shortName}
        detail={detail}
        leading={<Badge club={opponent} size={32} />}
        trailing={children}
      />
    </ClubLink>
  );
}

export function MatchLists({
  data,
  record,
}: {
  data: DivisionData;
  record: ReturnType<typeof clubRecord>;
}) {
  const { upcoming, postponed, form } = record;
  return (
    <>
      <Section icon="calendar-outline" title="Next fixtures" aside="UK time">
        <Card testID="next-fixtures">
          {upcoming.length === 0 && (
            <ListRow
              title="No fixtures to come"
              detail={
                isSeasonOver(data)
                  ? 'The season is over.'
                  : 'New dates appear once they are published.'
              }
            />
          )}
          {upcoming.map((match, index) => {
            const { time } = ukTime(match.fixture.kickoff);
            return (
              <MatchRow
                key={match.fixture.id}
                data={data}
                match={match}
                index={index}
                spoken={time}
              >
                <Text size="md" weight="bold" tone="accent" tabular>
                  {time}
                </Text>
              </MatchRow>
            );
          })}
        </Card>
      </Section>
      {postponed.length > 0 && (
        <Section icon="hourglass-outline" title="Postponed">
          <Card>
            {postponed.map((match, index) => (
              <MatchRow
                key={match.fixture.id}
                data={data}
                match={match}
                index={index}
                spoken="postponed"
              />
            ))}
          </Card>
        </Section>
      )}
      {form.length > 0 && (
        <Section icon="list-outline" title="Last results">
          <Card testID="last-results">
            {[...form].reverse().map((match, index) => {
              const score = `${match.scored}–${match.conceded}`;
              return (
                <MatchRow
                  key={match.fixture.id}
                  data={data}
                  match={match}
                  index={index}
                  spoken={`${score} ${match.result}`}
                >
                  <Text size="md" weight="bold" tabular>
                    {score}
                  </Text>
                  <ResultChip result={match.result} className="min-h-7 min-w-7" />
                </MatchRow>
              );
            })}
          </Card>
        </Section>
      )}
    </>
  );
}
