import { dismissConflicts, restoreConflict } from '@/planning/edits/conflicts';
import { addDependency } from '@/planning/edits/dependencies';
import { updateSettings } from '@/planning/edits/settings';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { describeConflict } from '@/planning/merge/describeConflict';
import { aReminder, anItem, day } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';
import { adding, changing } from '@/test/support/sync/edits';
import { XENA, aKitchen, aPhone, syncInTurn, twoPhones } from '@/test/support/sync/phones';
import type { Edit } from '@/types/edit.types';
import { createDateText } from '@/utils/dateText';

const dates = createDateText('en-GB');

/** X edits and syncs. Y, who has not seen that, edits later and syncs. */
async function clash(earlier: Edit, later: Edit, project = aKitchen()) {
  const { world, x, y } = await twoPhones(project);
  x.edit(earlier);
  y.edit(later);
  await syncInTurn(x, y, x);

  const [onX, onY] = [x, y].map((phone) =>
    phone.project().conflicts.map((each) => describeConflict(each, phone.project(), dates)),
  );
  async function restore() {
    for (const phone of [x, y]) {
      for (const conflict of phone.project().conflicts) phone.edit(restoreConflict(conflict));
    }
    await syncInTurn(x, y, x);
  }
  return { world, x, y, onX, onY, restore };
}

const rename = updateTask('B', { name: 'Tile' });
const renameAndLengthen = updateTask('B', { name: 'Paint', end: day('2027-05-10') });

test('an edit that was overwritten unseen is offered to its author beside the winner', async () => {
  const { x, onX, onY } = await clash(rename, renameAndLengthen);

  expect(x.status()).toMatchObject({ state: 'conflict', remedies: ['review'] });
  expect(onY).toEqual([]);
  expect(onX).toEqual([
    {
      title: 'Task “Paint”',
      reason: 'Someone else changed this before they saw your change.',
      differences: [{ label: 'Name', yours: 'Tile', now: 'Paint' }],
    },
  ]);
});

test('a restored version reaches the other phone and starts no new conflict', async () => {
  const { x, y, restore } = await clash(rename, renameAndLengthen);

  await restore();

  expect(y.project().tasks[1].name).toBe('Tile');
  expect([x.status().state, y.status().state]).toEqual(['synced', 'synced']);
});

test('restoring changes only the one thing in dispute', async () => {
  const { y, restore } = await clash(rename, renameAndLengthen);

  await restore();

  expect(y.project().tasks[1].end).toBe(day('2027-05-10'));
});

test.each([
  ['Restore mine', restoreConflict],
  ['Keep as it is', (conflict) => dismissConflicts([conflict])],
])('undoing "%s" offers the edit again', async (_name, answer) => {
  const { x } = await clash(rename, renameAndLengthen);
  x.edit(answer(x.project().conflicts[0]));

  x.undo();

  expect(x.project().conflicts).toMatchObject([{ mine: { name: 'Tile' } }]);
});

test('a task with a dependency can be restored after a drop to Free', async () => {
  const { x } = await clash(rename, deleteTasks(['B']));
  x.dials.tier = 'free';

  x.edit(restoreConflict(x.project().conflicts[0]));

  expect(x.project().dependencies).toMatchObject([{ toTaskId: 'B' }]);
});

test('dismissing a conflict keeps the winner', async () => {
  const { x } = await clash(rename, renameAndLengthen);

  x.edit(dismissConflicts(x.project().conflicts));

  expect(x.project().tasks[1].name).toBe('Paint');
  expect(x.status().state).toBe('synced');
});

test('a conflict and the tie to Drive survive a restart', async () => {
  const { world, x } = await clash(rename, renameAndLengthen);

  const restarted = await aPhone(world, XENA, { keyValue: await aDiskWith([x.project()]) });

  expect(restarted.project()).toEqual(x.project());
});

test.each([
  ['rename', rename],
  ['deletion', deleteTasks(['B'])],
  ['link', addDependency('B', 'C')],
])('the same %s on both phones is no conflict', async (_name, edit) => {
  const { onX, onY } = await clash(edit, edit);

  expect([onX, onY]).toEqual([[], []]);
});

test('a deletion that a later edit overrode is offered back', async () => {
  const { onX } = await clash(deleteTasks(['B']), rename);

  expect(onX[0].differences).toEqual([{ label: 'Status', yours: 'Deleted', now: 'In the plan' }]);
});

test('a deletion that a later edit overrode can be made again', async () => {
  const { y, restore } = await clash(deleteTasks(['B']), rename);

  await restore();

  expect(y.project().tasks).toMatchObject([{ name: 'A' }, { name: 'C' }]);
});

test('a task that the other deleted is offered back to one who added an item to it', async () => {
  const { onX } = await clash(adding('checklist', anItem('C', 'Seal')), deleteTasks(['C']));

  expect(onX).toMatchObject([{ title: 'Task “C”', reason: expect.stringMatching(/deleted this/) }]);
});

test('an item added to a task that the other deleted comes back with its task', async () => {
  const { y, restore } = await clash(adding('checklist', anItem('C', 'Seal')), deleteTasks(['C']));

  await restore();

  expect(y.project().tasks[2].name).toBe('C');
  expect(y.project().checklist).toMatchObject([{ text: 'Seal' }]);
});

test('an edit inside a task that the other deleted and brought back is kept', async () => {
  const { x, y } = await twoPhones(aKitchen({ checklist: [anItem('C', 'Seal')] }));
  x.edit(deleteTasks(['C']));
  y.edit(changing('checklist', 'C:Seal', { text: 'Seal twice' }));
  await syncInTurn(y, x);

  x.undo();
  await syncInTurn(x, y);

  expect(y.project()).toMatchObject({ checklist: [{ text: 'Seal twice' }], conflicts: [] });
});

test('the newest link of a loop is dropped and offered to its author', async () => {
  const { x, onX, onY } = await clash(addDependency('B', 'C'), addDependency('C', 'A'));

  expect(x.project().dependencies).toMatchObject([{ fromTaskId: 'A' }, { fromTaskId: 'B' }]);
  expect(onX).toEqual([]);
  expect(onY).toMatchObject([
    { title: 'Dependency from “C” to “A”', reason: expect.stringMatching(/loop/) },
  ]);
});

test('restoring a dropped link opens its loop at the newest other link', async () => {
  const { x, restore } = await clash(addDependency('B', 'C'), addDependency('C', 'A'));

  await restore();

  expect(x.project().dependencies).toMatchObject([{ fromTaskId: 'A' }, { fromTaskId: 'C' }]);
});

test('of two dependencies between the same tasks, the dropped one is offered back', async () => {
  const { onY } = await clash(addDependency('B', 'C'), addDependency('B', 'C', 2));

  expect(onY[0].differences).toEqual([{ label: 'Gap', yours: '2 days’ gap', now: 'No gap' }]);
});

test('of two dependencies between the same tasks, the dropped one can replace the other', async () => {
  const { x, restore } = await clash(addDependency('B', 'C'), addDependency('B', 'C', 2));

  await restore();

  expect(x.project().dependencies).toMatchObject([{ lagDays: 0 }, { lagDays: 2 }]);
});

test('settings are compared in words', async () => {
  const { onX } = await clash(
    updateSettings({ weekendDays: [5, 6] }),
    updateSettings({ weekendDays: [0] }),
  );

  expect(onX[0].differences).toEqual([
    { label: 'Weekend', yours: 'Friday, Saturday', now: 'Sunday' },
  ]);
});

test('holidays are compared by the name of their place', async () => {
  const { onX } = await clash(
    updateSettings({ holidayCountry: 'GB', holidayRegion: 'GB-SCT' }),
    updateSettings({ holidayCountry: 'FR' }),
  );

  expect(onX[0].differences).toMatchObject([{ yours: 'Scotland, United Kingdom', now: 'France' }]);
});

test('a reminder is named by its task', async () => {
  const { onX } = await clash(
    changing('reminders', 'alarm', { kind: 'custom', customOffsetDays: -2 }),
    changing('reminders', 'alarm', { kind: 'end' }),
    aKitchen({ reminders: [aReminder('A', { id: 'alarm' })] }),
  );

  expect(onX[0]).toMatchObject({
    title: 'Reminder of “A”',
    differences: [{ yours: '2 days before the start', now: 'On the end date' }],
  });
});
