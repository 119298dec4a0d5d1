import { launchApp, openProject, type RunningApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const kitchen = aProject({
  tasks: [
    aTask({ name: 'Wiring', end: '2027-05-06', people: ['Electrician'] }),
    aTask({ name: 'Tiles', start: '2027-05-10', people: ['Tiler'] }),
    aTask({ name: 'Grout', start: '2027-11-10', people: ['Tiler'] }),
  ],
});
const loft = aProject({
  name: 'Loft',
  tasks: [
    aTask({ name: 'Lights', start: '2027-05-05', end: '2027-05-07', people: ['Electrician'] }),
    aTask({ name: 'Floor', start: '2027-05-11', people: ['Tiler', 'Electrician'] }),
  ],
});

async function openPeople(projects = [kitchen, loft], tier: 'pro' | 'free' = 'pro') {
  const app = await launchApp({ projects, tier });
  await app.press(/^People, /);
  return app;
}

test('People is not offered until a task has a person', async () => {
  const app = await launchApp({ projects: [aProject({ tasks: [aTask()] })] });
  expect(app.queryByText('People')).toBeNull();
});

test('the Project List says who has a clash', async () => {
  const app = await launchApp({ projects: [kitchen, loft] });
  expect(app.control('People, 2 people, Electrician has a clash')).toBeTruthy();
});

test('a lane says in words when its person clashes and is next free', async () => {
  const app = await openPeople();
  expect(app.control('Two jobs 5 May – 6 May')).toBeTruthy();
  expect(app.control('Tiler, Free until 10 May')).toBeTruthy();
});

test('an archived project makes no clash', async () => {
  const app = await openPeople([kitchen, { ...loft, isArchived: true }]);
  expect(app.getByText('Across 1 project')).toBeTruthy();
  expect(app.queryByText(/Two jobs/)).toBeNull();
});

test('a tap on a bar opens the task', async () => {
  const app = await openPeople();
  await app.press(/^Lights, Loft, /);
  expect(app.getByDisplayValue('Lights')).toBeTruthy();
});

test('a task that is months away is not mounted', async () => {
  const app = await openPeople();

  expect(app.queryByLabelText(/^Grout, /)).toBeNull();
});

test('a task that is months away is in the person’s list', async () => {
  const app = await openPeople();

  await app.press(/^Tiler, /);

  expect(app.bar('Grout')).toBeTruthy();
});

test('an edit that makes a clash says so', async () => {
  const app = await openProject(kitchen, { projects: [kitchen, loft] });

  await app.press(/^Tiles, /);
  await app.pick('Start', '2027-05-11');
  await app.press('Save');

  expect(app.getByText('Clash: Tiler is also on “Loft”, 11 May')).toBeTruthy();
});

describe('renaming a person', () => {
  const peopleIn = (app: RunningApp) =>
    ['Kitchen', 'Loft'].map((name) =>
      app.project(name).tasks.map(({ people }) => people.join('+')),
    );

  async function renameTiler(app: RunningApp, name: string) {
    await app.press(/^Tiler, /, 'Rename');
    await app.type('Name', name);
    await app.press(/^(Save|Merge)$/);
  }

  test('renames them in every project, at any tier', async () => {
    const app = await openPeople([kitchen, loft], 'free');
    await renameTiler(app, 'Tom');
    expect(peopleIn(app)).toEqual([
      ['Electrician', 'Tom', 'Tom'],
      ['Electrician', 'Tom+Electrician'],
    ]);
  });

  test('merges them with someone who has that name', async () => {
    const app = await openPeople();
    await renameTiler(app, 'electrician');
    expect(new Set(peopleIn(app).flat())).toEqual(new Set(['Electrician']));
  });

  test('says when a merge has made a clash', async () => {
    const roof = aTask({ name: 'Roof', start: '2027-05-10', people: ['Tom'] });
    const app = await openPeople([kitchen, aProject({ name: 'Shed', tasks: [roof] })]);
    await renameTiler(app, 'Tom');
    expect(app.getByText(/Clash: Tom is also on “Shed”, 10 May/)).toBeTruthy();
  });

  test('is undone in every project at once', async () => {
    const app = await openPeople();
    const before = peopleIn(app);
    await renameTiler(app, 'Electrician');

    await app.press('Undo this change');

    expect(peopleIn(app)).toEqual(before);
  });
});
