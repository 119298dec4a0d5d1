import { View } from 'react-native';

import { LaneBar } from '@/components/people/LaneBar';
import { LaneHeading } from '@/components/people/LaneHeading';
import { Track, placeOf } from '@/components/people/Track';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { LANE } from '@/constants/lanes';
import { CORNER } from '@/constants/theme';
import { useWorkload } from '@/hooks/people/useSchedules';
import type { Timeline } from '@/hooks/people/useTimeline';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { overlaps } from '@/planning/dates/days';
import type { Schedule } from '@/planning/people/jobs';
import { stackInRows } from '@/planning/people/lanes';
import type { Day } from '@/types/calendar.types';
import { countText } from '@/utils/countText';

const ROW_HEIGHT = LANE.barHeight + LANE.rowGap;

interface LaneProps {
  person: string;
  schedules: Schedule[];
  timeline: Timeline;
  onShowDay(day: Day): void;
}

/** One person's unfinished tasks in all projects, along the dates. */
export function Lane({ person, schedules, timeline, onShowDay }: LaneProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const workload = useWorkload(person, schedules);
  const { rows, leftOut } = stackInRows(workload.entries);
  const open = () => navigation.navigate('Person', { person });

  return (
    <Panel isFlush testID="lane">
      <LaneHeading
        person={person}
        workload={workload}
        weekInSight={timeline.weekInSight}
        onOpen={open}
        onShowDay={onShowDay}
      />
      <Track timeline={timeline} height={rows.length * ROW_HEIGHT + 2 * LANE.rowGap}>
        {rows.length > 0 && (
          <View
            style={[styles.today, { left: (today - timeline.mounted.start) * LANE.dayWidth }]}
          />
        )}
        {rows.flatMap((row, index) =>
          row
            .filter(({ task }) => overlaps(timeline.mounted, task))
            .map((entry) => (
              <LaneBar
                key={`${entry.project.id} ${entry.task.id}`}
                {...entry}
                top={LANE.rowGap + index * ROW_HEIGHT}
                timeline={timeline}
                isOnlyProject={schedules.length === 1}
              />
            )),
        )}
        {workload.clashes
          .filter((clash) => overlaps(timeline.mounted, clash))
          .map((clash) => (
            <View key={clash.start} style={[styles.clash, placeOf(timeline, clash)]} />
          ))}
      </Track>
      {leftOut > 0 && (
        <ActionButton look="text" label={countText(leftOut, 'more task')} onPress={open} />
      )}
    </Panel>
  );
}

const acrossRows = {
  position: 'absolute',
  top: LANE.rowGap / 2,
  bottom: LANE.rowGap * 1.5,
  pointerEvents: 'none',
} as const;

const useStyles = themedStyles((palette) => ({
  today: {
    ...acrossRows,
    marginLeft: LANE.dayWidth / 2 - 1,
    width: 2,
    backgroundColor: palette.alert,
  },
  clash: {
    ...acrossRows,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.warning,
    borderRadius: CORNER.bar,
  },
}));
