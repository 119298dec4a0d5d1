import { TASK_COLOURS } from '@/constants/taskColours';
import { draftOf, withChecklist, withDone, withFields } from '@/planning/editor/taskDraft';
import { changeCalendar } from '@/planning/edits/calendarChange';
import { addDependency } from '@/planning/edits/dependencies';
import { duplicateRows } from '@/planning/edits/duplicate';
import { addImages, removeImage } from '@/planning/edits/images';
import { addPhase, deleteRows, removePhase, savePhase } from '@/planning/edits/phases';
import { pullIn } from '@/planning/edits/pullIn';
import { moveRow, moveToPhase } from '@/planning/edits/reorder';
import { setDone } from '@/planning/edits/saveDraft';
import { shiftTasks } from '@/planning/edits/shift';
import { addTasks, deleteTasks, updateTask } from '@/planning/edits/tasks';
import { insertInOrder, moveToIndex } from '@/planning/outline/ordering';
import { removeBaseline, saveBaseline } from '@/planning/progress/baseline';
import { progressFields } from '@/planning/progress/progress';
import { patchRecord } from '@/planning/records';
import { aLink, aReminder, aTask, anImage, anItem } from '@/test/support/builders';
import type { Person } from '@/test/support/sync/person';
import { oneOf, type Random } from '@/test/support/sync/random';

/**
 * Does one of the things that a user can do, and says which. `fresh` is a text that nothing has had
 * yet.
 */
export function actAtRandom(person: Person, random: Random, fresh: string): string {
  const { editor, phone } = person;
  if (editor && random(2) === 0) return changeDraft(person, random, fresh);
  if (editor) {
    person.editor = null;
    person.save(editor.opened, editor.draft);
    return 'saves';
  }

  const task = oneOf(random, phone.project().tasks);
  const conflict = oneOf(random, phone.project().conflicts);
  const roll = random(100);
  if (roll < 25 && task) {
    const opened = draftOf(phone.project(), task);
    person.editor = { opened, draft: opened };
    return `opens ${task.id} and ${changeDraft(person, random, fresh)}`;
  }
  if (roll >= 25 && roll < 45) {
    const direction = roll < 38 ? 'undo' : 'redo';
    person[direction]();
    return `taps ${direction}`;
  }
  if (roll >= 45 && roll < 60 && conflict) {
    person.restore(conflict);
    return 'restores an edit';
  }
  return editPlan(person, random, fresh);
}

function editPlan({ edit, phone }: Person, random: Random, fresh: string): string {
  const { tasks, phases, images, settings } = phone.project();
  const [task, other] = [oneOf(random, tasks), oneOf(random, tasks)];
  const phase = oneOf(random, phases);
  const image = oneOf(random, images);
  const colour = oneOf(random, TASK_COLOURS)!.light;
  const by = oneOf(random, [-3, -2, -1, 1, 2, 3])!;

  const choices = { [`adds task ${fresh}`]: addTasks([aTask({ name: fresh })]) };
  if (task && other) {
    const { id, start, end } = task;
    const fileName = `${fresh}.jpg`;
    const setting = oneOf(random, [
      { name: fresh },
      { colour },
      { workingDaysOnly: !settings.workingDaysOnly },
      { weekendDays: by > 0 ? [5, 6] : [0, 6] },
      { extraDaysOff: [start] },
      { weekStart: 1 - settings.weekStart },
    ]);
    Object.assign(choices, {
      [`renames ${id}`]: updateTask(id, { name: fresh }),
      [`writes a note on ${id}`]: updateTask(id, { notes: fresh }),
      [`colours ${id}`]: updateTask(id, { colour }),
      [`drags ${id} by ${by}`]: shiftTasks((each) => each.id === id, by),
      [`resizes ${id} by ${by}`]: updateTask(id, {
        end: task.isMilestone ? end : Math.max(start, end + by),
      }),
      [`shifts the plan by ${by}`]: shiftTasks(() => true, by),
      [`pulls in after ${id}`]: pullIn([id], start),
      [`ticks or unticks ${id}`]: setDone(id, !task.done),
      [`moves the row of ${id} by ${by}`]: moveRow(id, by),
      [`duplicates ${id}`]: duplicateRows([id]),
      [`deletes ${id}`]: deleteTasks([id]),
      [`deletes ${id} and ${other.id}`]: deleteTasks([id, other.id]),
      [`makes ${other.id} follow ${id}`]: addDependency(id, other.id),
      [`makes ${id} follow ${other.id} with a gap`]: addDependency(other.id, id, 1),
      [`sets ${JSON.stringify(setting)}`]: changeCalendar(setting, phone.calendarFor(settings)),
      [`puts a new phase around ${id}`]: addPhase(fresh, [id]),
      [`saves or removes the baseline`]: by > -2 ? saveBaseline(start) : removeBaseline,
      [`adds image ${fresh} to ${id}`]: (project, context) => {
        phone.imageFiles.files.set(fileName, btoa(fresh));
        return addImages([anImage(id, { id: fresh, fileName })])(project, context);
      },
    });
  }
  if (phase) {
    const { id } = phase;
    Object.assign(choices, {
      [`renames phase ${id}`]: savePhase(phase, fresh, new Map()),
      [`moves phase ${id} by ${by}`]: moveRow(id, by),
      [`moves phase ${id} into the first`]: moveToPhase([id], phases[0].id),
      [`removes phase ${id}`]: by > -2 ? removePhase(id) : deleteRows([id]),
    });
  }
  if (image) choices[`removes image ${image.id}`] = removeImage(image.id);

  const [told, chosen] = oneOf(random, Object.entries(choices))!;
  edit(chosen);
  return told;
}

function changeDraft({ editor, phone }: Person, random: Random, fresh: string): string {
  const { draft } = editor!;
  const { task, checklist, dependencies, reminders } = draft;
  const item = oneOf(random, checklist);
  const dependency = oneOf(random, dependencies);
  const reminder = oneOf(random, reminders);
  const taken = [task.id, ...dependencies.map(({ fromTaskId }) => fromTaskId)];
  const other = oneOf(
    random,
    phone.project().tasks.filter(({ id }) => !taken.includes(id)),
  );
  const number = 1 + random(4);
  const start = task.start + random(7) - 3;
  const newItem = { ...anItem(task.id, fresh), id: fresh };
  const { deviceId } = phone.projects.getState();
  const without = (list, record) => list.filter((each) => each !== record);
  const withItem = (fields) => withChecklist(draft, patchRecord(checklist, item!.id, fields));

  const choices = {
    'types a name': () => withFields(draft, { name: fresh }),
    'types a note': () => withFields(draft, { notes: fresh }),
    'names a person': () => withFields(draft, { people: [fresh] }),
    'picks a colour': () => withFields(draft, { colour: TASK_COLOURS[number].light }),
    'picks dates': () => withFields(draft, { start, end: start + number, isMilestone: false }),
    'makes it a milestone': () => withFields(draft, { end: task.start, isMilestone: true }),
    'flips Fixed': () => withFields(draft, { isFixed: !task.isFixed }),
    'flips Done': () => withDone(draft, !task.done),
    [`adds item ${fresh}`]: () =>
      withChecklist(draft, insertInOrder(checklist, checklist.length, [newItem], deviceId)),
    [`adds reminder ${fresh}`]: () => ({
      ...draft,
      reminders: [...reminders, aReminder(task.id, { id: fresh })],
    }),
    ...(!item && { 'types a percentage': () => withFields(draft, progressFields(random(100))) }),
    ...(item && {
      [`ticks or unticks ${item.id}`]: () => withItem({ checked: !item.checked }),
      [`rewrites ${item.id}`]: () => withItem({ text: fresh }),
      [`puts ${item.id} first`]: () => withChecklist(draft, moveToIndex(checklist, item.id, 0)),
      [`removes ${item.id}`]: () => withChecklist(draft, without(checklist, item)),
    }),
    ...(other && {
      [`adds predecessor ${other.id}`]: () => ({
        ...draft,
        dependencies: [...dependencies, { ...aLink(other.id, task.id, random(2)), id: fresh }],
      }),
    }),
    ...(dependency && {
      [`sets the gap of ${dependency.id}`]: () => ({
        ...draft,
        dependencies: patchRecord(dependencies, dependency.id, { lagDays: number }),
      }),
      [`removes ${dependency.id}`]: () => ({
        ...draft,
        dependencies: without(dependencies, dependency),
      }),
    }),
    ...(reminder && {
      [`sets the time of ${reminder.id}`]: () => ({
        ...draft,
        reminders: patchRecord(reminders, reminder.id, { time: `1${number}:00` }),
      }),
      [`removes ${reminder.id}`]: () => ({ ...draft, reminders: without(reminders, reminder) }),
    }),
  };
  const [told, change] = oneOf(random, Object.entries(choices))!;
  editor!.draft = change();
  return told;
}
