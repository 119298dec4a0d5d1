import { isDeepStrictEqual } from 'node:util';

import { schedulingCalendar } from '@/planning/dates/calendar';
import { hasLoop } from '@/planning/dependencies/loops';
import { pushTasks } from '@/planning/dependencies/pushing';
import { withChecklistProgress } from '@/planning/progress/progress';
import { DriveError } from '@/services/drive/driveError';
import type { Interceptor } from '@/test/fakes/drive';
import { aReminder, anItem } from '@/test/support/builders';
import { createLedger } from '@/test/support/sync/ledger';
import { aPerson, type Person } from '@/test/support/sync/person';
import {
  ID,
  YURI,
  ZOE,
  aGuest,
  aKitchen,
  aWorld,
  anOwner,
  requestsOf,
  syncInTurn,
  type Phone,
} from '@/test/support/sync/phones';
import { oneOf, randomFrom, type Random } from '@/test/support/sync/random';
import { actAtRandom } from '@/test/support/sync/randomEdits';
import { screenOf } from '@/test/support/sync/screen';
import type { Project } from '@/types/project.types';

const STEPS = 200;
const NAMES = ['X', 'Y', 'Z'];
const CLOCK_ERRORS_MS = [0, 0, 2500, -3_600_000, 3_600_000, -86_400_000];

/** One round gathers the edits, one the pushes and images that follow, and one hands those out. */
const ROUNDS_TO_AGREE = 3;

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

/** Holds every request and reply until it is let through, and loses one in twenty of each. */
function aBadNetwork(random: Random) {
  const held: (() => void)[] = [];

  async function travel() {
    await new Promise<void>((resolve) => held.push(resolve));
    if (random(20) === 0) throw new DriveError(random(2) === 0 ? 'offline' : 'busy');
  }

  const intercept: Interceptor = async (_call, perform) => {
    await travel();
    const reply = await perform();
    await travel();
    return reply;
  };

  async function deliver(count: number) {
    await nextTurn();
    for (let left = count; left > 0 && held.length > 0; left--) {
      held.splice(random(held.length), 1)[0]();
      await nextTurn();
    }
  }

  return { intercept, deliver };
}

function planOf(project: Project) {
  const rows = [...project.phases, ...project.tasks, ...project.checklist].map(({ id }) => id);
  return { things: screenOf(project), rows };
}

async function faultsOf(phone: Phone, first: Phone): Promise<string[]> {
  const project = phone.project();
  const calendar = schedulingCalendar(project.settings, []);
  const taskIds = project.tasks.map(({ id }) => id);
  const pushed = pushTasks(project, taskIds, calendar);
  const faults = {
    'the plans differ': !isDeepStrictEqual(planOf(project), planOf(first.project())),
    'there is a loop': hasLoop(project.dependencies),
    'a dependency is broken': pushed.some((task, row) => task !== project.tasks[row]),
    'progress ignores a checklist': withChecklistProgress(project).tasks !== project.tasks,
    'an image is missing': project.images.some(
      ({ id, fileName }) => phone.imageFiles.files.get(fileName) !== btoa(id),
    ),
    'syncing never ends': (await requestsOf(phone, phone.sync)).length > 1,
    'a problem remains': phone.state().activity[ID]?.problem !== null,
  };
  return Object.entries(faults).flatMap(([fault, isFound]) => (isFound ? fault : []));
}

/** Their ids come from a count and their clocks from the seed, so that a history can be replayed. */
async function threePhones(random: Random) {
  const world = aWorld();
  const kitchen = aKitchen({
    checklist: [anItem('C', 'Measure'), anItem('C', 'Order')],
    reminders: [aReminder('B', { id: 'B:reminder' })],
    settings: { workingDaysOnly: random(2) === 0 },
  });
  const owner = await anOwner(world, kitchen);
  const phones = [owner, await aGuest(world, owner, YURI), await aGuest(world, owner, ZOE)];
  let idsMade = 0;
  for (const [place, phone] of phones.entries()) {
    phone.projects.setState({ deviceId: NAMES[place] });
    phone.device.newId = () => `id${++idsMade}`;
    phone.dials.clockError = oneOf(random, CLOCK_ERRORS_MS)!;
  }
  return phones;
}

/** Each step has a seed of its own, so that a failing history can be cut down to the few that matter. */
function stepsOf(seed: number) {
  const random = randomFrom(seed);
  return Array.from({ length: STEPS }, (_, number) => ({ number, seed: random(2 ** 32) }));
}

/** Three people edit one plan over a bad network, then reconnect. `tell` hears of each step. */
export async function simulateHistory(
  seed: number,
  {
    isTaken = (_step: number): boolean => true,
    tell = (_line: string, _phones: Phone[]) => {},
  } = {},
): Promise<string[]> {
  let random = randomFrom(seed);
  const phones = await threePhones(random);
  const [owner] = phones;
  const network = aBadNetwork((below) => random(below));
  const ledger = createLedger();
  const people = phones.map((phone) => aPerson(phone, ledger));

  const shared = screenOf(owner.project());
  ledger.noteEdit({ phone: owner, before: new Map(), after: shared, keys: [...shared.keys()] });
  for (const phone of phones) {
    phone.controls.intercept = network.intercept;
    phone.projects.subscribe(({ loaded: { [ID]: after } }, { loaded: { [ID]: before } }) => {
      if (after.tasks === before.tasks && after.phases === before.phases) return;
      ledger.noteShown(screenOf(before), after);
    });
  }

  async function takeStep(person: Person, fresh: string): Promise<string> {
    const { controls, sync } = person.phone;
    const roll = random(100);
    if (roll < 50) return actAtRandom(person, random, fresh);
    if (roll < 54) {
      controls.failure = random(3) === 0 ? 'offline' : null;
      return `is ${controls.failure ?? 'online'}`;
    }
    if (roll < 66) {
      void sync();
      return 'starts to sync';
    }
    if (roll < 76) {
      void sync();
      await network.deliver(Infinity);
      return 'syncs, and every request under way ends';
    }
    await network.deliver(1 + random(5));
    return 'waits while a few requests travel';
  }

  for (const step of stepsOf(seed).filter(({ number }) => isTaken(number))) {
    random = randomFrom(step.seed);
    const place = random(people.length);
    tell(`${NAMES[place]} ${await takeStep(people[place], `new${step.number}`)}`, phones);
  }

  await network.deliver(Infinity);
  for (const { controls } of phones) Object.assign(controls, { failure: null, intercept: null });
  for (let round = 0; round < ROUNDS_TO_AGREE; round++) await syncInTurn(...phones);
  tell('All reconnect', phones);

  const faults = ledger.losses();
  for (const phone of phones) faults.push(...(await faultsOf(phone, owner)));
  return faults;
}
