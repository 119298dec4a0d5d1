import { ConflictCard } from '@/components/drive/ConflictCard';
import { ListSheet } from '@/components/layout/ListSheet';
import { Gone } from '@/components/project/WithProject';
import { ActionButton } from '@/components/ui/ActionButton';
import { fill } from '@/components/ui/Line';
import { useStores } from '@/hooks/useApp';
import { useAsk } from '@/hooks/useAsk';
import { useProject } from '@/hooks/useProject';

const QUESTION = {
  title: 'Keep everything as it is?',
  detail: 'Your set-aside versions are discarded.',
  action: 'Discard mine',
};

export function ConflictsSheet() {
  const { id, conflicts } = useProject();
  const { sync } = useStores();
  const ask = useAsk();

  async function keepAll() {
    const seen = conflicts.map((conflict) => conflict.id);
    if (await ask('Confirm', QUESTION)) sync.getState().dismissConflicts(id, seen);
  }

  return (
    <ListSheet
      title="Changes set aside"
      subtitle="Yours are kept here until you decide"
      items={conflicts}
      keyOf={(conflict) => conflict.id}
      renderItem={(conflict) => <ConflictCard conflict={conflict} />}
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
