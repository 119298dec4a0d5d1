import { openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const [kitchen, loft] = ['Kitchen', 'Loft'].map((name) =>
  aProject({ name, tasks: [aTask({ name: 'Lights', people: ['Electrician'] })] }),
);

async function solveClashInLoft() {
  const app = await openProject(loft, { projects: [kitchen, loft] });
  await app.press(/^View: /, 'List', 'Lights done');
  return app;
}

test('the Project List looks for no clashes while a project covers it', async () => {
  const app = await solveClashInLoft();
  expect(app.getByText('Electrician has a clash', { includeHiddenElements: true })).toBeTruthy();
});

test('back on the Project List, a clash that was solved is gone', async () => {
  const app = await solveClashInLoft();
  await app.press('Back');
  expect(app.control('People, 1 person, No clashes')).toBeTruthy();
});

test('back on the Project List, Today leaves out a task that was ticked', async () => {
  const app = await solveClashInLoft();
  await app.press('Back');
  expect(app.control(/^Today, 1 /)).toBeTruthy();
});
