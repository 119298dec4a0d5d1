import * as fc from 'fast-check';

import { schedulingCalendar } from '@/planning/dates/calendar';
import { hasLoop } from '@/planning/dependencies/loops';
import { pushTasks } from '@/planning/dependencies/pushing';
import { dependenciesIn, previewOf, scheduleOf } from '@/test/formats/import/previews';
import { datesOf } from '@/test/support/builders';

const HEADER = 'ID\tTask\tDays\tPredecessors';
const pourAfter = (cell: string) =>
  previewOf([HEADER, '1\tDig\t4\t', '2\tCut, bend\t1\t', `3\tPour\t2\t${cell}`]);

test.each([
  ['1,2', ['Cut, bend>Pour', 'Dig>Pour']],
  ['1 & 2', ['Cut, bend>Pour', 'Dig>Pour']],
  ['Cut, bend, dig', ['Cut, bend>Pour', 'Dig>Pour']],
  ['Dig (Tasks/Dig%20a1.md)', ['Dig>Pour']],
  ['1FS+2 days', ['Dig>Pour+2']],
  ['1-FS=P2D', ['Dig>Pour+2']],
  ['1FS+50%', ['Dig>Pour+2']],
  ['Dig +1 wk', ['Dig>Pour+7']],
  ['1; 1FS+3', ['Dig>Pour+3']],
  ['1FS-2d', ['Dig>Pour-2']],
  ['1SS', ['Dig>Pour-4']],
  ['1SS+1d', ['Dig>Pour-3']],
  ['1FF', ['Dig>Pour-2']],
  ['1SF', ['Dig>Pour-6']],
])('the predecessors %s are %j', (cell, dependencies) => {
  expect(dependenciesIn(pourAfter(cell).project)).toEqual(dependencies);
});

test.each([
  ['1,2', '2027-05-07'],
  ['1FS-1d', '2027-05-06'],
  ['1SS+1d', '2027-05-04'],
  ['1FF', '2027-05-05'],
])('an undated task after %s starts on %s', (cell, start) => {
  expect(datesOf(pourAfter(cell).project, 'Pour')[0]).toBe(start);
});

test.each([
  ['9', 'there is no such task'],
  ['3', 'it would create a loop'],
])('the dependency %s is left out because %s', (cell, reason) => {
  const preview = pourAfter(cell);

  expect(preview.project.dependencies).toEqual([]);
  expect(preview.notes).toContainEqual({
    row: 4,
    kind: 'leftOut',
    message: expect.stringContaining(reason),
  });
});

test.each([
  ['positions', '1', '2'],
  ['rows of the sheet', '2', '3'],
])('without ids, predecessors may be %s', (_, first, second) => {
  const { project } = previewOf(['Task,After', 'Dig,', `Pour,${first}`, `Cure,${second}`]);

  expect(dependenciesIn(project)).toEqual(['Dig>Pour', 'Pour>Cure']);
});

test('ids are found under an unknown header', () => {
  expect(dependenciesIn(previewOf(['Jalon,Task,After', 'J1,Dig,', 'J2,Pour,J1']).project)).toEqual([
    'Dig>Pour',
  ]);
});

test('a repeated name means the nearest row above', () => {
  const { project } = previewOf(['Task,Days,After', 'Dig,1,', 'Dig,5,', 'Pour,1,Dig', 'Dig,9,']);

  expect(datesOf(project, 'Pour')[0]).toBe('2027-05-08');
});

test('a start-to-start dependency is said to have become finish-to-start', () => {
  expect(pourAfter('1SS').notes[0].message).toMatch(
    'start-to-start dependency on “Dig” made finish-to-start',
  );
});

describe('a successor that starts before its predecessor ends', () => {
  const paintAfter = (cell: string, fixed = 'No') =>
    previewOf([
      'ID,Task,Start,End,After,Fixed',
      '1,Plaster,2027-05-03,2027-05-07,,No',
      `2,Paint,2027-05-06,2027-05-11,${cell},${fixed}`,
    ]);

  test.each(['1', '1FS-2d', '1FS+3d'])(
    'keeps its dates and the dependency %s, as an overlap',
    (cell) => {
      const { project } = paintAfter(cell);

      expect(datesOf(project, 'Paint')).toEqual(['2027-05-06', '2027-05-11']);
      expect(dependenciesIn(project)).toEqual(['Plaster>Paint-2']);
    },
  );

  test('is told of a lag that its dates do not leave room for', () => {
    expect(paintAfter('1FS+3d').notes).toMatchObject([{ row: 3, kind: 'shortened' }]);
  });

  test('stays overrun when its date is fixed', () => {
    expect(dependenciesIn(paintAfter('1', 'Yes').project)).toEqual(['Plaster>Paint']);
  });
});

test('part-day tasks on one day keep their dependencies', () => {
  const { project } = previewOf([
    'Task,Date,After',
    'Sand,2027-05-03,',
    'Prime,2027-05-03,Sand',
    'Paint,2027-05-03,Prime',
  ]);

  expect(dependenciesIn(project)).toEqual(['Prime>Paint-1', 'Sand>Prime-1']);
});

test('an undated milestone takes no day', () => {
  const { project } = previewOf([
    'Task,Days,After',
    'Build,3,',
    'Signed off,0,Build',
    'Paint,2,Signed off',
  ]);

  expect(scheduleOf(project)).toEqual([
    'Build 2027-05-03 2027-05-05',
    'Signed off 2027-05-05 2027-05-05',
    'Paint 2027-05-06 2027-05-07',
  ]);
});

test('a dependency between groups joins the last tasks of one to the first of the other', () => {
  const { project } = previewOf([
    'Task,Days,After',
    'Base,,',
    '  Dig,1,',
    '  Pour,3,',
    'Walls,,Base',
    '  North,2,',
    '  South,2,',
    '  Render,1,North',
  ]);

  expect(dependenciesIn(project)).toEqual(['North>Render', 'Pour>North', 'Pour>South']);
});

test('a dependency between two large groups does not multiply', () => {
  const jobs = Array.from({ length: 200 }, () => '  Job,1,');

  const { project } = previewOf(['Task,Days,After', 'Base,,', ...jobs, 'Walls,,Base', ...jobs]);

  expect(project.dependencies).toHaveLength(1);
});

test('whatever the dependencies, those kept hold', () => {
  const row = fc.tuple(
    fc.constantFrom('Job', '  Job', '    Job'),
    fc.constantFrom('', '2027-05-03', '2027-05-08', '2027-05-20'),
    fc.nat(4),
    fc.array(
      fc
        .tuple(fc.nat(8), fc.constantFrom('', '', 'FS+2d', 'FS-1d', 'SS', 'FF', 'SF'))
        .map((dependency) => dependency.join('')),
      { maxLength: 2 },
    ),
  );
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), (rows) => {
      const sheet = [
        'ID\tTask\tStart\tWorking days\tAfter',
        ...rows.map((cells, id) => [id, ...cells].join('\t')),
      ];
      const { project } = previewOf(sheet);
      const everyId = project.tasks.map(({ id }) => id);
      expect(hasLoop(project.dependencies)).toBe(false);
      expect(pushTasks(project, everyId, schedulingCalendar(project.settings, []))).toEqual(
        project.tasks,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
