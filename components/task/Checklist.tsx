import { TextInput } from 'react-native';
import { NestedReorderableList } from 'react-native-reorderable-list';
import { useStore } from 'zustand';

import { AddRow } from '@/components/ui/AddRow';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line } from '@/components/ui/Line';
import { ReorderGrip, useGripGesture } from '@/components/ui/ReorderGrip';
import { TEXT_LIMITS } from '@/constants/limits';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { useHasFeature } from '@/hooks/tiers/useTier';
import { useServices, useStores } from '@/hooks/useApp';
import { withChecklist, writtenItems } from '@/planning/editor/taskDraft';
import { insertInOrder, moveToIndex } from '@/planning/outline/ordering';
import { blankItem, patchRecord } from '@/planning/records';
import type { ChecklistItem } from '@/types/records.types';

export function Checklist({ draft, onChange }: DraftProps) {
  const field = useFieldStyles();
  const { newId } = useServices().device;
  const deviceId = useStore(useStores().projects, (state) => state.deviceId);
  const canAdd = useHasFeature('checklists');
  const gripGesture = useGripGesture();

  function change(rewrite: (items: ChecklistItem[]) => ChecklistItem[]) {
    onChange((current) => withChecklist(current, rewrite(current.checklist)));
  }

  function add() {
    const item = blankItem({ id: newId(), taskId: draft.task.id, text: '' });
    change((items) => {
      const written = writtenItems(items);
      return insertInOrder(written, written.length, [item], deviceId);
    });
  }

  function renderItem({ item, index }: { item: ChecklistItem; index: number }) {
    const patch = (fields: Partial<ChecklistItem>) =>
      change((items) => patchRecord(items, item.id, fields));
    const leadsToAnother = canAdd && item.text !== '' && index === draft.checklist.length - 1;
    const name = item.text || 'empty item';
    return (
      <Line gap={0}>
        <CheckCircle
          label={name}
          isChecked={item.checked}
          onChange={(checked) => patch({ checked })}
        />
        <TextInput
          aria-label={`Item ${index + 1}`}
          autoFocus={item.text === ''}
          maxLength={TEXT_LIMITS.checklistItem}
          value={item.text}
          onChangeText={(text) => patch({ text })}
          submitBehavior={leadsToAnother ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={leadsToAnother ? add : undefined}
          style={field.input}
        />
        <GlyphButton
          icon="close"
          label={`Remove ${name}`}
          onPress={() => change((items) => items.filter(({ id }) => id !== item.id))}
        />
        <ReorderGrip
          name={name}
          onStep={(places) => change((items) => moveToIndex(items, item.id, index + places))}
        />
      </Line>
    );
  }

  return (
    <>
      <NestedReorderableList
        data={draft.checklist}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        scrollEnabled={false}
        initialNumToRender={Math.max(1, draft.checklist.length)}
        keyboardShouldPersistTaps="handled"
        panGesture={gripGesture}
        onReorder={({ from, to }) => change((items) => moveToIndex(items, items[from].id, to))}
      />
      <AddRow
        label={draft.checklist.length > 0 ? 'Add item' : 'Add checklist item'}
        feature="checklists"
        onPress={add}
      />
    </>
  );
}
