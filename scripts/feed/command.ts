import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { FEED_FILES } from '@/shared/api/feedFiles';

const isFolder = (path: string) => statSync(path, { throwIfNoEntry: false })?.isDirectory();

/** npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD. */
export function resolveFeedFolder(given: string): string {
  const folder = resolve(process.env.INIT_CWD ?? '.', given);
  if (!isFolder(folder)) throw new Error(`${folder} is not a folder.`);
  if (!FEED_FILES.some((name) => isFolder(join(folder, name)))) {
    throw new Error(`${folder} is not a feed: it holds no standings or fixtures folder.`);
  }
  return folder;
}

/** Reports a failure as its message alone, with exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
