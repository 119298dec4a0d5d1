import { TEXT_LIMITS } from '@/constants/limits';
import { writeBackup } from '@/formats/backup/write';
import { refuseProject, type Refusal } from '@/planning/allowance';
import { copyProject } from '@/planning/creating/copyProject';
import { nameForCopy } from '@/planning/names';
import { PlanError } from '@/planning/planError';
import type { ProjectStorage } from '@/services/projectStorage.service';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsOptions, ProjectsStore } from '@/stores/projects.store';
import type { Device } from '@/types/device.types';
import type { ImageFiles } from '@/types/photos.types';
import type { Project } from '@/types/project.types';
import type { Backup, ReportProgress } from '@/types/storage.types';

interface BackupOptions extends Pick<ProjectsOptions, 'currentTier'> {
  device: Pick<Device, 'now' | 'newId' | 'sha256'>;
  storage: ProjectStorage;
  projects: ProjectsStore;
  loading: LoadingStore;
  imageFiles: ImageFiles;
}

/** Carries projects and their images between this device and a backup. */
export function createBackups(options: BackupOptions) {
  const { storage, projects, loading, imageFiles, device, currentTier } = options;

  async function make(projectIds: string[], report: ReportProgress): Promise<Uint8Array> {
    const chosen: Project[] = [];
    for (const id of projectIds) {
      const project = await loading.getState().loadProject(id);
      if (!project) throw new PlanError("A project can't be read. Try again to back up the rest.");
      chosen.push(project);
    }
    return writeBackup(chosen, { imageFiles, device, report });
  }

  /** The limits count the projects together, so that none is added unless all can be. */
  function refuseAll(added: Project[]): Refusal | null {
    const count = projects.getState().summaries.length;
    const refusals = added.map((each, place) => refuseProject(currentTier(), count + place, each));
    return refusals.find(Boolean) ?? null;
  }

  /** A project whose name is in use on this device is called a copy, so the two can be told apart. */
  function withDistinctNames(added: Project[]): Project[] {
    const namesHere = projects.getState().summaries.map(({ name }) => name);
    const taken = [...namesHere, ...added.map(({ settings }) => settings.name)];
    return added.map((project) => {
      if (!namesHere.includes(project.settings.name)) return project;
      const name = nameForCopy(project.settings.name, taken, TEXT_LIMITS.projectName);
      taken.push(name);
      return { ...project, settings: { ...project.settings, name } };
    });
  }

  /** Projects get new ids and images new file names, so nothing on the device is overwritten. */
  async function restore(backup: Backup, report: ReportProgress): Promise<Refusal | null> {
    const refusal = refuseAll(backup.projects);
    if (refusal) return refusal;

    const images = backup.projects.flatMap((project) => project.images);
    const newNames = new Map(images.map(({ fileName }) => [fileName, `${device.newId()}.jpg`]));
    const steps = newNames.size + backup.projects.length + 1;
    const written: string[] = [];
    const copies: Project[] = [];
    try {
      for (const [oldName, newName] of newNames) {
        await imageFiles.writeBytes(newName, backup.images.get(oldName)!);
        written.push(newName);
        await report(written.length / steps);
      }
      for (const project of withDistinctNames(backup.projects)) {
        const renamed = project.images.map((image) => ({
          ...image,
          fileName: newNames.get(image.fileName)!,
        }));
        const copy = copyProject({ ...project, images: renamed }, device.newId, project.createdAt);
        copies.push({ ...copy, isArchived: project.isArchived });
        await report((written.length + copies.length) / steps);
      }
      await storage.addAll(copies);
    } catch (error) {
      for (const fileName of written) imageFiles.remove(fileName);
      throw error;
    }
    for (const copy of copies) projects.getState().put(copy);
    return null;
  }

  return { make, restore };
}
