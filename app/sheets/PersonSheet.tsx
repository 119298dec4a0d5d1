import { StyleSheet, View } from 'react-native';

import { ListSheet } from '@/components/layout/ListSheet';
import { TaskLine } from '@/components/list/TaskLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { useSchedules, useWorkload } from '@/hooks/people/useSchedules';
import { useTaskStates } from '@/hooks/tasks/useTaskStates';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { overlaps } from '@/planning/dates/days';
import { describeClash, describeFreeTime, type Clash } from '@/planning/people/workload';
import type { AgendaEntry } from '@/planning/progress/agenda';

/** One person's lane in words: every unfinished task by date, with its clashes. */
export function PersonSheet({ route, navigation }: ScreenProps<'Person'>) {
  const { person } = route.params;
  const dates = useDateText();
  const workload = useWorkload(person, useSchedules());
  const rename = () => navigation.replace('RenamePerson', { person });

  return (
    <ListSheet
      title={person}
      subtitle={describeFreeTime(workload, dates.span)}
      items={workload.entries}
      keyOf={({ project, task }) => `${project.id} ${task.id}`}
      renderItem={(entry) => <Entry {...entry} clashes={workload.clashes} />}
      whenEmpty={
        <BlankSlate icon="check" tone="success" title="All done" detail="No task is waiting." />
      }
      footer={
        <ActionButton look="plain" icon="edit" label="Rename" onPress={rename} style={fill} />
      }
    />
  );
}

function Entry({ project, task, clashes }: AgendaEntry & { clashes: Clash[] }) {
  const navigation = useAppNavigation();
  const dates = useDateText();
  const stateOf = useTaskStates(project);
  return (
    <View style={styles.entry}>
      <TaskLine
        task={task}
        projectName={project.settings.name}
        {...stateOf(task)}
        onPress={() =>
          navigation.navigate('TaskEditor', { projectId: project.id, taskId: task.id })
        }
      />
      {clashes
        .filter((clash) => overlaps(clash, task))
        .map((clash) => (
          <Label key={clash.start} kind="tag" ink="warning" style={styles.clash}>
            {describeClash(clash, dates.span)}
          </Label>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACE.inset, paddingVertical: SPACE.xs },
  clash: { paddingBottom: SPACE.xs },
});
