import { StyleSheet, View } from 'react-native';

import { BarShape } from '@/components/chart/BarShape';
import { Avatars } from '@/components/people/Avatar';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';
import { shadeFor } from '@/utils/colours';
import { spanText } from '@/utils/dateText';

const BAR_HEIGHT = 14;
const NARROWEST_BAR = 5;
const BAR = { left: 0, top: 0, width: '100%', height: BAR_HEIGHT } as const;
const DIAMOND = { left: -BAR_HEIGHT / 2, top: 0, width: BAR_HEIGHT, height: BAR_HEIGHT };

interface PreviewRowProps {
  task: Task;
  /** The dates of the whole list, to which the bar is scaled. */
  whole: Span;
  /** True for every row if any has people, so that the bars stay in line. */
  showsPeople: boolean;
}

export function PreviewRow({ task, whole, showsPeople }: PreviewRowProps) {
  const dates = useDateText();
  const colour = shadeFor(usePalette(), task.colour);
  const { name, start, end, isMilestone } = task;
  const spoken = [name, spanText(task, dates.spoken), isMilestone && 'milestone', ...task.people];

  return (
    <Line accessible aria-label={spoken.filter(Boolean).join(', ')} style={styles.row}>
      <View style={fill}>
        <Label kind="control">{name}</Label>
        <Label kind="small" ink="muted">
          {dates.span(task)}
        </Label>
      </View>
      <View style={[fill, styles.track]}>
        <View style={{ flex: (isMilestone ? end + 1 : start) - whole.start }} />
        <View style={!isMilestone && { flex: end - start + 1, minWidth: NARROWEST_BAR }}>
          <BarShape
            shape={isMilestone ? 'milestone' : 'bar'}
            box={isMilestone ? DIAMOND : BAR}
            colour={colour}
            progress={0}
          />
        </View>
        <View style={{ flex: whole.end - end }} />
      </View>
      {showsPeople && (
        <View style={styles.people}>
          <Avatars names={task.people} />
        </View>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.inset, paddingVertical: 6 },
  people: { width: 56, alignItems: 'flex-end' },
  track: { flexDirection: 'row', height: BAR_HEIGHT, paddingRight: BAR_HEIGHT / 2 },
});
