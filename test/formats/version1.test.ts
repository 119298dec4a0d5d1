import { readEnvelope } from '@/formats/envelope/read';
import { readLink } from '@/formats/link';
import { restoreConflict } from '@/planning/edits/conflicts';
import { describeConflict } from '@/planning/merge/describeConflict';
import { isPhaseRow, rowsOf } from '@/planning/outline/rows';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import driveFile from '@/test/fixtures/version1/driveFile.json';
import driveListing from '@/test/fixtures/version1/driveListing.json';
import drivePack from '@/test/fixtures/version1/drivePack.json';
import file from '@/test/fixtures/version1/file.json';
import imageFiles from '@/test/fixtures/version1/imageFiles.json';
import links from '@/test/fixtures/version1/links.json';
import storage from '@/test/fixtures/version1/storage.json';
import { asImported } from '@/test/formats/envelope/arbitraryProject';
import { taskNamed } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';
import { XENA, YURI, aPhone, aWorld } from '@/test/support/sync/phones';
import type { Project } from '@/types/project.types';
import { createDateText } from '@/utils/dateText';

const rowNames = (project: Project) =>
  rowsOf(project).map((row) => (isPhaseRow(row) ? `${row.phase.name}:` : row.name));

/** Xena's phone and her Drive, as version 1 left them. */
async function afterUpgrade() {
  const world = aWorld();
  const contents = { 'file-2': driveFile, 'file-3': drivePack };
  for (const entry of driveListing) {
    world.files.set(entry.id, {
      ...entry,
      roles: new Map(Object.entries(entry.roles)),
      pickedBy: new Set(entry.pickedBy),
      text: JSON.stringify(contents[entry.id]) ?? '',
    });
  }
  const stored = Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]);
  const xena = await aPhone(world, XENA, { keyValue: createFakeKeyValue(new Map(stored)) });
  for (const [name, data] of Object.entries(imageFiles)) xena.imageFiles.files.set(name, data);
  return { world, xena };
}

describe('storage', () => {
  test('opens with the same rows in the same order', async () => {
    const { xena } = await afterUpgrade();

    expect(rowNames(xena.project()).join(', ')).toBe(
      'Measure, Clean, Party, Prepare:, Strip, Wire, Fit:, Cabinets, Plumb, Tile the floor, Paint twice, Snag',
    );
  });

  test.each(['tasks', 'phases', 'checklist', 'dependencies', 'reminders', 'images', 'baselines'])(
    'keeps every value of its %s',
    async (list) => {
      const values = storage['project/Kitchen'].parts
        .filter((part) => part.list === list)
        .flatMap(({ number }) => storage[`part/Kitchen/${number}`])
        .map(({ stamp, order, ...fields }) => fields);

      const { xena } = await afterUpgrade();

      expect(xena.project()[list]).toMatchObject(values);
    },
  );

  test('is the same after it has been saved as version 2', async () => {
    const { world, xena } = await afterUpgrade();

    const restarted = await aPhone(world, XENA, { keyValue: await aDiskWith([xena.project()]) });

    expect(restarted.project()).toEqual(xena.project());
  });

  test('offers each set-aside thing on its own', async () => {
    const project = (await afterUpgrade()).xena.project();

    const offered = project.conflicts
      .map((conflict) => describeConflict(conflict, project, createDateText('en-GB')))
      .map(({ title, differences }) => `${title}: ${differences[0].label}`);

    expect(offered.sort()).toEqual([
      'Checklist item “Brackets” of “Shelves”: Status',
      'Dependency from “Clean” to “Plumb”: Status',
      'Settings of “New kitchen”: Name',
      'Task “Blinds”: Status',
      'Task “Paint twice”: Status',
      'Task “Tile the floor”: Name',
      'Task “Tile the floor”: Notes',
    ]);
  });

  test('can have every set-aside edit restored', async () => {
    const { xena } = await afterUpgrade();

    for (const conflict of xena.project().conflicts) xena.edit(restoreConflict(conflict));

    const { settings, checklist, dependencies } = xena.project();
    expect(settings.name).toBe('Our kitchen');
    expect(rowNames(xena.project())).toEqual(
      expect.arrayContaining(['Tile the wall', 'Blinds', 'Shelves']),
    );
    expect(rowNames(xena.project())).not.toContain('Paint twice');
    expect(checklist.map(({ text }) => text)).toContain('Brackets');
    expect(dependencies.map(({ id }) => id)).toContain('clean>plumb');
  });
});

test.each([
  ['link', () => readLink(links.copy)],
  ['file', () => readEnvelope(JSON.stringify(file))],
])('a %s opens as the plan that was stored', async (_name, read) => {
  const { xena } = await afterUpgrade();

  expect(asImported(read().project)).toEqual(asImported(xena.project()));
});

describe('the first sync', () => {
  test('brings in the edit that was waiting on Drive, and sets nothing more aside', async () => {
    const { xena } = await afterUpgrade();

    await xena.state().signIn();
    await xena.sync();

    expect(taskNamed(xena.project(), 'Party').notes).toBe('Bring a cake');
    expect(xena.project().conflicts).toHaveLength(7);
  });

  test('sends the unsent edits and every image to a guest', async () => {
    const { world, xena } = await afterUpgrade();
    const yuri = await aPhone(world, YURI);
    await yuri.state().join(xena.joinLink());

    await xena.state().signIn();
    await xena.sync();
    await yuri.sync();

    expect(yuri.project().tasks).toEqual(xena.project().tasks);
    expect(yuri.imageFiles.files.size).toBe(3);
  });

  test('raises the version of the Drive file, which makes version 1 leave it alone', async () => {
    const { world, xena } = await afterUpgrade();

    await xena.state().signIn();
    await xena.sync();

    expect(JSON.parse(world.files.get('file-2')!.text).formatVersion).toBe(2);
  });
});
