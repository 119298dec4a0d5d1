import type { Stores } from '@/stores/appStores';
import { viewOf } from '@/stores/views.store';
import { memoize } from '@/utils/memoize';

export type Actions = ReturnType<typeof actionsOf>;

/**
 * What a screen can ask of the stores. Those that read give the value at that moment, for a
 * handler. What a component draws must come from a hook instead, so that it is drawn again.
 */
export const actionsOf = memoize((stores: Stores) => {
  const { projects, loading, saving, recentlyDeleted, views, messages } = stores;
  const { entitlement, holidays, reminders, sync, unseen, today } = stores;
  return {
    currentProject: (projectId: string) => projects.getState().loaded[projectId],
    currentSummaries: () => projects.getState().summaries,
    loadedProjects: () => Object.values(projects.getState().loaded),
    addProject: projects.getState().add,
    putProject: projects.getState().put,
    makeEdit: projects.getState().edit,
    previewEdit: projects.getState().preview,
    undoEdit: projects.getState().undo,
    redoEdit: projects.getState().redo,

    loadProject: loading.getState().loadProject,
    discardUnreadable: loading.getState().discardUnreadable,
    saveNow: saving.getState().flush,
    deleteProject: recentlyDeleted.getState().deleteProject,
    restoreProject: recentlyDeleted.getState().restore,

    currentView: (projectId: string) => viewOf(views.getState(), projectId),
    changeView: views.getState().change,

    currentToast: () => messages.getState().toast,
    say: messages.getState().say,
    dismissToast: messages.getState().dismiss,

    currentTier: () => entitlement.getState().tier,
    buyTier: entitlement.getState().buy,
    restorePurchases: entitlement.getState().restore,

    currentDay: () => today.getState().today,
    currentHolidays: holidays.getState,
    requestHolidays: holidays.getState().request,
    requestHolidaysBriefly: holidays.getState().requestBriefly,
    retryHolidays: holidays.getState().retry,

    askReminderPermission: reminders.getState().askPermission,

    syncNow: sync.getState().syncNow,
    setOpenProject: sync.getState().setOpenProject,
    risksOfLeaving: sync.getState().risksOfLeaving,
    currentUnseen: (projectId: string) => unseen.getState().byProject[projectId],
    loadUnseen: unseen.getState().load,
    markSeen: unseen.getState().markSeen,
  };
});
