import { CLUBS, type Club } from '@/league/clubs';
import { DIVISION_IDS } from '@/league/types';
import { PALETTES } from '@/shared/styles/palette';

import { badgeImage } from './badges';
import { rasterise, svg, writeInProject } from './render';

const CELL = { width: 112, height: 144 };
const COLUMNS = 12;
const PIXELS_PER_POINT = 2;

const GROUNDS: Record<string, (club: Club) => string> = {
  dark: () => PALETTES.dark.card,
  light: () => PALETTES.light.card,
  kit: (club) => club.kit.primary,
};

const picture = (png: Buffer, x: number, y: number, size: number) =>
  `<image x="${x}" y="${y}" width="${size}" height="${size}" href="data:image/png;base64,${png.toString('base64')}"/>`;

async function cellsOf(club: Club): Promise<string[]> {
  const [large, small] = await Promise.all([badgeImage(club, 'large'), badgeImage(club, 'small')]);
  const column = CLUBS.filter(({ divisionId }) => divisionId === club.divisionId).indexOf(club);
  return Object.values(GROUNDS).map((groundOf, block) => {
    const row = block * DIVISION_IDS.length + DIVISION_IDS.indexOf(club.divisionId);
    return `<g transform="translate(${column * CELL.width} ${row * CELL.height})">
      <rect width="${CELL.width}" height="${CELL.height}" fill="${groundOf(club)}"/>
      ${picture(large, 8, 10, 96)}${picture(small, 32, 117, 14)}${picture(small, 56, 112, 24)}
    </g>`;
  });
}

/** Every badge at 96, 14 and 24 pt, a division to a row: on each theme, then on its own colour. */
export async function writeContactSheet(): Promise<void> {
  const cells = await Promise.all(CLUBS.map(cellsOf));
  const width = COLUMNS * CELL.width;
  const height = Object.keys(GROUNDS).length * DIVISION_IDS.length * CELL.height;
  const sheet = rasterise(svg(width, height, cells.flat().join('')), width * PIXELS_PER_POINT);
  await writeInProject('shots/badges.png', await sheet.png().toBuffer());
}
