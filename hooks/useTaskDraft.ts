import { useState } from 'react';

import type { Routes } from '@/constants/routes';
import { useServices, useStores } from '@/hooks/useApp';
import { useCalendar, useHolidayRequest } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useDateText';
import { useEditing } from '@/hooks/useEditing';
import { useReveal } from '@/hooks/useProject';
import { hasDraftChanged, saveDraft } from '@/planning/edits/saveDraft';
import {
  placementAfter,
  placementAtEnd,
  tasksInSequence,
  type Placement,
} from '@/planning/newTasks';
import { byId } from '@/planning/records';
import { draftOf, problemsOf, type TaskDraft } from '@/planning/taskDraft';
import type { Project } from '@/types/project.types';

/** What each section of the Task Editor is given. */
export interface DraftProps {
  project: Project;
  draft: TaskDraft;
  onChange(change: (draft: TaskDraft) => TaskDraft): void;
}

/** The Task Editor's state. The project is untouched until `save`, so typing redraws no chart. */
export function useTaskDraft(project: Project, { taskId, span, phaseId }: Routes['TaskEditor']) {
  const { newId } = useServices().device;
  const calendar = useCalendar(project.settings);
  const today = useToday();
  const { projects } = useStores();
  const { edit } = useEditing(project.id);
  const reveal = useReveal();
  const taskAt = (placement: Placement) =>
    tasksInSequence([''], placement, 1, { calendar, newId })[0];

  const [opened, setOpened] = useState(() => {
    const existing = project.tasks.find(({ id }) => id === taskId);
    return draftOf(
      project,
      existing ?? { ...taskAt(placementAtEnd(project, today, phaseId)), ...span },
    );
  });
  const [draft, setDraft] = useState(opened);
  const [hasTriedToSave, setTriedToSave] = useState(false);
  const problems = problemsOf(draft);
  useHolidayRequest(project.settings, draft.task);

  /** Tells whether the draft is valid. */
  function save(onSaved: () => void, announcement?: string): boolean {
    setTriedToSave(true);
    if (Object.values(problems).some(Boolean)) return false;
    edit(saveDraft(opened, draft), announcement, () => {
      const { id, start, phaseId: savedPhaseId } = draft.task;
      if (start !== opened.task.start || savedPhaseId !== opened.task.phaseId) {
        reveal(project.id, id);
      }
      onSaved();
    });
    return true;
  }

  function startNext() {
    // As saved, since a predecessor may have pushed it.
    const saved = byId(projects.getState().loaded[project.id].tasks).get(draft.task.id)!;
    const next = draftOf(project, taskAt(placementAfter(saved)));
    setOpened(next);
    setDraft(next);
    setTriedToSave(false);
  }

  return {
    draft,
    setDraft,
    hasChanges: hasDraftChanged(opened, draft),
    // An empty name is no mistake until the user tries to save it.
    problems: {
      ...problems,
      name: hasTriedToSave || draft.task.name.trim() ? problems.name : null,
    },
    save,
    startNext,
  };
}
