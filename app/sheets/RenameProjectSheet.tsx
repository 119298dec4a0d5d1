import { useState } from 'react';

import { ProjectNameForm } from '@/components/project/ProjectNameForm';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { updateSettings } from '@/planning/edits/settings';
import { havingSeen } from '@/planning/merge/stamping';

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
