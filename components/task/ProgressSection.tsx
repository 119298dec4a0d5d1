import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Checklist } from '@/components/task/Checklist';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Meter } from '@/components/ui/Meter';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { SIZE, SPACE } from '@/constants/theme';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { usePalette } from '@/hooks/useTheme';
import { withDone, withFields, writtenItems } from '@/planning/editor/taskDraft';
import { progressFields } from '@/planning/progress/progress';
import { shadeFor } from '@/utils/colours';

export function ProgressSection(props: DraftProps) {
  const { draft, onChange } = props;
  const { task } = draft;
  const palette = usePalette();
  const colour = shadeFor(palette, task.colour);
  const hasChecklist = writtenItems(draft.checklist).length > 0;

  return (
    <Section title={hasChecklist ? 'Checklist · sets progress' : 'Progress'}>
      <Panel isFlush>
        <Line gap={0} style={styles.progress}>
          <CheckCircle
            label="Done"
            isChecked={task.done}
            onChange={(done) => onChange((current) => withDone(current, done))}
          />
          <Label aria-hidden kind="strong" isChrome style={styles.done}>
            Done
          </Label>
          {hasChecklist ? (
            <View style={fill}>
              <Meter percent={task.progress} colour={colour} />
            </View>
          ) : (
            <>
              <Slider
                accessibilityLabel="Progress"
                maximumValue={100}
                step={1}
                tapToSeek
                value={task.progress}
                onValueChange={(progress) =>
                  onChange((current) => withFields(current, progressFields(Math.round(progress))))
                }
                minimumTrackTintColor={colour}
                maximumTrackTintColor={palette.outline}
                thumbTintColor={colour}
                style={styles.slider}
              />
              <Label kind="tag" isChrome style={styles.figure}>{`${task.progress}%`}</Label>
            </>
          )}
        </Line>
        <Checklist {...props} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: SPACE.xs, paddingRight: SPACE.inset },
  done: { marginRight: SPACE.md },
  slider: { flex: 1, height: SIZE.target },
  figure: { minWidth: SIZE.target, textAlign: 'right' },
});
