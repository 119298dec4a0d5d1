import { z } from 'zod';

import { readSummary } from '@/formats/stored/project';
import { writeFreeingSpace } from '@/services/storage/freeingSpace';
import { headKey, keysByProject, noKeys } from '@/services/storage/keys';
import { createStoredProject, type StoredProject } from '@/services/storage/storedProject';
import type { Project } from '@/types/project.types';
import type { KeyValueStore, ProjectListing } from '@/types/storage.types';
import { logError } from '@/utils/log';

/** While several projects are being added as one, this names them. After a kill they are erased. */
const UNFINISHED_KEY = 'unfinishedProjects';

export type ProjectStorage = ReturnType<typeof createProjectStorage>;

/** Every stored project. Calls run one at a time, in the order in which they were made. */
export function createProjectStorage(store: KeyValueStore, now: () => number = Date.now) {
  const projects = new Map<string, StoredProject>();
  let isOpen = false;
  let lastCall: Promise<unknown> = Promise.resolve();

  function stored(id: string): StoredProject {
    const project = projects.get(id) ?? createStoredProject(store, id, noKeys());
    projects.set(id, project);
    return project;
  }

  async function erase(id: string) {
    await stored(id).erase();
    projects.delete(id);
  }

  async function unfinishedIds(): Promise<string[]> {
    return z.array(z.string()).parse(JSON.parse((await store.getItem(UNFINISHED_KEY)) ?? '[]'));
  }

  /** For projects that were half added or half erased. They stay unlisted even if this fails. */
  async function eraseIncomplete(ids: string[]) {
    const incomplete = ids.map(stored);
    for (const id of ids) projects.delete(id);
    try {
      for (const project of incomplete) await project.erase();
      if (ids.length > 0) await store.multiRemove([UNFINISHED_KEY]);
    } catch (error) {
      logError('storage cleanup', error);
    }
  }

  /** Finds what is stored, and clears what a kill left half done. */
  async function open() {
    const found = keysByProject(await store.getAllKeys());
    for (const [id, keys] of found) projects.set(id, createStoredProject(store, id, keys));
    const headless = [...found.keys()].filter((id) => !found.get(id)?.hasHead);
    await eraseIncomplete([...headless, ...(await unfinishedIds())]);
    isOpen = true;
  }

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const start = () => (isOpen ? work() : open().then(work));
    const result = lastCall.then(start, start);
    lastCall = result;
    return result;
  }

  const writeInTurn = (write: () => Promise<void>) =>
    inTurn(() => writeFreeingSpace(write, [...projects.values()]));

  async function list(): Promise<ProjectListing> {
    const ids = [...projects.keys()];
    const heads = new Map(ids.length > 0 ? await store.multiGet(ids.map(headKey)) : []);
    const listing: ProjectListing = { summaries: [], deleted: [], unreadable: [] };
    for (const id of ids) {
      try {
        const summary = readSummary(heads.get(headKey(id)) ?? null);
        const deletion = await stored(id).readDeletion();
        if (deletion) listing.deleted.push({ summary, deletedAt: deletion.deletedAt });
        else listing.summaries.push(summary);
      } catch (error) {
        logError('project list', error);
        listing.unreadable.push({ id, name: null });
      }
    }
    return listing;
  }

  async function addAll(added: Project[]) {
    const ids = added.map(({ id }) => id);
    try {
      await store.setItem(UNFINISHED_KEY, JSON.stringify(ids));
      for (const project of added) await stored(project.id).save(project, now());
      await store.multiRemove([UNFINISHED_KEY]);
    } catch (error) {
      await eraseIncomplete(ids);
      throw error;
    }
  }

  async function neededImages(): Promise<string[]> {
    const lists = await Promise.all([...projects.values()].map((each) => each.neededImages()));
    return lists.flat();
  }

  return {
    list: () => inTurn(list),
    load: (id: string) => inTurn(() => stored(id).load()),
    save: (project: Project) => writeInTurn(() => stored(project.id).save(project, now())),
    /** Saves all of these new projects or none. It removes no earlier version to make space. */
    addAll: (added: Project[]) => inTurn(() => addAll(added)),
    saveAsDeleted: (project: Project, deletedAt: number) =>
      writeInTurn(() => stored(project.id).saveAsDeleted(project, deletedAt)),
    erase: (id: string) => inTurn(() => erase(id)),
    /** Newest first. */
    listVersions: (id: string) => inTurn(() => stored(id).listVersions()),
    loadVersion: (id: string, editedAt: number) => inTurn(() => stored(id).loadVersion(editedAt)),
    /** Keeps the project as last saved, without waiting for the day to end. */
    keepAsVersion: (id: string) => writeInTurn(() => stored(id).keepAsVersion()),
    /** This device's own values about a project whose names begin with a prefix. */
    readLocal: <Value>(id: string, prefix: string, schema: z.ZodType<Value>) =>
      inTurn(() => stored(id).localValues.read(prefix, schema)),
    /** Undefined removes the value. Erasing the project removes them all. */
    writeLocal: (id: string, name: string, value: object | undefined) =>
      inTurn(() => stored(id).localValues.write(name, value)),
    /** The image files of deleted projects, of earlier versions and of the projects read so far. */
    neededImages: () => inTurn(neededImages),
  };
}
