import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { useSelecting } from '@/hooks/tasks/useSelection';
import { itemsInOrder, itemsText, type OutlineItem } from '@/planning/outline/outline';
import { selectedItems } from '@/planning/outline/selection';
import type { Project } from '@/types/project.types';

interface SelectionTitleProps {
  project: Project;
  items: OutlineItem[];
}

const idsOf = (items: OutlineItem[]) => items.map(({ id }) => id);

/** Takes the place of the project's name while selecting. */
export function SelectionTitle({ project, items }: SelectionTitleProps) {
  const { selectRows, stop } = useSelecting(project.id);
  return (
    <>
      <GlyphButton icon="close" label="Stop selecting" onPress={stop} />
      <View style={fill}>
        <Label role="heading" kind="sheet" isChrome>
          Select
        </Label>
        <Label aria-live="polite" kind="small" ink="muted" isChrome adjustsFontSizeToFit>
          {itemsText(items) || 'Tap some rows'}
        </Label>
      </View>
      {items.length > 0 ? (
        <ActionButton look="text" label="Clear" onPress={() => selectRows([])} />
      ) : (
        <ActionButton
          look="text"
          label="Select all"
          onPress={() => selectRows(idsOf(selectedItems(project, idsOf(itemsInOrder(project)))))}
        />
      )}
    </>
  );
}
