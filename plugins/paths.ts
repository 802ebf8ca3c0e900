import path from 'node:path';

export const inRepository = (...parts: string[]) => path.join(__dirname, '..', ...parts);

/**
 * The path from the folder that Expo runs in, which is the repository's root or dev/. The config
 * ships inside the app, so it must hold no absolute path.
 */
export function fromExpoRoot(file: string): string {
  const relative = path.relative(process.cwd(), inRepository(file)).replaceAll(path.sep, '/');
  return relative.startsWith('.') ? relative : `./${relative}`;
}
