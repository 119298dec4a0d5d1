import { fingerprint } from '@/planning/merge/versions';
import { RECORD_KINDS, recordsOf } from '@/planning/records';
import { ID, type Phone } from '@/test/support/sync/phones';
import type { Project } from '@/types/project.types';
import type { Stamped } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';
import { memoize } from '@/utils/memoize';

interface Version {
  id: string;
  key: string;
  /** What a user sees of it, or null for a deletion. */
  content: string | null;
}

const contentOf = memoize((record: Stamped) =>
  fingerprint({ ...record, id: '', stamp: null, pushedAt: 0 }),
);

const versionsIn = memoize((project: Project) => {
  const versions = new Map<string, Version>();
  function note(record: Stamped, isLive: boolean) {
    const { id, stamp } = record;
    const key = [id, stamp.updatedAt, stamp.deviceId, isLive].join(' ');
    versions.set(id, { id, key, content: isLive ? contentOf(record) : null });
  }
  for (const kind of RECORD_KINDS) {
    for (const record of recordsOf(project, kind)) note(record, true);
  }
  for (const tombstone of project.tombstones) note(tombstone, false);
  return versions;
});

/** Keeps its own account of which edit was made on top of which, and never reads a stamp's `seen`. */
export function createLedger(phones: Phone[]) {
  const parents = new Map<string, string | undefined>();
  const lastEdits = new Map(phones.map((phone) => [phone, new Map<string, Version>()]));
  const everOffered = new Map(phones.map((phone) => [phone, new Set<Conflict>()]));

  /** A push or a checklist changes how a version reads and leaves its key alone. */
  const readings = new Map<string, Set<string | null>>();

  /** When someone else has made the very same change, theirs stands in for this phone's. */
  function forgetMatched(edits: Map<string, Version>, before: Project, after: Project) {
    for (const id of edits.keys()) {
      const { key, content } = versionsIn(before).get(id)!;
      const rivals = [{ id }, ...after.dependencies].map((each) => versionsIn(after).get(each.id)!);
      if (rivals.some((rival) => rival.key !== key && readings.get(rival.key)!.has(content))) {
        edits.delete(id);
      }
    }
  }

  for (const [phone, edits] of lastEdits) {
    phone.projects.subscribe(({ loaded: { [ID]: after } }, { loaded: { [ID]: before } }) => {
      const isMerge = before.drive?.revision !== after.drive?.revision;
      if (!isMerge && before.updatedAt === after.updatedAt) return;
      for (const { key, content } of versionsIn(after).values()) {
        readings.set(key, (readings.get(key) ?? new Set<string | null>()).add(content));
      }
      for (const conflict of after.conflicts) everOffered.get(phone)!.add(conflict);
      if (isMerge) forgetMatched(edits, before, after);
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
