import * as fc from 'fast-check';

import { TASK_COLOURS } from '@/constants/taskColours';
import { copyProject } from '@/planning/creating/copyProject';
import { ALLOWED_DAYS } from '@/planning/dates/days';
import { tidy } from '@/planning/dependencies/settle';
import { withLatestEdits } from '@/planning/merge/stamps';
import { orderAt } from '@/planning/outline/ordering';
import { progressFields } from '@/planning/progress/progress';
import { BASELINE_ID, blankProject } from '@/planning/records';
import { NOW } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

const upTo = (max: number) => fc.integer({ min: 0, max });
const few = <T>(item: fc.Arbitrary<T>) => fc.array(item, { maxLength: 3 });
const words = fc.string({ unit: 'binary', maxLength: 20 });
const name = words.filter((text) => text.trim() !== '');
const day = fc.integer({ min: ALLOWED_DAYS.start, max: ALLOWED_DAYS.end - 400 });
const colour = fc.constantFrom('#abcdef', ...TASK_COLOURS.map(({ light }) => light));
const order = fc.integer().map(orderAt);
const device = fc.constantFrom('phone', 'tablet');
const stamp = fc.record({ at: upTo(NOW), by: device, seen: fc.dictionary(device, upTo(NOW)) });
const stamps = fc.dictionary(fc.constantFrom('added', 'name', 'dates'), stamp);

const settings = fc.record({
  stamps,
  name,
  colour,
  workingDaysOnly: fc.boolean(),
  holidayCountry: fc.constantFrom(null, 'DE'),
  holidayRegion: fc.constantFrom(null, 'DE-BY'),
  weekendDays: fc.uniqueArray(upTo(6), { maxLength: 6 }),
  extraDaysOff: few(day),
  weekStart: fc.constantFrom(0, 1),
});

const reminderTiming = fc.oneof(
  fc.record({
    kind: fc.constantFrom('custom'),
    customOffsetDays: fc.integer({ min: -90, max: 90 }),
  }),
  fc.record({
    kind: fc.constantFrom('start', 'dayBeforeStart', 'end', 'dayBeforeEnd'),
    customOffsetDays: fc.constant(0),
  }),
);

const taskWithParts = fc.record({
  own: fc.record({
    stamps,
    name,
    colour,
    order,
    start: day,
    notes: words,
    isMilestone: fc.boolean(),
    isFixed: fc.boolean(),
    progressBeforeDone: upTo(99),
    runsOnDaysOff: fc.boolean(),
    people: few(name),
    phaseId: fc.constantFrom(null, 'phase-0', 'phase-1', 'deleted-phase'),
    pushedAt: upTo(NOW),
  }),
  length: upTo(400),
  progress: upTo(100),
  items: few(
    fc.record({ stamps, order, text: name, checked: fc.boolean(), isCheckedByDone: fc.boolean() }),
  ),
  reminders: few(
    fc.record({ stamps, time: fc.constantFrom('00:00', '23:59'), timing: reminderTiming }),
  ),
  links: fc.uniqueArray(
    fc.record({ stamps, from: upTo(7), lagDays: upTo(30), overlapDays: upTo(3) }),
    {
      selector: ({ from }) => from,
      maxLength: 3,
    },
  ),
  images: few(fc.record({ stamps, width: upTo(4000), height: upTo(4000), createdAt: upTo(NOW) })),
});

function withIds<T>(prefix: string, records: T[]) {
  return records.map((record, place) => ({ ...record, id: `${prefix}-${place}` }));
}

/** Any project that the app could hold, with a history of edits on two devices. */
export const arbitraryProject: fc.Arbitrary<Project> = fc
  .record({
    settings,
    phases: few(fc.record({ stamps, name, order, phaseId: fc.constant(null) })),
    tasks: fc.array(taskWithParts, { maxLength: 8 }),
    baselines: fc.array(fc.record({ stamps, savedOn: day }), { maxLength: 1 }),
    tombstones: few(
      fc.record({
        stamp,
        kind: fc.constant('phases' as const),
        record: fc.option(fc.record({ id: name, stamps, name, order, phaseId: fc.constant(null) })),
      }),
    ),
  })
  .map((drawn) => {
    const tasks = withIds('task', drawn.tasks);
    const items = tasks.flatMap((task) => task.items.map((item) => ({ ...item, taskId: task.id })));
    const reminders = tasks.flatMap((task) =>
      task.reminders.map(({ timing, ...rest }) => ({ ...rest, ...timing, taskId: task.id })),
    );
    const images = tasks.flatMap((task) =>
      task.images.map((image) => ({ ...image, taskId: task.id, fileName: `${task.id}.jpg` })),
    );
    const links = tasks.flatMap((task, place) =>
      task.links
        .filter(({ from }) => from < place)
        .map(({ from, ...rest }) => ({ ...rest, fromTaskId: tasks[from].id, toTaskId: task.id })),
    );
    const plannedIds = ['deleted-task', ...tasks.slice(1).map(({ id }) => id)];

    return withLatestEdits({
      ...blankProject('project', NOW - 1000, drawn.settings),
      updatedAt: NOW,
      phases: withIds('phase', drawn.phases),
      tasks: tasks.map(({ id, own, length, progress }) => ({
        ...own,
        ...progressFields(progress),
        id,
        end: own.isMilestone ? own.start : own.start + length,
      })),
      checklist: withIds('item', items),
      reminders: withIds('reminder', reminders),
      images: withIds('image', images),
      dependencies: withIds('link', links),
      tombstones: withIds('gone', drawn.tombstones),
      baselines: drawn.baselines.map((saved) => ({
        ...saved,
        id: BASELINE_ID,
        spans: Object.fromEntries(
          plannedIds.map((id, place) => [id, { start: saved.savedOn, end: saved.savedOn + place }]),
        ),
      })),
    });
  })
  .map(tidy);

/** What an import would make of a project, with ids that depend only on each record's place. */
export function asImported(project: Project): Project {
  let made = 0;
  return copyProject({ ...project, images: [] }, () => `fresh-${++made}`, NOW);
}
