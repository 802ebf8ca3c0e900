import { DIVISION_IDS, type DivisionId } from './types';

export interface Division {
  id: DivisionId;
  name: string;
  shortName: string;
  clubCount: number;
  rounds: number;
  splitAfterRound: number | null;
}

const lowerDivision = { clubCount: 10, rounds: 36, splitAfterRound: null };

export const DIVISIONS: Record<DivisionId, Division> = {
  prem: {
    id: 'prem',
    name: 'Premiership',
    shortName: 'Prem',
    clubCount: 12,
    rounds: 38,
    splitAfterRound: 33,
  },
  champ: { id: 'champ', name: 'Championship', shortName: 'Champ', ...lowerDivision },
  l1: { id: 'l1', name: 'League One', shortName: 'League 1', ...lowerDivision },
  l2: { id: 'l2', name: 'League Two', shortName: 'League 2', ...lowerDivision },
};

export function isDivisionId(value: unknown): value is DivisionId {
  return DIVISION_IDS.some((id) => id === value);
}

/** The last position above the split line, or null where the division has none. */
export function splitLineAfter(divisionId: DivisionId): number | null {
  const { splitAfterRound, clubCount } = DIVISIONS[divisionId];
  return splitAfterRound === null ? null : clubCount / 2;
}
