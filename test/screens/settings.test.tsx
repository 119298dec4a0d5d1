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

test('tasks whose dates were kept on days off can be moved onto working days later', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Tiling', start: '2027-05-08' })] }),
  );

  await app.press('Settings', 'Working days only', 'Keep dates', 'Move 1 task onto working days');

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

test.each([
  ['USA', 'United States'],
  ['UK', 'United Kingdom'],
  ['England', 'United Kingdom'],
  ['UAE', 'United Arab Emirates'],
  ['Holland', 'Netherlands'],
  ['Turkey', 'Türkiye'],
])('a search for %s finds %s', async (typed, country) => {
  const app = await openProject(WORKING_DAYS);
  await app.press('Settings', 'Holiday country');

  await app.type('Search', typed);

  expect(app.getByText(country)).toBeOnTheScreen();
});

test('a search for UK lists the United Kingdom before Ukraine', async () => {
  const app = await openProject(WORKING_DAYS);
  await app.press('Settings', 'Holiday country');

  await app.type('Search', 'UK');

  expect(app.getAllByText(/^(Ukraine|United Kingdom)$/)[0]).toHaveTextContent('United Kingdom');
});

test('a break of several days says which is its last', async () => {
  const app = await openProject(WORKING_DAYS);
  await app.press('Settings', 'Add days off');

  await app.type('Days off', '10');

  expect(app.getByText('The last day off is Wed 12 May.')).toBeOnTheScreen();
});

describe('a holiday inside a task', () => {
  const WEEK = aProject({
    tasks: [aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-07' })],
    settings: { workingDaysOnly: true },
  });

  async function chooseGermany(holidays = germanHolidays()) {
    const app = await openProject(WEEK, { holidays });
    await app.press('Settings', 'Holiday country');
    await app.type('Search', 'germ');
    await app.press('Germany');
    return app;
  }

  async function arriveLate() {
    const holidays = germanHolidays();
    holidays.setFailing(true);
    const app = await chooseGermany(holidays);
    holidays.setFailing(false);
    await app.press('Close', 'Try again');
    return app;
  }

  test('is asked about, with the new end', async () => {
    const app = await chooseGermany();

    expect(app.getByText(/The plan ends Mon 10 May, 3 days later/)).toBeOnTheScreen();
  });

  test('moves its end with Keep durations', async () => {
    const app = await chooseGermany();

    await app.press('Keep durations');

    expect(app.datesOf('Tiling')).toEqual(['2027-05-03', '2027-05-10']);
  });

  test('is undone in one step with the move', async () => {
    const app = await chooseGermany();

    await app.press('Keep durations', 'Undo');

    expect(app.project()).toMatchObject({ tasks: WEEK.tasks, settings: { holidayCountry: null } });
  });

  test('that arrives late raises a notice that can keep durations', async () => {
    const app = await arriveLate();

    await app.press('Keep durations');

    expect(app.datesOf('Tiling')).toEqual(['2027-05-03', '2027-05-10']);
  });

  test('that arrives late is not asked about again after Keep dates', async () => {
    const app = await arriveLate();

    await app.press('Keep dates');

    expect(app.queryByText(/^New holidays/)).toBeNull();
  });
});

test('a task typed across New Year in an empty project skips the bank holiday', async () => {
  const holidays = createFakeHolidaySource({ GB: [{ date: '2028-01-03', name: 'New Year' }] });
  const empty = aProject({ settings: { workingDaysOnly: true, holidayCountry: 'GB' } });
  const app = await openProject(empty, { holidays });
  await app.press('Add task');
  await app.type('Name', 'Stocktake');
  await app.pick('Start', '2027-12-31');

  await app.press(/, one more$/, 'Save');

  expect(app.datesOf('Stocktake')).toEqual(['2027-12-31', '2028-01-04']);
});
