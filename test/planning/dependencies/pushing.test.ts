import { generatedPlan } from '@/dev/samples/generatedPlan';
import { EVERY_DAY } from '@/planning/dates/calendar';
import { slackByTask } from '@/planning/dependencies/slack';
import { addDependency } from '@/planning/edits/dependencies';
import { setDone } from '@/planning/edits/saveDraft';
import { updateSettings } from '@/planning/edits/settings';
import { shiftTasks } from '@/planning/edits/shift';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { taskStateOf } from '@/planning/progress/taskState';
import {
  aLink,
  aProject,
  aTask,
  anItem,
  datesOf,
  day,
  edited,
  taskNamed,
  weekdaysOnly,
} from '@/test/support/builders';
import { datesIn, inMay, withGap } from '@/test/support/schedules';

const pair = aProject({
  tasks: [inMay('A', 3, 5), inMay('B', 8, 9)],
  dependencies: [aLink('A', 'B')],
});
const diamondLinks = [aLink('A', 'B'), aLink('A', 'C'), aLink('B', 'D'), aLink('C', 'D')];

test.each([
  ['as made', diamondLinks],
  ['reversed', [...diamondLinks].reverse()],
])('a task reached by two paths is shifted once, with the dependencies %s', (_, dependencies) => {
  const tasks = [inMay('A', 3, 4), inMay('B', 5, 6), inMay('C', 5, 8), inMay('D', 9, 10)];

  const after = edited(
    aProject({ tasks, dependencies }),
    updateTask('A', { end: day('2027-05-07') }),
  );

  expect(['B', 'C', 'D'].map((name) => datesOf(after, name))).toEqual([
    ['2027-05-08', '2027-05-09'],
    ['2027-05-08', '2027-05-11'],
    ['2027-05-12', '2027-05-13'],
  ]);
});

test('a later end uses up the gap before it pushes', () => {
  const after = edited(pair, updateTask('A', { end: day('2027-05-08') }));

  expect(datesOf(after, 'B')).toEqual(['2027-05-09', '2027-05-10']);
});

test('a longer lag pushes', () => {
  const after = edited(pair, (project) => ({ ...project, dependencies: [aLink('A', 'B', 4)] }));

  expect(datesOf(after, 'B')).toEqual(['2027-05-10', '2027-05-11']);
});

test('an earlier end pulls nothing', () => {
  const after = edited(pair, updateTask('A', { end: day('2027-05-04') }));

  expect(datesOf(after, 'B')).toEqual(['2027-05-08', '2027-05-09']);
});

test('a pushed task keeps its stamp, because nobody edited it', () => {
  const after = edited(pair, updateTask('A', { end: day('2027-05-08') }));

  expect(taskNamed(after, 'B')).toMatchObject({
    stamps: taskNamed(pair, 'B').stamps,
    pushedAt: after.updatedAt,
  });
});

test.each([
  ['back to its predecessor', 'A'],
  ['to itself', 'B'],
])('a dependency from a task %s is refused as a loop', (_, target) => {
  expect(() => edited(pair, addDependency('B', target))).toThrow('This would create a loop.');
});

test('deleting a task removes its dependencies and does not join its neighbours', () => {
  const chain = aProject({
    tasks: [inMay('A', 3, 3), inMay('B', 4, 4), inMay('C', 5, 5)],
    dependencies: [aLink('A', 'B'), aLink('B', 'C')],
  });

  expect(edited(chain, deleteTasks(['B'])).dependencies).toEqual([]);
});

test('a chain of 20,000 tasks is pushed without overflowing the stack', () => {
  const chain = generatedPlan(20_000, { shape: 'chain' });

  const after = edited(chain, updateTask(chain.tasks[0].id, { end: chain.tasks[0].end + 7 }));

  expect(after.tasks.at(-1)!.end).toBe(chain.tasks.at(-1)!.end + 7);
});

test('turning working days on moves nothing, then or at the next edit', () => {
  const lagged = aProject({
    tasks: [inMay('A', 6, 7), inMay('B', 10, 10)],
    dependencies: [aLink('A', 'B', 2)],
  });

  const after = edited(
    edited(lagged, updateSettings({ workingDaysOnly: true })),
    updateTask('A', { notes: 'Grey' }),
  );

  expect(datesOf(after, 'B')).toEqual(['2027-05-10', '2027-05-10']);
});

test('a milestone typed on a Saturday stays there when its predecessor grows up to it', () => {
  const tasks = [
    aTask({ name: 'A', start: '2027-06-07' }),
    aTask({ name: 'Party', start: '2027-06-12', isMilestone: true }),
  ];
  const plan = aProject({
    tasks,
    dependencies: [aLink('A', 'Party')],
    settings: { workingDaysOnly: true },
  });

  const after = edited(plan, updateTask('A', { end: day('2027-06-11') }));

  expect(datesOf(after, 'Party')).toEqual(['2027-06-12', '2027-06-12']);
});

describe('a fixed date', () => {
  const wedding = aProject({
    tasks: [
      aTask({ name: 'Dress', start: '2027-06-01', end: '2027-06-10' }),
      aTask({ name: 'Wedding', start: '2027-06-12', isFixed: true }),
      aTask({ name: 'Thank-you notes', start: '2027-07-01' }),
    ],
    dependencies: [aLink('Dress', 'Wedding')],
  });

  test('stays put and is flagged 3 days over', () => {
    const after = edited(wedding, updateTask('Dress', { end: day('2027-06-14') }));

    expect(datesOf(after, 'Wedding')).toEqual(['2027-06-12', '2027-06-12']);
    expect(taskStateOf(after, taskNamed(after, 'Wedding'), null, EVERY_DAY).overrun).toBe(3);
  });

  test('limits how far its predecessors can slip', () => {
    expect(slackByTask(wedding, EVERY_DAY).get('Dress')).toBe(1);
  });
});

describe('a successor put too early', () => {
  test('by its start alone stops at its earliest day and keeps its end', () => {
    const after = edited(pair, updateTask('B', { start: day('2027-05-01') }));

    expect(datesOf(after, 'B')).toEqual(['2027-05-06', '2027-05-09']);
  });

  test('is no edit when it lands back where it was', () => {
    const tight = aProject({
      tasks: [inMay('A', 3, 5), inMay('B', 6, 6)],
      dependencies: [aLink('A', 'B')],
    });

    expect(
      edited(tight, updateTask('B', { start: day('2027-05-04'), end: day('2027-05-04') })),
    ).toBe(tight);
  });
});

test('in working days, a task on a Saturday that is shifted a day lands on Monday', () => {
  const plan = aProject({ tasks: [inMay('A', 8, 8)], settings: { workingDaysOnly: true } });

  expect(
    datesOf(
      edited(
        plan,
        shiftTasks(() => true, 1),
      ),
      'A',
    ),
  ).toEqual(['2027-05-10', '2027-05-10']);
});

describe('a finished task', () => {
  const plan = aProject({
    tasks: [inMay('A', 3, 7), inMay('B', 8, 10, { done: true })],
    dependencies: [aLink('A', 'B')],
  });
  const lengthened = edited(plan, updateTask('A', { end: day('2027-05-12') }));

  test('stays when its predecessor grows over it', () => {
    expect(datesIn(lengthened)).toEqual(['A 3–12', 'B 8–10']);
  });

  test.each([
    ['by hand', []],
    ['through its checklist', [anItem('B', 'Sweep', true)]],
  ])('waits for its predecessor again once it is reopened %s', (_, checklist) => {
    const after = edited({ ...lengthened, checklist }, setDone('B', false));

    expect(datesIn(after)).toEqual(['A 3–12', 'B 13–15']);
  });
});

test('a task that runs on days off starts on a Saturday and counts the weekend', () => {
  const plan = aProject({
    tasks: [inMay('Pour', 3, 7), inMay('Cure', 3, 5, { runsOnDaysOff: true }), inMay('Tile', 6, 7)],
    dependencies: [aLink('Cure', 'Tile')],
    settings: { workingDaysOnly: true },
  });

  const after = edited(plan, addDependency('Pour', 'Cure'));

  expect(datesIn(after)).toEqual(['Pour 3–7', 'Cure 8–10', 'Tile 11–12']);
});

describe('an overlap of 2 days', () => {
  const overlapping = {
    tasks: [inMay('A', 3, 7), inMay('B', 6, 9)],
    dependencies: [withGap('A', 'B', -2)],
  };
  const lengthen = updateTask('A', { end: day('2027-05-10') });

  test('is kept when the predecessor grows', () => {
    expect(datesIn(edited(aProject(overlapping), lengthen))).toEqual(['A 3–10', 'B 9–12']);
  });

  test('reaches back over a weekend in working days', () => {
    const plan = aProject({ ...overlapping, settings: { workingDaysOnly: true } });

    expect(datesIn(edited(plan, lengthen))).toEqual(['A 3–10', 'B 7–10']);
  });
});

test.each([
  ['2027-06-12', 1],
  ['2027-06-13', 2],
  ['2027-06-14', 3],
  ['2027-06-15', 4],
])('in working days, work until %s overruns Saturday 12 June by %i calendar days', (end, days) => {
  const event = aTask({ name: 'Event', start: '2027-06-12', isFixed: true });
  const plan = aProject({
    tasks: [aTask({ name: 'Prepare', end }), event],
    dependencies: [aLink('Prepare', 'Event')],
  });

  expect(taskStateOf(plan, event, null, weekdaysOnly).overrun).toBe(days);
});
