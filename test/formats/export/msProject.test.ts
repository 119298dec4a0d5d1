import { XMLParser } from 'fast-xml-parser';

import { writeMsProject } from '@/formats/export/msProject';
import { overTheWeekend, pairWithGap, projectWith, slipped } from '@/test/formats/export/plans';
import { aProject, aTask, anOutline, weekdaysOnly } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

const parser = new XMLParser({ htmlEntities: true });
const fileOf = (project: Project) =>
  parser.parse(writeMsProject(project, weekdaysOnly), true).Project;

test('keeps markup in a name as text', () => {
  expect(fileOf(projectWith({ name: 'Tile <b>& grout' })).Tasks.Task.Name).toBe('Tile <b>& grout');
});

test('drops characters that XML forbids', () => {
  expect(fileOf(projectWith({ name: 'Ti\u000ble' })).Tasks.Task.Name).toBe('Tile');
});

test('lists tasks and phases in the order of the outline, each with its level', () => {
  expect(fileOf(aProject({ outline: anOutline('Build(Roof(A) B) C') })).Tasks.Task).toMatchObject([
    { Name: 'Build', OutlineLevel: 1, Summary: 1 },
    { Name: 'Roof', OutlineLevel: 2, Summary: 1 },
    { Name: 'A', OutlineLevel: 3, Summary: 0 },
    { Name: 'B', OutlineLevel: 2, Summary: 0 },
    { Name: 'C', OutlineLevel: 1, Summary: 0 },
  ]);
});

test('holds a fixed task on its date', () => {
  expect(fileOf(projectWith({ isFixed: true })).Tasks.Task).toMatchObject({
    ConstraintType: 2,
    ConstraintDate: '2027-05-03T08:00:00',
  });
});

test('writes an overlap as a negative lag', () => {
  expect(fileOf(pairWithGap(-2)).Tasks.Task[1].PredecessorLink).toMatchObject({
    PredecessorUID: 1,
    LinkLag: -9600,
  });
});

test('counts a task that runs on days off in a calendar without any', () => {
  const { Tasks, Calendars } = fileOf(overTheWeekend);

  expect(Tasks.Task.Duration).toBe('PT32H0M0S');
  expect(Calendars.Calendar[1]).toMatchObject({
    UID: Tasks.Task.CalendarUID,
    WeekDays: { WeekDay: Array(7).fill({ DayWorking: 1 }) },
  });
});

test('makes each person one resource, assigned to their tasks', () => {
  const tasks = [
    aTask({ name: 'Dig', people: ['Jo', 'Al'] }),
    aTask({ name: 'Pour', people: ['jo'] }),
  ];

  const { Resources, Assignments } = fileOf(aProject({ tasks }));

  expect(Resources.Resource).toMatchObject([
    { UID: 1, Name: 'Al' },
    { UID: 2, Name: 'Jo' },
  ]);
  expect(Assignments.Assignment).toMatchObject([
    { TaskUID: 1, ResourceUID: 2 },
    { TaskUID: 1, ResourceUID: 1 },
    { TaskUID: 2, ResourceUID: 2 },
  ]);
});

test('gives the dates of the baseline', () => {
  expect(fileOf(slipped).Tasks.Task.Baseline).toMatchObject({
    Number: 0,
    Start: '2027-05-03T08:00:00',
    Finish: '2027-05-04T17:00:00',
  });
});
