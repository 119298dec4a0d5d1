import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReveal } from '@/hooks/useProject';
import type { Refusal } from '@/planning/allowance';
import { countChanges } from '@/planning/changes';
import { describePushes } from '@/planning/describePushes';
import type { EditResult } from '@/stores/projects.store';
import type { Edit, EditOutcome } from '@/types/edit.types';

/** Opens Upgrade for a locked feature, and says why for anything else. */
export function useShowRefusal(): (refusal: Refusal) => void {
  const navigation = useAppNavigation();
  const { messages } = useStores();
  return (refusal) =>
    'feature' in refusal
      ? navigation.navigate('Upgrade', refusal)
      : messages.getState().say(refusal.message);
}

/** How screens change a project. `edit` tells whether it went through, and shows why not. */
export function useEditing(projectId: string) {
  const { projects, messages } = useStores();
  const showRefusal = useShowRefusal();
  const reveal = useReveal();

  function wentThrough(result: EditResult): result is EditOutcome {
    // A toast's Undo is for the edit that raised it, so it must not outlast the next one.
    if (messages.getState().toast?.undo) messages.getState().dismiss();
    if ('refusal' in result) showRefusal(result.refusal);
    return !('refusal' in result);
  }

  function step(result: EditResult) {
    if (wentThrough(result) && countChanges(result.changes) === 0) {
      messages.getState().say('Someone else has changed that since, so it stays.');
    }
  }

  const undo = () => step(projects.getState().undo(projectId));
  const redo = () => step(projects.getState().redo(projectId));

  /** `announcement` is for an edit whose result may be out of sight. */
  function edit(change: Edit, announcement?: string): boolean {
    const result = projects.getState().edit(projectId, change);
    if (!wentThrough(result)) return false;
    const added = result.changes.tasks.find(({ before }) => !before)?.after;
    if (added) reveal(projectId, added.id);
    const hasChanged = countChanges(result.changes) > 0;
    const text = describePushes(result) ?? (hasChanged && announcement);
    if (text) messages.getState().say(text, hasChanged ? undo : undefined);
    return true;
  }

  return { edit, undo, redo };
}
