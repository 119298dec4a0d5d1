import { localDay, localMoment } from '@/planning/dates/days';
import { byId } from '@/planning/records';
import type { Day, Span } from '@/types/calendar.types';
import type { ReminderNotification } from '@/types/notifications.types';
import type { Project } from '@/types/project.types';
import type { Reminder, Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** iOS holds 64 notifications and drops the rest. */
const MOST_PENDING = 60;

/** iOS refuses a time that has passed when the request reaches it. */
const LEAD_MS = 5000;

type Timing = Pick<Reminder, 'kind' | 'time' | 'customOffsetDays'>;

interface DatedReminder {
  project: Project;
  task: Task;
  reminder: Reminder;
  day: Day;
}

export function reminderDay(task: Span, reminder: Timing): Day {
  switch (reminder.kind) {
    case 'start':
      return task.start;
    case 'dayBeforeStart':
      return task.start - 1;
    case 'end':
      return task.end;
    case 'dayBeforeEnd':
      return task.end - 1;
    case 'custom':
      return task.start + reminder.customOffsetDays;
  }
}

/** In milliseconds since 1970, by the device's time zone. */
export function fireTime(task: Span, reminder: Timing): number {
  const [hours, minutes] = reminder.time.split(':').map(Number);
  return localMoment(reminderDay(task, reminder), hours, minutes).getTime();
}

export function isSchedulable(fireAt: number, now: number): boolean {
  return fireAt > now + LEAD_MS;
}

function daysAwayText(days: number): string {
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  return days > 0 ? `in ${countText(days, 'day')}` : `${countText(-days, 'day')} ago`;
}

function isAboutEnd({ task, reminder: { kind }, day }: DatedReminder): boolean {
  return task.isMilestone || kind === 'end' || kind === 'dayBeforeEnd' || day > task.start;
}

function occasionText(dated: DatedReminder): string {
  const { task, day } = dated;
  return isAboutEnd(dated)
    ? `Due ${daysAwayText(task.end - day)}`
    : `Starts ${daysAwayText(task.start - day)}`;
}

function notificationFor(dated: DatedReminder): ReminderNotification {
  const { project, task, reminder } = dated;
  return {
    id: `${project.id}:${reminder.id}`,
    fireAt: fireTime(task, reminder),
    title: task.name,
    body: `${occasionText(dated)} · ${project.settings.name}`,
    isAnswerable: isAboutEnd(dated) && dated.day >= task.end,
    projectId: project.id,
    taskId: task.id,
  };
}

function remindersByDay(projects: readonly Project[], firstDay: Day) {
  const byDay = new Map<Day, DatedReminder[]>();
  for (const project of projects) {
    if (project.isArchived || project.reminders.length === 0) continue;
    const tasks = byId(project.tasks);
    for (const reminder of project.reminders) {
      const task = tasks.get(reminder.taskId);
      if (!task || task.done) continue;
      const day = reminderDay(task, reminder);
      if (day < firstDay) continue;
      if (!byDay.has(day)) byDay.set(day, []);
      byDay.get(day)!.push({ project, task, reminder, day });
    }
  }
  return byDay;
}

/** The notifications that should be pending, soonest first. */
export function wantedNotifications(
  projects: readonly Project[],
  now: number,
): ReminderNotification[] {
  const byDay = remindersByDay(projects, localDay(new Date(now)));
  const wanted: ReminderNotification[] = [];
  // Local times are slow to work out, so only the days that can make the cut get them.
  for (const day of [...byDay.keys()].sort((a, b) => a - b)) {
    if (wanted.length >= MOST_PENDING) break;
    for (const dated of byDay.get(day)!) {
      const notification = notificationFor(dated);
      if (isSchedulable(notification.fireAt, now)) wanted.push(notification);
    }
  }
  return wanted
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_PENDING);
}
