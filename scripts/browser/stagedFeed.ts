import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DIVISION_IDS, type DivisionId } from '@/league/types';
import { FEED_FILES, feedPath, type FeedFile } from '@/shared/api/feedFiles';

import { sampleFeedFiles } from '../../dev/sample/sampleFeed';
import { answerFromFolder } from '../feed/server';
import { listenOnLoopback } from '../loopback';

/** A real feed server whose files and faults can be changed while the app runs. */
export async function startStagedFeed() {
  const folder = mkdtempSync(join(tmpdir(), 'stramash-feed-'));
  const empty = () => rmSync(folder, { recursive: true, force: true });
  const answer = answerFromFolder(folder);
  let failure: number | null = null;
  let gate = Promise.resolve();
  let paths: string[] = [];

  const server = await listenOnLoopback(async (request, response) => {
    if (request.method !== 'GET') return answer(request, response);
    paths.push(request.url ?? '');
    await gate;
    if (failure) response.writeHead(failure, { 'Access-Control-Allow-Origin': '*' }).end();
    else answer(request, response);
  });

  function publish(divisionId: DivisionId, files: Record<FeedFile, object>) {
    for (const file of FEED_FILES) {
      mkdirSync(join(folder, file), { recursive: true });
      writeFileSync(join(folder, feedPath(file, divisionId)), JSON.stringify(files[file]));
    }
  }

  return {
    url: server.url,
    publish,
    publishSample(moment: Parameters<typeof sampleFeedFiles>[1]) {
      for (const id of DIVISION_IDS) publish(id, sampleFeedFiles(id, moment));
    },
    publishFolder(source: string) {
      empty();
      cpSync(source, folder, { recursive: true });
    },
    /** Null ends the failure. */
    failWith: (status: number | null) => void (failure = status),
    /** Holds every answer back until the returned function is called. */
    hold() {
      let release = () => {};
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
    fetchesOf: (id: DivisionId) =>
      paths.filter((path) => path === `/${feedPath('standings', id)}`).length,
    reset() {
      empty();
      failure = null;
      gate = Promise.resolve();
      paths = [];
    },
    close: () => server.close().then(empty),
  };
}

export type StagedFeed = Awaited<ReturnType<typeof startStagedFeed>>;
