import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/people/Avatar';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { SIZE, SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { describeClash, describeFreeTime, type Workload } from '@/planning/people/workload';
import type { Day } from '@/types/calendar.types';

interface LaneHeadingProps {
  person: string;
  workload: Workload;
  weekInSight: Day;
  onOpen(): void;
  onShowDay(day: Day): void;
}

/** Who the lane is for, when they are free, and their next clash from the week in sight onwards. */
export function LaneHeading(props: LaneHeadingProps) {
  const { person, workload, weekInSight, onOpen, onShowDay } = props;
  const dates = useDateText();
  const { isCramped, hasLargeText } = useWindowLayout();
  const { clashes } = workload;
  const clash = clashes.find(({ end }) => end >= weekInSight) ?? clashes.at(-1);
  const freeTime = describeFreeTime(workload, dates.span);

  return (
    <Line gap={0} wraps={isCramped || hasLargeText} style={styles.heading}>
      <Tappable
        aria-label={`${person}, ${freeTime}`}
        accessibilityHint="Lists their tasks and clashes"
        onPress={onOpen}
        style={styles.person}
      >
        <Avatar name={person} size="large" />
        <View style={styles.words}>
          <Label kind="title" numberOfLines={2} style={styles.name}>
            {person}
          </Label>
          <Label kind="small" ink="muted">
            {freeTime}
          </Label>
        </View>
      </Tappable>
      {clash && (
        <Tappable
          aria-label={describeClash(clash, dates.span)}
          accessibilityHint="Shows that week"
          onPress={() => onShowDay(clash.start)}
          style={styles.clash}
        >
          <Tag tone="warning" label={describeClash(clash, dates.span)} />
        </Tappable>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.inset, paddingTop: SPACE.sm },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    paddingRight: SPACE.xs,
  },
  words: { flexShrink: 1, gap: 1 },
  name: { textAlign: 'left' },
  clash: { minHeight: SIZE.target, justifyContent: 'center' },
});
