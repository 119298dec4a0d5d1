import { act } from '@testing-library/react-native';

import { isoFromDay } from '@/planning/dates/days';
import { launchApp, openProject, wait, type RunningApp } from '@/test/support/app';
import { aLink, aProject, aTask, day } from '@/test/support/builders';
import { barAt, holdAndDrag, isBarInSight, pinch, placeOf, touchDown } from '@/test/support/finger';

/** Tasks one after another from today, named from "Task 1". */
function aChain(count: number, daysEach: number) {
  const tasks = Array.from({ length: count }, (_, index) => {
    const start = day('2027-05-03') + index * daysEach;
    const end = start + daysEach - 1;
    return aTask({ name: `Task ${index + 1}`, start: isoFromDay(start), end: isoFromDay(end) });
  });
  return aProject({ tasks });
}

const HIDDEN = { includeHiddenElements: true };

const chosenZoom = (app: RunningApp) =>
  app.queryByRole('radio', { checked: true })?.props.accessibilityLabel;
const outOfSight = (app: RunningApp) => app.taskNames().filter((name) => !isBarInSight(app, name));

test.each([
  [0, 1, 'Day'],
  [7, 1, 'Day'],
  [5, 3, 'Week'],
  [5, 10, 'Fit'],
  [15, 1, 'Fit'],
])('%i tasks of %i days first open on %s, all in sight', async (count, daysEach, zoom) => {
  const app = await openProject(aChain(count, daysEach));

  expect(chosenZoom(app)).toBe(zoom);
  expect(outOfSight(app)).toEqual([]);
});

test('a new template opens on Fit', async () => {
  const app = await launchApp();

  await app.press('Create your first project', /template/i, 'Create project');

  expect(chosenZoom(app)).toBe('Fit');
});

test('an empty project that gains a list of tasks shows all of them', async () => {
  const app = await openProject(aProject());

  act(() => app.stores.projects.getState().put(aChain(25, 4)));
  await wait(800);

  expect(outOfSight(app)).toEqual([]);
});

test('zooming keeps the middle date in place', async () => {
  const app = await openProject(aChain(1, 1));

  await app.press('Today', 'Month');

  expect(placeOf(app, app.getByTestId('today')).middle.x).toBeCloseTo(261);
});

describe('Fit', () => {
  test.each([
    ['three months', 4],
    ['three years', 44],
  ])('shows 25 rows over %s from margin to margin', async (_, daysEach) => {
    const app = await openProject(aChain(25, daysEach));

    expect(barAt(app, 'Task 1').start).toEqual({ x: expect.closeTo(12), y: 46 });
    expect(barAt(app, 'Task 25').end).toEqual({ x: expect.closeTo(378), y: 622 });
  });

  test('opens a task on a tap anywhere in its row', async () => {
    const app = await openProject(aChain(25, 4));

    await touchDown({ x: 350, y: barAt(app, 'Task 3').middle.y }).lift();

    expect(app.getByLabelText('Name')).toHaveDisplayValue('Task 3');
  });

  test('moves a task on a hold and drag anywhere in its row', async () => {
    const app = await openProject(aChain(25, 4));
    const { middle, width } = barAt(app, 'Task 1');

    await holdAndDrag({ x: 200, y: middle.y }, width);

    expect(app.datesOf('Task 1')).toEqual(['2027-05-07', '2027-05-10']);
  });

  test('still shows all of a plan that has grown', async () => {
    const app = await openProject(aChain(25, 4));

    await app.perform('Task 25', 'moveLater');
    await wait();

    expect(barAt(app, 'Task 25').end.x).toBeCloseTo(378);
  });

  const WITH_DEPENDENCY = { ...aChain(25, 4), dependencies: [aLink('Task 1', 'Task 2')] };

  test('draws no arrows while no task is selected', async () => {
    const app = await openProject(WITH_DEPENDENCY);

    expect(app.queryByTestId('plain-arrows')).toBeNull();
  });

  test('draws the arrows of the selected task', async () => {
    const app = await openProject(WITH_DEPENDENCY);

    await app.press('Task 2', 'Cancel');

    expect(app.getByTestId('plain-arrows')).toBeOnTheScreen();
  });

  test('lets a screen reader page to the rows below', async () => {
    const app = await openProject(aChain(80, 1));

    await app.fire(app.getByLabelText('Scroll the chart'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(isBarInSight(app, 'Task 55')).toBe(true);
  });

  test('says so when Today lies outside the plan', async () => {
    const tasks = [aTask({ start: '2027-08-02', end: '2027-09-30' })];
    const app = await openProject(aProject({ tasks }));

    await app.press('Today');

    expect(app.getByText(/^Today is outside the plan, which runs 2 Aug/)).toBeOnTheScreen();
  });

  test('gives way to Day at the selected task', async () => {
    const app = await openProject(aChain(25, 44));

    await app.press('Task 20', 'Cancel', 'Day');

    expect(isBarInSight(app, 'Task 20')).toBe(true);
  });
});

describe('a line of months', () => {
  const TABLET = { window: { width: 744, height: 1133 } };

  test('names its year in the first month', async () => {
    const app = await openProject(aChain(25, 4));

    expect(app.getByText('May 2027', HIDDEN)).toBeOnTheScreen();
  });

  test('has its year above it once a pinch lets the first month scroll away', async () => {
    const app = await openProject(aChain(25, 4));

    await pinch(200, 1.3);

    expect(app.getByText('2027', HIDDEN)).toBeOnTheScreen();
  });

  test('has its year over the name column, and no month that contradicts the first', async () => {
    const app = await openProject(aChain(25, 4), TABLET);

    expect(app.getByText(/^(?!Jan)(\w+ )?2027$/, HIDDEN)).toHaveTextContent('2027');
  });
});

describe('a pinch', () => {
  async function openOnDay() {
    const app = await openProject(aChain(25, 4));
    await app.press('Day');
    return app;
  }

  test('stops at any scale', async () => {
    const app = await openOnDay();

    await pinch(200, 0.75);

    expect(barAt(app, 'Task 1').width).toBe(4 * 27);
    expect(chosenZoom(app)).toBeUndefined();
  });

  test('keeps the date between the fingers in place', async () => {
    const app = await openOnDay();
    const { x } = barAt(app, 'Task 2').start;

    await pinch(x, 0.6);

    expect(barAt(app, 'Task 2').start.x).toBeCloseTo(x);
  });

  test('all the way out ends on Fit', async () => {
    const app = await openOnDay();

    await pinch(200, 0.01);

    expect(chosenZoom(app)).toBe('Fit');
  });

  test('all the way in ends on Day', async () => {
    const app = await openOnDay();
    await app.press('Month');

    await pinch(200, 20);

    expect(chosenZoom(app)).toBe('Day');
  });

  test('is taken back by choosing the zoom again', async () => {
    const app = await openOnDay();
    await pinch(200, 0.75);

    await app.press('Day');

    expect(barAt(app, 'Task 1').width).toBe(4 * 36);
  });
});
