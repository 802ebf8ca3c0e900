import { itemAt } from './format';

export type Pairing = [home: number, away: number];

/** The circle method: everyone meets once a cycle, and each new cycle swaps the grounds. */
export function roundRobin(clubs: readonly number[], roundCount: number): Pairing[][] {
  const cycle = clubs.length - 1;
  return Array.from({ length: roundCount }, (_, round) => {
    const turn = round % cycle;
    return Array.from({ length: clubs.length / 2 }, (_, seat): Pairing => {
      const one = itemAt(clubs, (turn + seat) % cycle);
      const other = itemAt(clubs, seat === 0 ? cycle : (turn + cycle - seat) % cycle);
      const isHome = ((seat === 0 ? turn : seat) + Math.floor(round / cycle)) % 2 === 0;
      return isHome ? [one, other] : [other, one];
    });
  });
}
