import { offerLink } from '@/formats/link';
import { createFakeLinks } from '@/test/fakes/links';
import { launchApp, openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

describe('after a purchase', () => {
  const FULL = aProject({ tasks: [...'ABCDE'].map((name) => aTask({ name })) });

  test('the locked row that was tapped goes ahead', async () => {
    const app = await openProject(FULL, { tier: 'free' });

    await app.press('Share', 'Print', 'Buy Pro');

    expect(app.services.printer.printed).toHaveLength(1);
  });

  test('a sixth task goes on to the editor', async () => {
    const app = await openProject(FULL, { tier: 'free' });

    await app.press('Add task', 'Buy Premium');

    expect(app.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('a second project goes on to its name', async () => {
    const app = await launchApp({ projects: [FULL], tier: 'free' });

    await app.press('New project', 'Buy Premium');

    expect(app.control('Create')).toBeOnTheScreen();
  });

  test('a quick add is made, and its sheet closes', async () => {
    const app = await openProject(FULL, { tier: 'free' });
    await app.press('Plan actions', 'Quick add');
    await app.type('Task names', 'F');

    await app.press('Add 1 task', 'Buy Premium');

    expect(app.taskNames()).toEqual([...'ABCDEF']);
    expect(app.queryByRole('heading', { name: 'Quick add' })).toBeNull();
  });

  test('a refused draft is saved, and the editor closes', async () => {
    const app = await openProject({ ...FULL, tasks: FULL.tasks.slice(0, 4) }, { tier: 'free' });
    await app.press('Add task');
    await app.type('Name', 'E');
    await app.press(/add another/i);
    await app.type('Name', 'F');

    await app.press('Save', 'Buy Premium');

    expect(app.taskNames()).toEqual([...'ABCDEF']);
    expect(app.queryByLabelText('Name')).toBeNull();
  });

  test('a pending import is added and opened', async () => {
    const links = createFakeLinks();
    links.open(offerLink(aProject({ name: 'Garden', tasks: [aTask()] })).link);
    const app = await launchApp({ projects: [FULL], tier: 'free', links });

    await app.press('Add project', 'Buy Premium');

    expect(app.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
  });

  test('nothing goes ahead that the tier bought leaves locked', async () => {
    const app = await openProject(FULL, { tier: 'free' });

    await app.press('Share', 'Print', 'Buy Premium');

    expect(app.services.printer.printed).toHaveLength(0);
  });
});

describe('after a drop to Free', () => {
  async function openSettings() {
    const project = aProject({ tasks: [aTask()] });
    const settings = {
      ...project.settings,
      workingDaysOnly: true,
      holidayCountry: 'DE',
      holidayRegion: 'DE-BY',
    };
    const app = await openProject({ ...project, settings }, { tier: 'free' });
    await app.press('Settings');
    return app;
  }

  test.each([
    ['a weekend day', ['Sat'], { weekendDays: [0] }],
    ['the holiday country', ['Holiday country', 'No holidays'], { holidayCountry: null }],
    ['the region', ['Region', 'National holidays only'], { holidayRegion: null }],
  ])('%s can be removed', async (_, presses, settings) => {
    const app = await openSettings();

    await app.press(...presses);

    expect(app.project().settings).toMatchObject(settings);
  });

  test.each([
    ['weekend day', ['Fri']],
    ['holiday country', ['Holiday country', 'Albania']],
    ['region', ['Region', 'Berlin']],
  ])('another %s opens Upgrade', async (_, presses) => {
    const app = await openSettings();

    await app.press(...presses);

    expect(app.getByText('Premium unlocks: Working days and holidays')).toBeOnTheScreen();
  });
});
