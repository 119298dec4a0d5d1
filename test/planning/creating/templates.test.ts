import { TEMPLATES } from '@/constants/templates';
import { EVENT } from '@/constants/templates/event';
import { HOME_RENOVATION } from '@/constants/templates/homeRenovation';
import { MOVING } from '@/constants/templates/moving';
import { WEBSITE } from '@/constants/templates/website';
import { copyProject } from '@/planning/creating/copyProject';
import { EVERY_DAY, calendarWithDaysOff, isWorkingDay } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { gapOf, overrunDays } from '@/planning/dependencies/gaps';
import { updateTask } from '@/planning/edits/tasks';
import { itemsInOrder } from '@/planning/outline/outline';
import { byId } from '@/planning/records';
import { layOutTemplate } from '@/planning/templates/layOut';
import { NOW, aProject, datesOf, day, edited, newId, taskNamed } from '@/test/support/builders';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Template } from '@/types/template.types';

const MONDAY = day('2027-05-03');
const WORK_WEEK = calendarWithDaysOff(
  { weekendDays: [0, 6], extraDaysOff: ['2027-05-06', '2027-05-17', '2027-05-31'].map(day) },
  [],
);
const CALENDARS = [
  ['every day', EVERY_DAY],
  ['working days', WORK_WEEK],
] as const;

function layOut(template: Template, calendar = EVERY_DAY, end: Day | null = null, start = MONDAY) {
  return layOutTemplate(template, aProject(), calendar, { start, end });
}

function brokenDependencies({ tasks, dependencies }: Project, calendar: WorkCalendar) {
  const task = (id: string) => byId(tasks).get(id)!;
  return dependencies.filter(
    (each) => overrunDays(calendar, task(each.fromTaskId), task(each.toTaskId), gapOf(each)) > 0,
  );
}

function workOnDaysOff({ tasks }: Project) {
  return tasks.filter(
    ({ start, end, runsOnDaysOff }) =>
      !runsOnDaysOff && !(isWorkingDay(WORK_WEEK, start) && isWorkingDay(WORK_WEEK, end)),
  );
}

describe.each(TEMPLATES)('$name', (template) => {
  const { tasks, phases, checklist, dependencies } = layOut(template).draft;

  test('has 15 or more differently named tasks', () => {
    expect(new Set(tasks.map(({ name }) => name)).size).toBe(tasks.length);
    expect(tasks.length).toBeGreaterThanOrEqual(15);
  });

  test('has no more than the 25 rows that Fit shows on a phone', () => {
    expect(tasks.length + phases.length).toBeLessThanOrEqual(25);
  });

  test('keeps its rows in the order in which they are written', () => {
    const written = template.phases.flatMap((phase) => [phase, ...phase.tasks]);

    expect(itemsInOrder({ tasks, phases }).map(({ name }) => name)).toEqual(
      written.map(({ name }) => name),
    );
  });

  test('has several milestones and checklists', () => {
    expect(tasks.filter(({ isMilestone }) => isMilestone).length).toBeGreaterThan(1);
    expect(new Set(checklist.map(({ taskId }) => taskId)).size).toBeGreaterThan(1);
  });

  test('gives each phase a colour of its own', () => {
    expect(new Set(tasks.map(({ colour }) => colour)).size).toBe(phases.length);
  });

  test('lists each predecessor before its successor', () => {
    const ids = tasks.map(({ id }) => id);

    for (const { fromTaskId, toTaskId } of dependencies) {
      expect(ids.slice(0, ids.indexOf(toTaskId))).toContain(fromTaskId);
    }
  });

  test('starts on the start date', () => {
    expect(overallSpan(tasks)?.start).toBe(MONDAY);
  });

  test.each(CALENDARS)('breaks no dependency, counting %s', (_, calendar) => {
    expect(brokenDependencies(layOut(template, calendar).draft, calendar)).toEqual([]);
  });

  test('starts and ends no work on a day off', () => {
    expect(workOnDaysOff(layOut(template, WORK_WEEK).draft)).toEqual([]);
  });
});

describe.each(TEMPLATES.filter(({ bigDay }) => bigDay))(
  '$name, up to 400 days away',
  (template) => {
    describe.each(CALENDARS)('counting %s', (_, calendar) => {
      const plans = Array.from({ length: 400 }, (_, days) =>
        layOut(template, calendar, MONDAY + days),
      ).filter(({ shortfall }) => !shortfall);

      test('fixes the big day and nothing else', () => {
        for (const { draft, end } of plans) {
          const fixed = draft.tasks.filter(({ isFixed }) => isFixed);
          expect(fixed).toMatchObject([{ name: template.bigDay!.name, start: end, end }]);
        }
      });

      test('starts on the start date', () => {
        const starts = plans.map(({ draft }) => overallSpan(draft.tasks)!.start);

        expect(new Set(starts)).toEqual(new Set([MONDAY]));
      });

      test('finishes all that leads up to the big day before it', () => {
        for (const { draft, end } of plans) {
          const place = draft.tasks.findIndex(({ isFixed }) => isFixed);
          expect(overallSpan(draft.tasks.slice(0, place))!.end).toBeLessThan(end);
        }
      });

      test('breaks no dependency', () => {
        expect(plans.flatMap(({ draft }) => brokenDependencies(draft, calendar))).toEqual([]);
      });
    });
  },
);

describe('a wedding ten months away', () => {
  const { draft } = layOut(EVENT, EVERY_DAY, day('2028-03-04'));

  test('books its venue in the first six weeks', () => {
    expect(taskNamed(draft, 'Venue booked').end).toBeLessThan(MONDAY + 42);
  });

  test('gives final numbers two weeks before', () => {
    expect(datesOf(draft, 'Final numbers given')).toEqual(['2028-02-18', '2028-02-18']);
  });

  test('rehearses the day before', () => {
    expect(datesOf(draft, 'Set up and rehearse')).toEqual(['2028-03-03', '2028-03-03']);
  });
});

test.each(CALENDARS)('a wedding under three weeks away fits, counting %s', (_, calendar) => {
  expect(layOut(EVENT, calendar, day('2027-05-22')).shortfall).toBeNull();
});

describe.each(CALENDARS)('a move that is a week away, counting %s,', (_, calendar) => {
  const { latestStart, earliestEnd } = layOut(MOVING, calendar, MONDAY + 7).shortfall!;

  test('fits from the start that is suggested, and from no later', () => {
    expect(layOut(MOVING, calendar, MONDAY + 7, latestStart).shortfall).toBeNull();
    expect(layOut(MOVING, calendar, MONDAY + 7, latestStart + 1).shortfall).not.toBeNull();
  });

  test('fits before the day that is suggested, and no sooner', () => {
    expect(layOut(MOVING, calendar, earliestEnd).shortfall).toBeNull();
    expect(layOut(MOVING, calendar, earliestEnd - 1).shortfall).not.toBeNull();
  });
});

test('a milestone takes no day', () => {
  const { draft } = layOut(WEBSITE);

  expect(taskNamed(draft, 'Wireframes').start).toBe(taskNamed(draft, 'Draw the site map').end + 1);
});

test('plaster dries over a weekend', () => {
  const { start, end } = taskNamed(layOut(HOME_RENOVATION, WORK_WEEK).draft, 'Let plaster dry');

  expect(end - start + 1).toBe(7);
});

test('the electrician starts before the plumber has left', () => {
  const { draft } = layOut(HOME_RENOVATION, WORK_WEEK);

  expect(taskNamed(draft, 'Run wiring').start).toBeLessThan(taskNamed(draft, 'Run pipes').end);
});

test('a plan with no big day that must end by a Saturday ends on the Friday', () => {
  expect(layOut(WEBSITE, WORK_WEEK, day('2027-06-12')).end).toBe(day('2027-06-11'));
});

test('late packing does not move the moving day', () => {
  const project = copyProject(layOut(MOVING, EVERY_DAY, day('2027-06-12')).draft, newId, NOW);
  const packing = taskNamed(project, 'Pack the kitchen');

  const late = edited(project, updateTask(packing.id, { end: day('2027-06-20') }));

  expect(datesOf(late, 'Moving day')).toEqual(['2027-06-12', '2027-06-12']);
});
