import { withAspects } from '@/planning/merge/aspects';
import { NOBODY, compareStamps, compareText, stampOf } from '@/planning/merge/stamps';
import { phaseOf } from '@/planning/outline/outline';
import { withItems } from '@/planning/outline/placing';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Phase } from '@/types/records.types';

/** Each loop of phases that stand inside each other, and so inside themselves. */
function phaseLoops(phases: Phase[]): Phase[][] {
  const loops: Phase[][] = [];
  const visited = new Set<Phase>();
  for (const first of phases) {
    const path: Phase[] = [];
    let phase: Phase | undefined = first;
    for (; phase && !visited.has(phase); phase = phaseOf({ phases }, phase)) {
      visited.add(phase);
      path.push(phase);
    }
    if (phase && path.includes(phase)) loops.push(path.slice(path.indexOf(phase)));
  }
  return loops;
}

function movedLater(a: Phase, b: Phase): Phase {
  const comparison =
    compareStamps(stampOf(a, 'place'), stampOf(b, 'place')) || compareText(a.id, b.id);
  return comparison > 0 ? a : b;
}

/**
 * Of each loop, the phase that was moved last goes to the top level. Its stamp is the same on every
 * device, and beats the move without having seen it, so the move is offered back to its author.
 */
export function withoutPhaseLoops(project: Project): Project {
  let { updatedAt } = project;
  const movedOut = phaseLoops(project.phases).map((loop) => {
    const phase = loop.reduce(movedLater);
    const { at, seen } = stampOf(phase, 'place');
    const place = { at: at + 1, by: NOBODY, ...(seen && { seen }) };
    updatedAt = Math.max(updatedAt, place.at);
    return { ...phase, phaseId: null, stamps: { ...phase.stamps, place } };
  });
  return { ...withItems(project, movedOut), updatedAt };
}

/** For an Undo: if its moves of phases would make a loop with later ones, none of them is made. */
export function withoutLoopingMoves(undone: Project, before: Project): Project {
  if (phaseLoops(undone.phases).length === 0) return undone;
  const phases = undone.phases.map((phase) => {
    const former = byId(before.phases).get(phase.id) ?? phase;
    return former === phase ? phase : withAspects('phases', phase, former, ['place']);
  });
  return { ...undone, phases };
}

/** For a move that is restored: the phase inside it that would make a loop takes its former place. */
export function withRoomForMove(restored: Project, before: Project, movedId: string): Project {
  const former = byId(before.phases).get(movedId);
  const inner = phaseLoops(restored.phases)
    .flat()
    .find(({ phaseId }) => phaseId === movedId);
  return former && inner
    ? withItems(restored, [withAspects('phases', inner, former, ['place'])])
    : restored;
}
