import type { ZoneKind } from '../../league/zones';

const dark = {
  page: '#0F0F13',
  card: '#1C1C22',
  raised: '#2A2A35',
  line: '#2A2A35',
  bar: '#09090C',
  scrim: '#00000099',
  ink: '#FFFFFF',
  muted: '#A1A1AA',
  lime: '#C4F135',
  onlime: '#0F0F13',
  accent: '#C4F135',
  'accent-tint': '#C4F1351F',
  cyan: '#00B4D8',
  'cyan-tint': '#00B4D81F',
  win: '#32D74B',
  'win-tint': '#32D74B1F',
  warn: '#FFD60A',
  'warn-tint': '#FFD60A1A',
  'warn-line': '#FFD60A4D',
  loss: '#FF6B61',
  'loss-tint': '#FF453A21',
  'zone-top': '#C4F135',
  'zone-up': '#00B4D8',
  'zone-risk': '#FF9F0A',
  'zone-down': '#FF453A',
};

export type ColourToken = keyof typeof dark;
export type Palette = Record<ColourToken, string>;

// Lime on white is 1.3:1, so here it is only ever a fill, and accent text is olive.
const light: Palette = {
  page: '#F4F5F0',
  card: '#FFFFFF',
  raised: '#E6E9DF',
  line: '#DFE2D8',
  bar: '#FFFFFF',
  scrim: '#00000099',
  ink: '#121217',
  muted: '#585863',
  lime: '#C4F135',
  onlime: '#0F0F13',
  accent: '#4D6B00',
  'accent-tint': '#A9DC0F33',
  cyan: '#00677D',
  'cyan-tint': '#00B4D81F',
  win: '#116B28',
  'win-tint': '#32D74B24',
  warn: '#755200',
  'warn-tint': '#FFC80A2E',
  'warn-line': '#C2910066',
  loss: '#B41F16',
  'loss-tint': '#FF453A1C',
  'zone-top': '#6F9A00',
  'zone-up': '#0096B5',
  'zone-risk': '#DB7C00',
  'zone-down': '#E0301F',
};

/** Every colour of the app and its widgets, as #RRGGBB or #RRGGBBAA. */
export const PALETTES = { dark, light };
export type ColourScheme = keyof typeof PALETTES;

export const ZONE_COLOURS: Record<ZoneKind, ColourToken> = {
  top: 'zone-top',
  promotionPlayoff: 'zone-up',
  relegationPlayoff: 'zone-risk',
  relegated: 'zone-down',
};
