import { MenuRow } from '@/components/ui/MenuRow';
import { useProject } from '@/hooks/project/useProject';
import { useSelecting } from '@/hooks/tasks/useSelection';
import { useCloseThen } from '@/hooks/useAppNavigation';

interface SelectRowProps {
  rowId?: string;
  onSelected?(): void;
}

/** The menu row that begins selecting, with the row whose menu it is. */
export function SelectRow({ rowId, onSelected }: SelectRowProps) {
  const { selectRows, toggle } = useSelecting(useProject().id);
  const closeThen = useCloseThen();

  function begin() {
    if (rowId) toggle(rowId);
    else selectRows([]);
    onSelected?.();
  }

  return (
    <MenuRow
      icon="select"
      label="Select"
      detail={rowId ? undefined : 'Change several tasks at once'}
      onPress={closeThen(begin)}
    />
  );
}
