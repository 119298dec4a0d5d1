import type { Project, ProjectSummary } from '@/types/project.types';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A stored project that could not be read. It is left exactly as it is. */
export interface UnreadableProject {
  id: string;
  /** Null when not even the name could be read. */
  name: string | null;
}

export interface DeletedProject {
  summary: ProjectSummary;
  deletedAt: number;
  /** Held when it was deleted in this run of the app, since its last edits may not be saved yet. */
  project?: Project;
}

export interface ProjectListing {
  summaries: ProjectSummary[];
  deleted: DeletedProject[];
  unreadable: UnreadableProject[];
}

export interface EarlierVersion {
  /** When the plan had last changed. No two versions of a project share it. */
  editedAt: number;
  summary: ProjectSummary;
}

export interface Backup {
  madeAt: number;
  projects: Project[];
  /** By file name. */
  images: Map<string, Uint8Array>;
}

/** Takes the share of some long work that is done, from 0 to 1. Awaiting it keeps the screen live. */
export type ReportProgress = (share: number) => Promise<void>;
