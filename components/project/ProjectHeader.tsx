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
import { useDateText } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { summarize } from '@/planning/progress/summary';
import type { Project } from '@/types/project.types';
import { spanText } from '@/utils/dateText';

/** There is room for the day or the year, and past this the year says more. */
const LONG_PLAN_DAYS = 330;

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

function ProjectTitle({ project }: { project: Project }) {
  const { hasTwoPanes } = useWindowLayout();
  const dates = useDateText();
  const close = useClose();
  const { name, span, progress } = summarize(project);
  const writeDate =
    span && span.end - span.start > LONG_PLAN_DAYS ? dates.monthAndYear : dates.short;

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
        >{`${span ? spanText(span, writeDate) : 'No tasks'} · ${progress}% done`}</Label>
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
