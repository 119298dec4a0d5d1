import { createFakeHolidaySource } from '@/test/fakes/holidays';
import { launchApp, wait } from '@/test/support/app';

const HOLIDAYS = { GB: [{ date: '2027-05-04', name: 'Coronation' }] };

async function openTemplates(options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp({ holidays: createFakeHolidaySource(HOLIDAYS), ...options });
  await app.press('New project');
  await app.type('Name', 'Leeds');
  await app.press('Start from a template');
  return app;
}

test('a free user sees the plan before it is made', async () => {
  const app = await openTemplates({ tier: 'free' });
  const hidden = { includeHiddenElements: true };

  await app.fire(app.getByTestId('plan-preview', hidden), 'layout', {
    nativeEvent: { layout: { width: 356 } },
  });

  expect(app.getByRole('img', { name: /^Chart of 21 tasks, 3 May/ })).toBeOnTheScreen();
  expect(app.getByText('Let plaster dry', hidden)).toBeOnTheScreen();
});

test('a free user meets Upgrade at Create, and nothing is made', async () => {
  const app = await openTemplates({ tier: 'free' });

  await app.press('Create project');

  expect(app.control(/^Buy Pro/)).toBeOnTheScreen();
  expect(app.stores.projects.getState().summaries).toEqual([]);
});

test('the project opens once Pro is bought, under the name that was typed', async () => {
  const app = await openTemplates({ tier: 'free' });

  await app.press('Create project', /^Buy Pro/);

  expect(app.getByRole('heading', { name: 'Leeds' })).toBeOnTheScreen();
});

test.each([
  ['Home renovation', true, 'GB'],
  ['Website project', true, 'GB'],
  ['Event', false, null],
  ['Moving', false, null],
  ['Exam prep', false, null],
])('%s counts working days: %s', async (name, workingDaysOnly, holidayCountry) => {
  const app = await openTemplates();

  await app.press(name, 'Create project');

  expect(app.project().settings).toMatchObject({ workingDaysOnly, holidayCountry });
});

test('a plan skips the holidays of the device’s country', async () => {
  const app = await openTemplates();

  await app.press('Create project');

  expect(app.datesOf('Set scope and budget')).toEqual(['2027-05-03', '2027-05-06']);
});

test('holidays that arrive after the plan was made can still be given room', async () => {
  const holidays = createFakeHolidaySource(HOLIDAYS);
  const answer = holidays.hang();
  const app = await openTemplates({ holidays });
  await app.press('Create project');

  answer();
  await wait();
  await app.press('Keep durations');

  expect(app.datesOf('Set scope and budget')).toEqual(['2027-05-03', '2027-05-06']);
});

test('a plan reaches from its start to its big day', async () => {
  const app = await openTemplates();
  await app.press('Moving');

  await app.pick('Moving day', '2027-09-04');
  await app.pick('Start date', '2027-05-10');
  await app.press('Create project');

  expect(app.datesOf('Set a moving budget')[0]).toBe('2027-05-10');
  expect(app.datesOf('Moving day')).toEqual(['2027-09-04', '2027-09-04']);
});

test('choosing another template closes the date picker, which held the last one’s day', async () => {
  const app = await openTemplates();
  await app.press('Event', /^Event day, /);

  await app.press('Moving');

  expect(app.control(/^Moving day, /)).toBeCollapsed();
});

test('a big day that is too near is refused, with the dates that would do', async () => {
  const app = await openTemplates();
  await app.press('Moving');

  await app.pick('Moving day', '2027-05-08');

  expect(
    app.getByText('Start by Sat 24 Apr, or make the moving day Mon 17 May or later.'),
  ).toBeOnTheScreen();
  expect(app.control('Create project')).toBeDisabled();
});
