import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { PlanPreview } from '@/components/project/PlanPreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { TierTag } from '@/components/ui/TierTag';
import { Working } from '@/components/ui/Working';
import { FEATURES } from '@/constants/features';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useTier } from '@/hooks/tiers/useTier';
import { useOpenProject } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { allowsTasks } from '@/planning/allowance';
import { peopleOn } from '@/planning/people/names';
import { summarize } from '@/planning/progress/summary';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

const CHART_ROWS = 10;
const FIRST_NOTES = 4;
const NOTES_A_PAGE = 30;

interface PlanReviewProps {
  project: Project;
  notes: string[];
  /** Why the project cannot be added as it stands. */
  problem?: string | null;
  isUpdating?: boolean;
  /** Stands in for the chart, whose dates mean nothing until it is answered. */
  question?: ReactNode;
  /** The choices that decide what the chart shows, and so stand right under it. */
  answers?: ReactNode;
  /** The other choices. */
  children?: ReactNode;
}

/** What an import found. Nothing is added until "Add project". */
export function PlanReview({
  project,
  notes,
  problem,
  isUpdating,
  question,
  answers,
  children,
}: PlanReviewProps) {
  const { addCopy } = useProjectActions();
  const openProject = useOpenProject();
  const tier = useTier();
  const dates = useDateText();
  const [notesShown, setNotesShown] = useState(FIRST_NOTES);
  const { name, span } = summarize(project);
  const people = peopleOn(project.tasks);
  const counts = [
    countText(project.tasks.length, 'task'),
    project.phases.length > 0 && countText(project.phases.length, 'phase'),
    project.dependencies.length > 0 &&
      countText(project.dependencies.length, 'dependency', 'dependencies'),
    people.length > 0 && countText(people.length, 'person', 'people'),
    project.baselines.length > 0 && 'a baseline',
  ];

  return (
    <Sheet
      title="Import"
      isTall={children !== undefined}
      status={
        isUpdating ? (
          <Working label="Reading the plan again…" />
        ) : (
          problem && !question && <Notice title="Before you add it" detail={problem} />
        )
      }
      footer={
        <ActionButton
          label="Add project"
          disabled={!!problem || isUpdating}
          onPress={() => addCopy(project, openProject)}
          style={fill}
        />
      }
    >
      <View>
        <Label kind="sheet">{name}</Label>
        {span && !question && (
          <Label kind="caption" ink="muted">
            {spanText(span, dates.withYear)}
          </Label>
        )}
        <Label kind="caption" ink="muted">
          {counts.filter(Boolean).join(' · ')}
        </Label>
        {!allowsTasks(tier, project.tasks.length) && (
          <Line wraps>
            <Label kind="caption" ink="muted">
              {`${FEATURES.moreTasks.name} need`}
            </Label>
            <TierTag feature="moreTasks" />
          </Line>
        )}
      </View>
      {question ?? (span && <PlanPreview project={project} mostRows={CHART_ROWS} />)}
      {answers}
      {notes.length > 0 && !question && (
        <Section title={`Worth checking · ${notes.length}`}>
          <Panel>
            {notes.slice(0, notesShown).map((note, index) => (
              <Label key={index} kind="caption">
                {note}
              </Label>
            ))}
            {notes.length > notesShown && (
              <ActionButton
                look="text"
                label="Show more"
                onPress={() => setNotesShown(notesShown + NOTES_A_PAGE)}
              />
            )}
          </Panel>
        </Section>
      )}
      {children}
    </Sheet>
  );
}
