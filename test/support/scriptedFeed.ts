import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { DIVISION_IDS } from '../../src/league/types';
import { feedFiles } from './feedSamples';

/** Files that a test rewrites as it goes, answered with ETags, and a log of every request. */
function createPublisher() {
  const bodies = new Map();
  const requests = [];
  const publisher = {
    requests,
    /** How many times a division's pair was asked for. */
    fetchesOf: (id) => requests.filter(({ path }) => path === `/standings/${id}.json`).length,
    publish(divisionId, files) {
      for (const [file, json] of Object.entries(files)) {
        const body = typeof json === 'string' ? json : JSON.stringify(json);
        bodies.set(`/${file}/${divisionId}.json`, body);
      }
    },
    answer(path, headers) {
      const body = bodies.get(path);
      const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
      const status = headers['if-none-match'] === etag ? 304 : 200;
      requests.push({ path, headers, status });
      return { status, headers: { etag }, body: status === 200 ? body : null };
    },
  };
  for (const divisionId of DIVISION_IDS) publisher.publish(divisionId, feedFiles(divisionId));
  return publisher;
}

/** A feed with no socket, for tests under fake timers. `intercept` may delay or replace a reply. */
export function memoryFeed() {
  const feed = {
    ...createPublisher(),
    url: '',
    intercept: (_path) => undefined,
    async fetcher(path, init) {
      const { body, ...reply } = feed.answer(path, Object.fromEntries(new Headers(init.headers)));
      return (await feed.intercept(path)) ?? new Response(body, reply);
    },
    fail() {
      feed.intercept = () => new Response(null, { status: 500 });
    },
    recover() {
      feed.intercept = () => undefined;
    },
    /** Holds replies back until the returned function is called. */
    hold() {
      let release;
      const gate = new Promise((resolve) => (release = resolve));
      feed.intercept = () => gate;
      return () => release();
    },
  };
  return feed;
}

/** The same over real HTTP. `misbehave(response, reply, path)` returns false to answer as usual. */
export async function loopbackFeed() {
  const publisher = createPublisher();
  const server = createServer((request, response) => {
    const reply = publisher.answer(request.url, request.headers);
    if (feed.misbehave && feed.misbehave(response, reply, request.url) !== false) return;
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();
  const feed = {
    ...publisher,
    url: `http://127.0.0.1:${port}`,
    misbehave: null,
    reopen: () => listen(port),
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
  return feed;
}
