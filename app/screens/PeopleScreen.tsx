import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { PageHeader } from '@/components/layout/PageHeader';
import { Lane } from '@/components/people/Lane';
import { WeekRuler } from '@/components/people/WeekRuler';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { fill } from '@/components/ui/Line';
import { Working } from '@/components/ui/Working';
import { SPACE } from '@/constants/theme';
import { useLanes, useSchedules } from '@/hooks/people/useSchedules';
import { useTimeline } from '@/hooks/people/useTimeline';
import { useStores } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { overallSpan, startOfWeek } from '@/planning/dates/days';
import type { Schedule } from '@/planning/people/jobs';
import { summarize } from '@/planning/progress/summary';
import { countText } from '@/utils/countText';

export function PeopleScreen() {
  // Until every project has been read, a busy person could seem free.
  const isComplete = useStore(useStores().loading, ({ stage }) => stage === 'complete');
  const schedules = useSchedules();
  if (isComplete && schedules.length > 0) {
    return (
      <Page>
        <Lanes schedules={schedules} />
      </Page>
    );
  }
  return (
    <Page>
      <PageHeader title="People" subtitle="Across all your projects" />
      {isComplete ? (
        <BlankSlate
          icon="people"
          title="No one has a task"
          detail="Open a task and add a person under Who."
        />
      ) : (
        <Working label="Reading your projects…" />
      )}
    </Page>
  );
}

function Lanes({ schedules }: { schedules: Schedule[] }) {
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowLayout();
  const today = useToday();
  const people = useLanes(schedules).map(({ person }) => person);
  // The first order is kept, so that a lane does not jump away when its clash is solved.
  const [firstOrder] = useState(people);
  const inFirstOrder = [...people].sort((a, b) => firstOrder.indexOf(a) - firstOrder.indexOf(b));
  const { timeline, gesture, showWeekOf } = useTimeline(
    startOfWeek(today, schedules[0].project.settings.weekStart),
    overallSpan(schedules.map(({ project }) => summarize(project).span!))!,
    width,
  );
  const step = (weeks: number) => showWeekOf(timeline.weekInSight + 7 * weeks);

  return (
    <>
      <PageHeader title="People" subtitle={`Across ${countText(schedules.length, 'project')}`}>
        <GlyphButton icon="back" label="Previous week" onPress={() => step(-1)} />
        <ActionButton look="small" label="Today" onPress={() => showWeekOf(today)} />
        <GlyphButton icon="forward" label="Next week" onPress={() => step(1)} />
      </PageHeader>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={fill}>
          <WeekRuler timeline={timeline} />
          <FlatList
            data={inFirstOrder}
            keyExtractor={(name) => name}
            renderItem={({ item }) => (
              <Lane
                person={item}
                schedules={schedules}
                timeline={timeline}
                onShowDay={showWeekOf}
              />
            )}
            initialNumToRender={4}
            maxToRenderPerBatch={4}
            windowSize={3}
            contentContainerStyle={[styles.lanes, { paddingBottom: bottom + SPACE.md }]}
          />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  lanes: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.cards },
});
