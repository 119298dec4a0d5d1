import { LOOP_MESSAGE } from '@/planning/dependencies/loops';
import { chainTasks } from '@/planning/edits/dependencies';
import { duplicateRows } from '@/planning/edits/duplicate';
import { setAllDone } from '@/planning/edits/tasks';
import { selectedItems } from '@/planning/outline/selection';
import {
  aLink,
  aProject,
  aTask,
  anItem,
  anOutline,
  edited,
  outlineText,
} from '@/test/support/builders';

const outline = anOutline('A B C');

test('a task that arrives in a selected phase is selected with it', () => {
  const project = aProject({ outline: anOutline('P(A New) B') });

  expect(selectedItems(project, ['P', 'A']).map(({ id }) => id)).toEqual(['P', 'A', 'New']);
});

test('linking in order keeps a dependency that is there, with its gap', () => {
  const project = aProject({ outline, dependencies: [aLink('A', 'B', 2)] });

  expect(edited(project, chainTasks(['A', 'B', 'C'])).dependencies).toMatchObject([
    { fromTaskId: 'A', toTaskId: 'B', lagDays: 2 },
    { fromTaskId: 'B', toTaskId: 'C', lagDays: 0 },
  ]);
});

test('linking in order refuses a loop', () => {
  const project = aProject({ outline, dependencies: [aLink('C', 'A')] });

  expect(() => edited(project, chainTasks(['A', 'B', 'C']))).toThrow(LOOP_MESSAGE);
});

test('linking in order says so when there is nothing to add', () => {
  const project = aProject({ outline, dependencies: [aLink('A', 'B')] });

  expect(() => edited(project, chainTasks(['A', 'B']))).toThrow('already linked');
});

test('the copies of tasks of several phases each stay in their phase', () => {
  const project = aProject({ outline: anOutline('P(A B C) D') });

  expect(outlineText(edited(project, duplicateRows(['A', 'B', 'D'])))).toBe('P(A B A B C) D D');
});

describe('marking several tasks', () => {
  const project = aProject({
    tasks: [aTask({ name: 'A', progress: 60 }), aTask({ name: 'B' })],
    checklist: [anItem('B', 'Sand', true), anItem('B', 'Paint')],
  });
  const done = edited(project, setAllDone(['A', 'B'], true));

  test('done checks their checklists', () => {
    expect(done.checklist.map(({ checked }) => checked)).toEqual([true, true]);
  });

  test('not done brings back the progress of each', () => {
    const reopened = edited(done, setAllDone(['A', 'B'], false));

    expect(reopened.tasks.map(({ progress }) => progress)).toEqual([60, 50]);
  });
});
