import { XML } from 'expo/config-plugins';

import {
  ANDROID_FRAMES,
  COLUMNS,
  COMMON_METRICS,
  SIZE_METRICS,
} from '@/features/widgets/services/metrics';
import { WIDGET_WORDING } from '@/features/widgets/services/wording';
import { CLUBS } from '@/league/clubs';
import { WIDGET_SIZES } from '@/shared/api/widgetBridge';
import { PALETTES, ZONE_COLOURS, type Palette } from '@/shared/styles/palette';

import type { Files } from '../writeFiles';
import { badgeImage, defaultCatalogue } from './bundled';
import { pickerPreview } from './pickerPreview';

const BAR_COLOURS = ['accent', ...Object.values(ZONE_COLOURS)];

/** `small`, `paddingY` gives `stramash_small_padding_y`. */
const resourceName = (...words: string[]) =>
  ['stramash', ...words]
    .join('_')
    .replace(/-|(?=[A-Z])/g, '_')
    .toLowerCase();

function items<Value>(
  values: Record<string, Value>,
  write: (value: Value) => string,
  ...prefix: string[]
) {
  return Object.entries(values).map(([key, value]) => ({
    $: { name: resourceName(...prefix, key) },
    _: write(value),
  }));
}

const alphaFirst = (hex: string) => `#${hex.slice(7)}${hex.slice(1, 7)}`;
const colours = (palette: Palette) =>
  XML.format({ resources: { color: items(palette, alphaFirst) } });

function lengthsAndWords(): string {
  // Text is in dp too: a widget can neither grow nor scroll, so large text would lose rows.
  const dp = (length: number) => `${length}dp`;
  const dimen = [
    ...items(COMMON_METRICS, dp),
    ...items(COLUMNS, ({ width }) => dp(width), 'column'),
    ...WIDGET_SIZES.flatMap((size) =>
      items({ ...SIZE_METRICS[size], ...ANDROID_FRAMES[size] }, dp, size),
    ),
  ];
  const string = [
    ...items(WIDGET_WORDING, String),
    ...items(COLUMNS, ({ title }) => title, 'column'),
  ];
  return XML.format({ resources: { dimen, string } });
}

const bar = (token: string) => `<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@color/${resourceName(token)}" />
  <corners android:radius="@dimen/${resourceName('barWidth')}" />
</shape>`;

/** Naming each drawable in code keeps it when a release build shrinks its resources. */
function drawableMap(name: string, keys: string[], drawableOf: (key: string) => string): string {
  const entries = keys.map((key) => `    "${key}" to R.drawable.${drawableOf(key)}`);
  return `internal val ${name}: Map<String, Int> = mapOf(\n${entries.join(',\n')}\n)\n`;
}

/** By path within modules/stramash-widgets/android/generated. */
export function androidFiles(feedUrl: string | null): Files {
  const badges = CLUBS.map(({ badgeAsset }) => badgeAsset);
  const files: Files = {
    'java/scot/stramash/widgets/Drawables.kt': [
      '// Written by prebuild (plugins/widgets). Edits are lost.',
      'package scot.stramash.widgets\n',
      drawableMap('BADGES', badges, String),
      drawableMap('BARS', BAR_COLOURS, (token) => resourceName('bar', token)),
    ].join('\n'),
    'res/raw/stramash_catalogue.json': JSON.stringify(defaultCatalogue(feedUrl)),
    'res/values/stramash_values.xml': lengthsAndWords(),
    'res/values/stramash_colours.xml': colours(PALETTES.light),
    'res/values-night/stramash_colours.xml': colours(PALETTES.dark),
  };
  for (const badge of badges) files[`res/drawable-nodpi/${badge}.png`] = badgeImage(badge);
  for (const token of BAR_COLOURS) {
    files[`res/drawable/${resourceName('bar', token)}.xml`] = bar(token);
  }
  for (const size of WIDGET_SIZES) {
    const file = `${resourceName('preview', size)}.png`;
    files[`res/drawable-xxhdpi/${file}`] = pickerPreview(size, PALETTES.light);
    files[`res/drawable-night-xxhdpi/${file}`] = pickerPreview(size, PALETTES.dark);
  }
  return files;
}
