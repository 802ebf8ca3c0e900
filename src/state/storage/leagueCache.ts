import * as v from 'valibot';

import { DIVISION_IDS, type DivisionId } from '@/league/types';
import { FEED_FILES, type FeedFile } from '@/shared/api/feedFiles';
import type { FeedPair } from '@/shared/api/feedPair';
import { checkPair, parseFixtures, parseStandings } from '@/shared/api/payloads';
import type { KeyValueStorage } from '@/shared/api/services';

import { readDocument, toDocument, type Reading } from './documents';

export interface StoredDivision {
  pair: FeedPair;
  fetchedAt: number;
  changedAt: number;
}

const keyOf = (part: FeedFile | 'spare', divisionId: DivisionId) => `${part}:${divisionId}`;
const toIso = (time: number) => new Date(time).toISOString();

const instant = v.pipe(v.string(), v.transform(Date.parse), v.number());
const cacheEntry = v.object({
  fetchedAt: instant,
  changedAt: v.optional(instant),
  payload: v.unknown(),
  etag: v.nullable(v.string()),
});
const bothEntries = v.pipe(
  v.object({ standings: cacheEntry, fixtures: cacheEntry }),
  v.check(({ standings, fixtures }) => standings.fetchedAt === fixtures.fetchedAt),
);

function decode(divisionId: DivisionId, json: unknown): StoredDivision {
  const { standings, fixtures } = v.parse(bothEntries, json);
  const pair = {
    standings: { payload: parseStandings(divisionId, standings.payload), etag: standings.etag },
    fixtures: { payload: parseFixtures(divisionId, fixtures.payload), etag: fixtures.etag },
  };
  checkPair(divisionId, pair.standings.payload, pair.fixtures.payload);
  const { fetchedAt, changedAt = fetchedAt } = standings;
  return { pair, fetchedAt, changedAt };
}

function encode(divisionId: DivisionId, { pair, fetchedAt, changedAt }: StoredDivision) {
  const entry = (file: FeedFile) => ({
    key: keyOf(file, divisionId),
    fetchedAt: toIso(fetchedAt),
    ...pair[file],
  });
  return {
    standings: { ...entry('standings'), changedAt: toIso(changedAt) },
    fixtures: entry('fixtures'),
  };
}

/**
 * Storage writes one key at a time, so each pair is first written whole under `spare:<division>`.
 * The spare is read only if the two entries are corrupt or come from different fetches.
 * Nothing here rejects: the next sync writes everything again.
 */
export function createLeagueCache(storage: KeyValueStorage) {
  const inNewerFormat = new Set<DivisionId>();
  let writes: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(work: () => Promise<Result>) {
    const done = writes.then(work);
    writes = Promise.allSettled([done]);
    return done;
  }

  async function readEntries(divisionId: DivisionId): Promise<Reading<StoredDivision>> {
    const read = (file: FeedFile) => readDocument(storage, keyOf(file, divisionId), (json) => json);
    const readings = await Promise.all([read('standings'), read('fixtures')]);
    if (readings.some(({ status }) => status === 'newer')) return { status: 'newer' };
    const [standings, fixtures] = readings.map((each) => each.status === 'found' && each.value);
    return { status: 'found', value: decode(divisionId, { standings, fixtures }) };
  }

  const readSpare = (divisionId: DivisionId) =>
    readDocument(storage, keyOf('spare', divisionId), (json) => decode(divisionId, json));

  async function remove(divisionId: DivisionId) {
    for (const part of ['spare', ...FEED_FILES] as const) {
      await storage.removeItem(keyOf(part, divisionId));
    }
    inNewerFormat.delete(divisionId);
  }

  return {
    async read(divisionId: DivisionId): Promise<StoredDivision | undefined> {
      const reading = await readEntries(divisionId)
        .catch(() => readSpare(divisionId))
        .catch(() => undefined);
      if (reading?.status === 'newer') inNewerFormat.add(divisionId);
      return reading?.status === 'found' ? reading.value : undefined;
    },

    write(divisionId: DivisionId, division: StoredDivision) {
      void enqueue(async () => {
        if (inNewerFormat.has(divisionId)) return;
        const entries = encode(divisionId, division);
        await storage.setItem(keyOf('spare', divisionId), toDocument(entries));
        for (const file of FEED_FILES) {
          await storage.setItem(entries[file].key, toDocument(entries[file]));
        }
      });
    },

    async clear() {
      const removals = await enqueue(() => Promise.allSettled(DIVISION_IDS.map(remove)));
      return removals.every(({ status }) => status === 'fulfilled');
    },

    /** Resolves when everything asked for so far has been written. */
    flush: () => writes,
  };
}
