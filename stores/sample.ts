import { SAMPLE_ID } from '@/constants/samplePlan';
import { SAMPLE_LIMIT_MESSAGE, refuseAdding, sampleAround } from '@/planning/creating/sample';
import { PlanError } from '@/planning/planError';
import { createStores, type Stores } from '@/stores/appStores';
import type { Services } from '@/types/services.types';
import type { KeyValueStore } from '@/types/storage.types';

const NO_STORAGE: KeyValueStore = {
  getAllKeys: async () => [],
  getItem: async () => null,
  multiGet: async (keys) => keys.map((key) => [key, null]),
  setItem: async () => {},
  multiSet: async () => {},
  multiRemove: async () => {},
};

export type Sample = ReturnType<typeof createSample>;

/**
 * The sample plan, in stores of its own that have Pro and no storage. The app's stores never hold
 * it, so no list, limit, backup or reminder has to leave it out.
 */
export function createSample(appServices: Services, { today, messages, reminders }: Stores) {
  const services: Services = {
    ...appServices,
    keyValue: NO_STORAGE,
    // A picked photo would be written to disk before the edit that adds it is refused.
    photoPicker: { pick: () => Promise.reject(new PlanError(SAMPLE_LIMIT_MESSAGE)) },
  };
  const stores: Stores = { ...createStores(services, refuseAdding), today, messages, reminders };
  const { project, deliveryId } = sampleAround(today.getState().today, services.device);

  stores.entitlement.setState({ tier: 'pro' });
  stores.projects.getState().put(project);
  stores.views.getState().change(SAMPLE_ID, { zoom: 'fit', selectedId: deliveryId });
  return { services, stores, deliveryId };
}
