import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PeopleRow } from '@/components/people/PeopleRow';
import { ProjectCard } from '@/components/project/ProjectCard';
import { RecoveryRows } from '@/components/project/RecoveryRows';
import { UnreadableNotices } from '@/components/project/StorageNotices';
import { TodayCard } from '@/components/today/TodayCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SAMPLE_ID } from '@/constants/samplePlan';
import { SPACE } from '@/constants/theme';
import { useSummaries } from '@/hooks/project/useProject';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useTier } from '@/hooks/tiers/useTier';
import { useActions, useRuntime } from '@/hooks/useApp';
import { useAppNavigation, useOpenProject } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { createSample } from '@/stores/sample';

interface ProjectListProps {
  /** The project in the pane beside the list. */
  openId?: string;
}

export function ProjectList({ openId }: ProjectListProps) {
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const dates = useDateText();
  const today = useToday();
  const tier = useTier();
  const summaries = useSummaries();
  const { startNew } = useProjectActions();
  const hasProjects = summaries.length > 0;
  const listed = summaries.filter(({ isArchived }) => !isArchived);

  const header = (
    <>
      <UnreadableNotices />
      {listed.length > 0 && <TodayCard />}
      <PeopleRow />
    </>
  );
  const empty = (
    <BlankSlate
      icon="gantt"
      title="Plan it with your thumb"
      detail="A renovation, an event or a launch: lay out the tasks, then drag them into shape."
    >
      <ActionButton label="Create your first project" onPress={startNew} />
      <TrySampleButton />
    </BlankSlate>
  );
  const footer = (
    <>
      {hasProjects && (
        <ActionButton look="dashed" icon="add" label="Start another project" onPress={startNew} />
      )}
      <RecoveryRows />
      {tier !== 'pro' && (
        <ActionButton
          look="text"
          label="Upgrade or restore purchases"
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
    </>
  );

  return (
    <View style={fill}>
      <Line gap={SPACE.cards} style={styles.header}>
        <View style={fill}>
          <Label kind="control" ink="muted" isChrome adjustsFontSizeToFit>
            {dates.headline(today)}
          </Label>
          <Label role="heading" kind="page" isChrome adjustsFontSizeToFit>
            Projects
          </Label>
        </View>
        <ActionButton
          look="small"
          icon="import"
          label="Import"
          onPress={() => navigation.navigate('Import')}
        />
        <GlyphButton icon="add" label="New project" isRaised onPress={startNew} />
      </Line>
      <FlatList
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectCard summary={item} isOpen={item.id === openId} />}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.stack}
        ListEmptyComponent={hasProjects ? null : empty}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.stack}
        contentContainerStyle={[styles.content, styles.stack, { paddingBottom: bottom + SPACE.md }]}
      />
    </View>
  );
}

function TrySampleButton() {
  const { services, stores, sample } = useRuntime();
  const { dismissToast } = useActions();
  const openProject = useOpenProject();

  function openAfresh() {
    // A toast from the previous sample would offer to undo an edit that is gone.
    dismissToast();
    sample.setState(createSample(services, stores));
    openProject(SAMPLE_ID);
  }

  return <ActionButton look="text" label="Try a sample plan" onPress={openAfresh} />;
}

const styles = StyleSheet.create({
  header: { padding: SPACE.md, paddingBottom: SPACE.inset },
  content: { flexGrow: 1, paddingHorizontal: SPACE.md },
  stack: { gap: SPACE.cards },
});
