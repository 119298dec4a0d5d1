import { readFileSync } from 'node:fs';

import { NewerFormatError, readEnvelope } from '@/formats/envelope/read';
import { PlanError } from '@/planning/planError';
import { asImported } from '@/test/formats/envelope/arbitraryProject';
import { datesOf, day, outlineText } from '@/test/support/builders';

const task = (id: string, fields = {}) => ({
  id,
  name: id,
  start: '2027-05-03',
  end: '2027-05-05',
  ...fields,
});
const link = (fromTaskId: string, toTaskId: string, fields = {}) => ({
  fromTaskId,
  toTaskId,
  ...fields,
});
const settings = (fields: object) => ({ project: { name: 'Kitchen', ...fields } });

function read(fields: object) {
  const usual = { formatVersion: 1, project: { name: 'Kitchen' }, tasks: [task('A'), task('B')] };
  return readEnvelope(JSON.stringify({ ...usual, ...fields }));
}

describe('reading', () => {
  test('the example in the docs opens with nothing left out', () => {
    const [, example] = /```json\n([^`]+)```/.exec(readFileSync('docs/formats.md', 'utf8'))!;

    const { project, notes } = readEnvelope(example);

    expect(datesOf(project, 'Tiling')).toEqual(['2027-05-03', '2027-05-05']);
    expect(notes).toEqual([]);
  });

  test('phases that stand inside each other are opened out, with a note', () => {
    const phases = [
      { id: 'P', name: 'P', phaseId: 'Q' },
      { id: 'Q', name: 'Q', phaseId: 'P' },
    ];

    const { project, notes } = read({
      formatVersion: 2,
      phases,
      tasks: [task('A', { phaseId: 'P' })],
    });

    expect(outlineText(project)).toBe('Q(P(A))');
    expect(notes).toEqual(['Moved the phase "Q" to the top level: it stood inside itself.']);
  });

  test('Drive ids and sync state in a file are dropped', () => {
    const { project } = read(settings({ driveFileId: 'abc', syncState: 'synced' }));

    expect(project.drive).toBeNull();
  });

  test('a task marked deleted is left out', () => {
    const { project } = read({ tasks: [task('A'), task('B', { deleted: true })] });

    expect(project.tasks).toMatchObject([{ id: 'A' }]);
  });

  test('tasks are put in their written order', () => {
    const { project } = read({ tasks: [task('A', { order: 2 }), task('B', { order: 1 })] });

    expect(project.tasks).toMatchObject([{ id: 'B' }, { id: 'A' }]);
  });

  test.each(['2027-05-03T10:00:00+02:00', '2027-05-03T10:00:00+0200', '2027-05-03 08:00:00Z'])(
    'a project is as new as a task updated at %s',
    (updatedAt) => {
      const { project } = read({ tasks: [task('A', { updatedAt })] });

      expect(project.updatedAt).toBe(Date.UTC(2027, 4, 3, 8));
    },
  );

  test('__proto__ is an id like any other', () => {
    const spans = [{ taskId: '__proto__', start: '2027-05-01', end: '2027-05-01' }];
    const { project } = read({
      tasks: [task('__proto__'), task('constructor')],
      dependencies: [link('__proto__', 'constructor')],
      baseline: { savedOn: '2027-05-01', spans },
    });

    const { tasks, dependencies, baselines } = asImported(project);

    expect(dependencies).toMatchObject([link(tasks[0].id, tasks[1].id)]);
    expect(baselines[0].spans[tasks[0].id].start).toBe(day('2027-05-01'));
  });

  test('an id need be unique only within its list', () => {
    const { project } = read({ checklist: [{ id: 'A', taskId: 'A', text: 'Buy grout' }] });

    expect(project.checklist).toMatchObject([{ id: 'A', taskId: 'A' }]);
  });

  test('a three-digit colour is written out', () => {
    expect(read({ tasks: [task('A', { colour: '#f80' })] }).project.tasks[0].colour).toBe(
      '#ff8800',
    );
  });

  test('a successor that starts too early keeps its dates', () => {
    const { project } = read({ dependencies: [link('A', 'B')] });

    expect(datesOf(project, 'B')).toEqual(['2027-05-03', '2027-05-05']);
  });
});

describe('repairs', () => {
  test('of the loop A>B>C>A the tasks import, and one link is left out and named', () => {
    const { project, notes } = read({
      tasks: [task('A'), task('B'), task('C')],
      dependencies: [link('A', 'B'), link('B', 'C'), link('C', 'A')],
    });

    expect(project.tasks).toHaveLength(3);
    expect(project.dependencies).toMatchObject([link('A', 'B'), link('B', 'C')]);
    expect(notes).toEqual(['Left out the dependency from "C" to "A": it would create a loop.']);
  });

  test.each([
    ['Left out the dependency from "A" to "A": it would create a loop.', link('A', 'A')],
    ['Left out a repeated dependency from "A" to "B".', link('A', 'B')],
    ['Left out a dependency from a missing task to "B".', link('Z', 'B')],
  ])('%s', (note, extra) => {
    const { project, notes } = read({ dependencies: [link('A', 'B'), extra] });

    expect(project.dependencies).toMatchObject([link('A', 'B')]);
    expect(notes).toEqual([note]);
  });

  test('a checklist item without its task is left out and named', () => {
    const { project, notes } = read({ checklist: [{ taskId: 'Z', text: 'Buy grout' }] });

    expect(project.checklist).toEqual([]);
    expect(notes).toEqual(['Left out the checklist item "Buy grout": its task is missing.']);
  });

  test.each([
    { done: true, progress: 40 },
    { done: false, progress: 100 },
  ])('a task written as %j is finished', (fields) => {
    const { project } = read({ tasks: [task('A', fields)] });

    expect(project.tasks[0]).toMatchObject({ done: true, progress: 100 });
  });

  test('a checklist decides the progress of its task', () => {
    const { project, notes } = read({
      tasks: [task('A', { done: true })],
      checklist: [true, false].map((checked) => ({ taskId: 'A', text: 'Step', checked })),
    });

    expect(project.tasks[0]).toMatchObject({ done: false, progress: 50 });
    expect(notes).toEqual(['Set "A" to 50% to match its checklist.']);
  });
});

describe('refusals', () => {
  test.each([
    ['Task "A": start must be a real date, written like 2027-05-31.', { start: '2027-02-30' }],
    ['Task "A": start must be in the years 1900 to 2200.', { start: '1899-12-31' }],
    ['Task "A": end must be in the years 1900 to 2200.', { end: '2201-01-01' }],
    ['Task "A": end is missing.', { end: undefined }],
    ['Task "A": end must not be before start.', { end: '2027-05-02' }],
    ['Task "A": end must be the same as start for a milestone.', { isMilestone: true }],
    ['Task "A": progress must be a whole number from 0 to 100.', { progress: 101 }],
    ['Task "A": colour must be written like #3B82F6.', { colour: '"><script>' }],
    ['Task "A": notes must have at most 2000 characters.', { notes: 'n'.repeat(2001) }],
    ['Task "A": order must be a number.', { order: 'first' }],
    ['Task 1: name must not be empty.', { name: ' ' }],
    ['Task 1: name must be text.', { name: 7 }],
    ['Task "A": id must be text.', { id: 7 }],
    ['Task "A": id must not be empty.', { id: '' }],
    ['Task "A": done must be true or false.', { done: 'yes' }],
    ['Task "A": people must be a list.', { people: 'Jo' }],
    ['Task "A": people must be text.', { people: ['Jo', 7] }],
    [
      'Task "A": progressBeforeDone must be a whole number from 0 to 99.',
      { progressBeforeDone: 0.5 },
    ],
  ])('%s', (message, fields) => {
    expect(() => read({ tasks: [task('A', fields)] })).toThrow(new PlanError(message));
  });

  test.each([
    ['Task "Again": id is used twice.', { tasks: [task('A'), task('A', { name: 'Again' })] }],
    ['Task 2 must be a set of fields.', { tasks: [task('A'), null] }],
    ['The plan\'s "tasks" field is missing.', { tasks: undefined }],
    ['This is not a Spanwise plan.', { formatVersion: undefined }],
    [
      'Dependency 1 of "B": type must be finish-to-start.',
      { dependencies: [link('A', 'B', { type: 'start-to-start' })] },
    ],
    [
      "The project's createdAt must be written like 2027-05-31T09:00:00Z.",
      settings({ createdAt: '2027-13-01T09:00Z' }),
    ],
    [
      "The project's weekendDays must leave at least one working day in the week.",
      settings({ weekendDays: [0, 1, 2, 3, 4, 5, 6] }),
    ],
  ])('%s', (message, fields) => {
    expect(() => read(fields)).toThrow(new PlanError(message));
  });

  test.each(['../a.jpg', '..', '/a.jpg', 'a/b.jpg', 'a\\b.jpg', 'a%2Fb', 'file:a', ''])(
    'an image cannot be named "%s"',
    (fileName) => {
      const image = {
        taskId: 'A',
        fileName,
        width: 1,
        height: 1,
        createdAt: '2027-05-03T08:00:00Z',
      };

      expect(() => read({ images: [image] })).toThrow('fileName must be a plain file name');
    },
  );

  test.each(['', 'null', '[]', '7', '{"formatVersion":1,"proj'])('"%s" is not a plan', (text) => {
    expect(() => readEnvelope(text)).toThrow(PlanError);
  });

  test('a newer format is told apart from damage, whatever its shape', () => {
    expect(() => readEnvelope('{"formatVersion":3}')).toThrow(NewerFormatError);
  });

  test('more than 20,000 tasks are refused before any is checked', () => {
    expect(() => read({ tasks: Array(20_001).fill({}) })).toThrow('up to 20,000 tasks');
  });

  test('more than 25 MB is refused before it is parsed', () => {
    expect(() => readEnvelope('x'.repeat(25 * 2 ** 20 + 1))).toThrow('up to 25 MB');
  });
});
