import { useStores } from '@/hooks/useApp';
import { renamePerson } from '@/planning/edits/people';
import { includesPerson, isSamePerson, peopleOn } from '@/planning/people/names';

/** Renames a person in every project. That is one Undo step in each, and the toast takes back all. */
export function useRenamePerson(): (from: string, to: string) => void {
  const { projects, messages } = useStores();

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

    function undo() {
      messages.getState().dismiss();
      for (const id of changedIds) {
        projects.getState().undo(id);
        renameInFilter(id, to, from);
      }
    }
    messages.getState().say(`Renamed “${from}” to “${to}”`, { isAboutEdit: true, undo });
  };
}
