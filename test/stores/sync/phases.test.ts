import { restoreConflict } from '@/planning/edits/conflicts';
import { addPhase, deleteRows, removePhase } from '@/planning/edits/phases';
import { moveToPhase, stepPhase } from '@/planning/edits/reorder';
import { deleteTasks } from '@/planning/edits/tasks';
import { describeConflict } from '@/planning/merge/describeConflict';
import { putAt } from '@/planning/outline/placing';
import { aProject, anOutline, outlineText } from '@/test/support/builders';
import { changing } from '@/test/support/sync/edits';
import { syncInTurn, twoPhones } from '@/test/support/sync/phones';
import type { Edit } from '@/types/edit.types';
import { createDateText } from '@/utils/dateText';

async function sharing(text: string) {
  const { x, y } = await twoPhones(aProject({ outline: anOutline(text) }));

  async function agreedOutline() {
    await syncInTurn(x, y, x, y);
    expect(outlineText(y.project())).toBe(outlineText(x.project()));
    return outlineText(x.project());
  }
  return { x, y, agreedOutline };
}

const addingTo =
  (phaseId: string, index: number): Edit =>
  (project, { deviceId }) =>
    putAt(project, { phaseId, index }, anOutline('New'), deviceId);

describe('when X removes a phase', () => {
  test('a task that Y added to it meanwhile stays between its neighbours', async () => {
    const { x, y, agreedOutline } = await sharing('A G(P(B C) D)');
    y.edit(addingTo('P', 1));
    x.edit(removePhase('P'));

    expect(await agreedOutline()).toBe('A G(B New C D)');
  });

  test('Y, who added to it, can have it back whole', async () => {
    const { x, y, agreedOutline } = await sharing('P(A)');
    y.edit(addingTo('P', 1));
    x.edit(removePhase('P'));
    await agreedOutline();

    y.edit(restoreConflict(y.project().conflicts[0]));

    expect(await agreedOutline()).toBe('P(A New)');
  });

  test('with its contents, a task that Y added deep inside stands in its place', async () => {
    const { x, y, agreedOutline } = await sharing('A P(Q(B)) C');
    x.edit(deleteRows(['P']));
    y.edit(addingTo('Q', 1));

    expect(await agreedOutline()).toBe('A New C');
  });

  test('a task that Y had moved out of it stays where Y put it', async () => {
    const { x, y, agreedOutline } = await sharing('P(A B) Q(C)');
    y.edit(moveToPhase(['A'], 'Q'));
    x.edit(removePhase('P'));

    expect(await agreedOutline()).toBe('B Q(C A)');
  });

  test('a task that Y had deleted stays deleted', async () => {
    const { x, y, agreedOutline } = await sharing('P(A B)');
    y.edit(deleteTasks(['A']));
    x.edit(removePhase('P'));

    expect(await agreedOutline()).toBe('B');
  });

  test.each([
    ['renames', changing('phases', 'P', { name: 'Roof' }), 'Roof(A Q(B)) C'],
    ['moves', stepPhase('P', 1), 'C P(A Q(B))'],
  ])('and Y %s it later, it comes back with its contents', async (_, edit, outline) => {
    const { x, y, agreedOutline } = await sharing('P(A Q(B)) C');
    x.edit(removePhase('P'));
    y.edit(edit);

    expect(await agreedOutline()).toBe(outline);
  });

  test('and then the one inside it, a task that Y added there returns with the outer one', async () => {
    const { x, y, agreedOutline } = await sharing('P(Q(A)) B');
    x.edit(removePhase('P'));
    x.edit(removePhase('Q'));
    y.edit(addingTo('Q', 1));
    y.edit(changing('phases', 'P', { name: 'Roof' }));

    expect(await agreedOutline()).toBe('Roof(A New) B');
  });

  test('Undo after a sync gives it back its tasks and phases', async () => {
    const { x, agreedOutline } = await sharing('P(A Q(B)) C');
    x.edit(removePhase('P'));
    await agreedOutline();

    x.undo();

    expect(outlineText(x.project())).toBe('P(A Q(B)) C');
  });
});

test("undoing a new phase leaves Y's task in its place", async () => {
  const { x, y, agreedOutline } = await sharing('G(A) B');
  x.edit(addPhase('P', [], 'G'));
  await agreedOutline();
  y.edit(addingTo(y.project().phases.find(({ name }) => name === 'P')!.id, 0));
  await agreedOutline();

  x.undo();

  expect(await agreedOutline()).toBe('G(A New) B');
});

describe('when two people put two phases inside each other', () => {
  async function crossed() {
    const phones = await sharing('P(A) Q(B)');
    phones.x.edit(moveToPhase(['P'], 'Q'));
    phones.y.edit(moveToPhase(['Q'], 'P'));
    return phones;
  }

  test.each(['x', 'y'] as const)(
    'the later move gives way, with %s first to sync',
    async (first) => {
      const phones = await crossed();
      await phones[first].sync();

      expect(await phones.agreedOutline()).toBe('Q(B P(A))');
    },
  );

  test.each(['x', 'y'] as const)(
    'its author alone is told, with %s first to sync',
    async (first) => {
      const phones = await crossed();
      await phones[first].sync();
      await phones.agreedOutline();

      const [onX, onY] = [phones.x.project(), phones.y.project()].map((project) =>
        project.conflicts.map((each) => describeConflict(each, project, createDateText('en-GB'))),
      );
      expect(onX).toEqual([]);
      expect(onY).toMatchObject([
        { title: 'Phase “Q”', reason: expect.stringContaining('inside itself') },
      ]);
      expect(onY[0].differences).toContainEqual({ label: 'Phase', yours: 'P', now: 'None' });
    },
  );

  test('and both are removed, their tasks are in no phase', async () => {
    const { x, y, agreedOutline } = await crossed();
    x.edit(removePhase('P'));
    y.edit(removePhase('Q'));
    await agreedOutline();

    expect(x.project().tasks.map(({ phaseId }) => phaseId)).toEqual([null, null]);
  });

  test('restoring it turns the two round', async () => {
    const { y, agreedOutline } = await crossed();
    await agreedOutline();

    y.edit(restoreConflict(y.project().conflicts[0]));

    expect(await agreedOutline()).toBe('P(A Q(B))');
  });
});

test('an Undo that would put a phase inside itself leaves it where it is, and says so', async () => {
  const { x, y, agreedOutline } = await sharing('G(P(A Q(B)))');
  x.edit(moveToPhase(['Q'], 'G'));
  await agreedOutline();
  y.edit(moveToPhase(['P'], 'Q'));
  await agreedOutline();

  expect(x.undo()).toMatchObject({ isPartial: true });
  expect(await agreedOutline()).toBe('G(Q(B P(A)))');
});
