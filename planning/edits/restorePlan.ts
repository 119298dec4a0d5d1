import { replaceRecords } from '@/planning/changes';
import { comparePlans } from '@/planning/comparing/comparePlans';
import { withAspects } from '@/planning/merge/aspects';
import { recordsOf, withRecords } from '@/planning/records';
import { asRestoring } from '@/planning/undo/restoring';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import { groupBy } from '@/utils/groupBy';

/** Returns a plan to an earlier version of it, touching only the records that differ. */
export function restorePlan(earlier: Project): Edit {
  return asRestoring((project) => {
    let restored = project;
    for (const [kind, differences] of groupBy(
      comparePlans(earlier, project),
      (each) => each.kind,
    )) {
      const records = new Map(
        differences.map(({ id, before, after, aspects }) => [
          id,
          before && after ? withAspects(kind, after, before, aspects) : before,
        ]),
      );
      restored = withRecords(restored, kind, replaceRecords(recordsOf(project, kind), records));
    }
    return restored;
  });
}
