import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const INTER = 'node_modules/@expo-google-fonts/inter';
const VECTOR_ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const INTER_WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700, ExtraBold: 800 };

const ICON_NAMES = `add alert-circle arrow-back calendar-outline checkmark checkmark-circle
  chevron-back chevron-down chevron-forward close cloud-offline-outline color-palette-outline
  flag-outline football-outline git-branch git-branch-outline grid-outline home-outline
  hourglass-outline information-circle-outline list-outline lock-closed-outline
  podium-outline pulse-outline refresh remove-circle-outline server-outline
  shield-checkmark-outline shield-outline speedometer-outline star star-outline stats-chart
  stats-chart-outline settings settings-outline time-outline trash-outline
  trending-up trophy trophy-outline warning-outline`.split(/\s+/);

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Any other character falls back to the system font.
const CHARACTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}–—‘’“”•…−↑↓`;
/** Only SemiBold sets players' names. */
const PLAYER_NAME_LETTERS = `${range(0x100, 0x17f)}ȘșȚț`;

const SUBSET = { targetFormat: 'sfnt', keepFeatures: ['kern', 'tnum'], noHinting: true } as const;

async function writeSubset(source: string, family: string, characters: string) {
  const font = await subsetFont(await readFile(source), characters, SUBSET);
  // Android knows an embedded font by its file name and iOS by its PostScript name: keep them equal.
  await writeFile(`assets/fonts/${family}.ttf`, font);
}

async function writeIcons() {
  const glyphs: Record<string, number> = JSON.parse(
    await readFile(`${VECTOR_ICONS}/glyphmaps/Ionicons.json`, 'utf8'),
  );
  const icons = ICON_NAMES.map((name) => {
    const codePoint = glyphs[name];
    if (!codePoint) throw new Error(`Ionicons has no icon named ${name}`);
    return { name, codePoint };
  });
  const characters = String.fromCodePoint(...icons.map((icon) => icon.codePoint));
  await writeSubset(`${VECTOR_ICONS}/Fonts/Ionicons.ttf`, 'Ionicons', characters);

  const entries = icons.map((icon) => `  '${icon.name}': '\\u${icon.codePoint.toString(16)}',\n`);
  await writeFile(
    'src/shared/assets/icons.ts',
    `// Written by \`npm run assets\`.\n// prettier-ignore\nexport const ICONS = {\n${entries.join('')}};\n`,
  );
}

export async function writeFonts(): Promise<void> {
  for (const [name, weight] of Object.entries(INTER_WEIGHTS)) {
    const source = `${INTER}/${weight}${name}/Inter_${weight}${name}.ttf`;
    await writeSubset(
      source,
      `Inter-${name}`,
      CHARACTERS + (name === 'SemiBold' ? PLAYER_NAME_LETTERS : ''),
    );
  }
  await copyFile(`${INTER}/LICENSE_FONT`, 'assets/fonts/Inter-LICENSE.txt');
  await writeIcons();
}
