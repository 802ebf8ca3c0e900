import type { StandingRow } from '@/league/types';
import { counted } from '@/league/wording';
import type { Tone } from '@/shared/styles/tones';
import { signed, whole } from '@/shared/utils/figures';

export interface Column<Row = StandingRow> {
  heading: string;
  /** In points, on an ordinary phone at the ordinary text size. */
  width: number;
  text(row: Row): string;
  spoken(row: Row): string;
  tone?(row: Row): Tone;
  isStrong?: boolean;
}

export function countColumn(heading: string, figure: 'played' | 'won' | 'drawn' | 'lost'): Column {
  return {
    heading,
    width: 27,
    text: (row) => String(row[figure]),
    spoken: (row) => `${figure} ${row[figure]}`,
  };
}

export const PLAYED = countColumn('P', 'played');

export const GOAL_DIFFERENCE: Column = {
  heading: 'GD',
  width: 36,
  text: (row) => signed(row.goalDiff),
  spoken: (row) => `goal difference ${signed(row.goalDiff)}`,
};

export const POINTS: Column = {
  heading: 'Pts',
  width: 36,
  text: (row) => whole(row.points),
  spoken: (row) => counted(row.points, 'point'),
  tone: () => 'ink',
  isStrong: true,
};
