import { useState } from 'react';

import { ListSheet } from '@/components/layout/ListSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { fill } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { addPhase, savePhase } from '@/planning/edits/phases';
import { nameProblem } from '@/planning/names';
import { pathText, tasksIn, tasksInOrder } from '@/planning/outline';
import { byId } from '@/planning/records';
import { havingSeen } from '@/planning/stamping';
import type { Task } from '@/types/records.types';

export function PhaseEditorSheet({ route }: ScreenProps<'PhaseEditor'>) {
  const { phaseId, parentId } = route.params;
  const project = useProject();
  const { edit } = useEditing(project.id);
  const [opened] = useState(byId(project.phases).get(phaseId ?? ''));
  const [seen] = useState(project.seen);
  const [name, setName] = useState(opened?.name ?? '');
  const [membership, setMembership] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [hasTried, setTried] = useState(false);
  const problem = nameProblem(name, TEXT_LIMITS.phaseName);
  const leave = useDiscardGuard(name.trim() !== (opened?.name ?? '') || membership.size > 0);

  function save() {
    setTried(true);
    const memberIds = [...membership.keys()].filter((id) => membership.get(id));
    const change = opened
      ? savePhase(opened, name.trim(), membership)
      : addPhase(name.trim(), memberIds, parentId);
    if (!problem && edit(havingSeen(seen, change))) leave();
  }

  function rowFor(task: Task) {
    const wasMember = task.phaseId === phaseId;
    const isMember = membership.get(task.id) ?? wasMember;
    const other = isMember || wasMember ? undefined : pathText(project, task);
    return (
      <MenuRow
        role="checkbox"
        label={task.name}
        detail={other && `In ${other}`}
        isChosen={isMember}
        onPress={() => setMembership(new Map(membership).set(task.id, !isMember))}
      />
    );
  }

  return (
    <ListSheet
      title={opened ? 'Edit phase' : 'New phase'}
      subtitle="Name it, and tap the tasks that belong to it"
      items={parentId ? tasksIn(project, parentId) : tasksInOrder(project)}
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
        autoFocus={!opened}
        enterKeyHint="done"
        value={name}
        error={hasTried ? problem : null}
        onChangeText={setName}
      />
    </ListSheet>
  );
}
