import { useState } from 'react';

import { ListSheet } from '@/components/layout/ListSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { fill } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { useServices } from '@/hooks/useApp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { savePhase } from '@/planning/edits/phases';
import { nameProblem } from '@/planning/names';
import { byId } from '@/planning/records';
import { havingSeen } from '@/planning/stamping';
import type { Task } from '@/types/records.types';

export function PhaseEditorSheet({ route }: ScreenProps<'PhaseEditor'>) {
  const project = useProject();
  const { newId } = useServices().device;
  const { edit } = useEditing(project.id);
  const phases = byId(project.phases);
  const [id] = useState(() => route.params.phaseId ?? newId());
  const [opened] = useState(phases.get(id)?.name ?? '');
  const [seen] = useState(project.seen);
  const [name, setName] = useState(opened);
  const [membership, setMembership] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [hasTried, setTried] = useState(false);
  const problem = nameProblem(name, TEXT_LIMITS.phaseName);
  const leave = useDiscardGuard(name.trim() !== opened || membership.size > 0);

  function save() {
    setTried(true);
    const change = savePhase(id, { opened, typed: name.trim() }, membership);
    if (!problem && edit(havingSeen(seen, change))) leave();
  }

  function rowFor(task: Task) {
    const isMember = membership.get(task.id) ?? task.phaseId === id;
    const other = isMember || task.phaseId === id ? undefined : phases.get(task.phaseId ?? '');
    return (
      <MenuRow
        role="checkbox"
        label={task.name}
        detail={other && `In ${other.name}`}
        isChosen={isMember}
        onPress={() => setMembership(new Map(membership).set(task.id, !isMember))}
      />
    );
  }

  return (
    <ListSheet
      title={route.params.phaseId ? 'Edit phase' : 'New phase'}
      subtitle="Name it, and tap the tasks that belong to it"
      items={project.tasks}
      keyOf={(task) => task.id}
      renderItem={rowFor}
      whenEmpty={
        <BlankSlate
          icon="folder"
          title="No tasks yet"
          detail="Tasks that you add next go into this phase."
        />
      }
      footer={<ActionButton label="Save" onPress={save} style={fill} />}
    >
      <TextField
        label="Name"
        placeholder="Phase name"
        autoFocus={!route.params.phaseId}
        enterKeyHint="done"
        value={name}
        error={hasTried ? problem : null}
        onChangeText={setName}
      />
    </ListSheet>
  );
}
