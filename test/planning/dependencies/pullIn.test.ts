import { applyEdit } from '@/planning/applyEdit';
import { changeCalendar } from '@/planning/edits/calendarChange';
import { idsEndingSooner, pullIn, pullInSince } from '@/planning/edits/pullIn';
import { setDone } from '@/planning/edits/saveDraft';
import { updateTask } from '@/planning/edits/tasks';
import { mergeProjects } from '@/planning/merge/merge';
import { NOW, aContext, aLink, aProject, day, edited } from '@/test/support/builders';
import { datesIn, inMay, withGap } from '@/test/support/schedules';
import type { Task } from '@/types/records.types';

const TODAY = day('2027-05-03');
const afterA = pullIn(['A'], TODAY);

function aChain(...tasks: Task[]) {
  const dependencies = tasks.slice(1).map((task, index) => aLink(tasks[index].id, task.id));
  return aProject({ tasks, dependencies });
}

test('successors come forward as far as their other predecessors allow', () => {
  const plan = aProject({
    tasks: [inMay('A', 3, 4), inMay('B', 8, 10), inMay('C', 11, 12), inMay('D', 3, 8)],
    dependencies: [aLink('A', 'B'), aLink('B', 'C'), aLink('D', 'C')],
  });

  expect(datesIn(edited(plan, afterA))).toEqual(['A 3–4', 'B 5–7', 'C 9–10', 'D 3–8']);
});

test('the room before a later task survives', () => {
  const plan = aChain(inMay('A', 3, 4), inMay('B', 8, 10), inMay('C', 20, 21));

  expect(datesIn(edited(plan, afterA))).toEqual(['A 3–4', 'B 5–7', 'C 17–18']);
});

test('a successor comes forward into its overlap', () => {
  const plan = aProject({
    tasks: [inMay('A', 3, 7), inMay('B', 8, 10)],
    dependencies: [withGap('A', 'B', -2)],
  });

  expect(datesIn(edited(plan, afterA))).toEqual(['A 3–7', 'B 6–8']);
});

test('nothing goes before today', () => {
  const plan = aChain(inMay('A', 3, 4), inMay('B', 10, 11));

  expect(datesIn(edited(plan, pullIn(['A'], day('2027-05-08'))))).toEqual(['A 3–4', 'B 8–9']);
});

test.each([
  ['started', { progress: 10 }],
  ['finished', { done: true }],
  ['fixed', { isFixed: true }],
])('a %s task stays, and so does what follows it', (_, fields) => {
  const plan = aChain(inMay('A', 3, 4), inMay('B', 8, 10, fields), inMay('C', 15, 16));

  expect(edited(plan, afterA)).toBe(plan);
});

test('a task that was finished before its end then ends today', () => {
  const plan = aChain(inMay('A', 1, 7, { done: true }), inMay('B', 8, 10));

  expect(datesIn(edited(plan, afterA))).toEqual(['A 1–3', 'B 4–6']);
});

test('a task that was finished before its start then lies on today', () => {
  const plan = aChain(inMay('A', 5, 7, { done: true }), inMay('B', 8, 10));

  expect(datesIn(edited(plan, afterA))).toEqual(['A 3–3', 'B 4–6']);
});

test.each([
  ['shortened', updateTask('A', { end: day('2027-05-05') }), ['A']],
  ['moved earlier', updateTask('A', { start: day('2027-05-02'), end: day('2027-05-06') }), ['A']],
  ['ticked before its end', setDone('A', true), ['A']],
  ['lengthened', updateTask('A', { end: day('2027-05-09') }), []],
  ['renamed', updateTask('A', { name: 'Dig' }), []],
])('when a task is %s, the tasks that end sooner are found', (_, edit, ids) => {
  const plan = aChain(inMay('A', 3, 7), inMay('B', 8, 10));

  expect(idsEndingSooner(applyEdit(plan, edit, aContext(plan)).changes, TODAY)).toEqual(ids);
});

describe('when a week off is cancelled', () => {
  function cancelAndPullIn(...tasks: Task[]) {
    const extraDaysOff = [10, 11, 12, 13, 14].map((date) => day(`2027-05-${date}`));
    const { dependencies } = aChain(...tasks);
    const plan = aProject({
      tasks,
      dependencies,
      settings: { workingDaysOnly: true, extraDaysOff },
    });
    const { calendar } = aContext(plan);
    const cancelled = edited(plan, changeCalendar({ extraDaysOff: [] }, calendar));
    return datesIn(edited(cancelled, pullInSince(plan, calendar, TODAY)));
  }

  test('a successor that waited out the week moves into it', () => {
    expect(cancelAndPullIn(inMay('A', 3, 7), inMay('B', 17, 18))).toEqual(['A 3–7', 'B 10–11']);
  });

  test('the spare days before a successor survive', () => {
    expect(cancelAndPullIn(inMay('A', 3, 17), inMay('B', 20, 21))).toEqual(['A 3–10', 'B 13–14']);
  });
});

describe('in a merge', () => {
  const plan = aChain(inMay('A', 3, 4), inMay('B', 8, 10), inMay('C', 11, 12));
  const pulled = edited(plan, afterA, { now: NOW + 2000 });

  test('the pulled dates reach the other device', () => {
    const merged = mergeProjects(plan, pulled, aContext(plan, { deviceId: 'tablet' }));

    expect(datesIn(merged)).toEqual(['A 3–4', 'B 5–7', 'C 8–9']);
  });

  test('dates that someone else chose meanwhile stand', () => {
    const book = updateTask('C', { start: day('2027-05-20'), end: day('2027-05-21') });
    const theirs = edited(plan, book, { deviceId: 'tablet', now: NOW + 1000 });

    const merged = mergeProjects(pulled, theirs, aContext(plan));

    expect(datesIn(merged)).toEqual(['A 3–4', 'B 5–7', 'C 20–21']);
  });
});
