import type { DivisionId } from '@/league/types';

import { cacheBypass } from './cacheBypass';
import { FeedError, feedPath, type FeedFile } from './feedFiles';
import type { FeedReply, LeagueFeed } from './leagueFeed';
import { parseFixtures, parseStandings } from './payloads';
import { readJson } from './responseBody';

const TIMEOUT_SECONDS = 10;

type Fetcher = (url: string, init: RequestInit) => Promise<Response>;

/** Races as well as aborts: expo/fetch can leave the read of a broken body pending for ever. */
async function withDeadline<Result>(work: (signal: AbortSignal) => Promise<Result>) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    const giveUp = () => reject(new Error(`no full answer within ${TIMEOUT_SECONDS} s`));
    timer = setTimeout(giveUp, TIMEOUT_SECONDS * 1000);
  });
  try {
    return await Promise.race([work(controller.signal), deadline]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** One line with no control characters, since a JSON error quotes the body. */
function explain(error: Error): string {
  const { message = String(error), cause } = error;
  const detail = (cause as Error | undefined)?.message;
  const text = detail ? `${message} (${detail})` : message;
  return text.replace(/[\u0000-\u001f\u007f-\u009f]+/g, ' ');
}

export function createHttpFeed(baseUrl: string, fetcher: Fetcher = fetch): LeagueFeed {
  const request = (path: string, etag: string | null | undefined, signal: AbortSignal) =>
    fetcher(`${baseUrl}/${path}`, {
      ...cacheBypass,
      headers: { ...cacheBypass.headers, ...(etag ? { 'If-None-Match': etag } : {}) },
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      // The app promises to contact no other address.
      redirect: 'error',
      signal,
    });

  const getter =
    <Payload>(file: FeedFile, parse: (divisionId: DivisionId, json: unknown) => Payload) =>
    (divisionId: DivisionId, etag?: string | null) => {
      const path = feedPath(file, divisionId);
      return withDeadline<FeedReply<Payload>>(async (signal) => {
        const response = await request(path, etag, signal);
        const { status } = response;
        if (status === 304) return { modified: false };
        if (!response.ok) throw new FeedError(path, `the server answered ${status}`, status);
        const payload = parse(divisionId, await readJson(response));
        return { modified: true, payload, etag: response.headers.get('ETag') };
      }).catch((error: Error) => {
        throw error instanceof FeedError ? error : new FeedError(path, explain(error));
      });
    };

  return {
    getStandings: getter('standings', parseStandings),
    getFixtures: getter('fixtures', parseFixtures),
  };
}
