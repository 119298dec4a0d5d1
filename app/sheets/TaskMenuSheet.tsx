import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';

import { Gone } from '@/components/layout/Gone';
import { Sheet } from '@/components/layout/Sheet';
import { MoveToPhaseRow } from '@/components/project/MoveToPhaseRow';
import { SelectRow } from '@/components/selection/SelectRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { usePickImages } from '@/hooks/images/usePickImages';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject, useReveal } from '@/hooks/project/useProject';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useActions } from '@/hooks/useApp';
import { useClose, useCloseThen, useOpenProject, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { duplicateRows } from '@/planning/edits/duplicate';
import { addImages } from '@/planning/edits/images';
import { countPulledIn, isDoneEarly, pullIn } from '@/planning/edits/pullIn';
import { setDone } from '@/planning/edits/saveDraft';
import { countText } from '@/utils/countText';

export function TaskMenuSheet({ route }: ScreenProps<'TaskMenu'>) {
  const { projectId, taskId } = route.params;
  const project = useProject();
  const { previewEdit, changeView } = useActions();
  const { edit } = useEditing(projectId);
  const { deleteTask } = useRowActions(projectId);
  const pickImages = usePickImages();
  const dates = useDateText();
  const today = useToday();
  const close = useClose();
  const closeThen = useCloseThen();
  const openProject = useOpenProject();
  const reveal = useReveal();
  const isOverToday = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Today'),
  );
  const task = project.tasks.find(({ id }) => id === taskId);
  const pullCount = useMemo(
    () => countPulledIn(previewEdit(project, pullIn([taskId], today))),
    [previewEdit, project, taskId, today],
  );

  // The sheet stays open under the picker: iOS presents nothing while a sheet is closing.
  async function attach() {
    const images = await pickImages(taskId, project.images.length);
    if (images.length > 0 && edit(addImages(images))) close();
  }

  /** Selecting and adding a dependency go on among the project's rows, which Today does not show. */
  function goToProject() {
    if (!isOverToday) return;
    openProject(projectId);
    reveal(projectId, taskId);
  }

  function beginDependency() {
    changeView(projectId, { pendingPredecessorId: taskId });
    goToProject();
  }

  if (!task) return <Gone />;
  const laterTasks = countText(pullCount, 'later task');
  const pullDetail = isDoneEarly(task, today)
    ? `Ends this today and starts ${laterTasks} sooner`
    : `Starts ${laterTasks} sooner`;
  return (
    <Sheet title={task.name} subtitle={dates.span(task)}>
      <Panel isFlush>
        <MenuRow
          icon="check"
          label={task.done ? 'Mark not done' : 'Mark done'}
          onPress={closeThen(() => edit(setDone(taskId, !task.done)))}
        />
        {pullCount > 0 && (
          <MenuRow
            icon="pullIn"
            label="Pull in"
            detail={pullDetail}
            onPress={closeThen(() => edit(pullIn([taskId], today)))}
          />
        )}
        <MenuRow
          icon="copy"
          label="Duplicate"
          onPress={closeThen(() => edit(duplicateRows([taskId])))}
        />
        <MoveToPhaseRow item={task} />
        <SelectRow rowId={taskId} onSelected={goToProject} />
        <MenuRow
          icon="dependency"
          label="Add dependency"
          detail="Then tap the task that starts after this one"
          feature="dependencies"
          onPress={closeThen(beginDependency)}
        />
        <MenuRow icon="image" label="Attach image" feature="images" onPress={attach} />
        <MenuRow
          icon="delete"
          label="Delete"
          isDanger
          onPress={closeThen(() => deleteTask(task))}
        />
      </Panel>
    </Sheet>
  );
}
