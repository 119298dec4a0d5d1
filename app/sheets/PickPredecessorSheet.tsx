import { useDeferredValue, useState } from 'react';

import { ListSheet } from '@/components/layout/ListSheet';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { MenuRow } from '@/components/ui/MenuRow';
import { NoMatches, SearchField } from '@/components/ui/SearchField';
import { useAnswer } from '@/hooks/feedback/useAsk';
import { useSay } from '@/hooks/feedback/useSay';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { downstreamIds } from '@/planning/dependencies/graph';
import { LOOP_MESSAGE } from '@/planning/dependencies/loops';
import { likelyPredecessors, matchingTasks } from '@/planning/outline/find';
import { pathText, tasksInOrder } from '@/planning/outline/outline';

export function PickPredecessorSheet({ route }: ScreenProps<'PickPredecessor'>) {
  const { taskId, predecessorIds } = route.params;
  const project = useProject();
  const say = useSay();
  const answer = useAnswer<'PickPredecessor'>();
  const dates = useDateText();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const candidates = likelyPredecessors(tasksInOrder(project), taskId, predecessorIds);
  const found = matchingTasks(candidates, deferredQuery);

  function choose(id: string) {
    if (downstreamIds(project.dependencies, taskId).has(id)) say(LOOP_MESSAGE);
    else answer(id);
  }

  return (
    <ListSheet
      title="Starts after"
      items={found}
      keyOf={({ id }) => id}
      renderItem={(task) => (
        <MenuRow
          label={task.name}
          detail={[dates.span(task), pathText(project, task)].filter(Boolean).join(' · ')}
          onPress={() => choose(task.id)}
        />
      )}
      whenEmpty={
        candidates.length > 0 ? (
          <NoMatches />
        ) : (
          <BlankSlate
            icon="dependency"
            title="No other task to follow"
            detail="Add another task first, then link the two."
          />
        )
      }
    >
      <SearchField label="Search tasks" value={query} onChange={setQuery} />
    </ListSheet>
  );
}
