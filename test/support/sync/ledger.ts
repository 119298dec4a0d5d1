import { isDeepStrictEqual } from 'node:util';

import { RECORD_KINDS, recordsOf } from '@/planning/records';
import type { Phone } from '@/test/support/sync/phones';
import type { Project, Stamped } from '@/types/project.types';
import type { Conflict } from '@/types/sync.types';

interface Version {
  id: string;
  key: string;
  /** What a user sees of it, or null for a deletion. */
  content: object | null;
}

function versionsIn(project: Project): Map<string, Version> {
  const versions = new Map<string, Version>();
  function note({ id, stamp, ...fields }: Stamped, isLive: boolean) {
    const key = [id, stamp.updatedAt, stamp.deviceId, isLive].join(' ');
    versions.set(id, { id, key, content: isLive ? { ...fields, pushedAt: 0 } : null });
  }
  for (const kind of RECORD_KINDS)
    for (const record of recordsOf(project, kind)) note(record, true);
  for (const tombstone of project.tombstones) note(tombstone, false);
  return versions;
}

/** Keeps its own account of which edit was made on top of which, and never reads a stamp's `seen`. */
export function createLedger(phones: Phone[]) {
  const parents = new Map<string, string | undefined>();
  const lastEdits = new Map(phones.map((phone) => [phone, new Map<string, Version>()]));
  const everOffered = new Map(phones.map((phone) => [phone, new Set<Conflict>()]));

  for (const [phone, edits] of lastEdits) {
    let last = phone.project();
    phone.projects.subscribe(() => {
      const [before, after] = [last, phone.project()];
      last = after;
      if (before.drive?.revision === after.drive?.revision) return;
      for (const conflict of after.conflicts) everOffered.get(phone)!.add(conflict);

      // When someone else has made the very same change, theirs stands in for this one.
      const [old, current] = [versionsIn(before), versionsIn(after)];
      for (const id of edits.keys()) {
        const { key, content } = old.get(id)!;
        const rivals = [{ id }, ...after.dependencies].map((rival) => current.get(rival.id)!);
        if (rivals.some((rival) => rival.key !== key && isDeepStrictEqual(rival.content, content)))
          edits.delete(id);
      }
    });
  }

  return {
    record(phone: Phone, edit: () => unknown) {
      const before = versionsIn(phone.project());
      edit();
      for (const [id, version] of versionsIn(phone.project())) {
        if (version.key === before.get(id)?.key) continue;
        parents.set(version.key, before.get(id)?.key);
        lastEdits.get(phone)!.set(id, version);
      }
    },

    /** The last edits that are neither present, nor knowingly replaced, nor offered as a conflict. */
    lostEdits(): string[] {
      const replaced = new Set(parents.values());
      return [...lastEdits].flatMap(([phone, edits]) => {
        const final = versionsIn(phone.project());
        const offered = [...everOffered.get(phone)!];
        const isKept = ({ id, key, content }: Version) =>
          final.get(id)?.key === key ||
          replaced.has(key) ||
          offered.some(
            ({ recordId, mine }) =>
              recordId === id && (mine ? key.includes(` ${mine.stamp.updatedAt} `) : !content),
          );
        return [...edits.values()].filter((version) => !isKept(version)).map(({ key }) => key);
      });
    },
  };
}
