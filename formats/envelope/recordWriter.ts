import type { z } from 'zod';

import { FIELDS } from '@/formats/envelope/fields';
import { RECORD_SCHEMAS } from '@/formats/envelope/schema';
import { isoFromDay } from '@/planning/dates/days';
import { inOrder } from '@/planning/outline/ordering';
import { byId } from '@/planning/records';
import type { Day, Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { RecordKind, Stamped } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

export type Purpose = 'link' | 'file' | 'backup' | 'drive';

/** JSON leaves out whatever is `undefined`. */
type WriteField = (value: never, record: Stamped) => unknown;
type WriteId = (id: string) => string | undefined;

export const isoMoment = (moment: number) => new Date(moment).toISOString();

function placesOf(records: Stamped[]): Map<string, number> {
  return new Map(records.map(({ id }, place) => [id, place]));
}

/** A task or a baseline may still refer to something deleted, which only Drive has a use for. */
function idWriter(purpose: Purpose, records: Stamped[]): WriteId {
  if (purpose === 'drive') return (id) => id;
  if (purpose !== 'link') return (id) => byId(records).get(id)?.id;
  const places = placesOf(records);
  return (id) => places.get(id)?.toString(36);
}

/** A copy numbers its rows afresh. A link does so only where the order of a list does not tell. */
function orderWriter(purpose: Purpose, { tasks, phases, checklist }: Project): WriteField {
  if (purpose === 'drive') return (order: string) => order;
  const isLink = purpose === 'link';
  const places = new Map<Stamped, number>();
  if (!isLink) checklist.forEach((item, place) => places.set(item, place));
  if (!isLink || phases.length > 0) {
    inOrder([...tasks, ...phases]).forEach((row, place) => places.set(row, place));
  }
  return (_order, record) => places.get(record);
}

/** How each sort of field is written, where that differs from how it is in memory. */
function fieldWriters(purpose: Purpose, project: Project): Map<z.ZodType, WriteField> {
  const taskId = idWriter(purpose, project.tasks);
  const phaseId = idWriter(purpose, project.phases);
  const writeSpans = (spans: Record<string, Span>) =>
    Object.entries(spans)
      .filter(([id]) => taskId(id))
      .map(([id, { start, end }]) => ({
        taskId: taskId(id),
        start: isoFromDay(start),
        end: isoFromDay(end),
      }));

  return new Map<z.ZodType, WriteField>([
    [FIELDS.id, (id: string) => (purpose === 'link' ? undefined : id)],
    [FIELDS.taskId, taskId],
    [FIELDS.phaseId, phaseId],
    [FIELDS.parentId, (id: string | null) => id && phaseId(id)],
    [FIELDS.order, orderWriter(purpose, project)],
    [FIELDS.day, isoFromDay],
    [FIELDS.days, (days: Day[]) => days.map(isoFromDay)],
    [FIELDS.moment, isoMoment],
    [FIELDS.spansByTask, writeSpans],
  ]);
}

const FOR_MERGING = ['stamps', 'pushedAt'];

/** Writes records by their schema. Only a file, which people read, spells out usual values. */
export function recordWriter(purpose: Purpose, project: Project) {
  const writers = fieldWriters(purpose, project);

  return function writerFor(kind: RecordKind) {
    const fields = Object.entries<z.ZodType>(RECORD_SCHEMAS[kind].shape)
      .filter(([name]) => purpose === 'drive' || !FOR_MERGING.includes(name))
      .map(([name, schema]) => ({
        name,
        write: writers.get(schema),
        usual: purpose === 'file' ? undefined : schema.safeParse(undefined).data,
      }));

    return (record: Stamped) => {
      const written: Record<string, unknown> = {};
      for (const { name, write, usual } of fields) {
        const value = record[name as keyof Stamped] as never;
        if (!isEqual(value, usual)) written[name] = write ? write(value, record) : value;
      }
      return written;
    };
  };
}
