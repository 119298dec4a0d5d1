import { generatedPlan } from '@/dev/samples/generatedPlan';
import { addTasks, deleteTasks } from '@/planning/edits/tasks';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { aProject, aTask, edited } from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';

const sixProjects = () => [...'ABCDEF'].map((name) => aProject({ name, tasks: [aTask()] }));

test('5,000 tasks with the longest notes reload from a store that cannot read over 2 MB', async () => {
  const plan = generatedPlan(5000, { shape: 'longNotes' });

  const loaded = await createProjectStorage(await aDiskWith([plan])).load(plan.id);

  expect(loaded).toEqual(plan);
});

test('deleting the first of 5,000 tasks rewrites only the parts around it', async () => {
  const plan = generatedPlan(5000, { shape: 'oneDay' });
  const disk = createFakeKeyValue();
  const storage = createProjectStorage(disk);
  await storage.save(plan);
  const keysBefore = [...disk.values.keys()];

  await storage.save(edited(plan, deleteTasks([plan.tasks[0].id])));

  expect([...disk.values.keys()].filter((key) => !keysBefore.includes(key))).toHaveLength(2);
});

test('tasks added one at a time share a part', async () => {
  const disk = createFakeKeyValue();
  const storage = createProjectStorage(disk);
  let project = aProject();

  for (let count = 0; count < 30; count++) {
    project = edited(project, addTasks([aTask({ name: `Task ${count}` })]));
    await storage.save(project);
  }

  expect([...disk.values.keys()].sort()).toEqual(['part/Kitchen/30', 'project/Kitchen']);
});

test('parts left by a first save that was killed are cleared at the next launch', async () => {
  const disk = createFakeKeyValue(new Map([['part/Kitchen/1', '[]']]));

  await createProjectStorage(disk).list();

  expect(disk.values.size).toBe(0);
});

test.each([
  ['a part', 'part/C/1', 'C'],
  ['its head', 'project/C', null],
])('one project of six with %s corrupt is set aside and five open', async (_, key, name) => {
  const keyValue = await aDiskWith(sixProjects());
  keyValue.values.set(key, '[{"id":');

  const { projects, loading } = await openProjectStores({ keyValue });

  expect(Object.keys(projects.getState().loaded)).toEqual(['A', 'B', 'D', 'E', 'F']);
  expect(loading.getState().unreadable).toEqual([{ id: 'C', name }]);
});

test('a project saved by a newer version is set aside with its parts untouched', async () => {
  const keyValue = await aDiskWith(sixProjects());
  const newer = keyValue.values.get('project/C')!.replace('"formatVersion":2', '"formatVersion":3');
  keyValue.values.set('project/C', newer);

  const { loading } = await openProjectStores({ keyValue });

  expect(loading.getState().unreadable).toEqual([{ id: 'C', name: null }]);
  expect(keyValue.values.has('part/C/1')).toBe(true);
});
