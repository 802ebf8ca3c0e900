import { PALETTES } from '@/shared/styles/palette';

import { rasterise, svg, writeInProject } from './render';

const { lime, page, ink } = PALETTES.dark;

/** A ball's path as it ricochets about a goalmouth, which spells an S. Centred on the origin. */
const scramble = (trail: string, ball: string, scale: number) => `
  <g transform="translate(50 50) scale(${scale})">
    <path d="M-24 28 21 13-21-9 6-18" fill="none" stroke="${trail}" stroke-width="13" stroke-linejoin="round"/>
    <circle cx="20" cy="-22.5" r="10" fill="${ball}"/>
  </g>`;

const tile = (radius: number, scale = 1) =>
  `<rect width="100" height="100" rx="${radius}" fill="${page}"/>${scramble(lime, ink, scale)}`;

const IMAGES = {
  icon: { pixels: 1024, body: tile(0) },
  'adaptive-foreground': { pixels: 1024, body: scramble(lime, ink, 0.66) },
  'adaptive-monochrome': { pixels: 1024, body: scramble(ink, ink, 0.66) },
  'splash-light': { pixels: 1024, body: tile(22.5) },
  'splash-dark': { pixels: 1024, body: scramble(lime, ink, 1) },
  favicon: { pixels: 48, body: tile(22.5, 1.2) },
  mark: { pixels: 216, body: tile(22.5) },
};

export async function writeBrand(): Promise<void> {
  for (const [name, { pixels, body }] of Object.entries(IMAGES)) {
    const image = rasterise(svg(100, 100, body), pixels);
    // The App Store refuses an icon with an alpha channel, even an unused one.
    const png = name === 'icon' ? image.removeAlpha().png() : image.png({ palette: true });
    await writeInProject(`assets/brand/${name}.png`, await png.toBuffer());
  }
}
