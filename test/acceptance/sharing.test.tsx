import { launchApp, openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';
import { shareBetweenTwoPhones } from '@/test/support/twoPhones';

const kitchen = () =>
  aProject({
    tasks: [
      aTask({
        name: 'Tiling',
        start: '2027-05-03',
        end: '2027-05-05',
        progress: 40,
        notes: 'Grey grout',
      }),
      aTask({ name: 'Handover', start: '2027-05-07', isMilestone: true }),
    ],
  });

test('9: a link sent from one device and pasted on another makes a project with identical tasks', async () => {
  const sender = await openProject(kitchen(), { tier: 'premium' });
  await sender.press('Share', 'Send as link');

  const receiver = await launchApp({ tier: 'free' });
  await receiver.press('Import');
  await receiver.type('Link', sender.services.links.shared[0]);
  await receiver.press('Continue', 'Add project');

  expect(receiver.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  expect(receiver.project().tasks).toEqual(
    sender.project().tasks.map((task) => ({ ...task, id: expect.not.stringMatching(task.id) })),
  );
});

test('10: two devices that each edit a different task offline both end with both edits', async () => {
  const { owner, guest, setOffline, syncBoth } = await shareBetweenTwoPhones(kitchen());

  setOffline(true);
  await owner.press('Tiling');
  await owner.type('Name', 'Wall tiles');
  await owner.press('Save');
  await guest.perform('Handover', 'moveLater');
  await syncBoth();
  setOffline(false);
  await syncBoth();

  for (const app of [owner, guest]) {
    expect(app.bar('Wall tiles')).toBeOnTheScreen();
    expect(app.bar('Handover')).toHaveAccessibleName(/8 May 2027/);
  }
});

test('10: an image attached on either device after joining reaches the other', async () => {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones(kitchen());

  await owner.press('Tiling', 'Attach image', 'Save');
  await guest.press('Handover', 'Attach image', 'Save');
  await syncBoth();

  for (const app of [owner, guest]) {
    await app.press(/^View/, 'Images');
    expect(app.getAllByTestId('stored-image')).toHaveLength(2);
  }
});

test('12: Export PDF hands the pages of the chart to the share sheet', async () => {
  const app = await openProject(kitchen());

  await app.press('Export', 'Export PDF');

  expect(app.services.printer.shared).toEqual([
    expect.objectContaining({
      fileName: 'Kitchen.pdf',
      width: 842,
      html: expect.stringMatching(/<svg.*Tiling.*Handover/s),
    }),
  ]);
});
