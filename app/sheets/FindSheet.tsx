import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { ListSheet } from '@/components/layout/ListSheet';
import { TaskLine } from '@/components/list/TaskLine';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { Line } from '@/components/ui/Line';
import { NoMatches, SearchField } from '@/components/ui/SearchField';
import { TierTag } from '@/components/ui/TierTag';
import { SPACE } from '@/constants/theme';
import { useProject, useReveal } from '@/hooks/project/useProject';
import { NO_PHASE } from '@/hooks/tasks/useChoosePhase';
import { useTaskStates } from '@/hooks/tasks/useTaskStates';
import { useGate } from '@/hooks/tiers/useTier';
import { useClose } from '@/hooks/useAppNavigation';
import { findTasks, type Search } from '@/planning/outline/find';
import { pathText, phaseOf, tasksInOrder } from '@/planning/outline/outline';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

const EVERYTHING: Search = { query: '', notDone: false, late: false, milestones: false };

export function FindSheet() {
  const project = useProject();
  const reveal = useReveal();
  const stateOf = useTaskStates(project);
  const gate = useGate();
  const close = useClose();
  const [search, setSearch] = useState(EVERYTHING);
  const shownSearch = useDeferredValue(search);
  const found = findTasks(
    tasksInOrder(project),
    shownSearch,
    (task) => stateOf(task).lateness !== null,
  );
  const toggle = (filter: Exclude<keyof Search, 'query'>) =>
    setSearch({ ...search, [filter]: !search[filter] });

  function show(taskId: string) {
    reveal(project.id, taskId, { mode: 'gantt' });
    close();
  }

  function headingOf(task: Task, previous: Task | undefined) {
    const isSamePhase = phaseOf(project, task) === (previous && phaseOf(project, previous));
    return isSamePhase ? undefined : (pathText(project, task) ?? NO_PHASE.label);
  }

  return (
    <ListSheet
      title="Find"
      subtitle={shownSearch === search ? countText(found.length, 'task') : 'Searching…'}
      items={found}
      keyOf={({ id }) => id}
      renderItem={(task) => (
        <View style={{ paddingHorizontal: SPACE.inset }}>
          <TaskLine task={task} {...stateOf(task)} onPress={() => show(task.id)} />
        </View>
      )}
      headingOf={headingOf}
      whenEmpty={<NoMatches />}
    >
      <SearchField
        label="Search names and notes"
        autoFocus
        value={search.query}
        onChange={(query) => setSearch({ ...search, query })}
      />
      <Line wraps>
        <ChoicePill label="Not done" isChosen={search.notDone} onPress={() => toggle('notDone')} />
        <ChoicePill
          label="Milestones"
          isChosen={search.milestones}
          onPress={() => toggle('milestones')}
        />
        <ChoicePill
          label="Late"
          isChosen={search.late}
          onPress={() => gate('lateWarnings', () => toggle('late'))}
        >
          <TierTag feature="lateWarnings" />
        </ChoicePill>
      </Line>
    </ListSheet>
  );
}
