import { loadDeviceId } from '@/services/deviceId.service';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createLoadingStore } from '@/stores/loading.store';
import { createProjectsStore, type ProjectsOptions } from '@/stores/projects.store';
import { createRecentlyDeletedStore } from '@/stores/recentlyDeleted.store';
import { createSavingStore } from '@/stores/saving.store';
import type { Device } from '@/types/device.types';
import type { KeyValueStore } from '@/types/storage.types';

interface Options extends ProjectsOptions {
  device: Device;
  keyValue: KeyValueStore;
  pauseForDrawing?(): Promise<void>;
}

/** The projects, with the stores that carry them from and to storage. */
export function createProjectStores(options: Options) {
  const { device, keyValue, pauseForDrawing } = options;
  const storage = createProjectStorage(keyValue, device.now);
  const projects = createProjectsStore(options);
  const recentlyDeleted = createRecentlyDeletedStore({ storage, projects, device });
  const readDeviceId = () => loadDeviceId(keyValue, device.newId);
  const loading = createLoadingStore({
    storage,
    projects,
    recentlyDeleted,
    readDeviceId,
    pauseForDrawing,
  });
  const saving = createSavingStore({ storage, projects, recentlyDeleted, device });
  return { storage, projects, recentlyDeleted, loading, saving };
}
