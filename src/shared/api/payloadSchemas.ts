import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { DIVISION_IDS, FIXTURE_STATUSES } from '@/league/types';

// Each message completes the sentence "expected …, got …".

function wholeNumber(expected: string, least = -Infinity) {
  return v.custom<number>(
    (input) => Number.isSafeInteger(input) && Number(input) >= least,
    expected,
  );
}

const signed = wholeNumber('a whole number');
const count = wholeNumber('a whole number of 0 or more', 0);
const ordinal = wholeNumber('a whole number of 1 or more', 1);
const text = v.string('text');
const name = v.pipe(text, v.regex(/\S/, 'text that is not blank'));

const oneOf = <const Options extends readonly string[]>(options: Options) =>
  v.picklist(options, `one of ${options.join(', ')}`);

const listOf = <const Entries extends v.ObjectEntries>(entries: Entries) =>
  v.array(v.object(entries, 'an object'), 'a list');

const ZONED_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)$/;

const kickoff = v.pipe(
  text,
  v.regex(ZONED_TIME, 'a date and time with Z or an offset, such as 2026-08-01T15:00:00+01:00'),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const date = parseISO(dataset.value);
    if (!Number.isNaN(date.getTime())) return date.toISOString();
    addIssue({ message: 'a date and time that exists' });
    return NEVER;
  }),
);

const divisionId = oneOf(DIVISION_IDS);

export const standingsSchema = v.object(
  {
    season: v.nullish(text),
    standings: listOf({
      divisionId,
      clubId: name,
      clubName: v.nullish(text),
      position: ordinal,
      played: count,
      won: count,
      drawn: count,
      lost: count,
      goalsFor: count,
      goalsAgainst: count,
      goalDiff: signed,
      points: signed,
    }),
  },
  'an object',
);

export const fixturesSchema = v.object(
  {
    fixtures: listOf({
      id: name,
      divisionId,
      round: ordinal,
      kickoff,
      homeId: name,
      awayId: name,
      status: oneOf(FIXTURE_STATUSES),
      homeGoals: v.nullable(count),
      awayGoals: v.nullable(count),
    }),
    scorers: v.nullish(listOf({ divisionId, playerName: name, clubId: name, goals: count }), []),
  },
  'an object',
);
