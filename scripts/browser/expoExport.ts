import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Builds made for checking ask this address for their feed. Chromium is told where it really is. */
export const FEED_HOST = 'localhost:4599';

/** Runs `expo export` into `.cache/<name>`, and returns that folder. */
export function expoExport(name: string, options: string[], projectRoot = '.'): string {
  const folder = resolve(projectRoot, '.cache', name);
  const command = [require.resolve('expo/bin/cli'), 'export', '--output-dir', folder, ...options];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, {
    cwd: projectRoot,
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      FEED_URL: `http://${FEED_HOST}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  if (status !== 0) throw new Error(`expo export failed:\n${stdout}\n${stderr}`);
  return folder;
}

export const WEB_BUILD = resolve('.cache/web');

/** The production entry, for a browser. `REUSE_BUILD=1` keeps the last one. */
export function buildWeb(): void {
  if (!process.env.REUSE_BUILD) expoExport('web', ['--platform', 'web']);
}
