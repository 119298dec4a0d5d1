import { loadDeviceId } from '@/services/deviceId.service';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createLoadingStore } from '@/stores/loading.store';
import { createProjectsStore, type ProjectsNeeds } from '@/stores/projects.store';
import { createSavingStore } from '@/stores/saving.store';
import type { Device } from '@/types/device.types';
import type { KeyValueStore } from '@/types/storage.types';

interface Needs extends ProjectsNeeds {
  device: Device;
  keyValue: KeyValueStore;
  giveWay?(): Promise<void>;
}

/** The projects, with the two stores that carry them from and to storage. */
export function createProjectStores(needs: Needs) {
  const { device, keyValue, giveWay } = needs;
  const storage = createProjectStorage(keyValue);
  const projects = createProjectsStore(needs);
  const readDeviceId = () => loadDeviceId(keyValue, device.newId);
  const loading = createLoadingStore({ storage, projects, readDeviceId, giveWay });
  return { projects, loading, saving: createSavingStore({ storage, projects, loading, device }) };
}
