import type { KeyValueStorage } from '@/shared/api/services';

const apart = (key: string) => `sample/${key}`;

/** Both entries can run on one origin or device, and sample results must never pass for real. */
export function createSampleStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(apart(key)),
    setItem: (key, value) => storage.setItem(apart(key), value),
    removeItem: (key) => storage.removeItem(apart(key)),
  };
}
