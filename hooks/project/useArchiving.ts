import { useStores } from '@/hooks/useApp';

/** Archiving belongs to this device, so it is no edit: it is not sent, and makes no Undo step. */
export function useArchiving(projectId: string) {
  const { projects, messages } = useStores();
  const current = () => projects.getState().loaded[projectId];

  function setArchived(isArchived: boolean) {
    // The toast's Undo can outlast the project.
    if (current()) projects.getState().put({ ...current(), isArchived });
  }

  function archive() {
    setArchived(true);
    const undo = () => {
      setArchived(false);
      messages.getState().dismiss();
    };
    messages.getState().say(`Archived “${current().settings.name}”`, { undo });
  }

  function unarchive() {
    setArchived(false);
    messages.getState().say(`“${current().settings.name}” is back in the list`);
  }

  return { archive, unarchive };
}
