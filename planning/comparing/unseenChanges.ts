import { replaceRecords } from '@/planning/changes';
import { comparePlans, type Difference } from '@/planning/comparing/comparePlans';
import { differencesToShow } from '@/planning/comparing/describeDifferences';
import { tidy } from '@/planning/dependencies/settle';
import { changedAspects, withAspects } from '@/planning/merge/aspects';
import { compareStamps, stampOf } from '@/planning/merge/stamps';
import { byId, recordsOf, withRecords } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Stamped } from '@/types/records.types';
import type { UnseenChange, UnseenChanges } from '@/types/sharing.types';
import { groupBy } from '@/utils/groupBy';

/** At three bytes for a character, this is below the 2 MB that Android can read back. */
const MOST_KEPT = { changes: 500, characters: 600_000 };

export const NOTHING_UNSEEN: UnseenChanges = { changes: [], hasMore: false };

/** A record as it would be without someone else's change. The user's later edits to it stay. */
function withoutChange({ kind, before, after }: UnseenChange, current: Stamped | undefined) {
  if (!after) return current ?? before;
  if (!before || !current) return undefined;
  // A push leaves no stamp and overwrites nothing: a task that they lengthened is still longer.
  const overwritten = changedAspects(kind, after, current).filter(
    (aspect) => compareStamps(stampOf(current, aspect), stampOf(after, aspect)) !== 0,
  );
  const theirs = changedAspects(kind, before, after).filter((each) => !overwritten.includes(each));
  return withAspects(kind, current, before, theirs);
}

/** The plan with all of the user's own edits, and none of the changes that they have yet to see. */
function withoutUnseen(project: Project, { changes }: UnseenChanges): Project {
  let plan = project;
  for (const [kind, ofKind] of groupBy(changes, (change) => change.kind)) {
    const records = recordsOf(project, kind);
    const earlier = new Map(
      ofKind.map((change) => [change.id, withoutChange(change, byId(records).get(change.id))]),
    );
    plan = withRecords(plan, kind, replaceRecords(records, earlier));
  }
  return tidy(plan);
}

function compared(earlier: Project, later: Project) {
  const plans = { earlier, later };
  return { plans, differences: differencesToShow(comparePlans(earlier, later), plans) };
}

/** What others have changed in a plan, less what the user has overwritten since. */
export function compareWithLastSeen(project: Project, unseen: UnseenChanges) {
  return { ...compared(withoutUnseen(project, unseen), project), hasMore: unseen.hasMore };
}

function asManyAsFit(differences: Difference[]): UnseenChange[] {
  let room = MOST_KEPT.characters;
  return differences.slice(0, MOST_KEPT.changes).flatMap(({ kind, id, before, after }) => {
    const change = { kind, id, before, after };
    const { length } = JSON.stringify(change);
    if (length > room) return [];
    room -= length;
    return change;
  });
}

/** Adds what a merge brought. What has changed twice is compared with its oldest value. */
export function withMerge(unseen: UnseenChanges, local: Project, merged: Project): UnseenChanges {
  const { differences } = compared(withoutUnseen(local, unseen), merged);
  const changes = asManyAsFit(differences);
  const hasMore = changes.length < differences.length || (unseen.hasMore && changes.length > 0);
  return { changes, hasMore };
}
