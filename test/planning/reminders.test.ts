import { fireTime, wantedNotifications } from '@/planning/reminders';
import { NOW, aProject, aReminder, aTask } from '@/test/support/builders';
import type { Reminder } from '@/types/records.types';

const tiling = aTask({ name: 'Tiling', start: '2027-05-10', end: '2027-05-14' });

function wantedFor(fields: Partial<Reminder>, task = tiling, now = NOW) {
  const project = aProject({ tasks: [task], reminders: [aReminder(task.id, fields)] });
  return wantedNotifications([project], now);
}

test.each([
  ['start', 0, 10, 'Starts today'],
  ['dayBeforeStart', 0, 9, 'Starts tomorrow'],
  ['end', 0, 14, 'Due today'],
  ['dayBeforeEnd', 0, 13, 'Due tomorrow'],
  ['custom', -3, 7, 'Starts in 3 days'],
  ['custom', 2, 12, 'Due in 2 days'],
  ['custom', 5, 15, 'Due 1 day ago'],
] as const)(
  'on 10–14 May, %s with offset %i fires on %i May',
  (kind, customOffsetDays, date, text) => {
    expect(wantedFor({ kind, customOffsetDays, time: '17:45' })).toMatchObject([
      {
        fireAt: new Date(2027, 4, date, 17, 45).getTime(),
        title: 'Tiling',
        body: `${text} · Kitchen`,
      },
    ]);
  },
);

test('a milestone is due and does not start', () => {
  const milestone = aTask({ start: '2027-05-10', isMilestone: true });

  expect(wantedFor({ kind: 'dayBeforeStart' }, milestone)[0].body).toBe('Due tomorrow · Kitchen');
});

test('a done task is silent', () => {
  expect(wantedFor({}, { ...tiling, done: true })).toEqual([]);
});

test('earlier today is skipped and later today is kept', () => {
  expect(wantedFor({ time: '07:59' }, aTask())).toHaveLength(0);
  expect(wantedFor({ time: '08:01' }, aTask())).toHaveLength(1);
});

test('a time two seconds away is skipped', () => {
  expect(wantedFor({}, tiling, fireTime(tiling, aReminder('Tiling')) - 2000)).toEqual([]);
});

test('the soonest come first across projects', () => {
  const withReminderAt = (name: string, time: string) =>
    aProject({ name, tasks: [tiling], reminders: [aReminder('Tiling', { id: 'same', time })] });

  const wanted = wantedNotifications(
    [withReminderAt('Loft', '12:00'), withReminderAt('Shed', '10:00')],
    NOW,
  );

  expect(wanted.map(({ id }) => id)).toEqual(['Shed:same', 'Loft:same']);
});

test.each([
  ['end', true],
  ['dayBeforeEnd', false],
  ['start', false],
] as const)('whether a reminder of the kind "%s" can be answered is %s', (kind, isAnswerable) => {
  expect(wantedFor({ kind }, tiling)).toMatchObject([{ isAnswerable }]);
});
