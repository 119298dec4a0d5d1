import { MS_PER_DAY } from '@/constants/time';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { updateTask } from '@/planning/edits/tasks';
import { createProjectStorage } from '@/services/projectStorage.service';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { NOW, aProject, aTask, edited } from '@/test/support/builders';

async function aStoredPlan(plan = aProject({ tasks: [aTask()] }), disk = createFakeKeyValue()) {
  let time = NOW;
  let project = plan;
  const storage = createProjectStorage(disk, () => ++time);
  await storage.save(project);

  function saveOn(day: number, next = project) {
    time = Math.max(time, NOW + day * MS_PER_DAY);
    project = next;
    return storage.save(project);
  }

  return {
    disk,
    saveOn,
    project: () => project,
    writeNoteOn: (day: number, notes: string) =>
      saveOn(day, edited(project, updateTask(plan.tasks[0].id, { notes }))),

    /** The first task's note in each version, newest first, as found after a restart. */
    async keptNotes() {
      const restarted = createProjectStorage(disk);
      const versions = await restarted.listVersions(plan.id);
      const plans = versions.map(({ editedAt }) => restarted.loadVersion(plan.id, editedAt));
      return (await Promise.all(plans)).map(({ tasks }) => tasks[0].notes);
    },
  };
}

test('a plan is kept as it stood at the end of each day on which it was edited', async () => {
  const { writeNoteOn, keptNotes } = await aStoredPlan();

  await writeNoteOn(0, 'Monday morning');
  await writeNoteOn(0, 'Monday night');
  await writeNoteOn(3, 'Thursday');
  await writeNoteOn(4, 'Friday');

  expect(await keptNotes()).toEqual(['Thursday', 'Monday night']);
});

test('a save that changes nothing of the plan makes no version', async () => {
  const { saveOn, project, keptNotes } = await aStoredPlan();

  await saveOn(1, { ...project(), collapsedPhaseIds: ['Fit'] });

  expect(await keptNotes()).toEqual([]);
});

test("another person's clock that runs years ahead stops no version", async () => {
  const plan = aProject({ tasks: [aTask()], updatedAt: NOW + 900 * MS_PER_DAY });
  const { writeNoteOn, keptNotes } = await aStoredPlan(plan);

  await writeNoteOn(0, 'Monday');
  await writeNoteOn(1, 'Tuesday');

  expect(await keptNotes()).toEqual(['Monday']);
});

async function afterFortyWeeks() {
  const { writeNoteOn, keptNotes, disk } = await aStoredPlan();

  for (let week = 0; week <= 40; week++) await writeNoteOn(week * 7, `Week ${week}`);

  const notes = await keptNotes();
  return { disk, notes };
}

test('the last 30 days with edits are kept, however far apart', async () => {
  const { notes } = await afterFortyWeeks();

  expect([notes.length, notes[0], notes.at(-1)]).toEqual([30, 'Week 39', 'Week 10']);
});

test('versions that are no longer kept take no room', async () => {
  const { disk } = await afterFortyWeeks();

  expect([...disk.values.keys()].filter((key) => key.startsWith('part/'))).toHaveLength(31);
});

test('a version of 5,000 tasks that differs in one costs under 3% of the plan', async () => {
  const { writeNoteOn, disk } = await aStoredPlan(generatedPlan(5000));
  const before = disk.used();

  await writeNoteOn(1, 'Grey');

  expect(disk.used()).toBeLessThan(before * 1.03);
});

test('a damaged version is passed over, and the others open', async () => {
  const { writeNoteOn, keptNotes, disk } = await aStoredPlan();
  for (const day of [0, 1, 2]) await writeNoteOn(day, `Day ${day}`);

  disk.values.set(
    [...disk.values.keys()].find((key) => key.startsWith('version/'))!,
    '{"edi',
  );

  expect(await keptNotes()).toEqual(['Day 1']);
});

describe('when a save fails', () => {
  async function withThreeVersions() {
    const stored = await aStoredPlan(generatedPlan(100));
    for (const day of [0, 1, 2, 3]) await stored.writeNoteOn(day, `Day ${day}`);
    return stored;
  }

  test('for lack of space, the oldest version makes room', async () => {
    const { writeNoteOn, keptNotes, disk } = await withThreeVersions();
    disk.leaveFree(5000);

    await writeNoteOn(3, 'Later');

    expect(await keptNotes()).toEqual(['Day 2', 'Day 1']);
  });

  test("for lack of space, another project's versions make room too", async () => {
    const { keptNotes, disk } = await withThreeVersions();
    disk.leaveFree(0);

    await createProjectStorage(disk).save(aProject({ name: 'Shed' }));

    expect(await keptNotes()).toEqual(['Day 2', 'Day 1']);
  });

  test('for any other reason, every version stays', async () => {
    const { writeNoteOn, keptNotes, disk } = await withThreeVersions();
    jest.spyOn(disk, 'multiSet').mockRejectedValue([new Error('database is locked')]);

    await writeNoteOn(3, 'Later').catch(() => {});

    expect(await keptNotes()).toEqual(['Day 2', 'Day 1', 'Day 0']);
  });
});
