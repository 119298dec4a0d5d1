import { z } from 'zod';

import { outlineNumber, toDeletion, toStamps } from '@/formats/version1/records';
import { changedAspects } from '@/planning/merge/aspects';
import { orderAt } from '@/planning/outline/ordering';
import { LIST_KINDS, RECORD_KINDS, byId } from '@/planning/records';
import type { RecordKind, Stamped } from '@/types/records.types';

const stampSchema = z.object({
  updatedAt: z.number(),
  deviceId: z.string(),
  seen: z.record(z.string(), z.number()),
});

const kindSchema = z.enum(RECORD_KINDS);

const recordSchema = z.looseObject({
  id: z.string(),
  stamp: stampSchema,
  order: z.number().optional(),
});

const tombstonesSchema = z.array(
  z.object({ id: z.string(), kind: kindSchema, stamp: stampSchema }),
);

const conflictsSchema = z.array(
  z.object({
    id: z.string(),
    kind: kindSchema,
    recordId: z.string(),
    mine: recordSchema.nullable(),
    /** The tasks that the record belonged to. */
    tasks: z.array(recordSchema),
  }),
);

function toRecord(kind: RecordKind, { stamp, order, ...fields }: z.infer<typeof recordSchema>) {
  return {
    ...fields,
    stamps: toStamps(stamp),
    ...(order !== undefined && { order: orderAt(outlineNumber(kind, order)) }),
  };
}

/** Turns the fields and lists of a project that version 1 stored into version 2's. */
export function storedFromVersion1(old: Record<string, unknown>): Record<string, unknown> {
  const settings = toRecord('settings', recordSchema.parse(old.settings));
  const lists: Record<string, Stamped[]> = { settings: [settings] };
  for (const kind of LIST_KINDS) {
    const records = z.array(recordSchema).parse(old[kind]);
    lists[kind] = records.map((record) => toRecord(kind, record));
  }

  // Only its conflicts hold anything of a deleted record, which now belongs in the tombstone.
  const oldConflicts = conflictsSchema.parse(old.conflicts);
  const setAside = byId<Stamped>([
    ...oldConflicts.flatMap(({ tasks }) => tasks.map((task) => toRecord('tasks', task))),
    ...oldConflicts.flatMap(({ kind, mine }) => (mine ? [toRecord(kind, mine)] : [])),
  ]);
  const tombstones = tombstonesSchema.parse(old.tombstones).map(({ id, kind, stamp }) => ({
    id,
    kind,
    stamp: toDeletion(stamp),
    record: setAside.get(id) ?? null,
  }));

  // A conflict was over a whole record, so it becomes one for each aspect that differs.
  const conflicts = oldConflicts.flatMap(({ id, kind, recordId, ...conflict }) => {
    const mine = conflict.mine && toRecord(kind, conflict.mine);
    const current = byId(lists[kind]).get(recordId) ?? setAside.get(recordId);
    const differing = mine && current ? changedAspects(kind, mine, current) : [];
    const aspects = differing.length > 0 ? differing : [null];
    return aspects.map((aspect) => ({ id: [id, aspect].join('@'), kind, recordId, aspect, mine }));
  });

  return { ...old, ...lists, settings, tombstones, conflicts };
}
