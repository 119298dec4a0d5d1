import { openProject, wait, type RunningApp } from '@/test/support/app';
import { aLink, aProject, aTask } from '@/test/support/builders';
import { isBarInSight } from '@/test/support/finger';

const PLAN = aProject({
  tasks: [
    aTask({ name: 'Survey', start: '2027-04-28', done: true }),
    aTask({ name: 'Order', start: '2027-04-30', notes: 'Ask Zoë about tiles' }),
    aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-05' }),
    aTask({ name: 'Handover', start: '2027-05-06', isMilestone: true }),
  ],
  dependencies: [aLink('Tiling', 'Handover')],
});
const startsIn = (app: RunningApp) => app.taskNames().map((name) => app.datesOf(name)[0].slice(5));

describe('shifting the plan', () => {
  test('moves the unfinished tasks by some days', async () => {
    const app = await openProject(PLAN);

    await app.press('Plan actions', 'Shift the plan');
    await app.type('Days', '14');
    await app.press('Move 3 tasks');

    expect(startsIn(app)).toEqual(['04-28', '05-14', '05-17', '05-20']);
  });

  test('moves all tasks to a new start', async () => {
    const app = await openProject(PLAN);

    await app.press('Plan actions', 'Shift the plan', 'All tasks');
    await app.pick('New start', '2027-04-26');
    await app.press('Move 4 tasks');

    expect(startsIn(app)).toEqual(['04-26', '04-28', '05-01', '05-04']);
  });

  test('is one Undo step', async () => {
    const app = await openProject(PLAN);

    await app.press('Plan actions', 'Shift the plan', 'Move 3 tasks', 'Undo this change');

    expect(startsIn(app)).toEqual(['04-28', '04-30', '05-03', '05-06']);
  });
});

test('the critical path marks the tasks and the arrow that have no slack', async () => {
  const app = await openProject(PLAN);

  await app.press(/^View/, 'Critical path');

  expect(app.getAllByLabelText(/critical$/)).toEqual([app.bar('Tiling'), app.bar('Handover')]);
  expect(app.getByTestId('critical-arrows')).toBeOnTheScreen();
});

describe('a baseline', () => {
  test('says how much later the plan now ends', async () => {
    const app = await openProject(PLAN);
    await app.press('Plan actions', 'Save baseline', 'Tiling');

    await app.type('Duration', '9');
    await app.press('Save');

    expect(app.getByText('Ends 6 days later than planned')).toBeOnTheScreen();
  });

  test('draws a thin bar under each task', async () => {
    const app = await openProject(PLAN);
    await app.press('Plan actions', 'Save baseline');

    expect(app.getAllByTestId('baseline')).toHaveLength(4);
  });

  test('is taken away by Undo', async () => {
    const app = await openProject(PLAN);
    await app.press('Plan actions', 'Save baseline');

    await app.press('Undo this change');

    expect(app.queryByTestId('baseline')).toBeNull();
  });
});

describe('Find', () => {
  const found = (app: RunningApp) => app.taskNames().filter((name) => app.queryByText(name));

  test('searches notes, whatever the case and accents', async () => {
    const app = await openProject(PLAN);

    await app.press('Find');
    await app.type('Search names and notes', 'ZOE');

    expect(found(app)).toEqual(['Order']);
  });

  test.each([
    ['Not done', ['Order', 'Tiling', 'Handover']],
    ['Late', ['Order']],
    ['Milestones', ['Handover']],
  ])('narrows to %s', async (chip, names) => {
    const app = await openProject(PLAN);

    await app.press('Find', chip);

    expect(found(app)).toEqual(names);
  });

  test('scrolls the chart to the bar of a result', async () => {
    const others = Array.from({ length: 80 }, (_, index) => aTask({ name: `Task ${index}` }));
    const app = await openProject(
      aProject({ tasks: [...others, aTask({ name: 'Handover', start: '2028-01-10' })] }),
    );
    await app.press('Day', 'Find');
    await app.type('Search names and notes', 'hand');

    await app.press(/^Handover, /);
    await wait();

    expect(isBarInSight(app, 'Handover')).toBe(true);
  });
});
