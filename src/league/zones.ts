import type { DivisionId } from './types';

export type ZoneKind = 'top' | 'promotionPlayoff' | 'relegationPlayoff' | 'relegated';

export interface Zone {
  kind: ZoneKind;
  label: string;
  first: number;
  last: number;
}

function zone(kind: ZoneKind, label: string, first: number, last = first): Zone {
  return { kind, label, first, last };
}

const promotion = [
  zone('top', 'Promoted', 1),
  zone('promotionPlayoff', 'Promotion play-off', 2, 4),
];

const relegation = (bottom: number) => [
  zone('relegationPlayoff', 'Relegation play-off', bottom - 1),
  zone('relegated', 'Relegated', bottom),
];

export const ZONES: Record<DivisionId, readonly Zone[]> = {
  prem: [zone('top', 'Champions', 1), ...relegation(12)],
  champ: [...promotion, ...relegation(10)],
  l1: [...promotion, ...relegation(10)],
  l2: [...promotion, zone('relegationPlayoff', 'Pyramid play-off', 10)],
};

export function zoneAt(divisionId: DivisionId, position: number): Zone | undefined {
  return ZONES[divisionId].find(({ first, last }) => position >= first && position <= last);
}
