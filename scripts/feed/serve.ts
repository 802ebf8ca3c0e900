import { parseArgs } from 'node:util';

import { resolveFeedFolder, runCommand } from './command';
import { serveFeed } from './server';

const USAGE = 'Usage: npm run feed:serve -- <folder> [--port <number>]';

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new Error(`--port takes a number from 0 to 65535, not "${text}".`);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { port: { type: 'string', default: '8787' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [given, ...extra] = positionals;
  if (!given || extra.length > 0) throw new Error(USAGE);

  const folder = resolveFeedFolder(given);
  const port = parsePort(values.port);
  const { url } = await serveFeed(folder, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port, or any with --port 0.`);
  });
  console.log(`Serving ${folder}\nFEED_URL=${url}`);
});
