import {
  readHead,
  readProject,
  readSummary,
  splitIntoParts,
  writeHead,
  type Part,
} from '@/formats/stored/project';
import { deletionSchema, type StoredDeletion } from '@/formats/stored/recovery';
import { countChanges, diffProjects } from '@/planning/changes';
import { localDay } from '@/planning/dates/days';
import { imageFileNames } from '@/planning/imageFileNames';
import {
  deletionKey,
  headKey,
  localKey,
  partKey,
  versionKey,
  type ProjectKeys,
} from '@/services/storage/keys';
import { createLocalValues } from '@/services/storage/localValues';
import { createStoredVersions } from '@/services/storage/storedVersions';
import type { Project } from '@/types/project.types';
import type { EarlierVersion, KeyValueStore } from '@/types/storage.types';
import { logError } from '@/utils/log';

/** A project together with the head and parts that hold it. */
interface Saved {
  project: Project;
  parts: Part[];
  partNumbers: number[];
  head: string;
  /** When the plan last changed, by this device's clock. */
  editedAt: number;
}

const numbersOf = (parts: { number: number }[]) => parts.map(({ number }) => number);
const isSamePlan = (a: Project, b: Project) => countChanges(diffProjects(a, b)) === 0;
const isSameDay = (a: number, b: number) => localDay(new Date(a)) === localDay(new Date(b));

export type StoredProject = ReturnType<typeof createStoredProject>;

/**
 * Keeps a project as a small head and the parts that it names. A save writes new parts beside the
 * old and then replaces the head, so the app can be killed at any point and leave one whole project.
 * An earlier version is a copy of an old head, and keeps its parts. Calls must not overlap.
 */
export function createStoredProject(store: KeyValueStore, id: string, keys: ProjectKeys) {
  const versions = createStoredVersions(store, id, keys.versionTimes);
  let saved: Saved | null = null;
  // No number is used twice: a save that reported a failure may still have written its head.
  let lastPartNumber = [...keys.partNumbers].reduce((a, b) => Math.max(a, b), 0);

  /** The one way from storage to a project, whether it is current, deleted or an earlier version. */
  async function read(text?: string | null): Promise<Saved> {
    if (!text) throw new Error('The head is missing');
    const head = readHead(text);
    const texts = await Promise.all(
      head.parts.map(({ number }) => store.getItem(partKey(id, number))),
    );
    const { project, parts } = readProject(head, texts);
    const editedAt = head.editedAt ?? project.updatedAt;
    return { project, parts, partNumbers: numbersOf(head.parts), head: text, editedAt };
  }

  async function load(): Promise<Project> {
    saved = await read(await store.getItem(headKey(id)));
    return saved.project;
  }

  async function clearUnusedParts() {
    // A write that reported a failure may have happened, so the head in storage counts too.
    const head = await store.getItem(headKey(id));
    const used = new Set([
      ...(head && head !== saved?.head ? numbersOf(readHead(head).parts) : []),
      ...(saved?.partNumbers ?? []),
      ...(await versions.all()).flatMap(({ partNumbers }) => partNumbers),
    ]);
    const unused = [...keys.partNumbers].filter((number) => !used.has(number));
    if (unused.length > 0) await store.multiRemove(unused.map((number) => partKey(id, number)));
    for (const number of unused) keys.partNumbers.delete(number);
  }

  /** Never fails: a leftover only takes up room, and the next save tries again. */
  async function clearLeftovers() {
    try {
      await versions.removeExpired();
      await clearUnusedParts();
    } catch (error) {
      logError('storage cleanup', error);
    }
  }

  async function keepAsVersion() {
    if (!saved) return;
    const { editedAt, head, partNumbers, project } = saved;
    await versions.add({ editedAt, head, partNumbers, imageFileNames: imageFileNames(project) });
  }

  async function listVersions(): Promise<EarlierVersion[]> {
    return (await versions.all())
      .filter(({ editedAt }) => editedAt !== saved?.editedAt)
      .map(({ editedAt, head }) => ({ editedAt, summary: readSummary(head) }));
  }

  async function loadVersion(editedAt: number): Promise<Project> {
    const version = (await versions.all()).find((each) => each.editedAt === editedAt);
    return (await read(version?.head)).project;
  }

  async function writeParts(project: Project): Promise<Part[]> {
    const firstNew = lastPartNumber + 1;
    const parts = splitIntoParts(project, saved?.parts ?? [], () => ++lastPartNumber);
    const added = parts.filter(({ number }) => number >= firstNew);
    for (const { number } of added) keys.partNumbers.add(number);
    if (added.length > 0) {
      await store.multiSet(
        added.map(({ number, records }) => [partKey(id, number), JSON.stringify(records)]),
      );
    }
    return parts;
  }

  async function write(project: Project, now: number) {
    if (saved?.project === project) return;
    // Collapsing a phase or a routine sync saves the project too, but must not start a version.
    const editedAt = saved && isSamePlan(saved.project, project) ? saved.editedAt : now;
    try {
      const parts = await writeParts(project);
      if (saved && !isSameDay(saved.editedAt, editedAt)) await keepAsVersion();
      const head = writeHead(project, parts, editedAt);
      await store.setItem(headKey(id), head);
      saved = { project, parts, partNumbers: numbersOf(parts), head, editedAt };
    } finally {
      await clearLeftovers();
    }
  }

  /** Saving a deleted project restores it. */
  async function save(project: Project, now: number) {
    if (!keys.isDeleted) return write(project, now);
    if (!saved) await load().catch((error) => logError('project load', error));
    // Joining again brings Drive's copy in place of the deleted one, which may hold unsent edits.
    if (saved && !isSamePlan(saved.project, project)) await keepAsVersion();
    await write(project, now);
    await store.multiRemove([deletionKey(id)]);
    keys.isDeleted = false;
  }

  async function saveAsDeleted(project: Project, deletedAt: number) {
    await write(project, deletedAt);
    const deletion: StoredDeletion = { deletedAt, imageFileNames: imageFileNames(project) };
    keys.isDeleted = true;
    await store.setItem(deletionKey(id), JSON.stringify(deletion));
  }

  async function readDeletion(): Promise<StoredDeletion | null> {
    const text = keys.isDeleted ? await store.getItem(deletionKey(id)) : null;
    return text === null ? null : deletionSchema.parse(JSON.parse(text));
  }

  async function neededImages(): Promise<string[]> {
    const kept = [await readDeletion(), ...(await versions.all())];
    const current = saved ? imageFileNames(saved.project) : [];
    return current.concat(kept.flatMap((each) => each?.imageFileNames ?? []));
  }

  /** Once the head is gone so is the project, and any keys left are cleared at the next launch. */
  async function erase() {
    await store.multiRemove([headKey(id)]);
    await store
      .multiRemove([
        ...[...keys.versionTimes].map((editedAt) => versionKey(id, editedAt)),
        ...[...keys.partNumbers].map((number) => partKey(id, number)),
        ...[...keys.localNames].map((name) => localKey(id, name)),
        deletionKey(id),
      ])
      .catch((error) => logError('storage cleanup', error));
  }

  return {
    versions,
    localValues: createLocalValues(store, id, keys.localNames),
    listVersions,
    loadVersion,
    load,
    save,
    saveAsDeleted,
    keepAsVersion,
    readDeletion,
    neededImages,
    clearLeftovers,
    erase,
  };
}
