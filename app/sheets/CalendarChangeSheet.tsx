import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { useAnswer } from '@/hooks/feedback/useAsk';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { countText, shiftText } from '@/utils/countText';

export function CalendarChangeSheet({ route }: ScreenProps<'CalendarChange'>) {
  const { taskCount, oldEnd, newEnd } = route.params;
  const answer = useAnswer<'CalendarChange'>();
  const dates = useDateText();
  const ending =
    newEnd === oldEnd
      ? `The plan still ends ${dates.day(oldEnd)}.`
      : `The plan ends ${dates.day(newEnd)}, ${shiftText(newEnd - oldEnd)}.`;

  return (
    <Sheet title={`This touches ${countText(taskCount, 'task')}`}>
      <Label ink="muted">
        {`Each task can keep its number of days, and its dates then move. ${ending} Finished tasks and fixed dates stay.`}
      </Label>
      <ActionButton label="Keep durations" onPress={() => answer('durations')} />
      <Label ink="muted">Or every date can stay, with more or fewer days of work in between.</Label>
      <ActionButton look="plain" label="Keep dates" onPress={() => answer('dates')} />
    </Sheet>
  );
}
