import { StyleSheet, View } from 'react-native';

import { UntilField } from '@/components/catchUp/UntilField';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { taskCalendar } from '@/planning/dates/calendar';
import {
  answerKindsFor,
  defaultAnswer,
  soonestLaterEnd,
  type Answer,
  type AnswerKind,
} from '@/planning/progress/catchUp';
import { hasChecklist } from '@/planning/progress/progress';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

const ANSWER_NAMES: Record<AnswerKind, string> = {
  done: 'Done',
  onTrack: 'On track',
  longer: 'Needs longer',
  notStarted: 'Not started',
};

interface BehindCardProps {
  project: Project;
  calendar: WorkCalendar;
  task: Task;
  /** The task as all the answers so far would leave it. */
  result: Task;
  answer: Answer | undefined;
  onAnswer(answer: Answer | undefined): void;
  /** Called when an answer makes the card show its date field. */
  onUnfold(): void;
}

function whyBehindText({ start, end, progress }: Task, today: Day, dayText: (day: Day) => string) {
  function when(day: Day) {
    if (day === today - 1) return 'yesterday';
    if (day === today) return 'today';
    return day === today + 1 ? 'tomorrow' : dayText(day);
  }

  const done = progress > 0 ? ` · ${progress}% done` : '';
  if (end < today) return `Was due ${when(end)}${done}`;
  return progress === 0 ? `Should have started ${when(start)}` : `Due ${when(end)}${done}`;
}

export function BehindCard({
  project,
  calendar,
  task,
  result,
  answer,
  onAnswer,
  onUnfold,
}: BehindCardProps) {
  const navigation = useAppNavigation();
  const dates = useDateText();
  const today = useToday();
  const consequences = [
    result.start !== task.start && `Moves to ${dates.span(result)}`,
    result.progress !== task.progress && !result.done && `Counts as ${result.progress}% done`,
  ].filter(Boolean);

  /** A second tap takes an answer back. */
  function choose(kind: AnswerKind) {
    const given = kind === answer?.kind ? undefined : defaultAnswer(kind, task, today, calendar);
    onAnswer(given);
    if (given?.kind === 'longer') onUnfold();
  }

  return (
    <Panel style={styles.card}>
      <View accessible>
        <Label kind="title">{task.name}</Label>
        <Label kind="caption" ink="muted">
          {whyBehindText(task, today, dates.day)}
        </Label>
      </View>
      <Line wraps gap={6} role="radiogroup" aria-label={task.name}>
        {answerKindsFor(project, task, today).map((kind) => (
          <View key={kind} style={styles.choice}>
            <ChoicePill
              isRound
              role="radio"
              label={ANSWER_NAMES[kind]}
              isChosen={kind === answer?.kind}
              onPress={() => choose(kind)}
            />
          </View>
        ))}
      </Line>
      {answer?.kind === 'longer' && (
        <UntilField
          taskName={task.name}
          calendar={taskCalendar(calendar, task)}
          value={result.end}
          // An end that a predecessor has pushed past the answer cannot come any sooner.
          min={result.end > answer.until ? result.end : soonestLaterEnd(task, today, calendar)}
          onChange={(until) => onAnswer({ kind: 'longer', until })}
        />
      )}
      {consequences.length > 0 && (
        <Label kind="caption" ink="muted">
          {consequences.join(' · ')}
        </Label>
      )}
      {hasChecklist(project, task.id) && !answer && (
        <ActionButton
          look="text"
          label="Under way? Tick its checklist"
          onPress={() =>
            navigation.navigate('TaskEditor', { projectId: project.id, taskId: task.id })
          }
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.inset, gap: SPACE.sm },
  choice: { flexGrow: 1 },
});
