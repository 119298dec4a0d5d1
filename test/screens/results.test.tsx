import { viewOf } from '@/stores/views.store';
import { launchApp, openProject, type RunningApp } from '@/test/support/app';
import { aPhase, aProject, aTask } from '@/test/support/builders';

const KITCHEN = aProject({
  phases: [aPhase('Walls')],
  tasks: [aTask({ name: 'Tiling', phaseId: 'Walls', end: '2027-05-05' })],
});
const WEDDING = aProject({
  name: 'Wedding',
  tasks: [aTask({ name: 'Cake', start: '2027-09-01' })],
});

const delayOnToday = async (app: RunningApp) => {
  await app.press(/^Today, /);
  await app.perform(/^Tiling, /, 'delay');
};

describe('the result of an action is in sight', () => {
  test('after undoing a change inside a collapsed phase', async () => {
    const app = await openProject(KITCHEN);
    await app.press(/^View/, 'List', 'Tiling done', 'Walls');

    await app.press('Undo');

    expect(app.control('Tiling done')).not.toBeChecked();
  });

  test('after an Undo in the Images view, which has no rows', async () => {
    const app = await openProject(KITCHEN);
    await app.press(/^View/, 'List', 'Tiling done', /^View/, 'Images');

    await app.press('Undo');

    expect(viewOf(app.stores.views.getState(), 'Kitchen').mode).toBe('gantt');
  });

  test('as a toast that names what an Undo removed', async () => {
    const app = await openProject(KITCHEN);
    await app.press('Add task');
    await app.type('Name', 'Grouting');
    await app.press('Save');

    await app.press('Undo');

    expect(app.getByText('Removed “Grouting”')).toBeOnTheScreen();
  });
});

describe('the toast of a task delayed on Today', () => {
  test('shows on Today', async () => {
    const app = await launchApp({ projects: [KITCHEN, WEDDING] });

    await delayOnToday(app);

    expect(app.getByText('Moved a day later')).toBeOnTheScreen();
  });

  test('does not follow into another project', async () => {
    const app = await launchApp({ projects: [KITCHEN, WEDDING] });
    await delayOnToday(app);

    await app.press('Back', /^Wedding, /);

    expect(app.queryByText('Moved a day later')).toBeNull();
  });
});

describe('a failed save is shown', () => {
  async function tickWhileStorageFails() {
    const app = await launchApp({ projects: [KITCHEN] });
    app.services.keyValue.allowWrites(0);
    await app.press(/^Today, /, 'Tiling done');
    return app;
  }

  test('on Today', async () => {
    const app = await tickWhileStorageFails();

    expect(app.getByText('Changes are not saved yet')).toBeOnTheScreen();
  });

  test('in a sheet, which covers the screen’s own warning', async () => {
    const app = await tickWhileStorageFails();

    await app.press(/^Tiling, /);

    expect(app.getByLabelText('Edit task')).toHaveTextContent(/Changes are not saved yet/);
  });
});
