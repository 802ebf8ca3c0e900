import type { Fixture } from './types';

export type Result = 'W' | 'D' | 'L';

export const POINTS_FOR: Record<Result, number> = { W: 3, D: 1, L: 0 };

export const isFinished = (fixture: Fixture) => fixture.status === 'finished';
export const isLive = (fixture: Fixture) => fixture.status === 'live';
export const isPostponed = (fixture: Fixture) => fixture.status === 'postponed';

/** Still to be played, so it can be picked. */
export const isOpen = (fixture: Fixture) => !isFinished(fixture) && !isLive(fixture);

export const isOnOrToCome = (fixture: Fixture) => isLive(fixture) || fixture.status === 'scheduled';

export const involves = (fixture: Fixture, clubId: string) =>
  fixture.homeId === clubId || fixture.awayId === clubId;

/** A fixture as one of its clubs sees it. */
export interface ClubMatch {
  fixture: Fixture;
  isHome: boolean;
  opponentId: string;
  scored: number;
  conceded: number;
  result: Result;
}

export function seenBy(fixture: Fixture, clubId: string): ClubMatch {
  const isHome = fixture.homeId === clubId;
  const scored = (isHome ? fixture.homeGoals : fixture.awayGoals) ?? 0;
  const conceded = (isHome ? fixture.awayGoals : fixture.homeGoals) ?? 0;
  return {
    fixture,
    isHome,
    opponentId: isHome ? fixture.awayId : fixture.homeId,
    scored,
    conceded,
    result: scored > conceded ? 'W' : scored < conceded ? 'L' : 'D',
  };
}
