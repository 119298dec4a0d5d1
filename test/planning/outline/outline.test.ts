import { copyProject } from '@/planning/creating/copyProject';
import { duplicateRows } from '@/planning/edits/duplicate';
import { addTasks } from '@/planning/edits/tasks';
import { depthOf, tasksIn, tasksInOrder } from '@/planning/outline/outline';
import { placeAfter, putAt } from '@/planning/outline/placing';
import { isPhaseRow, rowsOf, withRowInSight } from '@/planning/outline/rows';
import {
  NOW,
  aPhase,
  aProject,
  aTask,
  anOutline,
  day,
  edited,
  newId,
  outlineText,
  taskNamed,
} from '@/test/support/builders';

const NESTED = 'A Build(B Roof(C D) E) F';
const nested = aProject({ outline: anOutline(NESTED) });
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id).join(' ');

test('tasks and phases stand in one order', () => {
  expect(idsOf(rowsOf(nested))).toBe('A Build B Roof C D E F');
});

test('a row is as deep as there are phases around it', () => {
  expect(rowsOf(nested).map((row) => depthOf(nested, row))).toEqual([0, 0, 1, 1, 2, 2, 1, 0]);
});

test('a collapsed phase hides all that is inside it', () => {
  expect(idsOf(rowsOf(nested, ['Build']))).toBe('A Build F');
});

test("a phase's tasks include those of the phases inside it", () => {
  expect(idsOf(tasksIn(nested, 'Build'))).toBe('B C D E');
});

test("a phase's dates and progress take in the phases inside it", () => {
  const project = aProject({
    outline: [
      aPhase('Build'),
      aTask({ name: 'A', phaseId: 'Build' }),
      aPhase('Roof', 'Build'),
      aTask({ name: 'B', phaseId: 'Roof', start: '2027-05-05', end: '2027-05-07', done: true }),
    ],
  });

  expect(rowsOf(project)[0]).toMatchObject({
    taskCount: 2,
    progress: 75,
    span: { start: day('2027-05-03'), end: day('2027-05-07') },
  });
});

test('revealing a row opens every phase around it, and no other', () => {
  const outline = anOutline('Build(Roof(A)) Finish(B)');
  const project = aProject({ outline, collapsedPhaseIds: ['Build', 'Roof', 'Finish'] });

  expect(withRowInSight(project, 'A').collapsedPhaseIds).toEqual(['Finish']);
});

test('a task added to a phase comes before the tasks that follow the phase', () => {
  const project = edited(nested, addTasks([aTask({ name: 'X', phaseId: 'Roof' })]));

  expect(idsOf(tasksInOrder(project))).toBe('A B C D X E F');
});

test('tasks and phases are added together at a place', () => {
  const place = placeAfter(nested, taskNamed(nested, 'B'));

  const project = putAt(nested, place, anOutline('X Walls(Y Z)'), 'phone');

  expect(outlineText(project)).toBe('A Build(B X Walls(Y Z) Roof(C D) E) F');
});

test("a task's copy stands between it and the phase below", () => {
  expect(outlineText(edited(nested, duplicateRows(['A'])))).toBe(`A ${NESTED}`);
});

test('a copy of a project has the same outline', () => {
  expect(outlineText(copyProject(nested, newId, NOW))).toBe(NESTED);
});

test('phases nested 20,000 deep are laid out', () => {
  const phases = Array.from({ length: 20_000 }, (_, depth) => aPhase(`P${depth}`, `P${depth - 1}`));
  const project = aProject({ phases, tasks: [aTask({ phaseId: 'P19999' })] });

  expect(rowsOf(project).find(isPhaseRow)?.taskCount).toBe(1);
  expect(depthOf(project, project.tasks[0])).toBe(20_000);
});
