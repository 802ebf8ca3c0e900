import { isOpen, isPostponed } from '@/league/fixtures';
import { remainingRounds, type Round } from '@/league/rounds';
import { unpublishedRounds } from '@/league/season';
import type { DivisionData } from '@/league/types';
import { counted } from '@/league/wording';
import { ukDateRange } from '@/shared/utils/ukTime';

export interface PagerPage {
  number: number;
  title: string;
  /** Null on the page that stands for the rounds not yet published. */
  round: Round | null;
}

export function pagesOf(data: DivisionData) {
  const { rounds, openingRound } = remainingRounds(data);
  const pages = rounds.map((round): PagerPage => ({
    number: round.number,
    title: `Round ${round.number}`,
    round,
  }));
  const unpublished = unpublishedRounds(data);
  if (unpublished) {
    const { first, last } = unpublished;
    const title = first === last ? `Round ${last}` : `Rounds ${first}–${last}`;
    pages.push({ number: first, title, round: null });
  }
  return { pages, openingRound: openingRound ?? unpublished?.first ?? 1 };
}

/** The round's page, or the next one if a refresh has finished that round. */
export function pageIndexOf(pages: readonly PagerPage[], roundNumber: number): number {
  const index = pages.findIndex(({ number }) => number >= roundNumber);
  return index === -1 ? pages.length - 1 : index;
}

export function pageDates({ round }: PagerPage): string {
  if (!round) return 'After the split';
  return round.dates ? ukDateRange(round.dates.first, round.dates.last) : 'Date to be set';
}

export const openFixturesOn = ({ round }: PagerPage) =>
  round?.games.map((game) => game.fixture).filter(isOpen) ?? [];

export const movedGamesOn = ({ round }: PagerPage) =>
  round?.games.filter((game) => game.isRearranged || isPostponed(game.fixture)) ?? [];

/** What the fan might otherwise miss: this round's moved games, or games left on earlier pages. */
export function pageFlag(pages: readonly PagerPage[], page: PagerPage): string | null {
  if (page.round?.isLeftover) return 'Catch-up';
  const moved = movedGamesOn(page).length;
  if (moved > 0) return `${counted(moved, 'game')} moved`;
  const earlier = pages.slice(0, pages.indexOf(page)).flatMap(movedGamesOn).length;
  return earlier > 0 ? counted(earlier, 'earlier game') : null;
}
