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

test('a 675 KB save that fails with 400 KB free works once 400 KB more is free', async () => {
  const { projects, saving, keyValue } = await watchedKitchen();
  const tasks = Array.from({ length: 300 }, (_, place) =>
    aTask({ name: `T${place}`, notes: 'n'.repeat(2000) }),
  );
  keyValue.values.set('other', 'x'.repeat(400_000));
  keyValue.leaveFree(400_000);
  projects.getState().add(aProject({ name: 'Shed', tasks }));
  await jest.advanceTimersByTimeAsync(20_000);
  expect(saving.getState().hasFailed).toBe(true);

  keyValue.values.delete('other');
  await saving.getState().flush();

  expect((await createProjectStorage(keyValue).load('Shed')).tasks).toHaveLength(300);
});
