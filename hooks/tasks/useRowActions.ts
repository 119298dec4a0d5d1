import { useAsk } from '@/hooks/feedback/useAsk';
import { useEditing } from '@/hooks/project/useEditing';
import { useUpgradeThen } from '@/hooks/tiers/useUpgrade';
import { useActions } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { allowsTasks } from '@/planning/allowance';
import { addDependency } from '@/planning/edits/dependencies';
import { deleteTasks } from '@/planning/edits/tasks';
import { togglePhase } from '@/planning/outline/rows';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';

/** What can be done to a task or a phase, the same from the chart, the list and the sheets. */
export function useRowActions(projectId: string) {
  const navigation = useAppNavigation();
  const { currentProject, currentView, currentTier, putProject, changeView } = useActions();
  const { edit } = useEditing(projectId);
  const upgradeThen = useUpgradeThen();
  const ask = useAsk();
  const current = () => currentProject(projectId);
  const select = (selectedId: string | null) => changeView(projectId, { selectedId });

  // An arrow, because the React Compiler skips a hook in which a declared function calls itself.
  const addTask = (span?: Span, phaseId?: string) => {
    const hasRoom = allowsTasks(currentTier(), current().tasks.length + 1);
    if (hasRoom) navigation.navigate('TaskEditor', { projectId, span, phaseId });
    else void upgradeThen('moreTasks', () => addTask(span, phaseId));
  };

  /** In the phase that the user is working in. */
  function addTaskNearSelection() {
    const { selectedId } = currentView(projectId);
    addTask(undefined, current().tasks.find(({ id }) => id === selectedId)?.phaseId ?? undefined);
  }

  /** While a dependency is being added, this completes it instead. */
  function openTask(taskId: string) {
    const { pendingPredecessorId } = currentView(projectId);
    changeView(projectId, { selectedId: taskId, pendingPredecessorId: null });
    if (pendingPredecessorId) edit(addDependency(pendingPredecessorId, taskId), 'Dependency added');
    else navigation.navigate('TaskEditor', { projectId, taskId });
  }

  function openTaskMenu(taskId: string) {
    select(taskId);
    navigation.navigate('TaskMenu', { projectId, taskId });
  }

  /** Asks first, and tells whether the task was deleted. */
  async function deleteTask(task: Task): Promise<boolean> {
    const isSure = await ask('Confirm', {
      title: `Delete “${task.name}”?`,
      detail: 'Its checklist, dependencies, reminders and images go with it.',
      action: 'Delete',
    });
    return isSure === true && edit(deleteTasks([task.id]), 'Task deleted');
  }

  return {
    select,
    addTask,
    addTaskNearSelection,
    openTask,
    openTaskMenu,
    deleteTask,
    togglePhase: (phaseId: string) => putProject(togglePhase(current(), phaseId)),
    openPhaseMenu: (phaseId: string) => navigation.navigate('PhaseMenu', { projectId, phaseId }),
  };
}
