import { assembleDivision } from '@/league/ranking';
import { remainingRounds } from '@/league/rounds';
import { isSeasonOver, unpublishedRounds } from '@/league/season';

import { aFixture, aRow } from '../../support/builders';

const STATUSES = { f: 'finished', s: 'scheduled', p: 'postponed', l: 'live', m: 'scheduled' };
/** A Wednesday between rounds 2 and 3. */
const MOVED_TO = '2026-08-12T18:45:00.000Z';

/** A letter a game and a word a round: finished, scheduled, postponed, live or moved. */
const season = (sketch, { firstRound = 1, played = 0, divisionId = 'prem' } = {}) =>
  assembleDivision(divisionId, {
    standings: [aRow('celtic', { played })],
    fixtures: sketch.split(' ').flatMap((games, index) =>
      [...games].map((letter, slot) =>
        aFixture(`home${slot}`, `away${slot}`, {
          round: firstRound + index,
          status: STATUSES[letter],
          ...(letter === 'm' && { kickoff: MOVED_TO }),
        }),
      ),
    ),
  });

test.each([
  ['the first round, before the season', 'sss sss', 1],
  ['the round under way', 'fff lss sss', 2],
  ["a round with only Sunday's game left", 'fff ffs sss', 2],
  ['the next round, past an earlier leftover that comes sooner', 'ffm fff sss', 3],
  ['the next round, past a postponed game', 'ffp sss', 2],
  ['a later round with a game brought forward', 'fff fff sss mss', 4],
  ['the leftover, when nothing else remains', 'fff ffp fff', 2],
  ['nothing, when all is played', 'fff fff', null],
])('it opens on %s', (_, sketch, round) => {
  expect(remainingRounds(season(sketch)).openingRound).toBe(round);
});

test('leftover rounds stay, marked, with their own dates', () => {
  expect(remainingRounds(season('fmm ffp ffs sss')).rounds).toMatchObject([
    {
      number: 1,
      isLeftover: true,
      dates: { first: MOVED_TO },
      games: [{ isRearranged: true }, { isRearranged: true }],
    },
    { number: 2, isLeftover: true, dates: null, games: [{ isRearranged: false }] },
    { number: 3, isLeftover: false, games: [{ isRearranged: false }] },
    { number: 4, isLeftover: false },
  ]);
});

test('when most of a round moves, the games that stayed still date it', () => {
  const { games } = remainingRounds(season('smm sss')).rounds[0];
  expect(games.map((game) => game.isRearranged)).toEqual([false, true, true]);
});

test("a moved game does not stretch its round's dates", () => {
  const { dates, games } = remainingRounds(season('ssm')).rounds[0];
  expect(dates.last).toBe('2026-08-01T14:00:00.000Z');
  expect(games.map((game) => game.isRearranged)).toEqual([false, false, true]);
});

test.each([
  ['waiting for the split', 'f', { firstRound: 33, played: 33 }, false, { first: 34, last: 38 }],
  [
    'partly published after it',
    'f s',
    { firstRound: 33, played: 33 },
    false,
    { first: 35, last: 38 },
  ],
  ['in its last game', 'l', { firstRound: 38, played: 38 }, false, null],
  ['over', 'f', { firstRound: 38, played: 38 }, true, null],
  ['over below the Premiership', 'f', { firstRound: 36, played: 36, divisionId: 'l1' }, true, null],
  ['without any fixtures', '', {}, false, null],
])('a season %s', (_, sketch, options, isOver, unpublished) => {
  expect(isSeasonOver(season(sketch, options))).toBe(isOver);
  expect(unpublishedRounds(season(sketch, options))).toEqual(unpublished);
});
