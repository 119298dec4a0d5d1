import type { Feature } from '@/constants/features';
import type { IconName } from '@/constants/icons';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useEditing } from '@/hooks/project/useEditing';
import { phaseOptions } from '@/hooks/tasks/useChoosePhase';
import { useSelecting } from '@/hooks/tasks/useSelection';
import { useActions } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { chainTasks } from '@/planning/edits/dependencies';
import { duplicateRows } from '@/planning/edits/duplicate';
import { withPeopleChange } from '@/planning/edits/people';
import { deleteRows } from '@/planning/edits/phases';
import { moveToPhase } from '@/planning/edits/reorder';
import { setAllDone, updateTasks } from '@/planning/edits/tasks';
import {
  isTask,
  itemById,
  itemsInOrder,
  itemsText,
  outermostOf,
  type OutlineItem,
} from '@/planning/outline/outline';
import { includesPerson, peopleOn } from '@/planning/people/names';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

export interface SelectionAction {
  label: string;
  icon: IconName;
  /** How many of the selected rows must be tasks. */
  fewestTasks: number;
  feature?: Feature;
  isDanger?: boolean;
  run(): unknown;
}

const NEW_PHASE = { value: '', label: 'New phase' };

/** The value that all of some items have, if they agree. */
function sharedValue<Item, Value>(items: Item[], valueOf: (item: Item) => Value) {
  const [value, ...others] = new Set(items.map(valueOf));
  return others.length === 0 ? value : undefined;
}

/** What can be done to the selected rows. Each action is one Undo step. */
export function useSelectionActions(project: Project, items: OutlineItem[]): SelectionAction[] {
  const projectId = project.id;
  const navigation = useAppNavigation();
  const { currentProject } = useActions();
  const { edit } = useEditing(projectId);
  const { selectRows, stop } = useSelecting(projectId);
  const ask = useAsk();
  const ids = items.map(({ id }) => id);
  const tasks = items.filter(isTask);
  const taskIds = tasks.map(({ id }) => id);
  const count = countText(tasks.length, 'task');
  const areDone = sharedValue(tasks, (task) => task.done) === true;

  function move() {
    navigation.navigate('ShiftPlan', { projectId, taskIds });
  }

  function addDependencies() {
    edit(chainTasks(taskIds), `Linked ${count}`);
  }

  async function choosePhase() {
    const options = [NEW_PHASE, ...phaseOptions(project, ids)];
    const chosen = sharedValue(outermostOf(project, ids), (item) => item.phaseId);
    const option =
      project.phases.length > 0
        ? await ask('Choose', { title: 'Phase', options, chosen })
        : NEW_PHASE;
    if (option === NEW_PHASE) navigation.navigate('PhaseEditor', { projectId, memberIds: ids });
    else if (option) edit(moveToPhase(ids, option.value), `Moved ${itemsText(items)}`);
  }

  async function chooseColour() {
    const colour = await ask('ChooseColour', { chosen: sharedValue(tasks, (task) => task.colour) });
    if (colour) {
      edit(
        updateTasks(taskIds, () => ({ colour })),
        `Coloured ${count}`,
      );
    }
  }

  async function choosePeople() {
    const everyone = peopleOn(tasks);
    const onAll = everyone.filter((name) =>
      tasks.every(({ people }) => includesPerson(people, name)),
    );
    const change = await ask('Who', {
      onAll,
      onSome: everyone.filter((name) => !onAll.includes(name)),
    });
    if (!change) return;
    edit(
      updateTasks(taskIds, ({ people }) => ({ people: withPeopleChange(people, change) })),
      `Changed who does ${count}`,
    );
  }

  function toggleDone() {
    edit(setAllDone(taskIds, !areDone), `Marked ${count} ${areDone ? 'not done' : 'done'}`);
  }

  // The copies stand on the originals' dates, so they are what the user will move next.
  function duplicate() {
    edit(duplicateRows(ids), `Duplicated ${itemsText(items)}`, () => {
      const allIds = itemsInOrder(currentProject(projectId)).map(({ id }) => id);
      selectRows(allIds.filter((id) => !itemById(project, id)));
    });
  }

  async function remove() {
    const isSure = await ask('Confirm', {
      title: `Delete ${itemsText(items)}?`,
      detail: 'Checklists, dependencies, reminders and images go with their tasks.',
      action: 'Delete',
    });
    if (isSure) edit(deleteRows(ids), `Deleted ${itemsText(items)}`, stop);
  }

  return [
    { label: 'Move', icon: 'shift', fewestTasks: 1, run: move },
    {
      label: 'Link in order',
      icon: 'dependency',
      fewestTasks: 2,
      feature: 'dependencies',
      run: addDependencies,
    },
    { label: 'Phase', icon: 'folder', fewestTasks: 0, run: choosePhase },
    { label: 'Who', icon: 'people', fewestTasks: 1, run: choosePeople },
    { label: 'Colour', icon: 'colour', fewestTasks: 1, run: chooseColour },
    { label: areDone ? 'Not done' : 'Done', icon: 'check', fewestTasks: 1, run: toggleDone },
    { label: 'Duplicate', icon: 'copy', fewestTasks: 0, run: duplicate },
    { label: 'Delete', icon: 'delete', fewestTasks: 0, isDanger: true, run: remove },
  ];
}
