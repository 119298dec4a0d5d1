import { DAY_WIDTHS } from '@/constants/chart';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { arrowBandsAt } from '@/planning/geometry/arrowBands';
import { arrowsInBand } from '@/planning/geometry/arrowIndex';
import { arrowRoute } from '@/planning/geometry/arrows';
import { barBox, offScreenSide, xOf } from '@/planning/geometry/bars';
import { periodsIn } from '@/planning/geometry/columns';
import { boxToClear } from '@/planning/geometry/names';
import { aLink, aTask, day } from '@/test/support/builders';

const dayView = {
  origin: day('2027-05-03'),
  dayWidth: DAY_WIDTHS.day,
  rowHeight: 52,
  barHeight: 28,
};
const monthView = { ...dayView, dayWidth: DAY_WIDTHS.month };
const boxOn = (start: string, row: number) => barBox(dayView, aTask({ start }), row, false);

test('a task of 1–15 September is 15 columns wide', () => {
  expect(barBox(dayView, aTask({ start: '2027-09-01', end: '2027-09-15' }), 0, false).width).toBe(
    15 * 36,
  );
});

test.each(['2027-07-31', '2028-02-29'])(
  'in month view, a task from %s to 31 March ends on the 1 April line',
  (start) => {
    const [april] = periodsIn(aTask({ start: '2028-04-10' }), 'month', 1);

    const { left, width } = barBox(monthView, aTask({ start, end: '2028-03-31' }), 0, false);

    expect(left + width).toBe(xOf(monthView, april.start));
  },
);

test.each([
  [297, 1],
  [280, 0],
  [-80, 0],
  [-97, -1],
])('a bar 100 wide at %i in a grid of 300 is off side %i', (left, side) => {
  expect(offScreenSide({ left, width: 100, top: 0, height: 28 }, 0, 300)).toBe(side);
});

describe('during a drag, a name keeps clear of', () => {
  const [earlier, later] = [aTask({ start: '2027-05-04' }), aTask({ start: '2027-05-07' })];

  test('a bar and its landing', () => {
    expect(boxToClear(dayView, earlier, later, false)).toMatchObject({ left: 36, width: 4 * 36 });
  });

  test('a diamond and its landing, which are wider than their days', () => {
    expect(boxToClear(monthView, later, earlier, true)).toMatchObject({ left: -6, width: 36 });
  });
});

describe('an arrow', () => {
  test('comes down onto a successor below', () => {
    expect(arrowRoute(dayView, boxOn('2027-05-03', 0), boxOn('2027-05-04', 1), false)).toEqual([
      { x: 36, y: 26 },
      { x: 46, y: 26 },
      { x: 46, y: 64 },
    ]);
  });

  test('comes up under a successor above', () => {
    expect(arrowRoute(dayView, boxOn('2027-05-03', 1), boxOn('2027-05-04', 0), false)).toEqual([
      { x: 36, y: 78 },
      { x: 46, y: 78 },
      { x: 46, y: 40 },
    ]);
  });

  test('drops straight from a bar onto a successor that overlaps it', () => {
    const week = barBox(dayView, aTask({ end: '2027-05-07' }), 0, false);

    expect(arrowRoute(dayView, week, boxOn('2027-05-06', 1), false)).toEqual([
      { x: 118, y: 40 },
      { x: 118, y: 64 },
    ]);
  });

  test('doubles back between the rows to a successor that starts too early', () => {
    const route = arrowRoute(dayView, boxOn('2027-05-05', 0), boxOn('2027-05-03', 1), false);

    expect(route.slice(2, 4)).toEqual([
      { x: 116, y: 52 },
      { x: 10, y: 52 },
    ]);
  });

  test('is drawn once for 2,000 successors that lie beyond the rows in sight', () => {
    const { tasks, dependencies } = generatedPlan(2000, { shape: 'fan' });
    const may = aTask({ start: '2027-05-01', end: '2027-05-31' });

    const [band] = arrowBandsAt(
      dayView,
      arrowsInBand(tasks, dependencies, 6),
      6,
      may,
      () => 'plain',
    );

    expect(band.lines.match(/M/g)).toHaveLength(7);
  });
});

describe('a band of arrows', () => {
  const tasks = [
    aTask({ name: 'A', start: '2027-05-03' }),
    aTask({ name: 'B', start: '2027-05-20' }),
  ];
  const arrows = arrowsInBand(tasks, [aLink('A', 'B')], 0);
  const bandsFor = (start: string, end: string) =>
    arrowBandsAt(dayView, arrows, 0, { start: day(start), end: day(end) }, () => 'plain');

  test('stays the same as the mounted days move along it', () => {
    const [before] = bandsFor('2027-04-10', '2027-05-10');

    expect(bandsFor('2027-05-10', '2027-06-10')).toEqual([before]);
  });

  test('is never wider than the mounted days', () => {
    expect(bandsFor('2027-05-06', '2027-05-15')).toMatchObject([{ width: 10 * 36 }]);
  });

  test('is not drawn outside the mounted days', () => {
    expect(bandsFor('2027-06-01', '2027-06-30')).toEqual([]);
  });
});
