import { PALETTES } from '@/shared/styles/palette';

const { lime, page, ink, raised } = PALETTES.dark;

// The drawing is 100 units square. The mark is centred on it, and within 47 units of its centre.

const TRAIL =
  'M-33 32 7 13.5-24 2.5A7.6 7.6 0 0 1-25-11.5L9.5-29.5A15.8 15.8 0 0 0 12.5-11L0-6.5 27 3A8.2 8.2 0 0 1 26.2 18.7Z';

const fiveTimes = (part: string) =>
  [0, 72, 144, 216, 288].map((angle) => `<g transform="rotate(${angle})">${part}</g>`).join('');

const PANEL = 'M0-4.6 4.37-1.42 2.7 3.72H-2.7L-4.37-1.42Z';

/** The panels are holes, so the ball survives Android's one-colour icon. */
const BALL = `
  <mask id="panels">
    <circle r="13" fill="white"/>
    <path d="${PANEL}"/>
    ${fiveTimes(`<path d="M0-4V-9" stroke="black" stroke-width="0.9"/>
      <path d="${PANEL}" transform="translate(0 -12.4) rotate(180)"/>`)}
    <circle r="12.2" fill="none" stroke="white" stroke-width="1.6"/>
  </mask>
  <circle r="12.6" fill="${ink}" mask="url(#panels)"/>`;

/** A stramash: the ball ricochets twice on its way into the top corner, and its path is an S. */
export const drawMark = (scale: number, { trail = lime, panels = 'none' } = {}) => `
  <g transform="translate(50 50) scale(${scale})">
    <path d="${TRAIL}" fill="${trail}"/>
    <g transform="translate(23.5 -22.3) rotate(14)"><circle r="12" fill="${panels}"/>${BALL}</g>
  </g>`;

const cords = Array.from({ length: 17 }, (_, index) => index * 12.5)
  .map((x) => `M${x - 100} 0l100 100M${x} 0l-100 100`)
  .join('');

/** The mark on a goal net. A rounded tile gets a hairline, or the dark page would swallow it. */
export const drawTile = (cornerRadius: number, scale = 1) => `
  <clipPath id="tile"><rect width="100" height="100" rx="${cornerRadius}"/></clipPath>
  <radialGradient id="net" gradientUnits="userSpaceOnUse" cx="74" cy="28" r="85">
    <stop offset="0.3" stop-color="${raised}"/>
    <stop offset="1" stop-color="${page}"/>
  </radialGradient>
  <g clip-path="url(#tile)">
    <rect width="100" height="100" fill="${page}"/>
    <path d="${cords}" stroke="url(#net)" stroke-width="0.9"/>
    <rect width="100" height="100" rx="${cornerRadius}"
      fill="none" stroke="${raised}" stroke-width="${cornerRadius > 0 ? 2.4 : 0}"/>
  </g>
  ${drawMark(scale, { panels: page })}`;
