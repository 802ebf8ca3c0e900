import * as v from 'valibot';

import type { KeyValueStorage } from '@/shared/api/services';

const FORMAT_VERSION = 1;

const versioned = v.object({ version: v.number() });

/** `none`: never written, or corrupt. `newer`: a later release wrote it, so it must be left be. */
export type Reading<Value> = { status: 'found'; value: Value } | { status: 'none' | 'newer' };

export const toDocument = (fields: object) =>
  JSON.stringify({ version: FORMAT_VERSION, ...fields });

/** Rejects only when storage does. `decode` throws on a document that it can't use. */
export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  decode: (json: unknown) => Value,
): Promise<Reading<Value>> {
  const text = await storage.getItem(key);
  if (text === null) return { status: 'none' };
  try {
    const json: unknown = JSON.parse(text);
    if (v.parse(versioned, json).version > FORMAT_VERSION) return { status: 'newer' };
    return { status: 'found', value: decode(json) };
  } catch {
    return { status: 'none' };
  }
}

/** A stored list in which one corrupt item costs only itself. */
export function soundItems<Item>(schema: v.GenericSchema<unknown, Item>) {
  return v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(schema), null)), []),
    v.transform((items) => items.filter((item) => item !== null)),
  );
}
