import { readFileSync, statSync } from 'node:fs';

import { colord } from 'colord';
import sharp from 'sharp';

import { badgePath } from '../../../scripts/assets/badges';
import { deviceOf } from '../../../scripts/assets/devices';
import { codeColour } from '../../../scripts/assets/shield';
import { CLUBS } from '@/league/clubs';
import { DIVISION_IDS } from '@/league/types';

test.each([
  ['large', 288],
  ['small', 72],
])('the app has every %s badge, %i px square', async (cut, pixels) => {
  const required = readFileSync('src/shared/assets/badges.ts', 'utf8');
  for (const club of CLUBS) {
    const path = badgePath(club, cut);
    expect(required).toContain(path);
    expect(await sharp(path).metadata()).toMatchObject({
      width: pixels,
      height: pixels,
      hasAlpha: true,
    });
  }
});

test('all the badges weigh under 250 KB', () => {
  const paths = CLUBS.flatMap((club) => [badgePath(club, 'large'), badgePath(club, 'small')]);
  expect(paths.reduce((bytes, path) => bytes + statSync(path).size, 0)).toBeLessThan(250_000);
});

test('every code keeps 4.5:1 on its kit', () => {
  expect(CLUBS.filter(({ kit }) => colord(codeColour(kit)).contrast(kit.primary) < 4.5)).toEqual(
    [],
  );
});

test.each(DIVISION_IDS)('no two plain kits in %s share a trim', (id) => {
  const plain = CLUBS.filter((club) => club.divisionId === id && club.kit.pattern === 'plain');
  expect(new Set(plain.map(deviceOf)).size).toBe(plain.length);
});

test('a new plain kit is told where to choose its trim', () => {
  const club = { id: 'brora', name: 'Brora Rangers', kit: { pattern: 'plain' } };
  expect(() => deviceOf(club)).toThrow(/Brora Rangers.*devices\.ts/);
});
