import { useAsk } from '@/hooks/feedback/useAsk';
import {
  childrenOf,
  isPhase,
  pathText,
  withContents,
  type Outline,
} from '@/planning/outline/outline';

export const NO_PHASE = { value: null, label: 'No phase' };

/** The phases that some rows can move to, which leaves out those rows and what is inside them. */
export function phaseOptions(outline: Outline, movedIds: readonly string[]) {
  const moved = new Set(movedIds);
  const stays = ({ id }: { id: string }) => !moved.has(id);
  const phases = withContents(outline, childrenOf(outline, null), stays).filter(isPhase);
  const options = phases.filter(stays).map((phase) => {
    const path = pathText(outline, phase);
    return { value: phase.id, label: phase.name, detail: path && `In ${path}` };
  });
  return [NO_PHASE, ...options];
}

/** Asks which phase a row should stand in. Null is the top level, and undefined is no answer. */
export function useChoosePhase(outline: Outline) {
  const ask = useAsk();
  return async function choosePhase({ id, phaseId }: { id: string; phaseId: string | null }) {
    const options = phaseOptions(outline, [id]);
    const chosen = options.find(({ value }) => value === phaseId) ?? NO_PHASE;
    return (await ask('Choose', { title: 'Phase', options, chosen: chosen.value }))?.value;
  };
}
