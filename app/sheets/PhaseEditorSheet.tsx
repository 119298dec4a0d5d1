import { useState } from 'react';

import { ListSheet } from '@/components/layout/ListSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { fill } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { addPhase, savePhase } from '@/planning/edits/phases';
import { havingSeen } from '@/planning/merge/stamping';
import { nameProblem } from '@/planning/names';
import {
  outermostOf,
  pathText,
  tasksIn,
  tasksInOrder,
  type OutlineItem,
} from '@/planning/outline/outline';
import { byId } from '@/planning/records';

export function PhaseEditorSheet({ route }: ScreenProps<'PhaseEditor'>) {
  const { phaseId, parentId, memberIds: givenIds } = route.params;
  const project = useProject();
  const { edit } = useEditing(project.id);
  const [opened] = useState(byId(project.phases).get(phaseId ?? ''));
  const [seen] = useState(project.seen);
  const [name, setName] = useState(opened?.name ?? '');
  const given = outermostOf(project, givenIds ?? []);
  const [firstMembership] = useState(new Map(given.map(({ id }) => [id, true])));
  const [membership, setMembership] = useState(firstMembership);
  const [hasTried, setTried] = useState(false);
  const tasks = parentId ? tasksIn(project, parentId) : tasksInOrder(project);
  const problem = nameProblem(name, TEXT_LIMITS.phaseName);
  const leave = useDiscardGuard(
    name.trim() !== (opened?.name ?? '') || membership !== firstMembership,
  );

  function save() {
    setTried(true);
    if (problem) return;
    const memberIds = [...membership.keys()].filter((id) => membership.get(id));
    const change = opened
      ? savePhase(opened, name.trim(), membership)
      : addPhase(name.trim(), memberIds, parentId);
    if (edit(havingSeen(seen, change))) leave();
  }

  function rowFor(item: OutlineItem) {
    const wasMember = item.phaseId === phaseId;
    const isMember = membership.get(item.id) ?? wasMember;
    const other = isMember || wasMember ? undefined : pathText(project, item);
    return (
      <MenuRow
        role="checkbox"
        label={item.name}
        detail={other && `In ${other}`}
        isChosen={isMember}
        onPress={() => setMembership(new Map(membership).set(item.id, !isMember))}
      />
    );
  }

  return (
    <ListSheet
      title={opened ? 'Edit phase' : 'New phase'}
      subtitle="Name it, and tap the tasks that belong to it"
      items={givenIds ? given : tasks}
      keyOf={(item) => item.id}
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
