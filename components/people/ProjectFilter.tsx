import { PersonChips } from '@/components/people/PersonChips';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useView } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { useClose } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useDateText';
import { isPhaseRow, rowsInSight, withPersonInSight } from '@/planning/outline/rows';
import { showsTask } from '@/planning/people/filter';
import { includesPerson, peopleOn } from '@/planning/people/names';
import type { Project } from '@/types/project.types';
import { countText, numberText } from '@/utils/countText';

/** Shows one person's tasks, or everyone's, and goes to that person's next task. */
function useShowTasksOf(project: Project): (person: string | undefined) => void {
  const { putProject, changeView } = useActions();
  const today = useToday();
  return (person) => {
    const filtered = person === undefined ? undefined : withPersonInSight(project, person);
    putProject(filtered ?? { ...project, personFilter: undefined });
    // When the filter is cleared, the view stays at the next task of the person who was shown.
    const rows = rowsInSight(filtered ?? project);
    const next = rows.find((row) => !isPhaseRow(row) && row.end >= today) ?? rows.at(0);
    changeView(project.id, { revealId: next?.id ?? null });
  };
}

/** For the View menu. */
export function FilterChoice({ project }: { project: Project }) {
  const showTasksOf = useShowTasksOf(project);
  const close = useClose();
  const people = peopleOn(project.tasks);
  if (people.length === 0) return null;
  return (
    <Section title="Whose tasks">
      <PersonChips
        people={people}
        chosen={project.personFilter?.person}
        onChoose={(person) => {
          showTasksOf(person);
          close();
        }}
      />
    </Section>
  );
}

/** Stands under the chart or the List for as long as tasks are left out. */
export function FilterNotice({ project }: { project: Project }) {
  const showTasksOf = useShowTasksOf(project);
  const showsRows = useView(project.id, ({ mode }) => mode !== 'images');
  const { personFilter: filter, tasks } = project;
  if (!filter || !showsRows) return null;
  const shown = tasks.filter((task) => showsTask(filter, task));
  const others = shown.filter(({ people }) => !includesPerson(people, filter.person)).length;
  const theirs = `${numberText(shown.length - others)} of ${countText(tasks.length, 'task')}`;
  return (
    <Notice
      icon="people"
      tone="action"
      title={`Only ${filter.person}`}
      detail={others > 0 ? `${theirs}, and ${countText(others, 'other')}` : theirs}
    >
      <ActionButton look="text" label="Show all" onPress={() => showTasksOf(undefined)} />
    </Notice>
  );
}
