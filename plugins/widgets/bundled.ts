import { readFileSync } from 'node:fs';

import { buildCatalogue, buildSnapshot } from '@/features/widgets/services/buildDocuments';
import { CLUBS } from '@/league/clubs';
import { assembleDivision } from '@/league/ranking';

import { inRepository } from '../paths';

/** Makes a widget's options work before the app's first launch. */
export function defaultCatalogue(feedUrl: string | null) {
  return buildCatalogue({
    feedUrl,
    defaults: { divisionId: 'prem', mode: 'team', clubId: null, showBadges: true },
    favouriteClubId: null,
  });
}

/** The Premiership before a ball is kicked, for the system's widget picker. */
export function openingTable() {
  const divisionId = 'prem';
  const standings = CLUBS.filter((club) => club.divisionId === divisionId).map((club) => ({
    divisionId: club.divisionId,
    clubId: club.id,
    position: 1,
    played: 0,
    won: 0,
    drawn: 0,
    lost: 0,
    goalsFor: 0,
    goalsAgainst: 0,
    goalDiff: 0,
    points: 0,
  }));
  const data = assembleDivision(divisionId, { standings, fixtures: [] });
  return buildSnapshot({ data, fetchedAt: 0, changedAt: 0, standingsEtag: null });
}

export const badgeImage = (badge: string) =>
  readFileSync(inRepository('assets/badges/small', `${badge}.png`));
