import type { KeyValueStorage } from '@/shared/api/services';

import { readDocument, toDocument } from './documents';

/** After these, the next change or `flush` tries again. */
const RETRY_DELAYS = [1_000, 5_000, 30_000];

export interface SaveContext {
  storage: KeyValueStorage;
  onSaveFailed(): void;
}

interface Binding<Value> {
  key: string;
  decode(json: unknown): Value;
  encode(value: Value): object;
  get(): Value;
  set(value: Value): void;
}

/** It may run a second time, on what was stored, so it must state a result and not a toggle. */
type Edit<Value> = (value: Value) => Value;

export interface SavedValue<Value> {
  /** Applies at once, and saves in a later task. */
  change(edit: Edit<Value>): void;
  /** Reads storage if that is still to do, then writes any unsaved change. Never rejects. */
  flush(): Promise<void>;
}

/** Keeps part of a store under one key, and never writes over what it has not read. */
export function createSavedValue<Value>(
  { storage, onSaveFailed }: SaveContext,
  { key, decode, encode, get, set }: Binding<Value>,
): SavedValue<Value> {
  let access: 'unread' | 'writable' | 'locked' = 'unread';
  let earlyEdits: Edit<Value>[] = [];
  let changes = 0;
  let savedChanges = 0;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue = Promise.resolve();

  async function load() {
    const read = () => readDocument(storage, key, decode);
    // A second try at once spares a returning fan the onboarding screen.
    const reading = await read().catch(read);
    const edits = earlyEdits;
    earlyEdits = [];
    access = reading.status === 'newer' ? 'locked' : 'writable';
    if (reading.status === 'found') set(edits.reduce((value, edit) => edit(value), reading.value));
  }

  async function reconcile() {
    if (access === 'unread') await load();
    const saving = changes;
    if (saving === savedChanges) return;
    if (access === 'locked') onSaveFailed();
    else await storage.setItem(key, toDocument(encode(get())));
    savedChanges = saving;
  }

  function retry() {
    if (failures === 0 && changes !== savedChanges) onSaveFailed();
    const delay = RETRY_DELAYS[failures++];
    if (delay !== undefined) flushIn(delay);
  }

  function flushIn(delay: number) {
    clearTimeout(timer);
    timer = setTimeout(flush, delay);
  }

  function flush() {
    clearTimeout(timer);
    queue = queue.then(reconcile).catch(retry);
    return queue;
  }

  function change(edit: Edit<Value>) {
    const before = get();
    const after = edit(before);
    if (access === 'unread') earlyEdits.push(edit);
    else if (after === before) return;
    changes += 1;
    failures = 0;
    flushIn(0);
    if (after !== before) set(after);
  }

  return { change, flush };
}
