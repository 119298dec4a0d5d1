import { waitFor, within } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { launchApp, openProject } from '@/test/support/app';
import { aLink, aProject, aTask, anItem, datesOf, taskNamed } from '@/test/support/builders';

const KITCHEN = aProject({
  tasks: [
    aTask({ name: 'Wall', start: '2027-04-26', end: '2027-04-28' }),
    aTask({ name: 'Wires', start: '2027-04-29', end: '2027-05-02', progress: 40 }),
    aTask({ name: 'Order', start: '2027-04-30' }),
    aTask({ name: 'Paint', start: '2027-05-03', end: '2027-05-05' }),
  ],
  dependencies: [aLink('Wires', 'Paint')],
});
const SHED = aProject({ name: 'Shed', tasks: [aTask({ name: 'Dig', start: '2027-04-30' })] });

async function answer(app, taskName: string, name: string) {
  const choices = within(app.getByLabelText(taskName));
  await app.fire(choices.getByRole('radio', { name }), 'press');
}

async function openCatchUp(options = {}) {
  const app = await openProject(KITCHEN, options);
  await app.press('Catch up, 3 tasks behind');
  return app;
}

async function catchUpOnAllThree() {
  const app = await openCatchUp();
  await answer(app, 'Wall', 'Done');
  await answer(app, 'Wires', 'Needs longer');
  await answer(app, 'Order', 'Not started');
  await app.press('Update the plan');
  return app;
}

async function catchUpFromToday() {
  const app = await launchApp({ projects: [KITCHEN, SHED] });
  await app.press(/^Today, /, 'Catch up, 4 tasks behind');
  await answer(app, 'Wall', 'Done');
  await answer(app, 'Dig', 'Not started');
  await app.press('Update the plan');
  return app;
}

test('the List leads into Catch up too', async () => {
  const app = await openProject(KITCHEN);

  await app.press('View: Gantt', 'List', 'Catch up, 3 tasks behind');

  expect(app.control('Update the plan')).toBeOnTheScreen();
});

test('a card that needs longer scrolls to the middle, so that its date is in sight', async () => {
  const scroll = jest.spyOn(SectionList.prototype, 'scrollToLocation');
  const app = await openCatchUp();

  await answer(app, 'Order', 'Needs longer');

  await waitFor(() =>
    expect(scroll).toHaveBeenLastCalledWith({ sectionIndex: 0, itemIndex: 3, viewPosition: 0.5 }),
  );
});

describe('with one task half way through its dates', () => {
  const openAt = (progress: number) =>
    openProject(aProject({ tasks: [aTask({ start: '2027-04-28', end: '2027-05-07', progress })] }));

  test('it is offered if the task has not started', async () => {
    const app = await openAt(0);

    expect(app.control('Catch up, 1 task behind')).toBeOnTheScreen();
  });

  test('it is not offered if the task is only short of its percentage', async () => {
    const app = await openAt(10);

    expect(app.queryByLabelText(/^Catch up/)).toBeNull();
  });
});

test('it is not offered in an archived project', async () => {
  const app = await launchApp({ projects: [{ ...KITCHEN, isArchived: true }] });

  await app.press('Archived', /^Kitchen, /);

  expect(app.bar('Wall')).toHaveAccessibleName(/overdue/);
  expect(app.queryByLabelText(/^Catch up/)).toBeNull();
});

test('it says what is behind on the free tier too', async () => {
  const app = await openCatchUp({ tier: 'free' });

  expect(app.getByText('Was due Wed 28 Apr')).toBeOnTheScreen();
  expect(app.getByText('Was due yesterday · 40% done')).toBeOnTheScreen();
});

test('it shows what an answer would do before anything changes', async () => {
  const app = await openCatchUp();

  await answer(app, 'Wires', 'Needs longer');
  await app.press('Wires, one day more');

  expect(app.getByText('2 tasks move. The plan ends Sat 8 May, 3 days later.')).toBeOnTheScreen();
  expect(app.project().tasks).toEqual(KITCHEN.tasks);
});

test('a second tap takes an answer back', async () => {
  const app = await openCatchUp();

  await answer(app, 'Wall', 'Done');
  await answer(app, 'Wall', 'Done');

  expect(app.control('Update the plan')).toBeDisabled();
});

test('answering every task leaves nothing to catch up on', async () => {
  const app = await catchUpOnAllThree();

  expect(app.queryByLabelText(/^Catch up/)).toBeNull();
});

test('three answers are one Undo step', async () => {
  const app = await catchUpOnAllThree();

  await app.press('Undo this change');

  expect(app.control('Catch up, 3 tasks behind')).toBeOnTheScreen();
});

test('on Today it updates every project that was answered', async () => {
  const app = await catchUpFromToday();

  expect(taskNamed(app.project('Kitchen'), 'Wall').done).toBe(true);
  expect(datesOf(app.project('Shed'), 'Dig')).toEqual(['2027-05-03', '2027-05-03']);
});

test('on Today one toast undoes it in every project', async () => {
  const app = await catchUpFromToday();

  await app.press('Undo this change');

  expect(app.control('Catch up, 4 tasks behind')).toBeOnTheScreen();
});

test('a task with a checklist is brought up to date by ticking its items', async () => {
  const app = await openProject(
    aProject({
      tasks: [aTask({ name: 'Quotes', start: '2027-04-28', end: '2027-05-28' })],
      checklist: [anItem('Quotes', 'First'), anItem('Quotes', 'Second')],
    }),
  );

  await app.press(/^Catch up/, 'Under way? Tick its checklist', 'First', 'Save');

  expect(app.getByText('All caught up')).toBeOnTheScreen();
});
