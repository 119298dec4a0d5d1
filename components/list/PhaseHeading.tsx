import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { ReorderGrip } from '@/components/ui/ReorderGrip';
import { Tappable } from '@/components/ui/Tappable';
import { SIZE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { useEditing } from '@/hooks/useEditing';
import { useRowActions } from '@/hooks/useRowActions';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { stepPhase } from '@/planning/edits/reorder';
import { type PhaseRow } from '@/planning/rows';

interface PhaseHeadingProps {
  projectId: string;
  row: PhaseRow;
  accessibilityHint?: string;
  style: StyleProp<ViewStyle>;
}

export function PhaseHeading({ projectId, row, accessibilityHint, style }: PhaseHeadingProps) {
  const dates = useDateText();
  const { edit } = useEditing(projectId);
  const { togglePhase, openPhaseMenu } = useRowActions(projectId);
  const lineCount = useWindowLayout().hasLargeText ? 2 : 1;
  const { name } = row.phase;

  return (
    <Line gap={0} style={style}>
      <Tappable
        aria-label={name}
        accessibilityHint={accessibilityHint}
        aria-expanded={!row.isCollapsed}
        onPress={() => togglePhase(row.id)}
        onLongPress={() => openPhaseMenu(row.id)}
        style={[fill, styles.heading]}
      >
        <View style={styles.chevron}>
          <Glyph name={row.isCollapsed ? 'forward' : 'down'} ink="muted" />
        </View>
        <View style={fill}>
          <Label kind="title" ink="phase" numberOfLines={lineCount}>
            {name}
          </Label>
          <Label kind="small" ink="muted" numberOfLines={lineCount} adjustsFontSizeToFit>
            {row.span ? `${dates.span(row.span)} · ${row.progress}% done` : 'No tasks'}
          </Label>
        </View>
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
  heading: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  chevron: { width: SIZE.target, alignItems: 'center' },
});
