import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SRC = join(__dirname, '../../../src');
const UTILITY = /^-?([a-z]+:)?[a-z]+(-[\w.%[\]-]+)+$/;

// prettier-ignore
const LENGTHS = {
  p: 'padding', px: 'paddingInline', py: 'paddingBlock',
  pt: 'paddingTop', pr: 'paddingRight', pb: 'paddingBottom', pl: 'paddingLeft',
  m: 'margin', mx: 'marginInline', my: 'marginBlock',
  mt: 'marginTop', mr: 'marginRight', mb: 'marginBottom', ml: 'marginLeft',
  w: 'width', 'min-w': 'minWidth', 'max-w': 'maxWidth', size: 'width height',
  h: 'height', 'min-h': 'minHeight', 'max-h': 'maxHeight',
  gap: 'gap', 'gap-x': 'columnGap', 'gap-y': 'rowGap', tracking: 'letterSpacing',
  inset: 'inset', top: 'top', right: 'right', bottom: 'bottom', left: 'left',
};
const SIDES = { t: 'Top', r: 'Right', b: 'Bottom', l: 'Left' };
const RADII = { sm: 8, md: 12, lg: 16, xl: 24, sheet: 32, pill: 999 };
const COLOURS = { bg: 'backgroundColor', text: 'color', border: 'borderColor' };
const FONTS = { regular: 'Regular', semibold: 'SemiBold', bold: 'Bold', extrabold: 'ExtraBold' };
// prettier-ignore
const TYPE = {
  xs: [12, 16], sm: [14, 20], md: [16, 22], lg: [18, 24], xl: [24, 30], title: [28, 34], hero: [32, 38],
};
const ALIGNMENTS = { start: 'flex-start', end: 'flex-end', between: 'space-between' };
const ALIGNED = { items: 'alignItems', justify: 'justifyContent', self: 'alignSelf' };

const KEYWORDS = {
  absolute: { position: 'absolute' },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  'shrink-0': { flexShrink: 0 },
  'flex-1': { flexGrow: 1, flexShrink: 1, flexBasis: '0%' },
  'flex-row': { flexDirection: 'row' },
  'flex-row-reverse': { flexDirection: 'row-reverse' },
  'flex-wrap': { flexWrap: 'wrap' },
  'font-icon': { fontFamily: 'Ionicons' },
  'overflow-hidden': { overflow: 'hidden' },
  'pointer-events-none': { pointerEvents: 'none' },
  'text-center': { textAlign: 'center' },
  'text-right': { textAlign: 'right' },
};

function lengthOf(value) {
  if (!value.startsWith('[')) return { px: 1, full: '100%', auto: 'auto' }[value] ?? value * 4;
  return value.endsWith('%]') ? value.slice(1, -1) : parseFloat(value.slice(1));
}

const each = (keys, value) => Object.fromEntries(keys.split(' ').map((key) => [key, value]));
const anyOf = (table) => `(${Object.keys(table).join('|')})`;

/** The style that a class stands for, worked out without the compiler. */
export function meaningOf(name, palette) {
  const rules = {
    [`(-?)${anyOf(LENGTHS)}-([\\d.]+|px|full|auto|\\[.+\\])`]: (minus, kind, value) =>
      each(LENGTHS[kind], minus ? -lengthOf(value) : lengthOf(value)),
    [`${anyOf(COLOURS)}-${anyOf(palette)}`]: (kind, token) => each(COLOURS[kind], palette[token]),
    [`${anyOf(ALIGNED)}-(\\w+)`]: (kind, to) => each(ALIGNED[kind], ALIGNMENTS[to] ?? to),
    'border(?:-([trbl]))?(?:-(\\d))?': (side, width = 1) => ({
      [`border${SIDES[side] ?? ''}Width`]: Number(width),
      [`border${SIDES[side] ?? ''}Style`]: 'solid',
    }),
    'rounded-(\\w+)': (size) => ({ borderRadius: RADII[size] }),
    'rounded-([tb])-(\\w+)': (side, size) =>
      each(`border${SIDES[side]}LeftRadius border${SIDES[side]}RightRadius`, RADII[size]),
    'font-(\\w+)': (weight) => ({ fontFamily: `Inter-${FONTS[weight]}` }),
    [`type-${anyOf(TYPE)}`]: (size) => ({ fontSize: TYPE[size][0], lineHeight: TYPE[size][1] }),
    'opacity-(\\d+)': (percent) => ({ opacity: percent / 100 }),
  };
  if (name in KEYWORDS) return KEYWORDS[name];
  for (const [pattern, meaning] of Object.entries(rules)) {
    const match = name.match(`^${pattern}$`);
    if (match) return meaning(...match.slice(1));
  }
  return 'a style listed in test/support/phone/classes.ts';
}

/** Every word in the strings of phone code that holds a class, be it one that we know or not. */
export function classesInSource(palette) {
  const isKnown = (word) => typeof meaningOf(word, palette) === 'object';
  const words = readdirSync(SRC, { recursive: true })
    .filter((file) => /(?<!\.web)\.tsx?$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(join(SRC, file), 'utf8').match(/(?<=['"`}])[^'"`{}$\n]+(?=['"`$])/g) ?? [],
    )
    .map((text) => text.split(' ').filter((word) => UTILITY.test(word) || isKnown(word)))
    .filter((list) => list.some(isKnown));
  return [...new Set(words.flat())];
}
