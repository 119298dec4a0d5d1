import type { Envelope } from '@/formats/envelope/schema';
import { withLatestEdits } from '@/planning/merge/stamps';
import { orderAt } from '@/planning/outline/ordering';
import { progressFields } from '@/planning/progress/progress';
import { BASELINE_ID, SETTINGS_ID, blankProject } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Stamped, Task } from '@/types/records.types';

function withIds<T extends Stamped>(kind: string, records: T[]): T[] {
  return records.map((record, place) =>
    record.id ? record : { ...record, id: `${kind}/${place}` },
  );
}

function withOrders<T extends { order: string }>(records: T[], firstPlace = 0): T[] {
  return records.map((record, place) =>
    record.order ? record : { ...record, order: orderAt(firstPlace + place) },
  );
}

/** Either `done` or 100% is enough to make a task finished. */
function withAgreedProgress(task: Task): Task {
  return task.done === (task.progress === 100) ? task : { ...task, ...progressFields(100) };
}

/** Fills in whatever the envelope leaves out. Records are not yet checked against each other. */
export function toProject(envelope: Envelope): Project {
  const { id, createdAt, updatedAt, ...settings } = envelope.project;
  const { tasks, baseline } = envelope;
  return withLatestEdits({
    ...blankProject(id || 'project', createdAt, { ...settings, id: SETTINGS_ID }),
    updatedAt: updatedAt || createdAt,
    tasks: withOrders(tasks).map(withAgreedProgress),
    phases: withOrders(envelope.phases, tasks.length),
    checklist: withOrders(withIds('checklist', envelope.checklist)),
    dependencies: withIds('dependencies', envelope.dependencies),
    reminders: withIds('reminders', envelope.reminders),
    images: withIds('images', envelope.images),
    baselines: baseline ? [{ ...baseline, id: BASELINE_ID }] : [],
    tombstones: envelope.tombstones.map(({ record = null, ...rest }) => ({ ...rest, record })),
  });
}
