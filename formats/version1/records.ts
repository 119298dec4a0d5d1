import { NOBODY } from '@/planning/merge/stamps';
import type { Stamp, Stamps } from '@/types/records.types';

// Version 1 differs in three ways: a record has one stamp for all its aspects, an order is a
// number, and a tombstone holds nothing of its record. Each record is converted on its own, so two
// devices that convert their copies apart get the same result.

export interface Version1Stamp {
  updatedAt: number;
  deviceId: string;
  /** Includes the edit itself. */
  seen: Record<string, number>;
}

/** Version 1 shows every phase below the tasks that are in none, whatever their numbers. */
const BELOW_EVERY_TASK = 1e15;

export function outlineNumber(kind: string, order: number): number {
  return kind === 'phases' ? BELOW_EVERY_TASK + order : order;
}

function toStamp({ updatedAt, deviceId, seen }: Version1Stamp): Stamp {
  const { [deviceId]: _own, ...others } = seen;
  const stamp = { at: updatedAt, by: deviceId };
  return Object.keys(others).length > 0 ? { ...stamp, seen: others } : stamp;
}

/** The last edit wrote every aspect, as adding a record does. */
export function toStamps(stamp: Version1Stamp): Stamps {
  return stamp.updatedAt === 0 ? {} : { added: toStamp(stamp) };
}

/** A drop by a merge bears the name of the record's author, but has not seen their edit. */
export function toDeletion(stamp: Version1Stamp): Stamp {
  const isDrop = stamp.seen[stamp.deviceId] !== stamp.updatedAt;
  return isDrop ? { at: stamp.updatedAt, by: NOBODY } : toStamp(stamp);
}
