import { z } from 'zod';

import { readCached, writeCached } from '@/services/cache.service';
import type { NewId } from '@/types/project.types';
import type { KeyValueStore } from '@/types/storage.types';

const KEY = 'deviceId';

/** Every edited record carries the id twice, so it is only the random tail of a UUID. */
const LENGTH = 12;

/** Names this install in the stamps of its edits. */
export async function loadDeviceId(store: KeyValueStore, newId: NewId): Promise<string> {
  const known = await readCached(store, KEY, z.string());
  if (known) return known;
  const deviceId = newId().slice(-LENGTH);
  await writeCached(store, KEY, deviceId);
  return deviceId;
}
