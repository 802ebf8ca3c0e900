import { PALETTES } from '@/shared/styles/palette';

import { drawMark, drawTile } from './mark';
import { rasterise, svg, writeInProject } from './render';

/** Android shows only the middle 66 of an adaptive icon's 108 dp under every mask. */
const ADAPTIVE_SCALE = 0.6;
const CORNER = 22.5;

const IMAGES = {
  icon: { pixels: 1024, body: drawTile(0) },
  'adaptive-foreground': { pixels: 1024, body: drawMark(ADAPTIVE_SCALE) },
  'adaptive-monochrome': {
    pixels: 1024,
    body: drawMark(ADAPTIVE_SCALE, { trail: PALETTES.dark.ink }),
  },
  // Lime can't be seen on the light page, so there the mark keeps its ground.
  'splash-light': { pixels: 1024, body: drawTile(CORNER) },
  'splash-dark': { pixels: 1024, body: drawMark(1.3) },
  favicon: { pixels: 48, body: drawTile(CORNER, 1.15) },
  mark: { pixels: 216, body: drawTile(CORNER) },
};

export async function writeBrand(): Promise<void> {
  for (const [name, { pixels, body }] of Object.entries(IMAGES)) {
    const image = rasterise(svg(100, 100, body), pixels);
    // The App Store refuses an icon with an alpha channel, even an unused one.
    const png = name === 'icon' ? image.removeAlpha().png() : image.png({ palette: true });
    await writeInProject(`assets/brand/${name}.png`, await png.toBuffer());
  }
}
