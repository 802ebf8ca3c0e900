import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { keepIfSame } from './identity';
import { createSavedValue, type SaveContext, type SavedValue } from './storage/savedValue';
import { THEME_CHOICES, type Settings, type SettingsState } from './types';

/** A field that is missing or corrupt takes its default, and the others are kept. */
const schema = v.object({
  favouriteClubId: v.fallback(v.nullable(v.string()), null),
  onboarded: v.fallback(v.boolean(), false),
  theme: v.fallback(v.picklist(THEME_CHOICES), 'system'),
});

const toSettings = (value: unknown): Settings => v.parse(schema, value);

export function createSettingsStore(context: SaveContext) {
  const store = createStore<SettingsState>(() => ({
    ...toSettings({}),
    update: (change) => saved.change((old) => keepIfSame(old, { ...old, ...change })),
  }));

  const saved: SavedValue<Settings> = createSavedValue(context, {
    key: 'settings',
    decode: toSettings,
    encode: (settings) => settings,
    get: () => toSettings(store.getState()),
    set: (settings) => store.setState(settings),
  });

  return { store, flush: saved.flush };
}
