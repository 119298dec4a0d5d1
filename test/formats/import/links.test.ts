import * as fc from 'fast-check';

import { schedulingCalendar } from '@/planning/dates/calendar';
import { hasLoop } from '@/planning/dependencies/loops';
import { pushTasks } from '@/planning/dependencies/pushing';
import { linksOf, previewOf, scheduleOf } from '@/test/formats/import/previews';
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
])('the predecessors %s are %j', (cell, links) => {
  expect(linksOf(pourAfter(cell).project)).toEqual(links);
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
  ['1SS', 'it is start-to-start'],
])('the link %s is left out because %s', (cell, reason) => {
  const preview = pourAfter(cell);

  expect(preview).toMatchObject({ linksLeftOut: 1, linksKeptByMoving: 0 });
  expect(preview.notes).toContainEqual({
    row: 4,
    kind: 'leftOut',
    message: expect.stringContaining(reason),
  });
});

test.each([
  ['places', '1', '2'],
  ['rows of the sheet', '2', '3'],
])('without ids, predecessors may be %s', (_, first, second) => {
  const { project } = previewOf(['Task,After', 'Dig,', `Pour,${first}`, `Cure,${second}`]);

  expect(linksOf(project)).toEqual(['Dig>Pour', 'Pour>Cure']);
});

test('ids are found under an unknown header', () => {
  expect(linksOf(previewOf(['Jalon,Task,After', 'J1,Dig,', 'J2,Pour,J1']).project)).toEqual([
    'Dig>Pour',
  ]);
});

test('a repeated name means the nearest row above', () => {
  const { project } = previewOf(['Task,Days,After', 'Dig,1,', 'Dig,5,', 'Pour,1,Dig', 'Dig,9,']);

  expect(datesOf(project, 'Pour')[0]).toBe('2027-05-08');
});

describe('a successor that starts on its predecessor’s last day', () => {
  const rows = [
    'Task,Start,End,After',
    'Dig,2027-05-03,2027-05-05,',
    'Pour,2027-05-05,2027-05-06,Dig',
    'Cure,2027-05-07,2027-05-07,Pour',
  ];

  test('keeps its dates and loses the link', () => {
    const preview = previewOf(rows);

    expect(datesOf(preview.project, 'Pour')).toEqual(['2027-05-05', '2027-05-06']);
    expect(preview).toMatchObject({ linksLeftOut: 1, linksKeptByMoving: 1 });
  });

  test('moves, with all after it, when the user keeps the link', () => {
    const preview = previewOf(rows, { movesTasks: true });

    expect(scheduleOf(preview.project).slice(1)).toEqual([
      'Pour 2027-05-06 2027-05-07',
      'Cure 2027-05-08 2027-05-08',
    ]);
    expect(preview).toMatchObject({ linksLeftOut: 0, linksKeptByMoving: 1 });
  });
});

test('a link between groups joins the last tasks of one to the first of the other', () => {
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

  expect(linksOf(project)).toEqual(['North>Render', 'Pour>North', 'Pour>South']);
});

test('a link between two large groups does not multiply', () => {
  const jobs = Array.from({ length: 200 }, () => '  Job,1,');

  const { project } = previewOf(['Task,Days,After', 'Base,,', ...jobs, 'Walls,,Base', ...jobs]);

  expect(project.dependencies).toHaveLength(1);
});

test('whatever the links, those kept hold, and moving keeps as many more as it promised', () => {
  const row = fc.tuple(
    fc.constantFrom('Job', '  Job', '    Job'),
    fc.constantFrom('', '2027-05-03', '2027-05-08', '2027-05-20'),
    fc.nat(4),
    fc.array(
      fc
        .tuple(fc.nat(8), fc.constantFrom('', '', 'FS+2d', 'FS-1d', 'SS'))
        .map((link) => link.join('')),
      { maxLength: 2 },
    ),
  );
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), (rows) => {
      const sheet = [
        'ID\tTask\tStart\tWorking days\tAfter',
        ...rows.map((cells, id) => [id, ...cells].join('\t')),
      ];
      const [written, moved] = [false, true].map((movesTasks) => previewOf(sheet, { movesTasks }));
      for (const { project } of [written, moved]) {
        const everyId = project.tasks.map(({ id }) => id);
        expect(hasLoop(project.dependencies)).toBe(false);
        expect(pushTasks(project, everyId, schedulingCalendar(project.settings, []))).toEqual(
          project.tasks,
        );
      }
      expect(moved.linksLeftOut).toBe(written.linksLeftOut - written.linksKeptByMoving);
    }),
    { seed: 1, numRuns: 300 },
  );
});
