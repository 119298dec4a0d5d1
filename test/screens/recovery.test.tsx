import { act } from '@testing-library/react-native';

import { createFakeNotifier } from '@/test/fakes/notifier';
import { launchApp, openProject, wait, type RunningApp } from '@/test/support/app';
import { aProject, aReminder, aTask, anImage, anOutline } from '@/test/support/builders';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Tiling', start: '2027-05-10', notes: 'Grey' })],
  reminders: [aReminder('Tiling')],
  images: [anImage('Tiling', { fileName: 'tiles.jpg' })],
});
const SHED = aProject({ name: 'Shed' });

const namesIn = (app: RunningApp) =>
  app.stores.projects
    .getState()
    .summaries.map(({ name }) => name)
    .sort();

describe('Recently deleted', () => {
  async function withKitchenDeleted(options = {}) {
    const app = await launchApp({ projects: [KITCHEN], ...options });
    await app.press('Actions for Kitchen', 'Delete', 'Delete');
    return app;
  }

  test('brings a project back', async () => {
    const app = await withKitchenDeleted();

    await app.press('Recently deleted', 'Restore');

    expect(app.control(/^Kitchen, /)).toBeOnTheScreen();
  });

  test('is gone from the Project List once it is empty', async () => {
    const app = await withKitchenDeleted();

    await app.press('Recently deleted', 'Restore');

    expect(app.queryByText('Recently deleted')).toBeNull();
  });

  function withRemindersAllowed() {
    return withKitchenDeleted({
      notifier: createFakeNotifier({ permission: 'granted' }),
    });
  }

  test('keeps the project’s reminders silent', async () => {
    const app = await withRemindersAllowed();

    expect(await app.services.notifier.pending()).toHaveLength(0);
  });

  test('sets the reminders again when the project is restored', async () => {
    const app = await withRemindersAllowed();

    await app.press('Recently deleted', 'Restore');

    expect(await app.services.notifier.pending()).toHaveLength(1);
  });

  test('erases a project at once, after asking', async () => {
    const app = await withKitchenDeleted();

    await app.press('Recently deleted', 'Erase now', 'Erase');

    expect(app.queryByText('Recently deleted')).toBeNull();
    expect([...app.services.keyValue.values.values()].join()).not.toContain('Tiling');
  });

  test("erases a project's images with it", async () => {
    const app = await withKitchenDeleted();
    app.services.imageFiles.files.set('tiles.jpg', btoa('tiles'));

    await app.press('Recently deleted', 'Erase now', 'Erase');

    expect(app.services.imageFiles.list()).toEqual([]);
  });

  test('says where an archived project has returned to', async () => {
    const app = await launchApp({ projects: [{ ...KITCHEN, isArchived: true }] });
    act(() => app.stores.recentlyDeleted.getState().deleteProject('Kitchen'));

    await app.press('Recently deleted', 'Restore');

    expect(app.getByText('Restored “Kitchen” to Archived')).toBeOnTheScreen();
  });

  test.each([
    ['tasks', [aProject({ outline: anOutline('A B C D E F') })]],
    ['projects', [KITCHEN, SHED]],
  ])('is not promised to a free user who has too many %s', async (_what, projects) => {
    const app = await launchApp({ projects, tier: 'free' });

    await app.press('Actions for Kitchen', 'Delete');

    expect(app.getByText(/restoring it needs Premium/)).toBeOnTheScreen();
  });

  test('offers Upgrade for a second project on the free tier', async () => {
    const app = await withKitchenDeleted({ projects: [KITCHEN, SHED], tier: 'free' });

    await app.press('Recently deleted', 'Restore');

    expect(app.control('Buy Premium')).toBeOnTheScreen();
  });
});

describe('a backup', () => {
  async function backedUp(...presses: string[]) {
    const app = await launchApp({ projects: [KITCHEN, SHED], tier: 'free' });
    app.services.imageFiles.files.set('tiles.jpg', btoa('tiles'));
    await app.press('Back up everything', ...presses, 'Save to Files');
    await app.quit();
    return app.services.files.saved[0];
  }

  async function importing(content: string | Uint8Array, options = {}) {
    const app = await launchApp(options);
    app.services.files.willPick('backup.zip', content);
    await app.press('Import', 'Choose a file');
    return app;
  }

  test('is free, and is saved as a zip file named by its day', async () => {
    expect(await backedUp()).toMatchObject({
      name: 'Spanwise backup 2027-05-03.zip',
      mimeType: 'application/zip',
    });
  });

  test('is restored on a new phone through Import, with its images', async () => {
    const app = await importing((await backedUp()).content);

    await app.press('Restore 2 projects');

    const [{ fileName }] = app.project('Kitchen').images;
    expect(app.control(/^Shed, /)).toBeOnTheScreen();
    expect(app.services.imageFiles.files.get(fileName)).toBe(btoa('tiles'));
  });

  test('of only the ticked projects is restored through "Open with"', async () => {
    const { content } = await backedUp('Shed');
    const app = await launchApp();

    act(() => app.services.links.open(app.services.files.offer(content)));
    await wait();
    await app.press('Restore 1 project');

    expect(namesIn(app)).toEqual(['Kitchen']);
  });

  test('offers only the projects that are not on the phone already', async () => {
    const app = await importing((await backedUp()).content, { projects: [SHED] });

    await app.press('Restore 1 project');

    expect(namesIn(app)).toEqual(['Kitchen', 'Shed']);
  });

  test('adds a project that is on the phone already under the name of a copy', async () => {
    const app = await importing((await backedUp()).content, { projects: [SHED] });

    await app.press('Shed', 'Restore 2 projects');

    expect(namesIn(app)).toEqual(['Kitchen', 'Shed', 'Shed copy']);
  });

  test('that is over the free limit is restored once Premium is bought', async () => {
    const app = await importing((await backedUp()).content, { tier: 'free' });

    await app.press('Restore 2 projects', 'Buy Premium');
    await wait();

    expect(namesIn(app)).toEqual(['Kitchen', 'Shed']);
  });

  test('that arrives while the editor is open is restored once, without losing the draft', async () => {
    const { content } = await backedUp();
    const app = await openProject(KITCHEN);
    await app.press(/^Tiling, /);
    await app.type('Notes', 'White');
    act(() => app.services.links.open(app.services.files.offer(content)));
    await wait();

    await app.press('Restore 1 project', 'Keep editing');

    expect(namesIn(app)).toEqual(['Kitchen', 'Shed']);
    expect(app.getByLabelText('Notes')).toHaveDisplayValue('White');
  });

  test('shows its progress while it is restored', async () => {
    const app = await importing((await backedUp()).content);
    jest.spyOn(app.services.imageFiles, 'writeBytes').mockReturnValue(new Promise(() => {}));

    await app.press('Restore 2 projects');

    expect(app.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
  });

  test('that does not fit says that nothing was restored', async () => {
    const app = await importing((await backedUp()).content);
    app.services.keyValue.leaveFree(500);

    await app.press('Restore 2 projects');

    expect(app.getByText('Nothing was restored')).toBeOnTheScreen();
    expect(namesIn(app)).toEqual([]);
  });

  test('that was cut short is refused', async () => {
    const app = await importing((await backedUp()).content.slice(0, -30));

    expect(app.getByText(/damaged or was cut short/)).toBeOnTheScreen();
  });
});

test('Save to Files says that it leaves the images out', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Export');

  expect(app.getByText(/^Leaves out 1 image/)).toBeOnTheScreen();
});
