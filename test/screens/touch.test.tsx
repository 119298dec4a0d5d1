import { PointerType } from 'react-native-gesture-handler';

import { openProject, wait } from '@/test/support/app';
import { aLink, aProject, aTask } from '@/test/support/builders';
import {
  barAt,
  days,
  dragEnd,
  holdAndDrag,
  placeOf,
  scrollOf,
  swipe,
  touchDown,
} from '@/test/support/finger';

const TILING = aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-05' });
const GROUT = aTask({ name: 'Grout', start: '2027-05-06', end: '2027-05-07' });
const UNCHANGED = ['2027-05-03', '2027-05-05'];

const openTiling = () => openProject(aProject({ tasks: [TILING] }));
const openLinked = () =>
  openProject(aProject({ tasks: [TILING, GROUT], dependencies: [aLink('Tiling', 'Grout')] }));

test('a tap on a bar opens its editor', async () => {
  const app = await openTiling();

  await touchDown(barAt(app, 'Tiling').middle).lift();

  expect(app.getByLabelText('Name')).toHaveDisplayValue('Tiling');
});

test('a hold that is let go without moving opens the menu', async () => {
  const app = await openTiling();

  await holdAndDrag(barAt(app, 'Tiling').middle, 0);
  await app.press('Duplicate');

  expect(app.taskNames()).toEqual(['Tiling', 'Tiling']);
});

test('Delete in the menu of a held name asks first', async () => {
  const app = await openTiling();
  await holdAndDrag({ ...barAt(app, 'Tiling').middle, x: 40 }, 0);

  await app.press('Delete');

  expect(app.getByText('Delete “Tiling”?')).toBeOnTheScreen();
  expect(app.taskNames()).toEqual(['Tiling']);
});

test.each(['middle', 'end'] as const)(
  'a flick from the %s of an unselected bar scrolls and edits nothing',
  async (part) => {
    const app = await openTiling();
    const before = scrollOf(app).x;

    await swipe(barAt(app, 'Tiling')[part], -120, { restMs: 40 });

    expect(scrollOf(app).x).toBeCloseTo(before + 120);
    expect(app.datesOf('Tiling')).toEqual(UNCHANGED);
  },
);

test("a selected bar's handle resizes at once", async () => {
  const app = await openTiling();
  await app.press('Tiling', 'Cancel');

  await swipe(barAt(app, 'Tiling').start, days(1));

  expect(app.datesOf('Tiling')).toEqual(['2027-05-04', '2027-05-05']);
});

describe('a flick up that drifts sideways', () => {
  async function flickBesideEnd({ isSelected = false, restMs = 0, zoom = 'Day' }) {
    const others = Array.from({ length: 60 }, (_, index) => aTask({ name: `Task ${index}` }));
    const app = await openProject(aProject({ tasks: [TILING, ...others] }));
    await app.press(zoom, ...(isSelected ? ['Tiling', 'Cancel'] : []));
    const { x, y } = barAt(app, 'Tiling').end;

    await swipe({ x: x + 8, y }, 25, { y: -170, restMs });

    return { scrolled: scrollOf(app).y, dates: app.datesOf('Tiling') };
  }
  const ONLY_SCROLLED = { scrolled: expect.closeTo(170), dates: UNCHANGED };

  test("scrolls from beside a selected bar's handle", async () => {
    expect(await flickBesideEnd({ isSelected: true })).toEqual(ONLY_SCROLLED);
  });

  test("scrolls after a rest beside an unselected bar's end", async () => {
    expect(await flickBesideEnd({ restMs: 130 })).toEqual(ONLY_SCROLLED);
  });

  test('scrolls in Fit too', async () => {
    expect(await flickBesideEnd({ isSelected: true, zoom: 'Fit' })).toEqual(ONLY_SCROLLED);
  });

  test('puts back a bar that the resting thumb had lifted', async () => {
    const app = await openTiling();
    const finger = touchDown(barAt(app, 'Tiling').middle);
    await finger.hold();

    await finger.moveBy(25, -170);
    await finger.lift();

    expect(app.datesOf('Tiling')).toEqual(UNCHANGED);
  });
});

test('a mouse moves a bar without holding it', async () => {
  const app = await openTiling();

  const mouse = touchDown(barAt(app, 'Tiling').middle, PointerType.MOUSE);
  await mouse.moveBy(days(1));
  await mouse.lift();

  expect(app.datesOf('Tiling')).toEqual(['2027-05-04', '2027-05-06']);
});

describe('a one-day bar in month view', () => {
  async function openTiny() {
    const app = await openProject(aProject({ tasks: [aTask({ name: 'Tiny' })] }));
    await app.press('Month');
    return { app, middle: barAt(app, 'Tiny').middle };
  }

  test('is resized by its end handle', async () => {
    const { app, middle } = await openTiny();

    await dragEnd({ ...middle, x: middle.x + 13 }, 8);

    expect(app.datesOf('Tiny')).toEqual(['2027-05-03', '2027-05-05']);
  });

  test('opens its menu under a finger that rolls a little while it holds', async () => {
    const { app, middle } = await openTiny();

    await holdAndDrag(middle, 4);

    expect(app.control('Duplicate')).toBeOnTheScreen();
  });

  test('is moved by its body', async () => {
    const { app, middle } = await openTiny();

    await holdAndDrag(middle, 8);

    expect(app.datesOf('Tiny')).toEqual(['2027-05-05', '2027-05-05']);
  });
});

describe('during a drag', () => {
  async function dragTwoDays() {
    const app = await openLinked();
    const writes = jest.fn();
    app.stores.projects.subscribe(writes);
    const arrowAtRest = placeOf(app, app.getByTestId('plain-arrows'));
    const finger = touchDown(barAt(app, 'Tiling').middle);
    await finger.hold();
    await finger.moveBy(days(1));
    await finger.moveBy(days(1));
    return { app, finger, writes, arrowAtRest };
  }

  test('a label shows the dates that the bar would land on', async () => {
    const { app } = await dragTwoDays();

    expect(app.getByText('Wed 5 May – Fri 7 May · 3 days')).toBeOnTheScreen();
  });

  test("the label says what happens to the project's end", async () => {
    const { app } = await dragTwoDays();

    expect(app.getByText('Project ends 2 days later')).toBeOnTheScreen();
  });

  test('an outline shows where the successor would land', async () => {
    const { app } = await dragTwoDays();

    expect(placeOf(app, app.getAllByTestId('landing')[1]).start.x).toBeCloseTo(
      barAt(app, 'Grout').start.x + days(2),
    );
  });

  test('the arrow follows the bar', async () => {
    const { app, arrowAtRest } = await dragTwoDays();

    expect(placeOf(app, app.getByTestId('plain-arrows')).start.x).toBeCloseTo(
      arrowAtRest.start.x + days(2),
    );
  });

  test('the lift and each new day are felt', async () => {
    const { app } = await dragTwoDays();

    expect(app.services.device.haptics).toEqual(['lift', 'tick', 'tick']);
  });

  test('the store is not written during a drag', async () => {
    const { writes } = await dragTwoDays();

    expect(writes).toHaveBeenCalledTimes(0);
  });

  test('the store is written once, on release', async () => {
    const { finger, writes } = await dragTwoDays();

    await finger.lift();

    expect(writes).toHaveBeenCalledTimes(1);
  });

  test('an interruption changes nothing', async () => {
    const { app, finger } = await dragTwoDays();

    await finger.interrupt();

    expect(app.datesOf('Tiling')).toEqual(UNCHANGED);
    expect(app.queryByTestId('lifted')).toBeNull();
  });
});

test('a bar held at the right edge travels with the chart as 14 columns pass', async () => {
  const app = await openTiling();
  const { middle } = barAt(app, 'Tiling');
  const firstX = scrollOf(app).x + middle.x;
  const columnsPassed = () => (scrollOf(app).x + 385 - firstX) / days(1);
  const finger = touchDown(middle);
  await finger.hold();

  await finger.moveBy(385 - middle.x);
  for (let frame = 0; frame < 200 && columnsPassed() < 13.7; frame++) await wait(16);
  await finger.lift();

  expect(app.datesOf('Tiling')).toEqual(['2027-05-17', '2027-05-19']);
  expect(Math.abs(barAt(app, 'Tiling').middle.x - 385)).toBeLessThanOrEqual(days(0.5));
});

test('a drag that pushes others says so', async () => {
  const app = await openLinked();
  await holdAndDrag(barAt(app, 'Tiling').middle, days(2));

  expect(app.getByText('Moved 2 tasks')).toBeOnTheScreen();
});

test('the toast’s Undo takes back a drag with all that it pushed', async () => {
  const app = await openLinked();
  await holdAndDrag(barAt(app, 'Tiling').middle, days(2));

  await app.press('Undo this change');

  expect(app.project().tasks).toMatchObject([{ start: TILING.start }, { start: GROUT.start }]);
});

test('a successor dragged too early lands on its earliest day', async () => {
  const app = await openLinked();

  await holdAndDrag(barAt(app, 'Grout').middle, days(-2));

  expect(app.datesOf('Grout')).toEqual(['2027-05-06', '2027-05-07']);
});

test('a toast names the task that holds a successor back', async () => {
  const app = await openLinked();

  await holdAndDrag(barAt(app, 'Grout').middle, days(-2));

  expect(app.getByText('Has to wait for “Tiling”')).toBeOnTheScreen();
});

test('a hold and drag on the empty last row draws a new bar', async () => {
  const app = await openTiling();
  const { middle } = barAt(app, 'Tiling');

  await holdAndDrag({ x: middle.x, y: middle.y + 52 }, days(2));
  await app.type('Name', 'Painting');
  await app.press('Save');

  expect(app.datesOf('Painting')).toEqual(['2027-05-04', '2027-05-06']);
});

test.each([
  ['moveLater', ['2027-05-04', '2027-05-06']],
  ['moveEarlier', ['2027-04-30', '2027-05-04']],
  ['lengthen', ['2027-05-03', '2027-05-06']],
  ['shorten', ['2027-05-03', '2027-05-04']],
])("a screen reader's %s action steps by a working day", async (action, dates) => {
  const app = await openProject(aProject({ tasks: [TILING], settings: { workingDaysOnly: true } }));

  await app.perform(/^Tiling, /, action);

  expect(app.datesOf('Tiling')).toEqual(dates);
});
