import { previewOf, scheduleOf } from '@/test/formats/import/previews';

const DIG = ['Dig 2027-05-03 2027-05-14'];

test.each([',', ';', '\t', '|'])('cells may be separated by %j under a title', (separator) => {
  const rows = [
    ['Loft, stairs; and roof'],
    [],
    ['TASK', 'start_date', 'endDate'],
    ['', ''],
    ['Dig', '2027-05-03', '2027-05-14'],
  ];

  expect(scheduleOf(previewOf(rows.map((row) => row.join(separator))).project)).toEqual(DIG);
});

test.each([
  [
    'decoys',
    'Created At,Name,Actual Start,Start,Due',
    '2027-01-01,Dig,2027-05-05,2027-05-03,2027-05-14',
  ],
  ['unknown headers', 'Nro,Tehtävä,Alku,Loppu', '1,Dig,2027-05-03,2027-05-14'],
  ['an unknown end before its start', 'Tarea,Entrega,Inicio', 'Dig,2027-05-14,2027-05-03'],
  ['a Task column of numbers', 'Task,Description,From,To', '1,Dig,2027-05-03,2027-05-14'],
  [
    'a timeline in the header',
    'Task,Start,End,2027-05-01,2027-05-08',
    'Dig,2027-05-03,2027-05-14,x,x',
  ],
])('the columns are found despite %s', (_, header, row) => {
  expect(scheduleOf(previewOf([header, row]).project)).toEqual(DIG);
});

test('an undated first row of a sheet without headers is still a task', () => {
  const { project } = previewOf(['Order tiles,ask Bob,', 'Dig,2027-05-03,2027-05-14']);

  expect(project.tasks.map(({ name }) => name)).toEqual(['Order tiles', 'Dig']);
});

test('a pasted cell may begin with a quote', () => {
  const { project } = previewOf(['Task\tDue', '"Save the date" cards\t2027-05-03']);

  expect(project.tasks[0].name).toBe('"Save the date" cards');
});

test.each([
  [[], 'Loft'],
  [['Garden room'], 'Garden room'],
  [['Chart', 'Project:,Shed'], 'Shed'],
])('under the rows %j the project is named %s', (above, name) => {
  expect(previewOf([...above, 'Task,Days', 'Dig,2']).project.settings.name).toBe(name);
});

describe('choosing columns', () => {
  const rows = ['Task,Start,End,Owner', 'Dig,2027-05-03,2027-05-14,Jo'];

  test('each column is shown with a sample, and each role with its column', () => {
    const { sheet } = previewOf(rows);

    expect(sheet?.columns[3]).toEqual({ index: 3, header: 'Owner', sample: 'Jo' });
    expect(sheet?.roles).toMatchObject({ name: 0, start: 1, end: 2, notes: null });
  });

  test('a chosen column loses the role that was guessed for it', () => {
    expect(previewOf(rows, { roles: { start: 2 } }).sheet?.roles).toMatchObject({
      start: 2,
      end: null,
    });
  });

  test.each([
    [{ name: null }, 'No row has a task name'],
    [{ start: 3, end: null }, 'No date can be read'],
  ])('the wrong choice %j can be made again', (roles, message) => {
    const { problem, sheet } = previewOf(rows, { roles });

    expect(problem).toMatch(message);
    expect(sheet?.columns).toHaveLength(4);
  });
});

test.each([
  [
    ['40', '1'],
    [40, 1],
  ],
  [
    ['40%', '99,7 %'],
    [40, 99],
  ],
  [
    ['0.4', '1'],
    [40, 100],
  ],
  [
    ['Done', 'To do'],
    [100, 0],
  ],
])('progress of %j is %j', (cells, expected) => {
  const { project } = previewOf(['Task;Progress', ...cells.map((cell) => `Dig;${cell}`)]);

  expect(project.tasks.map(({ progress }) => progress)).toEqual(expected);
});

test.each([
  ['progress over 100', 'Pour,2027-05-04,1,140', 'unreadable'],
  ['a duration in words', 'Pour,2027-05-04,ages,0', 'unreadable'],
  ['a cell too many', 'Pour,2027-05-04,1,0,5', 'unreadable'],
  ['no name', ',2027-05-04,1,0', 'leftOut'],
  ['a total', 'Total,,1,', 'leftOut'],
  ['a long name', `${'x'.repeat(121)},2027-05-04,1,0`, 'shortened'],
])('a row with %s is reported', (_, row, kind) => {
  const { notes } = previewOf(['Task,Start,Duration,Progress', 'Dig,2027-05-03,1,0', '', row]);

  expect(notes[0]).toMatchObject({ row: 4, kind });
});

test('a long name is not cut inside an emoji', () => {
  const { project } = previewOf(['Task,Days', `${'🧱'.repeat(70)},1`]);

  expect(project.tasks[0].name).toBe(`${'🧱'.repeat(59)}…`);
});
