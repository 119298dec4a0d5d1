import { openProject } from '@/test/support/app';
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
