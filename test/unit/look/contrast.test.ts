import { colord } from 'colord';

import { kitColours } from '@/features/team/services/kitColours';
import { CLUBS } from '@/league/clubs';
import { PALETTES } from '@/shared/styles/palette';

function over(tint, ground) {
  const [top, under] = [tint, ground].map((colour) => colord(colour).toRgb());
  const blend = (channel) => top[channel] * top.a + under[channel] * (1 - top.a);
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}

// axe cannot judge text on a gradient, so these are worked out from the values.
test.each(CLUBS)("$name's header keeps 4.5:1 at both ends", ({ kit }) => {
  const { gradient, text } = kitColours(kit);
  for (const ground of gradient) expect(colord(text).contrast(ground)).toBeGreaterThanOrEqual(4.5);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each([
    ['muted', 'raised'],
    ['muted', 'accent-tint'],
    ['accent', 'raised'],
    ['onlime', 'lime'],
    ...['accent', 'cyan', 'win', 'warn', 'loss'].map((tone) => [tone, `${tone}-tint`]),
  ])('%s text on %s keeps 4.5:1', (tone, tint) => {
    for (const ground of [palette.page, palette.card]) {
      expect(colord(palette[tone]).contrast(over(palette[tint], ground))).toBeGreaterThanOrEqual(
        4.5,
      );
    }
  });
});
