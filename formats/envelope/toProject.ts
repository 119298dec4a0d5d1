import { DEFAULT_REMINDER_TIME } from '@/constants/reminders';
import { DEFAULT_COLOUR } from '@/constants/taskColours';
import type { Envelope } from '@/formats/envelope/schema';
import { ORDER_GAP } from '@/planning/ordering';
import { progressFields } from '@/planning/progress';
import { BASELINE_ID, RECORD_KINDS, UNSTAMPED, blankProject, recordsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { ProjectSettings, Stamp, Stamped, Task } from '@/types/records.types';

type WrittenStamp = NonNullable<Envelope['project']['settingsStamp']>;
type LiveTask = Exclude<Envelope['tasks'][number], { deleted: true }>;

function toStamp({ updatedAt, deviceId, seen }: WrittenStamp): Stamp {
  if (!updatedAt && !deviceId && !seen) return UNSTAMPED;
  return { updatedAt: updatedAt ?? 0, deviceId: deviceId ?? '', seen: seen ?? {} };
}

function toStamped(record: WrittenStamp & { id?: string | null }, spareId: string): Stamped {
  return { id: record.id ?? spareId, stamp: toStamp(record) };
}

function toSettings(written: Envelope['project'], usual: ProjectSettings): ProjectSettings {
  return {
    ...usual,
    stamp: toStamp(written.settingsStamp ?? {}),
    colour: written.colour ?? usual.colour,
    workingDaysOnly: written.workingDaysOnly ?? usual.workingDaysOnly,
    holidayCountry: written.holidayCountry ?? usual.holidayCountry,
    holidayRegion: written.holidayRegion ?? usual.holidayRegion,
    weekendDays: written.weekendDays ?? usual.weekendDays,
    extraDaysOff: written.extraDaysOff ?? usual.extraDaysOff,
    weekStart: written.weekStart ?? usual.weekStart,
  };
}

function toTask(task: LiveTask, place: number): Task {
  const { progress, done } = progressFields(task.done ? 100 : (task.progress ?? 0));
  return {
    id: task.id,
    stamp: toStamp(task),
    name: task.name,
    start: task.start,
    end: task.end,
    isMilestone: task.isMilestone ?? false,
    isFixed: task.isFixed ?? false,
    progress,
    done,
    colour: task.colour ?? DEFAULT_COLOUR,
    notes: task.notes ?? '',
    phaseId: task.phaseId ?? null,
    order: task.order ?? place * ORDER_GAP,
    pushedAt: task.pushedAt ?? 0,
  };
}

/** Another writer's `updatedAt` may be earlier than its own records, and ours never is. */
function latestChange(project: Project): number {
  let latest = project.updatedAt;
  const lists = [project.tombstones, ...RECORD_KINDS.map((kind) => recordsOf(project, kind))];
  for (const records of lists) {
    for (const { stamp } of records) latest = Math.max(latest, stamp.updatedAt);
  }
  for (const { pushedAt } of project.tasks) latest = Math.max(latest, pushedAt);
  return latest;
}

/** Fills in whatever the envelope leaves out. Records are not yet checked against each other. */
export function toProject(envelope: Envelope): Project {
  const { project: written, tasks, baseline } = envelope;
  const blank = blankProject(written.id ?? 'project', written.createdAt ?? 0, {
    name: written.name,
  });
  const deletedTasks = tasks
    .filter((task) => task.deleted)
    .map((task) => ({ ...task, kind: 'tasks' as const }));

  const project: Project = {
    ...blank,
    updatedAt: written.updatedAt ?? blank.updatedAt,
    settings: toSettings(written, blank.settings),
    tasks: tasks.filter((task): task is LiveTask => !task.deleted).map(toTask),
    phases: (envelope.phases ?? []).map((phase, place) => ({
      id: phase.id,
      stamp: toStamp(phase),
      name: phase.name,
      order: phase.order ?? place * ORDER_GAP,
    })),
    checklist: (envelope.checklist ?? []).map((item, place) => ({
      ...toStamped(item, `checklist/${place}`),
      taskId: item.taskId,
      text: item.text,
      checked: item.checked ?? false,
      order: item.order ?? place * ORDER_GAP,
    })),
    dependencies: (envelope.dependencies ?? []).map((link, place) => ({
      ...toStamped(link, `dependencies/${place}`),
      fromTaskId: link.fromTaskId,
      toTaskId: link.toTaskId,
      lagDays: link.lagDays ?? 0,
    })),
    reminders: (envelope.reminders ?? []).map((reminder, place) => ({
      ...toStamped(reminder, `reminders/${place}`),
      taskId: reminder.taskId,
      kind: reminder.kind,
      time: reminder.time ?? DEFAULT_REMINDER_TIME,
      customOffsetDays: reminder.kind === 'custom' ? (reminder.customOffsetDays ?? 0) : 0,
    })),
    images: (envelope.images ?? []).map((image, place) => ({
      ...toStamped(image, `images/${place}`),
      taskId: image.taskId,
      fileName: image.fileName,
      width: image.width,
      height: image.height,
      createdAt: image.createdAt,
    })),
    baselines: (baseline ? [baseline] : []).map((saved) => ({
      id: BASELINE_ID,
      stamp: toStamp(saved),
      savedOn: saved.savedOn,
      spans: Object.fromEntries(saved.spans.map(({ taskId, ...span }) => [taskId, span])),
    })),
    tombstones: [...(envelope.tombstones ?? []), ...deletedTasks].map((tombstone) => ({
      id: tombstone.id,
      stamp: toStamp(tombstone),
      kind: tombstone.kind,
    })),
  };
  return { ...project, updatedAt: latestChange(project) };
}
