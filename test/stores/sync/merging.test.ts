import { addDependency } from '@/planning/edits/dependencies';
import { updateSettings } from '@/planning/edits/settings';
import { addTasks, deleteTasks, updateTask } from '@/planning/edits/tasks';
import { BASELINE_ID, UNSTAMPED } from '@/planning/records';
import { aLink, aPhase, aTask, anItem, datesOf, day, taskNamed } from '@/test/support/builders';
import { adding, changing, removing } from '@/test/support/sync/edits';
import {
  ID,
  aKitchen,
  requestsOf,
  syncInTurn,
  twoPhones,
  type Phone,
} from '@/test/support/sync/phones';

const lengthenA = updateTask('A', { end: day('2027-05-08') });
const namesOn = (phone: Phone) => phone.project().tasks.map(({ name }) => name);

test('offline edits to different tasks are on both phones after both reconnect', async () => {
  const { x, y } = await twoPhones();
  x.controls.failure = y.controls.failure = 'offline';
  x.edit(updateTask('A', { name: 'Strip' }));
  y.edit(updateTask('B', { name: 'Tile' }));
  await syncInTurn(x, y);

  x.controls.failure = y.controls.failure = null;
  await syncInTurn(x, y, x);

  for (const phone of [x, y]) {
    expect(namesOn(phone)).toEqual(['Strip', 'Tile', 'C']);
    expect(phone.status().state).toBe('synced');
  }
});

test('a later rename wins although its clock is an hour slow', async () => {
  const { x, y } = await twoPhones();
  y.dials.clockError = -3_600_000;
  x.edit(updateTask('A', { name: 'By X' }));
  await syncInTurn(x, y);

  y.edit(updateTask('A', { name: 'By Y' }));
  await syncInTurn(y, x);

  for (const phone of [x, y]) expect(namesOn(phone)[0]).toBe('By Y');
  expect(x.project().conflicts).toEqual([]);
});

test('a push does not erase notes written on the pushed task', async () => {
  const { x, y } = await twoPhones();
  y.edit(updateTask('B', { notes: 'Grey grout' }));
  x.edit(lengthenA);

  await syncInTurn(x, y, x);

  for (const phone of [x, y]) {
    expect(taskNamed(phone.project(), 'B').notes).toBe('Grey grout');
    expect(datesOf(phone.project(), 'B')).toEqual(['2027-05-09', '2027-05-10']);
    expect(phone.project().conflicts).toEqual([]);
  }
});

test('a push outlives its link, and further syncs upload nothing', async () => {
  const { x, y } = await twoPhones();
  x.edit(lengthenA);
  x.edit(removing('dependencies', 'A>B'));

  await syncInTurn(x, y);

  for (const phone of [x, y]) {
    expect(datesOf(phone.project(), 'B')).toEqual(['2027-05-09', '2027-05-10']);
    expect(await requestsOf(phone, phone.sync)).toEqual(['inspect']);
  }
});

test('an undone push is undone on both phones', async () => {
  const { x, y } = await twoPhones();
  x.edit(lengthenA);
  await syncInTurn(x, y);

  x.undo();
  await syncInTurn(x, y, x);

  for (const phone of [x, y]) {
    expect(datesOf(phone.project(), 'B')).toEqual(['2027-05-06', '2027-05-07']);
  }
});

test('a deleted item and link stay deleted while another item is ticked', async () => {
  const checklist = ['Measure', 'Order', 'Fit'].map((text) => anItem('C', text));
  const { x, y } = await twoPhones(aKitchen({ checklist }));
  x.edit(removing('checklist', 'C:Measure'));
  x.edit(removing('dependencies', 'A>B'));
  y.edit(changing('checklist', 'C:Order', { checked: true }));

  await syncInTurn(x, y, x);

  for (const phone of [x, y]) {
    expect(phone.project()).toMatchObject({
      checklist: [{ text: 'Order', checked: true }, { text: 'Fit' }],
      dependencies: [],
      conflicts: [],
    });
    expect(taskNamed(phone.project(), 'C').progress).toBe(50);
  }
});

test('an upload that another overwrote is sent again', async () => {
  const { x, y, file } = await twoPhones();
  x.edit(updateTask('A', { name: 'Strip' }));
  y.edit(updateTask('B', { name: 'Tile' }));
  y.during('upload', x.sync);
  await y.sync();
  expect(file.text).not.toContain('Strip');

  await syncInTurn(x, y);

  for (const phone of [x, y]) expect(namesOn(phone)).toEqual(['Strip', 'Tile', 'C']);
});

test('a milestone typed on a Saturday stays there through a sync', async () => {
  const { x, y } = await twoPhones(aKitchen({ settings: { workingDaysOnly: true } }));
  x.edit(addTasks([aTask({ name: 'Party', start: '2027-06-12', isMilestone: true })]));
  x.edit(addDependency('B', 'Party'));
  y.edit(lengthenA);

  await syncInTurn(x, y, x);

  for (const phone of [x, y]) expect(datesOf(phone.project(), 'Party')[0]).toBe('2027-06-12');
});

test('receiving a change of calendar moves no task', async () => {
  const { x, y } = await twoPhones(aKitchen({ dependencies: [] }));
  x.edit(adding('dependencies', aLink('B', 'C', 12)));
  x.edit(updateSettings({ workingDaysOnly: true }));

  await syncInTurn(x, y, x);

  for (const phone of [x, y]) expect(datesOf(phone.project(), 'C')[0]).toBe('2027-05-20');
});

test('a phase, a fixed date and a baseline survive a merge', async () => {
  const { x, y } = await twoPhones();
  const spans = { A: { start: day('2027-05-03'), end: day('2027-05-05') } };
  x.edit(adding('phases', aPhase('Walls')));
  x.edit(updateTask('B', { phaseId: 'Walls', isFixed: true }));
  x.edit(
    adding('baselines', { id: BASELINE_ID, stamps: UNSTAMPED, savedOn: spans.A.start, spans }),
  );
  y.edit(lengthenA);

  await syncInTurn(x, y, x);

  for (const phone of [x, y]) {
    expect(phone.project()).toMatchObject({ phases: [{ name: 'Walls' }], baselines: [{ spans }] });
    expect(taskNamed(phone.project(), 'B')).toMatchObject({
      phaseId: 'Walls',
      isFixed: true,
      start: day('2027-05-06'),
    });
  }
});

describe('Undo after a merge', () => {
  test("takes back only one's own edit", async () => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { name: 'Strip' }));
    y.edit(updateTask('B', { name: 'Tile' }));
    await syncInTurn(y, x);

    x.undo();
    await syncInTurn(x, y);

    expect(namesOn(y)).toEqual(['A', 'Tile', 'C']);
    expect(x.projects.getState().histories[ID].undo).toEqual([]);
  });

  test('leaves alone a task that the other has changed since', async () => {
    const { x, y } = await twoPhones();
    x.edit(updateTask('A', { name: 'Strip' }));
    await syncInTurn(x, y);
    y.edit(updateTask('A', { name: 'Strip out' }));
    await syncInTurn(y, x);

    x.undo();

    expect(namesOn(x)).toEqual(['Strip out', 'B', 'C']);
  });

  test('keeps a new task that the other has added something to', async () => {
    const { x, y } = await twoPhones();
    x.edit(addTasks([aTask({ name: 'Paint' })]));
    await syncInTurn(x, y);
    y.edit(adding('checklist', anItem('Paint', 'Buy rollers')));
    await syncInTurn(y, x);

    x.undo();

    expect(namesOn(x)).toContain('Paint');
    expect(x.project().checklist).toMatchObject([{ text: 'Buy rollers' }]);
  });

  test('brings back no link to a task that the other has deleted', async () => {
    const { x, y } = await twoPhones();
    x.edit(removing('dependencies', 'A>B'));
    y.edit(deleteTasks(['B']));
    await syncInTurn(y, x);

    x.undo();

    expect(namesOn(x)).toEqual(['A', 'C']);
    expect(x.project().dependencies).toEqual([]);
  });
});
