import { Sheet } from '@/components/layout/Sheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import type { Routes } from '@/constants/routes';
import { useArchiving } from '@/hooks/project/useArchiving';
import { useProject } from '@/hooks/project/useProject';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';

export function ProjectMenuSheet({ route, navigation }: ScreenProps<'ProjectMenu'>) {
  const project = useProject();
  const { remove } = useProjectActions();
  const { archive, unarchive } = useArchiving(project.id);
  const closeThen = useCloseThen();

  function archiveAndClose() {
    archive();
    // It also leaves the pane beside the list, while any other project stays there.
    const beside = navigation.getState().routes[0].params as Routes['Projects'];
    navigation.popTo('Projects', beside?.projectId === project.id ? undefined : beside);
  }

  return (
    <Sheet title={project.settings.name}>
      <Panel isFlush>
        <MenuRow
          icon="edit"
          label="Rename"
          onPress={() => navigation.replace('RenameProject', route.params)}
        />
        <MenuRow
          icon="copy"
          label="Duplicate"
          feature="moreProjects"
          onPress={() => navigation.replace('DuplicateProject', route.params)}
        />
        {project.isArchived ? (
          <MenuRow icon="archive" label="Unarchive" onPress={closeThen(unarchive)} />
        ) : (
          <MenuRow
            icon="archive"
            label="Archive"
            detail="Keep it out of the list, Today and reminders"
            onPress={archiveAndClose}
          />
        )}
        <MenuRow icon="delete" label="Delete" isDanger onPress={closeThen(() => remove(project))} />
      </Panel>
    </Sheet>
  );
}
