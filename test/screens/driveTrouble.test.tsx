import { act } from '@testing-library/react-native';

import { DRIVE_LOGINS } from '@/dev/driveLogins';
import { aProject, aTask } from '@/test/support/builders';
import { shareBetweenTwoPhones } from '@/test/support/twoPhones';

const KITCHEN = aProject({ tasks: [aTask({ name: 'Tiling', start: '2027-05-05' })] });

async function withAnEditToReview() {
  const phones = await shareBetweenTwoPhones(KITCHEN);
  phones.setOffline(true);
  await phones.owner.perform('Tiling', 'moveEarlier');
  await phones.guest.perform('Tiling', 'moveLater');
  await phones.guest.perform('Tiling', 'moveLater');
  phones.setOffline(false);
  await phones.syncBoth();
  return phones;
}

test('an edit to review stays in reach after a drop to Free', async () => {
  const { owner } = await withAnEditToReview();

  await act(() => owner.stores.entitlement.setState({ tier: 'free' }));

  expect(owner.control('Review')).toBeOnTheScreen();
});

test('an edit to review stays in reach beside a full Drive', async () => {
  const { owner, drives } = await withAnEditToReview();

  drives[0].controls.failure = 'full';
  await owner.returnToApp();

  expect(owner.getByText(/Google Drive is full/)).toBeOnTheScreen();
  expect(owner.control('Review')).toBeOnTheScreen();
});

test('an owner who stops offline is told what is unsent and who keeps access', async () => {
  const { owner, setOffline } = await shareBetweenTwoPhones(KITCHEN);
  setOffline(true);
  await owner.perform('Tiling', 'moveLater');

  await owner.press(/^Drive: /, 'Stop sharing');

  expect(owner.getByText(/haven't been sent.*keeps their access/)).toBeOnTheScreen();
});

async function stoppingWhileOffline() {
  const { owner, setOffline } = await shareBetweenTwoPhones(KITCHEN);
  await owner.press(/^Drive: /, 'Stop sharing');
  setOffline(true);

  await owner.press('Stop sharing');
  return owner;
}

test('an owner is asked again when the connection drops after they agreed', async () => {
  const owner = await stoppingWhileOffline();

  expect(owner.project().drive).not.toBeNull();
});

test('an owner who is asked again can stop on this device alone', async () => {
  const owner = await stoppingWhileOffline();

  await owner.press('Stop here');

  expect(owner.project().drive).toBeNull();
});

test("an owner's Stop sharing on a notice asks, and then ends the others' access", async () => {
  const { owner, drives } = await shareBetweenTwoPhones(KITCHEN);
  const { fileId } = owner.project().drive!;
  await drives[0].client.upload(fileId, 'damaged');
  await owner.returnToApp();

  await owner.press('Stop sharing', 'Stop sharing');

  expect(await drives[0].client.participants(fileId)).toMatchObject([DRIVE_LOGINS[0]]);
});

test('deleting a shared project says first that an edit is unsent', async () => {
  const { guest, setOffline } = await shareBetweenTwoPhones(KITCHEN);
  setOffline(true);
  await guest.perform('Tiling', 'moveLater');

  await guest.press('Back', 'Actions for Kitchen', 'Delete');

  expect(guest.getByText(/latest changes haven't been sent/)).toBeOnTheScreen();
});

test('an owner who deletes a synced project is told only that others keep access', async () => {
  const { owner } = await shareBetweenTwoPhones(KITCHEN);

  await owner.press('Back', 'Actions for Kitchen', 'Delete');

  expect(owner.getByText(/^It is removed from this device.*keeps their access/)).toBeOnTheScreen();
});
