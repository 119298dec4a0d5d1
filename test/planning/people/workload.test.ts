import { applyEdit } from '@/planning/applyEdit';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import { isoFromDay } from '@/planning/dates/days';
import { updateTask } from '@/planning/edits/tasks';
import { describeNewClash, hasClash } from '@/planning/people/clashes';
import { jobsOf } from '@/planning/people/jobs';
import { orderLanes, stackInRows } from '@/planning/people/lanes';
import { describeClash, describeFreeTime, workloadOf } from '@/planning/people/workload';
import { aContext, aLink, aProject, aTask, day, weekdaysOnly } from '@/test/support/builders';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';
import { spanText } from '@/utils/dateText';

// The numbers are dates in May 2027. Today is Monday the 3rd.
const may = (date: number) => day('2027-04-30') + date;
const TODAY = may(3);
const writeSpan = (span: Span) => spanText(span, (each) => String(each - may(0)));

function work(start: number, end: number, fields: Partial<Task> = {}): Task {
  const dates = { start: isoFromDay(may(start)), end: isoFromDay(may(end)) };
  return { ...aTask({ name: `${start}-${end}`, people: ['Sam'], ...dates }), ...fields };
}

function aSchedule(tasks: Task[], name = 'Loft') {
  const project = aProject({ name, tasks, settings: { workingDaysOnly: true } });
  return { project, calendar: weekdaysOnly };
}

function jobsIn(projects: Task[][]) {
  const schedules = projects.map((tasks, index) => aSchedule(tasks, `Job ${index}`));
  return jobsOf('Sam', schedules);
}

const workloadIn = (...projects: Task[][]) => workloadOf(jobsIn(projects), TODAY);

const clashesIn = (...projects: Task[][]) =>
  workloadIn(...projects).clashes.map((clash) => describeClash(clash, writeSpan));

describe('a clash', () => {
  test('is the days that two projects share, whatever the letter case', () => {
    expect(clashesIn([work(3, 6)], [work(5, 7, { people: ['SAM'] })])).toEqual(['Two jobs 5 – 6']);
  });

  test('runs on over a weekend', () => {
    expect(clashesIn([work(6, 11)], [work(7, 10)])).toEqual(['Two jobs 7 – 10']);
  });

  test('counts the most projects on one day', () => {
    expect(clashesIn([work(3, 5)], [work(4, 5)], [work(5, 6)])).toEqual(['Three jobs 4 – 5']);
  });

  test('falls on a day off when both tasks run on days off', () => {
    const sunday = work(9, 9, { runsOnDaysOff: true });
    expect(clashesIn([sunday], [sunday])).toEqual(['Two jobs 9']);
  });

  test('does not fall on a holiday of either project', () => {
    const calendar = calendarWithDaysOff({ weekendDays: [0, 6], extraDaysOff: [may(4)] }, []);
    const schedules = [{ ...aSchedule([work(3, 5)]), calendar }, aSchedule([work(4, 5)], 'Shed')];
    const { clashes } = workloadOf(jobsOf('Sam', schedules), TODAY);
    expect(clashes.map(writeSpan)).toEqual(['5']);
  });

  test.each([
    ['two tasks of one project', [[work(3, 6), work(5, 7)]]],
    ['a finished task', [[work(3, 6)], [work(5, 7, { done: true })]]],
    ['another person', [[work(3, 6)], [work(5, 7, { people: ['Ann'] })]]],
    ['a weekend that only one works', [[work(7, 10)], [work(8, 9, { runsOnDaysOff: true })]]],
    ['days that have passed', [[work(-2, 0)], [work(-1, 0)]]],
  ])('is not made by %s', (_name, projects) => {
    expect(clashesIn(...projects)).toEqual([]);
    expect(hasClash(jobsIn(projects), TODAY)).toBe(false);
  });
});

test.each([
  ['Free from 10', [[work(3, 5)], [work(6, 7)]]],
  ['Free until 6', [[work(6, 7)]]],
  ['Free', [[work(3, 7, { done: true })]]],
  ['Free · 1\u00a0overdue', [[work(-2, 0)]]],
])('a person is "%s"', (words, projects) => {
  expect(describeFreeTime(workloadIn(...projects), writeSpan)).toBe(words);
});

test('lanes with a clash come first, and then by how soon their work is', () => {
  const loft = aSchedule([
    work(3, 3, { people: ['Ann'], done: true }),
    work(20, 20, { people: ['Bo'] }),
    work(4, 4, { people: ['Cy'] }),
    work(24, 24),
  ]);
  const lanes = orderLanes(['Ann', 'Bo', 'Cy', 'Sam'], [loft, aSchedule([work(24, 24)])], TODAY);
  expect(lanes.map(({ person }) => person)).toEqual(['Sam', 'Cy', 'Bo', 'Ann']);
});

test('a lane stacks only the tasks that overlap', () => {
  const { rows } = stackInRows(workloadIn([work(3, 5), work(6, 7)], [work(5, 6)]).entries);
  expect(rows.map((row) => row.map(({ task }) => task.name))).toEqual([['3-5', '6-7'], ['5-6']]);
});

describe('an edit', () => {
  const loft = aSchedule([work(11, 13), work(21, 24)]);
  function clashAfter(tasks: Task[], fields: Partial<Task>, others = [loft]) {
    const dependencies = tasks.slice(1).map(({ id }) => aLink(tasks[0].id, id));
    const project = { ...aSchedule(tasks, 'Kitchen').project, dependencies };
    const { changes } = applyEdit(project, updateTask(tasks[0].id, fields), aContext(project));
    const kitchen = { project, calendar: weekdaysOnly };
    return describeNewClash(changes.tasks, kitchen, others, TODAY, writeSpan);
  }

  test('makes a clash by lengthening a task', () => {
    expect(clashAfter([work(3, 5)], { end: may(12) })).toBe(
      'Clash: Sam is also on “Loft”, 11 – 12',
    );
  });

  test('makes a clash by pushing a task', () => {
    expect(clashAfter([work(3, 4, { people: [] }), work(5, 5)], { end: may(10) })).toBe(
      'Clash: Sam is also on “Loft”, 11',
    );
  });

  test('makes a clash by adding a person', () => {
    expect(clashAfter([work(13, 14, { people: [] })], { people: ['Sam'] })).toBe(
      'Clash: Sam is also on “Loft”, 13',
    );
  });

  test('names only the working days of a clash', () => {
    expect(clashAfter([work(19, 20)], { end: may(22) })).toBe('Clash: Sam is also on “Loft”, 21');
  });

  test('names every project of a clash, and all of its days', () => {
    const shed = aSchedule([work(13, 14)], 'Shed');
    expect(clashAfter([work(3, 5)], { end: may(14) }, [loft, shed])).toBe(
      'Clash: Sam is also on “Loft” and “Shed”, 11 – 14',
    );
  });

  test('says when it has made more clashes than the one it names', () => {
    expect(clashAfter([work(3, 5)], { end: may(21) })).toBe(
      'Clash: Sam is also on “Loft”, 11 – 13. See People for more.',
    );
  });

  test('makes none by shortening a clash that was there', () => {
    expect(clashAfter([work(10, 13)], { end: may(12) })).toBeNull();
  });
});
