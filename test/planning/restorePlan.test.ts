import { generatedPlan } from '@/dev/samples/generatedPlan';
import { comparePlans } from '@/planning/comparing/comparePlans';
import { describeDifference, differencesToShow } from '@/planning/comparing/describeDifferences';
import { restorePlan } from '@/planning/edits/restorePlan';
import { updateSettings } from '@/planning/edits/settings';
import { shiftTasks } from '@/planning/edits/shift';
import { addTasks, deleteTasks, updateTask } from '@/planning/edits/tasks';
import { saveBaseline } from '@/planning/progress/baseline';
import {
  aLink,
  aPhase,
  aProject,
  aReminder,
  aTask,
  anImage,
  anItem,
  datesOf,
  day,
  edited,
} from '@/test/support/builders';
import { openProjectStores } from '@/test/support/projectStores';
import { syncInTurn, twoPhones } from '@/test/support/sync/phones';
import type { Tier } from '@/types/billing.types';
import type { Edit } from '@/types/edit.types';
import { createDateText } from '@/utils/dateText';

/** A on Thursday and Friday leads to B on the weekend. */
const kitchen = aProject({
  tasks: [
    aTask({ name: 'A', start: '2027-05-06', end: '2027-05-07' }),
    aTask({ name: 'B', start: '2027-05-08', end: '2027-05-09' }),
  ],
  dependencies: [aLink('A', 'B')],
  checklist: [anItem('A', 'Seal')],
  reminders: [aReminder('A')],
  images: [anImage('A')],
});

const asIfStored = <T>(value: T): T => JSON.parse(JSON.stringify(value));

describe('comparing', () => {
  function shownAfter(edit: Edit, plan = kitchen) {
    const plans = { earlier: asIfStored(plan), later: edited(plan, edit) };
    return differencesToShow(comparePlans(plans.earlier, plans.later), plans).map((difference) =>
      describeDifference(difference, plans, createDateText('en-GB')),
    );
  }

  test('a plan does not differ from its stored copy', () => {
    const plan = edited(generatedPlan(50), saveBaseline(0));

    expect(comparePlans(asIfStored(plan), plan)).toEqual([]);
  });

  test('only the values that changed are shown, old beside new', () => {
    expect(shownAfter(updateTask('B', { end: day('2027-05-08') }))).toEqual([
      {
        title: 'Task “B”',
        values: [{ label: 'Dates', before: '8 May 2027 – 9 May 2027', after: '8 May 2027' }],
      },
    ]);
  });

  test('a deleted task stands before a changed one', () => {
    const shown = shownAfter((plan, tools) =>
      deleteTasks(['B'])(updateTask('A', { notes: 'Grey' })(plan, tools), tools),
    );

    expect(shown).toMatchObject([{ title: 'Task “B”' }, { title: 'Task “A”' }]);
  });

  test('a change of dates alone stands last', () => {
    const shown = shownAfter((plan, tools) =>
      updateTask('B', { notes: 'Grey' })(
        updateTask('A', { end: day('2027-05-20') })(plan, tools),
        tools,
      ),
    );

    expect(shown).toMatchObject([{ title: 'Task “B”' }, { title: 'Task “A”' }]);
  });

  test('tasks stand as they do in the outline', () => {
    const plan = aProject({
      phases: [aPhase('First'), aPhase('Second')],
      tasks: [aTask({ name: 'B', phaseId: 'Second' }), aTask({ name: 'A', phaseId: 'First' })],
    });

    const shown = shownAfter(
      shiftTasks(() => true, 7),
      plan,
    );

    expect(shown).toMatchObject([{ title: 'Task “A”' }, { title: 'Task “B”' }]);
  });

  test('a deleted task is one difference, however much went with it', () => {
    expect(shownAfter(deleteTasks(['A']))).toEqual([{ title: 'Task “A”', values: [] }]);
  });
});

describe('restoring', () => {
  async function restoredAfter(edits: Edit[], { tier = 'pro' as Tier, earlier = kitchen } = {}) {
    const { projects } = await openProjectStores({ currentTier: () => tier });
    projects.getState().put(edits.reduce((plan, edit) => edited(plan, edit), earlier));
    return projects.getState().edit('Kitchen', restorePlan(asIfStored(earlier)));
  }

  test.each([
    ['a deletion', deleteTasks(['A'])],
    ['an added task', addTasks([aTask({ name: 'C' })])],
    ['a push', updateTask('A', { end: day('2027-05-14') })],
  ])('takes back %s', async (_name, edit) => {
    const { project } = await restoredAfter([edit]);

    expect(comparePlans(kitchen, project)).toEqual([]);
  });

  test("gives the old dates, even where today's calendar would not allow them", async () => {
    const onSunday = aTask({ name: 'B', start: '2027-05-09' });
    const earlier = aProject({
      tasks: [kitchen.tasks[0], onSunday],
      dependencies: [aLink('A', 'B', 1)],
    });
    const onTuesday = updateTask('B', { start: day('2027-05-11'), end: day('2027-05-11') });

    const { project } = await restoredAfter(
      [updateSettings({ workingDaysOnly: true }), onTuesday],
      { earlier },
    );

    expect(datesOf(project, 'B')).toEqual(['2027-05-09', '2027-05-09']);
  });

  test('is free, also for a task with a checklist, a reminder, an image and a dependency', async () => {
    expect(await restoredAfter([deleteTasks(['A'])], { tier: 'free' })).not.toHaveProperty(
      'refusal',
    );
  });

  test('counts against the free limit of five tasks', async () => {
    const earlier = aProject({ tasks: [...'ABCDEF'].map((name) => aTask({ name })) });

    const result = await restoredAfter([deleteTasks(['A'])], { tier: 'free', earlier });

    expect(result).toEqual({ refusal: { feature: 'moreTasks' } });
  });

  test("leaves alone a partner's edit that has not arrived yet", async () => {
    const { x, y } = await twoPhones();
    const earlier = asIfStored(x.project());
    x.edit(updateTask('A', { name: 'Strip' }));
    await syncInTurn(x, y);
    y.edit(updateTask('A', { notes: 'Grey' }));

    x.edit(restorePlan(earlier));
    await syncInTurn(x, y, x);

    expect(y.project().tasks[0]).toMatchObject({ name: 'A', notes: 'Grey' });
    expect([x.project().conflicts, y.project().conflicts]).toEqual([[], []]);
  });
});
