import type { PropsWithChildren } from 'react';

/** What happened to a club's row when its table last changed. */
export interface RowChange {
  placesGained: number;
}

/** Each new `change` object plays once. */
export type RowMotionProps = PropsWithChildren<{ change: RowChange | undefined }>;

export const GLIDE_MS = 320;
export const TINT_MS = 1200;
export const PULSE = { dimOpacity: 0.4, halfPeriodMs: 800 };
