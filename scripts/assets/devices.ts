import type { KitPattern } from '@/league/clubFacts';
import type { Club } from '@/league/clubs';

// A device fills the shield below its code. Its origin is that field's top centre; the field is
// about 76 wide and 52 deep, and narrows to a point.

const shape = (path: string) => `<path d="${path}" fill="currentColor"/>`;
const line = (path: string, width: number) =>
  `<path d="${path}" fill="none" stroke="currentColor" stroke-width="${width}"/>`;
const across = (ys: number[], width: number) => line(ys.map((y) => `M-48 ${y}H48`).join(''), width);
const down = (xs: number[], width: number) => line(xs.map((x) => `M${x} 0V64`).join(''), width);
const squares = (xs: number[], y: number) => shape(xs.map((x) => `M${x} ${y}h15v15h-15z`).join(''));
const wave = (y: number) => line(`M-52.5 ${y}q7.5 7 15 0${'t15 0'.repeat(6)}`, 6.5);

const KIT_PATTERNS: Record<Exclude<KitPattern, 'plain'>, string> = {
  hoops: across([5.25, 26.25, 47.25], 10.5),
  'thin-hoops': across([2.25, 11.25, 20.25, 29.25, 38.25, 47.25], 4.5),
  stripes: down([-22, 0, 22], 11),
  sleeves: shape('M-48 0H-25Q-15 24-22 64H-48ZM48 0H25Q15 24 22 64H48Z'),
  band: across([19], 17),
  diamond: line('M-40-7 0 29 40-7', 13),
};

const TRIMS = {
  battlements: line('M-48 26H-22V15H-7.5V26H7.5V15H22V26H48', 7.5),
  chequers: squares([-37.5, -7.5, 22.5], 0) + squares([-22.5, 7.5], 15) + squares([-7.5], 30),
  chevron: line('M-40 49 0 16 40 49', 12),
  lozenges: shape([-20, 0, 20].map((x) => `M${x} 6l10 14-10 14-10-14z`).join('')),
  pale: down([0], 17) + down([-14, 14], 3.5),
  peaks: shape('M-48 44-19 17-10 26 6 10 48 52V64H-48Z'),
  quarters: shape('M0 0H48V23H-48V64H0Z'),
  rays: shape('M0 56-36 0H-20ZM0 56-7 0H7ZM0 56 20 0H36Z'),
  saltire: line('M-42-5 42 51M42-5-42 51', 9),
  sash: line('M36-7-34 49', 15),
  star: shape(
    'M0 6 4.7 17.5 17.1 18.4 7.6 26.5 10.6 38.6 0 32-10.6 38.6-7.6 26.5-17.1 18.4-4.7 17.5Z',
  ),
  waves: wave(15) + wave(30),
};

/** No two plain kits share a trim within a division, nor within a colour, since clubs move. */
const TRIM_OF: Record<string, keyof typeof TRIMS> = {
  aberdeen: 'waves',
  dundee: 'sash',
  'dundee-united': 'quarters',
  falkirk: 'lozenges',
  hearts: 'battlements',
  rangers: 'chevron',
  'st-johnstone': 'saltire',

  arbroath: 'waves',
  'ayr-united': 'sash',
  livingston: 'chevron',
  'raith-rovers': 'star',
  stenhousemuir: 'quarters',

  'cove-rangers': 'waves',
  'east-kilbride': 'lozenges',
  montrose: 'quarters',
  peterhead: 'pale',
  'queen-of-the-south': 'chequers',
  'ross-county': 'peaks',

  clyde: 'chequers',
  dumbarton: 'peaks',
  'edinburgh-city': 'battlements',
  'forfar-athletic': 'sash',
  'kelty-hearts': 'star',
  spartans: 'chevron',
  'stirling-albion': 'saltire',
  stranraer: 'rays',
};

/** The kit's own pattern, or for a plain kit the trim that tells it from its neighbours. */
export function deviceOf({ id, name, kit }: Club): string {
  if (kit.pattern !== 'plain') return KIT_PATTERNS[kit.pattern];
  const trim = TRIM_OF[id];
  if (!trim)
    throw new Error(`${name} has a plain kit: give it a trim in scripts/assets/devices.ts`);
  return TRIMS[trim];
}
