import { draftOf, withChecklist, withFields } from '@/planning/editor/taskDraft';
import { restoreConflict } from '@/planning/edits/conflicts';
import { addDependency } from '@/planning/edits/dependencies';
import { saveDraft, setDone } from '@/planning/edits/saveDraft';
import { updateSettings } from '@/planning/edits/settings';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { removeBaseline, saveBaseline } from '@/planning/progress/baseline';
import { aLink, aPhase, anItem, datesOf, day } from '@/test/support/builders';
import { adding, changing, removing } from '@/test/support/sync/edits';
import {
  ID,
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

test('a baseline that was removed unseen is offered when another is saved', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  await syncInTurn(x, y);
  x.edit(saveBaseline(day('2027-05-02')));
  y.edit(removeBaseline);
  await syncInTurn(x, y);
  y.edit(saveBaseline(day('2027-05-03')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { savedOn: day('2027-05-02') } }]);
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

test('a restored tick checks the checklist that replaced it', async () => {
  const { x, y } = await twoPhones();
  y.edit(adding('checklist', anItem('A', 'Measure')));
  x.edit(setDone('A', true));
  await syncInTurn(y, x);

  restoreOn(x);

  expect(x.project().checklist).toMatchObject([{ checked: true }]);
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

test('a baseline stays on offer when the one that replaced it is removed', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  x.edit(saveBaseline(day('2027-05-02')));
  y.edit(saveBaseline(day('2027-05-03')));
  await syncInTurn(y, x);
  y.edit(removeBaseline);

  await syncInTurn(y, x);

  expect(x.project().conflicts[0]).toMatchObject({ mine: { savedOn: day('2027-05-02') } });
});

test('a gap that one person sets is counted in the calendar that another chooses', async () => {
  const { x, y } = await twoPhones();
  x.edit(changing('dependencies', 'A>B', { lagDays: 4 }));
  y.edit(updateSettings({ workingDaysOnly: true }));

  await syncInTurn(x, y);

  expect(datesOf(y.project(), 'B')).toEqual(['2027-05-12', '2027-05-13']);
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

test('a baseline that is saved again unchanged is an edit', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  await syncInTurn(x, y);
  y.edit(saveBaseline(day('2027-05-02')));
  x.edit(saveBaseline(day('2027-05-01')));

  await syncInTurn(x, y);

  expect(y.project().baselines).toMatchObject([{ savedOn: day('2027-05-01') }]);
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

test('a deleted task is no longer on offer once a Save has brought it back', async () => {
  const { x, y } = await twoPhones();
  x.edit(noteOnA('Keep'));
  const opened = editorOn(x, 'A');
  y.edit(deleteTasks(['A']));
  await syncInTurn(y, x);

  x.edit(saveDraft(opened, withFields(opened, { name: 'Dig' })));

  expect(x.project().conflicts).toEqual([]);
});

test('a baseline that Undo brought back is offered when a newer one replaces it', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  x.edit(removeBaseline);
  await syncInTurn(x, y);
  x.undo();
  y.edit(saveBaseline(day('2027-05-02')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { savedOn: day('2027-05-01') } }]);
});

test('a tick is offered when a checklist that was undone had made it look like a percentage', async () => {
  const { x, y } = await twoPhones();
  x.edit(setDone('A', true));
  y.edit(updateTask('A', { progress: 70 }));
  x.edit(adding('checklist', anItem('A', 'Measure')));
  await syncInTurn(x, y);
  x.undo();

  await x.sync();

  expect(x.project().conflicts).toMatchObject([{ mine: { done: true } }]);
});

test('a removed baseline stays on offer when another takes its place', async () => {
  const { x, y } = await twoPhones();
  y.edit(saveBaseline(day('2027-05-01')));
  await syncInTurn(y, x);
  x.edit(saveBaseline(day('2027-05-02')));
  y.edit(removeBaseline);
  await syncInTurn(y, x);
  y.edit(saveBaseline(day('2027-05-03')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { savedOn: day('2027-05-02') } }]);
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
