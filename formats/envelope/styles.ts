import { UNSTAMPED, byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Stamp, Stamped } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

export type Purpose = 'link' | 'file' | 'drive';

type WriteId = (id: string) => string | undefined;

/** How one purpose writes each sort of field. JSON leaves out whatever is `undefined`. */
export interface Style {
  taskId: WriteId;
  phaseId: WriteId;
  /** A value that an import replaces anyway, such as an order or a timestamp. */
  detail<T>(value: T): T | undefined;
  /** A value that the reader takes to be `usual` when it is missing. */
  unless<T>(usual: T, value: T): T | undefined;
  stamp(stamp: Stamp): object | undefined;
}

export const isoMoment = (moment: number) => new Date(moment).toISOString();

const nothing = () => undefined;

function shortIds(records: Stamped[]): WriteId {
  const ids = new Map<string, string>();
  for (const { id } of records) ids.set(id, ids.size.toString(36));
  return (id) => ids.get(id);
}

/** A task or a baseline may still refer to something deleted, which a copy has no use for. */
function liveIds(records: Stamped[]): WriteId {
  const live = byId(records);
  return (id) => live.get(id)?.id;
}

function writeStamp(stamp: Stamp) {
  if (stamp === UNSTAMPED) return undefined;
  return { updatedAt: isoMoment(stamp.updatedAt), deviceId: stamp.deviceId, seen: stamp.seen };
}

export function styleFor(purpose: Purpose, { tasks, phases }: Project): Style {
  if (purpose === 'link') {
    return {
      taskId: shortIds(tasks),
      phaseId: shortIds(phases),
      detail: nothing,
      unless: (usual, value) => (String(value) === String(usual) ? undefined : value),
      stamp: nothing,
    };
  }
  const inFull: Pick<Style, 'detail' | 'unless'> = {
    detail: (value) => value,
    unless: (_usual, value) => value,
  };
  if (purpose === 'file') {
    return { ...inFull, taskId: liveIds(tasks), phaseId: liveIds(phases), stamp: nothing };
  }
  return { ...inFull, taskId: (id) => id, phaseId: (id) => id, stamp: memoize(writeStamp) };
}
