import { act } from '@testing-library/react-native';

import { launchApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Order', start: '2027-04-30' }), aTask({ name: 'Tiling' })],
});

test('a card counts the tasks that have become overdue since the last edit', async () => {
  const app = await launchApp({ projects: [KITCHEN] });

  jest.setSystemTime(new Date(2027, 4, 4, 8));
  await app.returnToApp();

  expect(app.control(/^Kitchen, /)).toHaveTextContent(/2 overdue/);
});

test('a card on the free tier does not count overdue tasks', async () => {
  const app = await launchApp({ projects: [KITCHEN], tier: 'free' });

  expect(app.control(/^Kitchen, /)).not.toHaveTextContent(/overdue/);
});

test('a card on the free tier says that there are edits to review', async () => {
  const app = await launchApp({ projects: [KITCHEN], tier: 'free' });
  const [summary] = app.stores.projects.getState().summaries;

  act(() => app.stores.projects.setState({ summaries: [{ ...summary, conflictCount: 2 }] }));

  expect(app.control(/^Kitchen, /)).toHaveAccessibleName(/2 edits to review/);
});

test('duplicating a project twice gives two names', async () => {
  const app = await launchApp({ projects: [KITCHEN] });

  await app.press('Actions for Kitchen', 'Duplicate', 'Create copy');
  await app.press('Actions for Kitchen', 'Duplicate', 'Create copy');

  const names = app.stores.projects.getState().summaries.map(({ name }) => name);
  expect(names).toEqual(['Kitchen copy 2', 'Kitchen copy', 'Kitchen']);
});

test('a name that is too long reaches a template without half an emoji', async () => {
  const app = await launchApp();
  await app.press('New project');
  await app.type('Name', `${'a'.repeat(79)}🏠`);

  await app.press(/^Start from a template/, 'Create project');

  expect(app.project().settings.name).toBe('a'.repeat(79));
});

test('at 200% text, the miniature leaves the card’s whole width to the name', async () => {
  const app = await launchApp({ projects: [KITCHEN], window: { fontScale: 2 } });

  expect(app.control(/^Kitchen, /)).not.toHaveStyle({ flexDirection: 'row' });
});
