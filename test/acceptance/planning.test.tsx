import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { LIGHT } from '@/constants/theme';
import { launchApp, openProject } from '@/test/support/app';
import { aLink, aProject, aTask, anItem } from '@/test/support/builders';
import { barAt, days, dragEnd, holdAndDrag, placeOf } from '@/test/support/finger';

test('1: a fresh install shows the empty Project List', async () => {
  const app = await launchApp({ tier: 'free' });

  expect(app.control('Create your first project')).toBeOnTheScreen();
});

test('1: creating "Kitchen" opens its chart with no tasks', async () => {
  const app = await launchApp({ tier: 'free' });

  await app.press('Create your first project');
  await app.type('Name', 'Kitchen');
  await app.press('Create');

  expect(app.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  expect(app.getByTestId('chart')).toBeOnTheScreen();
  expect(app.getByText('No tasks · 0% done')).toBeOnTheScreen();
});

test('2: Add task on a free project with 5 tasks opens Upgrade and adds nothing', async () => {
  const tasks = [...'ABCDE'].map((name) => aTask({ name }));
  const app = await openProject(aProject({ tasks }), { tier: 'free' });

  await app.press('Add task');

  expect(app.control('Buy Premium')).toBeOnTheScreen();
  expect(app.project().tasks).toHaveLength(5);
});

test('3: a task on 3–5 May, held and dragged two days right, lands on 5–7 May', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-05' })] }),
  );

  await holdAndDrag(barAt(app, 'Tiling').middle, days(2));

  expect(app.control('Tiling, 5 May 2027 to 7 May 2027, 0% done')).toBeOnTheScreen();
});

test('4: in working days, a Thursday-to-Friday task moved a day later lands on Friday to Monday', async () => {
  const tasks = [aTask({ name: 'Tiling', start: '2027-05-06', end: '2027-05-07' })];
  const app = await openProject(aProject({ tasks, settings: { workingDaysOnly: true } }));

  await holdAndDrag(barAt(app, 'Tiling').middle, days(1));

  expect(app.datesOf('Tiling')).toEqual(['2027-05-07', '2027-05-10']);
});

test('5: checking a second of four checklist items shows 50% progress', async () => {
  const checklist = [
    anItem('Tiling', 'Buy', true),
    anItem('Tiling', 'Cut'),
    anItem('Tiling', 'Lay'),
    anItem('Tiling', 'Grout'),
  ];
  const app = await openProject(aProject({ tasks: [aTask({ name: 'Tiling' })], checklist }), {
    tier: 'premium',
  });

  await app.press('Tiling', 'Cut');
  expect(app.getByText('50%')).toBeOnTheScreen();

  await app.press('Save');
  expect(app.bar('Tiling')).toHaveAccessibleName(/50% done/);
});

test("6: dragging A's end 3 days later shifts B 3 days, and the arrow still joins them", async () => {
  const tasks = [
    aTask({ name: 'A', start: '2027-05-03', end: '2027-05-04' }),
    aTask({ name: 'B', start: '2027-05-05', end: '2027-05-06' }),
  ];
  const app = await openProject(aProject({ tasks, dependencies: [aLink('A', 'B')] }));

  await dragEnd(barAt(app, 'A').end, days(3));

  expect(app.datesOf('B')).toEqual(['2027-05-08', '2027-05-09']);
  const arrow = placeOf(app, app.getByTestId('plain-arrows'));
  expect(arrow.start.x).toBeLessThan(barAt(app, 'A').end.x);
  expect(arrow.end.x).toBeGreaterThan(barAt(app, 'B').start.x);
});

test('11: an unfinished task past its end is a red bar with the overdue icon', async () => {
  const tasks = [aTask({ name: 'Tiling', start: '2027-04-29', end: '2027-05-01' })];
  const app = await openProject(aProject({ tasks }), { tier: 'premium' });

  const bar = app.bar('Tiling');
  const outlines = bar
    .findAllByType('View')
    .map((view) => StyleSheet.flatten(view.props.style).borderColor);
  expect(outlines).toContain(LIGHT.alert);
  expect(bar.findByType(Glyph).props.name).toBe('warning');
  expect(bar).toHaveAccessibleName(/overdue$/);
});
