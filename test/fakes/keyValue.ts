import type { KeyValueStore } from '@/types/storage.types';

const LARGEST_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage in memory, with the faults of both platforms: a value over 2 MB saves and cannot be
 * read, and a batch is written one value at a time.
 */
export function createFakeKeyValue(values = new Map<string, string>()) {
  let writesLeft = Infinity;
  let capacity = Infinity;
  const used = () => [...values.values()].reduce((sum, value) => sum + value.length, 0);

  function read(key: string) {
    const value = values.get(key) ?? null;
    if (value && new TextEncoder().encode(value).length > LARGEST_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function write(key: string, value: string | null) {
    if (writesLeft-- <= 0) throw new Error('Disk I/O error');
    if (value === null) return void values.delete(key);
    if (capacity < Infinity && used() + value.length > capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    values.set(key, value);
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
    /** Every write after this many fails, as on a broken disk or in a killed app. */
    allowWrites(count: number) {
      writesLeft = count;
    },
    hasRefusedWrite: () => writesLeft < 0,
    /** In characters, as is `leaveFree`. */
    used,
    leaveFree(room: number) {
      capacity = used() + room;
    },
  };
}
