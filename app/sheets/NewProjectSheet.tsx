import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { ProjectNameForm } from '@/components/project/ProjectNameForm';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useOpenProject, type ScreenProps } from '@/hooks/useAppNavigation';

export function NewProjectSheet({ navigation }: ScreenProps<'NewProject'>) {
  const { blank, add } = useProjectActions();
  const openProject = useOpenProject();
  const isUnderTemplates = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Templates'),
  );
  const [name, setName] = useState('');
  // The Template Picker takes the name along, so it may close this sheet without a question.
  const leave = useDiscardGuard(!isUnderTemplates && name.trim() !== '');

  function create(typed: string) {
    add(blank(typed), (projectId) => leave(() => openProject(projectId)));
  }

  return (
    <ProjectNameForm
      title="New project"
      action="Create"
      name={name}
      onChange={setName}
      onSubmit={create}
    >
      <Panel isFlush>
        <MenuRow
          icon="template"
          label="Start from a template"
          detail="Renovation, website, event, moving or exam prep"
          leadsOn
          onPress={() => navigation.navigate('Templates', { name: name.trim() })}
        />
      </Panel>
    </ProjectNameForm>
  );
}
