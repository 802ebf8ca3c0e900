import { Platform } from 'react-native';

/** Props that keep an off-screen view from screen readers and, in a browser, from the Tab key. */
export const outOfReach = (isHidden: boolean) => ({
  'aria-hidden': isHidden,
  ...(Platform.OS === 'web' && { inert: isHidden }),
});
