import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useKnownPeople } from '@/hooks/people/usePeople';
import { useClashWarning } from '@/hooks/people/useSchedules';
import { useActions, useStores } from '@/hooks/useApp';
import { renamePerson } from '@/planning/edits/people';
import { includesPerson, isSamePerson, peopleOn } from '@/planning/people/names';
import { sentUpdatesOf } from '@/services/sentUpdates.service';
import type { EditOutcome } from '@/types/edit.types';

const UPDATES_FAILURE = "What was last sent to them couldn't be kept under the new name.";

/** Renames a person in every project. That is one Undo step in each, and the toast takes back all. */
export function useRenamePerson(): (from: string, to: string) => void {
  const { storage } = useStores();
  const { loadedProjects, makeEdit, undoEdit, say, dismissToast } = useActions();
  const attempt = useAttempt();
  const known = useKnownPeople();
  const clashWarning = useClashWarning();

  function describeRename(from: string, to: string, outcomes: EditOutcome[]): string {
    if (isSamePerson(from, to) || !includesPerson(known, to)) return `Renamed “${from}” to “${to}”`;
    const clash = outcomes.map(clashWarning).find(Boolean);
    return [`Merged “${from}” into “${to}”`, clash].filter(Boolean).join('\n');
  }

  return (from, to) => {
    const outcomes: EditOutcome[] = [];
    for (const project of loadedProjects()) {
      if (!includesPerson(peopleOn(project.tasks), from)) continue;
      const result = makeEdit(project.id, renamePerson(from, to));
      if (!('refusal' in result) && result.changes.tasks.length > 0) outcomes.push(result);
    }
    const changedIds = outcomes.map(({ project }) => project.id);
    void attempt(
      () =>
        Promise.all(changedIds.map((id) => sentUpdatesOf(storage, id).noteRenaming({ from, to }))),
      UPDATES_FAILURE,
    );

    function undo() {
      dismissToast();
      for (const id of changedIds) undoEdit(id);
    }
    say(describeRename(from, to, outcomes), { isAboutEdit: true, undo });
  };
}
