import * as fc from 'fast-check';

import { firstDayPast, headerLinesOf, headingLeft } from '@/planning/geometry/headings';
import { layoutOf, planOf } from '@/planning/geometry/layout';
import { nameLeft } from '@/planning/geometry/names';
import { aProject, aTask, day } from '@/test/support/builders';
import { createDateText } from '@/utils/dateText';

describe('a heading', () => {
  const week = aTask({ start: '2027-01-25', end: '2027-01-31' });
  const january = aTask({ start: '2027-01-01', end: '2027-01-31' });
  const weekViewFrom = (date: string) => ({ origin: day(date), dayWidth: 14 });

  test('is hidden when the left edge would make "25 Jan" read "5 Jan"', () => {
    expect(headingLeft(weekViewFrom('2027-01-26'), 'week', week, 40, 258)).toBeNull();
  });

  test('is hidden when the right edge would make "Jan 25" read "Jan 2"', () => {
    expect(headingLeft(weekViewFrom('2027-01-09'), 'week', week, 40, 258)).toBeNull();
  });

  test('of two years names only their start, and so does not wait at the edge', () => {
    const years = aTask({ start: '2026-01-01', end: '2027-12-31' });
    const dates = { origin: day('2026-12-01'), dayWidth: 0.1 };

    expect(headingLeft(dates, 'twoYears', years, 28, 390)).toBeNull();
  });

  test('of a month waits at the edge while its cell has room', () => {
    expect(headingLeft(weekViewFrom('2027-01-20'), 'month', january, 60, 258)).toBe(5);
  });
});

describe('an edge of the grid in Day', () => {
  const dates = { origin: day('2027-01-25'), dayWidth: 36 };

  test('on the right hides the date that it runs through', () => {
    expect(firstDayPast(dates, 1, 50, 22)).toBe(day('2027-01-26'));
  });

  test('on the right leaves a date that just fits', () => {
    expect(firstDayPast(dates, 1, 66, 22)).toBe(day('2027-01-27'));
  });

  test('on the left hides the date that it runs through', () => {
    const scrolled = { ...dates, origin: dates.origin + 0.25 };

    expect(firstDayPast(scrolled, -1, 200, 22)).toBe(day('2027-01-25'));
  });

  test('on the left leaves a date that just fits', () => {
    const scrolled = { ...dates, origin: dates.origin + 0.15 };

    expect(firstDayPast(scrolled, -1, 200, 22)).toBe(day('2027-01-24'));
  });
});

test.each([
  [36, 'day', 'month'],
  [14, 'week', 'month'],
  [4, 'month', 'year'],
  [0.33, 'quarter', 'year'],
  [0.15, 'year', null],
  [0.03, 'fiveYears', null],
])('with no name column and days %f wide, the header counts in %s', (pinchedWidth, main, above) => {
  const frame = { width: 390, height: 600, textScale: 1, origin: 0 };
  const layout = layoutOf(frame, { zoom: 'fit', pinchedWidth }, planOf(aProject(), 0));

  expect(headerLinesOf(layout, createDateText('en-GB'))).toEqual({ main, above });
});

test('25 rows fit on a phone whose notch and home bar leave the chart 590 points', () => {
  const tasks = Array.from({ length: 25 }, (_, index) => aTask({ name: `Task ${index}` }));
  const frame = { width: 390, height: 590, textScale: 1, origin: 0 };

  const layout = layoutOf(
    frame,
    { zoom: 'fit', pinchedWidth: null },
    planOf(aProject({ tasks }), 0),
  );

  expect(25 * layout.rowHeight).toBeLessThanOrEqual(layout.gridHeight);
});

describe('a name 80 points wide', () => {
  const leftBeside = (left: number, width: number) =>
    nameLeft({ left, width, top: 0, height: 14 }, 80, 390, false);

  test('stands after its bar', () => {
    expect(leftBeside(100, 50)).toBe(153);
  });

  test('stands before a bar near the right edge', () => {
    expect(leftBeside(300, 50)).toBe(217);
  });

  test('stands inside a bar that leaves no room', () => {
    expect(leftBeside(12, 366)).toBe(155);
  });

  test('is wholly in the grid wherever its bar is', () => {
    const bars = fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: 4, max: 900 }));
    const lefts = fc.sample(bars, { seed: 1, numRuns: 500 }).map((bar) => leftBeside(...bar));

    expect(lefts.filter((left) => left < 0 || left > 310)).toEqual([]);
  });
});
