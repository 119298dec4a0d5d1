import * as fc from 'fast-check';
import ICAL from 'ical.js';

import { writeCalendarFile } from '@/formats/export/calendarFile';
import { applyEdit } from '@/planning/applyEdit';
import { shiftTasks } from '@/planning/edits/shift';
import { stepOf } from '@/planning/undo/history';
import { revert } from '@/planning/undo/revert';
import { projectWith } from '@/test/formats/export/plans';
import { NOW, aContext, aLink, aPhase, aProject, aTask, anOutline } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

/** Through bytes, where a character that was cut in two would show. */
function calendarOf(project: Project, now = NOW) {
  return ICAL.Component.fromString(Buffer.from(writeCalendarFile(project, now)).toString());
}

function eventsOf(project: Project, now = NOW) {
  return calendarOf(project, now)
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
}

function projectSaying(text: string) {
  const task = aTask({ id: 'a1', name: text, notes: text, phaseId: text });
  return aProject({ name: text, outline: [aPhase(text), task] });
}

const anyText = fc.string({
  unit: fc.constantFrom('a', 'a long run of plain letters', ' ', ...'\n\\;,:"é基🧱', 'END:VEVENT'),
  minLength: 1,
  size: 'medium',
});

test('has an event for each task, in the order of the outline', () => {
  const events = eventsOf(aProject({ outline: anOutline('Build(Roof(A) B) C') }));

  expect(events.map(({ summary }) => summary)).toEqual(['A', 'B', 'C']);
});

test('ends an all-day event on the day after the task', () => {
  const [{ startDate, endDate }] = eventsOf(
    projectWith({ start: '2027-09-01', end: '2027-09-15' }),
  );

  expect([startDate, endDate].map(String)).toEqual(['2027-09-01', '2027-09-16']);
});

test('gives a task the same id each time', () => {
  expect(eventsOf(projectWith({ id: 'a1' }))[0].uid).toBe('a1@spanwise');
});

test('keeps any name, notes and phase as text', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const [{ summary, description, component }] = eventsOf(projectSaying(text));
      const phases = component.getFirstProperty('categories')!.getValues();
      expect([summary, description, ...phases]).toEqual([text, text, text]);
    }),
    { seed: 1 },
  );
});

test('keeps the project’s name as text', () => {
  expect(writeCalendarFile(projectSaying('a;b,c\nEND:VEVENT'), NOW)).toContain(
    '\r\nX-WR-CALNAME:a\\;b\\,c\\nEND:VEVENT\r\n',
  );
});

test('has no line of more than 75 bytes', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const lines = writeCalendarFile(projectSaying(text), NOW).split('\r\n');
      expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { seed: 1, examples: [['🧱'.repeat(60)], ['a'.repeat(200)]] },
  );
});

describe('the sequence number', () => {
  const MINUTE = 60_000;
  const before = aProject({
    tasks: [aTask({ name: 'Dig' }), aTask({ name: 'Pour', start: '2027-05-04' })],
    dependencies: [aLink('Dig', 'Pour')],
  });
  const context = aContext(before);
  const move = applyEdit(
    before,
    shiftTasks(({ id }) => id === 'Dig', 2),
    context,
  );
  const undone = revert(move.project, stepOf(before, move, true), context).project;

  test.each([
    ['a task was moved', before, move.project, 0],
    ['a task was pushed', before, move.project, 1],
    ['a move was undone', move.project, undone, 0],
  ])('is higher after %s', (_, earlier, later, place) => {
    const first = eventsOf(earlier, NOW)[place];
    const second = eventsOf(later, NOW + MINUTE)[place];

    expect(String(second.startDate)).not.toBe(String(first.startDate));
    expect(second.sequence).toBeGreaterThan(first.sequence);
  });
});
