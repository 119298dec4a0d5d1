import { afterText } from '@/planning/updates/sent';
import { createProjectStorage } from '@/services/projectStorage.service';
import { sentUpdatesOf } from '@/services/sentUpdates.service';
import { aProject, aTask, day } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';

const KITCHEN = aProject({ tasks: [aTask({ people: ['A/C firm'] })] });
const UPDATE = afterText(KITCHEN, 'A/C firm', day('2027-05-03'));

async function afterAnUpdate() {
  const disk = await aDiskWith([KITCHEN]);
  const updates = sentUpdatesOf(createProjectStorage(disk), KITCHEN.id);
  await updates.write('A/C firm', UPDATE);
  return { disk, updates };
}

test('erasing a project after a restart erases what was sent', async () => {
  const { disk } = await afterAnUpdate();

  await createProjectStorage(disk).erase(KITCHEN.id);

  expect(await disk.getAllKeys()).toEqual([]);
});

test('what was sent follows a person who is renamed', async () => {
  const { updates } = await afterAnUpdate();

  await updates.rename('A/C firm', 'Sam');

  expect([...(await updates.read()).values()]).toEqual([{ ...UPDATE, person: 'Sam' }]);
});

test('a renaming can be taken back', async () => {
  const { updates } = await afterAnUpdate();
  const takeBack = await updates.rename('A/C firm', 'Sam');

  await takeBack();

  expect([...(await updates.read()).values()]).toEqual([UPDATE]);
});
