import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { SPACE } from '@/constants/theme';
import { useAnswer } from '@/hooks/feedback/useAsk';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { countText } from '@/utils/countText';
import { endShiftText } from '@/utils/dateText';

export function CalendarChangeSheet({ route }: ScreenProps<'CalendarChange'>) {
  const { taskCount, oldEnd, newEnd } = route.params;
  const answer = useAnswer<'CalendarChange'>();
  const dates = useDateText();
  const ending = endShiftText(oldEnd, newEnd, dates.day);

  return (
    <Sheet title={`This touches ${countText(taskCount, 'task')}`}>
      <Panel>
        <Line gap={SPACE.inset}>
          <GlyphTile icon="calendar" tone="action" />
          <TitleAndDetail
            title={ending}
            detail="Tasks move to keep their days of work. Finished tasks and fixed dates stay."
          />
        </Line>
        <ActionButton label="Keep durations" onPress={() => answer('durations')} />
      </Panel>
      <Panel>
        <Line gap={SPACE.inset}>
          <GlyphTile icon="fixed" tone="action" />
          <TitleAndDetail title="Nothing moves" detail="Tasks gain or lose days of work instead." />
        </Line>
        <ActionButton look="plain" label="Keep dates" onPress={() => answer('dates')} />
      </Panel>
    </Sheet>
  );
}
