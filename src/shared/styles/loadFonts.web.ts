import { FontDisplay, loadAsync } from 'expo-font';

const text = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** Nothing waits for the fonts: text shows in the fallback until they arrive. */
export function loadFonts(): void {
  loadAsync({
    'Inter-Regular': text(require('../../../assets/fonts/Inter-Regular.ttf')),
    'Inter-SemiBold': text(require('../../../assets/fonts/Inter-SemiBold.ttf')),
    'Inter-Bold': text(require('../../../assets/fonts/Inter-Bold.ttf')),
    'Inter-ExtraBold': text(require('../../../assets/fonts/Inter-ExtraBold.ttf')),
    Ionicons: require('../../../assets/fonts/Ionicons.ttf'),
  }).catch(console.warn);
}
