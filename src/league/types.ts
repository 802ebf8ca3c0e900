export const DIVISION_IDS = ['prem', 'champ', 'l1', 'l2'] as const;
export type DivisionId = (typeof DIVISION_IDS)[number];

export const FIXTURE_STATUSES = ['scheduled', 'live', 'finished', 'postponed'] as const;
type FixtureStatus = (typeof FIXTURE_STATUSES)[number];

export const OUTCOMES = ['H', 'D', 'A'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface StandingRow {
  divisionId: DivisionId;
  clubId: string;
  clubName?: string;
  position: number;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDiff: number;
  points: number;
}

export interface Fixture {
  id: string;
  divisionId: DivisionId;
  round: number;
  /** Normalised to `Date.toISOString()` form at the feed, so kickoffs sort as text. */
  kickoff: string;
  homeId: string;
  awayId: string;
  status: FixtureStatus;
  homeGoals: number | null;
  awayGoals: number | null;
}

export interface Scorer {
  divisionId: DivisionId;
  playerName: string;
  clubId: string;
  goals: number;
}

export interface Prediction {
  fixtureId: string;
  outcome: Outcome;
  updatedAt: string;
}

/** One division's predictions by fixture id. A Map, because ids come from outside. */
export type Picks = ReadonlyMap<string, Prediction>;

/** A division's two feed files, joined and ranked. */
export interface DivisionData {
  divisionId: DivisionId;
  season: string | null;
  /** In table order, with `position` running from 1 without ties. */
  standings: readonly StandingRow[];
  /** In kickoff order. */
  fixtures: readonly Fixture[];
  scorers: readonly Scorer[];
  isSplit: boolean;
}
