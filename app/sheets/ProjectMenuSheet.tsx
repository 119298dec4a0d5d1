import { Sheet } from '@/components/layout/Sheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useClose, useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';
import { useProject } from '@/hooks/useProject';
import { useProjectActions } from '@/hooks/useProjectActions';

export function ProjectMenuSheet({ route, navigation }: ScreenProps<'ProjectMenu'>) {
  const project = useProject();
  const { duplicate, remove } = useProjectActions();
  const close = useClose();
  const closeThen = useCloseThen();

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
          onPress={() => duplicate(project).then(close)}
        />
        <MenuRow icon="delete" label="Delete" isDanger onPress={closeThen(() => remove(project))} />
      </Panel>
    </Sheet>
  );
}
