import type { Result } from '@/league/fixtures';

// Tailwind finds classes by reading the source, so each one is spelled out.
export const TEXT_CLASS = {
  ink: 'text-ink',
  muted: 'text-muted',
  onlime: 'text-onlime',
  accent: 'text-accent',
  cyan: 'text-cyan',
  win: 'text-win',
  warn: 'text-warn',
  loss: 'text-loss',
};
export type Tone = keyof typeof TEXT_CLASS;

export const TINT_CLASS = {
  muted: 'bg-raised',
  accent: 'bg-accent-tint',
  cyan: 'bg-cyan-tint',
  win: 'bg-win-tint',
  warn: 'bg-warn-tint',
  loss: 'bg-loss-tint',
};
/** A tone that also has a ground to sit on. */
export type Tint = keyof typeof TINT_CLASS;

export const RESULT_TINT: Record<Result, Tint> = { W: 'win', D: 'muted', L: 'loss' };
