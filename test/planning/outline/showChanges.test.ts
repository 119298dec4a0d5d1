import { applyEdit } from '@/planning/applyEdit';
import { deleteRows } from '@/planning/edits/phases';
import { updateSettings } from '@/planning/edits/settings';
import { shiftTasks } from '@/planning/edits/shift';
import { deleteTasks, setAllDone, updateTask } from '@/planning/edits/tasks';
import { changedRowId } from '@/planning/outline/showChanges';
import { describeUndo } from '@/planning/undo/describeUndo';
import { aContext, aLink, aProject, aTask, anOutline } from '@/test/support/builders';
import type { Edit } from '@/types/edit.types';

const KITCHEN = aProject({
  tasks: [
    aTask({ name: 'Strip' }),
    aTask({ name: 'Wire' }),
    aTask({ name: 'Tile', start: '2027-05-04' }),
  ],
  dependencies: [aLink('Wire', 'Tile')],
});

const outcomeOf = (edit: Edit) => applyEdit(KITCHEN, edit, aContext(KITCHEN));
const rowFor = (edit: Edit, topRow: number) =>
  changedRowId(outcomeOf(edit).changes, KITCHEN.tasks, topRow);

describe('the row that shows a change', () => {
  test('keeps the user’s place when the whole plan moved', () => {
    expect(
      rowFor(
        shiftTasks(() => true, 150),
        1,
      ),
    ).toBe('Wire');
  });

  test('is the edited task, and not one that it pushed', () => {
    expect(
      rowFor(
        shiftTasks(({ id }) => id === 'Wire', 5),
        2,
      ),
    ).toBe('Wire');
  });

  test('is none after a deletion', () => {
    expect(rowFor(deleteTasks(['Wire']), 0)).toBeUndefined();
  });
});

test.each([
  ['Removed “Wire”', deleteTasks(['Wire'])],
  ['Removed 2 tasks', deleteTasks(['Wire', 'Tile'])],
  ['Moved 3 tasks back', shiftTasks(() => true, 1)],
  ['Marked 2 tasks done', setAllDone(['Wire', 'Tile'], true)],
  ['Changed the notes of “Tile”', updateTask('Tile', { notes: 'Grey grout' })],
  ['Changed the project’s settings', updateSettings({ weekendDays: [5] })],
])('what a row cannot show is put in words: %s', (text, edit) => {
  expect(describeUndo(outcomeOf(edit), 'undo')).toBe(text);
});

test('a change that one row shows needs no words', () => {
  expect(describeUndo(outcomeOf(updateTask('Tile', { name: 'Tiling' })), 'undo')).toBeNull();
});

test.each([
  ['Removed the phase “Build”', ['Build']],
  ['Removed 2 tasks and 2 phases', ['Build', 'B']],
])('a removal with phases in it is put in words: %s', (text, ids) => {
  const project = aProject({ outline: anOutline('Build(Roof(A)) B') });

  expect(describeUndo(applyEdit(project, deleteRows(ids), aContext(project)), 'undo')).toBe(text);
});

test('a Redo does not say that tasks moved back', () => {
  const outcome = outcomeOf(shiftTasks(() => true, 1));

  expect(describeUndo(outcome, 'redo')).toBe('Moved 3 tasks again');
});
