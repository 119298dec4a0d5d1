import { phaseNamesOf, previewOf, scheduleOf } from '@/test/formats/import/previews';
import { outlineText } from '@/test/support/builders';

test.each([
  ['a phase column', ['Task,Days,Phase', 'Dig,1,Base', 'Pour,1,base', 'Tile,1,Roof']],
  ['merged phase cells', ['Task,Days,Phase', 'Dig,1,Base', 'Pour,1,', 'Tile,1,Roof']],
  ['a subtask column', ['Task,Subtask,Days', 'Base,,', ',Dig,1', ',Pour,1', 'Roof,Tile,1']],
  ['indents', ['Task,Days', 'Base,2', '  Dig,1', '  Pour,1', 'Roof,1', '  Tile,1']],
  ['outline numbers', ['WBS,Task', '1.0,Base', '1.1,Dig', '1.10,Pour', '2,Roof', '2.1,Tile']],
  ['levels', ['Outline Level,Task', '1,Base', '2,Dig', '2,Pour', '1,Roof', '2,Tile']],
  [
    'parents',
    ['Key,Task,Parent', 'K-1,Dig,K-3', 'K-2,Pour,Base', 'K-3,Base,', 'K-4,Roof,', 'K-5,Tile,K-4'],
  ],
  ['heading rows', ['Task,Days', 'Base,', 'Dig,1', 'Pour,1', 'Roof,', 'Tile,1']],
  ['banners', ['#,Task,Days', 'Base,,', '1,Dig,', '2,Pour,1', 'Roof', '3,Tile,1']],
])('phases are read from %s', (_, rows) => {
  expect(phaseNamesOf(previewOf(rows).project)).toEqual(['Base', 'Base', 'Roof']);
});

describe('an outline under one root', () => {
  const rows = ['WBS,Task', '1,House', '1.1,Base', '1.1.1,Drains', '1.1.1.1,Dig'];

  test('keeps every level', () => {
    expect(outlineText(previewOf(rows).project)).toBe('House(Base(Drains(Dig)))');
  });

  test('names the project after the root', () => {
    expect(previewOf(rows).project.settings.name).toBe('House');
  });
});

test('a task after a phase stays after it', () => {
  const { project } = previewOf(['Task,Days', 'Base,', '  Dig,1', 'Party,1']);

  expect(outlineText(project)).toBe('Base(Dig) Party');
});

test('a blank phase takes the one above, also when a phase comes back', () => {
  const rows = ['Pipes', '', 'Skim', '', 'Pipes', ''].map((phase, row) => `${phase},Job ${row},1`);

  expect(phaseNamesOf(previewOf(['Phase,Task,Days', ...rows]).project)).toEqual([
    'Pipes',
    'Pipes',
    'Skim',
    'Skim',
    'Pipes',
    'Pipes',
  ]);
});

test('a blank phase is none where each row names its own', () => {
  const { project } = previewOf(['Phase,Task,Days', 'Base,Dig,1', 'Base,Pour,1', ',Party,1']);

  expect(phaseNamesOf(project)).toEqual(['Base', 'Base', null]);
});

test('numbers inside names nest under an undated heading', () => {
  const { project } = previewOf([
    'Task,Start',
    '1 Base,',
    '1.1 Drains,2027-05-03',
    '1.1.1 Dig,2027-05-03',
  ]);

  expect(outlineText(project)).toBe('1 Base(1.1 Drains(1.1.1 Dig))');
});

test('a stray space makes no group', () => {
  expect(phaseNamesOf(previewOf(['Task,Days', 'Dig,1', ' Pour,1']).project)).toEqual([null, null]);
});

test('an undated task takes the dates of its group', () => {
  const { project } = previewOf([
    'Task,Start,End,Parent',
    'Dig,,,Base',
    'Base,2027-06-01,2027-06-04,',
  ]);

  expect(scheduleOf(project)).toEqual(['Dig 2027-06-01 2027-06-04']);
});

test('rows that are each other’s parent are parted and reported', () => {
  const { notes } = previewOf(['Task,Parent', 'Dig,Pour', 'Pour,Dig']);

  expect(notes[0].message).toMatch('“Dig” is nested in a circle');
});

test('outline numbers win over indents that show only the deepest level', () => {
  const { project } = previewOf([
    'WBS,Task,Days',
    '1,Base,',
    '1.1,Dig,2',
    '1.2,Drains,',
    '1.2.1,  Lay,1',
  ]);

  expect(phaseNamesOf(project)).toEqual(['Base', 'Drains']);
});

test('a heading holds the rows under it when some of those have indented rows', () => {
  const { project } = previewOf(['Task,Days', 'Base,', 'Dig,2', 'Drains,1', '  Lay,1']);

  expect(phaseNamesOf(project)).toEqual(['Base', 'Drains']);
});
