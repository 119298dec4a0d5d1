import * as fc from 'fast-check';

import { readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { arbitraryProject, asImported } from '@/test/formats/envelope/arbitraryProject';
import { aProject, aTask, anImage } from '@/test/support/builders';

const RUNS = { seed: 5, numRuns: 150 };

const stamp = { at: Date.UTC(2027, 4, 1), by: 'my-phone' };
const sharedProject = aProject({
  tasks: [aTask({ name: 'Tiling', end: '2027-05-05', stamps: { name: stamp } })],
  images: [anImage('Tiling', { fileName: 'my-photo.jpg' })],
  tombstones: [{ id: 'my-deletion', kind: 'tasks', stamp, record: aTask({ name: 'my-secret' }) }],
  collapsedPhaseIds: ['local-phase'],
  drive: {
    fileId: 'local-file',
    packId: 'local-pack',
    folderId: 'local-folder',
    email: 'local-owner@example.com',
    lastSyncAt: 1,
    revision: 'local-revision',
    sentUpTo: 1,
    owesUpload: false,
    pack: { revision: null, imageIds: [], mayHaveChanged: false },
  },
});

test('any project survives a file unchanged but for ids', () => {
  const survives = fc.property(arbitraryProject, (project) => {
    const received = readEnvelope(writeEnvelope(project, 'file'));

    expect(asImported(received.project)).toEqual(asImported(project));
    expect(received.notes).toEqual([]);
  });
  fc.assert(survives, RUNS);
});

test('any project survives Drive exactly, with its ids, stamps, images and tombstones', () => {
  const survives = fc.property(arbitraryProject, (project) => {
    expect(readEnvelope(writeEnvelope(project, 'drive'))).toEqual({ project, notes: [] });
  });
  fc.assert(survives, RUNS);
});

test('a file spells out every field of a task', () => {
  expect(JSON.parse(writeEnvelope(sharedProject, 'file')).tasks).toEqual([
    {
      id: 'Tiling',
      projectId: 'Kitchen',
      name: 'Tiling',
      start: '2027-05-03',
      end: '2027-05-05',
      isMilestone: false,
      isFixed: false,
      runsOnDaysOff: false,
      progress: 0,
      done: false,
      progressBeforeDone: 0,
      enteredProgress: null,
      colour: '#3B82F6',
      notes: '',
      people: [],
      phaseId: null,
      order: 0,
      updatedAt: '2027-05-01T00:00:00.000Z',
      deleted: false,
    },
  ]);
});

test('a link has short ids, and no timestamps or defaults', () => {
  const { project, tasks } = JSON.parse(writeEnvelope(sharedProject, 'link'));

  expect(project).toEqual({ name: 'Kitchen' });
  expect(tasks).toEqual([{ id: '0', name: 'Tiling', start: '2027-05-03', end: '2027-05-05' }]);
});

test.each(['link', 'file'] as const)('a %s has no image, tombstone or device id', (purpose) => {
  expect(writeEnvelope(sharedProject, purpose)).not.toContain('my-');
});

test('a backup has the images and nothing deleted', () => {
  const { project } = readEnvelope(writeEnvelope(sharedProject, 'backup'));

  expect(project).toMatchObject({ images: [{ fileName: 'my-photo.jpg' }], tombstones: [] });
});

test.each(['link', 'file', 'backup', 'drive'] as const)(
  'what belongs to this device is left out of the %s envelope',
  (purpose) => {
    expect(writeEnvelope(sharedProject, purpose)).not.toContain('local-');
  },
);
