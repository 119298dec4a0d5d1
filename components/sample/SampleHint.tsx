import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import type { IconName } from '@/constants/icons';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useActions, useRuntime } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { hasPulledIn } from '@/planning/creating/sample';
import { decidingPredecessor } from '@/planning/dependencies/pushing';
import { countPulledIn, pullIn } from '@/planning/edits/pullIn';
import { shiftTasks } from '@/planning/edits/shift';
import { updateTask } from '@/planning/edits/tasks';
import { byId } from '@/planning/records';

const DELAY_DAYS = 5;

interface Hint {
  icon: IconName;
  title: string;
  detail: string;
  /** The button does what the hint asks for, so that nothing needs dragging. */
  action: string;
  onPress(): unknown;
}

/** The hint follows from the plan as it stands, so it is right after an Undo or any other edit. */
function useHint(): Hint {
  const project = useProject();
  const calendar = useCalendar(project.settings);
  const { sample, stores } = useRuntime();
  const { previewEdit } = useActions();
  const { edit } = useEditing(project.id);
  const { startNew } = useProjectActions();
  const today = useToday();
  const deliveryId = useStore(sample, (state) => state?.deliveryId ?? '');
  const undoSteps = useStore(stores.projects, (state) => state.histories[project.id].undo);
  const delivery = byId(project.tasks).get(deliveryId);

  if (!delivery || hasPulledIn(undoSteps)) {
    return {
      icon: 'check',
      title: 'Now plan your own',
      detail: 'It is free to start. Tasks that move each other come with Pro.',
      action: 'New project',
      onPress: startNew,
    };
  }
  const pull = pullIn([deliveryId], today);
  if (countPulledIn(previewEdit(project, pull)) > 0) {
    return {
      icon: 'pullIn',
      title: 'Win the time back',
      detail: 'Tap Pull in, just above or in the menu of the delivery.',
      action: 'Show me',
      onPress: () => edit(pull),
    };
  }
  const earliest = decidingPredecessor(project, deliveryId, calendar)?.earliest ?? today;
  if (delivery.start > earliest) {
    return {
      icon: 'undo',
      title: 'The rest moved with it',
      detail: 'Good news: it can come sooner after all. Drag the delivery back.',
      action: 'Show me',
      onPress: () => edit(updateTask(deliveryId, { start: earliest, end: earliest })),
    };
  }
  return {
    icon: 'shift',
    title: 'The delivery is delayed',
    detail: `Hold the diamond of “${delivery.name}”, then drag it to the right.`,
    action: 'Show me',
    onPress: () => edit(shiftTasks(({ id }) => id === deliveryId, DELAY_DAYS)),
  };
}

/** Leads through a delay and back, one hint at a time, and then to a project of one's own. */
export function SampleHint() {
  const { icon, title, detail, action, onPress } = useHint();
  useEffect(() => {
    // Android reads a notice out by itself.
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(`${title}. ${detail}`, { queue: true });
  }, [title, detail]);

  return (
    <Notice icon={icon} tone="action" title={title} detail={detail}>
      <ActionButton look="text" label={action} onPress={onPress} />
    </Notice>
  );
}
