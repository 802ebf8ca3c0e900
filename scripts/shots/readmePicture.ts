import sharp from 'sharp';

const SCENES = ['tables-dark', 'predictor-dark', 'team-light', 'stats-dark', 'widgets-light'];
const SCREEN = { left: 0, top: 0, width: 780, height: 1688 };
const GAP = 32;

/** Puts the first screenful of a few 390-wide shots side by side. */
export async function writeReadmePicture(): Promise<void> {
  const step = SCREEN.width + GAP;
  const screens = await Promise.all(
    SCENES.map(async (scene, index) => ({
      input: await sharp(`shots/390/${scene}.png`).extract(SCREEN).toBuffer(),
      left: index * step,
      top: 0,
    })),
  );
  const canvas = { width: SCENES.length * step - GAP, height: SCREEN.height };
  await sharp({ create: { ...canvas, channels: 4, background: 'transparent' } })
    .composite(screens)
    .webp()
    .toFile('docs/screens.webp');
}
