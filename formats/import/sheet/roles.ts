import { readColour } from '@/formats/import/colours';
import { isQuarter, looksLikeDate, readDateCell } from '@/formats/import/dates/dateCell';
import { readAmount } from '@/formats/import/sheet/amounts';
import { mostly, roughSpans, shareOf, type Candidate } from '@/formats/import/sheet/candidates';
import {
  holdsDurations,
  holdsGroups,
  holdsIds,
  holdsOutlineNumbers,
  holdsPeople,
  holdsWording,
  likeliestNames,
} from '@/formats/import/sheet/contents';
import { isoDaysIn } from '@/formats/import/sheet/details';
import {
  DECOY_HEADER,
  HEADER_WORDS,
  SECONDARY_HEADER,
  isHeaderFor,
  isKnownHeader,
} from '@/formats/import/sheet/headerWords';
import { isMilestoneMark, isNo, isPhaseMark, isYes } from '@/formats/import/sheet/marks';
import { namesParents, namesPredecessors, refersTo } from '@/formats/import/sheet/references';
import type { ColumnRole, ColumnRoles } from '@/types/import.types';

type Found = Partial<Record<ColumnRole, Candidate>>;
/** If the role has no column yet, gives it the first unused column that passes the test. */
type Take = (role: ColumnRole, test: (column: Candidate) => unknown) => void;

const ROLES = Object.keys(HEADER_WORDS) as ColumnRole[];

const isPrimary = ({ words }: Candidate) => !SECONDARY_HEADER.test(words);
const holdsDates = mostly(looksLikeDate);
const holdsQuarters = mostly(isQuarter);
const dependencyColumn = ({ predecessors, successors }: Found) => predecessors ?? successors;

/** Whether a column's cells suit the role. An exact header needs less proof than a vague one. */
function fits(role: ColumnRole, isExact: boolean, column: Candidate): boolean {
  const { samples } = column;
  switch (role) {
    case 'milestone':
      // A column headed Milestone often holds the names of milestones.
      return (
        samples.some((cell) => isMilestoneMark(cell) || isPhaseMark(cell)) || samples.every(isNo)
      );
    case 'fixed':
    case 'runsOnDaysOff':
      return samples.every((cell) => isYes(cell) || isNo(cell));
    case 'daysOff':
      return samples.some((cell) => isoDaysIn(cell).length > 0);
    case 'colour':
      return samples.some(readColour);
    case 'people':
      return !mostly((cell) => /^[\d\s.,%-]+$/.test(cell))(column) && !holdsDates(column);
    case 'start':
    case 'end':
      // Words, and numbered days or weeks, are no dates whatever stands above them.
      if (isExact && !mostly((cell) => /^(\D+|\d{1,3})$/.test(cell))(column)) return true;
      return samples.some((cell) => readDateCell(cell).length > 0 || isQuarter(cell));
    case 'predecessors':
      return !isHeaderFor('notes', column.header);
    case 'name':
      return isExact || holdsWording(column);
    case 'duration':
      return isExact || mostly(readAmount)(column);
    case 'progress':
      return isExact || (samples.length > 0 && !holdsDates(column));
    default:
      return true;
  }
}

function takeByHeader(role: ColumnRole, take: Take): void {
  const isWanted = (column: Candidate) => isPrimary(column) || role.startsWith('baseline');
  HEADER_WORDS[role].forEach((pattern, rank) =>
    take(
      role,
      (column) => pattern.test(column.words) && isWanted(column) && fits(role, rank === 0, column),
    ),
  );
}

function takeDates(columns: Candidate[], found: Found, take: Take): void {
  const hasHeaders = Boolean(found.start ?? found.end);
  const hasPrimaryDates = hasHeaders || columns.filter(isPrimary).some(holdsDates);
  // A single column of quarters, or any beside exact dates, only labels the rows.
  const countsInQuarters =
    !hasHeaders && !columns.some(holdsDates) && columns.filter(holdsQuarters).length > 1;
  const isDates = (column: Candidate) =>
    (isPrimary(column) || !hasPrimaryDates) &&
    (countsInQuarters ? holdsQuarters(column) : holdsDates(column));
  take('start', (column) => column.index < (found.end?.index ?? Infinity) && isDates(column));
  take('end', (column) => column.index > (found.start?.index ?? Infinity) && isDates(column));

  const { start, end } = found;
  if (!start && !end) [found.start, found.end] = [found.baselineStart, found.baselineEnd];
  const runsBackwards =
    shareOf(roughSpans(end, start), Boolean) > shareOf(roughSpans(start, end), Boolean);
  if (!hasHeaders && runsBackwards) [found.start, found.end] = [end, start];
}

function takeNames(free: Candidate[], found: Found, take: Take): void {
  const { name } = found;
  const namesakes = free.filter(({ words }) => words === name?.words);
  if (name) found.name = likeliestNames([name, ...namesakes], Infinity) ?? name;

  const subtasks = free.find(
    (column) => /^sub ?tasks?$/.test(column.words) && holdsWording(column),
  );
  if (subtasks && !found.phase && !found.parent) [found.phase, found.name] = [found.name, subtasks];

  const others = free.filter(({ words }) => !HEADER_WORDS.notes[0].test(words));
  found.name ??= likeliestNames(others, (found.start ?? found.end)?.index ?? Infinity);
  take('name', ({ header }) => isHeaderFor('name', header));
  // A list of phases, or a rota, has no other names.
  for (const role of ['phase', 'people'] as const) {
    if (!found.name) [found.name, found[role]] = [found[role], undefined];
  }
  take('name', (column) => column.samples.length > 0 && !holdsDates(column));
  found.name ??= found.id;
}

function takeStructure(names: Candidate, columns: Candidate[], found: Found, take: Take): void {
  const spans = roughSpans(found.start, found.end);
  take('outline', holdsOutlineNumbers);
  take('parent', (column) => namesParents(column, names.cells, spans));

  const positions = names.cells.map((_, position) => String(position + 1));
  const ids = found.id ?? columns.find((column) => column.index < names.index && holdsIds(column));
  for (const keys of [names.cells, ids?.cells ?? positions, found.outline?.cells ?? []]) {
    take('predecessors', (column) => column !== ids && namesPredecessors(column, keys, spans));
  }
  const dependencies = dependencyColumn(found);
  take('id', (column) => dependencies && holdsIds(column) && refersTo(dependencies, column.cells));
  take('id', (column) => column === ids && (!dependencies || refersTo(dependencies, names.cells)));
  take('phase', (column) => column.index < names.index && holdsGroups(column, names));
}

/** Gives roles first by header, where the cells suit it, and then by the cells alone. */
export function guessRoles(candidates: Candidate[]): ColumnRoles {
  const columns = candidates.filter(({ words }) => !DECOY_HEADER.test(words));
  // Successors are among the decoys, so that they are never taken for predecessors or parents.
  const found: Found = {
    successors: candidates.find(({ header }) => isHeaderFor('successors', header)),
  };
  function free(): Candidate[] {
    const taken = Object.values(found);
    return columns.filter((column) => !taken.includes(column));
  }
  const take: Take = (role, test) => void (found[role] ??= free().find(test));

  // Description is the name in a sheet that has no other, so notes are chosen after the name.
  for (const role of ROLES) if (role !== 'notes') takeByHeader(role, take);
  takeDates(free(), found, take);
  const spans = roughSpans(found.start, found.end);
  take('duration', (column) => isPrimary(column) && holdsDurations(column, spans));
  take(
    'progress',
    mostly((cell) => /^[\d.,]+ ?%$/.test(cell)),
  );
  take(
    'colour',
    mostly((cell) => cell.startsWith('#') && readColour(cell)),
  );
  takeNames(free(), found, take);
  takeByHeader('notes', take);
  if (found.name) takeStructure(found.name, free(), found, take);
  // Dependencies without dates need durations, so a lone column of numbers must hold them.
  const needsDurations = dependencyColumn(found) && !found.start && !found.end;
  const amounts = free().filter(mostly(readAmount));
  if (needsDurations && amounts.length === 1) found.duration ??= amounts[0];
  take('people', (column) => !isKnownHeader(column.header) && holdsPeople(column));

  return Object.fromEntries(ROLES.map((role) => [role, found[role]?.index ?? null])) as ColumnRoles;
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
