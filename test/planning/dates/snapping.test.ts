import { EVERY_DAY } from '@/planning/dates/calendar';
import { dragSpan } from '@/planning/dates/snapping';
import { aTask, isoDates, weekdaysOnly } from '@/test/support/builders';

const mondayToWednesday = aTask({ start: '2027-05-03', end: '2027-05-05' });
const thursdayToFriday = aTask({ start: '2027-05-06', end: '2027-05-07' });

test('a Thursday-to-Friday task moved two days later lands on Monday to Tuesday', () => {
  expect(isoDates(dragSpan(thursdayToFriday, 'body', 2, weekdaysOnly))).toEqual([
    '2027-05-10',
    '2027-05-11',
  ]);
});

test('an end dragged onto a Saturday snaps forward to Monday', () => {
  expect(isoDates(dragSpan(thursdayToFriday, 'end', 1, weekdaysOnly))).toEqual([
    '2027-05-06',
    '2027-05-10',
  ]);
});

test('an end dragged past the start stops at one day', () => {
  expect(isoDates(dragSpan(mondayToWednesday, 'end', -10, EVERY_DAY))).toEqual([
    '2027-05-03',
    '2027-05-03',
  ]);
});

test('a start dragged past the end stops at one day', () => {
  expect(isoDates(dragSpan(mondayToWednesday, 'start', 10, EVERY_DAY))).toEqual([
    '2027-05-05',
    '2027-05-05',
  ]);
});

test('working days are counted alike before 1970', () => {
  const friday = aTask({ start: '1969-07-18' });

  expect(isoDates(dragSpan(friday, 'body', 1, weekdaysOnly))).toEqual(['1969-07-21', '1969-07-21']);
});
