import { readJoinLink, writeJoinLink } from '@/formats/drive/joinLink';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { syncStatusOf } from '@/stores/sync/status';
import { createSyncStore } from '@/stores/sync/sync.store';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeDrive, type FakeDrive } from '@/test/fakes/drive';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { createFakeImageFiles } from '@/test/fakes/photos';
import { NOW, aLink, aProject, aTask } from '@/test/support/builders';
import { openProjectStores } from '@/test/support/projectStores';
import type { Tier } from '@/types/billing.types';
import type { DriveClient } from '@/types/drive.types';
import type { Edit } from '@/types/edit.types';

export const ID = 'Kitchen';
export const [XENA, YURI, ZOE] = ['xena', 'yuri', 'zoe'].map((name) => `${name}@example.com`);

/** A on 3–5 May leads to B on 6–7 May. C stands alone. */
export function aKitchen(fields: Parameters<typeof aProject>[0] = {}) {
  const tasks = [
    aTask({ name: 'A', start: '2027-05-03', end: '2027-05-05' }),
    aTask({ name: 'B', start: '2027-05-06', end: '2027-05-07' }),
    aTask({ name: 'C', start: '2027-05-20' }),
  ];
  return aProject({ tasks, dependencies: [aLink('A', 'B')], ...fields });
}

/** One Drive and one clock, which ticks whenever it is read so that later edits are newer. */
export function aWorld(): World {
  let time = NOW;
  const accounts = [XENA, YURI, ZOE].map((email) => ({ email, name: email.split('@')[0] }));
  return { ...createFakeDrive(accounts), now: () => (time += 1000) };
}

export type World = FakeDrive & { now(): number };
export type Phone = Awaited<ReturnType<typeof aPhone>>;

/** One device's real stores, with no screens. */
export async function aPhone(
  world: World,
  email: string,
  { keyValue = createFakeKeyValue(), drive = world.connect(email) } = {},
) {
  const dials = { tier: 'pro' as Tier, clockError: 0 };
  const currentTier = () => dials.tier;
  const device = createFakeDevice({ now: () => world.now() + dials.clockError });
  const stores = await openProjectStores({ keyValue, device, currentTier });
  const imageFiles = createFakeImageFiles();
  const options = { ...stores, drive, imageFiles, currentTier, calendarFor };
  const store = createSyncStore(options);
  const project = () => stores.projects.getState().loaded[ID];

  return {
    ...options,
    dials,
    project,
    controls: drive.controls,
    state: store.getState,
    sync: () => store.getState().syncNow(ID),
    status: () => syncStatusOf(project(), store.getState().activity[ID], dials.tier),
    joinLink: () => readJoinLink(writeJoinLink(project().drive!)),
    edit: (edit: Edit) => stores.projects.getState().edit(ID, edit),
    undo: () => stores.projects.getState().undo(ID),

    /** Does something once, while the next such request is on its way to Drive. */
    during(wanted: keyof DriveClient, meanwhile: () => unknown) {
      drive.controls.intercept = async (call, perform) => {
        if (call !== wanted) return perform();
        drive.controls.intercept = null;
        await meanwhile();
        return perform();
      };
    },
  };
}

function calendarFor(settings: Parameters<typeof schedulingCalendar>[0]) {
  return schedulingCalendar(settings, []);
}

export async function anOwner(world: World, project = aKitchen()) {
  const owner = await aPhone(world, XENA);
  owner.projects.getState().add(project);
  await owner.state().share(ID);
  await owner.sync();
  return owner;
}

export async function aGuest(world: World, owner: Phone, email: string) {
  await owner.state().invite(ID, email);
  const guest = await aPhone(world, email);
  await guest.state().join(owner.joinLink());
  await guest.sync();
  return guest;
}

/** X has shared the project and Y has joined it. */
export async function twoPhones(project = aKitchen()) {
  const world = aWorld();
  const x = await anOwner(world, project);
  const y = await aGuest(world, x, YURI);
  const { fileId, packId, folderId } = x.project().drive!;
  const [file, pack, folder] = [fileId, packId, folderId!].map((id) => world.files.get(id)!);
  return { world, x, y, file, pack, folder };
}

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}

export async function requestsOf(phone: Phone, work: () => unknown) {
  const before = phone.drive.requests.length;
  await work();
  return phone.drive.requests.slice(before);
}
