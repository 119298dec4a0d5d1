import * as fc from 'fast-check';

import { diffRecords } from '@/planning/changes';
import { moveRow } from '@/planning/edits/reorder';
import { rowsOf } from '@/planning/outline/rows';
import { aPhase, aProject, aTask, anOutline, edited, outlineText } from '@/test/support/builders';
import { SEEDED } from '@/test/support/schedules';
import type { Project } from '@/types/project.types';

const flat = aProject({ tasks: [...'ABCDE'].map((name) => aTask({ name })) });
const phased = aProject({
  phases: [aPhase('Plan'), aPhase('Build')],
  tasks: [
    aTask({ name: 'A', phaseId: 'Plan' }),
    aTask({ name: 'B', phaseId: 'Build' }),
    aTask({ name: 'C', phaseId: 'Build' }),
  ],
});
const idsOf = (project: Project) => rowsOf(project).map(({ id }) => id);

test('moving a row changes that row alone', () => {
  const after = edited(flat, moveRow('E', -3));

  expect(diffRecords(flat.tasks, after.tasks).map((change) => change.after?.id)).toEqual(['E']);
});

test('any run of moves leaves the rows as the same moves leave a plain list', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(4))), (moves) => {
      const expected = idsOf(flat);
      let project = flat;
      for (const [from, to] of moves) {
        project = edited(project, moveRow(expected[from], to - from));
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      expect(idsOf(project)).toEqual(expected);
    }),
    SEEDED,
  );
});

test("a task moved under a phase's heading becomes its first task", () => {
  expect(idsOf(edited(phased, moveRow('A', 1)))).toEqual(['Plan', 'Build', 'A', 'B', 'C']);
});

test('a phase moves with its tasks', () => {
  expect(idsOf(edited(phased, moveRow('Build', -2)))).toEqual(['Build', 'B', 'C', 'Plan', 'A']);
});

test.each([
  ['a phase dragged into another goes inside it', 'P(A B) Q(C)', 'Q', -1, 'P(A Q(C) B)'],
  ['a phase dragged above its parent leaves it', 'P(Q(A) B)', 'Q', -1, 'Q(A) P(B)'],
  ['a phase dragged past another stays outside it', 'P(A) Q(B C)', 'P', 4, 'Q(B C) P(A)'],
  ['a phase dragged onto its own contents stays', 'P(A Q(B)) C', 'P', 3, 'P(A Q(B)) C'],
  ['a task dragged above its phase leaves it', 'A P(B C)', 'B', -1, 'A B P(C)'],
  ['a task dragged to the end of another phase joins it', 'P(A) Q(B C)', 'B', -1, 'P(A B) Q(C)'],
  ['a task of no phase can stand between two', 'A P(B) Q(C)', 'A', 2, 'P(B) A Q(C)'],
  ['a task dragged under an empty phase enters it', 'A P() Q(B)', 'A', 1, 'P(A) Q(B)'],
])('%s', (_, before, rowId, places, after) => {
  const project = aProject({ outline: anOutline(before) });

  expect(outlineText(edited(project, moveRow(rowId, places)))).toBe(after);
});
