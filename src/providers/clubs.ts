import { clubInTable } from '@/league/clubs';
import { compareText } from '@/league/ranking';
import { DIVISION_IDS, type DivisionId } from '@/league/types';
import type { ClubGroup } from '@/shared/components/league/ClubGrid';

import { useDivisionData, useLeague } from './runtime';

/** The top flight stands in for no club, and for one that no table lists any more. */
export function useDivisionOf(clubId: string | null): DivisionId {
  return useLeague((league) => league.clubDivisions.get(clubId ?? '') ?? 'prem');
}

export function useClub(clubId: string | null) {
  const data = useDivisionData(useDivisionOf(clubId));
  return clubId === null ? null : clubInTable(data?.standings ?? [], clubId);
}

export function useClubGroups(): ClubGroup[] {
  const clubDivisions = useLeague((league) => league.clubDivisions);
  const cached = useLeague((league) => league.cached);
  return DIVISION_IDS.map((divisionId) => ({
    divisionId,
    clubs: [...clubDivisions]
      .filter(([, division]) => division === divisionId)
      .map(([clubId]) => clubInTable(cached[divisionId]?.data.standings ?? [], clubId))
      .sort((a, b) => compareText(a.shortName, b.shortName)),
  }));
}
