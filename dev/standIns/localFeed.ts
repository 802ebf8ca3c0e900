import { DIVISION_IDS } from '@/league/types';
import { FEED_FILES, feedPath } from '@/shared/api/feedFiles';
import { createHttpFeed } from '@/shared/api/httpFeed';
import type { LeagueFeed } from '@/shared/api/leagueFeed';

import { sampleFeedFiles } from '../sample/sampleFeed';
import type { ScenarioStore } from '../scenario';

/** Never contacted: it only prefixes the paths that the stand-in fetcher is asked for. */
const ADDRESS = 'https://sample.invalid';
const DELAY_MS = 350;

const ROUTES = DIVISION_IDS.flatMap((divisionId) =>
  FEED_FILES.map((file) => ({ divisionId, file, url: `${ADDRESS}/${feedPath(file, divisionId)}` })),
);

function etagOf(body: string): string {
  const hash = [...body].reduce(
    (sum, letter) => (Math.imul(sum, 31) + letter.charCodeAt(0)) >>> 0,
    0,
  );
  return `"${body.length}-${hash}"`;
}

/** The production feed, with its timeout and its parsing, over a server that lives in memory. */
export function createLocalFeed(scenario: ScenarioStore): LeagueFeed {
  async function answer(url: string, { headers, signal }: RequestInit): Promise<Response> {
    await scenario.loaded;
    // A stalled request lasts until the app gives up on it, or the fault is switched off.
    do await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    while (scenario.getState().fault === 'timeout' && !signal?.aborted);

    const { fault, ...moment } = scenario.getState();
    if (signal?.aborted || fault === 'offline') throw new TypeError('Network request failed');
    if (fault === 'serverError') return new Response(null, { status: 500 });

    const route = ROUTES.find((each) => each.url === url);
    if (!route) return new Response(null, { status: 404 });
    const files = sampleFeedFiles(route.divisionId, { ...moment, now: Date.now() });
    const body = JSON.stringify(files[route.file]);
    if (fault === 'malformed') return new Response(body.slice(0, body.length / 2));

    const ETag = etagOf(body);
    const isHeld = fault === 'notModified' || new Headers(headers).get('If-None-Match') === ETag;
    return isHeld ? new Response(null, { status: 304 }) : new Response(body, { headers: { ETag } });
  }

  return createHttpFeed(ADDRESS, answer);
}
