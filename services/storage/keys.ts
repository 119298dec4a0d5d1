/** A project's head holds its summary and settings, and the numbers of the parts with its records. */
export const headKey = (projectId: string) => `project/${projectId}`;
export const deletionKey = (projectId: string) => `deleted/${projectId}`;
export const partKey = (projectId: string, number: number) => `part/${projectId}/${number}`;
export const versionKey = (projectId: string, editedAt: number) =>
  `version/${projectId}/${editedAt}`;
export const localKey = (projectId: string, name: string) => `local/${projectId}/${name}`;

/** Which keys one project has in storage. */
export interface ProjectKeys {
  hasHead: boolean;
  isDeleted: boolean;
  /** Every part that may exist, whether or not a head names it. */
  partNumbers: Set<number>;
  versionTimes: Set<number>;
  localNames: Set<string>;
}

export function noKeys(): ProjectKeys {
  return {
    hasHead: false,
    isDeleted: false,
    partNumbers: new Set(),
    versionTimes: new Set(),
    localNames: new Set(),
  };
}

/** Sorts all of storage's keys by project id, and ignores those that belong to no project. */
export function keysByProject(allKeys: readonly string[]): Map<string, ProjectKeys> {
  const byProject = new Map<string, ProjectKeys>();
  for (const key of allKeys) {
    const match =
      /^(project|deleted)\/(.+)$/s.exec(key) ??
      /^(part|version)\/(.+)\/(\d+)$/s.exec(key) ??
      /^(local)\/(.+)\/([^/]+)$/s.exec(key);
    if (!match) continue;
    const [, kind, projectId, name] = match;
    const keys = byProject.get(projectId) ?? noKeys();
    byProject.set(projectId, keys);
    if (kind === 'project') keys.hasHead = true;
    if (kind === 'deleted') keys.isDeleted = true;
    if (kind === 'part') keys.partNumbers.add(Number(name));
    if (kind === 'version') keys.versionTimes.add(Number(name));
    if (kind === 'local') keys.localNames.add(name);
  }
  return byProject;
}
