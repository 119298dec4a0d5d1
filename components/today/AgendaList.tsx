import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaskRow } from '@/components/list/TaskRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { CORNER, SPACE } from '@/constants/theme';
import { useTaskStates } from '@/hooks/tasks/useTaskStates';
import { themedStyles } from '@/hooks/useTheme';
import { showsTask } from '@/planning/people/filter';
import { mostPressingFirst, type Agenda, type AgendaEntry } from '@/planning/progress/agenda';
import type { PersonFilter } from '@/types/people.types';

const GROUPS = [
  { key: 'overdue', title: 'Overdue' },
  { key: 'due', title: 'Due today' },
  { key: 'underWay', title: 'Under way' },
  { key: 'starting', title: 'Starting this week' },
] as const;

interface AgendaListProps {
  agenda: Agenda;
  filter: PersonFilter | undefined;
  onTick(taskId: string): void;
}

export function AgendaList({ agenda, filter, onTick }: AgendaListProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isShown = ({ task }: AgendaEntry) => !filter || showsTask(filter, task);
  const sections = GROUPS.map((group) => ({
    ...group,
    data: mostPressingFirst(agenda[group.key].filter(isShown), group.key),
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
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.cardSlice,
            index === 0 && styles.cardTop,
            index === section.data.length - 1 && styles.cardBottom,
          ]}
        >
          <Entry {...item} onTick={onTick} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.md }]}
    />
  );
}

function Entry({ project, task, onTick }: AgendaEntry & Pick<AgendaListProps, 'onTick'>) {
  const styles = useStyles();
  const stateOf = useTaskStates(project);
  return (
    <TaskRow
      style={styles.row}
      projectId={project.id}
      projectName={project.settings.name}
      task={task}
      onTick={onTick}
      {...stateOf(task)}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: SPACE.md },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  // The rows of a group are mounted one by one, and together look like one card.
  cardSlice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
  row: { paddingVertical: 3, paddingLeft: 2, paddingRight: SPACE.inset },
}));
