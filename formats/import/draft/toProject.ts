import { TEXT_LIMITS } from '@/constants/limits';
import { outlineOf, phasesOf, projectRowOf } from '@/formats/import/draft/outline';
import { noteOn } from '@/formats/import/draft/rows';
import { scheduleDraft } from '@/formats/import/draft/schedule';
import { quoted, shorten } from '@/formats/import/text';
import { YEAR_LIMIT_MESSAGE } from '@/planning/allowance';
import { ALLOWED_DAYS } from '@/planning/dates/days';
import { orderAt } from '@/planning/outline/ordering';
import { progressFields, roundPercent } from '@/planning/progress/progress';
import { blankProject, blankTask } from '@/planning/records';
import type { Span } from '@/types/calendar.types';
import type {
  Draft,
  DraftRow,
  DraftWeek,
  ImportChoices,
  ImportNote,
  ImportPreview,
} from '@/types/import.types';
import type { Project } from '@/types/project.types';

function emptyProject(name: string, week: DraftWeek, notes: ImportNote[]): Project {
  if (name.length > TEXT_LIMITS.projectName) {
    const message = `The project’s name is cut to ${TEXT_LIMITS.projectName} characters.`;
    notes.push({ row: null, kind: 'shortened', message });
  }
  const hasDaysOff = week.weekendDays.length > 0 || week.extraDaysOff.length > 0;
  return blankProject('imported', 0, {
    name: shorten(name, TEXT_LIMITS.projectName),
    ...(hasDaysOff && { ...week, workingDaysOnly: true }),
  });
}

function noteTaskLosses(row: DraftRow, span: Span, notes: ImportNote[]): void {
  if (row.name.length > TEXT_LIMITS.taskName) {
    notes.push(noteOn(row, 'shortened', `has its name cut to ${TEXT_LIMITS.taskName} characters`));
  }
  if (row.notes.length > TEXT_LIMITS.notes) {
    notes.push(noteOn(row, 'shortened', `has its notes cut to ${TEXT_LIMITS.notes} characters`));
  }
  if (row.isMilestone && span.start !== span.end) {
    notes.push(noteOn(row, 'assumed', 'lasts several days, so it is a task and not a milestone'));
  }
}

function noteGroupLosses(row: DraftRow, span: Span | undefined, notes: ImportNote[]): void {
  if (row.notes) notes.push(noteOn(row, 'leftOut', 'becomes a phase, so it loses its notes'));
  const differs = (edge: keyof Span) => row[edge] !== null && row[edge] !== span?.[edge];
  if (differs('start') || differs('end')) {
    notes.push(noteOn(row, 'leftOut', 'becomes a phase, so its tasks’ dates replace its own'));
  }
}

export function draftToProject(
  draft: Draft,
  fallbackName: string,
  choices: ImportChoices,
): Omit<ImportPreview, 'sheet' | 'dateQuestion'> {
  const notes = draft.notes.slice();
  const outline = outlineOf(draft.rows, notes);
  const { spans, dependencies, ...schedule } = scheduleDraft(draft, outline, choices);
  const empty = emptyProject(
    draft.name || projectRowOf(outline)?.name || fallbackName,
    draft.week,
    notes,
  );
  const phases = phasesOf(outline, notes);
  for (const group of outline.groups) noteGroupLosses(group, spans.get(group), notes);

  const tasks = outline.tasks.map((row, place) => {
    const span = spans.get(row)!;
    const parent = outline.parents.get(row);
    const { progress, done } = progressFields(roundPercent(Math.max(0, row.progress)));
    noteTaskLosses(row, span, notes);
    return blankTask({
      id: outline.ids.get(row)!,
      name: shorten(row.name, TEXT_LIMITS.taskName),
      start: span.start,
      end: span.end,
      isMilestone: row.isMilestone && span.start === span.end,
      progress,
      done,
      notes: shorten(row.notes, TEXT_LIMITS.notes),
      phaseId: parent ? outline.ids.get(parent)! : null,
      order: orderAt(place),
    });
  });

  const outside = outline.tasks.find(
    (_, place) => tasks[place].start < ALLOWED_DAYS.start || tasks[place].end > ALLOWED_DAYS.end,
  );
  return {
    ...schedule,
    // Dates far enough out cannot even be written, so such tasks never reach a screen.
    project: outside ? empty : { ...empty, phases, tasks, dependencies },
    problem: outside
      ? `${YEAR_LIMIT_MESSAGE} Correct ${quoted(outside.name)} in row ${outside.number}.`
      : null,
    notes: notes.concat(schedule.notes).sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}
