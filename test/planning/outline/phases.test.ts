import * as fc from 'fast-check';

import { placementAtEnd } from '@/planning/creating/newTasks';
import { duplicateRows } from '@/planning/edits/duplicate';
import { addPhase, deleteRows, removePhase, savePhase } from '@/planning/edits/phases';
import { moveRow, moveToPhase, stepPhase } from '@/planning/edits/reorder';
import { itemsInOrder } from '@/planning/outline/outline';
import { byId } from '@/planning/records';
import {
  aLink,
  aPhase,
  aProject,
  anOutline,
  day,
  edited,
  outlineText,
} from '@/test/support/builders';
import { SEEDED } from '@/test/support/schedules';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

const planOf = (text: string) => aProject({ outline: anOutline(text) });

function after(text: string, ...edits: Edit[]): string {
  return outlineText(edits.reduce((project, edit) => edited(project, edit), planOf(text)));
}

const members = (ticks: Record<string, boolean>) =>
  savePhase(aPhase('P'), 'P', new Map(Object.entries(ticks)));

describe('a new phase', () => {
  test('of the first 3 of 16 tasks stays at the top', () => {
    const rest = [...'DEFGHIJKLMNOQ'].join(' ');

    expect(after(`A B C ${rest}`, addPhase('P', ['A', 'B', 'C']))).toBe(`P(A B C) ${rest}`);
  });

  test('stands where its first task stood, whichever was ticked first', () => {
    expect(after('A B C D', addPhase('P', ['D', 'B']))).toBe('A P(B D) C');
  });

  test("of another phase's tasks stands inside that one", () => {
    expect(after('P(A B C)', addPhase('Q', ['B']))).toBe('P(A Q(B) C)');
  });

  test('with no tasks stands at the end of its parent', () => {
    expect(after('P(A) B', addPhase('Q', [], 'P'))).toBe('P(A Q()) B');
  });
});

describe('editing a phase', () => {
  test('keeps the order of the tasks that join it', () => {
    expect(after('A P(B) C', members({ A: true, C: true }))).toBe('P(A B C)');
  });

  test('puts a task that leaves it straight under it', () => {
    expect(after('Q(P(A B) C)', members({ A: false }))).toBe('Q(P(B) A C)');
  });

  test('brings it back whole when it was removed meanwhile', () => {
    const rename = savePhase(aPhase('P'), 'Roof', new Map());

    expect(after('P(A B) C', removePhase('P'), rename)).toBe('Roof(A B) C');
  });
});

describe('removing a phase', () => {
  test('leaves its tasks and phases in place', () => {
    expect(after('G(A P(B Q(C) D) E)', removePhase('P'))).toBe('G(A B Q(C) D E)');
  });

  test('leaves a task that was dragged to the top of a later phase there', () => {
    const edits = [moveRow('D', -1), removePhase('P'), removePhase('Q')];

    expect(after('P(A B) Q(C D)', ...edits)).toBe('A B D C');
  });

  test('changes the order of no other row, after any run of moves', () => {
    const idsOf = (project: Project) => itemsInOrder(project).map(({ id }) => id);
    const steps = fc.array(fc.tuple(fc.nat(3), fc.nat(20), fc.nat(20)), {
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(steps, (run) => {
        let project = planOf('A P(B Q(C D) E) R(F) G');
        for (const [kind, first, second] of run) {
          const ids = idsOf(project);
          const [from, to] = [first % ids.length, second % ids.length];
          const isRemoval = kind === 0 && byId(project.phases).has(ids[from]);
          const other =
            kind === 1 ? addPhase('N', [ids[from], ids[to]]) : moveRow(ids[from], to - from);
          project = edited(project, isRemoval ? removePhase(ids[from]) : other);
          if (isRemoval) expect(idsOf(project)).toEqual(ids.toSpliced(from, 1));
        }
      }),
      SEEDED,
    );
  });

  test('with its contents takes the phases inside it too', () => {
    expect(after('A P(B Q(C)) D', deleteRows(['P']))).toBe('A D');
  });
});

describe('moving by menu', () => {
  test('into a phase goes to its end', () => {
    expect(after('P(A) Q(B)', moveToPhase(['P'], 'Q'))).toBe('Q(B P(A))');
  });

  test('out of a phase goes straight under it', () => {
    expect(after('P(Q(A B)) C', moveToPhase(['A'], null))).toBe('P(Q(B)) A C');
  });

  test('down passes the whole of the next phase', () => {
    expect(after('G(P(A) Q(B) C)', stepPhase('P', 1))).toBe('G(Q(B) P(A) C)');
  });

  test('refuses to put a phase inside itself', () => {
    expect(() => after('P(Q(A))', moveToPhase(['P'], 'Q'))).toThrow('cannot go inside itself');
  });
});

describe("a phase's copy", () => {
  test('stands under it, with all that is inside', () => {
    expect(after('P(A Q(B)) C', duplicateRows(['P']))).toBe('P(A Q(B)) P copy(A Q(B)) C');
  });

  test('is named apart from another copy that is made with it', () => {
    const once = edited(aProject({ outline: anOutline('P(A)') }), duplicateRows(['P']));

    const twice = edited(once, duplicateRows(once.phases.map(({ id }) => id)));

    expect(twice.phases.map(({ name }) => name)).toEqual(['P', 'P copy', 'P copy 2', 'P copy 3']);
  });

  test('has the dependencies inside it, and none that lead out', () => {
    const dependencies = [aLink('A', 'B', 2), aLink('B', 'C')];
    const project = aProject({ outline: anOutline('P(A Q(B)) C'), dependencies });

    const copied = edited(project, duplicateRows(['P']));

    const [, a, , b] = itemsInOrder(copied).slice(4);
    expect(copied.dependencies.slice(2)).toMatchObject([
      { fromTaskId: a.id, toTaskId: b.id, lagDays: 2 },
    ]);
  });
});

test.each([
  ['P(A) B', null],
  ['A P(Q(B))', 'Q'],
  ['P(A) Q()', 'Q'],
])('a new task at the end of %s goes into %s', (text, phaseId) => {
  expect(placementAtEnd(planOf(text), day('2027-05-03')).phaseId).toBe(phaseId);
});
