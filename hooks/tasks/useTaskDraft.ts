import { useState } from 'react';

import type { Routes } from '@/constants/routes';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useEditing } from '@/hooks/project/useEditing';
import { useReveal } from '@/hooks/project/useProject';
import { useActions, useServices } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import {
  placementAfter,
  placementAtEnd,
  newTaskAt,
  type Placement,
} from '@/planning/creating/newTasks';
import { decidingPredecessor } from '@/planning/dependencies/pushing';
import { withSavedDates } from '@/planning/editor/savedDates';
import { draftOf, problemsOf, withFields, type TaskDraft } from '@/planning/editor/taskDraft';
import { hasDraftChanged, saveDraft } from '@/planning/edits/saveDraft';
import { byId } from '@/planning/records';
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
  const { currentProject, previewEdit } = useActions();
  const { edit } = useEditing(project.id);
  const reveal = useReveal();
  const taskAt = (placement: Placement) => ({
    ...newTaskAt(placement, { calendar, newId }),
    people: project.personFilter ? [project.personFilter.person] : [],
  });

  const [opened, setOpened] = useState(() => {
    const existing = project.tasks.find(({ id }) => id === taskId);
    return draftOf(
      project,
      existing ?? { ...taskAt(placementAtEnd(project, today, phaseId)), ...span },
    );
  });
  // The entered dates are kept, so that they are back when a dependency is removed again.
  const [entered, setDraft] = useState(opened);
  const draft = withSavedDates(project, opened, entered, previewEdit);
  const isHeld = draft.task.start !== entered.task.start;
  const [durationProblem, setDurationProblem] = useState<string | null>(null);
  const [gapProblem, setGapProblem] = useState<string | null>(null);
  const [hasTriedToSave, setTriedToSave] = useState(false);
  const problems = { ...problemsOf(draft), duration: durationProblem, gap: gapProblem };

  /** Tells whether the draft is valid. */
  function save(onSaved: () => void, announcement?: string): boolean {
    setTriedToSave(true);
    if (Object.values(problems).some(Boolean)) return false;
    edit(saveDraft(opened, entered), announcement, () => {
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
    const saved = byId(currentProject(project.id).tasks).get(draft.task.id)!;
    const next = draftOf(project, taskAt(placementAfter(saved)));
    setOpened(next);
    setDraft(next);
    setTriedToSave(false);
  }

  return {
    draft,
    setDraft,
    hasChanges: hasDraftChanged(opened, draft),
    hasChangesBesidesName: hasDraftChanged(opened, withFields(draft, { name: opened.task.name })),
    /** The predecessor that makes the task start later than was entered. */
    heldBy: isHeld
      ? decidingPredecessor(
          { ...project, dependencies: draft.dependencies },
          draft.task.id,
          calendar,
        )?.task
      : undefined,
    setDurationProblem,
    setGapProblem,
    // An empty name is no mistake until the user tries to save it.
    problems: {
      ...problems,
      name: hasTriedToSave || draft.task.name.trim() ? problems.name : null,
    },
    save,
    startNext,
  };
}
