import { pointsAdjustment } from './ranking';
import type { Fixture, StandingRow } from './types';

export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${Math.abs(count) === 1 ? noun : plural}`;
}

// Hermes has no Intl.PluralRules.
export function ordinal(position: number): string {
  const isTeen = position % 100 >= 11 && position % 100 <= 13;
  return `${position}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][position % 10]) ?? 'th'}`;
}

/** What puts one club above another: "by 8 points", "on goal difference". */
export function margin(above: StandingRow, below: StandingRow): string {
  if (above.points !== below.points) return `by ${counted(above.points - below.points, 'point')}`;
  if (above.goalDiff !== below.goalDiff) return 'on goal difference';
  return above.goalsFor !== below.goalsFor ? 'on goals scored' : 'on the tie-break';
}

export function adjustmentNote(row: StandingRow): string | null {
  const adjustment = pointsAdjustment(row);
  if (adjustment === 0) return null;
  return `${counted(Math.abs(adjustment), 'point')} ${adjustment < 0 ? 'deducted' : 'awarded'}`;
}

/** A live game that the feed has no score for yet is goalless. */
export const scoreline = ({ homeGoals, awayGoals }: Fixture) =>
  `${homeGoals ?? 0}–${awayGoals ?? 0}`;
