import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { GanttChart } from '@/components/chart/GanttChart';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { withoutOrphans } from '@/planning/records';
import { openProject, wait, type RunningApp } from '@/test/support/app';
import { aPhase, aProject, aTask } from '@/test/support/builders';
import { barAt, days, holdAndDrag, pinch, scrollOf, swipe } from '@/test/support/finger';
import type { Project } from '@/types/project.types';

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

async function countViews(plan: Project, taps: (string | RegExp)[], testID: string) {
  const app = await openProject(plan);
  await app.press(...taps);
  const count = viewsIn(app, testID).length;
  await app.quit();
  return count;
}

test.each([
  ['Day', ['Day'], 'chart'],
  ['the List', [/^View/, 'List'], 'task-list'],
])(
  '%s mounts no more views for 5,000 tasks over ten years than for 100',
  async (_, taps, testID) => {
    expect(await countViews(LARGE, taps, testID)).toBeLessThanOrEqual(
      await countViews(SMALL, taps, testID),
    );
  },
);

test('Fit mounts no more views for 5,000 tasks than for 100 over the same ten years', async () => {
  const small = { ...SMALL, tasks: [...SMALL.tasks, LARGE.tasks.at(-1)!] };

  expect(await countViews(LARGE, ['Fit'], 'chart')).toBeLessThanOrEqual(
    await countViews(small, ['Fit'], 'chart'),
  );
});

test('no view is as wide as a ten-year task', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ start: '2022-01-01', end: '2031-12-31' })] }),
  );
  await app.press('Day');

  const widths = viewsIn(app, 'chart').map((view) => StyleSheet.flatten(view.props.style)?.width);

  expect(Math.max(...widths.filter(Number.isFinite))).toBeLessThan(1500);
});

test('scrolling inside the mounted window commits nothing', async () => {
  const app = await openProject(generatedPlan(100, { shape: 'oneDay' }));
  await app.press('Day');
  await wait();
  app.onCommit.mockClear();

  await swipe({ x: 60, y: 400 }, -10, { y: -140 });

  expect(scrollOf(app).y).toBeCloseTo(140);
  expect(app.onCommit).not.toHaveBeenCalled();
});

test('a scroll hands the views of the rows that leave to the rows that enter', async () => {
  const app = await openProject(generatedPlan(100));
  await app.press('Day');
  await swipe({ x: 60, y: 400 }, 0, { y: -500 });
  const before = new Set(app.getAllByTestId('name-row'));

  await swipe({ x: 60, y: 400 }, 0, { y: -2000 });

  expect(app.getAllByTestId('name-row').filter((row) => !before.has(row))).toHaveLength(0);
});

test('a scroll leaves the views of the rows in the same order', async () => {
  const app = await openProject(generatedPlan(100));
  await app.press('Day');
  await swipe({ x: 60, y: 400 }, 0, { y: -500 });
  const before = app.getAllByTestId('name-row');

  await swipe({ x: 60, y: 400 }, 0, { y: -300 });

  const places = app.getAllByTestId('name-row').map((row) => before.indexOf(row));
  expect(places).toEqual([...before.keys()]);
});

test('a pinch mounts no bar afresh', async () => {
  const app = await openProject(PLAN);
  const before = app.bar('B');

  await pinch(200, 0.6);

  expect(app.bar('B') === before).toBe(true);
});

test('an edit renders only the rows that it changed', async () => {
  const app = await openProject(PLAN);
  const renderedRows = watchRows(app, ROWS);

  await app.perform('B', 'lengthen');

  expect(renderedRows()).toEqual(['First', 'B']);
});

test('a drag and its edit do not render the gesture detector', async () => {
  const app = await openProject(PLAN);
  const detectorProps = () => app.UNSAFE_getByType(GanttChart).findByType(GestureDetector).props;
  const before = detectorProps();

  await holdAndDrag(barAt(app, 'B').middle, days(2));

  expect(app.datesOf('B')).toEqual(['2027-05-05', '2027-05-05']);
  expect(detectorProps() === before).toBe(true);
});

test('typing in the editor renders no chart row', async () => {
  const app = await openProject(PLAN);
  await app.press('B');
  const renderedRows = watchRows(app, ROWS);

  await app.type('Name', 'Boarding');

  expect(renderedRows()).toEqual([]);
});
