import { patchRecord, recordsOf, withRecords } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { RecordKind, RecordsByKind } from '@/types/records.types';

export function adding<Kind extends RecordKind>(kind: Kind, record: RecordsByKind[Kind]): Edit {
  return (project) => withRecords(project, kind, [...recordsOf(project, kind), record]);
}

export function changing<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: Partial<RecordsByKind[Kind]>,
): Edit {
  return (project) => withRecords(project, kind, patchRecord(recordsOf(project, kind), id, fields));
}

export function removing(kind: RecordKind, id: string): Edit {
  return (project) =>
    withRecords(
      project,
      kind,
      recordsOf(project, kind).filter((record) => record.id !== id),
    );
}
