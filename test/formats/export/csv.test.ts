import { parse } from 'papaparse';

import { writeCsv } from '@/formats/export/csv';
import { EVERY_DAY, schedulingCalendar } from '@/planning/dates/calendar';
import { overTheWeekend, pairWithGap, projectWith, slipped } from '@/test/formats/export/plans';
import { aProject, aTask, anOutline, day, weekdaysOnly } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

function rowsIn(project: Project, calendar = weekdaysOnly) {
  const file = writeCsv(project, calendar, 'en');
  return parse<Record<string, string>>(file, { header: true, skipEmptyLines: true }).data;
}

test('has a byte-order mark, ISO dates and Windows line ends', () => {
  const project = projectWith({ name: 'Dig', end: '2027-05-04', progress: 40 });

  expect(writeCsv(project, EVERY_DAY, 'en-GB')).toBe(
    '\ufeffTask ID,Task name,Phase,Start,End,Duration (days),Progress,Milestone,Predecessors,Notes,' +
      'People,Outline level,Colour,Fixed date,Runs on days off,Baseline start,Baseline end,Project days off\r\n' +
      '1,Dig,,2027-05-03,2027-05-04,2,40%,No,,,,1,#3B82F6,No,No,,,\r\n',
  );
});

test('uses semicolons where the comma is the decimal mark', () => {
  expect(writeCsv(projectWith({ name: 'Dig' }), EVERY_DAY, 'de-DE')).toContain('1;Dig;');
});

test('gives a phase a row that cannot be taken for a task', () => {
  expect(rowsIn(aProject({ outline: anOutline('Build(Roof(Tile))') }))).toMatchObject([
    { 'Task name': '', Start: '', Phase: 'Build', 'Outline level': '1' },
    { 'Task name': '', Start: '', Phase: 'Roof', 'Outline level': '2' },
    { 'Task name': 'Tile', Phase: 'Roof', 'Outline level': '3' },
  ]);
});

test.each([
  [0, '1'],
  [3, '1FS+3d'],
  [-2, '1FS-2d'],
])('writes a gap of %d days as %s', (gap, text) => {
  expect(rowsIn(pairWithGap(gap))[1].Predecessors).toBe(text);
});

test('counts every day of a task that runs on days off', () => {
  expect(rowsIn(overTheWeekend)).toMatchObject([
    { 'Duration (days)': '4', 'Runs on days off': 'Yes' },
  ]);
});

test('gives the dates of the baseline', () => {
  expect(rowsIn(slipped)).toMatchObject([
    { 'Baseline start': '2027-05-03', 'Baseline end': '2027-05-04' },
  ]);
});

test('lists the project’s days off, and only the holidays that fall while it runs', () => {
  const project = aProject({
    settings: { workingDaysOnly: true, extraDaysOff: [day('2027-08-02')] },
    tasks: [aTask({ end: '2027-05-14' })],
  });
  const holidays = ['2027-05-06', '2028-05-25'].map((date) => ({
    day: day(date),
    name: 'Ascension',
  }));

  const [row] = rowsIn(project, schedulingCalendar(project.settings, holidays));

  expect(row['Project days off']).toBe('2027-05-06, 2027-08-02');
});

test('quotes a person whose name holds a comma', () => {
  expect(rowsIn(projectWith({ people: ['Smith, Jo', '田中'] }))[0].People).toBe(
    '"Smith, Jo", 田中',
  );
});

test('keeps a person’s name as text', () => {
  expect(rowsIn(projectWith({ people: ['=Jo'] }))[0].People).toBe("'=Jo");
});

test.each(['=SUM(A1)', '+1', '-2', '@Jo', '=A1\nmore'])('keeps %j as text', (notes) => {
  expect(rowsIn(projectWith({ notes }))[0].Notes).toBe(`'${notes}`);
});
