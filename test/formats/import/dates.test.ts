import { previewOf, scheduleOf } from '@/test/formats/import/previews';
import { datesOf, day } from '@/test/support/builders';

const datesIn = (cell: string) =>
  datesOf(previewOf(['Task\tStart', `Dig\t${cell}`]).project, 'Dig');

test.each([
  '2027-05-14',
  '2027/5/14',
  '20270514',
  '14.05.2027',
  '5/14/27',
  '14/May/27 12:00 AM',
  'May 14, 2027',
  'Friday 14th May 2027',
  '14 de mayo de 2027',
  '14. Mai 2027',
  '2027年5月14日(金)',
  '2027-05-14T23:30:00-08:00',
  '46521',
])('%s is 14 May 2027', (cell) => {
  expect(datesIn(cell)).toEqual(['2027-05-14', '2027-05-14']);
});

test.each([
  'May 3, 2027 → May 14, 2027',
  '3–14 May 2027',
  'May 3-14, 2027',
  '3/5 - 14/5/2027',
  '2027-05-03 to 2027-05-14',
  '03.05.2027-14.05.2027',
])('%s is a range', (cell) => {
  expect(datesIn(cell)).toEqual(['2027-05-03', '2027-05-14']);
});

test('a range over New Year starts in the year before its end', () => {
  expect(datesIn('20 Dec - 14 Jan 2028')).toEqual(['2027-12-20', '2028-01-14']);
});

describe('beside a date that does not exist', () => {
  const rows = ['Design,03/05/2027,14/05/2027', 'Build,31/02/2027,20/05/2027'];

  test('the other dates settle the order and stay as written', () => {
    expect(scheduleOf(previewOf(rows).project)).toEqual([
      'Design 2027-05-03 2027-05-14',
      'Build 2027-05-20 2027-05-20',
    ]);
  });

  test('its row is reported', () => {
    expect(previewOf(rows).notes).toContainEqual({
      row: 2,
      kind: 'unreadable',
      message: '“Build” has “31/02/2027”, which is not a date.',
    });
  });
});

describe('dates that fit both orders', () => {
  const rows = ['Task,Start,End', 'Dig,03/05/2027,04/06/2027'];

  test('hold the import until the user answers', () => {
    expect(previewOf(rows).problem).toMatch(
      'Does “03/05/2027” in row 2 begin with the day or the month?',
    );
  });

  test('follow the answer', () => {
    const { project, problem } = previewOf(rows, { dateOrder: 'monthFirst' });

    expect(problem).toBeNull();
    expect(scheduleOf(project)).toEqual(['Dig 2027-03-05 2027-04-06']);
  });

  test('keep their question, so that the answer can be changed', () => {
    expect(previewOf(rows, { dateOrder: 'monthFirst' }).sheet?.dateQuestion?.options).toEqual([
      { order: 'dayFirst', day: day('2027-05-03') },
      { order: 'monthFirst', day: day('2027-03-05') },
    ]);
  });
});

test('a sheet that mixes both orders is asked about', () => {
  const { problem } = previewOf([
    'Dig,14/05/2027',
    'Pour,15/05/2027',
    'Cure,05/20/2027',
    'Frame,06/07/2027',
  ]);

  expect(problem).toMatch('Does “06/07/2027”');
});

test.each([
  ['runs backwards', '12/02/2027'],
  ['does not exist', '03/13/2027'],
])('one date that %s does not decide the order', (_, typo) => {
  const { problem } = previewOf([
    'Task,Start,End',
    'Strip,01/03/2027,03/03/2027',
    'Wire,04/03/2027,09/03/2027',
    `Skim,10/03/2027,${typo}`,
  ]);

  expect(problem).toMatch('begin with the day or the month?');
});

describe('thirty rows that are month first, and one typo', () => {
  const rows = ['Task,Start', ...Array(30).fill('Dig,05/20/2027'), 'Pour,21/05/2027'];

  test('are read month first, with the typo named', () => {
    const { problem, notes } = previewOf(rows);

    expect(problem).toBeNull();
    expect(notes.filter(({ kind }) => kind === 'unreadable')).toMatchObject([{ row: 32 }]);
  });

  test('can still be read day first', () => {
    expect(datesOf(previewOf(rows, { dateOrder: 'dayFirst' }).project, 'Pour')[0]).toBe(
      '2027-05-21',
    );
  });
});

test('dates without a year begin in the chosen one and run over New Year', () => {
  const { project, problem } = previewOf(
    ['Task,Start,End', 'Dig,20-Dec,4-Jan', 'Pour,5-Jan,9-Jan'],
    { year: 2028 },
  );

  expect(problem).toBeNull();
  expect(scheduleOf(project)).toEqual(['Dig 2028-12-20 2029-01-04', 'Pour 2029-01-05 2029-01-09']);
});

test('a date without a year takes that of the date above', () => {
  expect(
    datesOf(previewOf(['Task,Start', 'Dig,17/05/2029', 'Pour,18/05']).project, 'Pour')[0],
  ).toBe('2029-05-18');
});

test('the user can say what bare durations count', () => {
  const { project } = previewOf(['Task,Duration', 'Dig,2'], { durationUnit: 'week' });

  expect(scheduleOf(project)).toEqual(['Dig 2027-05-03 2027-05-16']);
});

test('a weekday settles a date that begins with its year', () => {
  expect(datesIn('Mon 27-05-03')).toEqual(['2027-05-03', '2027-05-03']);
});

test('dates that are likelier to begin with the year are asked about', () => {
  expect(previewOf(['Dig,27-05-03,27-05-14']).problem).toMatch('or the year?');
});

test('no year is invented', () => {
  expect(previewOf(['Task,Date', 'Dig,22/3 - 23/3']).problem).toMatch('The dates have no year');
});

test('an end before its start is reported', () => {
  expect(previewOf(['Task,Start,End', 'Dig,2027-05-14,2027-05-03']).notes).toMatchObject([
    { row: 2, kind: 'unreadable' },
  ]);
});

test.each([
  ['Start,Duration', '2027-05-06,4', 'Dig 2027-05-06 2027-05-09'],
  ['Start,Working days', '2027-05-06,4', 'Dig 2027-05-06 2027-05-11'],
  ['Start,Duration', '2027-05-06,2 wks', 'Dig 2027-05-06 2027-05-19'],
  ['Start,Duration (hours)', '2027-05-06,12', 'Dig 2027-05-06 2027-05-07'],
  ['Start,Dauer in Monaten', '2027-05-06,3', 'Dig 2027-05-06 2027-08-05'],
  ['Start,Duration (years)', '2027-05-06,2', 'Dig 2027-05-06 2029-05-05'],
  ['Due,Duration', '2027-05-06,4', 'Dig 2027-05-03 2027-05-06'],
  ['Due', '2027-05-06', 'Dig 2027-05-06 2027-05-06'],
])('%s of %s gives %s', (headers, cells, expected) => {
  expect(scheduleOf(previewOf([`Task,${headers}`, `Dig,${cells}`]).project)).toEqual([expected]);
});

test('durations that skip weekends turn working days on', () => {
  const { project } = previewOf(['Task,Start,End,Days', 'Dig,2027-05-03,2027-05-14,10']);

  expect(project.settings).toMatchObject({ workingDaysOnly: true, weekendDays: [0, 6] });
});

test.each([
  ['Dig,,2', true],
  ['Dig,2027-06-01,2', false],
])('the row %s uses the start date: %s', (row, usesStart) => {
  expect(previewOf(['Task,Start,Days', row]).start !== null).toBe(usesStart);
});

test('an undated row among dated ones begins with the plan', () => {
  const { project } = previewOf(['Task,Start,Days', 'Dig,2029-06-04,2', 'Pour,,2']);

  expect(datesOf(project, 'Pour')).toEqual(['2029-06-04', '2029-06-05']);
});

test('a date may follow a weekday in any language', () => {
  const { project } = previewOf(['Задача;Начало', 'Монтаж;Пт 21.05.2027']);

  expect(scheduleOf(project)).toEqual(['Монтаж 2027-05-21 2027-05-21']);
});

test('durations under a header with an unknown unit are said to be read as days', () => {
  expect(previewOf(['Task,Duration (sprints)', 'Dig,2']).notes[0].message).toMatch('read as days');
});

test('0 is no milestone where durations are the end less the start', () => {
  const { project } = previewOf([
    'Task,Start,End,Days',
    'Dig,2027-05-03,2027-05-09,6',
    'Pour,2027-05-10,2027-05-10,0',
  ]);

  expect(project.tasks[1].isMilestone).toBe(false);
});

test.each(['14 Mayıs 2027', '14 мая 2027 г.', '14. maj 2027', '14-maj-27', '١٤/٠٥/٢٠٢٧'])(
  '%s is a date under a header in any language',
  (date) => {
    expect(scheduleOf(previewOf(['Mitä;Milloin', `Dig;${date}`]).project)).toEqual([
      'Dig 2027-05-14 2027-05-14',
    ]);
  },
);

test('months without a day run from the first day to the last', () => {
  const { project } = previewOf(['Task,Start,End', 'Dig,Nov 2027,February 2028']);

  expect(scheduleOf(project)).toEqual(['Dig 2027-11-01 2028-02-29']);
});

describe('quarters', () => {
  test.each([
    ['Q4 2027', '2027-10-01 2027-12-31'],
    ['2027 Q4', '2027-10-01 2027-12-31'],
    ['q1/2028', '2028-01-01 2028-03-31'],
    ['2027-Q2', '2027-04-01 2027-06-30'],
    ['2027Q3', '2027-07-01 2027-09-30'],
  ])('%s runs from its first day to its last', (quarter, dates) => {
    const { project } = previewOf(['Task,Start,End', `Dig,${quarter},${quarter}`]);

    expect(scheduleOf(project)).toEqual([`Dig ${dates}`]);
  });

  test('are found under headers in another language', () => {
    const { project } = previewOf(['Aufgabe;Anfang;Schluss', 'Graben;Q4 2027;Q1 2028']);

    expect(scheduleOf(project)).toEqual(['Graben 2027-10-01 2028-03-31']);
  });

  test('beside exact dates are not taken for the end', () => {
    const { project } = previewOf(['Task,Start,Days,Quarter', 'Dig,2027-05-03,2,Q2 2027']);

    expect(scheduleOf(project)).toEqual(['Dig 2027-05-03 2027-05-04']);
  });

  test.each(['Q5 2027', 'Q1 FY2028'])('%s is named as no date', (text) => {
    const { notes } = previewOf(['Task,Start,End', `Dig,Q4 2027,${text}`]);

    expect(notes[0].message).toBe(`“Dig” has “${text}”, which is not a date.`);
  });
});

test('a duration of countless years is refused with its row', () => {
  expect(previewOf(['Task,Start,Duration', 'Dig,2027-05-03,999999 years']).problem).toMatch(
    'in row 2',
  );
});
