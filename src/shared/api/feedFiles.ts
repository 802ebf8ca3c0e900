import type { DivisionId } from '@/league/types';

export const FEED_FILES = ['standings', 'fixtures'] as const;
export type FeedFile = (typeof FEED_FILES)[number];

export const feedPath = (file: FeedFile, divisionId: DivisionId) => `${file}/${divisionId}.json`;

/** Its message names the file, then the field where there is one, then the cause. */
export class FeedError extends Error {
  /** The HTTP status, where the server refused. */
  readonly status: number | undefined;

  constructor(path: string, problem: string, status?: number) {
    super(`${path}: ${problem}`);
    this.name = 'FeedError';
    this.status = status;
  }
}
