import { act } from '@testing-library/react-native';

import { isoFromDay } from '@/planning/dates/days';
import { launchApp, openProject, resizeWindow, wait } from '@/test/support/app';
import { aPhase, aProject, aTask, day } from '@/test/support/builders';
import { barAt, isBarInSight, pinch, scrollOf, swipe, touchDown } from '@/test/support/finger';

const ROW = 52;
const TASKS = Array.from({ length: 100 }, (_, index) =>
  aTask({ name: `Task ${index + 1}`, start: isoFromDay(day('2027-05-03') + index * 3) }),
);
const LONG_PLAN = aProject({ tasks: TASKS });

async function scrollDown(rows: number) {
  await swipe({ x: 60, y: 400 }, 0, { y: -rows * ROW });
  await wait();
}

async function openAtRow(row: number, project = LONG_PLAN) {
  const app = await openProject(project);
  await app.press('Day');
  await scrollDown(row - 1);
  return app;
}

test('after a scroll down, the dates glide to the bars of the rows in sight', async () => {
  const app = await openAtRow(41);

  expect(isBarInSight(app, 'Task 42')).toBe(true);
});

test('a second scroll down that cuts the glide short still ends on bars', async () => {
  const app = await openAtRow(3);
  const first = touchDown({ x: 60, y: 400 });
  await first.moveBy(0, -60 * ROW);
  await first.lift(40);

  await scrollDown(1);

  expect(isBarInSight(app, 'Task 65')).toBe(true);
});

test('a scroll sideways to empty dates stays there', async () => {
  const app = await openAtRow(3);
  const before = scrollOf(app).x;

  await swipe({ x: 60, y: 400 }, 900);
  await wait();

  expect(scrollOf(app).x).toBeCloseTo(before - 900);
});

test("Today at row 76 goes to today's rows too", async () => {
  const app = await openAtRow(76);

  await app.press('Today');
  await wait();

  expect(isBarInSight(app, 'Task 1')).toBe(true);
});

test('an Undo out of sight brings its bar into sight', async () => {
  const app = await openAtRow(3);
  await app.perform('Task 3', 'lengthen');
  await scrollDown(70);

  await app.fire(app.getByLabelText('Undo'), 'press');
  await wait();

  expect(isBarInSight(app, 'Task 3')).toBe(true);
});

test('a phase that is asked for comes into sight with its bar', async () => {
  const last = aTask({ name: 'Snagging', start: '2028-06-05', phaseId: 'Finish' });
  const plan = aProject({ phases: [aPhase('Finish')], tasks: [...TASKS, last] });
  const app = await openAtRow(41, plan);

  act(() => app.stores.views.getState().change(plan.id, { revealId: 'Finish' }));
  await wait(800);

  expect(isBarInSight(app, 'Finish phase')).toBe(true);
});

test('a restart keeps the scale and the place', async () => {
  const first = await openAtRow(41);
  await pinch(250, 0.6);
  const left = barAt(first, 'Task 43');
  await first.quit();

  const app = await openProject(LONG_PLAN, first.services);

  expect(barAt(app, 'Task 43')).toEqual(left);
});

test('a restart keeps the List view', async () => {
  const first = await openProject(LONG_PLAN);
  await first.press(/^View/, 'List');
  await first.quit();

  const app = await openProject(LONG_PLAN, first.services);

  expect(app.control('View: List')).toBeOnTheScreen();
});

describe('a tablet turned at row 71 keeps the project and the row', () => {
  const UPRIGHT = { width: 744, height: 1133 };
  const SIDEWAYS = { width: 1133, height: 744 };

  test('from two panes to one', async () => {
    const app = await launchApp({ projects: [LONG_PLAN], window: SIDEWAYS });
    await app.press('Day');
    await scrollDown(70);

    await resizeWindow(UPRIGHT);
    await wait();

    expect(scrollOf(app).y).toBeCloseTo(70 * ROW);
  });

  test('from one pane to two', async () => {
    const app = await openProject(LONG_PLAN, { window: UPRIGHT });
    await app.press('Day');
    await scrollDown(70);

    await resizeWindow(SIDEWAYS);
    await wait();

    expect(scrollOf(app).y).toBeCloseTo(70 * ROW);
  });
});
