import { offerLink } from '@/formats/link';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeFiles } from '@/test/fakes/files';
import { createFakeLinks } from '@/test/fakes/links';
import { launchApp, openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';
import { shareBetweenTwoPhones } from '@/test/support/twoPhones';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Tiling', start: '2027-05-06', end: '2027-05-07' })],
});

test('a launch link that is delivered twice is offered once', async () => {
  const links = createFakeLinks();
  links.open(offerLink(KITCHEN).link);

  const app = await launchApp({ links });

  expect(app.getAllByText('Add project', { includeHiddenElements: true })).toHaveLength(1);
});

test('a sheet from a numeric content URL is not named after that number', async () => {
  const files = createFakeFiles();
  const links = createFakeLinks();
  links.open(files.offer('Task,Start,End\nTiling,2027-05-06,2027-05-07'));
  const app = await launchApp({ files, links });

  await app.press('Add project');

  expect(app.project().settings.name).toBe('Imported plan');
});

test('on a Persian phone a bar has the date of its column', async () => {
  const app = await openProject(KITCHEN, { device: createFakeDevice({ locale: 'fa-IR' }) });

  expect(app.bar('Tiling')).toHaveAccessibleName(/6 مه/);
});

test('on a Thai phone a PDF has no Buddhist year', async () => {
  const app = await openProject(KITCHEN, { device: createFakeDevice({ locale: 'th-TH' }) });

  await app.press('Share', 'Print');

  const printed = JSON.stringify(app.services.printer.printed);
  expect(printed).toContain('พ.ค. 2027');
  expect(printed).not.toContain(' 2570');
});

test("the crash screen copies the app's version and what went wrong", async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const MomentPicker = () => {
    throw new Error('The picker is broken');
  };
  const app = await openProject(KITCHEN, { MomentPicker });

  await app.press('Tiling', /^Start, /, 'Copy details');

  expect(await app.services.clipboard.read()).toMatch(
    /^Spanwise \d.*\[crash\] Error The picker is broken/s,
  );
});

test('a link goes out under a line that names the project and says how to open it', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Share', /link/i);

  expect(app.services.links.shared[0].split('\n')).toEqual([
    'To open “Kitchen” in Spanwise, tap the link or paste this message under Import.',
    expect.stringMatching(/^spanwise:\/\/import#[\w-]+$/),
  ]);
});

test('a join link goes out under such a line too', async () => {
  const { owner } = await shareBetweenTwoPhones(KITCHEN);

  expect(owner.services.links.shared[0]).toMatch(
    /^To join “Kitchen” .* Import\.\nspanwise:\/\/join#/,
  );
});
