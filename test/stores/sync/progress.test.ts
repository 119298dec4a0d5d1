import { withChecklist } from '@/planning/editor/taskDraft';
import { saveDraft, setDone } from '@/planning/edits/saveDraft';
import { updateTask } from '@/planning/edits/tasks';
import { anItem } from '@/test/support/builders';
import { adding, removing } from '@/test/support/sync/edits';
import { editorOn, restoreOn, taskOn, threePhones } from '@/test/support/sync/onPhone';
import { syncInTurn, twoPhones } from '@/test/support/sync/phones';

test('a restored tick checks the checklist that replaced it', async () => {
  const { x, y } = await twoPhones();
  y.edit(adding('checklist', anItem('A', 'Measure')));
  x.edit(setDone('A', true));
  await syncInTurn(y, x);

  restoreOn(x);

  expect(x.project().checklist).toMatchObject([{ checked: true }]);
});

test('a tick is offered although more items were added after it had been replaced', async () => {
  const { x, y } = await twoPhones();
  x.edit(setDone('A', true));
  y.edit(adding('checklist', anItem('A', 'Measure')));
  await syncInTurn(x, y);
  y.edit(adding('checklist', anItem('A', 'Order')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ aspect: 'progress', mine: { done: true } }]);
});

test('a percentage stays on offer as typed when a second checklist follows the first', async () => {
  const { x, y, z } = await threePhones();
  x.edit(updateTask('A', { progress: 53 }));
  y.edit(adding('checklist', anItem('A', 'Measure')));
  z.edit(adding('checklist', anItem('A', 'Order')));
  await syncInTurn(y, x);
  x.edit(removing('checklist', 'A:Measure'));

  await syncInTurn(z, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { progress: 53 } }]);
});

test('a restored tick counts even if every item is ticked already', async () => {
  const { x, y } = await twoPhones();
  y.edit(setDone('A', true));
  x.edit(adding('checklist', { ...anItem('A', 'Measure'), checked: true }));
  await syncInTurn(x, y);
  x.edit(setDone('A', false));
  restoreOn(y);

  await syncInTurn(x, y);

  expect(taskOn(y, 'A').done).toBe(true);
});

test('a tick that an Undo uncovers is a new edit, and the percentage that it beats is offered', async () => {
  const { x, y } = await twoPhones();
  x.edit(setDone('A', true));
  y.edit(updateTask('A', { progress: 70 }));
  x.edit(adding('checklist', anItem('A', 'Measure')));
  await syncInTurn(x, y);
  x.undo();

  await syncInTurn(x, y);

  expect(taskOn(y, 'A').done).toBe(true);
  expect(y.project().conflicts).toMatchObject([{ mine: { progress: 70 } }]);
});

test('progress that an Undo uncovers is offered when a partner keeps the checklist’s', async () => {
  const { x, y } = await twoPhones();
  x.edit(adding('checklist', anItem('A', 'Measure', true)));
  await syncInTurn(x, y);
  x.undo();
  const opened = editorOn(y, 'A');
  y.edit(saveDraft(opened, withChecklist(opened, [])));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { progress: 0 } }]);
});

test('a percentage counts again once the checklist that covered it is undone', async () => {
  const { x, y } = await twoPhones();
  y.edit(updateTask('A', { progress: 12 }));
  x.edit(adding('checklist', anItem('A', 'Measure')));
  await syncInTurn(y, x);

  x.undo();

  expect(taskOn(x, 'A').progress).toBe(12);
});

test('a task that an item reopened stays open for everyone when that item is removed', async () => {
  const { x, y } = await twoPhones();
  x.edit(setDone('A', true));
  await syncInTurn(x, y);
  x.edit(adding('checklist', anItem('A', 'Measure')));
  const opened = editorOn(x, 'A');
  x.edit(saveDraft(opened, withChecklist(opened, [])));

  await syncInTurn(x, y, x);

  expect([taskOn(x, 'A').done, taskOn(y, 'A').done]).toEqual([false, false]);
});
