import { TEXT_LIMITS } from '@/constants/limits';
import { DEFAULT_COLOUR } from '@/constants/taskColours';
import { groupsAround, type Outline } from '@/formats/import/draft/outline';
import { noteOn } from '@/formats/import/draft/rows';
import { shorten } from '@/formats/import/text';
import type { OutlineItem } from '@/planning/outline/outline';
import { distinctPeople } from '@/planning/people/names';
import { progressFields, roundPercent } from '@/planning/progress/progress';
import { blankPhase, blankTask } from '@/planning/records';
import type { Span } from '@/types/calendar.types';
import type { DraftRow, ImportNote } from '@/types/import.types';

/** The outline's rows as tasks and phases, with a note for whatever one of them cannot hold. */
export function itemsOf(
  outline: Outline,
  spans: Map<DraftRow, Span>,
  notes: ImportNote[],
): OutlineItem[] {
  function fitted(row: DraftRow, field: 'name' | 'notes', limit: number): string {
    if (row[field].length > limit) {
      notes.push(noteOn(row, 'shortened', `has its ${field} cut to ${limit} characters`));
    }
    return shorten(row[field], limit);
  }

  function phaseIdOf(row: DraftRow): string | null {
    const parent = outline.parents.get(row);
    return parent ? outline.ids.get(parent)! : null;
  }

  function phaseOf(row: DraftRow) {
    const noteLoss = (loss: string) =>
      notes.push(noteOn(row, 'leftOut', `becomes a phase, so ${loss}`));
    const differs = (edge: keyof Span) =>
      row[edge] !== null && row[edge] !== spans.get(row)?.[edge];
    if (row.notes) noteLoss('it loses its notes');
    if (row.people.length > 0) noteLoss('its people go to those of its tasks that have none');
    if (differs('start') || differs('end')) noteLoss('its tasks’ dates replace its own');
    return blankPhase({
      id: outline.ids.get(row)!,
      phaseId: phaseIdOf(row),
      name: fitted(row, 'name', TEXT_LIMITS.phaseName),
    });
  }

  function taskOf(row: DraftRow) {
    const { start, end } = spans.get(row)!;
    const { progress, done } = progressFields(roundPercent(Math.max(0, row.progress)));
    const { people } =
      [row, ...groupsAround(outline, row)].find((holder) => holder.people.length > 0) ?? row;
    if (row.isMilestone && start !== end) {
      notes.push(noteOn(row, 'assumed', 'lasts several days, so it is a task and not a milestone'));
    }
    return blankTask({
      id: outline.ids.get(row)!,
      phaseId: phaseIdOf(row),
      name: fitted(row, 'name', TEXT_LIMITS.taskName),
      notes: fitted(row, 'notes', TEXT_LIMITS.notes),
      start,
      end,
      isMilestone: row.isMilestone && start === end,
      isFixed: row.isFixed,
      runsOnDaysOff: row.runsOnDaysOff,
      progress,
      done,
      colour: row.colour ?? DEFAULT_COLOUR,
      people: distinctPeople(people.map((name) => shorten(name, TEXT_LIMITS.personName))),
    });
  }

  return outline.rows.map((row) => (outline.groups.has(row) ? phaseOf(row) : taskOf(row)));
}
