import { updateTask } from '@/planning/edits/tasks';
import { createProjectStorage } from '@/services/projectStorage.service';
import { aProject, aTask } from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';

beforeEach(() => jest.useFakeTimers());

async function watchedKitchen() {
  const stores = await openProjectStores({
    keyValue: await aDiskWith([aProject({ tasks: [aTask({ name: 'A' })] })]),
  });
  stores.saving.getState().watch();
  return {
    ...stores,
    write: (notes: string) =>
      stores.projects.getState().edit('Kitchen', updateTask('A', { notes })),
    storedNotes: async () =>
      (await createProjectStorage(stores.keyValue).load('Kitchen')).tasks[0].notes,
  };
}

test('a burst of edits becomes one save', async () => {
  const { write, keyValue } = await watchedKitchen();
  const headWrites = jest.spyOn(keyValue, 'setItem');

  ['a', 'b', 'c'].forEach(write);
  await jest.advanceTimersByTimeAsync(1000);

  expect(headWrites).toHaveBeenCalledTimes(1);
});

test('leaving the foreground saves at once', async () => {
  const { write, device, storedNotes } = await watchedKitchen();
  write('Grey');

  device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await storedNotes()).toBe('Grey');
});

test('a failed save is tried again until it works', async () => {
  const { write, keyValue, storedNotes } = await watchedKitchen();
  keyValue.allowWrites(0);
  write('Grey');
  await jest.advanceTimersByTimeAsync(12_000);

  keyValue.allowWrites(Infinity);
  await jest.advanceTimersByTimeAsync(6000);

  expect(await storedNotes()).toBe('Grey');
});

test('deleting a project leaves none of its keys', async () => {
  const { projects, keyValue } = await watchedKitchen();

  projects.getState().remove('Kitchen');
  await jest.advanceTimersByTimeAsync(1000);

  expect([...keyValue.values.keys()]).toEqual(['deviceId']);
});
