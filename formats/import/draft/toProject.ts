import { TEXT_LIMITS } from '@/constants/limits';
import { itemsOf } from '@/formats/import/draft/items';
import {
  includedPart,
  leavesOf,
  outlineOf,
  projectRowOf,
  type Outline,
} from '@/formats/import/draft/outline';
import { noteOn } from '@/formats/import/draft/rows';
import { scheduleDraft } from '@/formats/import/draft/schedule';
import { quoted, shorten } from '@/formats/import/text';
import { YEAR_LIMIT_MESSAGE } from '@/planning/allowance';
import { ALLOWED_DAYS, overallSpan } from '@/planning/dates/days';
import { numberedOutline } from '@/planning/outline/outline';
import { BASELINE_ID, UNSTAMPED, blankProject } from '@/planning/records';
import type { Day, Span } from '@/types/calendar.types';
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

function isAllowed({ start, end }: Span): boolean {
  return ALLOWED_DAYS.start <= start && start <= end && end <= ALLOWED_DAYS.end;
}

function baselinesOf(
  { tasks, ids }: Outline,
  savedOn: Day,
  notes: ImportNote[],
): Project['baselines'] {
  const spans: Record<string, Span> = {};
  for (const row of tasks) {
    if (!row.baseline) continue;
    if (isAllowed(row.baseline)) spans[ids.get(row)!] = row.baseline;
    else notes.push(noteOn(row, 'leftOut', 'loses its baseline, whose dates are not possible'));
  }
  if (Object.keys(spans).length === 0) return [];
  return [{ id: BASELINE_ID, stamps: UNSTAMPED, savedOn, spans }];
}

function firstDayOf(rows: DraftRow[]): Day | null {
  const days = rows.flatMap(({ start, end }) => start ?? end ?? []);
  const spans = days.map((day) => ({ start: day, end: day })).filter(isAllowed);
  return overallSpan(spans)?.start ?? null;
}

function problemWith({ rows, tasks }: Outline, spans: Map<DraftRow, Span>): string | null {
  if (rows.length === 0) return 'Every row is left out. Switch at least one on under Rows.';
  const outside = tasks.find((row) => !isAllowed(spans.get(row)!));
  if (!outside) return null;
  return `${YEAR_LIMIT_MESSAGE} Correct ${quoted(outside.name)} in row ${outside.number}.`;
}

export function draftToProject(
  draft: Draft,
  fallbackName: string,
  choices: ImportChoices,
): Omit<ImportPreview, 'sheet'> {
  const notes = draft.notes.slice();
  const whole = outlineOf(draft.rows, notes);
  const outline = includedPart(whole, choices, notes);
  const start = choices.start ?? firstDayOf(outline.rows) ?? choices.today;
  const { spans, dependencies, ...schedule } = scheduleDraft(draft, outline, start);
  const empty = emptyProject(
    draft.name || projectRowOf(whole)?.name || fallbackName,
    draft.week,
    notes,
  );
  const items = numberedOutline(itemsOf(outline, spans, notes));
  const baselines = baselinesOf(outline, choices.today, notes);
  const problem = problemWith(outline, spans);

  return {
    // A date far out of range would throw when it is formatted, so a faulty plan is left empty.
    project: problem ? empty : { ...empty, ...items, dependencies, baselines },
    problem,
    start: schedule.usesStart ? start : null,
    rows: leavesOf(whole).map((row) => ({
      number: row.number,
      name: row.name,
      isIncluded: outline.ids.has(row),
    })),
    unread: draft.unread,
    notes: notes
      .concat(schedule.notes)
      .filter(({ row }) => row === null || choices.rows?.[row] !== false)
      .sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}
