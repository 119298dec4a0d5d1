import type { z } from 'zod';

import { readCached } from '@/services/cache.service';
import { localKey } from '@/services/storage/keys';
import type { KeyValueStore } from '@/types/storage.types';

/**
 * What only this device knows about a project, by name. It is stored apart from the plan, so no
 * version, copy or backup holds it. A name must have no slash. This updates `names`, by which
 * erasing the project finds their keys.
 */
export function createLocalValues(store: KeyValueStore, projectId: string, names: Set<string>) {
  async function read<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
    const wanted = [...names].filter((name) => name.startsWith(prefix));
    const values = await Promise.all(
      wanted.map((name) => readCached(store, localKey(projectId, name), schema)),
    );
    return values.filter((value) => value !== null);
  }

  async function write(name: string, value: object | undefined) {
    const key = localKey(projectId, name);
    names.add(name);
    if (value) return store.setItem(key, JSON.stringify(value));
    await store.multiRemove([key]);
    names.delete(name);
  }

  return { read, write };
}
