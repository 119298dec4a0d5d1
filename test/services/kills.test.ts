import { MS_PER_DAY } from '@/constants/time';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { updateTask } from '@/planning/edits/tasks';
import { createProjectStorage, type ProjectStorage } from '@/services/projectStorage.service';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import VERSION_1 from '@/test/fixtures/version1/storage.json';
import { NOW, aProject, aTask, edited } from '@/test/support/builders';

type Values = Map<string, string>;
type Work = (storage: ProjectStorage) => Promise<unknown>;

const plan = generatedPlan(200);

const storageOn = (day: number, disk: ReturnType<typeof createFakeKeyValue>) =>
  createProjectStorage(disk, () => NOW + day * MS_PER_DAY);

/** What storage holds after one piece of work on each day. */
async function valuesAfter(...days: Work[]): Promise<Values> {
  const disk = createFakeKeyValue();
  for (const [day, work] of days.entries()) await work(storageOn(day, disk));
  return disk.values;
}

/** All that a user can find after a restart. */
async function stateOf(values: Values) {
  const storage = createProjectStorage(createFakeKeyValue(new Map(values)));
  const listing = await storage.list();
  const plans = [];
  for (const { id } of [...listing.summaries, ...listing.deleted.map(({ summary }) => summary)]) {
    plans.push(await storage.load(id));
    for (const { editedAt } of await storage.listVersions(id)) {
      plans.push(await storage.loadVersion(id, editedAt));
    }
  }
  return JSON.stringify({ listing, plans });
}

/** Kills the work at each of its writes in turn, and names each different state that was left. */
async function statesLeftByKills(values: Values, work: Work) {
  const states = [];
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const disk = createFakeKeyValue(new Map(values));
    disk.allowWrites(writes);
    await work(storageOn(100, disk)).catch(() => {});
    wasKilled = disk.hasRefusedWrite();
    states.push(await stateOf(disk.values));
  }
  const names = new Map([
    [states.at(-1), 'new'],
    [await stateOf(values), 'old'],
  ]);
  return [...new Set(states.map((state) => names.get(state) ?? 'neither'))];
}

const create: Work = (storage) => storage.save(plan);
const remove: Work = async (storage) => storage.saveAsDeleted(await storage.load(plan.id), NOW);

async function lengthen(storage: ProjectStorage, id = plan.id) {
  const project = await storage.load(id);
  const [first] = project.tasks;
  await storage.save(edited(project, updateTask(first.id, { end: first.end + 7 })));
}

test.each<[string, Work[], Work]>([
  ['a first save', [], create],
  ["a save that keeps yesterday's version", [create, lengthen], lengthen],
  ['a deletion', [create, lengthen], remove],
  [
    'restoring a deleted project',
    [create, lengthen, remove],
    async (storage) => storage.save(await storage.load(plan.id)),
  ],
  ['erasing', [create, lengthen, remove], (storage) => storage.erase(plan.id)],
  [
    'restoring a backup',
    [create],
    (storage) => storage.addAll([...'ABC'].map((name) => aProject({ name, tasks: [aTask()] }))),
  ],
])('a kill at any write of %s leaves the old state or the new', async (_name, history, work) => {
  expect(await statesLeftByKills(await valuesAfter(...history), work)).toEqual(['old', 'new']);
});

test("a kill at any write of the first save over version 1's storage leaves the old state or the new", async () => {
  const values = new Map(
    Object.entries(VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const states = await statesLeftByKills(values, (storage) => lengthen(storage, 'Kitchen'));

  expect(states).toEqual(['old', 'new']);
});

test('what a killed erase leaves behind is cleared at the next launch', async () => {
  const disk = createFakeKeyValue(await valuesAfter(create, lengthen, remove));
  disk.allowWrites(1);
  await createProjectStorage(disk).erase(plan.id);

  await createProjectStorage(createFakeKeyValue(disk.values)).list();

  expect([...disk.values.keys()]).toEqual([]);
});
