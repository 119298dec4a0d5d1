import * as fc from 'fast-check';

import { generatedPlan } from '@/dev/samples/generatedPlan';
import { writeCsv } from '@/formats/export/csv';
import { writeMsProject } from '@/formats/export/msProject';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { linksOf, phaseNamesOf, previewOf, scheduleOf } from '@/test/formats/import/previews';
import { aLink, aPhase, aProject, aTask, day } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

const calendarOf = (project: Project) => schedulingCalendar(project.settings, []);
const asCsv = (project: Project, locale = 'en') => writeCsv(project, calendarOf(project), locale);
const asXml = (project: Project) => writeMsProject(project, calendarOf(project));

function contentOf(project: Project) {
  return {
    schedule: scheduleOf(project),
    links: linksOf(project),
    phases: phaseNamesOf(project),
    details: project.tasks.map(({ isMilestone, progress, notes }) => [
      isMilestone,
      progress,
      notes,
    ]),
    week: calendarOf(project).workedPlaces,
  };
}

const kitchen = aProject({
  settings: { workingDaysOnly: true, weekendDays: [5, 6], extraDaysOff: [day('2027-06-01')] },
  phases: [aPhase('Fit'), aPhase('Later'), aPhase('=Finish')],
  tasks: [
    aTask({ name: 'Measure', progress: 1, notes: 'Tape, "laser";\n- and a pencil' }),
    aTask({ name: 'Units', start: '2027-05-09', end: '2027-05-16', phaseId: 'Fit', done: true }),
    aTask({ name: 'Keys', start: '2027-05-22', isMilestone: true, phaseId: '=Finish' }),
  ],
  dependencies: [aLink('Measure', 'Units', 3), aLink('Measure', 'Keys'), aLink('Units', 'Keys')],
});

describe.each([
  ['CSV', asCsv],
  ['CSV with semicolons', (project: Project) => asCsv(project, 'de')],
  ['Microsoft Project XML', asXml],
])('%s', (_, write) => {
  function expectToReadBack(project: Project) {
    const preview = previewOf(write(project));
    expect(contentOf(preview.project)).toEqual(contentOf(project));
    expect(preview).toMatchObject({ problem: null, notes: [] });
  }

  test('reads back with its phases, lags, milestones, progress, notes and work week', () => {
    expectToReadBack(kitchen);
  });

  test('reads back a network of 300 tasks', () => {
    expectToReadBack(generatedPlan(300));
  });

  test.each([
    '基礎工事',
    '검수',
    'تسليم',
    'Tile <b>& grout',
    '=SUM(A1)',
    "'=A1",
    '&amp;',
    '007',
    'Total',
    '🧱',
  ])('reads back the name %s', (name) => {
    expectToReadBack(aProject({ tasks: [aTask({ name })] }));
  });

  test('reads back any names and notes', () => {
    const text = fc.string().map((typed) => typed.trim());
    const name = text.filter(Boolean);
    fc.assert(
      fc.property(
        name,
        fc.array(fc.record({ name, notes: text }), { minLength: 1 }),
        (phaseId, fields) => {
          const tasks = fields.map((task, place) =>
            aTask({ ...task, id: `task-${place}`, phaseId }),
          );
          expectToReadBack(aProject({ tasks, phases: [aPhase(phaseId)] }));
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });
});

test('CSV keeps an empty phase in its place', () => {
  expect(previewOf(asCsv(kitchen)).project.phases.map(({ name }) => name)).toEqual([
    'Fit',
    'Later',
    '=Finish',
  ]);
});

test('Microsoft Project XML keeps the name and the days off', () => {
  expect(previewOf(asXml(kitchen)).project.settings).toMatchObject({
    name: 'Kitchen',
    extraDaysOff: [day('2027-06-01')],
  });
});
