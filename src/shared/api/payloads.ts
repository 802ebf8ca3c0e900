import * as v from 'valibot';

import { DIVISIONS } from '@/league/divisions';
import { involves, isFinished, isLive, isOpen } from '@/league/fixtures';
import type { DivisionId, Fixture } from '@/league/types';

import { FeedError, feedPath } from './feedFiles';
import type { FixturesPayload, StandingsPayload } from './leagueFeed';
import { fixturesSchema, standingsSchema } from './payloadSchemas';

const LONGEST_QUOTE = 60;

/** Escaped and cut short, because it comes from outside and may reach a terminal. */
function quote(value: unknown): string {
  const json = JSON.stringify(value);
  return json.length > LONGEST_QUOTE ? `${json.slice(0, LONGEST_QUOTE)}…` : json;
}

function parseShape<Output>(path: string, schema: v.GenericSchema<unknown, Output>, json: unknown) {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  const [{ path: steps = [], input, message }] = result.issues;
  const field = steps.map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  const cause = input === undefined ? 'missing' : `expected ${message}, got ${quote(input)}`;
  throw new FeedError(path, field ? `${field.slice(1)}: ${cause}` : cause);
}

/** Returns "field: cause" for a row that breaks the rule. */
type RowRule<Row> = (row: Row) => string | false;

function checkRows<Row>(path: string, list: string, rows: Row[], ...rules: RowRule<Row>[]) {
  rows.forEach((row, index) => {
    for (const rule of rules) {
      const fault = rule(row);
      if (fault) throw new FeedError(path, `${list}[${index}].${fault}`);
    }
  });
}

function inDivision(expected: DivisionId): RowRule<{ divisionId: DivisionId }> {
  return ({ divisionId }) =>
    divisionId !== expected && `divisionId: expected "${expected}", got "${divisionId}"`;
}

function unique<Field extends string>(field: Field): RowRule<Record<Field, string>> {
  const seen = new Set<string>();
  return ({ [field]: id }) => {
    if (seen.has(id)) return `${field}: ${quote(id)} is repeated`;
    seen.add(id);
    return false;
  };
}

const twoClubs: RowRule<Fixture> = ({ homeId, awayId }) =>
  homeId === awayId && `awayId: ${quote(awayId)} is also the home club`;

const scoredIfFinished = (['homeGoals', 'awayGoals'] as const).map(
  (field): RowRule<Fixture> =>
    ({ status, [field]: goals }) =>
      status === 'finished' && goals === null && `${field}: a finished match needs a score`,
);

/** An abandoned match is sent as postponed, and may still carry the goals scored. */
const withoutVoidGoals = (fixture: Fixture): Fixture =>
  isOpen(fixture) ? { ...fixture, homeGoals: null, awayGoals: null } : fixture;

export function parseStandings(divisionId: DivisionId, json: unknown): StandingsPayload {
  const path = feedPath('standings', divisionId);
  const { season, standings: rows } = parseShape(path, standingsSchema, json);
  checkRows(path, 'standings', rows, inDivision(divisionId), unique('clubId'));
  const { clubCount } = DIVISIONS[divisionId];
  if (rows.length !== clubCount) {
    throw new FeedError(path, `standings: expected ${clubCount} rows, got ${rows.length}`);
  }
  const standings = rows.map(({ clubName, ...row }) => (clubName ? { ...row, clubName } : row));
  return season ? { season, standings } : { standings };
}

export function parseFixtures(divisionId: DivisionId, json: unknown): FixturesPayload {
  const path = feedPath('fixtures', divisionId);
  const { fixtures, scorers } = parseShape(path, fixturesSchema, json);
  const ours = inDivision(divisionId);
  checkRows(path, 'fixtures', fixtures, ours, unique('id'), twoClubs, ...scoredIfFinished);
  checkRows(path, 'scorers', scorers, ours);
  return { fixtures: fixtures.map(withoutVoidGoals), scorers };
}

/** Throws unless two files, each valid alone, can describe the same season. */
export function checkPair(
  divisionId: DivisionId,
  { standings }: StandingsPayload,
  { fixtures }: FixturesPayload,
): void {
  const path = feedPath('fixtures', divisionId);
  if (fixtures.length === 0 && standings.some(({ played }) => played > 0)) {
    throw new FeedError(path, 'fixtures: empty, though the table shows games played');
  }
  const clubIds = new Set(standings.map(({ clubId }) => clubId));
  const inTable = (['homeId', 'awayId'] as const).map(
    (field): RowRule<Fixture> =>
      ({ [field]: clubId }) =>
        !clubIds.has(clubId) && `${field}: ${quote(clubId)} is not in the table`,
  );
  checkRows(path, 'fixtures', fixtures, ...inTable);
}

/** Says where the table and the results disagree: the sign of a feed caught between two writes. */
export function findMismatch(
  { standings }: StandingsPayload,
  { fixtures }: FixturesPayload,
): string | null {
  for (const [index, { clubId, played }] of standings.entries()) {
    const own = fixtures.filter((fixture) => involves(fixture, clubId));
    const finished = own.filter(isFinished).length;
    const live = own.filter(isLive).length;
    if (played < finished || played > finished + live) {
      const listed = `${finished} finished and ${live} live`;
      return `standings[${index}].played: ${played} for ${quote(clubId)}, whose fixtures show ${listed}`;
    }
  }
  return null;
}
