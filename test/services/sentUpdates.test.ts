import { renamePerson } from '@/planning/edits/people';
import { afterText, byRecipient } from '@/planning/updates/sent';
import { createProjectStorage } from '@/services/projectStorage.service';
import { sentUpdatesOf } from '@/services/sentUpdates.service';
import { aProject, aTask, day, edited } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';
import { changing } from '@/test/support/sync/edits';
import type { Project } from '@/types/project.types';

const KITCHEN = aProject({
  tasks: [
    aTask({ name: 'Ducts', people: ['A/C firm'] }),
    aTask({ name: 'Tiles', people: ['Ana'] }),
  ],
});

async function afterAnUpdate() {
  const disk = await aDiskWith([KITCHEN]);
  const stored = sentUpdatesOf(createProjectStorage(disk), KITCHEN.id);

  /** The update's id says whom it went to. */
  const tell = (project: Project, person: string) =>
    stored.write(`to ${person.replace('/', '')}`, afterText(project, person, day('2027-05-03')));

  async function rename(project: Project, from: string, to: string) {
    await stored.noteRenaming({ from, to });
    return edited(project, renamePerson(from, to));
  }

  async function updatesIn(project: Project) {
    const updates = byRecipient(await stored.read(), project);
    return Object.fromEntries([...updates.values()].map(({ person, id }) => [person, id]));
  }

  await tell(KITCHEN, 'A/C firm');
  return { disk, tell, rename, updatesIn };
}

test('erasing a project after a restart erases what was sent', async () => {
  const { disk } = await afterAnUpdate();

  await createProjectStorage(disk).erase(KITCHEN.id);

  expect(await disk.getAllKeys()).toEqual([]);
});

test('what was sent follows a person through each renaming', async () => {
  const { rename, updatesIn } = await afterAnUpdate();

  const renamed = await rename(await rename(KITCHEN, 'A/C firm', 'Sam'), 'Sam', 'Samuel');

  expect(await updatesIn(renamed)).toEqual({ Samuel: 'to AC firm' });
});

test('what was sent under a new name goes to the old one when the renaming is undone', async () => {
  const { tell, rename, updatesIn } = await afterAnUpdate();

  await tell(await rename(KITCHEN, 'Ana', 'Anna'), 'Anna');

  expect(await updatesIn(KITCHEN)).toMatchObject({ Ana: 'to Anna' });
});

test('a newcomer who has the old name does not take over what was sent', async () => {
  const { rename, updatesIn } = await afterAnUpdate();
  const renamed = await rename(KITCHEN, 'A/C firm', 'Sam');

  const withNewcomer = edited(renamed, changing('tasks', 'Tiles', { people: ['A/C firm'] }));

  expect(await updatesIn(withNewcomer)).toEqual({ Sam: 'to AC firm' });
});

test('handing all of someone’s tasks to a newcomer is no renaming', async () => {
  const { updatesIn } = await afterAnUpdate();

  const handedOver = edited(KITCHEN, changing('tasks', 'Ducts', { people: ['Sam'] }));

  expect(await updatesIn(handedOver)).toEqual({ 'A/C firm': 'to AC firm' });
});

describe('of two people who are merged', () => {
  async function afterMerging() {
    const { tell, rename, updatesIn } = await afterAnUpdate();
    await tell(KITCHEN, 'Ana');
    return { merged: await rename(KITCHEN, 'A/C firm', 'Ana'), updatesIn };
  }

  test('the one whose name is kept keeps their update', async () => {
    const { merged, updatesIn } = await afterMerging();

    expect(await updatesIn(merged)).toEqual({ Ana: 'to Ana' });
  });

  test('each has their own again once that is undone', async () => {
    const { updatesIn } = await afterMerging();

    expect(await updatesIn(KITCHEN)).toEqual({ 'A/C firm': 'to AC firm', Ana: 'to Ana' });
  });
});
