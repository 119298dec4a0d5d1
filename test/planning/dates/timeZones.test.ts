import { EVERY_DAY } from '@/planning/dates/calendar';
import { localDay } from '@/planning/dates/days';
import { dragSpan } from '@/planning/dates/snapping';
import { latenessOf } from '@/planning/progress/progress';
import { aTask, isoDates } from '@/test/support/builders';
import { travelTo } from '@/test/support/timeZone';
import { createDateText, spanText } from '@/utils/dateText';

test("in Berlin, ten days moved a week across the clocks' change are still ten days", () => {
  travelTo('Europe/Berlin');

  const moved = dragSpan(aTask({ start: '2027-03-24', end: '2027-04-02' }), 'body', 7, EVERY_DAY);

  expect(isoDates(moved)).toEqual(['2027-03-31', '2027-04-09']);
});

describe.each([
  ['Pacific/Auckland', 'overdue'],
  ['America/Los_Angeles', 'late'],
])('in %s, a task of 3–5 May', (zone, lateness) => {
  const task = () => aTask({ start: '2027-05-03', end: '2027-05-05' });
  beforeEach(() => travelTo(zone));

  test('shows the same dates', () => {
    expect(spanText(task(), createDateText('en-GB').short)).toBe('3 May – 5 May');
  });

  test(`is ${lateness} at 03:00 UTC on 6 May`, () => {
    expect(latenessOf(task(), localDay(new Date('2027-05-06T03:00Z')), EVERY_DAY)).toBe(lateness);
  });
});
