import { moveAfter } from '@/planning/ordering';
import { patchRecord } from '@/planning/records';
import { isPhaseRow, rowsOf } from '@/planning/rows';
import type { Edit } from '@/types/edit.types';

/** Moves a row up or down among the rows in sight. A task joins the phase that it lands in. */
export function moveRow(rowId: string, places: number): Edit {
  return (project) => {
    const rows = rowsOf(project, project.collapsedPhaseIds);
    const fromIndex = rows.findIndex((row) => row.id === rowId);
    const moved = rows[fromIndex];
    const toIndex = fromIndex + places;
    if (!moved || toIndex < 0 || toIndex >= rows.length) return project;

    const above = rows.filter((row) => row !== moved).slice(0, toIndex);
    const phaseAbove = above.findLast(isPhaseRow);
    const phaseId = phaseAbove?.id ?? null;
    if (isPhaseRow(moved)) {
      // Dragged up into the middle of another phase, it takes that phase's place.
      const passed = above.filter(isPhaseRow);
      const follows = passed.at(places < 0 && !isPhaseRow(rows[toIndex]) ? -2 : -1);
      return { ...project, phases: moveAfter(project.phases, rowId, follows?.id ?? null) };
    }

    // Straight under an open phase's heading there is no task to follow, so it goes to the top.
    const follows = phaseAbove?.isCollapsed ? phaseAbove.tasks.at(-1) : above.at(-1);
    const tasks = moveAfter(project.tasks, rowId, follows?.id ?? null);
    return { ...project, tasks: patchRecord(tasks, rowId, { phaseId }) };
  };
}
