import { EVERY_DAY } from '@/planning/dates/calendar';
import { daysIn, readDuration } from '@/planning/dates/durations';
import { day, weekdaysOnly } from '@/test/support/builders';

test.each([
  ['5', 5, 5],
  ['5d', 5, 5],
  ['2w', 14, 10],
  [' 2 Weeks ', 14, 10],
  ['3m', 92, 66],
])('"%s" from 3 May is %i days or %i working days', (text, days, workingDays) => {
  const counts = [EVERY_DAY, weekdaysOnly].map((calendar) =>
    daysIn(readDuration(text)!, calendar, day('2027-05-03')),
  );

  expect(counts).toEqual([days, workingDays]);
});

test('a month from 31 January ends with February', () => {
  expect(daysIn(readDuration('1m')!, EVERY_DAY, day('2027-01-31'))).toBe(29);
});

test.each(['', '0', '0w', '1.5', '-3', 'w', '2x', '3mm', '123456'])(
  '"%s" is no duration',
  (text) => {
    expect(readDuration(text)).toBeNull();
  },
);
