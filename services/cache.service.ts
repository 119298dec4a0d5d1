import type { z } from 'zod';

import type { KeyValueStore } from '@/types/storage.types';

// For small values that can be fetched again, so losing one is no error.

export async function readCached<T>(store: KeyValueStore, key: string, schema: z.ZodType<T>) {
  try {
    return schema.parse(JSON.parse((await store.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

export async function writeCached(store: KeyValueStore, key: string, value: unknown) {
  await store.setItem(key, JSON.stringify(value)).catch(() => {});
}
