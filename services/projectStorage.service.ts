import {
  joinParts,
  readHead,
  readPart,
  readSummary,
  splitIntoParts,
  writeHead,
  type Part,
} from '@/formats/stored/project';
import type { Project, ProjectSummary } from '@/types/project.types';
import type { KeyValueStore, UnreadableProject } from '@/types/storage.types';
import { logError } from '@/utils/log';

const HEADS = 'project/';
const PARTS = 'part/';

const headKey = (id: string) => HEADS + id;
const partKey = (id: string, part: Pick<Part, 'number'>) => `${PARTS}${id}/${part.number}`;
const ownerOfPart = (key: string) => key.slice(PARTS.length, key.lastIndexOf('/'));

interface OnDisk {
  project: Project | null;
  parts: Part[];
  /** Never used twice, not even after a failed save, whose head may have been written after all. */
  lastNumber: number;
}

export type ProjectStorage = ReturnType<typeof createProjectStorage>;

/**
 * Keeps a project as a small head and the parts that it names. A save writes new parts beside the
 * old and then replaces the head, so the app can be killed at any point and leave one whole version.
 * Saves and removals must not overlap.
 */
export function createProjectStorage(store: KeyValueStore) {
  const onDisk = new Map<string, OnDisk>();
  /** By project id, every part key that may exist, whether or not a head names it. */
  const partKeys = new Map<string, Set<string>>();

  function notePartKey(id: string, key: string) {
    partKeys.set(id, (partKeys.get(id) ?? new Set<string>()).add(key));
  }

  async function clearPartsExcept(id: string, kept: Part[]) {
    const keptKeys = new Set(kept.map((part) => partKey(id, part)));
    const stale = [...(partKeys.get(id) ?? [])].filter((key) => !keptKeys.has(key));
    partKeys.set(id, keptKeys);
    if (stale.length === 0) return;
    // A leftover only takes up room, and the next launch tries again.
    await store.multiRemove(stale).catch((error) => logError('storage cleanup', error));
  }

  async function list() {
    const keys = await store.getAllKeys();
    const headKeys = keys.filter((key) => key.startsWith(HEADS));
    for (const key of keys) if (key.startsWith(PARTS)) notePartKey(ownerOfPart(key), key);
    for (const id of [...partKeys.keys()]) {
      if (!headKeys.includes(headKey(id))) await clearPartsExcept(id, []);
    }

    const summaries: ProjectSummary[] = [];
    const unreadable: UnreadableProject[] = [];
    for (const [key, text] of headKeys.length > 0 ? await store.multiGet(headKeys) : []) {
      try {
        summaries.push(readSummary(text));
      } catch (error) {
        logError('project summary', error);
        unreadable.push({ id: key.slice(HEADS.length), name: null });
      }
    }
    return { summaries, unreadable };
  }

  async function load(id: string): Promise<Project> {
    const head = readHead(await store.getItem(headKey(id)));
    const parts = await Promise.all(
      head.parts.map(async (part) => readPart(part, await store.getItem(partKey(id, part)))),
    );
    const project = joinParts(head, parts);
    onDisk.set(id, {
      project,
      parts,
      lastNumber: Math.max(0, ...parts.map((part) => part.number)),
    });
    await clearPartsExcept(id, parts);
    return project;
  }

  async function save(project: Project): Promise<void> {
    const { id } = project;
    const current = onDisk.get(id) ?? { project: null, parts: [], lastNumber: 0 };
    if (current.project === project) return;
    onDisk.set(id, current);

    const firstNew = current.lastNumber + 1;
    const parts = splitIntoParts(project, current.parts, () => ++current.lastNumber);
    const entries = parts
      .filter((part) => part.number >= firstNew)
      .map((part): [string, string] => [partKey(id, part), JSON.stringify(part.records)]);
    for (const [key] of entries) notePartKey(id, key);

    if (entries.length > 0) await store.multiSet(entries);
    await store.setItem(headKey(id), writeHead(project, parts));
    onDisk.set(id, { ...current, project, parts });
    await clearPartsExcept(id, parts);
  }

  async function remove(id: string): Promise<void> {
    await store.multiRemove([headKey(id)]);
    onDisk.delete(id);
    await clearPartsExcept(id, []);
  }

  return { list, load, save, remove };
}
