import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { DIVISION_IDS, OUTCOMES, type DivisionId, type Picks } from '@/league/types';

import { perDivision } from './perDivision';
import { soundItems } from './storage/documents';
import { createSavedValue, type SaveContext, type SavedValue } from './storage/savedValue';
import type { PredictionsState } from './types';

const schema = v.object({
  predictions: soundItems(
    v.object({ fixtureId: v.string(), outcome: v.picklist(OUTCOMES), updatedAt: v.string() }),
  ),
});

const toPicks = (json: unknown): Picks =>
  new Map(v.parse(schema, json).predictions.map((pick) => [pick.fixtureId, pick]));

function without(picks: Picks, fixtureIds: readonly string[]): Picks {
  const kept = new Map(picks);
  for (const fixtureId of fixtureIds) kept.delete(fixtureId);
  return kept.size === picks.size ? picks : kept;
}

export function createPredictionsStore(context: SaveContext) {
  const store = createStore<PredictionsState>((_, get) => ({
    picks: perDivision(() => new Map()),

    toggle(divisionId, fixtureId, outcome) {
      const { picks, clear } = get();
      const isPicked = picks[divisionId].get(fixtureId)?.outcome === outcome;
      if (isPicked) return clear(divisionId, [fixtureId]);
      const pick = { fixtureId, outcome, updatedAt: new Date().toISOString() };
      saved[divisionId].change((old) => new Map(old).set(fixtureId, pick));
    },

    clear: (divisionId, fixtureIds) => saved[divisionId].change((old) => without(old, fixtureIds)),

    reset: (divisionId) => saved[divisionId].change((old) => (old.size > 0 ? new Map() : old)),
  }));

  const saved: Record<DivisionId, SavedValue<Picks>> = perDivision((divisionId) =>
    createSavedValue(context, {
      key: `predictions:${divisionId}`,
      decode: toPicks,
      encode: (picks) => ({ predictions: [...picks.values()] }),
      get: () => store.getState().picks[divisionId],
      set: (next) => store.setState(({ picks }) => ({ picks: { ...picks, [divisionId]: next } })),
    }),
  );

  return { store, flush: () => Promise.all(DIVISION_IDS.map((id) => saved[id].flush())) };
}
