import {
  dependenciesIn,
  phaseNamesOf,
  previewOf,
  scheduleOf,
} from '@/test/formats/import/previews';
import { day } from '@/test/support/builders';

const tags = (fields: Record<string, string | number>) =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

function task(UID: number, Name: string, fields: Record<string, string | number> = {}) {
  return tags({
    Task: tags({
      UID,
      Name,
      OutlineLevel: 1,
      Start: '2027-05-03T08:00:00',
      Finish: '2027-05-06T17:00:00',
      ...fields,
    }),
  });
}

function plan(tasks: string[], calendar = '', rest = {}) {
  const Calendars = `<Calendar><UID>1</UID></Calendar><Calendar><UID>2</UID>${calendar}</Calendar>`;
  return previewOf(
    tags({
      Project: tags({
        Title: 'Project1',
        CalendarUID: 2,
        MinutesPerDay: 450,
        Calendars,
        Tasks: tasks.join(''),
        ...rest,
      }),
    }),
  );
}

function exception(Type: number, ToDate: string) {
  const TimePeriod = tags({ FromDate: '2027-05-10T00:00:00', ToDate });
  return tags({
    Exceptions: tags({ Exception: tags({ TimePeriod, Name: 'Fair', Type, DayWorking: 0 }) }),
  });
}

test('groups come from levels, past the project summary and empty rows', () => {
  const { project } = plan([
    task(0, 'Barn', { OutlineLevel: 0 }),
    task(1, 'Base', { Summary: 0 }),
    task(2, '', { OutlineLevel: 0, IsNull: 1 }),
    task(3, 'Dig', { OutlineLevel: 2 }),
  ]);

  expect(phaseNamesOf(project)).toEqual(['Base']);
});

test('a stock title gives way to the file’s name', () => {
  expect(plan([task(1, 'Dig')]).project.settings.name).toBe('Loft');
});

test('references and CDATA become text', () => {
  const { project } = plan([task(1, 'Caf&#233; &amp; bar', { Notes: '<![CDATA[<b>007</b>]]>' })]);

  expect(project.tasks[0]).toMatchObject({ name: 'Café & bar', notes: '<b>007</b>' });
});

test('a finish at midnight ends the day before', () => {
  expect(scheduleOf(plan([task(1, 'Dig', { Finish: '2027-05-06T00:00:00' })]).project)).toEqual([
    'Dig 2027-05-03 2027-05-05',
  ]);
});

test('a finish at midnight is the last day if the duration counts that day', () => {
  const fields = { Finish: '2027-05-06T00:00:00', Duration: 'PT30H0M0S' };

  expect(scheduleOf(plan([task(1, 'Dig', fields)]).project)).toEqual(['Dig 2027-05-03 2027-05-06']);
});

test('a milestone with a length keeps its dates as a task', () => {
  expect(plan([task(1, 'Dig', { Milestone: 1 })]).project.tasks[0]).toMatchObject({
    isMilestone: false,
    end: day('2027-05-06'),
  });
});

test.each([
  ['working days', 7, 9000],
  ['elapsed days', 8, 57_600],
  ['percent', 19, 50],
])('a lag in %s is converted', (_, LagFormat, LinkLag) => {
  const PredecessorLink = tags({ PredecessorUID: 7, Type: 1, LinkLag, LagFormat });
  const { project } = plan([
    task(7, 'Dig', { Duration: 'PT30H0M0S' }),
    task(3, 'Pour', {
      Start: '2027-05-20T08:00:00',
      Finish: '2027-05-20T17:00:00',
      PredecessorLink,
    }),
  ]);

  expect(dependenciesIn(project)).toEqual(['Dig>Pour+2']);
});

test('an inactive task is left out, and said to be', () => {
  const { project, notes } = plan([task(1, 'Dig', { Active: 1 }), task(2, 'Pond', { Active: 0 })]);

  expect(project.tasks).toMatchObject([{ name: 'Dig' }]);
  expect(notes[0].message).toBe('“Pond” is inactive, so it is left out.');
});

test('people come along, and materials are named as left out', () => {
  const Resources =
    tags({ Resource: tags({ UID: 1, Name: 'Jo', Type: 1 }) }) +
    tags({ Resource: tags({ UID: 2, Name: 'Sand', Type: 0 }) });
  const Assignments = [1, 2]
    .map((ResourceUID) => tags({ Assignment: tags({ TaskUID: 1, ResourceUID }) }))
    .join('');

  const { project, unread } = plan([task(1, 'Dig')], '', { Resources, Assignments });

  expect(project.tasks[0].people).toEqual(['Jo']);
  expect(unread).toEqual(['Materials']);
});

test.each([
  [{ ConstraintType: 2 }, { isFixed: true }],
  [{ ConstraintType: 4 }, { isFixed: false }],
  [{ DurationFormat: 8 }, { runsOnDaysOff: true }],
])('a task with %j has %j', (fields, expected) => {
  expect(plan([task(1, 'Dig', fields)]).project.tasks[0]).toMatchObject(expected);
});

test('a fixed milestone at the end of its predecessor’s last day is not overrun', () => {
  const PredecessorLink = tags({ PredecessorUID: 1 });
  const keys = task(2, 'Keys', {
    Start: '2027-05-06T17:00:00',
    ConstraintType: 3,
    PredecessorLink,
  });

  expect(dependenciesIn(plan([task(1, 'Dig'), keys]).project)).toEqual(['Dig>Keys-1']);
});

test('the baseline comes along', () => {
  const Baseline = tags({ Number: 0, Start: '2027-04-05T08:00:00', Finish: '2027-04-06T17:00:00' });

  const { tasks, baselines } = plan([task(1, 'Dig', { Baseline })]).project;

  expect(baselines[0].spans).toEqual({
    [tasks[0].id]: { start: day('2027-04-05'), end: day('2027-04-06') },
  });
});

test('the project’s own work week and days off come along', () => {
  const week = tags({ WeekDays: tags({ WeekDay: tags({ DayType: 7, DayWorking: 1 }) }) });

  const { project } = plan([task(1, 'Dig')], week + exception(1, '2027-05-11T23:59:00'));

  expect(project.settings).toMatchObject({
    workingDaysOnly: true,
    weekendDays: [0],
    extraDaysOff: [day('2027-05-10'), day('2027-05-11')],
  });
});

test('a yearly holiday is reported, and not taken for years of days off', () => {
  const { project, notes } = plan([task(1, 'Dig')], exception(2, '2030-05-10T23:59:00'));

  expect(project.settings.extraDaysOff).toEqual([]);
  expect(notes[0].message).toMatch('“Fair” is left out');
});
