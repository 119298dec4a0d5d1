import { useColorScheme } from 'react-native';

import { DARK } from '@/constants/theme';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';
import { swipe } from '@/test/support/finger';

const KITCHEN = aProject({ tasks: [aTask({ name: 'Tiling' })] });

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

test.each([
  ['Share', 'Send as file (.json)', 'Kitchen.json'],
  ['Export', 'Spreadsheet (.csv)', 'Kitchen.csv'],
  ['Export', 'Calendar (.ics)', 'Kitchen.ics'],
  ['Export', 'Microsoft Project (.xml)', 'Kitchen.xml'],
])('%s, "%s" shares %s', async (tool, row, name) => {
  const app = await openProject(KITCHEN);

  await app.press(tool, row);

  expect(app.services.files.shared).toMatchObject([
    { name, content: expect.stringContaining('Tiling') },
  ]);
});

test.each([
  ['Excel workbook (.xlsx)', 'Kitchen.xlsx'],
  ['Spreadsheet (.csv)', 'Kitchen.csv'],
])('"%s" is free', async (row, name) => {
  const app = await openProject(KITCHEN, { tier: 'free' });

  await app.press('Export', row);

  expect(app.services.files.shared).toMatchObject([{ name }]);
});

test('Print opens the print dialog', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Share', 'Print');

  expect(app.services.printer.printed).toHaveLength(1);
});

test('the PDF is the same from a scrolled chart in dark mode', async () => {
  const plan = generatedPlan(60, { years: 0.75 });
  const light = await openProject(plan);
  await light.press('Export', 'Export PDF');
  jest.mocked(useColorScheme).mockReturnValue('dark');
  const dark = await openProject(plan);
  await swipe({ x: 60, y: 400 }, -900, { y: -1500 });

  await dark.press('Export', 'Export PDF');

  expect(dark.getByTestId('chart', { includeHiddenElements: true })).toHaveStyle({
    backgroundColor: DARK.card,
  });
  expect(dark.services.printer.shared).toEqual(light.services.printer.shared);
});

test('Save to Files is free, and says what it saved', async () => {
  const app = await openProject(KITCHEN, { tier: 'free' });

  await app.press('Share', 'Save to Files');

  expect(app.getByText('Saved as “Kitchen.json”')).toBeOnTheScreen();
});

test('a place that refuses the file is reported', async () => {
  const app = await openProject(KITCHEN);
  app.services.files.failWith(new Error('EACCES'));

  await app.press('Share', 'Save to Files');

  expect(app.getByText("The file couldn't be saved there. Try another place.")).toBeOnTheScreen();
});

test('a locked row shows its tier', async () => {
  const app = await openProject(KITCHEN, { tier: 'premium' });
  await app.press('Share');

  expect(app.control('Export PDF')).toHaveTextContent(/Pro$/);
});

test('a locked row opens Upgrade', async () => {
  const app = await openProject(KITCHEN, { tier: 'premium' });
  await app.press('Share');

  await app.press('Export PDF');

  expect(app.getByText('Pro unlocks: PDF export and printing')).toBeOnTheScreen();
});

test('the sheet recommends a file for a long link', async () => {
  const app = await openProject(generatedPlan(300));

  await app.press('Share');

  expect(app.control('Send as link')).toHaveTextContent(/A file is safer/);
});

test('a plan too big for a link goes as a file', async () => {
  const app = await openProject(generatedPlan(4000));

  await app.press('Share', 'Send as link');

  expect(app.services.files.shared).toMatchObject([{ name: '4000 tasks.json' }]);
});
