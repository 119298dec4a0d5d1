import { Gone } from '@/components/layout/Gone';
import { Sheet } from '@/components/layout/Sheet';
import { ProjectCard } from '@/components/project/ProjectCard';
import { useSummaries } from '@/hooks/project/useProject';

export function ArchivedSheet() {
  const archived = useSummaries().filter(({ isArchived }) => isArchived);
  if (archived.length === 0) return <Gone />;

  return (
    <Sheet title="Archived" subtitle="Out of the list, Today and reminders">
      {archived.map((summary) => (
        <ProjectCard key={summary.id} summary={summary} isOpen={false} />
      ))}
    </Sheet>
  );
}
