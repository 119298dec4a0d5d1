import { MS_PER_DAY } from '@/constants/time';
import { updateTask } from '@/planning/edits/tasks';
import { NOW, aProject, aTask } from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';
import { ID, syncInTurn, twoPhones } from '@/test/support/sync/phones';

const kitchen = aProject({ tasks: [aTask({ name: 'A' })] });

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launch(options: Parameters<typeof openProjectStores>[0]) {
  const stores = await openProjectStores(options);
  stores.saving.getState().watch();
  stores.recentlyDeleted.getState().watch();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...stores,
    ...stores.recentlyDeleted.getState(),
    flush: stores.saving.getState().flush,
    loaded: () => stores.projects.getState().loaded,
    deletedNames: () =>
      stores.recentlyDeleted.getState().deleted.map(({ summary }) => summary.name),
  };
}

async function aDiskWithKitchenDeleted(...others: (typeof kitchen)[]) {
  const app = await launch({ keyValue: await aDiskWith([kitchen, ...others]) });
  app.deleteProject('Kitchen');
  await app.flush();
  return app.keyValue;
}

test('a deleted project is still only among the deleted after a restart', async () => {
  const app = await launch({ keyValue: await aDiskWithKitchenDeleted() });

  expect(app.loaded()).toEqual({});
  expect(app.deletedNames()).toEqual(['Kitchen']);
});

test('a restored project is as it was, also after a restart', async () => {
  const keyValue = await aDiskWithKitchenDeleted();
  const app = await launch({ keyValue });

  await app.restore('Kitchen');
  await app.flush();

  expect(app.deletedNames()).toEqual([]);
  expect((await launch({ keyValue })).loaded()).toEqual({ Kitchen: kitchen });
});

test('restoring a project and changing only how it is shown makes no earlier version', async () => {
  const app = await launch({ keyValue: await aDiskWithKitchenDeleted() });

  await app.restore('Kitchen');
  app.projects.getState().put({ ...app.loaded().Kitchen, isArchived: true });
  await app.flush();
  jest.advanceTimersByTime(1000);
  app.projects.getState().edit('Kitchen', updateTask('A', { notes: 'Grey' }));
  await app.flush();

  expect(await app.storage.listVersions('Kitchen')).toEqual([]);
});

test('an edit that was not yet saved when the project was deleted comes back with it', async () => {
  const app = await launch({ keyValue: await aDiskWith([kitchen]) });
  app.keyValue.allowWrites(0);
  app.projects.getState().edit('Kitchen', updateTask('A', { notes: 'Grey' }));
  app.deleteProject('Kitchen');
  await app.flush();

  await app.restore('Kitchen');

  expect(app.loaded().Kitchen.tasks[0].notes).toBe('Grey');
});

test('restoring a second project on the free tier is refused, and it stays restorable', async () => {
  const keyValue = await aDiskWithKitchenDeleted(aProject({ name: 'Shed' }));
  const app = await launch({ keyValue, currentTier: () => 'free' });

  expect(await app.restore('Kitchen')).toEqual({ feature: 'moreProjects' });
  expect(app.deletedNames()).toEqual(['Kitchen']);
});

test('erasing leaves none of its keys, and needs no free space', async () => {
  const app = await launch({ keyValue: await aDiskWith([kitchen]) });
  app.keyValue.leaveFree(0);
  app.deleteProject('Kitchen');

  await app.erase('Kitchen');
  await app.flush();

  expect([...app.keyValue.values.keys()]).toEqual(['deviceId']);
});

test('a deleted project is there on the 30th day', async () => {
  const keyValue = await aDiskWithKitchenDeleted();

  jest.setSystemTime(NOW + 30 * MS_PER_DAY);

  expect((await launch({ keyValue })).deletedNames()).toEqual(['Kitchen']);
});

test('a deleted project is erased on the 31st day', async () => {
  const keyValue = await aDiskWithKitchenDeleted();

  jest.setSystemTime(NOW + 31 * MS_PER_DAY);
  await launch({ keyValue });

  expect([...keyValue.values.keys()]).toEqual(['deviceId']);
});

describe('a shared project deleted with an unsent edit', () => {
  async function deletedOnY() {
    const { x, y } = await twoPhones();
    y.saving.getState().watch();
    y.edit(updateTask('A', { notes: 'Unsent' }));
    y.recentlyDeleted.getState().deleteProject(ID);
    await y.saving.getState().flush();
    return { x, y };
  }

  test('sends it once restored', async () => {
    const { x, y } = await deletedOnY();

    await y.recentlyDeleted.getState().restore(ID);
    await syncInTurn(y, x);

    expect(x.project().tasks[0].notes).toBe('Unsent');
  });

  test('becomes an earlier version when the project is joined afresh', async () => {
    const { x, y } = await deletedOnY();

    await y.state().join(x.joinLink());
    await y.saving.getState().flush();

    const { storage, loaded } = await launch({ keyValue: y.keyValue });
    const [{ editedAt }] = await storage.listVersions(ID);
    expect(loaded()[ID].tasks[0].notes).toBe('');
    expect((await storage.loadVersion(ID, editedAt)).tasks[0].notes).toBe('Unsent');
  });
});
