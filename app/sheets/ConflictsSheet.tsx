import { ConflictCard } from '@/components/drive/ConflictCard';
import { DoubleTapShield } from '@/components/layout/DoubleTapShield';
import { Gone } from '@/components/layout/Gone';
import { ListSheet } from '@/components/layout/ListSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { fill } from '@/components/ui/Line';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { dismissConflicts } from '@/planning/edits/conflicts';

const QUESTION = {
  title: 'Keep everything as it is?',
  detail: 'Your set-aside versions are discarded.',
  action: 'Discard mine',
};

export function ConflictsSheet() {
  const { id, conflicts } = useProject();
  const { edit } = useEditing(id);
  const ask = useAsk();

  async function keepAll() {
    if (await ask('Confirm', QUESTION)) {
      edit(dismissConflicts(conflicts), 'Your changes are discarded');
    }
  }

  return (
    <ListSheet
      title="Changes set aside"
      subtitle="Yours are kept here until you decide"
      items={conflicts}
      keyOf={(conflict) => conflict.id}
      renderItem={(conflict) => (
        <>
          <ConflictCard conflict={conflict} />
          {/* When a card goes, the next one moves up under the finger. */}
          <DoubleTapShield key={conflicts.length} />
        </>
      )}
      whenEmpty={<Gone />}
      footer={
        conflicts.length > 1 && (
          <ActionButton
            look="plain"
            label="Keep all as they are"
            onPress={() => void keepAll()}
            style={fill}
          />
        )
      }
    />
  );
}
