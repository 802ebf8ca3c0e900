import { parseArgs } from 'node:util';

import { buildWeb } from '../browser/expoExport';
import { startRig } from '../browser/rig';
import { writeReadmePicture } from './readmePicture';
import { SCENES } from './scenes';
import { stageScene } from './stageScene';

const HEIGHTS: Record<string, number> = { 320: 568, 390: 844, 430: 932 };

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['320', '390', '768'] },
    readme: { type: 'boolean' },
  },
});

const wanted = Object.entries(SCENES).filter(
  ([name]) => positionals.length === 0 || positionals.some((prefix) => name.startsWith(prefix)),
);

async function shootAll(width: string, colorScheme: 'dark' | 'light') {
  const rig = await startRig();
  for (const [name, scene] of wanted) {
    const viewport = { width: Number(width), height: scene.height ?? HEIGHTS[width] ?? 1024 };
    const page = await rig.newPhone({ viewport, colorScheme, deviceScaleFactor: 2 });

    await stageScene(scene, page, rig.feed);

    await page.screenshot({ path: `shots/${width}/${name}-${colorScheme}.png` });
    await page.close();
  }
  await rig.close();
}

async function main() {
  buildWeb();
  for (const width of values.width)
    await Promise.all([shootAll(width, 'dark'), shootAll(width, 'light')]);
  if (values.readme) await writeReadmePicture();
  console.log(`Wrote ${wanted.length * values.width.length * 2} pictures to shots/`);
}

void main();
