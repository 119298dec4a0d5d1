import { z } from 'zod';

import { FIELDS } from '@/formats/envelope/fields';
import { outlineNumber, toDeletion, toStamps } from '@/formats/version1/records';

type Entry = Record<string, unknown>;

const LISTS = ['phases', 'tasks', 'checklist', 'dependencies', 'reminders', 'images'];

/** A record that was never edited has none of these. */
const stampSchema = z
  .object({
    updatedAt: FIELDS.moment,
    deviceId: z.string().catch(''),
    seen: z.record(z.string(), z.number()).catch({}),
  })
  .catch({ updatedAt: 0, deviceId: '', seen: {} });

// What is not a list or a set of fields is passed on, for the envelope's schema to describe.

function convert(entry: unknown, newFields: (entry: Entry) => Entry): unknown {
  const isEntry = typeof entry === 'object' && entry !== null && !Array.isArray(entry);
  return isEntry ? { ...entry, ...newFields(entry as Entry) } : entry;
}

function convertEach(list: unknown, newFields: (entry: Entry, place: number) => Entry): unknown {
  if (!Array.isArray(list)) return list;
  return list.map((entry, place) => convert(entry, (fields) => newFields(fields, place)));
}

const stampsIn = (stamp: unknown) => ({ stamps: toStamps(stampSchema.parse(stamp)) });

/** Turns the JSON of a version 1 link, file or Drive file into version 2's. */
export function envelopeFromVersion1(old: Entry): Entry {
  const lists = LISTS.map((kind) => [
    kind,
    convertEach(old[kind], (entry, place) => {
      const order = entry.order ?? place;
      return {
        ...stampsIn(entry),
        order: typeof order === 'number' ? outlineNumber(kind, order) : order,
      };
    }),
  ]);
  return {
    ...Object.fromEntries(lists),
    formatVersion: 2,
    project: convert(old.project, ({ settingsStamp }) => stampsIn(settingsStamp)),
    baseline: convert(old.baseline, stampsIn),
    tombstones: convertEach(old.tombstones, (entry) => ({
      stamp: toDeletion(stampSchema.parse(entry)),
    })),
  };
}
