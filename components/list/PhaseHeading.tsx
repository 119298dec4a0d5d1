import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line, fill } from '@/components/ui/Line';
import { ReorderGrip } from '@/components/ui/ReorderGrip';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { SIZE, SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { useEditing } from '@/hooks/useEditing';
import { useRowActions } from '@/hooks/useRowActions';
import { stepPhase } from '@/planning/edits/phases';
import { type PhaseRow } from '@/planning/rows';

interface PhaseHeadingProps {
  projectId: string;
  row: PhaseRow;
}

export function PhaseHeading({ projectId, row }: PhaseHeadingProps) {
  const dates = useDateText();
  const { edit } = useEditing(projectId);
  const { togglePhase, openPhaseMenu } = useRowActions(projectId);
  const { name } = row.phase;

  return (
    <Line gap={0} style={styles.item}>
      <Tappable
        aria-label={name}
        aria-expanded={!row.isCollapsed}
        onPress={() => togglePhase(row.id)}
        style={fill}
      >
        <Line style={styles.heading}>
          <Glyph name={row.isCollapsed ? 'forward' : 'down'} ink="muted" />
          <TitleAndDetail
            kind="title"
            title={name}
            detail={row.span ? `${dates.span(row.span)} · ${row.progress}% done` : 'No tasks'}
          />
        </Line>
      </Tappable>
      <GlyphButton
        icon="more"
        label={`Actions for ${name}`}
        onPress={() => openPhaseMenu(row.id)}
      />
      <ReorderGrip name={name} onStep={(places) => edit(stepPhase(row.id, places))} />
    </Line>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.sm },
  heading: { minHeight: SIZE.target },
});
