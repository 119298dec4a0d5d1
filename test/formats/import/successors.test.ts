import { dependenciesIn, previewOf, scheduleOf } from '@/test/formats/import/previews';
import { datesOf } from '@/test/support/builders';

const digBefore = (cell: string) => [
  'ID\tTask\tDays\tSuccessors',
  `1\tDig\t4\t${cell}`,
  '2\tPour\t2\t',
  '3\tFence\t1\t',
];

test.each([
  ['2,3', ['Dig>Fence', 'Dig>Pour']],
  ['Pour and Fence', ['Dig>Fence', 'Dig>Pour']],
  ['2FS+3 days', ['Dig>Pour+3']],
  ['2FS+50%', ['Dig>Pour+2']],
  ['2SS', ['Dig>Pour-4']],
])('the successors %s are %j', (cell, dependencies) => {
  expect(dependenciesIn(previewOf(digBefore(cell)).project)).toEqual(dependencies);
});

test('a successor that is not in the sheet is named', () => {
  expect(previewOf(digBefore('9')).notes).toEqual([
    { row: 2, kind: 'leftOut', message: expect.stringContaining('“9”: there is no such task') },
  ]);
});

test('a successors column that is given another use makes no dependencies', () => {
  expect(previewOf(digBefore('2'), { roles: { notes: 3 } }).project.dependencies).toEqual([]);
});

test('a successors column can be switched off', () => {
  const { project, sheet } = previewOf(digBefore('2'), { roles: { successors: null } });

  expect(project.dependencies).toEqual([]);
  expect(sheet?.unreadColumns).toMatchObject([{ header: 'Successors' }]);
});

test('a column under any header can be chosen as the successors', () => {
  const rows = ['ID,Task,Days,Leads into', '1,Dig,4,2', '2,Pour,2,'];

  const { project } = previewOf(rows, { roles: { successors: 3 } });

  expect(dependenciesIn(project)).toEqual(['Dig>Pour']);
});

test('two columns under one header can be chosen as predecessors and as successors', () => {
  const rows = ['ID,Task,Link,Link', '1,Dig,,', '2,Pour,1,3', '3,Cure,,'];

  const { project, notes } = previewOf(rows, { roles: { predecessors: 2, successors: 3 } });

  expect(dependenciesIn(project)).toEqual(['Dig>Pour', 'Pour>Cure']);
  expect(notes.filter(({ kind }) => kind === 'leftOut')).toEqual([]);
});

test('a row that has a successor is no total', () => {
  const { project } = previewOf(['ID,Task,Successors', '1,Total rewire,2', '2,Plaster,']);

  expect(dependenciesIn(project)).toEqual(['Total rewire>Plaster']);
});

test.each([
  ['positions', ['Task,Successor', 'Dig,2', 'Pour,3', 'Cure,']],
  ['rows of the sheet', ['Task,Successor(s)', 'Dig,3', 'Pour,4', 'Cure,']],
  ['outline numbers', ['WBS,Task,Successors', '10,Dig,20', '20,Pour,30', '30,Cure,']],
  ['ids under an unknown header', ['Step,Task,Successors', '2,Dig,4', '4,Pour,5', '5,Cure,']],
])('successors may be %s', (_, rows) => {
  expect(dependenciesIn(previewOf(rows).project)).toEqual(['Dig>Pour', 'Pour>Cure']);
});

test('a repeated name among successors means the nearest row below', () => {
  const rows = ['Task,Days,Successors', 'Check,1,', 'Pour,2,Check', 'Check,1,', 'Check,1,'];

  expect(scheduleOf(previewOf(rows).project)[2]).toBe('Check 2027-05-05 2027-05-05');
});

test('an undated task is placed after the row that names it', () => {
  expect(datesOf(previewOf(digBefore('2')).project, 'Pour')[0]).toBe('2027-05-07');
});

describe('with columns of both predecessors and successors', () => {
  const previewWith = (predecessor: string, successor: string) =>
    previewOf([
      'ID,Task,Days,Predecessors,Successors',
      `1,Dig,4,,${successor}`,
      `2,Pour,2,${predecessor},3`,
      '3,Cure,1,2,',
    ]);

  test.each([
    ['1', '2', 'Dig>Pour'],
    ['1', '', 'Dig>Pour'],
    ['', '2', 'Dig>Pour'],
    ['1FS-1d', '2', 'Dig>Pour-1'],
    ['1', '2FS-1d', 'Dig>Pour-1'],
  ])('“%s” and “%s” are the one dependency %s', (predecessor, successor, dependency) => {
    const { project } = previewWith(predecessor, successor);

    expect(dependenciesIn(project)).toEqual([dependency, 'Pour>Cure']);
  });

  test('nothing is reported', () => {
    expect(previewWith('1', '2')).toMatchObject({ notes: [], sheet: { unreadColumns: [] } });
  });

  test('a change of type is reported once', () => {
    expect(previewWith('1SS', '2SS').notes).toHaveLength(1);
  });
});
