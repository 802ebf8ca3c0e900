import { useWindowDimensions } from 'react-native';

export const MAX_APP_WIDTH = 480;
export const MAX_FONT_SCALE = 2;

/** How much room there is for figures, given the screen and the fan's text size. */
export function useRoom() {
  const window = useWindowDimensions();
  const appWidth = Math.min(window.width, MAX_APP_WIDTH);
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  return {
    appWidth,
    fontScale,
    gutter: appWidth < 360 ? 8 : 16,
    isNarrow: appWidth / fontScale < 385,
    /** A name and its figures no longer fit on one line. */
    isStacked: appWidth / fontScale < 310,
  };
}
