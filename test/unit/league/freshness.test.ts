import fc from 'fast-check';

import {
  isFetchDue,
  isStale,
  matchWindows,
  nextPollAt,
  staleAt,
  windDownEnd,
} from '@/league/freshness';
import { assembleDivision } from '@/league/ranking';
import { FIXTURE_STATUSES } from '@/league/types';

import { aFixture } from '../../support/builders';
import { HOUR, MINUTE } from '../../support/feedSamples';

const at = (time) => Date.parse(`2026-11-07T${time}Z`);
const game = (status, time = '15:00') =>
  aFixture('celtic', 'hearts', { status, kickoff: new Date(at(time)).toISOString() });
const division = (...fixtures) => assembleDivision('prem', { standings: [], fixtures });

describe('staleness', () => {
  test.each([
    ['live', '15:20', '15:29', false],
    ['live', '15:20', '15:31', true],
    ['scheduled', '14:55', '15:04', false],
    ['scheduled', '14:55', '15:30', true],
    ['scheduled', '15:01', '15:30', true],
    ['scheduled', '09:00', '14:59', false],
    ['scheduled', '09:00', '15:01', true],
    ['scheduled', '17:59', '23:00', true],
    ['scheduled', '18:00', '23:00', false],
    ['postponed', '14:55', '15:30', false],
    ['finished', '16:55', '23:00', false],
    ['finished', '17:00', '16:59', true],
  ])('a %s 15:00 game fetched at %s, seen at %s: %s', (status, fetched, now, stale) => {
    expect(isStale(division(game(status)), at(fetched), at(now))).toBe(stale);
  });

  test('with no match on, data lasts 24 hours', () => {
    expect(staleAt(division(), at('12:00'))).toBe(at('12:00') + 24 * HOUR);
  });

  test('staleAt is the first stale moment, 10 minutes to 24 hours after the fetch', () => {
    const times = fc.integer({ min: at('15:00') - 30 * HOUR, max: at('23:00') });
    const property = fc.property(fc.constantFrom(...FIXTURE_STATUSES), times, (status, fetched) => {
      const data = division(game(status));
      const moment = staleAt(data, fetched);
      expect([moment - 1, moment].map((now) => isStale(data, fetched, now))).toEqual([false, true]);
      expect(moment - fetched).toBeGreaterThanOrEqual(10 * MINUTE);
      expect(moment - fetched).toBeLessThanOrEqual(24 * HOUR);
    });
    fc.assert(property, { seed: 1 });
  });
});

test('a fetch is due with no cache, after five minutes, or when the clock went back', () => {
  const fetchTimes = [undefined, at('11:54'), at('11:55'), at('12:00'), at('12:01')];
  const due = fetchTimes.map((fetchedAt) => isFetchDue(fetchedAt, at('12:00')));
  expect(due).toEqual([true, true, false, false, true]);
});

test('match windows merge, and leave out games that are over or off', () => {
  const data = division(
    game('scheduled', '06:00'),
    game('finished', '11:00'),
    game('live', '12:30'),
    game('scheduled', '15:00'),
    game('postponed', '17:30'),
    game('scheduled', '19:45'),
  );
  expect(matchWindows(data, at('13:00'))).toEqual([
    { start: at('12:30'), end: at('18:00') },
    { start: at('19:45'), end: at('22:45') },
  ]);
});

describe('polling', () => {
  test.each([
    ['waits for kickoff', 'scheduled', '12:00', {}, '15:00'],
    ['runs each minute', 'live', '15:10', {}, '15:11'],
    ['covers a feed that is slow to say live', 'scheduled', '15:10', {}, '15:11'],
    ['gives up on a game that never began', 'scheduled', '18:00', {}, null],
    ['gives up on a game that never ends', 'live', '19:00', {}, null],
    ['ignores a postponed game', 'postponed', '15:10', {}, null],
    ['backs off', 'live', '15:10', { failuresInARow: 2 }, '15:14'],
    ['backs off five minutes at most', 'live', '15:10', { failuresInARow: 2000 }, '15:15'],
    ['winds down', 'finished', '16:54', { windDownUntil: at('16:55') }, '16:55'],
    ['then stops', 'finished', '16:55', { windDownUntil: at('16:55') }, null],
    ['is due when the clock went back', 'live', '15:10', { attemptedAt: at('16:10') }, '15:10'],
  ])('%s', (_name, status, now, history, expected) => {
    const next = nextPollAt(division(game(status)), at(now), history, at(now));
    expect(next).toBe(expected && at(expected));
  });

  test('the wind-down lasts five minutes, within four hours of kickoff', () => {
    const endAt = (status, now) => windDownEnd(division(game(status)), at(now) - MINUTE, at(now));
    expect(endAt('live', '16:50')).toBe(at('16:55'));
    expect(endAt('live', '18:58')).toBe(at('19:00'));
    expect(endAt('scheduled', '14:00')).toBe(0);
  });
});
