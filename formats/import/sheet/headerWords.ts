import { folded } from '@/formats/import/text';
import type { ColumnRole } from '@/types/import.types';

const LONGEST_HEADER = 70;

/**
 * For each role, headers that say it outright and then headers that only suggest it. Roles take
 * their columns in this order. Other wordings and languages are told from the cells.
 */
export const HEADER_WORDS: Record<ColumnRole, RegExp[]> = {
  baselineStart: [/^baseline (start|begin)( date)?$/],
  baselineEnd: [/^baseline (end|finish)( date)?$/],
  fixed: [/^(is )?fixed( dates?)?$/],
  runsOnDaysOff: [/^runs on days off$/],
  daysOff: [/^(project days off|holidays)$/],
  people: [
    /^(people|who|assignees?|assigned( to)?|resources?( names?)?)$/,
    /\b(owners?|assign\w*|respons[ai][bv]\w+|res+ourc\w+|persons?|members?|in charge)( s| names?| to)?$/,
    /^assigned\b|\b(lead|leader|coordinator|team|staff|pic|(done|completed|performed) by)$/,
  ],
  colour: [/\bcolou?r$/],
  start: [/^(planned )?(start|begin)s?( date| on)?$/, /\b(start|begin|from)(s|ing|date)?\b/],
  end: [
    /^(planned )?(end|finish)(s|es)?( date| on)?$/,
    /^(due|deadline)( date| on| by)?$/,
    /\b(end|finish|due|deadline|until|to)(date)?\b/,
  ],
  predecessors: [
    /\b(pred|predeces\w+|depend[ae]n\w+|depends|prerequisites?|blocked by|waits for)\b|^(starts? )?(after|follows)$|^inward .*blocks/,
  ],
  successors: [/^(immediate |task )?successors?( s| ids?| tasks?| activit(y|ies))?$/],
  duration: [
    /^(task )?(duration|dauer|duree|duracion|durata|duracao)\b/,
    /\b(duration|length|(work)?days|weeks)\b/,
  ],
  progress: [
    /^(% |percent |pct )(of task )?(complete|completed|done)$|^progress( %)?$/,
    /^%$|\b(progress|completion|completed?|done)\b/,
    /^stat(us|ut|e)$/,
  ],
  outline: [/^(wbs|outline)\b/, /^level$/],
  id: [/^(task |activity |item |row )?(id|no|nr|number|#|ref|code)$|^(issue )?key$/],
  parent: [/^parent (key|id)$/, /^parent\b/],
  milestone: [/^(is )?milestone$/, /^(task )?(type|kind)$/],
  phase: [
    /^(project )?(phase|fase)( name)?$/,
    /^(stage|section|group|category|workstream|bucket)\b/,
  ],
  name: [
    /^(task|activity) ?(name|title)$/,
    /^(task|activity)$/,
    /^(name|title|summary|subject|tasks|activities|item|project name)( title| name)?$/,
  ],
  notes: [
    /^notes?$/,
    /^description$/,
    /^notes\b|\b(notes?|description|comments?|details|remarks)$/,
  ],
};

/** Columns about the record and not the work, or whose cells look like those of another role. */
export const DECOY_HEADER =
  /\b(created|creation|added|modified|updated|edited|changed|resolved|viewed|timestamp|blocking|successors?|reporter|creator|reviewers?|watchers|tags|labels|priority)\b|^completed (at|on)$/;

/** A second set of dates, taken only when there is no other. */
export const SECONDARY_HEADER = /\b(actual|baseline|late|remaining|left|overdue)\b/;

/** "Start_Date", "startDate" and "START DATE:" are all "start date". */
export function headerWords(header: string): string {
  if (header.length > LONGEST_HEADER) return '';
  return folded(header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[%#]/g, ' $& '))
    .replace(/[^a-z0-9%#]+/g, ' ')
    .trim();
}

export function isKnownHeader(cell: string): boolean {
  const words = headerWords(cell);
  if (words === '' || /\d/.test(words)) return false;
  return Object.values(HEADER_WORDS).some((patterns) =>
    patterns.some((pattern) => pattern.test(words)),
  );
}

export function isHeaderFor(role: ColumnRole, cell: string): boolean {
  const words = headerWords(cell);
  return HEADER_WORDS[role].some((pattern) => pattern.test(words));
}
