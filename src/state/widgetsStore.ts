import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { DIVISION_IDS } from '@/league/types';
import { WIDGET_MODES, WIDGET_SIZES } from '@/shared/api/widgetBridge';

import { keepIfSame, keepSameItems } from './identity';
import { soundItems } from './storage/documents';
import { createSavedValue, type SaveContext, type SavedValue } from './storage/savedValue';
import type { WidgetsState } from './types';

type Widgets = Pick<WidgetsState, 'defaults' | 'placed'>;

const options = v.object({
  divisionId: v.fallback(v.picklist(DIVISION_IDS), 'prem'),
  mode: v.fallback(v.picklist(WIDGET_MODES), 'team'),
  clubId: v.fallback(v.nullable(v.string()), null),
  showBadges: v.fallback(v.boolean(), true),
});

const schema = v.object({
  defaults: v.fallback(options, v.getFallbacks(options)),
  placed: soundItems(
    v.object({ widgetId: v.string(), size: v.picklist(WIDGET_SIZES), ...options.entries }),
  ),
});

const toWidgets = (json: unknown): Widgets => v.parse(schema, json);

export function createWidgetsStore(context: SaveContext) {
  const revise = (part: (old: Widgets) => Partial<Widgets>) =>
    saved.change((old) => keepIfSame(old, { ...old, ...part(old) }));

  const store = createStore<WidgetsState>(() => ({
    ...toWidgets({}),
    updateDefaults: (change) =>
      revise(({ defaults }) => ({ defaults: keepIfSame(defaults, { ...defaults, ...change }) })),
    setPlaced: (next) =>
      revise(({ placed }) => ({ placed: keepSameItems(placed, next, (each) => each.widgetId) })),
  }));

  const saved: SavedValue<Widgets> = createSavedValue<Widgets>(context, {
    key: 'widgets',
    decode: toWidgets,
    encode: ({ defaults, placed }) => ({ defaults, placed }),
    get: store.getState,
    set: (widgets) => store.setState(widgets),
  });

  return { store, flush: saved.flush };
}
