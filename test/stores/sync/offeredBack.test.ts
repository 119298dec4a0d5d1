import { restoreConflict } from '@/planning/edits/conflicts';
import { addDependency } from '@/planning/edits/links';
import { saveDraft, setDone } from '@/planning/edits/saveDraft';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { draftOf, withFields } from '@/planning/taskDraft';
import { aLink, aPhase, anItem } from '@/test/support/builders';
import { adding, removing } from '@/test/support/sync/edits';
import {
  ZOE,
  aGuest,
  aKitchen,
  syncInTurn,
  twoPhones,
  type Phone,
} from '@/test/support/sync/phones';

async function threePhones() {
  const { world, x, y } = await twoPhones();
  return { x, y, z: await aGuest(world, x, ZOE) };
}

const taskOn = (phone: Phone, id: string) => phone.project().tasks.find((task) => task.id === id)!;
const editorOn = (phone: Phone, id: string) => draftOf(phone.project(), taskOn(phone, id));
const restoreOn = (phone: Phone) => phone.edit(restoreConflict(phone.project().conflicts[0]));
const noteOnA = (notes: string) => updateTask('A', { notes });
const arrowsOn = (phone: Phone) =>
  phone.project().dependencies.map(({ fromTaskId, toTaskId }) => `${fromTaskId}>${toTaskId}`);

describe('a change that two people made alike', () => {
  test('is offered to the earlier one too when a third replaces it', async () => {
    const { x, y, z } = await threePhones();
    x.edit(setDone('A', true));
    y.edit(setDone('A', true));
    z.edit(updateTask('A', { progress: 40 }));

    await syncInTurn(y, x, z, x);

    expect(x.project().conflicts).toMatchObject([{ aspect: 'progress', mine: { done: true } }]);
  });

  test('is offered to neither when it was replaced on screen', async () => {
    const { x, y, z } = await threePhones();
    x.edit(setDone('A', true));
    y.edit(setDone('A', true));
    await syncInTurn(y, x, z);
    z.edit(setDone('A', false));

    await syncInTurn(z, x, y);

    expect([x.project().conflicts, y.project().conflicts]).toEqual([[], []]);
  });

  test('is offered to the earlier one too when it is a deletion', async () => {
    const { x, y, z } = await threePhones();
    x.edit(deleteTasks(['A']));
    y.edit(deleteTasks(['A']));
    z.edit(noteOnA('Keep'));

    await syncInTurn(y, x, z, x);

    expect(x.project().conflicts).toMatchObject([{ recordId: 'A', mine: null }]);
  });

  test('is offered again when the deletion that settled it is set aside as well', async () => {
    const { x, y, z } = await threePhones();
    x.edit(deleteTasks(['A']));
    y.edit(noteOnA('Keep'));
    await syncInTurn(y, x);
    y.edit(deleteTasks(['A']));
    z.edit(updateTask('A', { name: 'Tile' }));

    await syncInTurn(y, x, z, x);

    expect(x.project().conflicts).toMatchObject([{ recordId: 'A', mine: null }]);
  });
});

describe('what is saved from an editor that a sync has overtaken', () => {
  test('is an edit even when the same value has arrived', async () => {
    const { x, y } = await twoPhones();
    const opened = editorOn(x, 'A');
    y.edit(noteOnA('Oak'));
    await syncInTurn(y, x);
    y.edit(noteOnA('Pine'));

    x.edit(saveDraft(opened, withFields(opened, { notes: 'Oak' })));
    await syncInTurn(y, x);

    expect(taskOn(x, 'A').notes).toBe('Oak');
  });

  test('is offered back when it is a percentage and a checklist has arrived', async () => {
    const { x, y } = await twoPhones();
    const opened = editorOn(x, 'A');
    y.edit(adding('checklist', anItem('A', 'Measure')));
    await syncInTurn(y, x);

    x.edit(saveDraft(opened, withFields(opened, { progress: 30 })));

    expect(x.project().conflicts).toMatchObject([{ aspect: 'progress', mine: { progress: 30 } }]);
  });

  test('can be restored when it is a dependency on a task that has been deleted', async () => {
    const { x, y } = await twoPhones();
    const opened = editorOn(x, 'C');
    y.edit(deleteTasks(['B']));
    await syncInTurn(y, x);
    x.edit(saveDraft(opened, { ...opened, dependencies: [aLink('B', 'C')] }));

    restoreOn(x);

    expect(arrowsOn(x)).toContain('B>C');
  });
});

describe('work that a deletion hides', () => {
  test('is offered when it is a tick under a checklist that went with the task', async () => {
    const { x, y } = await twoPhones();
    x.edit(setDone('A', true));
    y.edit(adding('checklist', anItem('A', 'Measure')));
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x);

    restoreOn(x);
    restoreOn(x);

    expect(taskOn(x, 'A').done).toBe(true);
  });

  test('has not been seen by whoever deletes the other task of a dependency', async () => {
    const { x, y } = await twoPhones();
    x.edit(addDependency('B', 'C'));
    y.edit(deleteTasks(['C']));
    await syncInTurn(x, y);
    y.edit(deleteTasks(['B']));
    await syncInTurn(y, x);

    restoreOn(x);
    restoreOn(x);

    expect(arrowsOn(x)).toContain('B>C');
  });

  test('has been seen by whoever had it on screen and deletes its tasks in turn', async () => {
    const { x, y } = await twoPhones();
    x.edit(addDependency('B', 'C'));
    await syncInTurn(x, y);
    y.edit(deleteTasks(['C']));
    y.edit(deleteTasks(['B']));

    await syncInTurn(y, x);

    expect(x.project().conflicts).toEqual([]);
  });

  test('is shown before a restored edit replaces it', async () => {
    const { x, y } = await twoPhones();
    x.edit(noteOnA('Oak'));
    y.edit(noteOnA('Pine'));
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x);

    restoreOn(x);

    expect(taskOn(x, 'A').notes).toBe('Pine');
    expect(x.project().conflicts).toMatchObject([{ aspect: 'notes', mine: { notes: 'Oak' } }]);
  });

  test('is offered when it is a dependency that would return into a loop', async () => {
    const { x, y } = await twoPhones();
    x.edit(addDependency('B', 'C'));
    y.edit(deleteTasks(['B']));
    y.edit(addDependency('C', 'A'));
    await syncInTurn(y, x);

    restoreOn(x);

    expect(x.project().conflicts).toMatchObject([{ mine: { fromTaskId: 'B', toTaskId: 'C' } }]);
  });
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
