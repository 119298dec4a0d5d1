import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACE } from '@/constants/theme';
import type { Task } from '@/types/records.types';

interface DateOptionsProps {
  task: Task;
  hasDaysOff: boolean;
  onFix(isFixed: boolean): void;
  onRunOnDaysOff(runsOnDaysOff: boolean): void;
}

/** Few tasks need these switches, so they are folded away until one is on or they are asked for. */
export function DateOptions({ task, hasDaysOff, onFix, onRunOnDaysOff }: DateOptionsProps) {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && (task.isFixed || (hasDaysOff && task.runsOnDaysOff))) setOpen(true);

  if (!isOpen) {
    return (
      <ActionButton
        look="text"
        label="More date options"
        onPress={() => setOpen(true)}
        style={styles.more}
      />
    );
  }
  return (
    <>
      {hasDaysOff && (
        <SwitchRow
          label="Runs on days off"
          detail="Counts weekends and holidays too"
          value={task.runsOnDaysOff}
          onChange={onRunOnDaysOff}
        />
      )}
      <SwitchRow
        label="Fixed date"
        detail="Dependencies never move it"
        feature="fixedDates"
        value={task.isFixed}
        onChange={onFix}
      />
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', margin: -SPACE.sm },
});
