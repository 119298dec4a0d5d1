import { useState } from 'react';

import { ProjectNameForm } from '@/components/project/ProjectNameForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { updateSettings } from '@/planning/edits/settings';
import { havingSeen } from '@/planning/stamping';

export function RenameProjectSheet() {
  const [opened] = useState(useProject());
  const { edit } = useEditing(opened.id);
  const [name, setName] = useState(opened.settings.name);
  const hasChanged = name.trim() !== opened.settings.name;
  const leave = useDiscardGuard(hasChanged);

  function save(typed: string) {
    if (!hasChanged || edit(havingSeen(opened.seen, updateSettings({ name: typed })))) leave();
  }

  return (
    <ProjectNameForm
      title="Rename project"
      action="Save"
      name={name}
      onChange={setName}
      onSubmit={save}
    />
  );
}
