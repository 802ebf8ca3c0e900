import { clubRecord } from '@/league/clubRecord';
import type { DivisionData, StandingRow } from '@/league/types';
import { adjustmentNote } from '@/league/wording';
import { Banner } from '@/shared/components/feedback/Banner';
import { BelowTheFold } from '@/shared/components/layout/BelowTheFold';
import { Section } from '@/shared/components/layout/Section';
import { LiveGame } from '@/shared/components/league/LiveGame';

import { FormGuide } from './FormGuide';
import { HomeAndAway } from './HomeAndAway';
import { MatchLists } from './MatchLists';
import { SeasonFigures } from './SeasonFigures';

export function ClubSeason({ data, row }: { data: DivisionData; row: StandingRow }) {
  const record = clubRecord(data, row.clubId);
  const adjustment = adjustmentNote(row);
  return (
    <>
      {adjustment !== null && (
        <Banner icon="warning-outline" text={`${adjustment} this season`} className="mt-3" />
      )}
      {record.live.map(({ fixture }) => (
        <Section key={fixture.id} icon="pulse-outline" title="Playing now">
          <LiveGame fixture={fixture} standings={data.standings} />
        </Section>
      ))}
      <FormGuide form={record.form} standings={data.standings} />
      <SeasonFigures row={row} />
      <BelowTheFold>
        {record.form.length > 0 && <HomeAndAway home={record.home} away={record.away} />}
        <MatchLists data={data} record={record} />
      </BelowTheFold>
    </>
  );
}
