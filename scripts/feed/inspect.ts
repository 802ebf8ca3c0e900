import { existsSync, openAsBlob } from 'node:fs';

import { DIVISION_IDS, type DivisionId } from '@/league/types';
import { counted } from '@/league/wording';
import { feedPath, type FeedError, type FeedFile } from '@/shared/api/feedFiles';
import { contentOf } from '@/shared/api/feedPair';
import { createHttpFeed } from '@/shared/api/httpFeed';
import type { FeedReply, LeagueFeed } from '@/shared/api/leagueFeed';
import { checkPair, findMismatch } from '@/shared/api/payloads';

interface Finding {
  verdict: 'ok' | 'not published' | 'warning' | 'fault';
  detail: string;
}

/** A folder goes through the app's own client too, so that the same limits apply. */
export function folderFeed(folder: string): LeagueFeed {
  return createHttpFeed(folder, async (path) =>
    existsSync(path) ? new Response(await openAsBlob(path)) : new Response(null, { status: 404 }),
  );
}

async function inspectDivision(feed: LeagueFeed, divisionId: DivisionId): Promise<Finding[]> {
  async function read<Payload>(file: FeedFile, reply: Promise<FeedReply<Payload>>) {
    const path = feedPath(file, divisionId);
    try {
      return { payload: contentOf(path, await reply).payload };
    } catch (error) {
      const { status, message } = error as FeedError;
      const isAbsent = status === 404;
      const fault = isAbsent ? `${path}: not found, and a division needs both its files` : message;
      return { isAbsent, fault };
    }
  }

  const files = await Promise.all([
    read('standings', feed.getStandings(divisionId)),
    read('fixtures', feed.getFixtures(divisionId)),
  ]);
  if (files.every(({ isAbsent }) => isAbsent)) {
    return [{ verdict: 'not published', detail: divisionId }];
  }
  const [{ payload: table }, { payload: games }] = files;
  if (!table || !games) {
    return files.flatMap(({ fault }) => (fault ? { verdict: 'fault', detail: fault } : []));
  }
  checkPair(divisionId, table, games);

  const counts = [
    counted(table.standings.length, 'club'),
    counted(games.fixtures.length, 'fixture'),
    counted(games.scorers.length, 'scorer'),
  ].join(', ');
  const ok: Finding = { verdict: 'ok', detail: `${divisionId}: ${counts}` };
  const mismatch = findMismatch(table, games);
  if (!mismatch) return [ok];
  return [ok, { verdict: 'warning', detail: `${feedPath('standings', divisionId)}: ${mismatch}` }];
}

const asFault = ({ message }: Error): Finding[] => [{ verdict: 'fault', detail: message }];

/** What the app would make of each division. */
export async function inspectFeed(feed: LeagueFeed): Promise<Finding[]> {
  const divisions = DIVISION_IDS.map((id) => inspectDivision(feed, id).catch(asFault));
  const findings = (await Promise.all(divisions)).flat();
  if (findings.some(({ verdict }) => verdict !== 'not published')) return findings;
  const example = feedPath('standings', 'prem');
  return [{ verdict: 'fault', detail: `no division is published: expected files like ${example}` }];
}
