import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { PlanThumbnail } from '@/components/project/PlanThumbnail';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Working } from '@/components/ui/Working';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useOpenProject } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { summarize } from '@/planning/progress/summary';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

const SAMPLE_TASKS = 3;
const NOTES_A_PAGE = 20;

interface PlanReviewProps {
  project: Project;
  notes: string[];
  /** Why the project cannot be added as it stands. */
  problem?: string | null;
  isUpdating?: boolean;
  /** Stands last, under the notes, which matter more. */
  columns?: ReactNode;
  /** The questions that shape the project. */
  children?: ReactNode;
}

/** What an import found. Nothing is added until "Add project". */
export function PlanReview({
  project,
  notes,
  problem,
  isUpdating,
  columns,
  children,
}: PlanReviewProps) {
  const { addCopy } = useProjectActions();
  const openProject = useOpenProject();
  const dates = useDateText();
  const [notesShown, setNotesShown] = useState(NOTES_A_PAGE);
  const { name, span, miniature } = summarize(project);
  const counts = [
    countText(project.tasks.length, 'task'),
    project.phases.length > 0 && countText(project.phases.length, 'phase'),
    project.dependencies.length > 0 && countText(project.dependencies.length, 'link'),
  ];

  return (
    <Sheet
      title="Import"
      isTall={children !== undefined}
      status={
        isUpdating ? (
          <Working label="Reading the plan again…" />
        ) : (
          problem && <Notice title="Before you add it" detail={problem} />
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
      <Panel>
        <Line>
          <View style={fill}>
            <Label kind="sheet">{name}</Label>
            {span && (
              <Label kind="caption" ink="muted">
                {spanText(span, dates.withYear)}
              </Label>
            )}
            <Label kind="caption" ink="muted">
              {counts.filter(Boolean).join(' · ')}
            </Label>
          </View>
          <PlanThumbnail bars={miniature} />
        </Line>
        {project.tasks.slice(0, SAMPLE_TASKS).map((task) => (
          <Line key={task.id}>
            <Label kind="caption" isChrome style={fill}>
              {task.name}
            </Label>
            <Label kind="small" ink="muted" isChrome>
              {spanText(task, dates.short)}
            </Label>
          </Line>
        ))}
      </Panel>
      {children}
      {notes.length > 0 && (
        <Section title={`Worth checking · ${notes.length}`}>
          <Panel>
            {notes.slice(0, notesShown).map((note, index) => (
              <Label key={index} kind="caption">
                {note}
              </Label>
            ))}
            {notes.length > notesShown && (
              <ActionButton
                look="link"
                label="Show more"
                onPress={() => setNotesShown(notesShown * 2)}
              />
            )}
          </Panel>
        </Section>
      )}
      {columns}
    </Sheet>
  );
}
