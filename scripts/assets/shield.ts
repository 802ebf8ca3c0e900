import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import type { Club, Kit } from '@/league/clubs';
import { PALETTES } from '@/shared/styles/palette';

import { deviceOf } from './devices';
import { inkBox, svg } from './render';

extend([a11y]);

const WHITE = PALETTES.dark.ink;
const BLACK = PALETTES.dark.page;

const OUTLINE =
  'M48 1C61 5.5 74 7.5 87 7.5Q90 7.5 90 10.5V45C90 68 73 85.5 48 95 23 85.5 6 68 6 45V10.5Q6 7.5 9 7.5C22 7.5 35 5.5 48 1Z';

/** The small cut gives up fine lines and shading for a larger code. Edges are depths from outside. */
const CUTS = {
  large: {
    keyline: 1.2,
    rim: 3.8,
    piping: 5,
    chief: 38,
    rule: 1.6,
    type: 23,
    room: 58,
    shade: 0.07,
  },
  small: { keyline: 2, rim: 4.4, piping: 5.7, chief: 41.3, rule: 0, type: 30, room: 66, shade: 0 },
};
export type Cut = keyof typeof CUTS;

/** The kit's second colour where it can be read on the first, otherwise white or black. */
export function codeColour({ primary, secondary }: Kit): string {
  return [secondary, WHITE].find((colour) => colord(colour).isReadable(primary)) ?? BLACK;
}

const darkerOf = ({ primary, secondary }: Kit) =>
  colord(primary).luminance() < colord(secondary).luminance() ? primary : secondary;

function lettering({ code, kit }: Club, cut: Cut): string {
  const { type, room, chief } = CUTS[cut];
  const text = `<text font-size="${type}" letter-spacing="0.6">${code}</text>`;
  const { x, width } = inkBox(text);
  const squeeze = Math.min(1, room / width);
  const place = `translate(48 ${chief - 5.3}) scale(${squeeze} 1) translate(${-x - width / 2})`;
  return `<g fill="${codeColour(kit)}" transform="${place}">${text}</g>`;
}

const edge = (depth: number, colour: string) =>
  `<path d="${OUTLINE}" fill="none" stroke="${colour}" stroke-width="${depth * 2}"/>`;

/**
 * The code has a plain chief to itself, so no pattern runs behind it. The edge is a white rim
 * inside a dark keyline: one of the two shows on any ground, the club's own colours included.
 */
export function drawShield(club: Club, cut: Cut): string {
  const { keyline, rim, piping, chief, rule, shade } = CUTS[cut];
  const { primary, secondary } = club.kit;
  const dark = darkerOf(club.kit);
  return svg(
    96,
    96,
    `<clipPath id="shield"><path d="${OUTLINE}"/></clipPath>
    <g clip-path="url(#shield)">
      <rect width="96" height="96" fill="${primary}"/>
      <g color="${secondary}" transform="translate(48 ${chief})">${deviceOf(club)}</g>
      <rect width="96" height="${chief + rule}" fill="${secondary}"/>
      <rect width="96" height="${chief}" fill="${primary}"/>
      <rect x="48" width="48" height="96" opacity="${shade}"/>
      ${lettering(club, cut)}
      ${edge(piping, dark)}${edge(rim, WHITE)}${edge(keyline, dark)}
    </g>`,
  );
}
