import { parseArgs } from 'node:util';

import { createHttpFeed } from '@/shared/api/httpFeed';
import { parseFeedUrl } from '@/shared/config/feedUrl';

import { resolveFeedFolder, runCommand } from './command';
import { folderFeed, inspectFeed } from './inspect';

const USAGE = 'Usage: npm run feed:check -- <url or folder>';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [source, ...extra] = positionals;
  if (!source || extra.length > 0) throw new Error(USAGE);

  const feed = source.includes('://')
    ? createHttpFeed(parseFeedUrl(source))
    : folderFeed(resolveFeedFolder(source));
  const findings = await inspectFeed(feed);
  const faults: string[] = [];
  for (const { verdict, detail } of findings) {
    const line = `${verdict.padEnd(14)}${detail}`;
    if (verdict === 'fault') faults.push(line);
    else console.log(line);
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
});
