import { dependenciesOf, lossOf } from '@/formats/import/draft/links';
import { networkOf } from '@/formats/import/draft/network';
import type { Outline } from '@/formats/import/draft/outline';
import { placeRows } from '@/formats/import/draft/placing';
import { noteOn } from '@/formats/import/draft/rows';
import { quoted } from '@/formats/import/text';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import type { Day } from '@/types/calendar.types';
import type { Draft, DraftLink } from '@/types/import.types';

/** Dates the outline's tasks and joins them. No written date moves. */
export function scheduleDraft(draft: Draft, outline: Outline, start: Day) {
  const calendar = calendarWithDaysOff(draft.week, []);
  const links = draft.links.filter(({ to }) => outline.ids.has(to));
  const network = networkOf(
    outline,
    links.filter(({ from }) => outline.ids.has(from)),
  );
  const { spans, usesStart, notes } = placeRows(outline, network, calendar, start);

  function faultOf(link: DraftLink): string | null {
    if (!outline.ids.has(link.from)) return 'that row is left out';
    if (network.looping.has(link)) return 'it would create a loop';
    return spans.has(link.from) && spans.has(link.to) ? null : 'the group has no tasks';
  }
  const kept: DraftLink[] = [];
  for (const link of links) {
    const fault = faultOf(link);
    // Nothing pushes a fixed or done task, so a predecessor may overrun it.
    const mayBeOverrun = link.to.isFixed || (draft.isOwn && link.to.progress === 100);
    if (fault) notes.push(lossOf(link, fault));
    else kept.push({ ...link, mayBeOverrun });
  }
  for (const { row, reference } of draft.strayLinks) {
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
