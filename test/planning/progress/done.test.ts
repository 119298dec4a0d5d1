import { draftOf, withChecklist } from '@/planning/editor/taskDraft';
import { setDone } from '@/planning/edits/saveDraft';
import { aProject, aTask, anItem, edited } from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';
import { changing } from '@/test/support/sync/edits';
import { aKitchen, syncInTurn, twoPhones } from '@/test/support/sync/phones';
import type { Project } from '@/types/project.types';

const AT_SIXTY = aProject({ tasks: [aTask({ progress: 60 })] });

const withTicks = (...ticks: boolean[]) =>
  aProject({ tasks: [aTask()], checklist: ticks.map((tick, n) => anItem('Task', `${n}`, tick)) });
const ticksOf = ({ checklist }: Project) => checklist.map(({ checked }) => checked);
const tickAndClear = (project: Project) =>
  edited(edited(project, setDone('Task', true)), setDone('Task', false));

describe('clearing Done', () => {
  test('brings back the progress from before, also after a restart', async () => {
    const keyValue = await aDiskWith([edited(AT_SIXTY, setDone('Task', true))]);
    const { projects } = await openProjectStores({ keyValue });

    projects.getState().edit('Kitchen', setDone('Task', false));

    expect(projects.getState().loaded.Kitchen.tasks[0].progress).toBe(60);
  });

  test('brings back the ticks from before', () => {
    expect(ticksOf(tickAndClear(withTicks(false, true, false)))).toEqual([false, true, false]);
  });

  test('unchecks only the last item when all were checked by hand', () => {
    expect(ticksOf(tickAndClear(withTicks(true, true)))).toEqual([true, false]);
  });
});

test('typing a first checklist item and erasing it leaves the progress as it was', () => {
  const typed = withChecklist(draftOf(AT_SIXTY, AT_SIXTY.tasks[0]), [anItem('Task', 'B')]);

  const erased = withChecklist(typed, [anItem('Task', '')]);

  expect(erased.task.progress).toBe(60);
});

test('an item that one person checks while the other ticks its task done is no conflict', async () => {
  const { x, y } = await twoPhones(aKitchen({ checklist: [anItem('A', 'Sheets')] }));
  x.edit(changing('checklist', 'A:Sheets', { checked: true }));
  y.edit(setDone('A', true));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toEqual([]);
});
