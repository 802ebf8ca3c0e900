import {
  COLUMNS,
  COMMON_METRICS,
  FIGURES_SHOWN,
  SIZE_METRICS,
} from '@/features/widgets/services/metrics';
import { WIDGET_WORDING } from '@/features/widgets/services/wording';
import { CLUBS } from '@/league/clubs';
import { WIDGET_SIZES, type WidgetSize } from '@/shared/api/widgetBridge';
import { PALETTES, type ColourToken } from '@/shared/styles/palette';

import { APP_GROUP } from '../identity';
import type { Files } from '../writeFiles';
import { badgeImage, defaultCatalogue, openingTable } from './bundled';

const NOTICE = '// Written by prebuild (plugins/widgets). Edits are lost.';
const ASSETS = 'Generated/Assets.xcassets';
const TOKENS = Object.keys(PALETTES.dark) as ColourToken[];

const contents = (fields: object) =>
  JSON.stringify({ ...fields, info: { author: 'xcode', version: 1 } });

function colour(hex: string) {
  const [red, green, blue, alpha = '1.000'] = [...Buffer.from(hex.slice(1), 'hex')].map((byte) =>
    (byte / 255).toFixed(3),
  );
  const components = { red, green, blue, alpha };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function assetCatalogue(): Files {
  const files: Files = { [`${ASSETS}/Contents.json`]: contents({}) };
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  for (const token of TOKENS) {
    files[`${ASSETS}/palette-${token}.colorset/Contents.json`] = contents({
      colors: [colour(PALETTES.light[token]), { appearances, ...colour(PALETTES.dark[token]) }],
    });
  }
  for (const { badgeAsset } of CLUBS) {
    const filename = `${badgeAsset}.png`;
    files[`${ASSETS}/${badgeAsset}.imageset/${filename}`] = badgeImage(badgeAsset);
    files[`${ASSETS}/${badgeAsset}.imageset/Contents.json`] = contents({
      images: [{ idiom: 'universal', filename }],
    });
  }
  return files;
}

const declaration = (heading: string, members: string[]) =>
  [`${heading} {`, ...members.map((member) => `  static ${member}`), '}\n'].join('\n');

function sizeMetrics(size: WidgetSize): string {
  const lengths = Object.entries(SIZE_METRICS[size]).map(([name, value]) => `${name}: ${value}`);
  const columns = FIGURES_SHOWN[size].map((figure) => {
    const { title, width } = COLUMNS[figure];
    return `FigureColumn(figure: \\ResolvedRow.${figure}, title: "${title}", width: ${width})`;
  });
  return `let ${size} = SizeMetrics(${lengths.join(', ')}, columns: [${columns.join(', ')}])`;
}

const camelCase = (token: string) =>
  token.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

function swiftValues(): string {
  return [
    NOTICE,
    'import SwiftUI\n',
    declaration(
      'enum Metrics',
      Object.entries(COMMON_METRICS).map(([name, value]) => `let ${name}: CGFloat = ${value}`),
    ),
    declaration('extension SizeMetrics', WIDGET_SIZES.map(sizeMetrics)),
    declaration('enum Palette', [
      'func named(_ token: String) -> Color { Color("palette-" + token) }',
      ...TOKENS.map((token) => `let ${camelCase(token)}: Color = Palette.named("${token}")`),
    ]),
    declaration(
      'enum Wording',
      Object.entries(WIDGET_WORDING).map(([name, text]) => `let ${name} = ${JSON.stringify(text)}`),
    ),
  ].join('\n');
}

/** By path within targets/widget. */
export function iosFiles(feedUrl: string | null): Files {
  const appGroup = declaration('enum AppGroup', [`let id = "${APP_GROUP}"`]);
  return {
    '_shared/AppGroup.swift': `${NOTICE}\n${appGroup}`,
    '_shared/DefaultCatalogue.json': JSON.stringify(defaultCatalogue(feedUrl)),
    'Generated/OpeningTable.json': JSON.stringify(openingTable()),
    'Generated/Values.swift': swiftValues(),
    ...assetCatalogue(),
  };
}
