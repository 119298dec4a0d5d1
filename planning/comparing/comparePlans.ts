import { diffRecords } from '@/planning/changes';
import { changedAspects } from '@/planning/merge/aspects';
import { RECORD_KINDS, recordsOf } from '@/planning/records';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { RecordKind, RecordsByKind } from '@/types/records.types';

export interface Difference extends Change<RecordsByKind[RecordKind]> {
  kind: RecordKind;
  id: string;
  /** Empty when only one of the plans has the record. */
  aspects: string[];
}

/** What differs between two states of a plan. It compares values, so either may be read from storage. */
export function comparePlans(earlier: Project, later: Project): Difference[] {
  const differences: Difference[] = [];
  for (const kind of RECORD_KINDS) {
    for (const { before, after } of diffRecords(recordsOf(earlier, kind), recordsOf(later, kind))) {
      const aspects = before && after ? changedAspects(kind, before, after) : [];
      if (before && after && aspects.length === 0) continue;
      differences.push({ kind, id: (before ?? after)!.id, before, after, aspects } as Difference);
    }
  }
  return differences;
}
