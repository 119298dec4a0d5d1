import { useState } from 'react';

import { useEditingOfAny } from '@/hooks/project/useEditing';
import { useTasksBehind } from '@/hooks/tasks/useTasksBehind';
import { useActions } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { catchUp } from '@/planning/edits/catchUp';
import type { Answer, Answers } from '@/planning/progress/catchUp';

/** The answers given so far, for one project or for all, and what they would do to each plan. */
export function useCatchUp(projectId?: string) {
  const { previewEdit, say } = useActions();
  const today = useToday();
  const editingOf = useEditingOfAny();
  const [answersByProject, setAnswers] = useState<Record<string, Answers | undefined>>({});

  const plans = useTasksBehind(projectId).map(({ project, calendar, tasks }) => {
    const answers = answersByProject[project.id] ?? {};
    const edit = catchUp(answers, today);
    const earliestFirst = tasks.slice().sort((a, b) => a.start - b.start);
    const isAnswered = tasks.some(({ id }) => answers[id]);
    const outcome = isAnswered ? previewEdit(project, edit) : null;
    return { project, calendar, tasks: earliestFirst, answers, edit, outcome };
  });
  const answered = plans.filter(({ outcome }) => outcome);

  function answer(ofProjectId: string, taskId: string, given: Answer | undefined) {
    setAnswers((all) => ({ ...all, [ofProjectId]: { ...all[ofProjectId], [taskId]: given } }));
  }

  function undoAll() {
    for (const { project } of answered) editingOf(project.id).undo();
  }

  /** One Undo step in each project. Returns false if any project refuses its edit. */
  function update(): boolean {
    const isUpdated = answered.every(({ project, edit }) =>
      editingOf(project.id).edit(edit, 'Plan updated'),
    );
    if (isUpdated && answered.length > 1) {
      say(`${answered.length} plans updated`, { isAboutEdit: true, undo: undoAll });
    }
    return isUpdated;
  }

  return { plans, hasAnswers: answered.length > 0, answer, update };
}
