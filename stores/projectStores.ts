import { loadDeviceId } from '@/services/deviceId.service';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createLoadingStore } from '@/stores/loading.store';
import { createProjectsStore, type ProjectsNeeds } from '@/stores/projects.store';
import { createRecentlyDeletedStore } from '@/stores/recentlyDeleted.store';
import { createSavingStore } from '@/stores/saving.store';
import type { Device } from '@/types/device.types';
import type { KeyValueStore } from '@/types/storage.types';

interface Needs extends ProjectsNeeds {
  device: Device;
  keyValue: KeyValueStore;
  giveWay?(): Promise<void>;
}

/** The projects, with the stores that carry them from and to storage. */
export function createProjectStores(needs: Needs) {
  const { device, keyValue, giveWay } = needs;
  const storage = createProjectStorage(keyValue, device.now);
  const projects = createProjectsStore(needs);
  const recentlyDeleted = createRecentlyDeletedStore({ storage, projects, device });
  const readDeviceId = () => loadDeviceId(keyValue, device.newId);
  const loading = createLoadingStore({ storage, projects, recentlyDeleted, readDeviceId, giveWay });
  const saving = createSavingStore({ storage, projects, recentlyDeleted, device });
  return { storage, projects, recentlyDeleted, loading, saving };
}
