import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useStores } from '@/hooks/useApp';
import { renamePerson } from '@/planning/edits/people';
import { includesPerson, isSamePerson, peopleOn } from '@/planning/people/names';
import { sentUpdatesOf } from '@/services/sentUpdates.service';

const UPDATES_FAILURE = "What was last sent to them couldn't be kept under the new name.";

/** Renames a person in every project. That is one Undo step in each, and the toast takes back all. */
export function useRenamePerson(): (from: string, to: string) => void {
  const { projects, messages, storage } = useStores();
  const attempt = useAttempt();

  /** A project that shows only this person's tasks goes on doing so. */
  function renameInFilter(projectId: string, from: string, person: string) {
    const project = projects.getState().loaded[projectId];
    if (!project?.personFilter || !isSamePerson(project.personFilter.person, from)) return;
    projects.getState().put({ ...project, personFilter: { ...project.personFilter, person } });
  }

  return (from, to) => {
    const changedIds: string[] = [];
    for (const project of Object.values(projects.getState().loaded)) {
      if (!includesPerson(peopleOn(project.tasks), from)) continue;
      projects.getState().edit(project.id, renamePerson(from, to));
      if (projects.getState().loaded[project.id] !== project) changedIds.push(project.id);
      renameInFilter(project.id, from, to);
    }

    const renamingUpdates = attempt(
      () => Promise.all(changedIds.map((id) => sentUpdatesOf(storage, id).rename(from, to))),
      UPDATES_FAILURE,
    );

    async function undoInUpdates() {
      for (const takeBack of (await renamingUpdates) ?? []) await takeBack();
    }

    function undo() {
      messages.getState().dismiss();
      void attempt(undoInUpdates, UPDATES_FAILURE);
      for (const id of changedIds) {
        projects.getState().undo(id);
        renameInFilter(id, to, from);
      }
    }
    messages.getState().say(`Renamed “${from}” to “${to}”`, { isAboutEdit: true, undo });
  };
}
