import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { isBackup } from '@/formats/backup/contents';
import { readBackup } from '@/formats/backup/read';
import { writeBackup } from '@/formats/backup/write';
import { readReceived } from '@/formats/received';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeImageFiles } from '@/test/fakes/photos';
import { NOW, aProject, aTask, anImage } from '@/test/support/builders';

const INDEX = 'Spanwise backup/index.json';
const device = createFakeDevice({ now: () => NOW });
const report = async () => {};

const kitchen = aProject({
  tasks: [aTask()],
  images: [anImage('Task', { fileName: 'tiles.jpg' })],
});

function backupOf(
  projects = [kitchen],
  images: Record<string, string> = { 'tiles.jpg': btoa('grey tiles') },
) {
  const imageFiles = createFakeImageFiles(new Map(Object.entries(images)));
  return writeBackup(projects, { imageFiles, device, report });
}

/** A zip of 20 MB of zeros whose directory states another size. */
function zipStating(size: number, level: 0 | 1 = 1) {
  const zip = Buffer.from(zipSync({ [INDEX]: new Uint8Array(20 * 2 ** 20) }, { level }));
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

test('a backup is a folder of files with plain names, whatever the projects are called', async () => {
  const zip = await backupOf([kitchen, aProject({ name: '../Łódź: 2/3' }), aProject()]);

  expect(Object.keys(unzipSync(zip))).toEqual([
    'Spanwise backup/projects/1 Kitchen.json',
    'Spanwise backup/projects/2 .. Łódź 2 3.json',
    'Spanwise backup/projects/3 Kitchen.json',
    'Spanwise backup/images/tiles.jpg',
    INDEX,
  ]);
});

test('a project file taken out of a backup can be imported by itself', async () => {
  const text = strFromU8(unzipSync(await backupOf())['Spanwise backup/projects/1 Kitchen.json']);

  expect(readReceived({ text })).toMatchObject({ own: { project: { tasks: [{ name: 'Task' }] } } });
});

test("an image that holds a zip's own markers comes back byte for byte", async () => {
  const image = '\xff\xd8PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06\x00\xd9';

  const { images } = await readBackup(
    await backupOf([kitchen], { 'tiles.jpg': btoa(image) }),
    report,
    device,
  );

  expect(strFromU8(images.get('tiles.jpg')!, true)).toBe(image);
});

test('progress moves with every file that is packed', async () => {
  const names = Array.from({ length: 10 }, (_, place) => `${place}.jpg`);
  const images = names.map((fileName) => anImage('Task', { id: fileName, fileName }));
  const imageFiles = createFakeImageFiles(new Map(names.map((name) => [name, btoa('tiles')])));
  const percents: number[] = [];

  await writeBackup([{ ...kitchen, images }], {
    imageFiles,
    device,
    report: async (share) => void percents.push(Math.floor(share * 100)),
  });

  expect(percents).toEqual([8, 16, 25, 33, 41, 50, 58, 66, 75, 83, 91, 100]);
});

test('an image that has not arrived from Drive is left out, and the backup still reads', async () => {
  const { projects } = await readBackup(await backupOf([kitchen], {}), report, device);

  expect(projects).toMatchObject([{ tasks: [{ name: 'Task' }], images: [] }]);
});

test('a backup that was unpacked and zipped again still reads', async () => {
  const zip = zipSync({ ...unzipSync(await backupOf()), 'Spanwise backup/.DS_Store': strToU8('') });

  expect((await readBackup(zip, report, device)).projects).toHaveLength(1);
});

test('a backup reads when the tool that zipped it again did not mark its names as UTF-8', async () => {
  const zip = Buffer.from(await backupOf([aProject({ name: 'Дача' })]));
  // The flags of the first file, in its header and in the directory.
  zip.writeUInt16LE(0, 6);
  zip.writeUInt16LE(0, zip.indexOf('PK\x01\x02') + 8);

  expect((await readBackup(zip, report, device)).projects[0].settings.name).toBe('Дача');
});

test('a backup reads when a Mac has split the accents off the letters of its names', async () => {
  const files = Object.entries(unzipSync(await backupOf([aProject({ name: 'Café' })])));
  const zip = zipSync(
    Object.fromEntries(files.map(([path, bytes]) => [path.normalize('NFD'), bytes])),
  );

  expect((await readBackup(zip, report, device)).projects[0].settings.name).toBe('Café');
});

test.each(['Spanwise backup 2/', 'Spanwise backup 2027-05-03/Spanwise backup/'])(
  'a backup that was zipped again from the folder %s is known and read',
  async (folder) => {
    const files = Object.entries(unzipSync(await backupOf()));
    const moved = files.map(([path, bytes]) => [path.replace('Spanwise backup/', folder), bytes]);
    const zip = zipSync(Object.fromEntries(moved));

    expect(isBackup(zip)).toBe(true);
    expect((await readBackup(zip, report, device)).images.has('tiles.jpg')).toBe(true);
  },
);

test('another zip file is not taken for a backup', () => {
  expect(isBackup(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }))).toBe(false);
});

describe('reading refuses a backup', () => {
  test('that was cut short at any point', async () => {
    const zip = await backupOf();

    for (let length = 0; length < zip.length; length += 7) {
      await expect(readBackup(zip.subarray(0, length), report, device)).rejects.toThrow(
        'cut short',
      );
    }
  });

  test('with one byte of an image changed', async () => {
    const zip = Buffer.from(await backupOf());
    zip.write('p', zip.indexOf('grey tiles'));

    await expect(readBackup(zip, report, device)).rejects.toThrow('damaged');
  });

  test.each([INDEX, 'Spanwise backup/images/tiles.jpg', 'Spanwise backup/projects/1 Kitchen.json'])(
    'that lacks %s',
    async (path) => {
      const { [path]: _lost, ...rest } = unzipSync(await backupOf());

      await expect(readBackup(zipSync(rest), report, device)).rejects.toThrow('damaged');
    },
  );

  test('of a newer format', async () => {
    const zip = zipSync({ [INDEX]: strToU8('{"formatVersion":2}') });

    await expect(readBackup(zip, report, device)).rejects.toThrow('Update the app');
  });

  test('that would unpack to over 200 MB', async () => {
    await expect(readBackup(zipStating(201 * 2 ** 20, 0), report, device)).rejects.toThrow(
      'up to 200 MB',
    );
  });

  test.each([
    ['more', 100],
    ['less', 20 * 2 ** 20 + 1],
  ])('that unpacks to %s than it states', async (_, size) => {
    await expect(readBackup(zipStating(size), report, device)).rejects.toMatchObject({
      message: expect.stringContaining('damaged'),
      cause: { message: expect.stringContaining('stated size') },
    });
  });
});

describe('writing refuses a backup that could not be restored', () => {
  test('because one project is too big, and names it', async () => {
    const tasks = Array.from({ length: 14_000 }, (_, place) =>
      aTask({ name: `T${place}`, notes: 'n'.repeat(2000) }),
    );

    await expect(backupOf([aProject({ name: 'Tower', tasks })])).rejects.toThrow(/“Tower”.*25 MB/);
  });

  test('because it would be over 200 MB', async () => {
    const huge = Buffer.alloc(200 * 2 ** 20).toString('base64');

    await expect(backupOf([kitchen], { 'tiles.jpg': huge })).rejects.toThrow('up to 200 MB');
  });
});
