import { launchApp, openProject } from '@/test/support/app';
import { aLink, aProject, aTask, anItem } from '@/test/support/builders';

const TILING = aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-05' });
const GROUT = aTask({ name: 'Grout', start: '2027-05-06' });

async function editTiling(fields: Parameters<typeof aProject>[0] = {}) {
  const app = await openProject(aProject({ tasks: [TILING], ...fields }));
  await app.press('Tiling');
  return app;
}

test('"Save and add another" starts the next task the day after', async () => {
  const app = await openProject(aProject());
  await app.press('Add task');
  await app.type('Name', 'Strip out');
  await app.type('Duration', '3');

  await app.press('Save and add another');
  await app.type('Name', 'Plumbing');
  await app.press('Save');

  expect([app.datesOf('Strip out'), app.datesOf('Plumbing')]).toEqual([
    ['2027-05-03', '2027-05-05'],
    ['2027-05-06', '2027-05-06'],
  ]);
});

test('changing the start keeps the duration', async () => {
  const app = await editTiling();

  await app.pick('Start', '2027-05-10');
  await app.press('Save');

  expect(app.datesOf('Tiling')).toEqual(['2027-05-10', '2027-05-12']);
});

test('a milestone has one date', async () => {
  const app = await editTiling();

  await app.press('Milestone', 'Save');

  expect(app.bar('Tiling')).toHaveAccessibleName(
    'Tiling, 3 May 2027 to 3 May 2027, 0% done, milestone',
  );
});

test('switching Milestone on and off again keeps the dates', async () => {
  const app = await editTiling();

  await app.press('Milestone', 'Milestone', 'Save');

  expect(app.datesOf('Tiling')).toEqual(['2027-05-03', '2027-05-05']);
});

test('a milestone typed on a Saturday in working days is still there after a restart', async () => {
  const first = await editTiling({ settings: { workingDaysOnly: true } });
  await first.press('Milestone');
  await first.pick('Start', '2027-06-12');
  await first.press('Save');
  await first.quit();

  const app = await launchApp(first.services);

  expect(app.datesOf('Tiling')).toEqual(['2027-06-12', '2027-06-12']);
});

test('"Save and add another" follows a task to where its predecessor pushed it', async () => {
  const app = await openProject(
    aProject({ tasks: [aTask({ name: 'Order', end: '2027-05-28' }), TILING] }),
  );
  await app.press('Add task', 'Add dependency', 'Order');
  await app.type('Name', 'Fit');

  await app.press('Save and add another');

  expect(app.control('Start, Sun 30 May')).toBeOnTheScreen();
});

test('progress of 100 marks the task done', async () => {
  const app = await editTiling();

  await app.fire(app.getByLabelText('Progress'), 'valueChange', 100);

  expect(app.control('Done')).toBeChecked();
});

test.each([
  ['Name', '  ', 'Enter a name.'],
  ['Name', 'x'.repeat(121), 'Up to 120 characters. This has 121.'],
  ['Notes', 'x'.repeat(2001), 'Up to 2,000 characters. This has 2,001.'],
])('a bad %s is not saved, and the field says why (%#)', async (field, text, message) => {
  const app = await editTiling();

  await app.type(field, text);
  await app.press('Save');

  expect(app.getByText(message)).toBeOnTheScreen();
  expect(app.project().tasks).toEqual([TILING]);
});

test('an end before the start is not saved, and the field says why', async () => {
  const app = await editTiling();

  await app.pick('End', '2027-05-01');
  await app.press('Save');

  expect(app.getByText('The end must not be before the start.')).toBeOnTheScreen();
  expect(app.project().tasks).toEqual([TILING]);
});

describe('leaving with changes', () => {
  test('asks, and "Keep editing" keeps the draft', async () => {
    const app = await editTiling();
    await app.type('Notes', 'Grey grout');

    await app.press('Cancel', 'Keep editing');

    expect(app.getByLabelText('Notes')).toHaveDisplayValue('Grey grout');
  });

  test('asks, and "Discard" returns to the chart unchanged', async () => {
    const app = await editTiling();
    await app.type('Name', 'Wall tiles');

    await app.press('Close', 'Discard');

    expect(app.bar('Tiling')).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  const checklist = [anItem('Tiling', 'Buy', true), anItem('Tiling', 'Lay', true)];

  test('reopens a finished task when an item is added', async () => {
    const app = await editTiling({ checklist });

    await app.press('Add item');
    await app.type('Item 3', 'Seal');
    await app.press('Save');

    expect(app.project().tasks[0]).toMatchObject({ progress: 67, done: false });
  });

  test('loses its last tick when Done is cleared after every item was ticked by hand', async () => {
    const app = await editTiling({ checklist });

    await app.press('Done', 'Save');

    expect(app.project()).toMatchObject({
      tasks: [{ progress: 50 }],
      checklist: [{ checked: true }, { checked: false }],
    });
  });

  test('has its earlier ticks back when Done is ticked, saved and cleared again', async () => {
    const app = await editTiling({
      checklist: [anItem('Tiling', 'Buy', false), anItem('Tiling', 'Lay', true)],
    });

    await app.press('Done', 'Save', 'Tiling', 'Done', 'Save');

    expect(app.project().checklist).toMatchObject([{ checked: false }, { checked: true }]);
  });

  test('can be reordered', async () => {
    const app = await editTiling({ checklist });

    await app.perform('Reorder Lay', 'moveUp');
    await app.press('Save');

    expect(app.project().checklist.map(({ text }) => text)).toEqual(['Lay', 'Buy']);
  });

  test('takes the place of the slider', async () => {
    const app = await editTiling({ checklist });

    expect(app.queryByLabelText('Progress')).toBeNull();
  });

  test('gives way to the slider once its last item is removed', async () => {
    const app = await editTiling({ checklist });

    await app.press('Remove Buy', 'Remove Lay');

    expect(app.getByLabelText('Progress')).toHaveProp('value', 100);
  });
});

describe('dependencies', () => {
  const linked = { tasks: [TILING, GROUT], dependencies: [aLink('Tiling', 'Grout')] };

  test('a predecessor with a gap pushes the task on Save', async () => {
    const app = await editTiling({ tasks: [TILING, GROUT] });

    await app.press('Add dependency', 'Grout', 'Grout, No gap');
    await app.type('Gap', '2');
    await app.press('Save');

    expect(app.datesOf('Tiling')).toEqual(['2027-05-09', '2027-05-11']);
  });

  test('picking a successor as a predecessor is refused as a loop', async () => {
    const app = await editTiling(linked);

    await app.press('Add dependency', 'Grout');

    expect(app.getByText('This would create a loop.')).toBeOnTheScreen();
  });

  test('a task that is already a predecessor is not offered again', async () => {
    const app = await openProject(aProject(linked));

    await app.press('Grout', 'Add dependency');

    expect(app.getByText('No other task to follow')).toBeOnTheScreen();
  });

  test('a dependency can be removed', async () => {
    const app = await openProject(aProject(linked));

    await app.press('Grout', 'Remove Tiling', 'Save');

    expect(app.project().dependencies).toEqual([]);
  });

  test('the editor says how far a task can slip', async () => {
    const app = await editTiling({
      ...linked,
      tasks: [TILING, aTask({ name: 'Grout', start: '2027-05-10' })],
    });

    expect(app.getByText('Can slip 4 days')).toBeOnTheScreen();
  });

  test('a fixed date that is overrun says so on the arrow and in words', async () => {
    const app = await openProject(aProject(linked));
    await app.press('Grout', 'More date options', 'Fixed date', 'Save', 'Tiling');

    await app.type('Duration', '6');
    await app.press('Save');

    expect(app.getByText('3 days over')).toBeOnTheScreen();
    expect(app.getByText('The plan runs 3 days past a fixed date')).toBeOnTheScreen();
    expect(app.getByTestId('overrun-arrows')).toBeOnTheScreen();
  });
});
