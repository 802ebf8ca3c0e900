import fc from 'fast-check';

import { ROUNDS_PLAYED } from '../../../dev/sample/format';
import { sampleFeedFiles } from '../../../dev/sample/sampleFeed';
import { assembleDivision, pointsAdjustment } from '@/league/ranking';
import { remainingRounds } from '@/league/rounds';
import { isSeasonOver } from '@/league/season';
import { DIVISION_IDS } from '@/league/types';
import { checkPair, findMismatch, parseFixtures, parseStandings } from '@/shared/api/payloads';

const HOUR = 3_600_000;
const now = Date.parse('2027-01-07T12:00:00Z');
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const withStatus = ({ fixtures }, wanted) => fixtures.filter(({ status }) => status === wanted);

function division(divisionId, moment) {
  const { standings, fixtures } = sampleFeedFiles(divisionId, { now, ...moment });
  return assembleDivision(divisionId, { ...standings, ...fixtures });
}

const anyMoment = fc.record({
  now: fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2040, 0) }),
  stage: fc.constantFrom(...Object.keys(ROUNDS_PLAYED)),
  matchDay: fc.constantFrom('upcoming', 'live', 'finished'),
});
const always = (check) => () =>
  fc.assert(fc.property(fc.constantFrom(...DIVISION_IDS), anyMoment, check), {
    seed: 1,
    numRuns: 40,
  });

describe('on any date, at any stage', () => {
  test(
    'the app accepts both files, and they agree',
    always((divisionId, moment) => {
      const files = sampleFeedFiles(divisionId, moment);
      const standings = parseStandings(divisionId, files.standings);
      const fixtures = parseFixtures(divisionId, files.fixtures);
      checkPair(divisionId, standings, fixtures);
      expect(findMismatch(standings, fixtures)).toBeNull();
    }),
  );

  test(
    "each club's scorers add up to its goals",
    always((divisionId, moment) => {
      const { standings, scorers } = division(divisionId, moment);
      for (const { clubId, goalsFor } of standings) {
        const own = scorers.filter((scorer) => scorer.clubId === clubId);
        expect(sum(own.map(({ goals }) => goals))).toBe(goalsFor);
      }
    }),
  );

  test(
    'results are past, live games under way and scheduled ones ahead',
    always((divisionId, moment) => {
      const data = division(divisionId, moment);
      const hoursAgo = (status) =>
        withStatus(data, status).map(({ kickoff }) => (moment.now - Date.parse(kickoff)) / HOUR);
      expect(Math.min(...hoursAgo('finished'))).toBeGreaterThanOrEqual(2);
      expect(hoursAgo('live').filter((hours) => hours < 0 || hours > 2)).toEqual([]);
      expect(Math.max(...hoursAgo('scheduled'))).toBeLessThan(0);
    }),
  );
});

test.each(DIVISION_IDS)('mid-season, %s has a postponed and a rearranged game', (divisionId) => {
  const data = division(divisionId);
  const { rounds, openingRound } = remainingRounds(data);
  expect(openingRound).toBe(22);
  expect(withStatus(data, 'postponed')).toHaveLength(1);
  expect(rounds.flatMap(({ games }) => games).filter((game) => game.isRearranged)).toHaveLength(1);
});

test('kickoffs keep their UK times across both clock changes', () => {
  const inUk = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  const times = division('prem').fixtures.map(({ kickoff }) => inUk.format(new Date(kickoff)));
  expect(new Set(times)).toEqual(new Set(['Sat 15:00', 'Sun 12:00', 'Wed 19:45']));
});

test('one club has a deduction', () => {
  const rows = DIVISION_IDS.flatMap((id) => division(id).standings).filter(pointsAdjustment);
  expect(rows.map((row) => [row.clubId, pointsAdjustment(row)])).toEqual([['hamilton', -5]]);
});

test.each([
  ['beforeSeason', 198, 0, false],
  ['midSeason', 198, 124, false],
  ['awaitingSplit', 198, 198, false],
  ['afterSplit', 228, 210, false],
  ['finished', 228, 228, true],
])('at %s the Premiership lists %i games, %i of them played', (stage, listed, played, isOver) => {
  const data = division('prem', { stage });
  expect(data.fixtures).toHaveLength(listed);
  expect(withStatus(data, 'finished')).toHaveLength(played);
  expect(isSeasonOver(data)).toBe(isOver);
});

test('after the split the halves play apart, and seventh has more points than sixth', () => {
  const { standings, fixtures } = division('prem', { stage: 'afterSplit' });
  const top = new Set(standings.slice(0, 6).map(({ clubId }) => clubId));
  const crossing = fixtures.filter(({ homeId, awayId }) => top.has(homeId) !== top.has(awayId));
  expect(crossing.at(-1).round).toBeLessThanOrEqual(33);
  expect(standings[6].points).toBeGreaterThan(standings[5].points);
});

test.each([
  ['live', 3],
  ['finished', 6],
])('a %s match day adds %i games to the table', (matchDay, games) => {
  const played = ({ standings }) => sum(standings.map((row) => row.played)) / 2;
  const data = division('prem', { matchDay });
  expect(withStatus(data, matchDay).filter(({ round }) => round === 22)).toHaveLength(games);
  expect(played(data) - played(division('prem'))).toBe(games);
});
