import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaskCard } from '@/components/list/TaskCard';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useTaskStates } from '@/hooks/useTaskStates';
import { mostPressingFirst, type Agenda, type AgendaEntry } from '@/planning/agenda';

const GROUPS = [
  { key: 'overdue', title: 'Overdue' },
  { key: 'due', title: 'Due today' },
  { key: 'underWay', title: 'Under way' },
  { key: 'starting', title: 'Starting this week' },
] as const;

interface AgendaListProps {
  agenda: Agenda;
  onTick(taskId: string): void;
}

export function AgendaList({ agenda, onTick }: AgendaListProps) {
  const { bottom } = useSafeAreaInsets();
  const sections = GROUPS.map((group) => ({
    ...group,
    data: mostPressingFirst(agenda[group.key], group.key),
  })).filter(({ data }) => data.length > 0);

  if (sections.length === 0) {
    return (
      <BlankSlate
        icon="check"
        tone="success"
        title="All clear"
        detail="Nothing is overdue, under way or starting in the next 7 days."
      />
    );
  }
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ project, task }) => `${project.id} ${task.id}`}
      renderSectionHeader={({ section }) => (
        <Label
          role="heading"
          kind="section"
          ink="muted"
          style={styles.heading}
        >{`${section.title} · ${section.data.length}`}</Label>
      )}
      renderItem={({ item }) => <Entry {...item} onTick={onTick} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.md }]}
    />
  );
}

function Entry({ project, task, onTick }: AgendaEntry & Pick<AgendaListProps, 'onTick'>) {
  const stateOf = useTaskStates(project);
  return (
    <TaskCard
      projectId={project.id}
      projectName={project.settings.name}
      task={task}
      onTick={onTick}
      {...stateOf(task)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  heading: { paddingVertical: SPACE.sm },
});
