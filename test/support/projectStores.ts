import { schedulingCalendar } from '@/planning/dates/calendar';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createProjectStores } from '@/stores/appStores';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import type { Tier } from '@/types/billing.types';
import type { Project } from '@/types/project.types';

/** The same list each time, as the holidays store gives. */
const NO_HOLIDAYS = [] as const;

/** A disk that already holds these projects. */
export async function aDiskWith(projects: Project[]) {
  const keyValue = createFakeKeyValue();
  const storage = createProjectStorage(keyValue);
  for (const project of projects) await storage.save(project);
  return keyValue;
}

/** The project stores of one device with no screens, once they have read its disk. */
export async function openProjectStores({
  keyValue = createFakeKeyValue(),
  device = createFakeDevice(),
  currentTier = (): Tier => 'pro',
} = {}) {
  const stores = createProjectStores({
    device,
    keyValue,
    currentTier,
    calendarFor: (settings) => schedulingCalendar(settings, NO_HOLIDAYS),
  });
  await stores.loading.getState().loadList();
  await stores.loading.getState().loadRest();
  return { ...stores, keyValue, device };
}
