import { StyleSheet } from 'react-native';

import { PreviewRow } from '@/components/quickAdd/PreviewRow';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/theme';
import { useCalendar } from '@/hooks/project/useCalendar';
import { listedPlan, type ListOptions, type ListedLine } from '@/planning/creating/listedPlan';
import { overallSpan } from '@/planning/dates/days';
import { ancestorsOf, isPhase, isTask, type OutlineItem } from '@/planning/outline/outline';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** Every row is drawn again as the list is typed, so a longer list shows only its beginning. */
const MOST_LINES = 100;

interface ListPreviewProps {
  project: Project;
  lines: ListedLine[];
  options: ListOptions;
}

/** Neighbouring tasks of one phase, under a path such as "House › Roof". */
function groupsOf(items: OutlineItem[]) {
  const phases = items.filter(isPhase);
  const groups: { phaseId: string | null; path: string; tasks: Task[] }[] = [];
  for (const item of items) {
    const phaseId = isTask(item) ? item.phaseId : item.id;
    const last = groups.at(-1);
    if (last?.phaseId !== phaseId) {
      // A phase that begins with an inner one needs no group, since the path names it.
      if (last?.phaseId === item.phaseId && last.tasks.length === 0) groups.pop();
      const path = ancestorsOf({ phases }, item).reverse();
      if (isPhase(item)) path.push(item);
      groups.push({ phaseId, path: path.map(({ name }) => name).join(' › '), tasks: [] });
    }
    if (isTask(item)) groups.at(-1)!.tasks.push(item);
  }
  return groups;
}

/** Nothing here is stored, so ids need only differ from each other. */
function previewIds() {
  let count = 0;
  return () => `preview-${++count}`;
}

/** Each line as it was read, with the dates that it would get. */
export function ListPreview({ project, lines, options }: ListPreviewProps) {
  const calendar = useCalendar(project.settings);
  const tools = { calendar, newId: previewIds() };
  const { items } = listedPlan(project, lines.slice(0, MOST_LINES), options, tools);
  const whole = overallSpan(items.filter(isTask));
  const showsPeople = items.some((item) => isTask(item) && item.people.length > 0);

  return (
    <>
      {groupsOf(items).map(({ path, tasks }, index) => (
        <Section
          key={index}
          title={[path, countText(tasks.length, 'task')].filter(Boolean).join(' · ')}
        >
          {whole && tasks.length > 0 && (
            <Panel isFlush style={styles.card}>
              {tasks.map((task) => (
                <PreviewRow key={task.id} task={task} whole={whole} showsPeople={showsPeople} />
              ))}
            </Panel>
          )}
        </Section>
      ))}
      {lines.length > MOST_LINES && (
        <Label
          kind="caption"
          ink="muted"
        >{`And ${countText(lines.length - MOST_LINES, 'more line')}.`}</Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
});
