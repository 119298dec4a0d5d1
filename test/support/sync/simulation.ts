import { isDeepStrictEqual } from 'node:util';

import { schedulingCalendar } from '@/planning/calendar';
import { hasLoop } from '@/planning/loops';
import { withChecklistProgress } from '@/planning/progress';
import { pushTasks } from '@/planning/pushing';
import { RECORD_KINDS, byId, recordsOf } from '@/planning/records';
import { DriveError } from '@/services/drive/driveError';
import type { Interceptor } from '@/test/fakes/drive';
import { anItem } from '@/test/support/builders';
import { createLedger } from '@/test/support/sync/ledger';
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
import { editAtRandom, type Random } from '@/test/support/sync/randomEdits';
import type { Project } from '@/types/project.types';

const STEPS = 200;
const CLOCK_ERRORS_MS = [0, 0, 2500, -3_600_000, 3_600_000, -86_400_000];

/** One round gathers the edits, one the pushes and images that follow, and one hands those out. */
const ROUNDS_TO_AGREE = 3;

function randomFrom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return (below) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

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
  const lists = [project.tombstones, ...RECORD_KINDS.map((kind) => recordsOf(project, kind))];
  const records = lists.map((list) => Object.fromEntries(byId(list)));
  return JSON.parse(JSON.stringify({ records, rows: project.tasks.map(({ id }) => id) }));
}

async function faultsOf(phone: Phone, first: Phone): Promise<string[]> {
  const project = phone.project();
  const calendar = schedulingCalendar(project.settings, []);
  const pushed = pushTasks(project, [...byId(project.tasks).keys()], calendar);
  const faults = {
    'the plans differ': !isDeepStrictEqual(planOf(project), planOf(first.project())),
    'there is a loop': hasLoop(project.dependencies),
    'a link is broken': pushed.some((task, row) => task !== project.tasks[row]),
    'progress ignores a checklist': withChecklistProgress(project).tasks !== project.tasks,
    'an image is missing': project.images.some(
      ({ id, fileName }) => phone.imageFiles.files.get(fileName) !== btoa(id),
    ),
    'syncing never ends': (await requestsOf(phone, phone.sync)).length > 1,
    'a problem remains': phone.state().activity[ID]?.problem !== null,
  };
  return Object.entries(faults).flatMap(([fault, isFound]) => (isFound ? fault : []));
}

/** Three phones edit one plan over a bad network, then reconnect. */
export async function simulateHistory(seed: number) {
  const random = randomFrom(seed);
  const world = aWorld();
  const checklist = [anItem('C', 'Measure'), anItem('C', 'Order')];
  const owner = await anOwner(
    world,
    aKitchen({ checklist, settings: { workingDaysOnly: random(2) === 0 } }),
  );
  const phones = [owner, await aGuest(world, owner, YURI), await aGuest(world, owner, ZOE)];
  const network = aBadNetwork(random);
  for (const [place, phone] of phones.entries()) {
    phone.projects.setState({ deviceId: `phone-${place}` });
    phone.dials.clockError = CLOCK_ERRORS_MS[random(CLOCK_ERRORS_MS.length)];
    phone.controls.intercept = network.intercept;
  }

  const ledger = createLedger(phones);
  for (let step = 0; step < STEPS; step++) {
    const phone = phones[random(phones.length)];
    const roll = random(100);
    if (roll < 30) ledger.record(phone, () => editAtRandom(phone, random, `new-${step}`));
    else if (roll < 35) phone.controls.failure = random(3) === 0 ? 'offline' : null;
    else if (roll < 55) void phone.sync();
    else await network.deliver(1 + random(5));
  }

  await network.deliver(Infinity);
  for (const { controls } of phones) Object.assign(controls, { failure: null, intercept: null });
  for (let round = 0; round < ROUNDS_TO_AGREE; round++) await syncInTurn(...phones);

  const faults = ledger.lostEdits().map((key) => `an edit is lost: ${key}`);
  for (const phone of phones) faults.push(...(await faultsOf(phone, owner)));
  return { faults, conflicts: phones.flatMap((phone) => phone.project().conflicts).length };
}
