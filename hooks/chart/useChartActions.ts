import { ZOOMS } from '@/constants/chart';
import { glide, type Viewport } from '@/hooks/chart/useViewport';
import { useStores } from '@/hooks/useApp';
import { useDateText } from '@/hooks/useDateText';
import { useEditing } from '@/hooks/useEditing';
import { useRowActions } from '@/hooks/useRowActions';
import { dropEdit, nudgeEdit, type Drag } from '@/planning/drag';
import type { Hit, Target } from '@/planning/geometry/hitTest';
import { middleDayShowing } from '@/planning/geometry/viewport';
import type { Grip } from '@/planning/snapping';
import { holidaysFor } from '@/stores/holidays.store';
import { viewOf } from '@/stores/views.store';
import type { Day } from '@/types/calendar.types';

/** In month view a day is narrower than a fingertip, so a tap finds a holiday this many points off. */
const HOLIDAY_REACH = 12;

export type ChartActions = ReturnType<typeof useChartActions>;

/** What the chart's gestures do. These read the stores when called, so no edit rebuilds a gesture. */
export function useChartActions(projectId: string, { layout, scroll }: Viewport) {
  const { projects, holidays, views, messages } = useStores();
  const dates = useDateText();
  const { edit } = useEditing(projectId);
  const rows = useRowActions(projectId);

  function nameHoliday(day: Day) {
    const { settings } = projects.getState().loaded[projectId];
    const holiday = holidaysFor(holidays.getState(), settings).find(
      (each) => Math.abs(each.day - day) * layout.dayWidth <= HOLIDAY_REACH,
    );
    if (holiday) messages.getState().say(`${holiday.name} · ${dates.day(holiday.day)}`);
  }

  function onTap({ zone, target, day }: Hit) {
    if (zone === 'header') return nameHoliday(day);
    if (!target || zone === 'grid') return rows.select(null);
    if (zone === 'marker' && target.span) {
      return glide(scroll.middleDay, middleDayShowing(layout, target.span));
    }
    if (target.shape === 'new') return rows.addTask();
    if (target.shape === 'phase') return rows.togglePhase(target.id);
    rows.openTask(target.id);
  }

  function onMenu({ zone, target, day }: Hit) {
    if (!target) return;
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
    else edit(dropEdit(drag));
  }

  function onNudge(target: Target, grip: Grip, direction: -1 | 1) {
    edit(nudgeEdit(target, grip, direction));
  }

  function onZoom(steps: number) {
    const { zoom } = viewOf(views.getState(), projectId);
    const next = ZOOMS[ZOOMS.findIndex(({ value }) => value === zoom) + steps];
    if (next) views.getState().change(projectId, { zoom: next.value });
  }

  return { onTap, onMenu, onLift, onDrop, onNudge, onZoom };
}
