import type { KeyValueStore } from '@/types/storage.types';

const LARGEST_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage in memory, with the faults of both platforms: a value over 2 MB saves and cannot be
 * read, and a batch is written one value at a time.
 */
export function createFakeKeyValue(values = new Map<string, string>()) {
  let writesLeft = Infinity;

  function read(key: string) {
    const value = values.get(key) ?? null;
    if (value && new TextEncoder().encode(value).length > LARGEST_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function write(key: string, value: string | null) {
    if (writesLeft-- <= 0) throw new Error('The disk is full');
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  const store: KeyValueStore = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => read(key),
    setItem: async (key, value) => write(key, value),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => write(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(key, null)),
  };

  return {
    ...store,
    values,
    /** Every write after this many fails, as on a full disk or in a killed app. */
    allowWrites(count: number) {
      writesLeft = count;
    },
  };
}
