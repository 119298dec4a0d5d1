import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SyncTag } from '@/components/drive/SyncTag';
import { SelectionTitle } from '@/components/selection/SelectionTitle';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/project/useEditing';
import { useSelection } from '@/hooks/tasks/useSelection';
import { useStores } from '@/hooks/useApp';
import { useAppNavigation, useClose } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { partsOf } from '@/planning/dates/days';
import { summarize } from '@/planning/progress/summary';
import type { Day, Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import { spanText, type DateText } from '@/utils/dateText';

interface ProjectHeaderProps {
  project: Project;
  /** The view controls: under the title, or beside it where height is scarce. */
  children: ReactNode;
}

export function ProjectHeader({ project, children }: ProjectHeaderProps) {
  const { isShort, isCramped, hasTwoPanes } = useWindowLayout();
  const selection = useSelection(project);

  return (
    <>
      <Line gap={0} style={[styles.bar, hasTwoPanes && styles.besideList]}>
        {selection ? (
          <SelectionTitle project={project} items={selection} />
        ) : (
          <ProjectTitle project={project} />
        )}
        {isShort && (
          <View style={isCramped ? styles.controlsCramped : styles.controlsBeside}>{children}</View>
        )}
        <HeaderButtons projectId={project.id} hasMenu={!selection} />
      </Line>
      {!isShort && <View style={styles.controlsUnder}>{children}</View>}
    </>
  );
}

/** Names any year but this one. With two years to name, there is no room for the days. */
function briefSpan(span: Span, today: Day, dates: DateText): string {
  const { year } = partsOf(span.end);
  if (partsOf(span.start).year !== year) return spanText(span, dates.monthAndYear);
  const writeEnd = year === partsOf(today).year ? dates.short : dates.withYear;
  return spanText(span, (day) => (day === span.end ? writeEnd(day) : dates.short(day)));
}

function ProjectTitle({ project }: { project: Project }) {
  const { hasTwoPanes } = useWindowLayout();
  const dates = useDateText();
  const today = useToday();
  const close = useClose();
  const { name, span, progress } = summarize(project);

  return (
    <>
      {!hasTwoPanes && <GlyphButton icon="back" label="Back" onPress={close} />}
      <View style={fill}>
        <Line>
          <Label role="heading" kind="sheet" isChrome style={styles.name}>
            {name}
          </Label>
          {project.drive && <SyncTag project={project} />}
        </Line>
        <Label
          kind="small"
          ink="muted"
          isChrome
          adjustsFontSizeToFit
        >{`${span ? briefSpan(span, today, dates) : 'No tasks'} · ${progress}% done`}</Label>
      </View>
    </>
  );
}

function HeaderButtons({ projectId, hasMenu }: { projectId: string; hasMenu: boolean }) {
  const navigation = useAppNavigation();
  const { projects } = useStores();
  const { undo, redo } = useEditing(projectId);
  const canUndo = useStore(projects, (state) => state.histories[projectId]?.undo.length > 0);
  const canRedo = useStore(projects, (state) => state.histories[projectId]?.redo.length > 0);
  return (
    <>
      <GlyphButton icon="undo" label="Undo" ink="text" disabled={!canUndo} onPress={undo} />
      <GlyphButton icon="redo" label="Redo" ink="text" disabled={!canRedo} onPress={redo} />
      {hasMenu && (
        <GlyphButton
          icon="more"
          label="Plan actions"
          ink="text"
          onPress={() => navigation.navigate('PlanMenu', { projectId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.xs },
  name: { flexShrink: 1 },
  besideList: { paddingLeft: SPACE.md, paddingTop: SPACE.md },
  controlsBeside: { width: 364, paddingHorizontal: SPACE.sm },
  controlsCramped: { width: 292, paddingLeft: SPACE.xs },
  controlsUnder: {
    maxWidth: 480,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.cards,
  },
});
