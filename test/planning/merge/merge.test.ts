import { readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { EVERY_DAY } from '@/planning/dates/calendar';
import { updateTask } from '@/planning/edits/tasks';
import { holdsAllOf, mergeProjects } from '@/planning/merge/merge';
import { NOW, aTask, anItem, edited } from '@/test/support/builders';
import { changing, removing } from '@/test/support/sync/edits';
import { aKitchen } from '@/test/support/sync/phones';
import type { Project } from '@/types/project.types';

const base = aKitchen({ checklist: [anItem('C', 'Measure')] });
const onTablet = { deviceId: 'tablet' };

function merge(local: Project, remote: Project): Project {
  const downloaded = readEnvelope(writeEnvelope(remote, 'drive')).project;
  return mergeProjects(local, downloaded, {
    deviceId: 'phone',
    now: NOW,
    calendarFor: () => EVERY_DAY,
  });
}

test('an older copy changes nothing, not even the identity of the project', () => {
  const local = edited(base, changing('checklist', 'C:Measure', { checked: true }));

  expect(merge(local, base)).toBe(local);
});

test("the progress that an older copy's checklist set is nothing new", () => {
  const older = edited(base, changing('checklist', 'C:Measure', { checked: true }));
  const local = edited(older, changing('checklist', 'C:Measure', { checked: false }));

  expect(merge(local, older)).toBe(local);
});

test('records and lists that the other did not change keep their identity', () => {
  const merged = merge(base, edited(base, updateTask('B', { name: 'Tile' }), onTablet));

  expect(merged.tasks.map((task, row) => task === base.tasks[row])).toEqual([true, false, true]);
  for (const part of [
    'settings',
    'dependencies',
    'checklist',
    'tombstones',
    'conflicts',
  ] as const) {
    expect(merged[part]).toBe(base[part]);
  }
});

test('a task that the other copy lacks is kept', () => {
  const remote = aKitchen({ tasks: [aTask({ name: 'D' })], dependencies: [] });

  expect(merge(base, remote).tasks).toHaveLength(4);
});

test('the device id decides between edits made at the same moment', () => {
  const phone = edited(base, updateTask('A', { name: 'Zinc' }));
  const tablet = edited(base, updateTask('A', { name: 'Brass' }), onTablet);

  expect(merge(phone, tablet).tasks[0].name).toBe('Brass');
  expect(merge(tablet, phone).tasks[0].name).toBe('Brass');
});

describe('two phones restored from one backup', () => {
  const first = edited(base, updateTask('A', { name: 'Brass' }));

  test('agree on a winner when their stamps are equal', () => {
    const second = edited(base, updateTask('A', { name: 'Zinc' }));

    expect(merge(second, first)).toBe(second);
    expect(holdsAllOf(second, merge(first, second))).toBe(true);
  });

  test('still offer back an unsent edit that the other overwrote', () => {
    const second = edited(base, updateTask('A', { name: 'Zinc' }), { now: NOW + 5000 });

    expect(merge(first, second).conflicts).toMatchObject([{ mine: { name: 'Brass' } }]);
  });
});

test('the progress left by a removed checklist is not replaced by an earlier one', () => {
  const ticked = edited(base, changing('checklist', 'C:Measure', { checked: true }));
  const unticked = edited(ticked, changing('checklist', 'C:Measure', { checked: false }));
  const emptied = edited(unticked, removing('checklist', 'C:Measure'));

  expect(merge(emptied, ticked).tasks[2].progress).toBe(0);
  expect(merge(ticked, emptied).tasks[2].progress).toBe(0);
});
