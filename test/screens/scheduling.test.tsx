import { REMINDER_NAMES } from '@/constants/reminders';
import { openProject } from '@/test/support/app';
import { aLink, aProject, aTask, day } from '@/test/support/builders';
import { barAt, days, holdAndDrag } from '@/test/support/finger';
import { datesIn, inMay } from '@/test/support/schedules';

const PLAN = aProject({
  tasks: [inMay('A', 3, 7), inMay('B', 8, 10), inMay('C', 11, 12), inMay('D', 3, 8)],
  dependencies: [aLink('A', 'B'), aLink('B', 'C'), aLink('D', 'C')],
});

describe('Pull in', () => {
  async function shortenA() {
    const app = await openProject(PLAN);
    await app.press('A');
    await app.type('Duration', '2');
    await app.press('Save');
    return app;
  }

  test('is one tap on the toast after a task gets shorter', async () => {
    const app = await shortenA();

    await app.press('Pull in');

    expect(datesIn(app.project())).toEqual(['A 3–4', 'B 5–7', 'C 9–10', 'D 3–8']);
  });

  test('is one Undo step', async () => {
    const app = await shortenA();

    await app.press('Pull in', 'Undo this change');

    expect(datesIn(app.project())).toEqual(['A 3–4', 'B 8–10', 'C 11–12', 'D 3–8']);
  });

  test('is in the menu of a task that has room after it', async () => {
    const app = await shortenA();

    await app.perform(/^A, .*% done/, 'longpress');
    await app.press('Pull in');

    expect(app.datesOf('B')).toEqual(['2027-05-05', '2027-05-07']);
  });

  test('is not in the menu when there is no room', async () => {
    const app = await openProject(PLAN);

    await app.perform(/^A, .*% done/, 'longpress');

    expect(app.control('Duplicate')).toBeOnTheScreen();
    expect(app.queryByText('Pull in')).toBeNull();
  });

  test('is offered when a task is ticked early, and then ends it today', async () => {
    const app = await openProject(PLAN);

    await app.press('A', 'Done', 'Save', 'Pull in');

    expect(datesIn(app.project())).toEqual(['A 3–3', 'B 4–6', 'C 9–10', 'D 3–8']);
  });
});

describe('when Saturdays become working days', () => {
  async function workSaturdays() {
    const app = await openProject(
      aProject({
        tasks: [inMay('A', 3, 10), inMay('B', 11, 18), inMay('C', 19, 20)],
        dependencies: [aLink('A', 'B'), aLink('B', 'C')],
        settings: { workingDaysOnly: true },
      }),
    );
    await app.press('Settings', 'Sat', 'Keep durations');
    return app;
  }

  test('no task starts sooner unasked', async () => {
    const app = await workSaturdays();

    expect(datesIn(app.project())).toEqual(['A 3–8', 'B 11–17', 'C 19–20']);
  });

  test('one Pull in wins every Saturday', async () => {
    const app = await workSaturdays();

    await app.press('Pull in');

    expect(datesIn(app.project())).toEqual(['A 3–8', 'B 10–15', 'C 17–18']);
  });
});

test('a task that is given a predecessor can start right after it', async () => {
  const tasks = [inMay('Pour', 3, 7), inMay('Cure', 10, 12, { runsOnDaysOff: true })];
  const app = await openProject(aProject({ tasks, settings: { workingDaysOnly: true } }));

  await app.press('Cure', 'Add dependency', 'Pour', 'Start sooner, on Sat 8 May', 'Save');

  expect(datesIn(app.project())).toEqual(['Pour 3–7', 'Cure 8–10']);
});

describe('the gap control', () => {
  async function openGap() {
    const app = await openProject(PLAN);
    await app.press('B', 'A, No gap');
    return app;
  }

  test.each([
    ['Gap, one less', 'Overlaps 2 days'],
    ['Gap, one more', '2 days’ gap'],
  ])('after "%s" twice reads "%s"', async (button, words) => {
    const app = await openGap();

    await app.press(button, button);

    expect(app.getByLabelText('Gap')).toHaveDisplayValue(words);
  });

  test('stores a negative number as an overlap', async () => {
    const app = await openGap();

    await app.type('Gap', '-2');
    await app.press('Save');

    expect(app.project().dependencies[0]).toMatchObject({ lagDays: 0, overlapDays: 2 });
  });

  test('keeps a gap that it cannot read from being saved', async () => {
    const app = await openGap();

    await app.type('Gap', '1.5');
    await app.press('Save');

    expect(app.getByText(/^The gap cannot be read\./)).toBeOnTheScreen();
  });

  test('offers the sooner start that an overlap allows', async () => {
    const app = await openGap();

    await app.press('Gap, one less', 'Start sooner, on Fri 7 May', 'Save');

    expect(app.datesOf('B')).toEqual(['2027-05-07', '2027-05-09']);
  });

  test('gives the dates back when a gap is added and taken away again', async () => {
    const app = await openGap();

    await app.press('Gap, one more', 'Gap, one less');

    expect(app.control('Start, Sat 8 May')).toBeOnTheScreen();
  });
});

describe('with a predecessor added that ends on 28 June', () => {
  async function addPredecessor() {
    const tasks = [
      aTask({ name: 'Order', end: '2027-06-28' }),
      aTask({ name: 'Fit out', start: '2027-06-01' }),
    ];
    const app = await openProject(aProject({ tasks }));
    await app.press('Fit out', 'Add dependency', 'Order');
    return app;
  }

  test('the editor shows 29 June', async () => {
    const app = await addPredecessor();

    expect(app.control('Start, Tue 29 Jun')).toBeOnTheScreen();
  });

  test('a reminder for 25 June is saved for 25 June', async () => {
    const app = await addPredecessor();

    await app.press('Add reminder', REMINDER_NAMES.custom);
    await app.pick('Reminder date', '2027-06-25');
    await app.press('Save');

    const { tasks, reminders } = app.project();
    expect(tasks[1].start + reminders[0].customOffsetDays).toBe(day('2027-06-25'));
  });
});

describe('in working days', () => {
  async function editTask(first: number, last: number) {
    const app = await openProject(
      aProject({ tasks: [inMay('Cure', first, last)], settings: { workingDaysOnly: true } }),
    );
    await app.press('Cure');
    return app;
  }

  test('a one-day task given a Saturday lies on that Saturday', async () => {
    const app = await editTask(3, 3);

    await app.pick('Start', '2027-05-15');
    await app.press('Save');

    expect(datesIn(app.project())).toEqual(['Cure 15–15']);
  });

  test('"Runs on days off" starts folded away', async () => {
    const app = await editTask(3, 3);

    expect(app.queryByText('Runs on days off')).toBeNull();
  });

  test('picking a day off unfolds "Runs on days off", turned on', async () => {
    const app = await editTask(3, 3);

    await app.pick('Start', '2027-05-15');

    expect(app.control('Runs on days off')).toBeChecked();
  });

  test('picking a working day after all turns it off again', async () => {
    const app = await editTask(3, 3);

    await app.pick('Start', '2027-05-15');
    await app.pick('Start', '2027-05-14');

    expect(app.control('Runs on days off')).not.toBeChecked();
  });

  test('three days from a Friday end on Sunday once they run on days off', async () => {
    const app = await editTask(7, 11);

    await app.press('More date options', 'Runs on days off', 'Save');

    expect(datesIn(app.project())).toEqual(['Cure 7–9']);
  });

  test('a duration can be typed in weeks', async () => {
    const app = await editTask(3, 3);

    await app.type('Duration', '2w');
    await app.press('Save');

    expect(datesIn(app.project())).toEqual(['Cure 3–14']);
  });
});

test('a task that runs on days off can be dragged onto a weekend', async () => {
  const tasks = [inMay('Cure', 3, 5, { runsOnDaysOff: true })];
  const app = await openProject(aProject({ tasks, settings: { workingDaysOnly: true } }));

  await holdAndDrag(barAt(app, 'Cure').middle, days(3));

  expect(datesIn(app.project())).toEqual(['Cure 6–8']);
});

describe.each(['0', '', '1.5', '-3'])('"%s" in a number field', (text) => {
  const RULE = /^Enter a whole number from 1 to 9,999\./;

  test('keeps the editor open, and says what to enter', async () => {
    const app = await openProject(PLAN);
    await app.press('A');

    await app.type('Duration', text);
    await app.press('Save');

    expect(app.getByText(RULE)).toBeOnTheScreen();
  });

  test('shifts nothing', async () => {
    const app = await openProject(PLAN);
    await app.press('Plan actions', 'Shift the plan');

    await app.type('Days', text);

    expect(app.control('Move 4 tasks')).toBeDisabled();
  });
});

test('Shift the plan says beforehand what dependencies will hold back', async () => {
  const app = await openProject(
    aProject({
      tasks: [
        inMay('A', 3, 7, { done: true }),
        inMay('B', 8, 9),
        inMay('C', 12, 13),
        inMay('D', 20, 21),
      ],
      dependencies: [aLink('A', 'B'), aLink('B', 'C')],
    }),
  );

  await app.press('Plan actions', 'Shift the plan', 'Earlier');

  expect(app.getByText(/^1 task stays and 1 task moves less .* “A”\.$/)).toBeOnTheScreen();
  expect(app.control('Move 2 tasks')).toBeEnabled();
});
