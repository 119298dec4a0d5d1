import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { FreePartNotice } from '@/components/quickAdd/FreePartNotice';
import { ListPreview } from '@/components/quickAdd/ListPreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { DayPicker } from '@/components/ui/DayPicker';
import { FieldError } from '@/components/ui/FieldError';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Pair } from '@/components/ui/Pair';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { TierTag } from '@/components/ui/TierTag';
import { PLAN_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { readList } from '@/formats/quickAdd/readList';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useKnownPeople } from '@/hooks/people/usePeople';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useGate } from '@/hooks/tiers/useTier';
import { useRuntime } from '@/hooks/useApp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import type { ListedLine } from '@/planning/creating/listedPlan';
import { placementAtEnd } from '@/planning/creating/newTasks';
import { workingDayOnOrAfter } from '@/planning/dates/calendar';
import { countTasks, freePartOf, listProblem, quickAdd } from '@/planning/edits/quickAdd';
import { afterPaint } from '@/utils/afterPaint';
import { countText } from '@/utils/countText';

export function QuickAddSheet({ route: { params } }: ScreenProps<'QuickAdd'>) {
  const project = useProject();
  const { edit } = useEditing(project.id);
  const calendar = useCalendar(project.settings);
  const today = useToday();
  const dates = useDateText();
  const gate = useGate();
  const { dateText } = useRuntime();
  const knownPeople = useKnownPeople();
  const context = useMemo(
    () => ({ dates: dateText, today, knownPeople }),
    [dateText, today, knownPeople],
  );
  const [text, setText] = useState(params.text ?? '');
  const [placement, setPlacement] = useState(() => {
    const atEnd = placementAtEnd(project, today, params.phaseId);
    return { ...atEnd, start: workingDayOnOrAfter(calendar, atEnd.start) };
  });
  const [isPickingStart, setPickingStart] = useState(false);
  const [duration, setDuration] = useState(1);
  const [durationProblem, setDurationProblem] = useState<string | null>(null);
  const [addsDependencies, setAddsDependencies] = useState(false);
  const options = { placement, parentId: params.phaseId ?? null, duration };

  // The preview may trail the typing, so adding reads the text afresh.
  const previewed = useDeferredValue(text);
  const lines = useMemo(() => readList(previewed, context), [previewed, context]);
  const count = countTasks(lines);
  const problem = listProblem(lines);
  const leave = useDiscardGuard(lines.length > 0);

  async function add(added: ListedLine[]) {
    await afterPaint();
    edit(
      quickAdd(added, options, addsDependencies),
      `Added ${countText(countTasks(added), 'task')}`,
      leave,
    );
  }

  const status = !problem && (
    <FreePartNotice
      project={project}
      lines={lines}
      onAdd={(room) => add(freePartOf(readList(text, context), room))}
    />
  );

  const footer = (
    <Line wraps gap={SPACE.cards} style={fill}>
      <ChoicePill
        label="Link in order"
        isChosen={addsDependencies}
        onPress={() =>
          gate(addsDependencies ? undefined : 'dependencies', () =>
            setAddsDependencies(!addsDependencies),
          )
        }
      >
        <TierTag feature="dependencies" />
      </ChoicePill>
      <ActionButton
        label={`Add ${count > 0 ? countText(count, 'task') : 'tasks'}`}
        disabled={count === 0 || problem !== null || durationProblem !== null}
        onPress={() => add(readList(text, context))}
        style={styles.add}
      />
    </Line>
  );

  const phase = project.phases.find(
    ({ id }) => id === (lines[0]?.kind === 'phase' ? params.phaseId : placement.phaseId),
  );
  return (
    <Sheet
      title="Quick add"
      subtitle={phase && `To ${phase.name}`}
      isTall
      status={status}
      footer={footer}
    >
      <View style={styles.field}>
        <TextField
          label="Task names"
          placeholder={`Bathroom:\nPipes 3d\nTiles 1w\nSign-off 0d`}
          multiline
          autoFocus
          value={text}
          error={problem}
          onChangeText={setText}
        />
        <Label kind="small" ink="muted">
          One task a line. Add 3d or 2w, a date, or @someone.
        </Label>
      </View>
      <View style={styles.field}>
        <Pair>
          <Section title="Start">
            <PickerField
              label="Start"
              text={dates.day(placement.start)}
              isOpen={isPickingStart}
              onPress={() => setPickingStart(!isPickingStart)}
            />
          </Section>
          <Section title="Days each">
            <Stepper
              label="Days each"
              min={1}
              max={PLAN_LIMITS.typedDays}
              value={duration}
              onChange={setDuration}
              onProblem={setDurationProblem}
            />
          </Section>
        </Pair>
        <FieldError message={durationProblem} />
        {isPickingStart && (
          <DayPicker
            label="Start"
            value={placement.start}
            onPick={(start) => setPlacement({ ...placement, start })}
            onClose={() => setPickingStart(false)}
          />
        )}
      </View>
      <ListPreview project={project} lines={lines} options={options} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  add: { flexGrow: 1 },
});
