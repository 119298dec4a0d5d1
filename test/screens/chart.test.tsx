import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { createFakeNotifier } from '@/test/fakes/notifier';
import { launchApp, openProject, resizeWindow, wait, type RunningApp } from '@/test/support/app';
import { aLink, aProject, aReminder, aTask } from '@/test/support/builders';
import { barAt, days, dragEnd, placeOf, swipe, touchDown } from '@/test/support/finger';

const TODAY = aProject({ tasks: [aTask({ name: 'Tiling' })] });
const todayLineX = (app: RunningApp) => placeOf(app, app.getByTestId('today')).middle.x;
const isInSight = (x: number) => x > 132 && x < 390;

test.each(['Day', 'Week', 'Month', 'Fit'])(
  'in %s view the today line crosses a one-day task today',
  async (zoom) => {
    const app = await openProject(TODAY);

    await app.press(zoom);

    expect(todayLineX(app)).toBeCloseTo(barAt(app, 'Tiling').middle.x);
  },
);

test('the today line moves at midnight', async () => {
  const app = await openProject(TODAY);

  await wait(17 * 3_600_000);

  expect(todayLineX(app)).toBeCloseTo(barAt(app, 'Tiling').middle.x + days(1));
});

test('a plan that lies ahead opens on its start', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Tiling', start: '2028-02-01' })] }),
  );

  expect(isInSight(barAt(app, 'Tiling').middle.x)).toBe(true);
});

describe('edge markers', () => {
  const PLAN = aProject({ tasks: [aTask({ name: 'Tiling' }), aTask({ start: '2027-09-01' })] });

  function countOn(app: RunningApp, side: string) {
    const chevrons = app
      .UNSAFE_getAllByType(Path)
      .find(({ props }) => props.testID === `${side}-markers`)!;
    return chevrons.props.jestAnimatedProps.value.d.split('M').length - 1;
  }

  test('point to a bar that is out of sight', async () => {
    const app = await openProject(PLAN);

    await app.press('Day');

    expect([countOn(app, 'earlier'), countOn(app, 'later')]).toEqual([0, 1]);
  });

  test('gain one when a bar is scrolled out of sight', async () => {
    const app = await openProject(PLAN);
    await app.press('Day');

    await swipe({ x: 300, y: 400 }, -150);

    expect(countOn(app, 'earlier')).toBe(1);
  });

  test('gain none for a lifted bar whose old place is scrolled out of sight', async () => {
    const app = await openProject(PLAN);
    await app.press('Day');
    const { middle } = barAt(app, 'Tiling');

    const finger = touchDown(middle);
    await finger.hold();
    await finger.moveBy(385 - middle.x, 0);
    await wait(2000);

    expect(isInSight(barAt(app, 'Tiling').middle.x)).toBe(false);
    expect(countOn(app, 'earlier')).toBe(0);
  });

  test('take the place of the marks after a bar', async () => {
    const tasks = [aTask({ name: 'Tiling', isFixed: true }), aTask({ start: '2027-09-01' })];
    const app = await openProject(aProject({ tasks }));
    await app.press('Day');
    expect(app.getByTestId('marks')).toHaveAnimatedStyle({ opacity: 1 });

    await swipe({ x: 300, y: 400 }, -150);

    expect(app.getByTestId('marks')).toHaveAnimatedStyle({ opacity: 0 });
  });
});

test('a tap on an edge marker scrolls to its bar', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask(), aTask({ name: 'Handover', start: '2027-09-01' })] }),
  );
  await app.press('Day');

  await touchDown({ x: 366, y: 130 }).lift();
  await wait();

  expect(isInSight(barAt(app, 'Handover').middle.x)).toBe(true);
});

test('deleting the only task leaves an empty chart on today at 0%', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Tiling', start: '2028-02-01', done: true })] }),
  );

  await app.press('Tiling', 'Delete task', 'Delete');
  await wait();

  expect(app.getByText('No tasks · 0% done')).toBeOnTheScreen();
  expect(isInSight(todayLineX(app))).toBe(true);
});

test('a free user sees no lateness', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Tiling', start: '2027-05-01' })] }),
    { tier: 'free' },
  );

  expect(app.bar('Tiling')).toHaveAccessibleName('Tiling, 1 May 2027 to 1 May 2027, 0% done');
});

test('at 200% text, after a long scroll and a rotation, the last name is level with its bar', async () => {
  const tasks = Array.from({ length: 60 }, (_, index) =>
    aTask({ name: index === 57 ? 'x'.repeat(120) : `Task ${index + 1}` }),
  );
  const app = await openProject(aProject({ tasks }), { window: { fontScale: 2 } });

  await swipe({ x: 60, y: 400 }, 0, { y: -9000 });
  await resizeWindow({ width: 844, height: 390, fontScale: 2 });
  await swipe({ x: 60, y: 200 }, 0, { y: -9000 });

  const styleOf = (element) => StyleSheet.flatten(element.props.style);
  const name = styleOf(app.getByLabelText('Task 60'));
  const bar = styleOf(app.bar('Task 60'));
  expect(Math.abs(bar.top + bar.height / 2 - (name.top + name.height / 2))).toBeLessThan(1);
});

test('a dependency is added from the menu by tapping the other task', async () => {
  const app = await openProject(aProject({ tasks: [aTask({ name: 'A' }), aTask({ name: 'B' })] }));

  await app.perform('A', 'longpress');
  await app.press('Add dependency', 'B');

  expect(app.datesOf('B')).toEqual(['2027-05-04', '2027-05-04']);
});

test('leaving the project gives up a half-made dependency', async () => {
  const app = await openProject(aProject({ tasks: [aTask({ name: 'A' }), aTask({ name: 'B' })] }));
  await app.perform('A', 'longpress');

  await app.press('Add dependency', 'Back', /^Today, /, /^B, /);

  expect(app.getByLabelText('Name')).toHaveDisplayValue('B');
});

describe('Undo', () => {
  test('starts disabled', async () => {
    expect((await openProject(TODAY)).control('Undo')).toBeDisabled();
  });

  async function undoAPush() {
    const tasks = [
      aTask({ name: 'A', start: '2027-05-03', end: '2027-05-04' }),
      aTask({ name: 'B', start: '2027-05-05', end: '2027-05-06' }),
      aTask({ name: 'C', start: '2027-05-05', end: '2027-05-08' }),
      aTask({ name: 'D', start: '2027-05-09', end: '2027-05-10' }),
    ];
    const dependencies = [aLink('A', 'B'), aLink('A', 'C'), aLink('B', 'D'), aLink('C', 'D')];
    const app = await openProject(aProject({ tasks, dependencies, reminders: [aReminder('D')] }), {
      notifier: createFakeNotifier({ permission: 'granted' }),
    });
    await app.press('Day');
    await dragEnd(barAt(app, 'A').end, days(3));
    expect(app.datesOf('D')).toEqual(['2027-05-12', '2027-05-13']);

    await app.fire(app.getByLabelText('Undo'), 'press');
    return { app, tasks };
  }

  test('restores in one step every task that a drag pushed', async () => {
    const { app, tasks } = await undoAPush();

    expect(app.project().tasks).toMatchObject(tasks.map(({ start, end }) => ({ start, end })));
  });

  test('restores the reminder of a task that a drag pushed', async () => {
    const { app } = await undoAPush();

    expect(app.services.notifier.scheduled()).toMatchObject([
      { fireAt: Date.parse('2027-05-09T09:00') },
    ]);
  });
});

describe('a wide window', () => {
  const TABLET = { width: 1194, height: 834 };

  test('shows the Project List and the chart side by side', async () => {
    const app = await launchApp({ projects: [TODAY], window: TABLET });

    expect(app.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
    expect(app.bar('Tiling')).toBeOnTheScreen();
  });

  test('keeps the project open as it widens and narrows again', async () => {
    const app = await openProject(TODAY);

    await resizeWindow(TABLET);
    await resizeWindow({});
    await wait();

    expect(app.bar('Tiling')).toBeOnTheScreen();
  });

  test('that is a phone on its side gives the chart the whole width', async () => {
    const app = await openProject(TODAY, { window: { width: 844, height: 390 } });

    expect(app.queryByRole('heading', { name: 'Projects' })).toBeNull();
  });
});
