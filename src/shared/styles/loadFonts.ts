/** Phones have nothing to load: the expo-font plugin embeds the fonts at build time. */
export function loadFonts(): void {}
