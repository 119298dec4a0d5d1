import { useState } from 'react';

import { ProjectNameForm } from '@/components/project/ProjectNameForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSettings } from '@/hooks/useSettings';

export function RenameProjectSheet() {
  const { settings, change } = useSettings();
  const [name, setName] = useState(settings.name);
  const leave = useDiscardGuard(name.trim() !== settings.name);

  function save(typed: string) {
    if (change({ name: typed })) leave();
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
