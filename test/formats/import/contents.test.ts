import {
  dependenciesIn,
  phaseNamesOf,
  previewOf,
  scheduleOf,
} from '@/test/formats/import/previews';

const namesIn = (...sheet: Parameters<typeof previewOf>) =>
  previewOf(...sheet).project.tasks.map(({ name }) => name);

test('numbers that the predecessors speak of are the ids, whatever their header', () => {
  const { project } = previewOf([
    'Step,Task,Days,After',
    ',Ground,,',
    '1,Dig,3,',
    '2,Pour,2,1',
    '4,Frame,5,2',
    '5,Roof,5,4',
  ]);

  expect(dependenciesIn(project)).toEqual(['Dig>Pour', 'Frame>Roof', 'Pour>Frame']);
});

test.each([
  ['names', ['Task,Days,Waiting on', 'Dig,3,', 'Pour,2,Dig', 'Cure,4,Pour']],
  ['ids', ['Lfd,Vorgang,Tage,Vorgänger', '10,Dig,3,', '20,Pour,2,10', '30,Cure,4,20']],
  ['bracketed ids', ['Nr;Vorgang;Tage;Nach', 'A;Dig;3;', "B;Pour;2;['A']", "C;Cure;4;['B']"]],
  [
    'ids in Korean',
    [
      '번호,이름,시작일,종료일,선행 작업',
      '0,Dig,2027-05-03,2027-05-04,',
      '4,Pour,2027-05-05,2027-05-06,0',
      '7,Cure,2027-05-07,2027-05-10,4',
    ],
  ],
  ['positions', ['Vorgang,Dauer,Vorgänger', 'Dig,3,', 'Pour,2,1', 'Cure,4,2']],
])('the %s of rows above are predecessors under any header', (_, rows) => {
  expect(dependenciesIn(previewOf(rows).project)).toEqual(['Dig>Pour', 'Pour>Cure']);
});

test('names joined by "and" are predecessors under any header', () => {
  const { project } = previewOf(['Task,Days,Waiting on', 'Dig,3,', 'Buy,2,', 'Pour,4,Dig and Buy']);

  expect(dependenciesIn(project)).toEqual(['Buy>Pour', 'Dig>Pour']);
});

describe('outline numbers saved with a decimal comma', () => {
  const rows = ['WBS;Task;Days;After', '1;Base;;', '1,1;Dig;2;', '1,2;Pour;1;1,1', '2;Roof;3;1,2'];

  test('nest their rows', () => {
    expect(phaseNamesOf(previewOf(rows).project)).toEqual(['Base', 'Base', null]);
  });

  test('name one predecessor each', () => {
    expect(dependenciesIn(previewOf(rows).project)).toEqual(['Dig>Pour', 'Pour>Roof']);
  });
});

test.each([
  ['sprints', ['1', '1', '2', '2', '3']],
  ['a few hours', ['', '', '', '2', '1']],
])('%s are not predecessors', (_, cells) => {
  const rows = cells.map((cell, row) => `Job ${row},2,${cell}`);

  expect(previewOf(['Task,Days,Altro', ...rows]).project.dependencies).toEqual([]);
});

test('a row whose dates lie around those that name it is their parent', () => {
  const { project } = previewOf([
    'Nimi,Alku,Loppu,Ylätaso',
    'Base,2027-05-03,2027-05-09,',
    'Dig,2027-05-03,2027-05-04,Base',
  ]);

  expect(phaseNamesOf(project)).toEqual(['Base']);
});

describe('rooms beside jobs', () => {
  const rows = [
    'Room,Job,From,To',
    ...['Kitchen,Strip', 'Kitchen,Tile', 'Hall,Paint'].map((row) => `${row},2027-05-03,2027-05-04`),
  ];

  test('the jobs are the tasks', () => {
    expect(namesIn(rows)).toEqual(['Strip', 'Tile', 'Paint']);
  });

  test('the jobs are the tasks even when there are more rooms than kinds of job', () => {
    const jobs = ['Kitchen', 'Hall', 'Bath'].flatMap((room) => [
      `${room},Strip,1`,
      `${room},Paint,2`,
    ]);

    expect(namesIn(['Room,Job,Days', ...jobs]).slice(0, 3)).toEqual(['Strip', 'Paint', 'Strip']);
  });

  test('the rooms are the phases', () => {
    expect(phaseNamesOf(previewOf(rows).project)).toEqual(['Kitchen', 'Kitchen', 'Hall']);
  });
});

test.each(['Jo, Al', 'Jo & Al', 'Jo/Al', 'Jo and Al', 'Jo[50%];Al;jo'])(
  '%s are two people',
  (cell) => {
    expect(previewOf(['Task\tDays\tOwner', `Dig\t1\t${cell}`]).project.tasks[0].people).toEqual([
      'Jo',
      'Al',
    ]);
  },
);

test('names that recur in lists are people under any header', () => {
  const { project } = previewOf(['Vorgang;Dauer;Wer', 'Dig;1;Jo', 'Pour;3;Jo, Al']);

  expect(project.tasks[1].people).toEqual(['Jo', 'Al']);
});

test('every filled column that is not read is named', () => {
  const { sheet } = previewOf(['Task,Days,Cost,Spare,', 'Dig,1,£40,,x']);

  expect(sheet?.unreadColumns.map(({ header }) => header)).toEqual(['Cost', 'Column 5']);
});

describe('rows', () => {
  const rows = [
    'Task,Start,End,Cost,After',
    'Dig,2027-05-03,2027-05-04,£600,',
    'Pour,2027-05-05,2027-05-06,£1000,Dig',
    'Total cost,,,"£1,600",',
  ];

  test('a total is left out', () => {
    expect(namesIn(rows)).toEqual(['Dig', 'Pour']);
  });

  test('a last row that adds up the costs is a total in any language', () => {
    expect(namesIn([...rows.slice(0, -1), 'Yhteensä,,,"£1,600",'])).toEqual(['Dig', 'Pour']);
  });

  test('a last row with a cost of its own is a task', () => {
    expect(namesIn([...rows.slice(0, -1), 'Skip hire,,,£200,'])).toContain('Skip hire');
  });

  test('nothing is said about one that is switched off', () => {
    expect(
      previewOf([...rows.slice(0, -1), 'Cure,soon,,,'], { rows: { 4: false } }).notes.filter(
        ({ row }) => row === 4,
      ),
    ).toEqual([]);
  });

  test('any can be switched off or on', () => {
    expect(namesIn(rows, { rows: { 2: false, 4: true } })).toEqual(['Pour', 'Total cost']);
  });

  test('a dependency on one that is switched off is reported', () => {
    expect(previewOf(rows, { rows: { 2: false } }).notes[0].message).toMatch(
      'that row is left out',
    );
  });

  test('with all switched off there is nothing to add', () => {
    expect(previewOf(rows, { rows: { 2: false, 3: false } }).problem).toMatch(
      'Every row is left out',
    );
  });
});

test.each(['R&D', 'Smith, J.'])('%s is one person', (cell) => {
  expect(previewOf(['Task\tDays\tOwner', `Dig\t1\t${cell}`]).project.tasks[0].people).toEqual([
    cell,
  ]);
});

test('the numbers beside undated dependencies are durations under any header', () => {
  const { project } = previewOf(['Tehtävä,Kesto,Edeltäjä', 'Dig,3,', 'Pour,2,Dig']);

  expect(scheduleOf(project)).toEqual(['Dig 2027-05-03 2027-05-05', 'Pour 2027-05-06 2027-05-07']);
});

test('a column of notes and dependencies is kept as notes', () => {
  const { project } = previewOf(['Task,Days,Notes / Dependencies', 'Dig,3,Needs dry weather']);

  expect(project.tasks[0].notes).toBe('Needs dry weather');
});

describe('a legend under the table', () => {
  const rows = ['Task,Start,End,Stand', 'Dig,2027-05-03,2027-05-04,Offen', '', 'Offen', 'Fertig'];

  test('is left out', () => {
    expect(namesIn(rows)).toEqual(['Dig']);
  });

  test('gives no phases to the rows that use its words', () => {
    expect(previewOf(rows).project.phases).toEqual([]);
  });
});

test('of two columns headed Task, the one that tells the rows apart has the names', () => {
  expect(namesIn(['Task,Task,Days', 'Dig,Dig pond,1', 'Dig,Dig drain,2'])).toEqual([
    'Dig pond',
    'Dig drain',
  ]);
});

test('words under the label of a timeline’s dates are names', () => {
  expect(namesIn(['Start date:,Wk 1,Wk 2,Wk 3,Wk 4', 'Dig,x', 'Pour,,x'])).toEqual(['Dig', 'Pour']);
});
