import { StyleSheet } from 'react-native';

import { generatedPlan } from '@/dev/samples/generatedPlan';
import { withoutOrphans } from '@/planning/records';
import { openProject, type RunningApp } from '@/test/support/app';
import { aPhase, aProject, aTask } from '@/test/support/builders';
import { scrollOf, swipe } from '@/test/support/finger';

const viewsIn = (app: RunningApp, testID: string) =>
  app.getByTestId(testID).findAll(({ type }) => typeof type === 'string');

/** An element gets new props whenever the row around it renders. */
function watchRows(app: RunningApp, names: string[]) {
  const propsOf = (name: string) =>
    [name, new RegExp(`^${name}.*% done`)].map(
      (label) => app.getByLabelText(label, { includeHiddenElements: true }).props,
    );
  const before = names.map(propsOf);
  return () =>
    names.filter((name, index) =>
      propsOf(name).some((props, part) => props !== before[index][part]),
    );
}

const PLAN = aProject({
  phases: [aPhase('First'), aPhase('Second')],
  tasks: [
    aTask({ name: 'A', phaseId: 'First' }),
    aTask({ name: 'B', phaseId: 'First' }),
    aTask({ name: 'C', phaseId: 'Second' }),
  ],
});
const ROWS = ['First', 'A', 'B', 'Second', 'C'];

const LARGE = generatedPlan(5000, { years: 10 });
const SMALL = withoutOrphans({ ...LARGE, tasks: LARGE.tasks.slice(0, 100) });

test.each([
  ['Gantt', 'chart'],
  ['List', 'task-list'],
])(
  'the %s view mounts no more views for 5,000 tasks over ten years than for 100',
  async (view, testID) => {
    const counts = [];
    for (const plan of [SMALL, LARGE]) {
      const app = await openProject(plan);
      await app.press(/^View/, view);
      counts.push(viewsIn(app, testID).length);
      await app.quit();
    }

    expect(counts[1]).toBeLessThanOrEqual(counts[0]);
  },
);

test('no view is as wide as a ten-year task', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ start: '2022-01-01', end: '2031-12-31' })] }),
  );

  const widths = viewsIn(app, 'chart').map((view) => StyleSheet.flatten(view.props.style)?.width);

  expect(Math.max(...widths.filter(Number.isFinite))).toBeLessThan(1500);
});

test('scrolling inside the mounted window commits nothing', async () => {
  const app = await openProject(generatedPlan(100));
  app.onCommit.mockClear();

  await swipe({ x: 60, y: 400 }, -30, { y: -200 });

  expect(scrollOf(app).y).toBeCloseTo(200);
  expect(app.onCommit).not.toHaveBeenCalled();
});

test('an edit renders only the rows that it changed', async () => {
  const app = await openProject(PLAN);
  const renderedRows = watchRows(app, ROWS);

  await app.perform('B', 'lengthen');

  expect(renderedRows()).toEqual(['First', 'B']);
});

test('typing in the editor renders no chart row', async () => {
  const app = await openProject(PLAN);
  await app.press('B');
  const renderedRows = watchRows(app, ROWS);

  await app.type('Name', 'Boarding');

  expect(renderedRows()).toEqual([]);
});
