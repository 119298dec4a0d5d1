import { looksLikeDate, readDateCell } from '@/formats/import/dates/dateCell';
import { readAmount } from '@/formats/import/sheet/amounts';
import { DECOY_HEADER, HEADER_WORDS, SECONDARY_HEADER } from '@/formats/import/sheet/headerWords';
import { isCode, isMilestoneMark, isNo, isWording } from '@/formats/import/sheet/marks';
import type { ColumnRole, ColumnRoles } from '@/types/import.types';

interface Candidate {
  index: number;
  words: string;
  /** Some of the column's filled cells. */
  samples: string[];
}

function mostly(test: (cell: string) => boolean) {
  return ({ samples }: Candidate) =>
    samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
}

function isVaried({ samples }: Candidate): boolean {
  return new Set(samples).size * 2 > samples.length;
}

/** Ids, under any header, are the distinct codes that the predecessors column speaks of. */
function holdsIdsFor(predecessors: Candidate | undefined, { samples }: Candidate): boolean {
  const ids = new Set(samples);
  if (!predecessors || ids.size < samples.length || !samples.every(isCode)) return false;
  return mostly((cell) => ids.has(cell.split(/[,;\s]/)[0]))(predecessors);
}

/** Whether the cells bear out a header. Rank 0 says the role outright. */
function fits(role: ColumnRole, rank: number, column: Candidate): boolean {
  // A column headed Milestone often holds the names of milestones.
  if (role === 'milestone') {
    return column.samples.some(isMilestoneMark) || column.samples.every(isNo);
  }
  if (rank === 0) return true;
  if (role === 'name') return mostly(isWording)(column);
  if (role === 'duration') return mostly((cell) => readAmount(cell) !== null)(column);
  if (role === 'progress') return column.samples.length > 0 && !mostly(looksLikeDate)(column);
  if (role === 'start' || role === 'end') {
    return column.samples.some((cell) => readDateCell(cell).length > 0);
  }
  return true;
}

export function guessRoles(columns: Candidate[]): ColumnRoles {
  const names = Object.keys(HEADER_WORDS) as ColumnRole[];
  const roles = Object.fromEntries(names.map((role) => [role, null])) as ColumnRoles;
  let free = columns.filter(({ words }) => !DECOY_HEADER.test(words));

  function take(role: ColumnRole, test: (column: Candidate) => boolean) {
    roles[role] ??= free.find(test)?.index ?? null;
    free = free.filter(({ index }) => index !== roles[role]);
  }
  const isPrimary = ({ words }: Candidate) => !SECONDARY_HEADER.test(words);
  function takeByHeader(role: ColumnRole) {
    HEADER_WORDS[role].forEach((pattern, rank) =>
      take(
        role,
        (column) => pattern.test(column.words) && isPrimary(column) && fits(role, rank, column),
      ),
    );
  }

  // Description is the name in a sheet that has no other, so notes are chosen after the name.
  for (const role of names) if (role !== 'notes') takeByHeader(role);

  const subtasks = free.find(
    (column) => /^sub ?tasks?$/.test(column.words) && mostly(isWording)(column),
  );
  if (subtasks && roles.phase === null && roles.parent === null) {
    [roles.phase, roles.name] = [roles.name, subtasks.index];
  }
  const predecessors = columns.find(({ index }) => index === roles.predecessors);
  take('id', (column) => holdsIdsFor(predecessors, column));

  const holdsDates = mostly(looksLikeDate);
  const hasPrimaryDates =
    (roles.start ?? roles.end) !== null || free.filter(isPrimary).some(holdsDates);
  const isDates = (column: Candidate) =>
    (isPrimary(column) || !hasPrimaryDates) && holdsDates(column);
  take('start', (column) => column.index < (roles.end ?? Infinity) && isDates(column));
  take('end', (column) => column.index > (roles.start ?? Infinity) && isDates(column));
  take(
    'duration',
    (column) => isPrimary(column) && mostly((cell) => Boolean(readAmount(cell)?.unit))(column),
  );
  take(
    'progress',
    mostly((cell) => /^[\d.,]+ ?%$/.test(cell)),
  );
  take(
    'name',
    (column) =>
      mostly(isWording)(column) && isVaried(column) && !HEADER_WORDS.notes[0].test(column.words),
  );
  take('name', (column) => mostly(isWording)(column) && !HEADER_WORDS.notes[0].test(column.words));
  takeByHeader('notes');
  if (roles.name === null && roles.phase !== null) {
    return { ...roles, name: roles.phase, phase: null };
  }
  take('name', (column) => column.samples.length > 0 && !holdsDates(column));
  return { ...roles, name: roles.name ?? roles.id };
}

/** A column that the user gives to one role loses the role that was guessed for it. */
export function chosenRoles(guessed: ColumnRoles, chosen: Partial<ColumnRoles>): ColumnRoles {
  const roles = { ...guessed };
  const taken = Object.values(chosen);
  for (const role of Object.keys(roles) as ColumnRole[]) {
    const choice = chosen[role];
    if (choice !== undefined) roles[role] = choice;
    else if (taken.includes(roles[role])) roles[role] = null;
  }
  return roles;
}
