import * as fc from 'fast-check';

import { diffRecords } from '@/planning/changes';
import { moveRow } from '@/planning/edits/reorder';
import { rowsOf } from '@/planning/rows';
import { aPhase, aProject, aTask, edited } from '@/test/support/builders';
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

test('a phase dragged up among the tasks of another goes before it', () => {
  expect(idsOf(edited(phased, moveRow('Build', -1)))).toEqual(['Build', 'B', 'C', 'Plan', 'A']);
});
