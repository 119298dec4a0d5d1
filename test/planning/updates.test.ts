import { shiftTasks } from '@/planning/edits/shift';
import {
  afterPicture,
  afterText,
  changesSince,
  needsTellingText,
  whoNeedsTelling,
} from '@/planning/updates/sent';
import { writeUpdate } from '@/planning/updates/text';
import { aPhase, aProject, aTask, day, edited } from '@/test/support/builders';
import { numberedTasks } from '@/test/support/drawings';
import { adding, changing, removing } from '@/test/support/sync/edits';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { createDateText } from '@/utils/dateText';

const today = day('2027-05-03');
const writeDay = createDateText('en-GB').short;

const KITCHEN = aProject({
  tasks: [
    aTask({ name: 'Pipes', people: ['Sam'], start: '2027-05-04', end: '2027-05-05', notes: 'Key' }),
    aTask({ name: 'Tiles', people: ['Ana'], start: '2027-06-01' }),
  ],
});
const TO_SAM = afterText(KITCHEN, 'Sam', today);
const TO_EVERYONE = afterText(KITCHEN, undefined, today);
const TO_ANA = afterText(KITCHEN, 'Ana', today);

const updateText = (...given: Parameters<typeof writeUpdate>) => writeUpdate(...given).text;
const withPipes = (fields: Partial<Task>) => edited(KITCHEN, changing('tasks', 'Pipes', fields));
const samsText = (project: Project) =>
  updateText(project, { person: 'Sam', last: TO_SAM, today, writeDay });

describe('the text', () => {
  test('a first update says what is coming, and who does it', () => {
    expect(updateText(KITCHEN, { today, writeDay }).split('\n')).toEqual([
      'Kitchen: update',
      'The plan ends 1 Jun.',
      '',
      'Coming up:',
      '• Pipes: 4 May – 5 May (Sam)',
      '• Tiles: 1 Jun (Ana)',
    ]);
  });

  test.each([
    [{ end: day('2027-05-07') }, 'Pipes now ends 7 May (was 5 May)'],
    [{ start: day('2027-05-05') }, 'Pipes is now 5 May (was 4 May – 5 May)'],
    [{ start: day('2027-05-06'), end: day('2027-05-07') }, 'Pipes now starts 6 May (was 4 May)'],
    [{ name: 'Drains' }, 'Pipes is now called Drains'],
    [{ done: true }, 'Pipes is done'],
  ])('%j is told as "%s"', (fields, line) => {
    expect(samsText(withPipes(fields))).toContain(`Changes since 3 May:\n• ${line}\n\n`);
  });

  test('a task given to another is told as it was sent', () => {
    const text = samsText(withPipes({ people: ['Ana'], name: 'Drains', end: day('2027-05-20') }));

    expect(text.split('\n\n').slice(1)).toEqual([
      'Changes since 3 May:\n• Pipes is no longer on your list (was 4 May – 5 May)',
      'Nothing is planned from now on.',
    ]);
  });

  test('a deleted task reads the same as one given to another', () => {
    expect(samsText(edited(KITCHEN, removing('tasks', 'Pipes')))).toBe(
      samsText(withPipes({ people: ['Ana'] })),
    );
  });

  test('a change beyond the period is still told', () => {
    const later = edited(KITCHEN, changing('tasks', 'Tiles', { end: day('2027-06-04') }));
    const period = { start: today, end: today + 6 };

    expect(updateText(later, { person: 'Ana', last: TO_ANA, period, today, writeDay })).toContain(
      'Tiles now ends 4 Jun',
    );
  });

  test('a task that has moved out of the period is given both its dates', () => {
    const later = withPipes({ start: day('2027-05-20'), end: day('2027-05-21') });
    const period = { start: today, end: today + 6 };

    expect(updateText(later, { person: 'Sam', last: TO_SAM, period, today, writeDay })).toContain(
      'Pipes is now 20 May – 21 May',
    );
  });

  test("everyone is told first that the plan's end has moved", () => {
    const later = withPipes({ end: day('2027-06-03') });

    expect(updateText(later, { last: TO_EVERYONE, today, writeDay }).split('\n')[1]).toBe(
      'The plan now ends 3 Jun (was 1 Jun).',
    );
  });

  test('an overdue task is not listed as coming up', () => {
    expect(updateText(KITCHEN, { today: day('2027-05-10'), writeDay })).toContain(
      'Overdue:\n• Pipes: was due 5 May (Sam)\n\nComing up:\n• Tiles',
    );
  });

  test('a task that shares its name is told apart by its phase', () => {
    const names = ['Flat 1', 'Flat 2'];
    const flats = aProject({
      phases: names.map((name) => aPhase(name)),
      tasks: names.map((phaseId) => aTask({ id: `Paint ${phaseId}`, name: 'Paint', phaseId })),
    });

    expect(updateText(flats, { today, writeDay })).toContain('• Paint (Flat 2): 3 May');
  });

  test('a long list ends with how many more there are', () => {
    expect(updateText(aProject({ tasks: numberedTasks(100) }), { today, writeDay })).toContain(
      '• Job 40: 3 May\nand 60 more',
    );
  });
});

describe('who needs telling', () => {
  test.each([
    [{ end: day('2027-05-07') }, ['Sam']],
    [{ people: ['Ana'] }, ['Ana', 'Sam']],
    [{ people: ['SAM'] }, []],
    [{ notes: 'Gate code', name: 'Drains' }, []],
    [{ done: true }, []],
  ])('after %j it is %j', (fields, people) => {
    expect(whoNeedsTelling([TO_SAM, TO_ANA], withPipes(fields))).toEqual(people);
  });

  test('after an update to everyone it is everyone, and each person whose dates moved', () => {
    const moved = withPipes({ end: day('2027-05-07') });

    expect(whoNeedsTelling([TO_EVERYONE], moved)).toStrictEqual([undefined, 'Sam']);
  });

  test('an update to everyone does not clear the mark of someone who gets their own', () => {
    const moved = withPipes({ end: day('2027-05-07') });

    expect(whoNeedsTelling([TO_SAM, afterText(moved, undefined, today)], moved)).toEqual(['Sam']);
  });

  test('changes that a text had no room for wait for the next', () => {
    const plan = aProject({ tasks: numberedTasks(42) });
    const moved = edited(
      plan,
      shiftTasks(() => true, 7),
    );
    const last = afterText(plan, undefined, today);

    const { leftOut } = writeUpdate(moved, { last, today, writeDay });
    const waiting = changesSince(afterText(moved, undefined, today, leftOut), moved);

    expect(waiting.map(({ after }) => after?.name)).toEqual(['Job 41', 'Job 42']);
  });

  test('a picture tells of a move that it shows', () => {
    const moved = withPipes({ end: day('2027-05-07') });

    expect(whoNeedsTelling([afterPicture(TO_SAM, [moved.tasks[0]], today)], moved)).toEqual([]);
  });

  test('a picture does not tell of a task that was taken away', () => {
    expect(whoNeedsTelling([afterPicture(TO_SAM, [], today)], withPipes({ people: [] }))).toEqual([
      'Sam',
    ]);
  });
});

describe('at 20,000 tasks', () => {
  const name = '基'.repeat(120);
  const huge = aProject({
    tasks: numberedTasks(20_000).map((task, index) => ({
      ...task,
      name,
      start: today + 1 + (index % 50),
      end: today + 60,
    })),
  });
  const sent = afterText(huge, undefined, today);

  test('what is remembered is under a megabyte', () => {
    expect(Buffer.byteLength(JSON.stringify(sent))).toBeLessThan(2 ** 20);
  });

  test('of the tasks that are not remembered, only one that was added is new', () => {
    const later = edited(huge, adding('tasks', aTask({ name: 'Survey' })));

    expect(changesSince(sent, later).map(({ after }) => after?.name)).toEqual(['Survey']);
  });
});

test('Everyone is not listed among the people who need telling', () => {
  expect(needsTellingText([undefined, 'Ana', 'Sam'])).toBe('Needs telling: Ana, Sam');
});
