import { useState } from 'react';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { AddRow } from '@/components/ui/AddRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { DEFAULT_REMINDER_TIME } from '@/constants/reminders';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { useActions, useServices } from '@/hooks/useApp';
import { UNSTAMPED, patchRecord } from '@/planning/records';
import type { Reminder } from '@/types/records.types';

const FIRST_TIMING = { kind: 'start', time: DEFAULT_REMINDER_TIME, customOffsetDays: 0 } as const;

export function ReminderSection({ draft: { task, reminders }, onChange }: DraftProps) {
  const { newId } = useServices().device;
  const { askReminderPermission } = useActions();
  const [openId, setOpenId] = useState<string | null>(null);

  function change(rewrite: (list: Reminder[]) => Reminder[]) {
    onChange((draft) => ({ ...draft, reminders: rewrite(draft.reminders) }));
  }

  function add() {
    const reminder = { id: newId(), stamps: UNSTAMPED, taskId: task.id, ...FIRST_TIMING };
    change((list) => [...list, reminder]);
    setOpenId(reminder.id);
    void askReminderPermission();
  }

  return (
    <Section title="Reminders">
      {reminders.length > 0 && <PermissionNotice />}
      <Panel isFlush>
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            task={task}
            reminder={reminder}
            isOpen={openId === reminder.id}
            onToggle={() => setOpenId(openId === reminder.id ? null : reminder.id)}
            onChange={(fields) => change((list) => patchRecord(list, reminder.id, fields))}
            onRemove={() => change((list) => list.filter(({ id }) => id !== reminder.id))}
          />
        ))}
        <AddRow label="Add reminder" feature="reminders" onPress={add} />
      </Panel>
    </Section>
  );
}
