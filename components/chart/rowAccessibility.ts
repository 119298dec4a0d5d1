import type { ViewProps } from 'react-native';

import type { ChartActions } from '@/hooks/chart/useChartActions';
import { barOf, type RowBar } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { TaskState } from '@/planning/progress/taskState';

const OPEN = { name: 'activate', label: 'Open' };
const MENU = { name: 'longpress', label: 'More actions' };

const MOVES = [
  { name: 'moveLater', label: 'Move a day later', grip: 'body', direction: 1 },
  { name: 'moveEarlier', label: 'Move a day earlier', grip: 'body', direction: -1 },
] as const;

const NUDGES = [
  ...MOVES,
  { name: 'lengthen', label: 'Lengthen by a day', grip: 'end', direction: 1 },
  { name: 'shorten', label: 'Shorten by a day', grip: 'end', direction: -1 },
] as const;

const ACTIONS_BY_SHAPE = {
  bar: [OPEN, MENU, ...NUDGES],
  milestone: [OPEN, MENU, ...MOVES],
  phase: [OPEN, MENU, ...MOVES],
  new: [OPEN],
};

/** The props that give a screen reader all that a finger can do to a name or a bar. */
export function rowAccessibility(label: string, target: RowBar, actions: ChartActions): ViewProps {
  const hit = { zone: 'name', target, day: 0 } as const;
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIONS_BY_SHAPE[target.shape],
    onAccessibilityTap: () => actions.onTap(hit),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const nudge = NUDGES.find(({ name }) => name === actionName);
      if (nudge) actions.onNudge(target, nudge.grip, nudge.direction);
      else if (actionName === MENU.name) actions.onMenu(hit);
      else actions.onTap(hit);
    },
  };
}

export interface NameProps extends TaskState {
  row: Row;
  index: number;
  depth: number;
  /** For screen readers, which cannot see the indent. */
  phaseName: string | undefined;
  /** Undefined while the user is not selecting. */
  isChecked: boolean | undefined;
  layout: Layout;
  actions: ChartActions;
}

/** A row's name for screen readers: a button, or a checkbox while the user is selecting. */
export function nameAccessibility({ row, phaseName, isChecked, actions }: NameProps): ViewProps {
  const isPhase = isPhaseRow(row);
  const target = barOf(row);
  const accessibility = {
    ...rowAccessibility(isPhase ? row.phase.name : row.name, target, actions),
    accessibilityHint: phaseName && `In ${phaseName}`,
  };
  if (isChecked === undefined) {
    return { ...accessibility, 'aria-expanded': isPhase ? !row.isCollapsed : undefined };
  }

  const toggle = () => actions.onTap({ zone: 'grid', target, day: 0 });
  return {
    ...accessibility,
    role: 'checkbox',
    'aria-checked': isChecked,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityTap: toggle,
    onAccessibilityAction: toggle,
  };
}
