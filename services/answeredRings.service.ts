import { z } from 'zod';

import { readCached, writeCached } from '@/services/cache.service';
import type { KeyValueStore } from '@/types/storage.types';

const KEY = 'answeredRings';

/** Android shows at most 50 notifications of an app, so no older one can be answered again. */
const MOST_KEPT = 50;

/** Each time a reminder rings it may be answered once. This remembers that across launches. */
export function createAnsweredRings(keyValue: KeyValueStore) {
  let reading: Promise<string[]> | undefined;
  return {
    /** Tells whether this is the ring's first answer. */
    async add(ringId: string): Promise<boolean> {
      reading ??= readCached(keyValue, KEY, z.array(z.string())).then((ids) => ids ?? []);
      const ringIds = await reading;
      if (ringIds.includes(ringId)) return false;
      ringIds.push(ringId);
      await writeCached(keyValue, KEY, ringIds.slice(-MOST_KEPT));
      return true;
    },
  };
}
