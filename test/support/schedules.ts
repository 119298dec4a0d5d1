import * as fc from 'fast-check';

import { schedulingCalendar } from '@/planning/calendar';
import { blankTask } from '@/planning/records';
import { aLink, aProject, day } from '@/test/support/builders';
import type { Span } from '@/types/calendar.types';
import type { ProjectSettings } from '@/types/records.types';

export const SEEDED = { seed: 20270503, numRuns: 200 };

const nearMay = fc.integer({ min: day('2027-05-01'), max: day('2027-06-30') });

const anyWorkWeek = fc.record({
  workingDaysOnly: fc.boolean(),
  weekendDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 }),
  extraDaysOff: fc.array(nearMay, { maxLength: 12 }),
});

/** Tasks on any dates with links that hold no loop and may well be broken, in any calendar. */
export const anySchedule = fc
  .record({
    settings: anyWorkWeek,
    spans: fc.array(fc.tuple(nearMay, fc.nat(9)), { minLength: 2, maxLength: 10 }),
    pairs: fc.uniqueArray(fc.tuple(fc.nat(9), fc.nat(9), fc.nat(4)), {
      selector: ([a, b]) => `${a} ${b}`,
      maxLength: 50,
      size: 'max',
    }),
    isUpsideDown: fc.boolean(),
  })
  .map(({ settings, spans, pairs, isUpsideDown }) => {
    const tasks = spans.map(([start, extra], index) =>
      blankTask({ id: `${index}`, name: `${index}`, start, end: start + extra }),
    );
    const dependencies = pairs
      .filter(([from, to]) => from < to && to < tasks.length)
      .map(([from, to, lag]) => aLink(`${from}`, `${to}`, lag));
    const project = aProject({
      settings,
      dependencies,
      tasks: isUpsideDown ? tasks.reverse() : tasks,
    });
    return { project, calendar: schedulingCalendar(project.settings, []) };
  });

/** The rules of the calendar, followed one day at a time. */
export function dayByDay({ workingDaysOnly, weekendDays, extraDaysOff }: ProjectSettings) {
  const isWorked = (date: number) =>
    !workingDaysOnly ||
    !(weekendDays.includes(new Date(date * 86_400_000).getUTCDay()) || extraDaysOff.includes(date));

  function workedAfter(date: number, count: number) {
    let reached = date;
    for (let left = count; left > 0;) if (isWorked(++reached)) left--;
    return reached;
  }

  function duration({ start, end }: Span) {
    let count = 0;
    for (let date = start; date <= end; date++) if (isWorked(date)) count++;
    return Math.max(1, count);
  }

  return {
    workedAfter,
    duration,
    earliest: (end: number, lag: number) => workedAfter(end, lag) + 1,
  };
}
