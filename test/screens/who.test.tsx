import { launchApp, openProject } from '@/test/support/app';
import { aProject, aTask, taskNamed } from '@/test/support/builders';

const kitchen = aProject({
  tasks: [aTask({ name: 'Wiring', people: ['Electrician'] }), aTask({ name: 'Tiles' })],
});
const loft = aProject({ name: 'Loft', tasks: [aTask({ name: 'Floor', people: ['Tiler'] })] });

test('a person of the project is one tap away, and is then named with the bar', async () => {
  const app = await openProject(kitchen, { tier: 'premium' });

  await app.press(/^Tiles, /, 'Electrician', 'Save');

  expect(app.control(/^Tiles, .*, Electrician$/)).toBeTruthy();
});

test('several new people can be typed', async () => {
  const app = await openProject(kitchen);

  await app.press(/^Tiles, /, 'Add person');
  await app.type('Name or trade', ' Ann  Lee ');
  await app.press('Add “Ann Lee”');
  await app.type('Name or trade', 'Bo');
  await app.press('Done', 'Save');

  expect(taskNamed(app.project(), 'Tiles').people).toEqual(['Ann Lee', 'Bo']);
});

test('a typed name takes its spelling from another project', async () => {
  const app = await openProject(kitchen, { projects: [kitchen, loft] });

  await app.press(/^Tiles, /, 'Add person');
  await app.type('Name or trade', 'TILER');
  await app.press('Done', 'Save');

  expect(taskNamed(app.project('Kitchen'), 'Tiles').people).toEqual(['Tiler']);
});

test('adding a person opens Upgrade on the free tier', async () => {
  const app = await openProject(kitchen, { tier: 'free' });

  await app.press(/^Tiles, /, 'Electrician');

  expect(app.getByRole('heading', { name: 'Room for the whole plan' })).toBeTruthy();
});

test('taking a person away is free', async () => {
  const app = await openProject(kitchen, { tier: 'free' });

  await app.press(/^Wiring, /, 'Electrician', 'Save');

  expect(taskNamed(app.project(), 'Wiring').people).toEqual([]);
});

test('Today can show one person’s tasks', async () => {
  const app = await launchApp({ projects: [kitchen, loft] });

  await app.press(/^Today, /, 'Tiler');

  expect(app.bar('Floor')).toBeTruthy();
  expect(app.queryByText('Wiring')).toBeNull();
});

test('Select puts a person on several tasks and leaves their other people', async () => {
  const app = await openProject(kitchen);

  await app.press('Plan actions', 'Select', 'Select all', 'Who');
  await app.type('Name or trade', 'Bo');
  await app.press('Done');

  expect(app.project().tasks.map(({ people }) => people)).toEqual([['Electrician', 'Bo'], ['Bo']]);
});
