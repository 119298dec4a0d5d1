import { withFields } from '@/planning/editor/taskDraft';
import { addDependency } from '@/planning/edits/dependencies';
import { saveDraft, setDone } from '@/planning/edits/saveDraft';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { aLink, aPhase, anItem } from '@/test/support/builders';
import { adding, changing, removing } from '@/test/support/sync/edits';
import {
  arrowsOn,
  editorOn,
  noteOnA,
  restoreOn,
  taskOn,
  threePhones,
} from '@/test/support/sync/onPhone';
import { aKitchen, syncInTurn, twoPhones } from '@/test/support/sync/phones';

describe('a change that two people made alike', () => {
  test('is offered to the earlier one too when a third replaces it', async () => {
    const { x, y, z } = await threePhones();
    x.edit(setDone('A', true));
    y.edit(setDone('A', true));
    z.edit(updateTask('A', { progress: 40 }));

    await syncInTurn(y, x, z, x);

    expect(x.project().conflicts).toMatchObject([{ aspect: 'progress', mine: { done: true } }]);
  });

  test('is offered to the earlier one too when it is a tick that a checklist replaces', async () => {
    const { x, y, z } = await threePhones();
    x.edit(setDone('A', true));
    y.edit(setDone('A', true));
    z.edit(adding('checklist', anItem('A', 'Measure')));

    await syncInTurn(x, y, z, x);

    expect(x.project().conflicts).toMatchObject([{ aspect: 'progress', mine: { done: true } }]);
  });

  test('does not hide that one of them has taken it back since', async () => {
    const { x, y } = await twoPhones();
    x.edit(setDone('A', true));
    await x.sync();
    x.edit(setDone('A', false));
    y.edit(setDone('A', true));

    await syncInTurn(y, x);

    expect(x.project().conflicts).toMatchObject([{ aspect: 'progress', mine: { done: false } }]);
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

  test('is offered to both when it is a dependency that a loop then drops', async () => {
    const { x, y, z } = await threePhones();
    z.edit(addDependency('C', 'B'));
    y.edit(addDependency('B', 'C'));
    x.edit(addDependency('B', 'C'));

    await syncInTurn(y, x, z, x);

    expect(x.project().conflicts).toMatchObject([{ mine: { fromTaskId: 'B', toTaskId: 'C' } }]);
  });

  test('is offered to both when a Save repeated the dependency and a loop then drops it', async () => {
    const { x, y, z } = await threePhones();
    z.edit(addDependency('C', 'B'));
    const opened = editorOn(y, 'C');
    x.edit(addDependency('B', 'C'));
    await syncInTurn(x, y);
    y.edit(saveDraft(opened, { ...opened, dependencies: [aLink('B', 'C')] }));

    await syncInTurn(y, x, z, x);

    expect(x.project().conflicts).toMatchObject([{ mine: { fromTaskId: 'B', toTaskId: 'C' } }]);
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

  test('is offered back when it removes a dependency that has gone with its task', async () => {
    const { x, y } = await twoPhones();
    const opened = editorOn(x, 'B');
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x);

    x.edit(saveDraft(opened, { ...opened, dependencies: [] }));

    expect(x.project().conflicts).toMatchObject([{ recordId: 'A>B', mine: null }]);
  });

  test('has not seen a dependency that came back with its task behind the editor', async () => {
    const { x, y } = await twoPhones();
    y.edit(changing('dependencies', 'A>B', { lagDays: 2 }));
    x.edit(deleteTasks(['A']));
    await syncInTurn(y, x);
    const opened = editorOn(x, 'B');
    y.edit(noteOnA('Keep'));
    await syncInTurn(y, x);

    x.edit(saveDraft(opened, { ...opened, dependencies: [{ ...aLink('A', 'B'), id: 'again' }] }));
    await syncInTurn(x, y);

    expect(y.project().conflicts).toMatchObject([{ recordId: 'A>B', mine: { lagDays: 2 } }]);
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

  test('is offered when Undo has brought it back and its other task is deleted', async () => {
    const { x, y } = await twoPhones();
    x.edit(deleteTasks(['B']));
    await syncInTurn(x, y);
    x.undo();
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x);

    restoreOn(x);

    expect(arrowsOn(x)).toEqual(['A>B']);
  });

  test('has not been seen by whoever removes the phase that the task was moved into', async () => {
    const { x, y } = await twoPhones(aKitchen({ phases: [aPhase('Walls')] }));
    x.edit(updateTask('A', { phaseId: 'Walls' }));
    y.edit(deleteTasks(['A']));
    await syncInTurn(x, y);
    y.edit(removing('phases', 'Walls'));

    await syncInTurn(y, x);

    expect(x.project().conflicts).toMatchObject([{ recordId: 'Walls' }, { recordId: 'A' }]);
  });

  test('is not given up by a deletion that its author made before it', async () => {
    const { x, y } = await twoPhones();
    x.edit(deleteTasks(['A']));
    y.edit(noteOnA('Keep'));
    await syncInTurn(y, x);
    x.edit(addDependency('C', 'A'));
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x, y);

    y.edit(deleteTasks(['C']));
    await syncInTurn(y, x);

    expect(x.project().conflicts.map(({ recordId }) => recordId)).toEqual(['A', 'C']);
  });

  test('stays on offer when it is the deletion of an item that went with its task', async () => {
    const { x, y } = await twoPhones(aKitchen({ checklist: [anItem('A', 'Measure')] }));
    x.edit(removing('checklist', 'A:Measure'));
    y.edit(setDone('A', true));
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x);

    expect(restoreOn(x)).toHaveProperty('refusal');
    expect(x.project().conflicts).toHaveLength(1);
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
