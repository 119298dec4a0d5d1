import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SideBySide } from '@/components/ui/SideBySide';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import type { Difference } from '@/planning/comparing/comparePlans';
import { describeDifference, type ComparedPlans } from '@/planning/comparing/describeDifferences';
import type { Day } from '@/types/calendar.types';

interface DifferenceRowProps {
  difference: Difference;
  plans: ComparedPlans;
}

export function DifferenceRow({ difference, plans }: DifferenceRowProps) {
  const dates = useDateText();
  // Two spans fit side by side on a phone only when the current year is left out.
  const withYear = (day: Day) => dates.span({ start: day, end: day });
  const { title, values } = describeDifference(difference, plans, { ...dates, withYear });
  return (
    <View style={styles.row}>
      <Line accessible>
        <Label kind="title" style={fill}>
          {title}
        </Label>
        {!difference.before && <Tag label="Added since" tone="success" />}
        {!difference.after && <Tag label="Deleted since" tone="danger" />}
      </Line>
      {values.map(({ label, before, after }) => (
        <SideBySide key={label} label={label} versions={{ then: before, now: after }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.inset, gap: SPACE.sm },
});
