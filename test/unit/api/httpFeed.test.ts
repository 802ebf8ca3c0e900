import { gzipSync } from 'node:zlib';

import { createHttpFeed } from '@/shared/api/httpFeed';

import { feedFiles } from '../../support/feedSamples';
import { loopbackFeed } from '../../support/scriptedFeed';

const MEGABYTE = 1024 * 1024;
let server, feed;

beforeEach(async () => {
  server = await loopbackFeed();
  feed = createHttpFeed(server.url);
});
afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

test('returns the payload and its etag, and a 304 when that etag is sent back', async () => {
  const first = await feed.getStandings('l1');
  expect(first).toMatchObject({ modified: true, payload: feedFiles('l1').standings });
  expect(await feed.getStandings('l1', first.etag)).toEqual({ modified: false });
  const sent = server.requests.map(({ headers }) => headers['if-none-match']);
  expect(sent).toEqual([undefined, first.etag]);
});

test('asks for the bare path, past any cache, with no cookie or referrer', async () => {
  const fetcher = jest.fn(fetch);
  await createHttpFeed(server.url, fetcher).getFixtures('champ');
  const [url, { signal: _signal, ...init }] = fetcher.mock.calls[0];
  expect(url).toBe(`${server.url}/fixtures/champ.json`);
  expect(init).toEqual({
    headers: { 'Cache-Control': 'no-cache, no-store' },
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    redirect: 'error',
  });
});

test('follows no redirect', async () => {
  server.misbehave = (response) => response.writeHead(302, { Location: 'l2.json' }).end();
  await expect(feed.getStandings('prem')).rejects.toThrow('redirect');
  expect(server.requests).toHaveLength(1);
});

test.each([
  ['declared', (response) => response.writeHead(200, { 'Content-Length': 1e9 }).flushHeaders()],
  ['chunked and never ending', (response) => void response.write(' '.repeat(MEGABYTE + 1))],
  [
    'compressed',
    (response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(' '.repeat(5e6))),
  ],
])('refuses a body over 1 MB without waiting for its end: %s', async (_name, misbehave) => {
  server.misbehave = misbehave;
  await expect(feed.getFixtures('prem')).rejects.toThrow('larger than the 1 MB limit');
});

test('accepts a body of exactly 1 MB', async () => {
  server.publish('prem', { standings: JSON.stringify(feedFiles().standings).padEnd(MEGABYTE) });
  expect((await feed.getStandings('prem')).payload.standings).toHaveLength(12);
});

test('refuses text that is not UTF-8 rather than garble a name', async () => {
  server.misbehave = (response, { body }) => response.end(Buffer.from(body, 'latin1'));
  await expect(feed.getFixtures('prem')).rejects.toThrow(/fixtures\/prem.json: .*utf-8/i);
});

const answering = (response) => createHttpFeed('', async () => response);

test('reads a letter that is split between two chunks', async () => {
  const bytes = [...Buffer.from(JSON.stringify(feedFiles().fixtures))];
  const body = ReadableStream.from(bytes.map((byte) => Uint8Array.of(byte)));
  const { payload } = await answering(new Response(body)).getFixtures('prem');
  expect(payload.scorers[0].playerName).toBe('Seán Ó Dálaigh');
});

const streamless = (text) => ({ ok: true, status: 200, headers: new Headers(), text });

test("reads React Native's own Response, which has no stream", async () => {
  const response = streamless(async () => JSON.stringify(feedFiles().standings));
  expect((await answering(response).getStandings('prem')).payload).toEqual(feedFiles().standings);
});

test('gives up at 10 s even when the read ignores its abort signal', async () => {
  jest.useFakeTimers();
  const onFailure = jest.fn();
  answering(streamless(() => new Promise(() => {})))
    .getStandings('prem')
    .catch(({ message }) => onFailure(message));
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith('standings/prem.json: no full answer within 10 s');
});
