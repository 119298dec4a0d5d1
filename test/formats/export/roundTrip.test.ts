import * as fc from 'fast-check';

import { TASK_COLOURS } from '@/constants/taskColours';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { writeCsv } from '@/formats/export/csv';
import { writeMsProject } from '@/formats/export/msProject';
import { writeWorkbook } from '@/formats/export/workbook';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { gapFields, gapOf } from '@/planning/dependencies/gaps';
import { tasksInOrder } from '@/planning/outline/outline';
import { saveBaseline } from '@/planning/progress/baseline';
import { overTheWeekend, pairWithGap, projectWith, slipped } from '@/test/formats/export/plans';
import { previewOf, previewOfWorkbook } from '@/test/formats/import/previews';
import {
  aLink,
  aPhase,
  aProject,
  aTask,
  anOutline,
  day,
  edited,
  outlineText,
} from '@/test/support/builders';
import type { Project } from '@/types/project.types';

const calendarOf = (project: Project) => schedulingCalendar(project.settings, []);

const throughCsv = (project: Project, locale = 'en') =>
  previewOf(writeCsv(project, calendarOf(project), locale));
const throughXml = (project: Project) => previewOf(writeMsProject(project, calendarOf(project)));
const throughWorkbook = (project: Project) =>
  previewOfWorkbook(writeWorkbook(project, calendarOf(project)));

/** All that an export carries, with places for the ids that an import makes afresh. */
function contentOf(project: Project) {
  const tasks = tasksInOrder(project);
  const placeOf = (id: string) => tasks.findIndex((task) => task.id === id);
  return {
    outline: outlineText(project),
    tasks: tasks.map(({ id, phaseId, order, stamps, pushedAt, progressBeforeDone, ...fields }) => ({
      ...fields,
      planned: project.baselines[0]?.spans[id],
    })),
    dependencies: project.dependencies
      .map((each) => `${placeOf(each.fromTaskId)}>${placeOf(each.toTaskId)} ${gapOf(each)}`)
      .sort(),
    week: calendarOf(project).workedPlaces,
    daysOff: calendarOf(project).daysOff.values,
  };
}

const onWorkingDays = (project: Project, settings = {}) => ({
  ...project,
  settings: { ...project.settings, workingDaysOnly: true, ...settings },
});

const overrun = aProject({
  tasks: [
    aTask({ name: 'Paint', end: '2027-05-12' }),
    aTask({ name: 'Move in', start: '2027-05-10', isFixed: true }),
  ],
  dependencies: [aLink('Paint', 'Move in')],
});

const namesakes = aProject({
  outline: anOutline('House(Roof(A)) Garage(Roof2(A2))').map((item) => ({
    ...item,
    name: item.name.replace('2', ''),
  })),
});

const upTo = (max: number) => fc.integer({ min: 0, max });
const anyText = fc.string().map((typed) => typed.trim());
const anyName = anyText.filter(Boolean);

const anyRow = fc.record({
  fields: fc.record({
    name: anyName,
    notes: anyText,
    people: fc.shuffledSubarray(['Jo', 'Smith, Al', 'R&D', 'Bob "Sparks" Lee', '田中']),
    colour: fc.constantFrom(...TASK_COLOURS.map(({ light }) => light)),
    progress: upTo(99),
    isMilestone: fc.boolean(),
    isFixed: fc.boolean(),
    runsOnDaysOff: fc.boolean(),
  }),
  length: upTo(6),
  gap: fc.option(fc.integer({ min: -3, max: 3 })),
  phaseId: fc.constantFrom(null, 'outer', 'inner', 'other'),
});

/** Tasks a fortnight apart, so that each dependency is met. */
const anyPlan = fc
  .tuple(fc.array(anyRow, { minLength: 1 }), anyName)
  .map(([rows, phaseName]): Project => {
    const tasks = rows.map(({ fields, length, phaseId }, place) => {
      const start = day('2027-05-03') + place * 14;
      const end = fields.isMilestone ? start : start + length;
      return { ...aTask({ ...fields, id: `${place}`, phaseId }), start, end };
    });
    const dependencies = rows
      .slice(1)
      .flatMap(({ gap }, place) =>
        gap === null ? [] : { ...aLink(`${place}`, `${place + 1}`), ...gapFields(gap) },
      );
    const phases = [
      aPhase('outer'),
      { ...aPhase('inner', 'outer'), name: phaseName },
      aPhase('other'),
    ];
    const fillers = phases.map(({ id }) => aTask({ name: `In ${id}`, phaseId: id }));
    const plan = aProject({ tasks: [...tasks, ...fillers], phases, dependencies });
    return edited(onWorkingDays(plan), saveBaseline(day('2027-05-03')));
  });

describe.each([
  ['CSV', throughCsv],
  ['CSV with semicolons', (project: Project) => throughCsv(project, 'de')],
  ['a workbook', throughWorkbook],
  ['Microsoft Project XML', throughXml],
])('%s', (_, readBack) => {
  async function expectToReadBack(project: Project) {
    const preview = await readBack(project);
    expect(contentOf(preview.project)).toEqual(contentOf(project));
    expect(preview).toMatchObject({ problem: null, notes: [] });
  }

  test.each([
    ['phases inside phases', aProject({ outline: anOutline('A Build(B Roof(C) D) E Fit(F) G') })],
    ['phases and tasks of one name', namesakes],
    ['a lag', onWorkingDays(pairWithGap(3))],
    ['an overlap', onWorkingDays(pairWithGap(-2))],
    ['a fixed date that its predecessor has overrun', overrun],
    ['a milestone', projectWith({ isMilestone: true })],
    ['a task that is 1% done', projectWith({ progress: 1 })],
    ['a finished task', projectWith({ done: true })],
    ['notes of several lines', projectWith({ notes: 'Tape, "laser";\n- and a pencil' })],
    ['people', projectWith({ people: ['Smith, Jo', 'Marks & Sons', 'Rock and Roll', 'A/V'] })],
    ['a colour', projectWith({ colour: TASK_COLOURS[4].light })],
    ['the baseline', slipped],
    ['a task that runs on days off', onWorkingDays(overTheWeekend)],
    ['the work week', onWorkingDays(projectWith({}), { weekendDays: [5, 6] })],
    ['days off', onWorkingDays(projectWith({}), { extraDaysOff: [day('2027-06-01')] })],
    ['a network of 300 tasks', generatedPlan(300)],
  ])('reads back %s', (_, project) => expectToReadBack(project));

  test.each([
    '基礎工事',
    '검수',
    'تسليم',
    'Tile <b>& grout',
    '=SUM(A1)',
    "'=A1",
    '&amp;',
    '_x000B_',
    '007',
    'Total',
    '🧱',
  ])('reads back the name %s', (name) => expectToReadBack(projectWith({ name })));

  test('reads back any plan', async () => {
    await fc.assert(fc.asyncProperty(anyPlan, expectToReadBack), {
      seed: 1,
      numRuns: 60,
      endOnFailure: true,
    });
  });
});

test.each([
  ['CSV', throughCsv],
  ['a workbook', throughWorkbook],
])('%s keeps an empty phase in its place', async (_, readBack) => {
  const outline = 'Fit(A Later()) Spare() B';
  const { project } = await readBack(aProject({ outline: anOutline(outline) }));

  expect(outlineText(project)).toBe(outline);
});

test('Microsoft Project XML keeps the project’s name', () => {
  expect(throughXml(projectWith({})).project.settings.name).toBe('Kitchen');
});
