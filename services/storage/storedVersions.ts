import { KEPT_DAYS } from '@/constants/limits';
import { versionSchema, type StoredVersion } from '@/formats/stored/recovery';
import { localDay } from '@/planning/dates/days';
import { versionKey } from '@/services/storage/keys';
import type { KeyValueStore } from '@/types/storage.types';
import { logError } from '@/utils/log';

const dayOfVersion = ({ editedAt }: StoredVersion) => localDay(new Date(editedAt));

/** One project's earlier versions. It updates `times`, by which erasing the project finds their keys. */
export function createStoredVersions(store: KeyValueStore, projectId: string, times: Set<number>) {
  const keyOf = (editedAt: number) => versionKey(projectId, editedAt);
  let byTime: Map<number, StoredVersion> | undefined;

  async function readOnce() {
    if (byTime) return byTime;
    const entries = times.size > 0 ? await store.multiGet([...times].map(keyOf)) : [];
    byTime = new Map();
    for (const [, text] of entries) {
      try {
        const version = versionSchema.parse(JSON.parse(text ?? ''));
        byTime.set(version.editedAt, version);
      } catch (error) {
        logError('version load', error);
      }
    }
    return byTime;
  }

  /** Newest first. */
  async function all(): Promise<StoredVersion[]> {
    return [...(await readOnce()).values()].sort((a, b) => b.editedAt - a.editedAt);
  }

  async function add(version: StoredVersion) {
    const known = await readOnce();
    times.add(version.editedAt);
    await store.setItem(keyOf(version.editedAt), JSON.stringify(version));
    known.set(version.editedAt, version);
  }

  async function remove(editedAt: number) {
    await store.multiRemove([keyOf(editedAt)]);
    times.delete(editedAt);
    byTime?.delete(editedAt);
  }

  async function removeExpired() {
    const versions = await all();
    const keptDays = [...new Set(versions.map(dayOfVersion))].slice(0, KEPT_DAYS.versions);
    for (const version of versions) {
      if (!keptDays.includes(dayOfVersion(version))) await remove(version.editedAt);
    }
  }

  return { all, add, remove, removeExpired };
}
