import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import type { Kit } from '@/league/clubs';
import { PALETTES } from '@/shared/styles/palette';

extend([a11y]);

const { ink: WHITE, onlime: BLACK, raised } = PALETTES.dark;
const UNKNOWN_KIT = { primary: raised, secondary: raised };

/** A header in the kit's colours. Its gradient runs away from the text, so contrast only grows. */
export function kitColours(kit: Kit | null) {
  const { primary, secondary } = kit ?? UNKNOWN_KIT;
  // A white header would say nothing about the club, so white shirts lend their second colour.
  const ground = primary === WHITE ? secondary : primary;
  const base = colord(ground);
  const isDark = base.contrast(WHITE) >= base.contrast(BLACK);
  const far = isDark ? base.darken(0.12) : base.lighten(0.12);
  return { gradient: [ground, far.toHex()] as const, text: isDark ? WHITE : BLACK };
}
