import type { z } from 'zod';

import type { KeyValueStore } from '@/types/storage.types';
import { logError } from '@/utils/log';

// For small values that can be fetched again, so losing one is no error.

export async function readCached<T>(store: KeyValueStore, key: string, schema: z.ZodType<T>) {
  try {
    const text = await store.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    logError('cache read', error);
    return null;
  }
}

export async function writeCached(store: KeyValueStore, key: string, value: unknown) {
  await store.setItem(key, JSON.stringify(value)).catch((error) => logError('cache write', error));
}
