import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

const ROOT = join(__dirname, '../..');

// With no system fonts, every machine draws the same pixels.
const font = {
  fontFiles: [require.resolve('@expo-google-fonts/inter/900Black/Inter_900Black.ttf')],
  loadSystemFonts: false,
  defaultFontFamily: 'Inter',
};

export function svg(width: number, height: number, body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

export function rasterise(drawing: string, pixelsWide: number) {
  const image = new Resvg(drawing, { font, fitTo: { mode: 'width', value: pixelsWide } });
  return sharp(image.render().asPng());
}

/** The box around what a fragment of SVG paints, in its own units. */
export function inkBox(body: string) {
  const box = new Resvg(svg(1, 1, body), { font }).getBBox();
  if (!box) throw new Error(`Nothing is drawn by ${body}`);
  return box;
}

export async function writeInProject(path: string, content: string | Buffer): Promise<void> {
  const file = join(ROOT, path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}
