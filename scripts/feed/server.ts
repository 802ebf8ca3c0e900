import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage, RequestListener } from 'node:http';
import { join } from 'node:path';

import { DIVISION_IDS } from '@/league/types';
import { FEED_FILES, feedPath } from '@/shared/api/feedFiles';

import { listenOnLoopback } from '../loopback';

/** Any web page may read this server, so it gives out the feed's files and nothing else. */
const SERVED = new Set(
  DIVISION_IDS.flatMap((divisionId) => FEED_FILES.map((file) => `/${feedPath(file, divisionId)}`)),
);

const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'If-None-Match',
  'Access-Control-Expose-Headers': 'ETag',
  'Cache-Control': 'no-cache',
  Allow: 'GET, HEAD, OPTIONS',
};

interface Answer {
  status: number;
  headers?: Record<string, string | number>;
  body?: Buffer;
}

async function answer(folder: string, request: IncomingMessage): Promise<Answer> {
  const { method, url = '' } = request;
  if (method === 'OPTIONS') return { status: 204 };
  if (method !== 'GET' && method !== 'HEAD') return { status: 405 };
  if (!SERVED.has(url)) return { status: 404 };
  const body = await readFile(join(folder, url));
  // Size and time won't do: 1-0 and 2-0 are the same length, and a copy can keep its time.
  const ETag = `"${createHash('sha256').update(body).digest('base64url')}"`;
  if (request.headers['if-none-match'] === ETag) return { status: 304, headers: { ETag } };
  const headers = { ETag, 'Content-Type': 'application/json', 'Content-Length': body.length };
  return { status: 200, headers, body };
}

const refusal = ({ code }: NodeJS.ErrnoException): Answer => ({
  status: code === 'ENOENT' ? 404 : 500,
});

/** Answers from a feed folder, reading each file afresh. */
export function answerFromFolder(folder: string): RequestListener {
  return async (request, response) => {
    const { status, headers, body } = await answer(folder, request).catch(refusal);
    response.writeHead(status, { ...COMMON_HEADERS, ...headers }).end(body);
  };
}

export const serveFeed = (folder: string, port = 0) =>
  listenOnLoopback(answerFromFolder(folder), port);
