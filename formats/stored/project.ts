import { z } from 'zod';

import {
  RECORD_SCHEMAS,
  conflictSchema,
  driveStateSchema,
  spanSchema,
  tombstoneSchema,
} from '@/formats/stored/records';
import { storedFromVersion1 } from '@/formats/version1/stored';
import { withLatestEdits } from '@/planning/merge/stamps';
import { summarize } from '@/planning/progress/summary';
import type { Project } from '@/types/project.types';

const STORAGE_VERSION = 2;

/** Even with the longest notes, a part stays under the 2 MB that Android can read back. */
const RECORDS_PER_PART = 128;

const { settings: settingsSchema, ...recordLists } = RECORD_SCHEMAS;
const LIST_SCHEMAS = { ...recordLists, tombstones: tombstoneSchema, conflicts: conflictSchema };

type ListName = keyof typeof LIST_SCHEMAS;
const LIST_NAMES = Object.keys(LIST_SCHEMAS) as ListName[];

const headSchema = z.object({
  formatVersion: z.literal([1, STORAGE_VERSION]),
  /** When the plan last changed, by this device's clock. `updatedAt` follows other clocks too. */
  editedAt: z.number().optional(),
  summary: z.object({
    id: z.string(),
    name: z.string(),
    colour: z.string(),
    createdAt: z.number(),
    span: spanSchema.nullable(),
    taskCount: z.number(),
    progress: z.number(),
    isShared: z.boolean(),
    isArchived: z.boolean().default(false),
    // Version 1 stored none of these. They appear once the project has been read in full.
    miniature: z.array(spanSchema.extend({ colour: z.string() })).default([]),
    unfinishedEnds: z.array(z.number()).default([]),
    conflictCount: z.number().default(0),
  }),
  fields: z.object({
    id: z.string(),
    createdAt: z.number(),
    updatedAt: z.number(),
    /** Checked with the other records, in `readProject`. */
    settings: z.unknown(),
    collapsedPhaseIds: z.array(z.string()),
    awaitedHolidays: z
      .object({ years: z.array(z.number()), from: z.number(), to: z.number() })
      .nullable()
      .default(null),
    drive: driveStateSchema.nullable(),
  }),
  parts: z.array(z.object({ list: z.enum(LIST_NAMES), number: z.number() })),
});

const summaryOnlySchema = headSchema.pick({ formatVersion: true, summary: true });

type Head = z.infer<typeof headSchema>;

/** A slice of one of a project's lists. Once written under its number it never changes. */
export interface Part {
  list: ListName;
  number: number;
  records: readonly unknown[];
}

/** Slices a project's lists, reusing each written part whose records are unchanged. */
export function splitIntoParts(
  project: Project,
  written: Part[],
  nextNumber: () => number,
): Part[] {
  const byFirstRecord = new Map(written.map((part) => [part.records[0], part]));
  const parts: Part[] = [];
  for (const list of LIST_NAMES) {
    const all: readonly unknown[] = project[list];
    const intactPartAt = (index: number) => {
      const part = byFirstRecord.get(all[index]);
      // A short part is rewritten along with its neighbours, or the list would splinter.
      const isWorthKeeping =
        part &&
        (part.records.length * 2 >= RECORDS_PER_PART || index + part.records.length === all.length);
      return isWorthKeeping &&
        part.records.every((record, offset) => record === all[index + offset])
        ? part
        : undefined;
    };

    let start = 0;
    while (start < all.length) {
      let part = intactPartAt(start);
      if (!part) {
        const limit = Math.min(all.length, start + RECORDS_PER_PART);
        let end = start + 1;
        while (end < limit && !intactPartAt(end)) end++;
        part = { list, number: nextNumber(), records: all.slice(start, end) };
      }
      parts.push(part);
      start += part.records.length;
    }
  }
  return parts;
}

export function writeHead(project: Project, parts: Part[], editedAt: number): string {
  const { id, createdAt, updatedAt, settings, collapsedPhaseIds, awaitedHolidays, drive } = project;
  const head: Head = {
    formatVersion: STORAGE_VERSION,
    editedAt,
    summary: summarize(project),
    fields: { id, createdAt, updatedAt, settings, collapsedPhaseIds, awaitedHolidays, drive },
    parts: parts.map(({ list, number }) => ({ list, number })),
  };
  return JSON.stringify(head);
}

// The readers throw on anything missing, damaged or of a newer version.

export function readSummary(text: string | null): Head['summary'] {
  return summaryOnlySchema.parse(JSON.parse(text ?? '')).summary;
}

export function readHead(text: string | null): Head {
  return headSchema.parse(JSON.parse(text ?? ''));
}

function joinLists(parts: Part[]): Record<string, unknown[]> {
  const recordsIn = (list: ListName) =>
    parts.filter((part) => part.list === list).flatMap((part) => part.records);
  return Object.fromEntries(LIST_NAMES.map((list) => [list, recordsIn(list)]));
}

function checkedRecords(list: ListName, records: unknown): unknown[] {
  return z.array(LIST_SCHEMAS[list]).parse(records);
}

/** Takes the text of each of the head's parts. Gives back the parts that a save can use again. */
export function readProject(head: Head, texts: (string | null)[]) {
  const unchecked = head.parts.map((part, place): Part => ({
    ...part,
    records: JSON.parse(texts[place] ?? ''),
  }));
  const toProject = (settings: unknown, lists: Record<string, unknown[]>) =>
    withLatestEdits({
      ...head.fields,
      isArchived: head.summary.isArchived,
      ...(lists as Pick<Project, ListName>),
      settings: settingsSchema.parse(settings),
    });

  if (head.formatVersion === 1) {
    const migrated = storedFromVersion1({ ...head.fields, ...joinLists(unchecked) });
    const lists = LIST_NAMES.map((list) => [list, checkedRecords(list, migrated[list])]);
    return { project: toProject(migrated.settings, Object.fromEntries(lists)), parts: [] };
  }
  const parts = unchecked.map((part) => ({
    ...part,
    records: checkedRecords(part.list, part.records),
  }));
  return { project: toProject(head.fields.settings, joinLists(parts)), parts };
}
