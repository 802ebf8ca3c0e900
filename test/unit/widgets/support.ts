import {
  buildCatalogue,
  buildSnapshot,
} from '../../../src/features/widgets/services/buildDocuments';
import { assembleDivision } from '../../../src/league/ranking';
import { aRow, clubIdsOf } from '../../support/builders';
import { HOUR } from '../../support/feedSamples';

export const NOW = Date.UTC(2026, 11, 26, 16, 50);
export const DAY = 24 * HOUR;

/** A table in which the clubs stand in the order given. */
export const aTable = (divisionId, clubIds = clubIdsOf(divisionId)) =>
  clubIds.map((clubId, index) =>
    aRow(clubId, {
      divisionId,
      position: index + 1,
      won: clubIds.length - 1 - index,
      drawn: 1,
      lost: index,
      goalsFor: 30 - 2 * index,
      goalsAgainst: 20,
    }),
  );

export function aSnapshot(divisionId, { clubIds, fetchedAt = NOW, changedAt, ...content } = {}) {
  const standings = aTable(divisionId, clubIds);
  const data = assembleDivision(divisionId, { standings, fixtures: [], ...content });
  return buildSnapshot({
    data,
    fetchedAt,
    changedAt: changedAt ?? fetchedAt,
    standingsEtag: '"1"',
  });
}

export const aCatalogue = ({ favouriteClubId = null, ...defaults } = {}) =>
  buildCatalogue({
    feedUrl: null,
    favouriteClubId,
    defaults: { divisionId: 'prem', mode: 'top', clubId: null, showBadges: true, ...defaults },
  });

/** A division's clubs after one has taken another's place. */
export const replacing = (divisionId, leaver, joiner) =>
  clubIdsOf(divisionId).map((clubId) => (clubId === leaver ? joiner : clubId));
