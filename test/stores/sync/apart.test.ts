import { draftOf, withDone, withFields } from '@/planning/editor/taskDraft';
import { restoreConflict } from '@/planning/edits/conflicts';
import { moveRow } from '@/planning/edits/reorder';
import { saveDraft, setDone } from '@/planning/edits/saveDraft';
import { updateSettings } from '@/planning/edits/settings';
import { shiftTasks } from '@/planning/edits/shift';
import { addTasks, deleteTasks, updateTask } from '@/planning/edits/tasks';
import {
  aReminder,
  aTask,
  anImage,
  anItem,
  datesOf,
  day,
  taskNamed,
} from '@/test/support/builders';
import { adding, changing } from '@/test/support/sync/edits';
import {
  ID,
  XENA,
  aKitchen,
  aPhone,
  aWorld,
  syncInTurn,
  twoPhones,
  type Phone,
} from '@/test/support/sync/phones';

const shiftAWeek = shiftTasks(() => true, 7);
const taskA = (phone: Phone) => phone.project().tasks.find(({ id }) => id === 'A')!;
const namesOn = (phone: Phone) => phone.project().tasks.map(({ name }) => name);
const restoreOn = (phone: Phone) => phone.edit(restoreConflict(phone.project().conflicts[0]));

describe('two people who change different things', () => {
  test.each([
    ['ticks it done', setDone('A', true), { done: true }],
    ['says who does it', updateTask('A', { people: ['Tiler'] }), { people: ['Tiler'] }],
    ['shifts the plan', shiftAWeek, { start: day('2027-05-10') }],
  ])('keep both a note and the edit of one who %s', async (_name, edit, fields) => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { notes: 'Skip first' }));
    y.edit(edit);

    await syncInTurn(x, y, x);

    for (const phone of [x, y]) {
      expect(taskA(phone)).toMatchObject({ notes: 'Skip first', ...fields });
      expect(phone.project().conflicts).toEqual([]);
    }
  });

  test('keep both a note and a new place in the list', async () => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { notes: 'Skip first' }));
    y.edit(moveRow('A', 2));

    await syncInTurn(x, y, x);

    expect(x.project().tasks[2]).toMatchObject({ name: 'A', notes: 'Skip first' });
  });

  test('keep both of their settings', async () => {
    const { x, y } = await twoPhones();
    x.edit(updateSettings({ name: 'Galley' }));
    y.edit(updateSettings({ weekStart: 0 }));

    await syncInTurn(x, y, x);

    expect(x.project().settings).toMatchObject({ name: 'Galley', weekStart: 0 });
  });

  test.each([
    ['at once', [[1, 2, 3]]],
    ['one by one', [[1], [2], [3]]],
  ])('each keep together the tasks that they add %s', async (_name, batches) => {
    const { x, y } = await twoPhones();
    for (const numbers of batches) {
      x.edit(addTasks(numbers.map((number) => aTask({ name: `X${number}` }))));
      y.edit(addTasks(numbers.map((number) => aTask({ name: `Y${number}` }))));
    }

    await syncInTurn(x, y, x);

    expect(namesOn(x).join(' ')).toMatch(/X1 X2 X3 Y1 Y2 Y3|Y1 Y2 Y3 X1 X2 X3/);
  });
});

describe('a deleted task', () => {
  const WHOLE = {
    tasks: [{ name: 'Strip' }, { name: 'B' }, { name: 'C' }],
    checklist: [{ text: 'Sheets' }],
    dependencies: [{ id: 'A>B' }],
    reminders: [{ taskId: 'A' }],
    images: [{ fileName: 'wall.jpg' }],
  };

  async function withFullTask() {
    const phones = await twoPhones(
      aKitchen({ checklist: [anItem('A', 'Sheets')], reminders: [aReminder('A')] }),
    );
    phones.x.imageFiles.files.set('wall.jpg', btoa('wall'));
    phones.x.edit(adding('images', anImage('A', { fileName: 'wall.jpg' })));
    await syncInTurn(phones.x, phones.y);
    return phones;
  }

  test('comes back whole when the other renames it later', async () => {
    const { x, y } = await withFullTask();
    x.edit(deleteTasks(['A']));
    y.edit(updateTask('A', { name: 'Strip' }));

    await syncInTurn(x, y, x);

    for (const phone of [x, y]) expect(phone.project()).toMatchObject(WHOLE);
  });

  test('comes back whole when one who had renamed it earlier restores it', async () => {
    const { x, y, pack } = await withFullTask();
    y.edit(updateTask('A', { name: 'Strip' }));
    x.edit(deleteTasks(['A']));
    await syncInTurn(x, y, x);

    restoreOn(y);
    await syncInTurn(y, x);

    for (const phone of [x, y]) expect(phone.project()).toMatchObject(WHOLE);
    expect(pack.text).toContain(btoa('wall'));
  });

  test('comes back whole when an editor that was open on it is saved', async () => {
    const { x, y } = await withFullTask();
    const opened = draftOf(y.project(), taskA(y));
    x.edit(deleteTasks(['A']));
    await syncInTurn(x, y);

    y.edit(saveDraft(opened, withFields(opened, { name: 'Strip' })));

    expect(y.project()).toMatchObject(WHOLE);
  });

  test('does not reach Drive if it was deleted before the project was shared', async () => {
    const world = aWorld();
    const x = await aPhone(world, XENA);
    x.projects.getState().add(aKitchen());
    x.edit(updateTask('C', { notes: 'Surprise party' }));
    x.edit(deleteTasks(['C']));

    await x.state().share(ID);

    expect(world.files.get(x.project().drive!.fileId)!.text).not.toContain('Surprise');
  });
});

describe('an open editor', () => {
  test('that replaces a note which arrived behind it lets its author restore that', async () => {
    const { x, y } = await twoPhones();
    const opened = draftOf(x.project(), taskA(x));
    y.edit(updateTask('A', { notes: 'By Y' }));
    await syncInTurn(y, x);
    x.edit(saveDraft(opened, withFields(opened, { notes: 'By X' })));
    await syncInTurn(x, y);

    restoreOn(y);

    expect(taskA(y).notes).toBe('By Y');
  });

  test('that removes an item which was edited behind it offers the item back', async () => {
    const { x, y } = await twoPhones(aKitchen({ checklist: [anItem('A', 'Sheets')] }));
    const opened = draftOf(x.project(), taskA(x));
    y.edit(changing('checklist', 'A:Sheets', { text: 'Dust sheets' }));
    await syncInTurn(y, x);

    x.edit(saveDraft(opened, { ...opened, checklist: [] }));
    await syncInTurn(x, y);

    expect(y.project().conflicts).toMatchObject([{ mine: { text: 'Dust sheets' } }]);
  });

  test('in which Done is ticked also ticks an item that arrived behind it', async () => {
    const { x, y } = await twoPhones();
    const opened = draftOf(x.project(), taskA(x));
    y.edit(adding('checklist', anItem('A', 'Sheets')));
    await syncInTurn(y, x);

    x.edit(saveDraft(opened, withDone(opened, true)));

    expect(taskA(x).done).toBe(true);
  });

  test('in which Done ticked an item that arrived behind it lets clearing Done untick that', async () => {
    const { x, y } = await twoPhones(aKitchen({ checklist: [anItem('A', 'Tape')] }));
    const opened = draftOf(x.project(), taskA(x));
    y.edit(adding('checklist', anItem('A', 'Sheets')));
    await syncInTurn(y, x);
    x.edit(saveDraft(opened, withDone(opened, true)));

    x.edit(setDone('A', false));

    expect(x.project().checklist).toMatchObject([{ checked: false }, { checked: false }]);
  });
});

describe("a first checklist item on someone else's finished task", () => {
  test('lets them restore their tick if it was added without seeing that', async () => {
    const { x, y } = await twoPhones();
    x.edit(adding('checklist', anItem('A', 'Sheets')));
    y.edit(setDone('A', true));
    await syncInTurn(x, y);

    restoreOn(y);

    expect(taskA(y).done).toBe(true);
  });

  test('just reopens the task if it was added knowingly', async () => {
    const { x, y } = await twoPhones();
    y.edit(setDone('A', true));
    await syncInTurn(y, x);

    x.edit(adding('checklist', anItem('A', 'Sheets')));
    await syncInTurn(x, y);

    expect([taskA(y).done, y.project().conflicts]).toEqual([false, []]);
  });
});

describe('Undo', () => {
  test('of an edit that was never sent leaves the Drive file as long as it was', async () => {
    const { x, file } = await twoPhones();
    const { length } = file.text;
    x.edit(shiftAWeek);
    x.edit(addTasks([aTask({ name: 'D' })]));

    x.undo();
    x.undo();
    await x.sync();

    expect(file.text).toHaveLength(length);
  });

  test("of a shift that was never sent leaves the other's earlier ticks and dates alone", async () => {
    const { x, y } = await twoPhones();
    y.edit(setDone('A', true));
    y.edit(updateTask('C', { end: day('2027-05-21') }));
    const { tasks } = y.project();
    x.edit(shiftAWeek);

    x.undo();
    await syncInTurn(x, y);

    expect(y.project()).toMatchObject({ tasks, conflicts: [] });
  });

  test('takes back dates and their push after the other has renamed the task', async () => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { end: day('2027-05-08') }));
    y.edit(updateTask('A', { name: 'Strip' }));
    await syncInTurn(y, x);

    x.undo();

    expect(datesOf(x.project(), 'Strip')).toEqual(['2027-05-03', '2027-05-05']);
    expect(datesOf(x.project(), 'B')).toEqual(['2027-05-06', '2027-05-07']);
  });

  test('says that it was partial when the other has changed one of its things since', async () => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { name: 'Strip', notes: 'By X' }));
    await syncInTurn(x, y);
    y.edit(updateTask('A', { notes: 'By Y' }));
    await syncInTurn(y, x);

    expect(x.undo()).toMatchObject({ isPartial: true });
    expect(taskNamed(x.project(), 'A').notes).toBe('By Y');
  });

  test('and then Redo is newer than an edit that the other made in between', async () => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { name: 'By X' }));
    x.undo();
    y.edit(updateTask('A', { name: 'By Y' }));

    x.projects.getState().redo(ID);
    await syncInTurn(y, x);

    expect(taskA(x).name).toBe('By X');
  });
});
