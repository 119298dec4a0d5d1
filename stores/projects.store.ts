import { createStore } from 'zustand/vanilla';

import { refuseEdit, refuseProject, type Refusal } from '@/planning/allowance';
import { applyEdit } from '@/planning/applyEdit';
import { withFilterRenamed } from '@/planning/people/filter';
import { PlanError } from '@/planning/planError';
import { summarize } from '@/planning/progress/summary';
import {
  NO_HISTORY,
  afterMerge,
  afterSending,
  stepOf,
  withStep,
  type History,
} from '@/planning/undo/history';
import { refuseRestoring } from '@/planning/undo/restoring';
import { revert } from '@/planning/undo/revert';
import type { Tier } from '@/types/billing.types';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { Edit, EditOutcome } from '@/types/edit.types';
import type { Project, ProjectSummary } from '@/types/project.types';
import type { ProjectSettings } from '@/types/records.types';

export interface ProjectsOptions {
  device: Pick<Device, 'now' | 'newId'>;
  currentTier(): Tier;
  calendarFor(settings: ProjectSettings): WorkCalendar;
  /** A rule for edits besides those of the tier. */
  refuseAlso?(outcome: EditOutcome): Refusal | null;
}

export type EditResult = EditOutcome | { refusal: Refusal };

type MergeListener = (local: Project, merged: Project) => void;

export interface ProjectsState {
  deviceId: string;
  /** Every readable project, newest first. */
  summaries: ProjectSummary[];
  /** By id, those that have been read in full. */
  loaded: Record<string, Project>;
  histories: Record<string, History>;

  /** The only way in for a new, copied, imported or joined project, so the limits always hold. */
  add(project: Project): Refusal | null;
  remove(projectId: string): void;
  edit(projectId: string, edit: Edit): EditResult;
  /** What an edit would do, without making it. */
  preview(project: Project, edit: Edit): EditOutcome;
  undo(projectId: string): EditResult;
  redo(projectId: string): EditResult;
  /** Takes a project as read from storage, or with a change to its device-only fields. */
  put(project: Project): void;
  /** Takes a project that now holds another device's work. That is no step to undo. */
  putMerged(project: Project): void;
  /** Reports each such project for as long as the store lives. */
  watchMerges(listener: MergeListener): void;
  /** Call before an upload: an edit that may have reached Drive is undone by a new edit. */
  markSent(projectId: string): void;
}

export type ProjectsStore = ReturnType<typeof createProjectsStore>;

const NO_STEP_MESSAGES = { undo: 'Nothing to undo.', redo: 'Nothing to redo.' };
const GONE = { refusal: { message: 'This project is no longer on this device.' } };

export function newestFirst(a: ProjectSummary, b: ProjectSummary): number {
  return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}

export function createProjectsStore({
  device,
  currentTier,
  calendarFor,
  refuseAlso,
}: ProjectsOptions) {
  return createStore<ProjectsState>((set, get) => {
    const mergeListeners: MergeListener[] = [];
    const historyOf = (projectId: string) => get().histories[projectId] ?? NO_HISTORY;
    const othersThan = (projectId: string) => get().summaries.filter(({ id }) => id !== projectId);

    // Saving, reminders and sync each watch for this, from `startBackgroundWork`.
    function commit(project: Project, history: History) {
      const { loaded } = get();
      set({
        loaded: { ...loaded, [project.id]: withFilterRenamed(project, loaded[project.id]) },
        histories: { ...get().histories, [project.id]: history },
        summaries: [...othersThan(project.id), summarize(project)].sort(newestFirst),
      });
    }

    function contextFor(project: Project) {
      return {
        calendar: calendarFor(project.settings),
        calendarFor,
        newId: device.newId,
        deviceId: get().deviceId,
        now: device.now(),
      };
    }

    function moveStep(projectId: string, from: 'undo' | 'redo', to: 'undo' | 'redo'): EditResult {
      const project = get().loaded[projectId];
      const history = historyOf(projectId);
      const step = history[from].at(-1);
      if (!step) return { refusal: { message: NO_STEP_MESSAGES[from] } };

      const outcome = revert(project, step, contextFor(project));
      // Undo only returns to what the user had, so no limit stands in its way.
      const refusal = from === 'redo' && refuseEdit(currentTier(), outcome);
      if (refusal) return { refusal };
      // An unsent step has been erased, which made no stamps. So its reverse cannot be erased in turn.
      const reverse = stepOf(project, outcome, !step.isUnsent);
      commit(outcome.project, {
        ...history,
        [from]: history[from].slice(0, -1),
        [to]: withStep(history[to], reverse),
      });
      return outcome;
    }

    return {
      deviceId: '',
      summaries: [],
      loaded: {},
      histories: {},

      add(project) {
        const refusal = refuseProject(currentTier(), get().summaries.length, project);
        if (!refusal) commit(project, NO_HISTORY);
        return refusal;
      },

      remove(projectId) {
        const { [projectId]: _project, ...loaded } = get().loaded;
        const { [projectId]: _history, ...histories } = get().histories;
        set({ loaded, histories, summaries: othersThan(projectId) });
      },

      edit(projectId, edit) {
        const project = get().loaded[projectId];
        if (!project) return GONE;
        let outcome: EditOutcome;
        try {
          outcome = applyEdit(project, edit, contextFor(project));
        } catch (error) {
          if (error instanceof PlanError) return { refusal: { message: error.message } };
          throw error;
        }
        if (outcome.project === project) return outcome;

        const refuse = edit.isRestoring ? refuseRestoring : refuseEdit;
        const refusal = refuse(currentTier(), outcome) ?? refuseAlso?.(outcome);
        if (refusal) return { refusal };
        const history = historyOf(projectId);
        commit(outcome.project, {
          ...history,
          undo: withStep(history.undo, stepOf(project, outcome, true)),
          redo: [],
        });
        return outcome;
      },

      preview: (project, edit) => applyEdit(project, edit, contextFor(project)),
      undo: (projectId) => moveStep(projectId, 'undo', 'redo'),
      redo: (projectId) => moveStep(projectId, 'redo', 'undo'),
      put: (project) => commit(project, historyOf(project.id)),

      putMerged(project) {
        const local = get().loaded[project.id];
        commit(project, afterMerge(historyOf(project.id)));
        for (const listener of mergeListeners) listener(local, project);
      },

      watchMerges: (listener) => void mergeListeners.push(listener),

      markSent(projectId) {
        set({ histories: { ...get().histories, [projectId]: afterSending(historyOf(projectId)) } });
      },
    };
  });
}
