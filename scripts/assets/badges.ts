import { CLUBS, type Club } from '@/league/clubs';

import { rasterise, writeInProject } from './render';
import { drawShield, type Cut } from './shield';

const PIXELS: Record<Cut, number> = { large: 288, small: 72 };

export const badgePath = ({ badgeAsset }: Club, cut: Cut) =>
  `assets/badges/${cut === 'small' ? 'small/' : ''}${badgeAsset}.png`;

export function badgeImage(club: Club, cut: Cut): Promise<Buffer> {
  return rasterise(drawShield(club, cut), PIXELS[cut])
    .png({ palette: true, quality: 80, dither: 0, effort: 10, compressionLevel: 9 })
    .toBuffer();
}

function badgeModule(): string {
  const entries = CLUBS.map(
    (club) => `  ${club.badgeAsset}: {
    small: require('../../../${badgePath(club, 'small')}'),
    large: require('../../../${badgePath(club, 'large')}'),
  },`,
  );
  return `// Written by \`npm run assets\`.

/** By \`badgeAsset\`. The small image is drawn for 14–24 pt, the large for up to 96 pt. */
export const BADGES: Record<string, { small: number; large: number }> = {
${entries.join('\n')}
};
`;
}

export async function writeBadges(): Promise<void> {
  const images = CLUBS.flatMap((club) =>
    (['large', 'small'] as const).map(async (cut) =>
      writeInProject(badgePath(club, cut), await badgeImage(club, cut)),
    ),
  );
  await Promise.all([...images, writeInProject('src/shared/assets/badges.ts', badgeModule())]);
}
