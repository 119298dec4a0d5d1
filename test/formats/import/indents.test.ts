import { previewOf } from '@/test/formats/import/previews';
import { outlineText } from '@/test/support/builders';

const outlineOf = (rows: string[]) => outlineText(previewOf(rows).project);

/** Each task overlaps the one before it, so their dates alone do not keep them apart. */
const DATED = [
  'Task,Start,End',
  'Base,2027-05-03,2027-05-19',
  'Dig,2027-05-03,2027-05-05',
  'Drains,2027-05-04,2027-05-10',
  'Pour,2027-05-10,2027-05-14',
  'Cure,2027-05-13,2027-05-19',
  'Roof,2027-05-17,2027-05-21',
  'Tile,2027-05-17,2027-05-21',
];
const DURATIONS = 'Task,Days Base,8 Dig,2 Drains,2 Pour,2 Cure,2 Roof,5 Tile,5'.split(' ');
const NAMES = 'Task Base Dig Drains Pour Cure Roof Tile'.split(' ');

function indented([header, ...rows]: string[], spaces: number[]): string[] {
  return [header, ...rows.map((row, position) => ' '.repeat(spaces[position]) + row)];
}

describe.each([
  ['dates', DATED],
  ['durations', DURATIONS],
  ['only names', NAMES],
])('a sheet of %s has the same outline', (_, rows) => {
  test.each([
    ['with even indents', [0, 2, 2, 2, 2, 0, 2]],
    ['with siblings at 2, 3, 2 and 4 spaces', [0, 2, 3, 2, 4, 0, 2]],
    ['with siblings at around 3 spaces', [0, 3, 4, 2, 3, 0, 3]],
    ['with siblings at around 4 spaces', [0, 3, 4, 4, 5, 0, 4]],
    ['with a stray space before the first phase', [1, 2, 2, 2, 2, 0, 2]],
    ['with a stray space before a later phase', [0, 2, 2, 2, 2, 1, 2]],
  ])('%s', (_, spaces) => {
    expect(outlineOf(indented(rows, spaces))).toBe('Base(Dig Drains Pour Cure) Roof(Tile)');
  });
});

test('miscounted indents that the dates settle get no note', () => {
  expect(previewOf(indented(DATED, [0, 2, 3, 2, 4, 1, 2])).notes).toEqual([]);
});

test('a task that is a space short of its siblings stays among them', () => {
  expect(outlineOf(indented(DATED, [0, 2, 1, 2, 2, 0, 2]))).toBe(
    'Base(Dig Drains Pour Cure) Roof(Tile)',
  );
});

test('a start and a duration show that a task does not hold the next', () => {
  const rows = ['Task,Start,Days', 'Pour,2027-05-03,3', '  Cure,2027-05-06,2'];

  expect(outlineOf(rows)).toBe('Pour Cure');
});

test('an inner phase survives miscounted indents', () => {
  const rows = ['Task,Days', 'Base,', '  Dig,2', '   Drains,3', '    Lay,1', '     Test,2'];

  expect(outlineOf(rows)).toBe('Base(Dig Drains(Lay Test))');
});

test('levels need not be equally far apart', () => {
  const rows = ['Task,Days', 'Base,', '    Drains,', '      Lay,1', '      Test,2', '    Pour,1'];

  expect(outlineOf(rows)).toBe('Base(Drains(Lay Test) Pour)');
});

test('a tab nests a row whatever its duration', () => {
  expect(outlineOf(['Task,Days', 'Drains,1', '\tLay,4'])).toBe('Drains(Lay)');
});

test('a row that stays a task but could be a phase is named', () => {
  const { notes } = previewOf(indented(DURATIONS, [0, 2, 3, 2, 4, 0, 2]));

  expect(notes).toEqual([
    { row: 5, kind: 'assumed', message: expect.stringMatching(/^“Pour” stays a task.*indent/) },
  ]);
});

test('a row that becomes a phase but could be a task is named', () => {
  const { notes } = previewOf(indented(DURATIONS, [0, 3, 2, 4, 4, 0, 2]));

  expect(notes).toEqual([
    {
      row: 4,
      kind: 'assumed',
      message: expect.stringMatching(/^“Drains” is taken for a phase.*indent/),
    },
  ]);
});

test('outline numbers settle what the indents leave in doubt', () => {
  const rows = ['WBS,Task,Days', '1,Base,', '1.1,   Dig,1', '1.2,  Pour,2', '1.2.1,    Cure,2'];

  expect(outlineOf(rows)).toBe('Base(Dig Pour(Cure))');
  expect(previewOf(rows).notes).toEqual([]);
});
