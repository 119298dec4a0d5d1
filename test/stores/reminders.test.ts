import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { createRemindersStore } from '@/stores/reminders.store';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { NOW, aLink, aProject, aReminder, aTask, day } from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';
import { travelTo } from '@/test/support/timeZone';

const kitchen = aProject({
  tasks: [
    aTask({ name: 'Plaster', start: '2027-05-09' }),
    aTask({ name: 'Paint', start: '2027-05-10' }),
  ],
  dependencies: [aLink('Plaster', 'Paint')],
  reminders: [aReminder('Paint', { kind: 'dayBeforeStart' })],
});

const sixtyTasks = Array.from({ length: 60 }, (_, index) => {
  const start = day('2027-05-10') + index;
  return { ...aTask({ name: `Task ${index + 1}` }), start, end: start };
});
const crowded = aProject({
  name: 'Crowded',
  tasks: sixtyTasks,
  reminders: sixtyTasks.flatMap(({ id }) => [aReminder(id), aReminder(id, { time: '10:00' })]),
});

const paintAWeekLater = updateTask('Paint', { start: day('2027-05-17'), end: day('2027-05-17') });
const nineOnMay = (date: number) => new Date(2027, 4, date, 9).getTime();
const settle = () => jest.advanceTimersByTimeAsync(1000);

async function launch({
  project = kitchen,
  notifier = createFakeNotifier({ permission: 'granted' }),
  isLoaded = true,
} = {}) {
  const device = createFakeDevice();
  const { projects, loading } = await openProjectStores({
    keyValue: await aDiskWith([project]),
    device,
  });
  if (!isLoaded) loading.setState({ stage: 'listed' });
  const reminders = createRemindersStore({ notifier, projects, loading, device });
  const stop = reminders.getState().watch();
  await settle();
  return {
    ...projects.getState(),
    notifier,
    loading,
    reminders,
    device,
    stop,
    async fireTimes() {
      await settle();
      return notifier.scheduled().map(({ fireAt }) => fireAt);
    },
  };
}

type App = Awaited<ReturnType<typeof launch>>;

beforeEach(() => void jest.useFakeTimers({ now: NOW }));
afterEach(() => void jest.useRealTimers());

test('moving a task a week later moves its notification a week later', async () => {
  const app = await launch();
  expect(await app.fireTimes()).toEqual([nineOnMay(9)]);

  app.edit('Kitchen', paintAWeekLater);

  expect(await app.fireTimes()).toEqual([nineOnMay(16)]);
});

test('a push moves the notification', async () => {
  const app = await launch();
  app.edit('Kitchen', updateTask('Plaster', { end: day('2027-05-12') }));

  expect(await app.fireTimes()).toEqual([nineOnMay(12)]);
});

test('undoing a push brings the notification back', async () => {
  const app = await launch();
  app.edit('Kitchen', updateTask('Plaster', { end: day('2027-05-12') }));
  await app.fireTimes();

  app.undo('Kitchen');

  expect(await app.fireTimes()).toEqual([nineOnMay(9)]);
});

test.each<[string, (app: App) => unknown]>([
  [
    'finishing the task',
    (app) => app.edit('Kitchen', updateTask('Paint', { done: true, progress: 100 })),
  ],
  ['deleting the task', (app) => app.edit('Kitchen', deleteTasks(['Paint']))],
  ['deleting the project', (app) => app.remove('Kitchen')],
])('%s cancels the notification', async (_, change) => {
  const app = await launch();

  change(app);

  expect(await app.fireTimes()).toEqual([]);
});

test('renaming a task renames its notification', async () => {
  const app = await launch();

  app.edit('Kitchen', updateTask('Paint', { name: 'Paint walls' }));
  await settle();

  expect(app.notifier.scheduled()).toMatchObject([{ title: 'Paint walls' }]);
});

test.each([
  ['days before it fires', NOW],
  ['just before it fires', nineOnMay(9) - 3000],
  ['while Android is late with it', nineOnMay(9) + 600_000],
])('an edit that moves no reminder makes no call, %s', async (_, now) => {
  const app = await launch();
  app.notifier.calls.length = 0;
  jest.setSystemTime(now);

  app.edit('Kitchen', updateTask('Paint', { notes: 'Two coats' }));
  await settle();

  expect(app.notifier.calls).toEqual([]);
});

test('of 120 reminders the soonest 60 are pending', async () => {
  const app = await launch({ project: crowded });

  expect(app.notifier.scheduled()).toHaveLength(60);
  expect(app.notifier.scheduled().at(-1)?.title).toBe('Task 30');
});

test('the pending reminders are topped up on return', async () => {
  const app = await launch({ project: crowded });

  jest.setSystemTime(new Date(2027, 4, 15));
  app.device.setForeground(true);
  await settle();

  expect(app.notifier.scheduled().at(-1)?.title).toBe('Task 35');
});

test('the scheduler is left alone until every project has been read', async () => {
  const app = await launch({ isLoaded: false });

  expect(app.notifier.calls).toEqual([]);
});

test('reminders are scheduled once every project has been read', async () => {
  const app = await launch({ isLoaded: false });

  await app.loading.getState().loadRest();

  expect(await app.fireTimes()).toEqual([nineOnMay(9)]);
});

test('a launch schedules again what is already listed', async () => {
  const { notifier } = await launch();

  await launch({ notifier });

  expect(notifier.calls).toEqual(['pending', 'schedule', 'pending', 'schedule']);
});

test('a launch cancels what no project wants any more', async () => {
  const { notifier } = await launch();

  await launch({ notifier, project: aProject() });

  expect(notifier.scheduled()).toEqual([]);
});

test('leaving the app straight after an edit does not wait for a timer', async () => {
  const app = await launch();

  app.edit('Kitchen', paintAWeekLater);
  app.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.notifier.scheduled()).toMatchObject([{ fireAt: nineOnMay(16) }]);
});

test('a slow call cannot overwrite a later change', async () => {
  const app = await launch();
  const { schedule } = app.notifier;
  jest.spyOn(app.notifier, 'schedule').mockImplementationOnce(async (notification) => {
    await new Promise((resolve) => setTimeout(resolve, 1500));
    await schedule(notification);
  });

  app.edit('Kitchen', paintAWeekLater);
  await settle();
  app.undo('Kitchen');

  expect(await app.fireTimes()).toEqual([nineOnMay(9)]);
});

async function afterAFailedCall() {
  const app = await launch({ project: aProject() });
  app.notifier.failNextCalls(1);
  app.add(crowded);
  return app;
}

test('a failed call holds up no other', async () => {
  const app = await afterAFailedCall();

  expect(await app.fireTimes()).toHaveLength(59);
});

test('a failed call is made good by the next pass', async () => {
  const app = await afterAFailedCall();
  await app.fireTimes();

  app.device.setForeground(true);

  expect(await app.fireTimes()).toHaveLength(60);
});

describe('time zones', () => {
  beforeEach(() => travelTo('Europe/Berlin'));

  test('a reminder keeps its local time after a flight', async () => {
    const app = await launch();
    expect(await app.fireTimes()).toEqual([Date.parse('2027-05-09T09:00+02:00')]);

    travelTo('America/New_York');
    app.device.setForeground(true);

    expect(await app.fireTimes()).toEqual([Date.parse('2027-05-09T09:00-04:00')]);
  });

  test('a reminder keeps its local time on the day the clocks go back', async () => {
    const app = await launch();

    app.edit('Kitchen', updateTask('Paint', { start: day('2027-11-01'), end: day('2027-11-01') }));

    expect(await app.fireTimes()).toEqual([Date.parse('2027-10-31T09:00+01:00')]);
  });
});

describe('permission', () => {
  test('nothing is scheduled before it is asked for', async () => {
    const app = await launch({ notifier: createFakeNotifier() });

    expect(app.notifier.calls).toEqual(['pending']);
  });

  test('reminders are scheduled once it is given', async () => {
    const app = await launch({ notifier: createFakeNotifier() });

    await app.reminders.getState().askPermission();

    expect(app.notifier.scheduled()).toHaveLength(1);
  });

  test('after a refusal another reminder does not prompt again', async () => {
    const app = await launch({ notifier: createFakeNotifier({ answer: 'denied' }) });

    await app.reminders.getState().askPermission();
    await app.reminders.getState().askPermission();

    expect(app.notifier.calls).toEqual(['pending', 'request']);
  });

  test.each([
    ['denied', 'granted', 1],
    ['granted', 'denied', 0],
  ] as const)('a change from %s to %s is followed on return', async (before, after, count) => {
    const app = await launch({ notifier: createFakeNotifier({ permission: before }) });

    app.notifier.setPermission(after);
    app.device.setForeground(true);

    expect(await app.fireTimes()).toHaveLength(count);
    expect(app.reminders.getState().permission).toBe(after);
  });
});
