import { withFields } from '@/planning/editor/taskDraft';
import { addDependency } from '@/planning/edits/dependencies';
import { saveDraft } from '@/planning/edits/saveDraft';
import { updateSettings } from '@/planning/edits/settings';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { aLink, aPhase, datesOf, day } from '@/test/support/builders';
import { changing, removing } from '@/test/support/sync/edits';
import {
  arrowsOn,
  editorOn,
  noteOnA,
  restoreOn,
  taskOn,
  threePhones,
} from '@/test/support/sync/onPhone';
import { ID, aKitchen, syncInTurn, twoPhones } from '@/test/support/sync/phones';

test('a deletion that nobody saw is offered when a later one is undone', async () => {
  const { x, y } = await twoPhones();
  x.edit(deleteTasks(['A']));
  y.edit(noteOnA('Keep'));
  await syncInTurn(x, y);
  y.edit(deleteTasks(['A']));
  await y.sync();
  y.undo();

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ recordId: 'A', mine: null }]);
});

test('a restored place brings its phase back', async () => {
  const { x, y } = await twoPhones(aKitchen({ phases: [aPhase('Walls'), aPhase('Floor')] }));
  x.edit(updateTask('A', { phaseId: 'Walls' }));
  y.edit(updateTask('A', { phaseId: 'Floor' }));
  await syncInTurn(x, y, x);
  y.edit(removing('phases', 'Walls'));
  await syncInTurn(y, x);

  restoreOn(x);

  expect(taskOn(x, 'A').phaseId).toBe('Walls');
  expect(x.project().phases).toHaveLength(2);
});

test('restoring is an edit even when the plan has come to read the same', async () => {
  const { x, y } = await twoPhones();
  x.edit(noteOnA('Oak'));
  y.edit(noteOnA('Pine'));
  await syncInTurn(y, x);
  y.edit(noteOnA('Oak'));
  await syncInTurn(y, x);
  y.edit(noteOnA('Ash'));

  restoreOn(x);
  await syncInTurn(y, x);

  expect(taskOn(x, 'A').notes).toBe('Oak');
});

test('dates that are restored over a fixed date keep their duration', async () => {
  const { x, y } = await twoPhones();
  x.edit(updateTask('C', { start: day('2027-05-18') }));
  y.edit(updateTask('C', { isFixed: true }));
  y.edit(addDependency('B', 'C', 20));
  await syncInTurn(y, x);

  restoreOn(x);

  expect(datesOf(x.project(), 'C')).toEqual(['2027-05-28', '2027-05-30']);
});

test('a gap that one person sets is counted in the calendar that another chooses', async () => {
  const { x, y } = await twoPhones();
  x.edit(changing('dependencies', 'A>B', { lagDays: 4 }));
  y.edit(updateSettings({ workingDaysOnly: true }));

  await syncInTurn(x, y);

  expect(datesOf(y.project(), 'B')).toEqual(['2027-05-12', '2027-05-13']);
});

test('a dependency that is restored into a loop survives Undo and Redo', async () => {
  const { x, y } = await twoPhones();
  y.edit(addDependency('C', 'B'));
  x.edit(addDependency('B', 'C'));
  await syncInTurn(y, x);
  restoreOn(x);

  x.undo();
  x.projects.getState().redo(ID);

  expect(arrowsOn(x).sort()).toEqual(['A>B', 'B>C']);
});

test('the newest dependency gives way when a task that survives closes a loop', async () => {
  const { x, y } = await twoPhones();
  y.edit(deleteTasks(['A']));
  y.edit(addDependency('B', 'C'));
  x.edit(noteOnA('Keep'));
  x.edit(addDependency('C', 'A'));

  await syncInTurn(x, y);

  expect(arrowsOn(y)).toEqual(['A>B', 'B>C']);
});

test('a dependency that nobody has edited is offered when a loop drops it', async () => {
  const { x, y } = await twoPhones(aKitchen({ dependencies: [aLink('A', 'B'), aLink('B', 'C')] }));
  x.edit(updateTask('B', { notes: 'Keep' }));
  y.edit(deleteTasks(['B']));
  y.edit(addDependency('C', 'A'));
  await syncInTurn(y, x);

  restoreOn(x);

  expect(x.project().conflicts).toMatchObject([{ recordId: 'B>C' }]);
});

test('a task that is restored comes back whole after Undo and Redo', async () => {
  const { x, y } = await twoPhones();
  x.edit(noteOnA('Keep'));
  y.edit(deleteTasks(['A']));
  await syncInTurn(y, x);
  restoreOn(x);

  x.undo();
  x.projects.getState().redo(ID);

  expect([taskOn(x, 'A').notes, arrowsOn(x)]).toEqual(['Keep', ['A>B']]);
});

test('a dependency that a restored task dropped stays on offer after Undo', async () => {
  const { x, y, z } = await threePhones();
  y.edit(addDependency('C', 'A'));
  x.edit(addDependency('A', 'C'));
  z.edit(deleteTasks(['C']));
  await syncInTurn(y, z, x);
  restoreOn(x);
  await x.sync();

  x.undo();

  expect(x.project().conflicts.map(({ kind }) => kind)).toContain('dependencies');
});

test('a removed phase is offered to whoever had brought a task back into it', async () => {
  const { x, y } = await twoPhones(aKitchen({ phases: [aPhase('Walls')] }));
  x.edit(updateTask('A', { phaseId: 'Walls' }));
  x.edit(deleteTasks(['A']));
  await syncInTurn(x, y);
  x.undo();
  y.edit(removing('phases', 'Walls'));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ recordId: 'Walls' }]);
});

test('a deleted task is no longer on offer once a Save has brought it back', async () => {
  const { x, y } = await twoPhones();
  x.edit(noteOnA('Keep'));
  const opened = editorOn(x, 'A');
  y.edit(deleteTasks(['A']));
  await syncInTurn(y, x);

  x.edit(saveDraft(opened, withFields(opened, { name: 'Dig' })));

  expect(x.project().conflicts).toEqual([]);
});

test('a restored task is pushed again after Undo and Redo', async () => {
  const { x, y } = await twoPhones();
  x.edit(updateTask('B', { notes: 'Keep' }));
  y.edit(deleteTasks(['B']));
  await syncInTurn(y, x);
  x.edit(updateTask('A', { end: day('2027-05-10') }));
  restoreOn(x);

  x.undo();
  x.projects.getState().redo(ID);

  expect(taskOn(x, 'B').start).toBe(day('2027-05-11'));
});
