import { Resvg } from '@resvg/resvg-js';

import { resolveWidget, type ResolvedRow } from '@/features/widgets/services/lookup';
import {
  COLUMNS,
  COMMON_METRICS,
  FIGURES_SHOWN,
  SIZE_METRICS,
  type Figure,
} from '@/features/widgets/services/metrics';
import type { WidgetSize } from '@/shared/api/widgetBridge';
import type { ColourToken, Palette } from '@/shared/styles/palette';

import { inRepository } from '../paths';
import { badgeImage, defaultCatalogue, openingTable } from './bundled';

/** Pickers draw cells squarer than a home screen does. */
const FRAMES = { small: [150, 160], medium: [310, 170], large: [310, 350] } as const;
const XXHDPI = 3;

const { barHeight, barWidth, captionHeight, captionSize, gap, paddingX, textSize } = COMMON_METRICS;
const LEFT = paddingX + COMMON_METRICS.inset;

// Each of these is placed by its left edge and its middle.

const box = (x: number, y: number, width: number, height: number, fill: ColourToken, radius = 0) =>
  `<rect x="${x}" y="${y - height / 2}" width="${width}" height="${height}" rx="${radius}" class="${fill}"/>`;

const bar = (x: number, y: number, fill: ColourToken) =>
  box(x, y, barWidth, barHeight, fill, barWidth / 2);

const badge = (x: number, y: number, side: number, key: string) =>
  `<image x="${x}" y="${y - side / 2}" width="${side}" height="${side}" href="data:image/png;base64,${badgeImage(key).toString('base64')}"/>`;

const text = (x: number, y: number, size: number, classes: string, words: string | number) =>
  `<text x="${x}" y="${y}" dominant-baseline="central" font-size="${size}" class="${classes}"><![CDATA[${words}]]></text>`;

/** Calls `draw` with each column's right edge. */
function columns(size: WidgetSize, draw: (x: number, figure: Figure) => string): string[] {
  return FIGURES_SHOWN[size].map((figure, index, figures) => {
    const after = figures.slice(index + 1).reduce((sum, next) => sum + COLUMNS[next].width, 0);
    return draw(FRAMES[size][0] - LEFT - after, figure);
  });
}

function drawRow(size: WidgetSize, row: ResolvedRow, y: number, height: number): string[] {
  const { badgeSize } = SIZE_METRICS[size];
  const [width] = FRAMES[size];
  const weight = row.marked ? 'bold' : '';
  const badgeX = size === 'small' ? LEFT : LEFT + COMMON_METRICS.positionWidth + gap;
  const nameX = badgeX + badgeSize + gap;
  const words =
    size === 'small'
      ? [
          text(nameX, y - captionSize * 0.6, textSize, `ink ${weight}`, row.name),
          text(nameX, y + textSize * 0.6, captionSize, 'muted', row.summary),
        ]
      : [
          text(badgeX - gap, y, textSize, `muted end ${weight}`, row.position),
          text(nameX, y, textSize, `ink ${weight}`, row.name),
        ];
  const { rowRadius } = COMMON_METRICS;
  return [
    row.marked ? box(paddingX, y, width - 2 * paddingX, height, 'accent-tint', rowRadius) : '',
    row.zone ? bar(paddingX, y, row.zone.colour) : '',
    row.splitLineBelow ? box(LEFT, y + height / 2, width - 2 * LEFT, 0.5, 'muted') : '',
    row.badge ? badge(badgeX, y, badgeSize, row.badge) : '',
    ...words,
    ...columns(size, (x, figure) =>
      text(x, y, textSize, figure === 'points' ? 'ink bold end' : 'muted end', row.figures[figure]),
    ),
  ];
}

function drawWidget(size: WidgetSize): string[] {
  const snapshot = openingTable();
  const options = { clubId: snapshot.rows[0]?.clubId };
  const snapshots = { [snapshot.divisionId]: snapshot };
  const { title, table } = resolveWidget(defaultCatalogue(null), snapshots, size, options, 0);
  const rows = table?.rows ?? [];

  const [width, height] = FRAMES[size];
  const { paddingY, headerHeight, titleSize } = SIZE_METRICS[size];
  const titleY = paddingY + headerHeight / 2;
  const top = paddingY + headerHeight + (size === 'large' ? captionHeight : 0);
  const captionY = size === 'large' ? top - captionHeight / 2 : titleY;
  const rowHeight = (height - paddingY - top) / rows.length;
  return [
    box(0, height / 2, width, height, 'card', COMMON_METRICS.cornerRadius),
    bar(LEFT, titleY, 'accent'),
    text(LEFT + barWidth + gap, titleY, titleSize, 'ink bold', title),
    ...columns(size, (x, figure) =>
      text(x, captionY, captionSize, 'muted end', COLUMNS[figure].title),
    ),
    ...rows.flatMap((row, index) => drawRow(size, row, top + (index + 0.5) * rowHeight, rowHeight)),
  ];
}

/** A PNG of a widget for Android's picker, which can't ask the app to draw one. */
export function pickerPreview(size: WidgetSize, palette: Palette): Buffer {
  const [width, height] = FRAMES[size];
  const fills = Object.entries(palette).map(([token, hex]) => `.${token} { fill: ${hex} }`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Inter">
    <style>.bold { font-weight: 700 } .end { text-anchor: end } ${fills.join(' ')}</style>
    ${drawWidget(size).join('')}
  </svg>`;
  const fontFiles = ['Regular', 'Bold'].map((cut) => inRepository(`assets/fonts/Inter-${cut}.ttf`));
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: XXHDPI },
    font: { fontFiles, loadSystemFonts: false },
  });
  return image.render().asPng();
}
