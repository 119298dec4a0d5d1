import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ImageSection } from '@/components/images/ImageSection';
import { Sheet } from '@/components/layout/Sheet';
import { ReminderSection } from '@/components/reminders/ReminderSection';
import { DateSection } from '@/components/task/DateSection';
import { PredecessorSection } from '@/components/task/PredecessorSection';
import { ProgressSection } from '@/components/task/ProgressSection';
import { WhoSection } from '@/components/task/WhoSection';
import { ActionButton } from '@/components/ui/ActionButton';
import { ColourChoice } from '@/components/ui/ColourChoice';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { Routes } from '@/constants/routes';
import { SPACE } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useSay } from '@/hooks/feedback/useSay';
import { NO_PHASE, useChoosePhase } from '@/hooks/tasks/useChoosePhase';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useTaskDraft, type DraftProps } from '@/hooks/tasks/useTaskDraft';
import { useAppNavigation, useClose } from '@/hooks/useAppNavigation';
import { withFields } from '@/planning/editor/taskDraft';
import { pathText } from '@/planning/outline/outline';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

interface TaskFormProps {
  project: Project;
  params: Routes['TaskEditor'];
}

export function TaskForm({ project, params }: TaskFormProps) {
  const form = useTaskDraft(project, params);
  const { draft, setDraft, hasChanges, problems, save, startNext } = form;
  const { deleteTask } = useRowActions(project.id);
  const leave = useDiscardGuard(hasChanges);
  const navigation = useAppNavigation();
  const close = useClose();
  const say = useSay();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const nameRef = useRef<TextInput>(null);
  const { task } = draft;
  const isNew = params.taskId === undefined;
  const sectionProps = { project, draft, onChange: setDraft };
  const setFields = (fields: Partial<Task>) => setDraft((current) => withFields(current, fields));

  function trySave(onSaved: () => void, announcement?: string) {
    if (save(onSaved, announcement)) return;
    if (problems.gap) say(`The gap cannot be read. ${problems.gap}`);
    else if (problems.notes) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  function startAnother() {
    startNext();
    scrollRef.current?.scrollTo({ y: 0 });
    nameRef.current?.focus();
  }

  const saveAndClose = () => trySave(leave);
  const saveAndAddAnother = () => trySave(startAnother, `Added “${task.name.trim()}”`);

  function addSeveral() {
    const list = { projectId: project.id, phaseId: params.phaseId, text: task.name.trim() };
    const openQuickAdd = () => navigation.replace('QuickAdd', list);
    // Only the name goes along, so the guard still asks before anything else is dropped.
    if (form.hasChangesBesidesName) openQuickAdd();
    else leave(openQuickAdd);
  }

  async function deleteAndClose() {
    if (await deleteTask(task)) leave();
  }

  const footer = (
    <>
      {isNew ? (
        <ActionButton
          look="plain"
          label="Save and add another"
          onPress={saveAndAddAnother}
          style={styles.second}
        />
      ) : (
        <ActionButton look="plain" label="Cancel" onPress={close} />
      )}
      <ActionButton label="Save" onPress={saveAndClose} style={styles.save} />
    </>
  );

  return (
    <Sheet title={isNew ? 'New task' : 'Edit task'} isTall footer={footer} scrollRef={scrollRef}>
      <View>
        <TextField
          ref={nameRef}
          label="Name"
          placeholder="Task name"
          autoFocus={isNew}
          enterKeyHint="done"
          value={task.name}
          error={problems.name}
          onChangeText={(name) => setFields({ name })}
        />
        {isNew && (
          <ActionButton
            look="text"
            icon="quickAdd"
            label="Add several at once"
            onPress={addSeveral}
            style={styles.several}
          />
        )}
      </View>
      <DateSection
        key={task.id}
        {...sectionProps}
        heldBy={form.heldBy}
        problems={problems}
        onDurationProblem={form.setDurationProblem}
      />
      <WhoSection {...sectionProps} />
      <Section title="Colour">
        <ColourChoice value={task.colour} onChange={(colour) => setFields({ colour })} />
      </Section>
      <ProgressSection {...sectionProps} />
      {project.phases.length > 0 && <PhaseSection {...sectionProps} />}
      <PredecessorSection
        {...sectionProps}
        isHeld={form.heldBy !== undefined}
        gapProblem={problems.gap}
        onGapProblem={form.setGapProblem}
      />
      <ReminderSection {...sectionProps} />
      <ImageSection {...sectionProps} />
      <Section title="Notes">
        <TextField
          label="Notes"
          multiline
          value={task.notes}
          error={problems.notes}
          onChangeText={(notes) => setFields({ notes })}
        />
      </Section>
      {!isNew && (
        <ActionButton
          look="danger"
          icon="delete"
          label="Delete task"
          onPress={() => void deleteAndClose()}
        />
      )}
    </Sheet>
  );
}

function PhaseSection({ project, draft, onChange }: DraftProps) {
  const choosePhase = useChoosePhase(project);
  const text = pathText(project, draft.task) ?? NO_PHASE.label;

  async function choose() {
    const phaseId = await choosePhase(draft.task);
    if (phaseId !== undefined) onChange((current) => withFields(current, { phaseId }));
  }

  return (
    <Section title="Phase">
      <PickerField label="Phase" icon="folder" text={text} onPress={choose} />
    </Section>
  );
}

const styles = StyleSheet.create({
  several: { alignSelf: 'flex-end', marginBottom: -SPACE.md },
  second: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
