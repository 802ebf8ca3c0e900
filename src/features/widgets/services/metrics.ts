import type { WidgetSize } from '@/shared/api/widgetBridge';

// Prebuild turns this file into the native layouts' values. Lengths are pt on iOS, dp on Android.

type Frames = Record<WidgetSize, { width: number; height: number }>;

const frames = (narrow: number, wide: number, short: number, tall: number): Frames => ({
  small: { width: narrow, height: short },
  medium: { width: wide, height: short },
  large: { width: wide, height: tall },
});

/** What iOS gives a widget, by the least screen width that gets it, narrowest first. */
export const IOS_FRAMES = [
  { screenWidth: 320, ...frames(141, 292, 141, 311) },
  { screenWidth: 375, ...frames(148, 321, 148, 324) },
  { screenWidth: 390, ...frames(158, 338, 158, 354) },
  { screenWidth: 428, ...frames(170, 364, 170, 382) },
] as const;

/** 2×2, 4×2 and 4×4 cells on a typical launcher. */
export const ANDROID_FRAMES = frames(130, 276, 220, 456);

export const COLUMNS = {
  played: { title: 'P', width: 20 },
  won: { title: 'W', width: 20 },
  drawn: { title: 'D', width: 20 },
  lost: { title: 'L', width: 20 },
  goalDiff: { title: 'GD', width: 28 },
  points: { title: 'Pts', width: 26 },
};
export type Figure = keyof typeof COLUMNS;

/** Small has no columns: each row is two lines, the name above its position and points. */
export const FIGURES_SHOWN: Record<WidgetSize, readonly Figure[]> = {
  small: [],
  medium: ['played', 'goalDiff', 'points'],
  large: ['played', 'won', 'drawn', 'lost', 'goalDiff', 'points'],
};

export const ROW_COUNTS: Record<WidgetSize, number> = { small: 3, medium: 6, large: 12 };

/** The same in every size. */
export const COMMON_METRICS = {
  cornerRadius: 22,
  paddingX: 6,
  /** Inside each row, the header and the footer, on both sides. */
  inset: 6,
  gap: 4,
  rowRadius: 6,
  /** The accent bar before the title, and a zone's edge at the very start of its row. */
  barWidth: 3,
  barHeight: 12,
  positionWidth: 16,
  textSize: 12,
  /** A name that doesn't fit shrinks this far before it is cut short. */
  leastTextSize: 8,
  /** Column titles, the updated time and small's second line. */
  captionSize: 10,
  /** Small's footer, and large's line of column titles. */
  captionHeight: 14,
  initialsSize: 7,
};

/** The rows share equally whatever height is left. */
export const SIZE_METRICS = {
  small: { paddingY: 9, headerHeight: 18, titleSize: 13, badgeSize: 20 },
  medium: { paddingY: 11, headerHeight: 16, titleSize: 12, badgeSize: 14 },
  large: { paddingY: 12, headerHeight: 22, titleSize: 15, badgeSize: 16 },
} satisfies Record<WidgetSize, object>;
