import { zipSync } from 'fflate';

import { IMPORT_LIMITS, PLAN_LIMITS } from '@/constants/limits';
import { phaseNamesOf, previewOfWorkbook, scheduleOf } from '@/test/formats/import/previews';
import {
  aWorkbook,
  boldCell,
  dateCell,
  daysCell,
  indentedCell,
  percentCell,
  whiteCell,
} from '@/test/formats/import/workbooks';
import { day } from '@/test/support/builders';

const HEADER = ['Task', 'Start', 'End'];
const MAY = [dateCell('2027-05-03'), dateCell('2027-05-04')];
const PLAN = [HEADER, ['Dig', ...MAY]];
const DIG = ['Dig 2027-05-03 2027-05-04'];

async function projectIn(...workbook: Parameters<typeof aWorkbook>) {
  return (await previewOfWorkbook(aWorkbook(...workbook))).project;
}

test('date cells are read with nothing to ask or report', async () => {
  const preview = await previewOfWorkbook(aWorkbook({ Plan: PLAN }));

  expect(scheduleOf(preview.project)).toEqual(DIG);
  expect(preview).toMatchObject({ problem: null, notes: [], unread: [] });
});

test('a workbook may count its days from 1904', async () => {
  expect(scheduleOf(await projectIn({ Plan: PLAN }, { date1904: true }))).toEqual([
    'Dig 2031-05-04 2031-05-05',
  ]);
});

test('a percentage is read as it is shown', async () => {
  const { tasks } = await projectIn({
    Plan: [
      ['Task', 'Progress'],
      ['Dig', percentCell(0.07)],
    ],
  });

  expect(tasks[0].progress).toBe(7);
});

test('a number shown with the word days is no date', async () => {
  const { tasks } = await projectIn({
    Plan: [
      ['Task', 'Duration'],
      ['Dig', daysCell(1200)],
    ],
  });

  expect(tasks[0].end - tasks[0].start).toBe(1199);
});

test.each([
  ['its format', indentedCell('Dig')],
  ['spaces', '  Dig'],
])('a name that is indented by %s is nested', async (_, name) => {
  expect(
    phaseNamesOf(await projectIn({ Plan: [HEADER, ['Base', ...MAY], [name, ...MAY]] })),
  ).toEqual(['Base']);
});

describe('a bold row', () => {
  const phasesUnder = async (...cells: (typeof MAY)[number][]) =>
    phaseNamesOf(
      await projectIn({ Plan: [HEADER, [boldCell('Base'), ...cells], ['Dig', ...MAY]] }),
    );

  test('is the phase of the rows that its dates span', async () => {
    expect(await phasesUnder(dateCell('2027-05-03'), dateCell('2027-05-20'))).toEqual(['Base']);
  });

  test('does not hold the next bold one, whose rows are indented', async () => {
    const { phases } = await projectIn({
      Plan: [
        HEADER,
        [boldCell('Base')],
        ['Dig', ...MAY],
        [boldCell('Roof')],
        [indentedCell('Tile'), ...MAY],
      ],
    });

    expect(phases).toMatchObject([{ phaseId: null }, { phaseId: null }]);
  });

  test('stays a task when the next row lies outside its dates', async () => {
    expect(await phasesUnder(dateCell('2027-05-01'), dateCell('2027-05-03'))).toEqual([null, null]);
  });
});

test('a date that is merged down holds for each task beside it', async () => {
  const project = await projectIn({ Plan: [...PLAN, ['Pour', MAY[0]]] }, { merged: 'C2:C3' });

  expect(scheduleOf(project)).toEqual([...DIG, 'Pour 2027-05-03 2027-05-04']);
});

test('an emoji that is written as a character reference stays whole', async () => {
  const { tasks } = await projectIn({ Plan: [HEADER, ['Party &#127881;', ...MAY]] });

  expect(tasks[0].name).toBe('Party 🎉');
});

describe('a date cell among dates that stayed text', () => {
  const startingOn = (iso: string) =>
    aWorkbook({ Plan: [HEADER, ['Dig', dateCell(iso), '14/05/2027']] });

  test('has its day and month swapped back, and says so', async () => {
    const { project, notes } = await previewOfWorkbook(startingOn('2027-03-05'));

    expect(scheduleOf(project)).toEqual(['Dig 2027-05-03 2027-05-14']);
    expect(notes).toMatchObject([{ row: 2, kind: 'assumed' }]);
  });

  test('stays when it fits as it is', async () => {
    const { project } = await previewOfWorkbook(startingOn('2027-05-03'));

    expect(scheduleOf(project)).toEqual(['Dig 2027-05-03 2027-05-14']);
  });
});

describe('of several sheets', () => {
  const workbook = aWorkbook(
    {
      Team: [
        ['Name', 'Notes'],
        ['Jo', 'Mornings'],
        ['Al', 'Fridays'],
      ],
      Old: [...PLAN, ['Pond', ...MAY]],
      Plan: PLAN,
    },
    { hidden: 'Old' },
  );

  test('the visible one with dated tasks is taken', async () => {
    expect((await previewOfWorkbook(workbook)).sheet?.name).toBe('Plan');
  });

  test('another can be chosen', async () => {
    expect((await previewOfWorkbook(workbook, { sheetName: 'Old' })).project.tasks).toHaveLength(2);
  });
});

describe('a sheet with more rows than a plan can have', () => {
  const Log = Array(21_000).fill([1]);

  test('is refused when it is the only one', async () => {
    await expect(projectIn({ Log })).rejects.toThrow('Up to 20,000 tasks');
  });

  test('is named when another holds a plan', async () => {
    const { notes } = await previewOfWorkbook(aWorkbook({ Log, Plan: PLAN }));

    expect(notes[0].message).toMatch('“Log” has more rows');
  });
});

test('a template’s unseen instructions are not read', async () => {
  const { phases } = await projectIn({
    Plan: [
      [whiteCell('This row holds headers'), ...HEADER],
      [whiteCell('Keep this row')],
      ['', 'Dig', ...MAY],
    ],
  });

  expect(phases).toEqual([]);
});

test('a block of facts above the table is not its header', async () => {
  const facts = [
    ['Project name', 'Owner', 'Start', 'End'],
    ['Shed', 'Jo', ...MAY],
  ];

  expect(scheduleOf(await projectIn({ Plan: [...facts, ...PLAN] }))).toEqual(DIG);
});

test.each([
  ['dates', ['03', '10', '17', '24'].map((date) => dateCell(`2027-05-${date}`))],
  ['weeks', ['Week 1', 'Week 2', 'Week 3', 'Week 4']],
  ['months', ['May', 'June', 'July', 'August']],
])('bars painted under %s give undated tasks, and say so', async (_, timeline) => {
  const preview = await previewOfWorkbook(
    aWorkbook({
      Plan: [
        ['Activity', ...timeline],
        ['Dig', 'x'],
        ['Pour', '', 'x', 'x'],
      ],
    }),
  );

  expect(preview.project.tasks.map(({ name }) => name)).toEqual(['Dig', 'Pour']);
  expect(preview).toMatchObject({
    start: day('2027-05-03'),
    notes: [{ message: expect.stringContaining('paints its bars') }],
  });
});

test.each([
  [
    'would unpack past the limit',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(IMPORT_LIMITS.fileBytes + 1) }, { level: 1 }),
    'can unpack to 25 MB',
  ],
  ['is cut short', () => aWorkbook({ Plan: PLAN }).subarray(0, 400), 'cut short'],
  ['is no workbook', () => zipSync({ 'content.xml': Uint8Array.of(1) }), 'not an Excel workbook'],
])('a zip that %s is refused', async (_, zip, message) => {
  await expect(previewOfWorkbook(zip())).rejects.toThrow(message);
});

test('of two sheets with about as many dated tasks, the earlier is taken', async () => {
  const sheetOf = (length: number) => [
    ['Task', 'Start', 'Days'],
    ...Array.from({ length }, (_, row) => [`Job ${row}`, dateCell('2027-05-03'), 2]),
  ];

  const { sheet } = await previewOfWorkbook(aWorkbook({ Plan: sheetOf(7), Log: sheetOf(8) }));

  expect(sheet?.name).toBe('Plan');
});

test('a workbook with one task over the limit is refused', async () => {
  const rows = Array.from({ length: PLAN_LIMITS.tasks + 1 }, (_, row) => [row]);

  await expect(previewOfWorkbook(aWorkbook({ Plan: [['Task'], ...rows] }))).rejects.toThrow(
    'Split this plan',
  );
});
