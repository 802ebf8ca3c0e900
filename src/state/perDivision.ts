import type { DivisionId } from '@/league/types';

export function perDivision<Value>(make: (id: DivisionId) => Value): Record<DivisionId, Value> {
  return { prem: make('prem'), champ: make('champ'), l1: make('l1'), l2: make('l2') };
}
