import { withAwaitedHolidays } from '@/planning/dates/lateHolidays';
import { loadDeviceId } from '@/services/deviceId.service';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createBackups } from '@/stores/backups';
import { createEntitlementStore } from '@/stores/entitlement.store';
import {
  calendarOf,
  createHolidaysStore,
  missingYears,
  type HolidaysStore,
} from '@/stores/holidays.store';
import { clearUnusedImages, eraseWithImages } from '@/stores/imageCleanup';
import { createLoadingStore } from '@/stores/loading.store';
import { createMessagesStore } from '@/stores/messages.store';
import {
  createProjectsStore,
  type ProjectsOptions,
  type ProjectsStore,
} from '@/stores/projects.store';
import { createRecentlyDeletedStore } from '@/stores/recentlyDeleted.store';
import { createRemindersStore } from '@/stores/reminders.store';
import { createSavingStore } from '@/stores/saving.store';
import { createSyncStore } from '@/stores/sync/sync.store';
import { createTodayStore } from '@/stores/today.store';
import { createUnseenStore } from '@/stores/unseen.store';
import { createViewsStore } from '@/stores/views.store';
import type { ProjectSettings } from '@/types/records.types';
import type { Services } from '@/types/services.types';
import { afterPaint } from '@/utils/afterPaint';

export type Stores = ReturnType<typeof createStores>;

/** All the state of one running app. Nothing is shared between two, so a test can run two devices. */
export function createStores(services: Services, refuseAlso?: ProjectsOptions['refuseAlso']) {
  const { device, keyValue, notifier, drive, imageFiles } = services;
  const entitlement = createEntitlementStore(services.billing, keyValue);
  const holidays = createHolidaysStore({ source: services.holidays, keyValue, device });
  const rules = {
    currentTier: () => entitlement.getState().tier,
    calendarFor: (settings: ProjectSettings) => calendarOf(holidays.getState(), settings),
  };
  const projectStores = createProjectStores({
    device,
    keyValue,
    pauseForDrawing: afterPaint,
    refuseAlso,
    ...rules,
  });
  const { projects, loading } = projectStores;

  return {
    ...projectStores,
    backups: createBackups({ ...projectStores, imageFiles, device, ...rules }),
    eraseProject: (id: string) => eraseWithImages({ ...projectStores, imageFiles }, id),
    entitlement,
    holidays,
    reminders: createRemindersStore({ notifier, projects, loading, device }),
    sync: createSyncStore({ drive, projects, loading, imageFiles, keyValue, device, ...rules }),
    unseen: createUnseenStore(projectStores.storage, projects),
    today: createTodayStore(device),
    views: createViewsStore(keyValue),
    messages: createMessagesStore(),
  };
}

interface StorageOptions extends Pick<Services, 'device' | 'keyValue'> {
  pauseForDrawing?(): Promise<void>;
}

/** The projects, with the stores that carry them from and to storage. */
export function createProjectStores(options: ProjectsOptions & StorageOptions) {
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

/** Reads the little that the Project List needs. */
export async function loadEssentials({ entitlement, views, loading }: Stores): Promise<void> {
  await Promise.all([entitlement.getState().readCache(), views.getState().readCache()]);
  await loading.getState().loadList();
}

/** Starts all that can wait until the Project List is on screen. Returns a way to stop. */
export function startBackgroundWork(stores: Stores, { imageFiles }: Services): () => void {
  const { projects, loading, saving, entitlement, holidays, reminders, sync, today } = stores;
  const stops = [
    saving.getState().watch(),
    stores.recentlyDeleted.getState().watch(),
    today.getState().watch(),
    holidays.getState().watch(),
    reminders.getState().watch(),
    sync.getState().watch(),
    // Sync is paused below Premium, so a purchase resumes it.
    entitlement.subscribe(({ tier }, before) => tier !== before.tier && sync.getState().syncAll()),
    watchAwaitedHolidays(projects, holidays),
  ];
  void entitlement.getState().verify();
  void clearUnusedImages({ ...stores, imageFiles });
  void loading.getState().loadRest();
  return () => stops.forEach((stop) => stop());
}

/** Loads each project's holidays, and notes the edits that are made before they are there. */
function watchAwaitedHolidays(projects: ProjectsStore, holidays: HolidaysStore): () => void {
  return projects.subscribe((now, before) => {
    for (const project of Object.values(now.loaded)) {
      const earlier = before.loaded[project.id];
      if (project === earlier) continue;
      void holidays.getState().request(project.settings.holidayCountry);
      if (!earlier || project.updatedAt === earlier.updatedAt) continue;

      const noted = withAwaitedHolidays(
        earlier,
        project,
        missingYears(holidays.getState(), project),
      );
      if (noted !== project) now.put(noted);
    }
  });
}
