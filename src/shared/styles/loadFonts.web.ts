import { Asset } from 'expo-asset';

const FONTS: Record<string, number> = {
  'Inter-Regular': require('../../../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../../assets/fonts/Inter-Bold.ttf'),
  'Inter-ExtraBold': require('../../../assets/fonts/Inter-ExtraBold.ttf'),
  Ionicons: require('../../../assets/fonts/Ionicons.ttf'),
};

export function loadFonts(): void {
  for (const [family, file] of Object.entries(FONTS)) {
    const face = new FontFace(family, `url(${Asset.fromModule(file).uri})`);
    document.fonts.add(face);
    face.load().catch(console.warn);
  }
}
