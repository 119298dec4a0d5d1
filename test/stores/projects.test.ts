import { generatedPlan } from '@/dev/samples/generatedPlan';
import { addDependency } from '@/planning/edits/dependencies';
import { duplicateRows } from '@/planning/edits/duplicate';
import { setDone } from '@/planning/edits/saveDraft';
import { addTasks, deleteTasks, updateTask } from '@/planning/edits/tasks';
import {
  aLink,
  aProject,
  aReminder,
  aTask,
  anImage,
  anItem,
  datesOf,
  day,
} from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';
import type { Tier } from '@/types/billing.types';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

async function storeWith(project: Project, firstTier: Tier = 'pro') {
  let tier = firstTier;
  const { projects } = await openProjectStores({
    keyValue: await aDiskWith([project]),
    currentTier: () => tier,
  });
  const { edit, undo, redo, add } = projects.getState();
  return {
    add,
    edit: (change: Edit) => edit(project.id, change),
    undo: () => undo(project.id),
    redo: () => redo(project.id),
    project: () => projects.getState().loaded[project.id],
    history: () => projects.getState().histories[project.id],
    dropToFree: () => void (tier = 'free'),
  };
}

const tasksNamed = (letters: string) => [...letters].map((name) => aTask({ name }));

describe('Undo', () => {
  test('of a deletion brings back the task in its place with all that it had', async () => {
    const owned = {
      checklist: [anItem('A', 'Buy')],
      dependencies: [aLink('A', 'B')],
      reminders: [aReminder('A')],
      images: [anImage('A')],
    };
    const store = await storeWith(aProject({ tasks: tasksNamed('AB'), ...owned }));
    store.edit(deleteTasks(['A']));

    store.undo();

    const ofA = [{ taskId: 'A' }];
    expect(store.project()).toMatchObject({
      tasks: [{ id: 'A' }, { id: 'B' }],
      dependencies: [{ id: 'A>B' }],
      checklist: ofA,
      reminders: ofA,
      images: ofA,
      tombstones: [],
    });
  });

  test('of Done brings back exactly the items that were checked', async () => {
    const store = await storeWith(
      aProject({
        tasks: tasksNamed('A'),
        checklist: [anItem('A', 'Buy', true), anItem('A', 'Lay')],
      }),
    );
    store.edit(setDone('A', true));

    store.undo();

    expect(store.project()).toMatchObject({
      tasks: [{ progress: 50, done: false }],
      checklist: [{ checked: true }, { checked: false }],
    });
  });

  test('goes back through several pushes of the same task, and Redo returns', async () => {
    const tasks = [aTask({ name: 'A' }), aTask({ name: 'B', start: '2027-05-04' })];
    const store = await storeWith(aProject({ tasks, dependencies: [aLink('A', 'B')] }));
    store.edit(updateTask('A', { end: day('2027-05-05') }));
    store.edit(updateTask('A', { end: day('2027-05-07') }));

    const starts = [store.undo, store.undo, store.redo, store.redo].map(
      (step) => step() && datesOf(store.project(), 'B')[0],
    );

    expect(starts).toEqual(['2027-05-06', '2027-05-04', '2027-05-06', '2027-05-08']);
  });

  test('can no longer be redone after a new edit', async () => {
    const store = await storeWith(aProject({ tasks: tasksNamed('A') }));
    store.edit(setDone('A', true));
    store.undo();

    store.edit(updateTask('A', { notes: 'Grey' }));

    expect(store.history().redo).toEqual([]);
  });

  test('keeps fewer steps when each moves thousands of tasks', async () => {
    const plan = generatedPlan(5000);
    const store = await storeWith(plan);

    for (let week = 1; week <= 25; week++) {
      store.edit(updateTask(plan.tasks[0].id, { end: plan.tasks[0].end + week * 7 }));
    }

    expect(store.history().undo).toHaveLength(20);
  });
});

describe('the free limits', () => {
  const NEEDS_MORE_TASKS = { refusal: { feature: 'moreTasks' } };

  test.each([
    ['a new task', addTasks([aTask({ name: 'F' })])],
    ['a duplicate', duplicateRows(['A'])],
  ])('refuse %s as the sixth', async (_, change) => {
    const store = await storeWith(aProject({ tasks: tasksNamed('ABCDE') }), 'free');

    expect(store.edit(change)).toEqual(NEEDS_MORE_TASKS);
  });

  test('refuse a sixth task by Redo', async () => {
    const store = await storeWith(aProject({ tasks: tasksNamed('ABCDE') }));
    store.edit(duplicateRows(['A']));
    store.undo();
    store.dropToFree();

    expect(store.redo()).toEqual(NEEDS_MORE_TASKS);
  });

  test('do not count a deleted task', async () => {
    const store = await storeWith(aProject({ tasks: tasksNamed('ABCDE') }), 'free');
    store.edit(deleteTasks(['E']));

    store.edit(duplicateRows(['A']));

    expect(store.project().tasks).toHaveLength(5);
  });

  test('refuse a second project', async () => {
    const store = await storeWith(aProject(), 'free');

    expect(store.add(aProject({ name: 'Garden' }))).toEqual({ feature: 'moreProjects' });
  });
});

describe('after a drop to free', () => {
  const large = aProject({ tasks: tasksNamed('ABCDEFG'), dependencies: [aLink('A', 'B')] });

  test('a large plan stays editable and its links keep pushing', async () => {
    const store = await storeWith(large, 'free');

    store.edit(updateTask('A', { end: day('2027-05-05') }));

    expect(datesOf(store.project(), 'B')).toEqual(['2027-05-06', '2027-05-06']);
  });

  test('a new link is refused', async () => {
    const store = await storeWith(large, 'free');

    expect(store.edit(addDependency('B', 'C'))).toEqual({ refusal: { feature: 'dependencies' } });
  });

  test('a deletion can still be undone', async () => {
    const store = await storeWith(large, 'free');
    store.edit(deleteTasks(['A']));

    store.undo();

    expect(store.project().tasks).toHaveLength(7);
  });
});

test('an edit that would push a task past 2200 is refused', async () => {
  const store = await storeWith(
    aProject({ tasks: tasksNamed('AB'), dependencies: [aLink('A', 'B')] }),
  );

  const result = store.edit(updateTask('A', { end: day('2200-12-31') }));

  expect(result).toEqual({ refusal: { message: 'Dates must lie between 1900 and 2200.' } });
});
