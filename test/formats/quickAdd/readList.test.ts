import { readList } from '@/formats/quickAdd/readList';
import type { ListedTask } from '@/planning/creating/listedPlan';
import { isoFromDay } from '@/planning/dates/days';
import { day } from '@/test/support/builders';
import { createDateText } from '@/utils/dateText';

const read = (list: string, locale = 'en-GB') =>
  readList(list, {
    dates: createDateText(locale),
    today: day('2027-05-03'),
    knownPeople: ['The tiler'],
  }) as ListedTask[];

const namesIn = (list: string) => read(list).map(({ name }) => name);

function nameAndDates(line: string, locale?: string) {
  const [{ name, start, end }] = read(line, locale);
  return [name, ...[start, end].map((each) => (each === undefined ? null : isoFromDay(each)))];
}

test.each([
  ['Pipes 3d', 3, 'd'],
  ['Pipes 2w', 2, 'w'],
  ['Pipes 3m', 3, 'm'],
  ['Pipes (3 days)', 3, 'd'],
  ['Pipes - 1 week', 1, 'w'],
  ['Pipes: 18 months', 18, 'm'],
  ['Pipes for 2 weeks', 2, 'w'],
  ['Pipes\t3d', 3, 'd'],
  ['Pipes 2 wks', 2, 'w'],
  ['Pipes (3 Days)', 3, 'd'],
  ['Pipes ~3d', 3, 'd'],
  ['Pipes, 3 days.', 3, 'd'],
  ['**Pipes** – 3 days', 3, 'd'],
])('"%s" has a length', (line, count, unit) => {
  expect(read(line)).toMatchObject([{ name: 'Pipes', durations: [{ count, unit }] }]);
});

test.each(['1w 2d', '1w2d', '(1w 2d)', '1w + 2d', '1 week, 2 days', 'for 1 week and 2 days'])(
  '"%s" is one length',
  (length) => {
    const durations = [
      { count: 1, unit: 'w' },
      { count: 2, unit: 'd' },
    ];

    expect(read(`Dig ${length}`)).toMatchObject([{ name: 'Dig', durations }]);
  },
);

test.each([
  ['Skirting 25m 2d', 'Skirting 25m'],
  ['Cable 3m (2d)', 'Cable 3m'],
  ['Cable 3m\t2d', 'Cable 3m'],
  ['Cable 3m for 2 days', 'Cable 3m'],
  ['Room 12 2d', 'Room 12'],
])('"%s" keeps a size or a number in its name', (line, name) => {
  expect(read(line)).toMatchObject([{ name, durations: [{ count: 2, unit: 'd' }] }]);
});

test('a length of 0 is a milestone', () => {
  expect(read('Sign-off 0d')).toMatchObject([{ name: 'Sign-off', isMilestone: true }]);
});

test.each([
  'Buy 3m of cable',
  '3D render',
  'Render in 3D',
  'Call May',
  'Fit 2/3 doors',
  'Coat 2/3',
  'Support 24/7',
  'Skirting 25m',
  'Cable 3 m',
  'Cable 1.5m',
  'Cable 3m 2d',
  'Dig 2d 3d',
  'Dig 2 to 3 days',
  'Dig 3d or 1w',
  'Build 1 year 2 months',
  'Bulbs 60W',
  'Release 2.5',
  'Release 1.2.27',
  'Chapters 3-7',
  'Order set 2',
  'Clear out 3',
  'Room 12',
  'Budget May 2027',
  'Paint 31 Jun',
  'Meet at 10:30',
  '2 coats of paint',
  '1.5 hours of ironing',
  '-5 degrees test',
  '3d',
  '18 Jun',
  '4 July fireworks',
  '1/2: sand the floor',
  '#3 screws',
])('"%s" is all name', (line) => {
  expect(read(line)).toEqual([{ kind: 'task', name: line, people: [], lineNumber: 1, indent: 0 }]);
});

test.each([
  ['en-GB', '18 Jun'],
  ['en-GB', 'on Friday 18th of June'],
  ['en-GB', '18/6'],
  ['en-GB', '18/06/27'],
  ['en-GB', '2027-06-18'],
  ['en-US', 'June 18, 2027'],
  ['en-US', '6/18'],
  ['de-DE', '18.6.'],
  ['de-DE', '18.06.27'],
  ['de-DE', '18. Juni'],
  ['fr-FR', '18 juin'],
  ['es-ES', '18 de junio'],
  ['pl-PL', '18 czerwca'],
  ['ru-RU', '18 июня'],
  ['ja-JP', '6月18日'],
  ['ja-JP', '6/18'],
])('in %s, "%s" is 18 June', (locale, date) => {
  expect(nameAndDates(`Paint ${date}`, locale)).toEqual(['Paint', '2027-06-18', null]);
});

test.each([
  ['en-GB', '2027-07-06'],
  ['en-US', '2027-06-07'],
])('the locale %s decides what 06/07 is', (locale, date) => {
  expect(nameAndDates('Paint 06/07', locale)).toEqual(['Paint', date, null]);
});

test.each(['3-7 Jun', '3 Jun – 7 Jun', 'Jun 3-7', 'from Thu 3 Jun to Mon 7 Jun 2027', '3/6-7/6'])(
  '"%s" is a range',
  (range) => {
    expect(nameAndDates(`Paint ${range}`)).toEqual(['Paint', '2027-06-03', '2027-06-07']);
  },
);

test('a range may cross into the next year', () => {
  expect(nameAndDates('Rest 28 Dec - 5 Jan')).toEqual(['Rest', '2027-12-28', '2028-01-05']);
});

test('a start and an end pasted from a spreadsheet are a range', () => {
  expect(nameAndDates('Paint\t3/6/2027\t7/6/2027')).toEqual(['Paint', '2027-06-03', '2027-06-07']);
});

test.each(['18 Jun: Paint', 'Fri 18 June – Paint', '- 18/6 - Paint', '18/06/2027\tPaint'])(
  '"%s" begins with its date',
  (line) => {
    expect(nameAndDates(line)).toEqual(['Paint', '2027-06-18', null]);
  },
);

test('a line may begin with a range', () => {
  expect(nameAndDates('3 Jun - 7 Jun - Paint')).toEqual(['Paint', '2027-06-03', '2027-06-07']);
});

test('a German day before its month is not dropped as numbering', () => {
  expect(nameAndDates('18. Juni: Malen', 'de-DE')).toEqual(['Malen', '2027-06-18', null]);
});

test('an English number before a month is numbering', () => {
  expect(nameAndDates('6. June: paint')).toEqual(['June: paint', null, null]);
});

test('two digits that make no fraction are a date', () => {
  expect(nameAndDates('Paint 6/3', 'en-US')).toEqual(['Paint', '2027-06-03', null]);
});

test('a date without a year may be in the recent past', () => {
  expect(nameAndDates('Paint 20 Apr')[1]).toBe('2027-04-20');
});

test('a date without a year that is long past is in the next year', () => {
  expect(nameAndDates('Paint 20 Jan')[1]).toBe('2028-01-20');
});

test('"by" makes a date the end', () => {
  expect(nameAndDates('Pay deposit by 18 Jun')).toEqual(['Pay deposit', null, '2027-06-18']);
});

test('"on" settles that two digits are a date', () => {
  expect(nameAndDates('Paint on 2/7')).toEqual(['Paint', '2027-07-02', null]);
});

test.each(['Room 12 May 27', 'Room 12 27/05', 'Room 12 - 27 May'])(
  '"%s" keeps the number in its name',
  (line) => {
    expect(nameAndDates(line)).toEqual(['Room 12', '2027-05-27', null]);
  },
);

test.each(['Call May 2d 18 Jun', 'Call May, 18 Jun, 2d'])('"%s" has both', (line) => {
  expect(read(line)).toMatchObject([
    { name: 'Call May', durations: [{ count: 2 }], start: day('2027-06-18') },
  ]);
});

test.each(['- ', '•\t', '* ', '1. ', '12) ', '1.2. ', 'a) ', '- [ ] ', '[x] ', '☐ ', '✔️ ', '・'])(
  'the marker "%s" is dropped',
  (marker) => {
    expect(namesIn(`${marker}Paint`)).toEqual(['Paint']);
  },
);

test('empty items and rules are dropped', () => {
  expect(namesIn('-\n2.\n- [ ]\n \n---\n:\r\nPaint')).toEqual(['Paint']);
});

test.each(['1. First fix:', 'First fix :', '**First fix:**', '## First fix', '### 1. First fix:'])(
  '"%s" is a phase',
  (line) => {
    expect(read(line)).toMatchObject([{ kind: 'phase', name: 'First fix' }]);
  },
);

test.each([
  ['Pipes 3d @plumber', ['plumber']],
  ['Pipes @Sam Smith, @Zoë 3d', ['Sam Smith', 'Zoë']],
  ['Pipes 3d @the TILER', ['The tiler']],
  ['Pipes 3d @Sam @sam', ['Sam']],
  ['Pipes 3d @May', ['May']],
])('"%s" has people', (line, people) => {
  expect(read(line)).toMatchObject([{ name: 'Pipes', durations: [{ count: 3 }], people }]);
});

test.each(['Ask @Sam about tiles', 'Mail sam@example.com', 'Meet @5pm', 'Meet @ home'])(
  '"%s" has no people',
  (line) => {
    expect(read(line)).toMatchObject([{ name: line, people: [] }]);
  },
);
