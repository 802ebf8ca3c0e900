import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { run } from './project';

for (const [command, FEED_URL] of [
  ['start', ''],
  ['export', 'http://feed.example.org'],
  ['prebuild', 'feed.example.org'],
]) {
  test(`expo ${command} stops with one line when FEED_URL is "${FEED_URL}"`, () => {
    const { status, stderr } = spawnSync('node_modules/.bin/expo', [command], {
      env: { ...process.env, FEED_URL },
      encoding: 'utf8',
      timeout: 120_000,
    });
    assert.equal(status, 1);
    assert.match(stderr, /^FEED_URL .+\n$/);
  });
}

test('reading the config with no Apple team prints no warning', () => {
  const { status, stderr } = spawnSync('node_modules/.bin/expo', ['config'], {
    env: { ...process.env, APPLE_TEAM_ID: '' },
    encoding: 'utf8',
  });
  assert.deepEqual({ status, stderr }, { status: 0, stderr: '' });
});

test('the config that ships in the app holds the feed, and no path of this machine', () => {
  const config = run('npx', 'expo', 'config', '--type', 'public', '--json');
  assert.equal(JSON.parse(config).extra.feedUrl, process.env.FEED_URL);
  assert.ok(!config.includes(process.cwd()));
});
