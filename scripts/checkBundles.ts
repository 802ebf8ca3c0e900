import { deepStrictEqual, ok } from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expoExport } from './browser/expoExport';

const PLATFORMS = ['ios', 'android'];
const UNSHIPPED = /^\/?(dev|test|e2e|scripts)\/|^\/?src\/.*\.web\./;

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const folder = expoExport('bundles', [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);

for (const platform of PLATFORMS) {
  const bundles = join(folder, '_expo/static/js', platform);
  const sources = readdirSync(bundles)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(bundles, name), 'utf8')).sources);

  ok(
    sources.includes('/src/app/laterScreens.ts'),
    `The ${platform} bundle lacks the app's screens.`,
  );
  deepStrictEqual(
    sources.filter((source) => UNSHIPPED.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none for development, tests or browsers`);
}
