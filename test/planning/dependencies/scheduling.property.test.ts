import * as fc from 'fast-check';

import { applyEdit } from '@/planning/applyEdit';
import { gapFields } from '@/planning/dependencies/gaps';
import { withSavedDates } from '@/planning/editor/savedDates';
import {
  draftOf,
  withDuration,
  withFields,
  withRunsOnDaysOff,
  withStart,
} from '@/planning/editor/taskDraft';
import { pullIn } from '@/planning/edits/pullIn';
import { saveDraft, setDone } from '@/planning/edits/saveDraft';
import { shiftTasks } from '@/planning/edits/shift';
import { stepOf } from '@/planning/undo/history';
import { revert } from '@/planning/undo/revert';
import { aContext, day, edited, isoDates, taskNamed } from '@/test/support/builders';
import { SEEDED, anySchedule, dayByDay, pushAll } from '@/test/support/schedules';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

const TODAY = day('2027-05-10');

/** A plan whose dependencies hold, with every kind of change that can be made to one of its tasks. */
const anyCase = fc
  .tuple(anySchedule, fc.nat(9), fc.integer({ min: -14, max: 14 }))
  .map(([{ project, calendar }, index, days]) => {
    const plan = pushAll(project, calendar);
    const task = plan.tasks[index % plan.tasks.length];
    const opened = draftOf(plan, task);
    const drafts = [
      withStart(opened, task.start + days, calendar),
      withFields(opened, { start: task.start - Math.abs(days) }),
      withDuration(opened, Math.abs(days) + 1, calendar),
      withRunsOnDaysOff(opened, !task.runsOnDaysOff, calendar),
      withFields(opened, { isFixed: !task.isFixed }),
      {
        ...opened,
        dependencies: opened.dependencies.map((each) => ({ ...each, ...gapFields(days) })),
      },
    ];
    const moves = [
      shiftTasks(({ id }) => id === task.id, days),
      shiftTasks(() => true, days),
      pullIn(task.done ? [] : [task.id], TODAY),
    ];
    const edits = [
      ...drafts.map((draft) => saveDraft(opened, draft)),
      ...moves,
      pullIn([task.id], TODAY),
      setDone(task.id, !task.done),
    ];
    return { plan, task, opened, drafts, moves, edits, reference: dayByDay(plan.settings) };
  });

type Case = typeof anyCase extends fc.Arbitrary<infer Value> ? Value : never;

function forAnyCase(check: (given: Case) => void) {
  fc.assert(fc.property(anyCase, check), SEEDED);
}

const preview = (project: Project, edit: Edit) => applyEdit(project, edit, aContext(project));

test('after any edit, each dependency holds or ends on a fixed or finished task', () => {
  forAnyCase(({ plan, edits, reference }) => {
    for (const edit of edits) expect(reference.brokenIn(edited(plan, edit))).toEqual([]);
  });
});

test('shifting and pulling in change no duration', () => {
  forAnyCase(({ plan, moves, reference: { duration } }) => {
    for (const edit of moves) {
      expect(edited(plan, edit).tasks.map(duration)).toEqual(plan.tasks.map(duration));
    }
  });
});

test.each([
  ['before', true],
  ['after', false],
])('Undo restores every date, %s the edit was sent', (_, isUnsent) => {
  forAnyCase(({ plan, edits }) => {
    for (const edit of edits) {
      const outcome = preview(plan, edit);
      const undone = revert(outcome.project, stepOf(plan, outcome, isUnsent), aContext(plan));

      expect(undone.project.tasks.map(isoDates)).toEqual(plan.tasks.map(isoDates));
    }
  });
});

test('the editor shows the dates that Save stores', () => {
  forAnyCase(({ plan, task, opened, drafts }) => {
    for (const draft of drafts) {
      const shown = withSavedDates(plan, opened, draft, preview).task;
      const saved = taskNamed(edited(plan, saveDraft(opened, draft)), task.name);

      expect(isoDates(shown)).toEqual(isoDates(saved));
    }
  });
});

test('Pull in gives the dates that a day-by-day reference gives', () => {
  forAnyCase(({ plan, reference: { earliest, daysFrom, startingFrom, workedAfter } }) => {
    fc.pre(!taskNamed(plan, '0').done);
    const tasks = new Map(plan.tasks.map((task) => [task.id, task]));
    // Dependencies lead from lower ids to higher ones.
    for (const id of [...tasks.keys()].sort()) {
      let task = tasks.get(id)!;
      if (task.isFixed || task.progress > 0) continue;
      let limit = TODAY;
      let gain = 0;
      for (const dependency of plan.dependencies.filter(({ toTaskId }) => toTaskId === id)) {
        const now = earliest(tasks.get(dependency.fromTaskId)!.end, dependency);
        const before = earliest(taskNamed(plan, dependency.fromTaskId).end, dependency);
        const isDirect = dependency.fromTaskId === '0';
        limit = Math.max(limit, now);
        gain = Math.max(gain, isDirect ? Infinity : daysFrom(now, before - 1, task.runsOnDaysOff));
      }
      for (; gain > 0; gain--) {
        const dayBefore = workedAfter(task.start, -1, task.runsOnDaysOff);
        if (dayBefore < limit) break;
        task = startingFrom(task, dayBefore);
      }
      tasks.set(id, task);
    }

    const pulled = edited(plan, pullIn(['0'], TODAY));

    expect(pulled.tasks.map(isoDates)).toEqual([...tasks.values()].map(isoDates));
  });
});
