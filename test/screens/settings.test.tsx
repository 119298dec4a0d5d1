import { createFakeHolidaySource } from '@/test/fakes/holidays';
import { openProject, wait } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';
import { barAt, days, holdAndDrag, touchDown } from '@/test/support/finger';

const tasks = [aTask({ name: 'Tiling', start: '2027-05-05' })];
const WORKING_DAYS = aProject({ tasks, settings: { workingDaysOnly: true } });
const IN_GERMANY = aProject({ tasks, settings: { workingDaysOnly: true, holidayCountry: 'DE' } });
const germanHolidays = () =>
  createFakeHolidaySource({ DE: [{ date: '2027-05-06', name: 'Ascension Day' }] });

test('a country is found by search, and a drag then snaps past its holiday', async () => {
  const app = await openProject(WORKING_DAYS, { holidays: germanHolidays() });
  await app.press('Settings', 'Holiday country');
  await app.type('Search', 'germ');
  await app.press('Germany', 'Close');

  const finger = touchDown(barAt(app, 'Tiling').middle);
  await finger.hold();
  await finger.moveBy(days(1));

  expect(app.getByText('Fri 7 May · 1 working day')).toBeOnTheScreen();
});

test("a tap on a holiday's date names it", async () => {
  const app = await openProject(IN_GERMANY, { holidays: germanHolidays() });

  await touchDown({ x: barAt(app, 'Tiling').middle.x + days(1), y: 20 }).lift();

  expect(app.getByText('Ascension Day · Thu 6 May')).toBeOnTheScreen();
});

test('holidays that arrive late move no task that was put on one meanwhile', async () => {
  const holidays = germanHolidays();
  const answer = holidays.hang();
  const app = await openProject(IN_GERMANY, { holidays });
  await holdAndDrag(barAt(app, 'Tiling').middle, days(1));

  answer();
  await wait();

  expect(app.getByTestId('holiday', { includeHiddenElements: true })).toBeTruthy();
  expect(app.datesOf('Tiling')).toEqual(['2027-05-06', '2027-05-06']);
});

test('an unreachable holiday source is reported', async () => {
  const holidays = germanHolidays();
  holidays.setFailing(true);

  const app = await openProject(IN_GERMANY, { holidays });

  expect(app.getByText('Holidays unavailable.')).toBeOnTheScreen();
});

test('turning working days on offers to move the tasks that lie on days off', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Tiling', start: '2027-05-08' })] }),
  );

  await app.press('Settings', 'Working days only', 'Move 1 task onto working days');

  expect(app.datesOf('Tiling')).toEqual(['2027-05-10', '2027-05-10']);
});

test('in a six-day week a task can be dragged onto a Saturday', async () => {
  const app = await openProject(WORKING_DAYS);
  await app.press('Settings', 'Sat', 'Close');

  await holdAndDrag(barAt(app, 'Tiling').middle, days(3));

  expect(app.datesOf('Tiling')).toEqual(['2027-05-08', '2027-05-08']);
});

test('the last working day of the week cannot be made a day off', async () => {
  const app = await openProject(aProject({ settings: { weekendDays: [0, 2, 3, 4, 5, 6] } }));

  await app.press('Settings', 'Mon');

  expect(app.getByText('A week needs at least one working day.')).toBeOnTheScreen();
});

test('extra days off are skipped', async () => {
  const app = await openProject(WORKING_DAYS);
  await app.press('Settings', 'Add days off');
  await app.pick('First day off', '2027-05-06');
  await app.press('Days off, one more', 'Add 2 days off', 'Close');

  await app.perform('Tiling', 'moveLater');

  expect(app.datesOf('Tiling')).toEqual(['2027-05-10', '2027-05-10']);
});
