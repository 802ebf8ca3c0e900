import { goalsOf } from '../../../dev/sample/format';
import season from '../../../dev/sample/season.json';
import { simulateSeason } from '../../../dev/sample/simulate';
import { DIVISION_IDS } from '@/league/types';

test('season.json is what `npm run sample` writes', () => {
  expect(season).toEqual(simulateSeason());
});

describe.each(DIVISION_IDS)('%s', (divisionId) => {
  const { clubs, rounds } = season[divisionId];
  const fullRounds = divisionId === 'prem' ? rounds.slice(0, 33) : rounds;

  test('every club plays once a round', () => {
    for (const games of rounds) {
      const playing = games.flatMap(([home, away]) => [home, away]).sort((a, b) => a - b);
      expect(playing).toEqual([...clubs.keys()]);
    }
  });

  test('every pair meets equally often, sharing the home games', () => {
    const hosted = (host, guest) =>
      fullRounds.flat().filter(([home, away]) => home === host && away === guest).length;
    for (const one of clubs.keys()) {
      for (let other = 0; other < one; other++) {
        const meetings = [hosted(one, other), hosted(other, one)].sort();
        expect(meetings).toEqual(divisionId === 'prem' ? [1, 2] : [2, 2]);
      }
    }
  });

  test('no club is at home or away four times running', () => {
    for (const club of clubs.keys()) {
      const grounds = fullRounds.map((games) =>
        games.some(([home]) => home === club) ? 'H' : 'A',
      );
      expect(grounds.join('')).not.toMatch(/HHHH|AAAA/);
    }
  });

  test('games average as many goals as real ones', () => {
    const average = rounds.flat().flatMap(goalsOf).length / rounds.flat().length;
    expect(average).toBeGreaterThan(2.3);
    expect(average).toBeLessThan(3.1);
  });
});
