import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

import { folderFeed, inspectFeed } from '../../../scripts/feed/inspect';
import { serveFeed } from '../../../scripts/feed/server';
import { feedFiles, finished } from '../../support/feedSamples';

let folder, server;

function write(divisionId, files) {
  for (const [file, json] of Object.entries(files)) {
    const path = join(folder, file, `${divisionId}.json`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, JSON.stringify(json));
    utimesSync(path, 1000, 1000);
  }
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'stramash feed #'));
  write('prem', feedFiles());
  server = await serveFeed(folder);
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

describe('the server', () => {
  const get = (path, init) => fetch(`${server.url}/${path}`, init);

  test('answers 304 until the content changes, even at the same size and time', async () => {
    const first = await get('standings/prem.json');
    expect(await first.json()).toEqual(feedFiles().standings);
    const headers = { 'If-None-Match': first.headers.get('ETag') };
    expect((await get('standings/prem.json', { headers })).status).toBe(304);
    write('prem', feedFiles('prem', { season: '2027-28' }));
    expect((await get('standings/prem.json', { headers })).status).toBe(200);
  });

  test.each([
    ['GET', 'fixtures/prem.json', 200],
    ['OPTIONS', 'fixtures/prem.json', 204],
    ['GET', 'fixtures/l1.json', 404],
    ['GET', 'fixtures/private.json', 404],
    ['PUT', 'fixtures/prem.json', 405],
  ])('answers %s %s with %i and CORS headers', async (method, path, status) => {
    write('private', { fixtures: {} });
    const response = await get(path, { method });
    expect(response.status).toBe(status);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'If-None-Match',
      'access-control-expose-headers': 'ETag',
    });
  });
});

describe('the check', () => {
  const details = async (verdict) =>
    (await inspectFeed(folderFeed(folder)))
      .filter((finding) => finding.verdict === verdict)
      .map(({ detail }) => detail);

  test('reports a fault in each file and division, not only the first', async () => {
    write('champ', { standings: {}, fixtures: { fixtures: 3 } });
    write('l1', { standings: feedFiles('l1').standings });
    write('l2', feedFiles('l2', { games: { r1g0: { homeId: 'brora' } } }));
    expect(await details('fault')).toEqual([
      'standings/champ.json: standings: missing',
      'fixtures/champ.json: fixtures: expected a list, got 3',
      'fixtures/l1.json: not found, and a division needs both its files',
      'fixtures/l2.json: fixtures[0].homeId: "brora" is not in the table',
    ]);
  });

  test('warns of a table that is behind its results', async () => {
    write('prem', { fixtures: feedFiles('prem', { games: { r2g0: finished(1, 0) } }).fixtures });
    expect(await details('fault')).toEqual([]);
    expect(await details('warning')).toEqual([
      'standings/prem.json: standings[0].played: 1 for "aberdeen", whose fixtures show 2 finished and 0 live',
    ]);
  });

  test('faults a feed with no division at all', async () => {
    for (const file of ['standings', 'fixtures']) rmSync(join(folder, file, 'prem.json'));
    expect(await details('fault')).toEqual([expect.stringContaining('no division is published')]);
  });
});

describe('the commands', () => {
  const command = (name, args) => [
    process.execPath,
    ['--import', 'tsx', `scripts/feed/${name}.ts`, ...args],
    { cwd: join(__dirname, '../../..'), env: { ...process.env, INIT_CWD: dirname(folder) } },
  ];
  const run = (name, ...args) =>
    new Promise((resolve) =>
      execFile(...command(name, args), (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, lines: (stdout + stderr).trim().split('\n') }),
      ),
    );

  test('feed:serve serves a folder named from where npm ran, and feed:check passes it', async () => {
    const child = spawn(...command('serve', [basename(folder), '--port', '0']));
    try {
      const [, url] = /FEED_URL=(.+)/.exec(await once(child.stdout, 'data'));
      expect(await run('check', `${url}/`)).toEqual({
        code: 0,
        lines: [
          'ok            prem: 12 clubs, 18 fixtures, 1 scorer',
          'not published champ',
          'not published l1',
          'not published l2',
        ],
      });
    } finally {
      child.kill();
    }
  });

  test('each mistake is named on the last line, with exit code 1', async () => {
    write('prem', { fixtures: {} });
    const results = await Promise.all([
      run('check', basename(folder)),
      run('check', 'no-such-folder'),
      run('check'),
      run('serve', folder, '--port', 'eighty'),
      run('serve', folder, '--port', new URL(server.url).port),
    ]);
    const causes = ['fixtures: missing', 'is not a folder', 'Usage:', '--port takes', 'is in use'];
    expect(results.map(({ code, lines }) => [code, lines.at(-1)])).toEqual(
      causes.map((cause) => [1, expect.stringContaining(cause)]),
    );
  });
});
