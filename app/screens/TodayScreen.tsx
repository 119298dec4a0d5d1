import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatchUpPill } from '@/components/catchUp/CatchUpPill';
import { Page } from '@/components/layout/Page';
import { PageHeader } from '@/components/layout/PageHeader';
import { PersonChips } from '@/components/people/PersonChips';
import { AgendaList } from '@/components/today/AgendaList';
import { Working } from '@/components/ui/Working';
import { SIZE, SPACE } from '@/constants/theme';
import { useActivePeople } from '@/hooks/people/usePeople';
import { useAgenda } from '@/hooks/tasks/useAgenda';
import { useActions } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import { filterFor } from '@/planning/people/filter';
import { distinctPeople } from '@/planning/people/names';
import type { PersonFilter } from '@/types/people.types';

export function TodayScreen() {
  // A ticked task keeps its place, so that the next row does not slide under the finger.
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const agenda = useAgenda(tickedIds);
  const dates = useDateText();
  const today = useToday();
  const { loadedProjects } = useActions();
  const [filter, setFilter] = useState<PersonFilter>();
  // The chosen person keeps a chip when their last task is handed on.
  const people = distinctPeople([...useActivePeople(), filter?.person ?? '']);

  function showTasksOf(person: string | undefined) {
    setFilter(person ? filterFor(person, loadedProjects()) : undefined);
  }

  return (
    <Page>
      <View style={styles.column}>
        <PageHeader title="Today" subtitle={dates.headline(today)}>
          {agenda && <CatchUpPill style={styles.pill} />}
        </PageHeader>
        {people.length > 0 && (
          <View style={styles.chips}>
            <PersonChips people={people} chosen={filter?.person} onChoose={showTasksOf} />
          </View>
        )}
        {agenda ? (
          <AgendaList
            agenda={agenda}
            filter={filter}
            onTick={(id) => setTickedIds([...tickedIds, id])}
          />
        ) : (
          <Working label="Reading your projects…" />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  pill: { marginRight: SPACE.inset },
  chips: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
