import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CLUBS } from '../../src/league/clubs';

export const MODULE = 'modules/stramash-widgets';
export const TARGET = 'targets/widget';
export const BADGES = CLUBS.map((club) => club.badgeAsset);

export const read = (file) => readFileSync(file, 'utf8');
export const readJson = (file) => JSON.parse(read(file));

export const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => path.join(folder, file));

export const sourceOf = (folder, ending) => filesIn(folder, ending).map(read).join('\n');

/** The pattern's first group, once each. Finding none is a fault, or a check would pass unseen. */
export function captures(text, pattern) {
  const found = new Set([...text.matchAll(pattern)].map((match) => match[1]));
  if (found.size === 0) throw new Error(`Nothing matches ${pattern}`);
  return [...found];
}

export const missing = (wanted, present) => wanted.filter((each) => !present.includes(each));

export const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });

export const autolinked = (platform) =>
  JSON.parse(run('npx', 'expo-modules-autolinking', 'resolve', '--json', '--platform', platform))
    .modules;
