import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/shared/api/services';
import { createSavedValue } from '@/state/storage/savedValue';

import type { MatchDay, Stage } from './sample/sampleFeed';

export const FAULT_LABELS = {
  none: 'Working',
  serverError: 'Error 500',
  timeout: 'Timeout',
  notModified: 'Always 304',
  malformed: 'Malformed',
  offline: 'Offline',
};

export const STAGE_LABELS: Record<Stage, string> = {
  beforeSeason: 'Pre-season',
  midSeason: 'Mid-season',
  awaitingSplit: 'At the split',
  afterSplit: 'Post-split',
  finished: 'Season over',
};

export const MATCH_DAY_LABELS: Record<MatchDay, string> = {
  upcoming: 'Upcoming',
  live: 'Live',
  finished: 'Finished',
};

export const keysOf = <Key extends string>(labels: Record<Key, string>) =>
  Object.keys(labels) as Key[];

function oneOf<Key extends string>(labels: Record<Key, string>, fallback: NoInfer<Key>) {
  return v.fallback(v.picklist(keysOf(labels)), fallback);
}

const scenarioSchema = v.object({
  fault: oneOf(FAULT_LABELS, 'none'),
  stage: oneOf(STAGE_LABELS, 'midSeason'),
  matchDay: oneOf(MATCH_DAY_LABELS, 'upcoming'),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type ScenarioStore = ReturnType<typeof createScenarioStore>;

/** What the stand-ins act out. It is saved, so that a launch can be tried under any of them. */
export function createScenarioStore(storage: KeyValueStorage) {
  const decode = (json: unknown) => v.parse(scenarioSchema, json);
  const store = createStore(() => decode({}));
  const saved = createSavedValue<Scenario>(
    { storage, onSaveFailed: () => console.warn('The sample scenario could not be saved.') },
    { key: 'scenario', decode, encode: (value) => value, get: store.getState, set: store.setState },
  );
  return {
    ...store,
    loaded: saved.flush(),
    update: (change: Partial<Scenario>) => saved.change((scenario) => ({ ...scenario, ...change })),
  };
}
