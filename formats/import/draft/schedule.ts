import { dependenciesOf, lossOf } from '@/formats/import/draft/dependencies';
import { networkOf } from '@/formats/import/draft/network';
import type { Outline } from '@/formats/import/draft/outline';
import { placeRows } from '@/formats/import/draft/placing';
import { noteOn } from '@/formats/import/draft/rows';
import { quoted } from '@/formats/import/text';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import type { Day } from '@/types/calendar.types';
import type { Draft, DraftDependency } from '@/types/import.types';

/** Dates the outline's tasks and joins them. No written date moves. */
export function scheduleDraft(draft: Draft, outline: Outline, start: Day) {
  const calendar = calendarWithDaysOff(draft.week, []);
  const written = draft.dependencies.filter(({ to }) => outline.ids.has(to));
  const network = networkOf(
    outline,
    written.filter(({ from }) => outline.ids.has(from)),
  );
  const { spans, usesStart, notes } = placeRows(outline, network, calendar, start);

  function faultOf(dependency: DraftDependency): string | null {
    if (!outline.ids.has(dependency.from)) return 'that row is left out';
    if (network.looping.has(dependency)) return 'it would create a loop';
    return spans.has(dependency.from) && spans.has(dependency.to) ? null : 'the group has no tasks';
  }
  const kept: DraftDependency[] = [];
  for (const dependency of written) {
    const fault = faultOf(dependency);
    // Nothing pushes a fixed or done task, so a predecessor may overrun it.
    const mayBeOverrun = dependency.to.isFixed || (draft.isOwn && dependency.to.progress === 100);
    if (fault) notes.push(lossOf(dependency, fault));
    else kept.push({ ...dependency, mayBeOverrun });
  }
  for (const { row, reference } of draft.strayDependencies) {
    notes.push(
      noteOn(
        row,
        'leftOut',
        `loses its dependency with ${quoted(reference)}: there is no such task`,
      ),
    );
  }

  const dependencies = dependenciesOf(kept, outline, spans, calendar, notes);
  return { spans, usesStart, notes, dependencies };
}
