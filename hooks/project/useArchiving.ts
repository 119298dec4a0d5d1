import { useActions } from '@/hooks/useApp';

/** Archiving belongs to this device, so it is no edit: it is not sent, and makes no Undo step. */
export function useArchiving(projectId: string) {
  const { currentProject, putProject, say, dismissToast } = useActions();
  const current = () => currentProject(projectId);

  function setArchived(isArchived: boolean) {
    // The toast's Undo can outlast the project.
    if (current()) putProject({ ...current(), isArchived });
  }

  function archive() {
    setArchived(true);
    const undo = () => {
      setArchived(false);
      dismissToast();
    };
    say(`Archived “${current().settings.name}”`, { undo });
  }

  function unarchive() {
    setArchived(false);
    say(`“${current().settings.name}” is back in the list`);
  }

  return { archive, unarchive };
}
