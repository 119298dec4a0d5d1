import { compareWithLastSeen } from '@/planning/comparing/unseenChanges';
import { shiftTasks } from '@/planning/edits/shift';
import { createUnseenStore } from '@/stores/unseen.store';
import { aTask, day } from '@/test/support/builders';
import { numberedTasks } from '@/test/support/drawings';
import { openProjectStores } from '@/test/support/projectStores';
import { adding, changing, removing } from '@/test/support/sync/edits';
import { ID, aKitchen, syncInTurn, twoPhones, type Phone } from '@/test/support/sync/phones';
import type { Edit } from '@/types/edit.types';

function watching({ storage, projects }: Pick<Phone, 'storage' | 'projects'>) {
  const store = createUnseenStore(storage, projects);
  async function unseen() {
    await store.getState().load(ID);
    return compareWithLastSeen(projects.getState().loaded[ID], store.getState().byProject[ID]!)
      .differences;
  }
  return { store, unseen };
}

/** The user is X, and Y is the other. */
async function aSharedPlan(project = aKitchen()) {
  const { x, y } = await twoPhones(project);
  async function otherEdits(edit: Edit) {
    y.edit(edit);
    await syncInTurn(y, x, y);
  }
  return { x, otherEdits, ...watching(x) };
}

const noting = (notes: string) => changing('tasks', 'C', { notes });

test("the other's edit is listed, with the tasks that it pushed", async () => {
  const { otherEdits, unseen } = await aSharedPlan();

  await otherEdits(changing('tasks', 'A', { end: day('2027-05-10') }));

  expect(await unseen()).toMatchObject([{ id: 'A' }, { id: 'B' }]);
});

test('what the other deleted and added is listed', async () => {
  const { otherEdits, unseen } = await aSharedPlan();

  await otherEdits(adding('tasks', aTask({ name: 'D' })));
  await otherEdits(removing('tasks', 'C'));

  expect(await unseen()).toMatchObject([
    { id: 'C', after: undefined },
    { id: 'D', before: undefined },
  ]);
});

test("the user's own edits are left out, before a merge and after it", async () => {
  const { x, otherEdits, unseen } = await aSharedPlan();

  x.edit(changing('tasks', 'A', { end: day('2027-05-10') }));
  await otherEdits(noting('Theirs'));
  x.edit(changing('tasks', 'C', { name: 'Mine' }));

  expect(await unseen()).toMatchObject([{ id: 'C', aspects: ['notes'] }]);
});

test('a change that the user has overwritten is no longer listed', async () => {
  const { x, otherEdits, unseen } = await aSharedPlan();
  await otherEdits(noting('Theirs'));

  x.edit(noting('Mine'));

  expect(await unseen()).toEqual([]);
});

test('a change stays listed when the user only pushes its task', async () => {
  const { x, otherEdits, unseen } = await aSharedPlan();
  await otherEdits(changing('tasks', 'B', { end: day('2027-05-12') }));

  x.edit(changing('tasks', 'A', { end: day('2027-05-06') }));

  expect(await unseen()).toMatchObject([
    { id: 'B', before: { end: day('2027-05-07') }, after: { end: day('2027-05-13') } },
  ]);
});

test('two changes of one thing are one, from the first value to the last', async () => {
  const { otherEdits, unseen } = await aSharedPlan();

  await otherEdits(noting('First'));
  await otherEdits(noting('Second'));

  expect(await unseen()).toMatchObject([{ before: { notes: '' }, after: { notes: 'Second' } }]);
});

test('the list survives a restart', async () => {
  const { x, otherEdits, unseen } = await aSharedPlan();
  await otherEdits(noting('Theirs'));
  await unseen();
  await x.storage.save(x.project());

  const restarted = watching(await openProjectStores({ keyValue: x.keyValue }));

  expect(await restarted.unseen()).toMatchObject([{ id: 'C', aspects: ['notes'] }]);
});

test('erasing the project erases the list', async () => {
  const { x, otherEdits, unseen } = await aSharedPlan();
  await otherEdits(noting('Theirs'));
  await unseen();

  await x.storage.erase(ID);

  expect([...x.keyValue.values.values()].join()).not.toContain('Theirs');
});

test('of very many changes the first 500 are kept', async () => {
  const { store, otherEdits, unseen } = await aSharedPlan(
    aKitchen({ tasks: numberedTasks(600), dependencies: [] }),
  );

  await otherEdits(shiftTasks(() => true, 7));

  expect(await unseen()).toHaveLength(500);
  expect(store.getState().byProject[ID]?.hasMore).toBe(true);
});
