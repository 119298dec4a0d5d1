import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { BehindCard } from '@/components/catchUp/BehindCard';
import { EffectNote } from '@/components/catchUp/EffectNote';
import { SheetFrame } from '@/components/layout/SheetFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { NoticeDock } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useCatchUp } from '@/hooks/tasks/useCatchUp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { describeCatchUp } from '@/planning/progress/describeCatchUp';
import { byId } from '@/planning/records';
import { afterPaint } from '@/utils/afterPaint';

const PROMPT = 'Say how each task stands, and see here what it does to the plan.';

export function CatchUpSheet({ route }: ScreenProps<'CatchUp'>) {
  const projectId = route.params?.projectId;
  const { plans, hasAnswers, answer, update } = useCatchUp(projectId);
  const leave = useDiscardGuard(hasAnswers);
  const dates = useDateText();
  const list = useRef<SectionList>(null);

  /** "Needs longer" unfolds a date field, which on a low card would lie out of sight. */
  async function centreCard(sectionIndex: number, index: number) {
    await afterPaint();
    // A section's heading counts as its first item.
    list.current?.scrollToLocation({ sectionIndex, itemIndex: index + 1, viewPosition: 0.5 });
  }

  const effects = plans.map(({ project, outcome, calendar }) => {
    if (!outcome) return null;
    const { text, tone } = describeCatchUp(project, outcome, calendar, dates.day);
    const named = projectId ? text : `${project.settings.name}: ${text}`;
    return <EffectNote key={project.id} text={named} tone={tone} />;
  });

  return (
    <SheetFrame
      title="Catch up"
      footer={
        <ActionButton
          label="Update the plan"
          disabled={!hasAnswers}
          onPress={() => update() && leave()}
          style={fill}
        />
      }
    >
      {plans.length === 0 ? (
        <BlankSlate icon="check" tone="success" title="All caught up" detail="Nothing is behind." />
      ) : (
        <SectionList
          ref={list}
          sections={plans.map((plan, sectionIndex) => ({
            ...plan,
            sectionIndex,
            key: plan.project.id,
            data: plan.tasks,
          }))}
          renderSectionHeader={({ section }) =>
            projectId ? null : (
              <Label role="heading" kind="section" ink="muted" style={styles.heading}>
                {section.project.settings.name}
              </Label>
            )
          }
          renderItem={({
            item: task,
            index,
            section: { project, calendar, answers, outcome, sectionIndex },
          }) => (
            <View style={styles.card}>
              <BehindCard
                project={project}
                calendar={calendar}
                task={task}
                result={(outcome && byId(outcome.project.tasks).get(task.id)) ?? task}
                answer={answers[task.id]}
                onAnswer={(given) => answer(project.id, task.id, given)}
                onUnfold={() => void centreCard(sectionIndex, index)}
              />
            </View>
          )}
          // A card that is not laid out yet is left where it is.
          onScrollToIndexFailed={() => {}}
          stickySectionHeadersEnabled={false}
          initialNumToRender={8}
          windowSize={5}
          contentContainerStyle={styles.content}
        />
      )}
      {plans.length > 0 && (
        <NoticeDock>
          <View style={styles.effects}>
            {hasAnswers ? effects : <EffectNote text={PROMPT} tone="action" />}
          </View>
        </NoticeDock>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
  heading: { paddingVertical: SPACE.sm },
  card: { paddingBottom: SPACE.cards },
  effects: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.cards, gap: SPACE.sm },
});
