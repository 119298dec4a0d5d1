import { useStore } from 'zustand';

import { Gone } from '@/components/layout/Gone';
import { Sheet } from '@/components/layout/Sheet';
import { DeletedProjectCard } from '@/components/project/DeletedProjectCard';
import { KEPT_DAYS } from '@/constants/limits';
import { useStores } from '@/hooks/useApp';

export function RecentlyDeletedSheet() {
  const deleted = useStore(useStores().recentlyDeleted, (state) => state.deleted);
  const lastDeletedFirst = [...deleted].sort((a, b) => b.deletedAt - a.deletedAt);
  if (deleted.length === 0) return <Gone />;

  return (
    <Sheet
      title="Recently deleted"
      subtitle={`Kept for ${KEPT_DAYS.deletedProjects} days, then erased`}
    >
      {lastDeletedFirst.map((each) => (
        <DeletedProjectCard key={each.summary.id} deleted={each} />
      ))}
    </Sheet>
  );
}
