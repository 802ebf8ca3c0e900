import { shallow } from 'zustand/vanilla/shallow';

import type { DivisionData } from '@/league/types';

/** The old object where the new one says the same, so that nothing renders for it again. */
export function keepIfSame<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

export function keepSameItems<Item>(
  previous: readonly Item[],
  next: readonly Item[],
  keyOf: (item: Item) => string,
): readonly Item[] {
  const known = new Map(previous.map((item) => [keyOf(item), item]));
  // Its own place comes first, because two scorers at one club may share a name.
  const kept = next.map((item, index) =>
    keepIfSame(previous[index], keepIfSame(known.get(keyOf(item)), item)),
  );
  return keepIfSame(previous, kept);
}

export function keepSameData(previous: DivisionData | undefined, next: DivisionData): DivisionData {
  if (!previous) return next;
  return keepIfSame(previous, {
    ...next,
    standings: keepSameItems(previous.standings, next.standings, (row) => row.clubId),
    fixtures: keepSameItems(previous.fixtures, next.fixtures, (fixture) => fixture.id),
    scorers: keepSameItems(previous.scorers, next.scorers, (row) => row.clubId + row.playerName),
  });
}
