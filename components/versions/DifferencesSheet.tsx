import { StyleSheet, View } from 'react-native';

import { ListSheet } from '@/components/layout/ListSheet';
import type { SheetFrameProps } from '@/components/layout/SheetFrame';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SideBySide } from '@/components/ui/SideBySide';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/theme';
import { useSideBySideDateText } from '@/hooks/useDateText';
import type { Difference } from '@/planning/comparing/comparePlans';
import { describeDifference, type ComparedPlans } from '@/planning/comparing/describeDifferences';

interface DifferencesSheetProps extends Omit<SheetFrameProps, 'isTall'> {
  differences: Difference[];
  plans: ComparedPlans;
  whenEmpty: { title: string; detail: string };
}

/** Lists how two states of a plan differ. Its children stand above the list. */
export function DifferencesSheet({
  differences,
  plans,
  whenEmpty,
  ...sheet
}: DifferencesSheetProps) {
  return (
    <ListSheet
      {...sheet}
      items={differences}
      keyOf={({ kind, id }) => `${kind}/${id}`}
      renderItem={(difference) => <DifferenceRow difference={difference} plans={plans} />}
      whenEmpty={<BlankSlate icon="check" tone="success" {...whenEmpty} />}
    />
  );
}

interface DifferenceRowProps {
  difference: Difference;
  plans: ComparedPlans;
}

function DifferenceRow({ difference, plans }: DifferenceRowProps) {
  const dates = useSideBySideDateText();
  const { title, values } = describeDifference(difference, plans, dates);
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
