import type { Hit } from '@/hooks/chart/hitTest';
import type { ChartMoves } from '@/hooks/chart/useChartMoves';
import type { Drag } from '@/hooks/chart/useDragging';
import type { Scroll } from '@/hooks/chart/useViewport';
import { useSay } from '@/hooks/feedback/useSay';
import { useEditing } from '@/hooks/project/useEditing';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useSelecting } from '@/hooks/tasks/useSelection';
import { useActions } from '@/hooks/useApp';
import { useDateText } from '@/hooks/useDateText';
import type { Grip } from '@/planning/dates/snapping';
import { moveBar, nudgeBar } from '@/planning/edits/moveBar';
import type { RowBar } from '@/planning/geometry/bars';
import { holidaysFor } from '@/stores/holidays.store';
import type { Day } from '@/types/calendar.types';

/** In month view a day is narrower than a fingertip, so a tap finds a holiday this many points off. */
const HOLIDAY_REACH = 12;

export type ChartActions = ReturnType<typeof useChartActions>;

/** What the chart's gestures do. These read the stores when called, so no edit replaces them. */
export function useChartActions(projectId: string, scroll: Scroll, moves: ChartMoves) {
  const { currentProject, currentHolidays } = useActions();
  const say = useSay();
  const dates = useDateText();
  const { edit } = useEditing(projectId);
  const rows = useRowActions(projectId);
  const { isSelecting, toggle } = useSelecting(projectId);

  function nameHoliday(day: Day) {
    const { settings } = currentProject(projectId);
    const reach = HOLIDAY_REACH / scroll.dayWidth.get();
    const holiday = holidaysFor(currentHolidays(), settings).find(
      (each) => Math.abs(each.day - day) <= reach,
    );
    if (holiday) say(`${holiday.name} · ${dates.day(holiday.day)}`);
  }

  function onTap({ zone, target, day }: Hit) {
    if (zone === 'header') return nameHoliday(day);
    if (!target) return rows.select(null);
    if (zone === 'grid') return isSelecting() ? toggle(target.id) : rows.select(null);
    if (zone === 'marker') return moves.showRow(target.id);
    if (target.shape === 'new') return rows.addTask();
    if (target.shape === 'phase') return rows.togglePhase(target.id);
    if (isSelecting()) toggle(target.id);
    else rows.openTask(target.id);
  }

  function onMenu({ zone, target, day }: Hit) {
    if (!target || isSelecting()) return;
    if (target.shape === 'new') {
      return rows.addTask(zone === 'grid' ? { start: day, end: day } : undefined);
    }
    if (target.shape === 'phase') return rows.openPhaseMenu(target.id);
    rows.openTaskMenu(target.id);
  }

  function onLift({ id, shape }: Drag) {
    if (shape === 'bar' || shape === 'milestone') rows.select(id);
  }

  function onDrop(drag: Drag) {
    if (drag.shape === 'new') rows.addTask(drag.to);
    else edit(moveBar(drag));
  }

  function onNudge(target: RowBar, grip: Grip, direction: -1 | 1) {
    edit(nudgeBar(target, grip, direction));
  }

  return { onTap, onMenu, onLift, onDrop, onNudge };
}
