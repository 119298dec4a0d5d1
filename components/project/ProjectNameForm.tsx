import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { fill } from '@/components/ui/Line';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { nameProblem } from '@/planning/names';

interface ProjectNameFormProps {
  title: string;
  action: string;
  name: string;
  onChange(name: string): void;
  onSubmit(name: string): void;
  children?: ReactNode;
}

export function ProjectNameForm({
  title,
  action,
  name,
  onChange,
  onSubmit,
  children,
}: ProjectNameFormProps) {
  const [hasTried, setTried] = useState(false);
  const problem = nameProblem(name, TEXT_LIMITS.projectName);

  function submit() {
    setTried(true);
    if (!problem) onSubmit(name.trim());
  }

  return (
    <Sheet title={title} footer={<ActionButton label={action} onPress={submit} style={fill} />}>
      <TextField
        label="Name"
        placeholder="Project name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={name}
        error={hasTried ? problem : null}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      {children}
    </Sheet>
  );
}
