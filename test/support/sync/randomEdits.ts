import { addDependency } from '@/planning/edits/links';
import { setDone } from '@/planning/edits/saveDraft';
import { updateSettings } from '@/planning/edits/settings';
import { addTasks, deleteTasks, updateTask } from '@/planning/edits/tasks';
import { moveAfter } from '@/planning/ordering';
import { BASELINE_ID, UNSTAMPED } from '@/planning/records';
import { aPhase, aReminder, aTask, anImage, anItem } from '@/test/support/builders';
import { adding, changing, removing } from '@/test/support/sync/edits';
import { ID, type Phone } from '@/test/support/sync/phones';

export type Random = (below: number) => number;

/** Does one of the things that a user can do. `fresh` is a name that nothing has yet. */
export function editAtRandom(phone: Phone, random: Random, fresh: string) {
  const { edit } = phone;
  const project = phone.project();
  const oneOf = <T>(list: readonly T[]): T | undefined => list[random(list.length || 1)];
  const task = oneOf(project.tasks);
  const other = oneOf(project.tasks);
  const item = oneOf(project.checklist);
  const link = oneOf(project.dependencies);
  const conflict = oneOf(project.conflicts);
  const days = random(9) - 4;

  const addTask = () => edit(addTasks([aTask({ name: fresh })]));
  if (!task || !other) return addTask();
  const addLink = () =>
    edit((plan, tools) =>
      addDependency(task.id, other.id, random(2))(plan, { ...tools, newId: () => fresh }),
    );

  function removeSomething() {
    const kind = oneOf([
      'phases',
      'checklist',
      'dependencies',
      'reminders',
      'images',
      'baselines',
    ] as const)!;
    edit(removing(kind, oneOf<{ id: string }>(project[kind])?.id ?? ''));
  }

  const choices = [
    addTask,
    addLink,
    addLink,
    removeSomething,
    removeSomething,
    phone.undo,
    phone.undo,
    () => phone.projects.getState().redo(ID),
    () => edit(updateTask(task.id, { name: fresh })),
    () => edit(updateTask(task.id, { start: task.start + days, end: task.end + days })),
    () => edit(updateTask(task.id, { end: task.end + Math.abs(days) })),
    () => edit(updateTask(task.id, { isFixed: !task.isFixed })),
    () => edit(updateTask(task.id, { phaseId: oneOf(project.phases)?.id ?? null })),
    () => edit((plan) => ({ ...plan, tasks: moveAfter(plan.tasks, task.id, other.id) })),
    () => edit(setDone(task.id, !task.done)),
    () => edit(deleteTasks([task.id])),
    () => edit(adding('phases', aPhase(fresh))),
    () => edit(adding('checklist', anItem(task.id, fresh))),
    () => edit(adding('reminders', aReminder(task.id, { id: fresh }))),
    () => item && edit(changing('checklist', item.id, { checked: !item.checked })),
    () => link && edit(changing('dependencies', link.id, { lagDays: Math.abs(days) })),
    () => edit(updateSettings({ name: fresh })),
    () => conflict && phone.state().restoreConflict(ID, conflict.id),
    () => {
      const spans = { [task.id]: { start: task.start, end: task.end } };
      const baseline = { id: BASELINE_ID, stamp: UNSTAMPED, savedOn: task.start, spans };
      edit((plan) => ({ ...plan, baselines: [baseline] }));
    },
    () => {
      const fileName = `${fresh}.jpg`;
      phone.imageFiles.files.set(fileName, btoa(fresh));
      edit(adding('images', anImage(task.id, { id: fresh, fileName })));
    },
  ];
  return oneOf(choices)!();
}
